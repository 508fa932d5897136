export { removeLeftovers } from './temporary';
