export { UnlockPage as default } from '@/pages/plans';
