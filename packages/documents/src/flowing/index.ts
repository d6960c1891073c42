export type * from './book';
export * from './chapters';
export * from './flowing-document';
export * from './spacing';
export * from './stretches';
