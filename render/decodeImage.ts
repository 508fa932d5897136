export { decodeWithSkia as decodeImage } from './decode';
