export * from './ui/GlossaryPage';
