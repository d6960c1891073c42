export { desk, engine, files, packs, prepareDevice } from './device';
export { FONT_ASSETS } from './font-assets';
export type * from './types';
