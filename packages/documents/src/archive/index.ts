export * from './archive';
export type { Entry } from './directory';
export * from './paths';
export * from './repack';
