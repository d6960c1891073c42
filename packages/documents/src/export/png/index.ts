export * from './export-png';
