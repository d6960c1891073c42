export * from './awake';
