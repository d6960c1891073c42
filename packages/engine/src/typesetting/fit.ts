import { type Box, centreOf } from '../page';
import { bottom, overlap, overlapDown, right } from './geometry';
import { balanceLines, fillLines } from './lines';
import type { Typeface } from './metrics';
import { breakLongPieces, type Piece, widestPiece } from './pieces';
import { freeSpan, growDown, type Room, widen } from './room';

export const SMALLEST_SHARE = 0.7;
const SHARES = [1, 0.95, 0.9, 0.85, 0.8, 0.75, SMALLEST_SHARE];
/** Tried in turn before a block is cut short. */
const WIDENINGS = [1, 1.25, 1.5, 2, 3, 5];
const MAX_BALLOON_WIDENING = 1.5;
/** A taller passage of running text keeps to its column. */
const MAX_WIDENED_LINES = 3;
/** In ems: what a line keeps from a neighbour or from a balloon's outline. */
const GAP = 0.3;
/** Centred text looks best when it does not fill its width, so this share is tried first. */
const AIRY_SHARE = 0.86;

export interface Passage {
    pieces: Piece[];
    typeface: Typeface;
    /** The size to start from. */
    fontSize: number;
    leading: number;
    centred: boolean;
    inBalloon: boolean;
    /** Set across from vertical writing, so its frame says little about the width that it needs. */
    turned: boolean;
    /** The balloon's interior, row by row. */
    rows: Box[];
}

/** The place of one line, an em high. */
export interface Slot {
    box: Box;
    room: Room;
}

export interface Fit {
    fontSize: number;
    pieces: Piece[];
    slots: Slot[];
    /** For each used slot, the piece after its last. */
    ends: number[];
    /** Some lines may stand outside the frames, on artwork. */
    spills: boolean;
}

export const isWhole = ({ pieces, ends }: Pick<Fit, 'pieces' | 'ends'>): boolean => ends[ends.length - 1] === pieces.length;
const widthsOf = (slots: Slot[], size: number): number[] => slots.map(slot => slot.box.w / size);
const lineCount = (height: number, size: number, leading: number): number => Math.floor((height / size - 1) / leading + 1.001);

function stackedSlots(room: Room, size: number, { leading, pieces }: Passage): Slot[] {
    const count = Math.min(lineCount(room.box.h, size, leading), pieces.length * 2);
    const alone = count === 1 && room.box.h < size * 1.6;
    const top = room.box.y + (alone ? (room.box.h - size) / 2 : 0);
    return Array.from({ length: Math.max(0, count) }, (_, line) => ({ room, box: { ...room.box, y: top + line * size * leading, h: size } }));
}

/** Half the width that a centred line has at this height: the room's, or more where the balloon bulges. */
function reachAt(room: Room, top: number, size: number, rows: Box[]): number {
    const { x } = centreOf(room.box);
    const axis = { x: x - size / 2, y: top, w: size, h: size };
    const inRoom = top >= room.box.y - 0.001 * size && top + size <= bottom(room.box) + 0.001 * size ? room.box.w / 2 : 0;
    const pad = size * GAP;
    if (rows.length === 0 || top - pad < rows[0].y || top + size + pad > bottom(rows[rows.length - 1])) return inRoom;
    if (room.neighbours.some(other => overlap(axis, other))) return inRoom;

    const [from, to] = freeSpan(room, axis, pad);
    let reach = Math.min(x - from, to - x);
    for (const row of rows) if (overlapDown(axis, row)) reach = Math.min(reach, x - row.x - pad, right(row) - x - pad);
    return Math.max(inRoom, reach);
}

function fitCentred(room: Room, size: number, pieces: Piece[], { leading, rows }: Passage): Pick<Fit, 'slots' | 'ends'> | null {
    const centre = centreOf(room.box);
    const length = pieces.reduce((sum, piece) => sum + piece.width, 0) * size;
    const fewest = Math.max(1, Math.floor(length / rows.reduce((widest, row) => Math.max(widest, row.w), room.box.w)));
    let tight: Pick<Fit, 'slots' | 'ends'> | null = null;
    for (let count = fewest; count <= pieces.length; count++) {
        const top = centre.y - (size * (1 + (count - 1) * leading)) / 2;
        const slots = Array.from({ length: count }, (_, line) => {
            const y = top + line * size * leading;
            const reach = reachAt(room, y, size, rows);
            return { room, box: { x: centre.x - reach, y, w: 2 * reach, h: size } };
        });
        if (slots.some(slot => slot.box.w <= 0)) break;

        const widths = widthsOf(slots, size);
        const ends = fillLines(pieces, widths);
        if (!isWhole({ pieces, ends })) continue;
        const fit = { slots, ends: widths.map((_, line) => ends[line] ?? pieces.length) };
        const airy = fillLines(
            pieces,
            widths.map(width => width * AIRY_SHARE),
        );
        const isAiry = isWhole({ pieces, ends: airy });
        if (isAiry || tight) return isAiry ? fit : tight;
        tight = fit;
    }
    return tight;
}

