export * from './chapters';
export * from './paged-file';
export * from './text';
