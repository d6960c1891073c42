export * from './boundaries';
export * from './glossary';
export * from './inflection';
export * from './matcher';
export * from './spellings';
