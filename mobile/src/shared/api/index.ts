export * from './backend';
export { deviceId } from './install';
export * from './query-client';
