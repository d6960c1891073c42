export * from './navigation/RootLayout';
export * from './navigation/TabsLayout';
