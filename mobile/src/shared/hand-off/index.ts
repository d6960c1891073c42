export { handOff } from './hand-off';
