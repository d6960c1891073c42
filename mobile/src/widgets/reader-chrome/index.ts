export { type Bars, useBars } from './model/bars';
export { useReadingMode } from './model/reading-mode';
export { BilingualLayoutPills } from './ui/BilingualLayoutPills';
export { ModeSwitch } from './ui/ModeSwitch';
export { type BarInsets, ReaderFrame } from './ui/ReaderFrame';
