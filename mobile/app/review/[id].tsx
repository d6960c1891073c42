export { GlossaryReviewPage as default } from '@/pages/glossary-review';
