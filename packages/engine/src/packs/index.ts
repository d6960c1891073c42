export * from './default-manifest';
export { fetchManifest, type PackFetch } from './download';
export * from './manifest';
export * from './pack-store';
export type * from './types';
