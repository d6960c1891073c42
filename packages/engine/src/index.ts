export * from './local-engine.types';
