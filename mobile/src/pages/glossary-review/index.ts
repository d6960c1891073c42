export * from './ui/GlossaryReviewPage';
