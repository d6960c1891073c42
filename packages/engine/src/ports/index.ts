export type * from './files';
export type * from './imaging';
export type * from './text-model';
export type * from './vision';
