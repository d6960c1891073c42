export * from './billing';
export * from './stand-ins';
export type * from './types';
