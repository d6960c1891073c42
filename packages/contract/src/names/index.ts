export * from './boundaries';
export * from './glossary';
export * from './matcher';
export * from './spellings';
