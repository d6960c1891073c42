import { type Box, centreOf, overlapX, overlapY, unionOf } from '../../page';
import { colourDistance } from '../colours';
import { lineBox, mayBeNear, regionFromFrame } from '../frames';
import { cellsOf, gapBetween } from '../lines/cells';
import { type TextLine, textOf } from '../lines/read-line';
import { angleBetween, bestOf } from '../numbers';
import { HAN } from '../text/characters';
import { isPrice, joinLines } from '../text/passages';

/** In ems: the widest gap in a line by itself, in a paragraph, and in a name that a Chinese sign or menu spreads out. */
const MAX_GAP = { alone: 0.45, inParagraph: 2, spread: 4.2 };
const LINE_PITCH = 1.3;

/** The blanks in a line's ink: where each ends, and its width in ems. */
function gapsOf({ strokes, region, em }: TextLine): { at: number; width: number }[] {
    const cells = cellsOf(strokes, lineBox(region, region.angle), em);
    return cells.slice(1).map((cell, index) => ({ at: cell.x * em, width: gapBetween(cell, cells[index]) }));
}

/** The stretch of a line between two places along it. */
export function partOf(line: TextLine, from: number, to: number): TextLine {
    const box = lineBox(line.region, line.region.angle);
    const x = Math.max(from, box.x);
    const glyphs = line.glyphs.filter(({ at }) => at >= from && at <= to);
    const region = regionFromFrame({ ...box, x, w: Math.max(1, Math.min(to, box.x + box.w) - x) }, line.region.angle);
    return {
        ...line,
        region,
        glyphs,
        strokes: line.strokes.filter(stroke => stroke.x + stroke.w > from && stroke.x < to),
        text: textOf(glyphs),
        ...(to === Infinity ? { furigana: [], readings: [] } : {}),
    };
}

/** Where two balloons or columns nearly touch, the detector runs a line of one into the other. The lines next to it show where they part. */
export function splitBridge(line: TextLine, lines: TextLine[]): TextLine[] {
    const { angle, width } = line.region;
    if (width < 8 * line.em || line.strokes.length === 0) return [line];
    const box = lineBox(line.region, angle);
    const peers = lines.filter(
        other =>
            mayBeNear(line.region, other.region, 0) &&
            Math.abs(other.em / line.em - 1) < 0.2 &&
            other.region.width > 3 * line.em &&
            Math.abs(other.region.angle - angle) < 5,
    );
    const rowAt = (rowsAway: number): Box[] =>
        peers
            .map(other => lineBox(other.region, angle))
            .filter(other => Math.abs((centreOf(other).y - centreOf(box).y) / line.em - LINE_PITCH * rowsAway) < 0.55 && overlapX(other, box) > 0.7 * other.w)
            .sort((a, b) => a.x - b.x);
    const side = [1, -1].find(way => rowAt(way).length === 2 && rowAt(2 * way).length === 2 && rowAt(-way).length !== 1);
    if (!side) return [line];
    const [first, second] = rowAt(side);
    const gaps = gapsOf(line).filter(({ at, width: gap }) => at > first.x + first.w - line.em && at < second.x + line.em && gap > 0.2);
    if (gaps.length === 0) return [line];
    const cut = bestOf(gaps, gap => gap.width);
    return [{ ...partOf(line, -Infinity, cut.at - cut.width * line.em), isCutOff: true }, partOf(line, cut.at, Infinity)].filter(({ text }) => text);
}

/** A label without the icon before it, which the recognizer reads as a doubtful or foreign character. */
export function withoutIcon(line: TextLine): TextLine {
    const [first, ...rest] = line.glyphs.filter(({ char }) => char !== ' ');
    if (line.vertical || rest.length < 2 || !/[\p{Script=Han}\p{So}]/u.test(first.char)) return line;
    const gaps = gapsOf(line);
    const gap = gaps.find(({ at, width }) => at > first.at && at < rest[0].at + 0.2 * line.em && width > 0.33);
    const isSpacedOut = gaps.filter(({ width }) => gap && width > 0.7 * gap.width).length > 1 && rest.every(({ char }) => HAN.test(char));
    const isAlien = first.confidence < 0.9 || !rest.some(({ char }) => HAN.test(char));
    return gap && isAlien && !isSpacedOut ? partOf(line, gap.at - 0.05 * line.em, Infinity) : line;
}

const isSpreadOut = ({ vertical, text, region, em }: TextLine): boolean =>
    !vertical && /^\p{Script=Han}{1,4}$/u.test(text.replace(/ /g, '')) && (text.length === 1 || region.width > 1.15 * em * text.length);

function continuesRow(row: TextLine, next: TextLine, isSpread: boolean, lines: TextLine[]): boolean {
    const { angle } = row.region;
    if (row.isCutOff || !mayBeNear(row.region, next.region, MAX_GAP.spread * row.em) || Math.abs(angleBetween(angle, next.region.angle)) > 12) return false;
    const [a, b] = [lineBox(row.region, angle), lineBox(next.region, angle)];
    const [small, large] = [Math.min(row.em, next.em), Math.max(row.em, next.em)];
    const gap = -overlapX(a, b) / small;
    if (gap > MAX_GAP.spread || overlapY(a, b) < 0.55 * Math.min(a.h, b.h) || large > 1.5 * small || b.x + b.w < a.x + a.w) return false;
    if (isPrice(row.text) || isPrice(next.text) || colourDistance(row.ink, next.ink) > 200) return false;

    if (isSpread || gap < MAX_GAP.alone) return true;
    const spansGap = (line: TextLine): boolean => {
        const box = lineBox(line.region, angle);
        return Math.abs(centreOf(box).y - centreOf(a).y) < 2 * large && box.x < a.x + a.w - 2 * large && box.x + box.w > b.x + 2 * large && box.w > 12 * large;
    };
    return gap < MAX_GAP.inParagraph && lines.some(spansGap);
}

function joined(row: TextLine, next: TextLine): TextLine {
    const { angle } = row.region;
    const [a, b] = [lineBox(row.region, angle), lineBox(next.region, angle)];
    const repeated = overlapX(a, b) > 0.5 * row.em && row.text.endsWith(next.text[0]) ? 1 : 0;
    const text = next.text.length > repeated ? joinLines([row.text, next.text.slice(repeated)]) : row.text;
    const isLevel = overlapY(a, b) > 0.8 * Math.min(a.h, b.h) && !next.bend;
    const region = regionFromFrame(isLevel ? unionOf([a, b]) : { ...a, w: b.x + b.w - a.x }, angle);
    return {
        ...row,
        text,
        region,
        furigana: [...row.furigana, ...next.furigana, ...(isLevel ? [] : [next.region])],
        readings: [...row.readings, ...next.readings],
    };
}

/** Joins the pieces into which the detector broke a line at a wide space. */
export function joinRows(lines: TextLine[]): TextLine[] {
    const rows: { line: TextLine; last: TextLine }[] = [];
    const startOf = (line: TextLine): number => lineBox(line.region, Math.round(line.region.angle / 90) * 90).x;
    for (const next of [...lines].sort((a, b) => startOf(a) - startOf(b))) {
        const row = rows.find(({ line, last }) =>
            continuesRow(line, next, (last.text.length === 1 || next.text.length === 1) && isSpreadOut(last) && isSpreadOut(next), lines),
        );
        if (row) Object.assign(row, { line: joined(row.line, next), last: next });
        else rows.push({ line: next, last: next });
    }
    return rows.map(({ line }) => line);
}
