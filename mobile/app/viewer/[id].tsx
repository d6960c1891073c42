export { ViewerPage as default } from '@/pages/viewer';
