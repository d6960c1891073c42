export { type IconName, Themed, usePalette } from './Themed';
export { type ColourName, METRICS, type Palette, PALETTES, type Scheme, TEXT_GROWTH, TYPE_SCALE, TYPEFACES } from './tokens';
export { useTypefaces } from './typefaces';
