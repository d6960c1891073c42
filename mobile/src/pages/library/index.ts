export * from './ui/LibraryPage';
