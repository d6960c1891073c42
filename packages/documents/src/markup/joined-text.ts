import { joinsWithoutSpace } from '../flowing';
import type { Piece } from './pieces';

/** Soft hyphens, zero-width marks and control characters would split words for the translator. */
const INVISIBLE = /[\u00ad\u200b\u2060\ufeff]|[^\t\n\r -\uffff]/g;
const LOOSE_SPACE = /[ \t\r\n]{2,}|[\t\r\n]/g;
const MARKUP_SPACE = ' \t\r\n';

export interface PlacedPiece extends Piece {
    start: number;
    end: number;
}

export function isVisible({ text }: Piece): boolean {
    return /[^\s\p{Cc}\u00ad\u200b\u2060]/u.test(text);
}

/** The text that a reader sees in these pieces, of which the first and the last that have text are visible, and where each lies in it. */
export function joinPieces(pieces: Piece[]): { text: string; placed: PlacedPiece[] } {
    const parts: string[] = [];
    const placed: PlacedPiece[] = [];
    const lastVisible = pieces.findLastIndex(isVisible);
    let length = 0;
    let gap = '';

    function append(part: string): void {
        if (part) parts.push(part);
        length += part.length;
    }

    pieces.forEach((piece, index) => {
        let text = index > lastVisible ? '' : piece.text.replace(INVISIBLE, '');
        if (length === 0) text = text.trimStart();
        if (index === lastVisible) text = text.trimEnd();
        const [before, core, after] = piece.exact ? ['', text, ''] : splitEdges(text);
        gap += before;
        if (core) {
            append(spaceFor(gap, parts.at(-1) ?? '', core));
            gap = after;
        }
        // A picture or formula stands between spaces as a word does.
        if (piece.pinKind === 'object' && gap && index < lastVisible) {
            append(' ');
            gap = '';
        }
        const start = length;
        append(piece.exact ? core : core.replace(LOOSE_SPACE, (space, at: number) => spaceFor(space, core[at - 1], core[at + space.length])));
        if (core || piece.pin) placed.push({ ...piece, start, end: length });
    });
    return { text: parts.join(''), placed };
}

function splitEdges(text: string): [before: string, core: string, after: string] {
    let [start, end] = [0, text.length];
    while (start < end && MARKUP_SPACE.includes(text[start])) start++;
    while (end > start && MARKUP_SPACE.includes(text[end - 1])) end--;
    return [text.slice(0, start), text.slice(start, end), text.slice(end)];
}

function spaceFor(gap: string, before: string, after: string): string {
    if (!gap || !before || before.endsWith('\n') || after.startsWith('\n')) return '';
    return gap.includes('\n') && joinsWithoutSpace(before, after) ? '' : ' ';
}
