export * from './api/entries';
export type * from './model/types';
