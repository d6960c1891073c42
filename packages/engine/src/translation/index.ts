export * from './translator';
export type * from './types';
