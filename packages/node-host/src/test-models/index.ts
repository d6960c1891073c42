export * from './manifest';
export * from './test-models-folder';