function fitStacked(rooms: Room[], size: number, pieces: Piece[], passage: Passage): Pick<Fit, 'slots' | 'ends'> {
    const slots = rooms.flatMap(room => stackedSlots(room, size, { ...passage, pieces }));
    return { slots, ends: fillLines(pieces, widthsOf(slots, size)) };
}

function fitInside(rooms: Room[], size: number, pieces: Piece[], passage: Passage, spills: boolean): Fit | null {
    const found = passage.centred && rooms.length === 1 ? fitCentred(rooms[0], size, pieces, passage) : fitStacked(rooms, size, pieces, passage);
    return found && isWhole({ pieces, ends: found.ends }) ? { ...found, pieces, fontSize: size, spills } : null;
}

function fitShrinking(rooms: Room[], passage: Passage, spills: boolean): Fit | null {
    for (const share of SHARES) {
        const fit = fitInside(rooms, passage.fontSize * share, passage.pieces, passage, spills);
        if (fit) return fit;
    }
    return null;
}

/** At the smallest size: breaks the words that cannot fit, grows downward, and takes free space at the sides rather than cut the text short. */
function fitSmallest(rooms: Room[], passage: Passage): Fit {
    const { typeface, centred, inBalloon, turned, leading } = passage;
    const size = passage.fontSize * SMALLEST_SHARE;
    const last = rooms[rooms.length - 1];
    const mayWiden = rooms.length === 1 && (turned || centred || lineCount(last.box.h, passage.fontSize, leading) <= MAX_WIDENED_LINES);
    const widenings = WIDENINGS.filter(times => times <= (inBalloon ? MAX_BALLOON_WIDENING : mayWiden ? Infinity : 1));

    let best: Fit | null = null;
    for (const times of widenings) {
        const syllables = breakLongPieces(passage.pieces, (last.box.w * times) / size, typeface, false);
        const needed = Math.min(widestPiece(syllables) * size, last.box.w * times + 4 * size);
        const wider = rooms.length === 1 ? widen(last, Math.max(last.box.w * times, needed), centred, size * GAP) : last;
        const pieces = breakLongPieces(passage.pieces, wider.box.w / size, typeface, true);
        const before = rooms.slice(0, -1);
        const inside = fitInside([...before, wider], size, pieces, passage, wider !== last);
        if (inside) return inside;

        const grown = growDown({
            ...wider,
            neighbours: before.length && last.angle === 0 ? [...last.neighbours, ...before.map(room => room.box)] : last.neighbours,
        });
        const fit = { ...fitStacked([...before, grown], size, pieces, passage), pieces, fontSize: size, spills: true };
        if (isWhole(fit)) return fit;
        const shown = (tried: Fit): number => tried.pieces[tried.ends[tried.ends.length - 1] ?? 0].wordStart;
        if (!best || shown(fit) > shown(best)) best = fit;
    }
    return best!;
}

/** Shrinks to 70%, then grows downward. Where the space ends, the fit is not whole. */
export function fitPassage(rooms: Room[], passage: Passage): Fit {
    let fit = fitShrinking(rooms, passage, false);
    let usable = rooms;
    if (!fit && !passage.inBalloon && rooms.length === 1) {
        // With no outline to respect, a frame first makes way for its longest word.
        const size = passage.fontSize * (passage.turned ? 0.9 : SMALLEST_SHARE);
        usable = [widen(rooms[0], widestPiece(passage.pieces) * size, passage.centred, size * GAP)];
        if (usable[0] !== rooms[0]) fit = fitShrinking(usable, passage, true);
    }
    fit ??= fitSmallest(usable, passage);
    const ends = passage.centred && isWhole(fit) ? balanceLines(fit.pieces, widthsOf(fit.slots, fit.fontSize), fit.ends) : fit.ends;
    return { ...fit, ends, spills: fit.spills || usable[0] !== rooms[0] };
}
