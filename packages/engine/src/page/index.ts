export type * from './blocks';
