export { GlossaryPage as default } from '@/pages/glossary';
