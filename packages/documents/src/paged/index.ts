export * from './chapters';
export * from './paged-file';
