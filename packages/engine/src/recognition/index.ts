export * from './recognizer';
