export { openExpoDriver as connect } from './expoDriver';
