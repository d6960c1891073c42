export * from './find-cast';
export { transliterate } from './transliteration';
