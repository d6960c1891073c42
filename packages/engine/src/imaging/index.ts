export * from './measure';
export * from './regions';
export * from './skia-imaging';
