export { PlansPage as default } from '@/pages/plans';
