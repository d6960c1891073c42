export * from './cache-folder';
export * from './node-files';
