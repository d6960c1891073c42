export { collectDeliveries } from './collect';
export { knock, onKnock } from './door';
export * from './links';
export type * from './types';
