import { foldText } from '@/entities/document';

const BEFORE = 30;
const LENGTH = 120;

/** The part of a passage around a search's match. */
export function excerptOf(text: string, query: string): string {
    const folded = foldText(text);
    // Folding can change a text's length, so the place is carried over in proportion.
    const place = Math.round((Math.max(0, folded.indexOf(foldText(query))) * text.length) / Math.max(1, folded.length));
    const start = Math.max(0, place - BEFORE);
    return `${start > 0 ? '…' : ''}${text.slice(start, start + LENGTH)}${start + LENGTH < text.length ? '…' : ''}`;
}
