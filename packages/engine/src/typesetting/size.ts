import type { Box, TextBlock } from '../page';
import { SMALLEST_SHARE } from './fit';
import { type Piece, widestPiece } from './pieces';

const SQUARE_LETTER = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/gu;
const LETTER = /\p{L}/gu;
/** A square character fills its em, so an alphabet looks as large at this share of its size. */
const ALPHABET_TO_SQUARE = 0.82;
const SQUARE_TO_ALPHABET = 0.95;
/** Four characters of a menu become four words. From this share, two lines of them can shrink into the height of one. */
const ALPHABET_TO_SQUARE_LABEL = 0.62;
/** Ordinary comic lettering is at most this share of the page's width; larger is a shout. */
const ORDINARY_SIZE = 1 / 38;
/** The square ems that one em of a line takes up, with its leading and ragged ends. */
const AREA_PER_EM = 2;

export const isSquare = (text: string): boolean => (text.match(SQUARE_LETTER)?.length ?? 0) * 3 > (text.match(LETTER)?.length ?? 0);

interface Sizing {
    block: TextBlock;
    sourceSize: number;
    /** The translation is Chinese, Japanese or Korean. */
    square: boolean;
    pieces: Piece[];
    room: Box;
    pageWidth: number;
}

/** About the size at which the words fit with ease, on one line or on several. */
function roomySize(pieces: Piece[], { w, h }: Box): number {
    const length = pieces.reduce((sum, piece) => sum + piece.width + piece.space, 0);
    return Math.max(Math.min(h, w / length), Math.min(w / widestPiece(pieces), Math.sqrt((w * h) / (AREA_PER_EM * length))));
}

/** The source's size as the eye takes it, which differs from its em where the script changes. */
export function startingSize({ block, sourceSize, square, pieces, room, pageWidth }: Sizing): number {
    const changesScript = square !== isSquare(block.sourceText);
    const size = sourceSize * (changesScript ? (square ? SQUARE_TO_ALPHABET : ALPHABET_TO_SQUARE) : 1);
    const roomy = roomySize(pieces, room);
    const loweredTo = (floor: number): number => Math.min(size, Math.max(roomy / SMALLEST_SHARE, floor));
    if (block.role !== 'bubble' && !block.vertical) return changesScript && !square ? loweredTo(sourceSize * ALPHABET_TO_SQUARE_LABEL) : size;

    // Small lettering keeps the source's full size where there is room. A shout, sized for a few characters, is as loud as its words can be.
    const ordinary = pageWidth * ORDINARY_SIZE;
    return size < ordinary ? Math.max(size, Math.min(roomy, sourceSize, ordinary)) : loweredTo(ordinary);
}
