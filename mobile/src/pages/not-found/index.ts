export * from './ui/NotFoundPage';
