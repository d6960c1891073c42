export * from './model/arrivals';
export { importAndOpen, importArrival, reportImportFailure } from './model/importing';
export * from './ui/ImportSheet';
export * from './ui/ImportStatus';
