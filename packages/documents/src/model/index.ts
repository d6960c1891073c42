export * from './document';
export * from './limits';
