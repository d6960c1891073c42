export * from './token';
export * from './translate';
