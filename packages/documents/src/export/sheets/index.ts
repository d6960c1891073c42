export * from './compose';
export * from './font-shelf';
