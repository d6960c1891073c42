export * from './export-pdf';
