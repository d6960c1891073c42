export type * from './dialect';
export * from './parts';
export * from './scanner';
export * from './translate-slots';
