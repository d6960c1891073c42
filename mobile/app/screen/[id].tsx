export { ShortcutResultPage as default } from '@/pages/shortcut-result';
