import { hasLetters } from '@facing/contract';
import { type Box, centreOf, overlapX, unionOf } from '@facing/engine/page';

import { isRightToLeft, MARKER } from './line-text';
import type { Line } from './lines';
import type { Paper } from './paper';
import { indexByBaseline, lastOf, quantileOf, rightOf, UNSPACED } from './runs';

/** Double spacing passes. */
const WIDEST_PITCH = 2.5;
const PARAGRAPH_SPACING = 1.22;
/** Narrower than any column of running text. */
const WIDEST_CELL = 14;
/** An alphabet needs this much across to be set in the place of vertical columns. */
const NARROWEST_VERTICAL = 7;

const FOOTNOTE = /^[¹²³⁴-⁹]/;
const SENTENCE_END = /[.!?:。！？…][\p{Pe}\p{Pf}"'“⁰¹²³⁴-⁹\s]*$|[」』]$/u;

export const endsSentence = (text: string): boolean => SENTENCE_END.test(text.slice(-12));
export const startsInLowerCase = (text: string): boolean => /^\p{Ll}/u.test(text);

export interface Paragraph {
    lines: Line[];
    box: Box;
    size: number;
    centred: boolean;
    /** The lines after which the author broke the line, where several paragraphs were gathered into this one. */
    breaks: Set<Line>;
}

/** `tolerance` is the share by which the sizes of one type may differ. */
export function paragraphsOf(lines: Line[], paper: Paper, tolerance: number): Paragraph[] {
    const between = indexByBaseline(lines);
    const stacks = stacksOf(lines, between, paper, tolerance);
    const pitches = stacks.flatMap(stack => stack.slice(1).map((line, at) => ({ size: line.size, pitch: line.baseline - stack[at].baseline })));
    const usualPitches = new Map<number, number>();

    function usualPitchAt(size: number): number {
        if (!usualPitches.has(size)) {
            const alike = pitches.filter(other => Math.abs(other.size - size) <= tolerance * size * 0.6).map(other => other.pitch);
            usualPitches.set(size, alike.length < 3 ? Math.min(1.55 * size, ...alike) : quantileOf(alike, 0.35));
        }
        return usualPitches.get(size) ?? size;
    }

    const rowMatesOf = (line: Line): Line[] => between(line.baseline - 0.3 * line.size, line.baseline + 0.3 * line.size).filter(other => other !== line);

    return stacks.flatMap(stack => {
        const column = unionOf(stack.map(line => line.box));
        const groups = [[stack[0]]];
        stack.slice(1).forEach((line, at) => {
            const [above, group] = [stack[at], lastOf(groups)];
            const isFar = line.baseline - above.baseline > PARAGRAPH_SPACING * usualPitchAt(line.size) + overhangOf(above) + overhangOf(line);
            const isInItem = MARKER.test(group[0].text) && line.box.x > group[0].box.x + line.size / 2;
            const isNextCell =
                !isInItem && column.w < WIDEST_CELL * line.size && !line.runs[0].vertical && startsRow(line, above, rowMatesOf(line), rowMatesOf(above));
            if (isFar || isNextCell || startsParagraph(line, group, stack[at + 2], column)) groups.push([line]);
            else group.push(line);
        });
        const paragraphs = groups.map(group => paragraphOf(group));
        return stack[0].runs.some(run => run.vertical) ? gathered(paragraphs) : paragraphs;
    });
}

/** Ruby or a tall formula in a line pushes its neighbours away. */
function overhangOf({ runs, box, size }: Line): number {
    if (runs.some(run => run.ruby)) return size / 4;
    return runs.some(run => run.stacked || run.math) ? (unionOf(runs.map(run => run.box)).h - box.h) / 2 : 0;
}

function paragraphOf(lines: Line[], breaks = new Set<Line>()): Paragraph {
    const box = unionOf(lines.map(line => line.box));
    const size = quantileOf(
        lines.map(line => line.size),
        0.5,
    );
    const centred = lines.every(line => Math.abs(centreOf(line.box).x - centreOf(box).x) < 0.3 * size) && lines.some(line => line.box.x - box.x > 0.6 * size);
    return { lines, box, size, centred, breaks };
}

/** Lines of one type, each the only one under the one before. */
function stacksOf(lines: Line[], between: (from: number, to: number) => Line[], paper: Paper, tolerance: number): Line[][] {
    function onlyNeighbour(line: Line, side: 1 | -1): Line | undefined {
        const [near, far] = [line.baseline + side * 0.6 * line.size, line.baseline + side * WIDEST_PITCH * line.size];
        const facing = (side > 0 ? between(near, far) : between(far, near).reverse()).filter(
            other => overlapX(line.box, other.box) > 0 && !(other.size < 0.8 * line.size && other.text.length <= 3),
        );
        return facing[1] && Math.abs(facing[1].baseline - facing[0].baseline) < 0.4 * line.size ? undefined : facing[0];
    }

    function belongTogether(upper: Line, lower: Line): boolean {
        if (upper.formula || lower.formula || upper.leads || Math.abs(upper.size - lower.size) > tolerance * Math.max(upper.size, lower.size)) return false;
        const both = unionOf([upper.box, lower.box]);
        const gap = { x: both.x, y: upper.baseline + 0.24 * upper.size, w: both.w, h: lower.baseline - upper.baseline - upper.size };
        return paper.ruleAcross(gap, upper.runs[0].colours.background) === null;
    }

    const stackOf = new Map<Line, Line[]>();
    const stacks: Line[][] = [];
    for (const line of between(-Infinity, Infinity)) {
        const above = onlyNeighbour(line, -1);
        const stack = (above && onlyNeighbour(above, 1) === line && belongTogether(above, line) && stackOf.get(above)) || [];
        if (stack.push(line) === 1) stacks.push(stack);
        stackOf.set(line, stack);
    }
    return stacks;
}

/** In a table, a line starts a cell when its row goes on beside it; a wrapped line starts in lower case or has no figures beside it. */
function startsRow(line: Line, above: Line, mates: Line[], matesAbove: Line[]): boolean {
    if (mates.length === 0 || matesAbove.length === 0 || /\p{L}-$/u.test(above.text)) return false;
    return !startsInLowerCase(line.text) || mates.some(mate => !startsInLowerCase(mate.text) && mate.box.w < WIDEST_CELL * mate.size);
}

function startsParagraph(line: Line, paragraph: Line[], below: Line | undefined, column: Box): boolean {
    const above = lastOf(paragraph);
    const { size } = line;
    const [ended, indent] = [endsSentence(above.text), (line.box.x - above.box.x) / size];
    if (MARKER.test(line.text) && (ended || indent < -0.7 || MARKER.test(paragraph[0].text) || !/^\(?\d/.test(line.text))) return true;
    if (ended && FOOTNOTE.test(line.text)) return true;
    if (!hasLetters(above.text) && paragraph.length === 1) return true;
    if (!hasLetters(line.text) && (ended || Math.abs(indent) > 2)) return true;
    if (startsInLowerCase(line.text) && !line.runs[0].math && !ended) return false;
    if (line.bold ? !above.bold : paragraph.every(other => other.bold)) return true;
    if (ended && line.runs[0].bold && !lastOf(above.runs).bold) return true;

    // The author ended the line above if this line's first word would have fitted there.
    const isCentred = Math.abs(indent) > 0.3 && Math.abs(centreOf(line.box).x - centreOf(above.box).x) < 0.3 * size;
    const room = isCentred || isRightToLeft(line.text) ? column.w - above.box.w : rightOf(column) - rightOf(above.box);
    const firstWord = UNSPACED.test(line.text[0]) ? 1 : (line.text.split(' ')[0].length + 1) * (line.box.w / line.text.length / size);
    if (room > (firstWord + (ended ? 0.3 : 1.5)) * size && !(isCentred && !ended && above.box.w > 0.6 * column.w)) return true;
    if (!ended || isCentred) return false;

    const hangs = indent > 0.7 && paragraph.length === 1 && (MARKER.test(above.text) || (!!below && Math.abs(below.box.x - line.box.x) < 0.3 * size));
    return (indent > 0.7 && !hangs) || (indent < -0.7 && paragraph.length > 1);
}

/** One column of dialogue or verse leaves no room for a horizontal translation, so narrow neighbours become one block. */
function gathered(paragraphs: Paragraph[]): Paragraph[] {
    const isNarrow = ({ box, size }: Paragraph): boolean => box.h < NARROWEST_VERTICAL * size;
    const groups: Paragraph[] = [];
    paragraphs.forEach((paragraph, at) => {
        const before = groups[groups.length - 1];
        const isLastScrap = at === paragraphs.length - 1 && paragraph.box.h < (NARROWEST_VERTICAL / 2) * paragraph.size;
        if (!before || !(isNarrow(before) || isLastScrap)) groups.push(paragraph);
        else groups[groups.length - 1] = paragraphOf([...before.lines, ...paragraph.lines], before.breaks.add(lastOf(before.lines)));
    });
    return groups;
}
