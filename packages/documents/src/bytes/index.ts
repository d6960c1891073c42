export * from './source';
export * from './text';
