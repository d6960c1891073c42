export * from './measure';
export * from './regions';
