export * from './carry-over';
export { channelsOf } from './colour';
export * from './faces';
export { outlineOf, turned } from './geometry';
export type { TextRun } from './metrics';
export * from './plain';
export * from './typeset';
