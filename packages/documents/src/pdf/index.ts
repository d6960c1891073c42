export * from './open-pdf';
export type * from './platform';
