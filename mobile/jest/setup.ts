import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20270106 });

jest.mock('../node_modules/expo-sqlite/build/ExpoSQLite', () => require('./sqlite'));
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest/async-storage-mock'));
jest.mock('react-native-blob-util', () => require('./blob-util'));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
