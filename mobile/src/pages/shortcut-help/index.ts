export * from './ui/ShortcutHelpPage';
