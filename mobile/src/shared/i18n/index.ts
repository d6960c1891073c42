export * from './setup';
export * from './wording';
