/** EPUB 3 wants the time in UTC, to the second. */
export function modifiedNow(): string {
    return new Date().toISOString().replace(/\.\d+Z$/, 'Z');
}
