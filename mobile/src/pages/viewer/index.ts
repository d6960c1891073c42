export * from './ui/ViewerPage';
