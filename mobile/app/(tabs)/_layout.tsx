export { TabsLayout as default } from '@/application';
