export { engineOf, usesGlossary } from './model/choices';
export * from './model/commands';
export { type Job, useJob } from './model/jobs';
export * from './model/lifecycle';
export { interrupt } from './model/runner';
export * from './ui/JobNotice';
export * from './ui/TranslationOptions';
