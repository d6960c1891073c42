export * from './parse';
export * from './serialize';
export * from './tree';
