import './src/shared/device/globals';
import 'expo-router/entry';
