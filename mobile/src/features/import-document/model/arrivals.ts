import { formatDate, i18n } from '@/shared/i18n';

import type { Incoming } from './import-files';

const PICTURE_NAME = /\.(jpe?g|png|webp|hei[cf]|gif|bmp)$/i;
const EXTENSIONS = /(\.fb2)?\.[a-z\d]{2,5}$/i;
const TITLE_FROM_TEXT = /\S[^\r\n]{0,47}/u;

export interface PickedFile {
    uri: string;
    name?: string | null;
    mimeType?: string | null;
}

/** What becomes one document. */
export interface Arrival {
    items: Incoming[];
    title: string;
}

const isPicture = ({ name, mimeType }: PickedFile): boolean => (/^image\//.test(mimeType ?? '') && !/djvu/.test(mimeType!)) || PICTURE_NAME.test(name ?? '');

export function datedTitle(kind: 'image' | 'screen'): string {
    return `${i18n.t(`kind.${kind}`)} · ${formatDate(Date.now())}`;
}

function arrivalOf(files: PickedFile[]): Arrival {
    return { items: files.map(({ uri }) => ({ uri })), title: files[0].name?.replace(EXTENSIONS, '') || datedTitle('image') };
}

/** The pictures become one document, in the order given, and every other file its own. */
export function arrivalsOfFiles(files: PickedFile[]): Arrival[] {
    const pictures = files.filter(isPicture);
    return [...(pictures.length > 0 ? [arrivalOf(pictures)] : []), ...files.filter(file => !isPicture(file)).map(file => arrivalOf([file]))];
}

export function arrivalOfText(text: string): Arrival {
    // The byte-order mark settles the encoding, however short the text.
    return { items: [{ bytes: new TextEncoder().encode(`\uFEFF${text}`) }], title: TITLE_FROM_TEXT.exec(text)?.[0].trim() ?? '' };
}
