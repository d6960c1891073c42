import type { Destination } from './capture-archive';

const MEDIA_TYPE = 'application/vnd.comicbook+zip';
/** In characters, of which a file system's 255 bytes hold 63 at worst. */
const MAX_NAME_LENGTH = 60;
const ADDRESS_LIFE_MS = 300_000;

/** The browser replaces the characters that a file's name cannot hold. */
const fileNameOf = (title: string): string => `${[...title].slice(0, MAX_NAME_LENGTH).join('').trim() || 'chapter'}.cbz`;

/** Saves through a link, since Firefox for Android has no downloads API. The browser keeps large blobs on disk. */
export function createDownload(title: string): Destination & { save(): void } {
    let parts: Blob[] = [];

    function save(): void {
        const href = URL.createObjectURL(new Blob(parts, { type: MEDIA_TYPE }));
        Object.assign(document.createElement('a'), { href, download: fileNameOf(title) }).click();
        setTimeout(() => URL.revokeObjectURL(href), ADDRESS_LIFE_MS);
    }

    return {
        save,
        write: async bytes => void parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>])),
        finish: async () => save(),
        discard: async () => void (parts = []),
    };
}
