import { type Box, boxAround, cornersOf, type PageContent, type Placement, type Point, type TranslatedBlock } from '../page';
import { readableInk } from './colour';
import { type Fit, fitPassage, isWhole, type Passage } from './fit';
import { outlineOf, turned, type TurnedBox } from './geometry';
import { fillLine, joinPieces } from './lines';
import { measure, splitRuns, type TextRun, typefaceFor } from './metrics';
import { cutPieces, tidy } from './pieces';
import { claim, claimsOf, type Room, roomsOf } from './room';
import { isSquare, startingSize } from './size';

const ELLIPSIS = '…';
const LEADING = { centred: 1.13, running: 1.18, square: 1.25 };
/** From a line's top, in ems. */
const BASELINE = { alphabet: 0.8, square: 0.87 };
const HALO = 0.14;

/** One line, an em high, in a space turned about its frame's centre. */
export interface TypesetLine extends TurnedBox {
    text: string;
    runs: TextRun[];
    baseline: number;
}

/** Draw all blocks' covers first, and then their lines. */
export interface TypesetBlock {
    order: number;
    covers: Point[][];
    background: string;
    ink: string;
    fontSize: number;
    centred: boolean;
    /** How far a rim in the background's colour reaches around the letters, where they may stand on artwork; else 0. */
    halo: number;
    lines: TypesetLine[];
    /** What did not fit, from the start of a word; "" when all did. */
    rest: string;
    /** Holds the covers and the lines. */
    bounds: Box;
}

export interface Languages {
    sourceLang: string | null;
    targetLang: string;
}

function describePassage(block: TranslatedBlock, placement: Placement, text: string, languages: Languages, rooms: Room[], pageWidth: number): Passage {
    const centred = placement.align === 'center';
    const inBalloon = block.role === 'bubble';
    const typeface = typefaceFor([languages.targetLang, languages.sourceLang], inBalloon || block.role === 'heading' || (block.role === 'caption' && centred));
    const pieces = cutPieces(text, typeface);
    const square = isSquare(text);
    const fontSize = startingSize({ block, sourceSize: placement.fontSize, square, pieces, room: rooms[0].box, pageWidth });
    const leading = LEADING[square ? 'square' : centred ? 'centred' : 'running'];
    return { pieces, typeface, fontSize, leading, centred, inBalloon, turned: block.vertical, rows: placement.angle === 0 ? (placement.balloon ?? []) : [] };
}

/** The text of each slot. A fit that is not whole ends in an ellipsis. */
function lineTexts(fit: Fit, { typeface }: Passage): { texts: string[]; shown: number } {
    const ends = [...fit.ends];
    const startOf = (line: number): number => ends[line - 1] ?? 0;
    if (!isWhole(fit)) {
        const width = (line: number): number => fit.slots[line].box.w / fit.fontSize - measure(ELLIPSIS, typeface);
        while (ends.length > 0 && (ends[ends.length - 1] === startOf(ends.length - 1) || width(ends.length - 1) < 0)) ends.pop();
        if (ends.length > 0) ends[ends.length - 1] = fillLine(fit.pieces, startOf(ends.length - 1), width(ends.length - 1));
    }
    const texts = ends.map((end, line) => joinPieces(fit.pieces.slice(startOf(line), end)));
    if (!isWhole(fit) && texts.length > 0) texts[texts.length - 1] += ELLIPSIS;
    return { texts, shown: startOf(ends.length) };
}

function setLines(text: string, rooms: Room[], passage: Passage): Pick<TypesetBlock, 'lines' | 'rest' | 'fontSize'> & { spills: boolean } {
    const fit = fitPassage(rooms, passage);
    const { texts, shown } = lineTexts(fit, passage);
    const baseline = BASELINE[passage.leading === LEADING.square ? 'square' : 'alphabet'] * fit.fontSize;
    const lines = texts.flatMap((line, at) => {
        if (!line) return [];
        const { box, room } = fit.slots[at];
        const w = measure(line, passage.typeface) * fit.fontSize;
        const x = passage.centred ? box.x + (box.w - w) / 2 : box.x;
        return { text: line, runs: splitRuns(line, passage.typeface), box: { ...box, x, w }, baseline: box.y + baseline, pivot: room.pivot, angle: room.angle };
    });
    return { lines, fontSize: fit.fontSize, spills: fit.spills, rest: shown < fit.pieces.length ? text.slice(fit.pieces[shown].wordStart) : '' };
}

/**
 * Sets a page's translations, for the screen and for exports alike. A block without a translation, or whose translation is its source, is left out.
 * One that finds no room at all keeps its source lettering, and has its whole text as `rest`.
 */
export function typesetPage(page: PageContent<TranslatedBlock>, languages: Languages): TypesetBlock[] {
    const claims = claimsOf(page);
    const pageBox = { x: 0, y: 0, w: page.width, h: page.height };
    return page.blocks.flatMap(block => {
        const { placement, order } = block;
        const text = tidy(block.translatedText ?? '');
        if (!placement || !text || text === tidy(block.sourceText)) return [];

        const { background, angle, align } = placement;
        const rooms = placement.frames.flatMap(frame => roomsOf(block, turned(frame, angle), claims, pageBox, align === 'start'));
        const { lines, rest, fontSize, spills } =
            rooms.length > 0 && placement.fontSize > 0
                ? setLines(text, rooms, describePassage(block, placement, text, languages, rooms, page.width))
                : { lines: [], rest: text, fontSize: 0, spills: false };
        const outlines = lines.map(outlineOf);
        for (const outline of outlines) claims.push(claim('ink', block, outline));

        const covers = lines.length > 0 ? placement.covers : [];
        const onArtwork = spills || (block.vertical && block.role === 'caption');
        const bounds = boxAround([...cornersOf(block.bbox), ...covers.flat(), ...outlines.flat()]);
        const ink = readableInk(placement.ink, background);
        return { order, covers, background, ink, fontSize, centred: align === 'center', halo: onArtwork ? fontSize * HALO : 0, lines, rest, bounds };
    });
}
