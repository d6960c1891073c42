export * from './ui/TestSettingsPage';
