export * from './model/packs';
export * from './ui/PackDownload';
