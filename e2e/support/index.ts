export * from './actions';
export { test } from './fixtures';
export { expect } from '@playwright/test';
