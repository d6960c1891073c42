export * from './ui/SettingsPage';
