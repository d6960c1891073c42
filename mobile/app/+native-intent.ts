export { redirectSystemPath } from '@/shared/inbox';
