export * from './api/token';
export * from './api/usage';
export * from './model/entitlement';
export * from './model/rules';
