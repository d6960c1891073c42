export * from './persisted';
export * from './preferences';
