import type { TurnedBox } from './geometry';
import { fillLine, joinPieces } from './lines';
import { measure, splitRuns, typefaceFor } from './metrics';
import { breakLongPieces, cutPieces, tidy } from './pieces';
import type { TypesetLine } from './typeset';

const LEADING = 1.25;
const BASELINE = 0.82;

export interface PlainText {
    fontSize: number;
    lines: TypesetLine[];
}

/** Sets text down from the top of a box, for as many lines as it takes: notes, stamps and hidden text. */
export function typesetPlain(text: string, { box, pivot, angle }: TurnedBox, fontSize: number, language: string | null): PlainText {
    const typeface = typefaceFor([language], false);
    const pieces = breakLongPieces(cutPieces(tidy(text), typeface), box.w / fontSize, typeface, true);
    const lines: TypesetLine[] = [];
    for (let from = 0; from < pieces.length;) {
        const end = Math.max(from + 1, fillLine(pieces, from, box.w / fontSize));
        const line = joinPieces(pieces.slice(from, end));
        const y = box.y + lines.length * fontSize * LEADING;
        const place = { x: box.x, y, w: measure(line, typeface) * fontSize, h: fontSize };
        lines.push({ text: line, runs: splitRuns(line, typeface), box: place, baseline: y + fontSize * BASELINE, pivot, angle });
        from = end;
    }
    return { fontSize, lines };
}

/** As `typesetPlain`, at a size that about fills the box with whole words. */
export function typesetToFill(text: string, frame: TurnedBox, language: string | null): PlainText {
    const typeface = typefaceFor([language], false);
    const { w, h } = frame.box;
    const widest = cutPieces(tidy(text), typeface).reduce((most, piece) => Math.max(most, piece.width), 1);
    const length = Math.max(1, measure(text, typeface));
    const asOneLine = Math.min(h, w / length);
    return typesetPlain(text, frame, Math.max(asOneLine, Math.min(h, w / widest, Math.sqrt((w * h) / (length * LEADING ** 2)))), language);
}
