export * from './ui/BookReaderPage';
