export * from './media-type';
export * from './open-pictures';
export * from './picture-document';
