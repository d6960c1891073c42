// Apart from the schema, so that the extension brings no validator into the pages that it runs in.

/** A capture is a zip archive: this entry at its root, and the pictures that it lists. */
export const CAPTURE_MANIFEST_NAME = 'capture.json';
export const MAX_CAPTURE_TITLE_LENGTH = 300;
export const MAX_CAPTURE_URL_LENGTH = 4_096;
