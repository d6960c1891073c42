export * from './model/arrivals';
export { type Imported, storeItem } from './model/import-files';
export * from './model/importing';
export * from './ui/ImportSheet';
export * from './ui/ImportStatus';
