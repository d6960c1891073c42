export { ShortcutLimitPage as default } from '@/pages/shortcut-result';
