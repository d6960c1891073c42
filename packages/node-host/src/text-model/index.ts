export * from './node-text';
