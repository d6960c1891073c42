export * from './read-page';
