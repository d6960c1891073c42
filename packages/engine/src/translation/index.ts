export * from './pieces';
export * from './translator';
export type * from './types';
