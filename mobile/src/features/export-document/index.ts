export * from './ui/ExportButton';
