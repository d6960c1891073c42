export { sourceOf } from './bytes/source';
export * from './model';
export * from './open';
export { pictureType } from './pictures';
export * from './reading';
