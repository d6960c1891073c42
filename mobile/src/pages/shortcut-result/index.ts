export * from './ui/ShortcutLimitPage';
export * from './ui/ShortcutResultPage';
