export * from './local-engine';
export * from './local-engine.types';
export * from './queue';
