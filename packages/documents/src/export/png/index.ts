export * from './write-png';
