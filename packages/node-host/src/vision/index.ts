export * from './node-vision';
