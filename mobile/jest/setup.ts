import { TextDecoder } from 'node:util';

import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20270106 });

// The app's entry puts a complete decoder in place of Expo's.
Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder });

jest.mock('../node_modules/expo-sqlite/build/ExpoSQLite', () => require('./sqlite'));
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest/async-storage-mock'));
jest.mock('react-native-blob-util', () => require('./blob-util'));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// Each cached query holds a timer, which would keep the worker alive.
afterAll(() => require('@/shared/api/query-client').queryClient.clear());
