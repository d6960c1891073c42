import type { Reading, Span, StyledText } from '@facing/contract';

import type { XmlElement, XmlNode } from '../xml';
import type { Dialect } from './dialect';
import { isVisible, joinPieces, type PlacedPiece } from './joined-text';
import { emphasisOf, plainRun, type Run, runsOf, standsOut } from './looks';
import { flatten, type Piece } from './pieces';

/** A passage's text, and all that is needed to put its markup around a translation. */
export interface Inline extends StyledText {
    readings: Reading[];
    /** The wrappers of text outside any span. */
    plainPath: XmlElement[];
    /** What each span stands for, by its id less one: wrappers for its words, or the pins at its place. */
    marks: { path: XmlElement[]; pins: Piece[] }[];
    /** Pins and spacing that stay before and after the text, and so need not cross the translator. */
    lead: Piece[];
    trail: Piece[];
    pins: Piece[];
    targets: XmlElement[];
}

export interface InlineOptions {
    exactSpaces: boolean;
    /** A heading's own weight is not emphasis. */
    isHeading: boolean;
}

export function readInline(nodes: XmlNode[], dialect: Dialect, { exactSpaces, isHeading }: InlineOptions): Inline {
    const { pieces, readings, targets } = flatten(nodes, dialect, exactSpaces);
    const inline: Inline = {
        text: '',
        spans: [],
        readings,
        plainPath: [],
        marks: [],
        lead: pieces,
        trail: [],
        pins: pieces.filter(piece => piece.pin),
        targets,
    };
    const first = pieces.findIndex(isVisible);
    if (first < 0) return inline;

    dropIdleWrappers(pieces, dialect);
    const end = pieces.findLastIndex(piece => isVisible(piece) || piece.pinKind === 'note') + 1;
    const { text, placed } = joinPieces(pieces.slice(first, end));
    inline.text = text;
    inline.lead = pieces.slice(0, first);
    inline.trail = [...placed.filter(piece => piece.pinKind === 'anchor'), ...pieces.slice(end)];
    if (/^\s/.test(pieces[first].text) && first > 0) inline.lead.push({ ...pieces[first], text: ' ' });
    if (/\s/.test(pieces[end - 1].text.slice(-1)) && end < pieces.length) inline.trail.unshift({ ...pieces[end - 1], text: ' ' });

    const runs = runsOf(
        placed.filter(piece => !piece.pin),
        text,
        dialect,
    );
    const plain = runs.length === 1 ? runs[0] : plainRun(runs, text);
    inline.plainPath = plain?.path ?? runs[0].path.filter(wrapper => dialect.kindOf(wrapper) === 'run');
    const marked = runs.length === 1 ? runs.filter(run => !isHeading && emphasisOf(run).length > 0) : runs.filter(run => standsOut(run, plain, text));
    addSpans(
        inline,
        marked,
        placed.filter(piece => piece.pin && piece.pinKind !== 'anchor'),
    );
    return inline;
}

/** Wrappers that show nothing, such as a reading app's sentence marks, survive only where they hold the whole passage. */
function dropIdleWrappers(pieces: Piece[], dialect: Dialect): void {
    const visible = pieces.filter(isVisible);
    const [first, last] = [visible[0].path, visible[visible.length - 1].path];
    const matters = (wrapper: XmlElement): boolean =>
        dialect.kindOf(wrapper) === 'run' || (first.includes(wrapper) && last.includes(wrapper)) || dialect.lookOf(wrapper) !== null;
    for (const piece of pieces) if (piece.path.length > 0) piece.path = piece.path.filter(matters);
}

/** Spans may not overlap, so a run is cut where a pin stands in it. */
function addSpans({ text, spans, marks }: Inline, runs: Run[], pins: PlacedPiece[]): void {
    let nextPin = 0;

    function addWords({ styles, path }: Run, from: number, to: number): void {
        const words = text.slice(from, to);
        const start = to - words.trimStart().length;
        if (start === to) return;
        spans.push({ id: spans.length + 1, start, end: from + words.trimEnd().length, styles: styles.length ? styles : ['other'] });
        marks.push({ path, pins: [] });
    }

    function addPin(pin: PlacedPiece): void {
        const last: Span | undefined = spans.at(-1);
        if (last?.start !== pin.start) {
            spans.push({ id: spans.length + 1, start: pin.start, end: pin.start, styles: ['other'] });
            marks.push({ path: [], pins: [] });
        }
        if (pin.pinKind === 'note') spans[spans.length - 1].styles = ['note'];
        marks[marks.length - 1].pins.push(pin);
    }

    for (const run of runs) {
        let from = run.start;
        for (; nextPin < pins.length && pins[nextPin].start < run.end; nextPin++) {
            const pin = pins[nextPin];
            if (pin.start > from) addWords(run, from, pin.start);
            from = Math.max(from, pin.start);
            addPin(pin);
        }
        addWords(run, from, run.end);
    }
    pins.slice(nextPin).forEach(addPin);
}
