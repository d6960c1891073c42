export { ShortcutHelpPage as default } from '@/pages/shortcut-help';
