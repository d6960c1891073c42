export * from './node-engine';
