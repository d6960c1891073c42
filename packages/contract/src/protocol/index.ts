export * from './client';
export * from './token';
export * from './translate';
