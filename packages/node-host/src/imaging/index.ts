export * from './node-imaging';
