export type * from './blocks';
export * from './geometry';
