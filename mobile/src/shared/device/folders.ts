/** Apart, so that nothing done to documents can touch the models. */
export const LIBRARY_FOLDER = 'library';
export const PACKS_FOLDER = 'packs';

const UNFINISHED = '.unfinished';

/** Where a file is written before it is moved to `path`. */
export const draftOf = (path: string): string => `${path}.${Math.random().toString(36).slice(2)}${UNFINISHED}`;
