export { joinLines } from './passages';
