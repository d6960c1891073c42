export * from './open-djvu';
