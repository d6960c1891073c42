export { BookReaderPage as default } from '@/pages/book-reader';
