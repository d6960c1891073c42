import type { Size } from '@facing/engine/page';

import { damaged } from './bytes';
import { Field, NumberDecoder } from './jb2-numbers';
import { readRefinedShape, readShape, type Shape, trimmed } from './jb2-shapes';
import { ZpDecoder } from './zp';

/** A shape on the page. `left` and `bottom` count from the page's lower left corner, from 0. */
export interface Stamp {
    shape: Shape;
    left: number;
    bottom: number;
}

enum RecordType {
    Start,
    New,
    NewForLibrary,
    NewForPage,
    Refined,
    RefinedForLibrary,
    RefinedForPage,
    Copy,
    Artwork,
    DictionaryOrReset,
    Comment,
    End,
}

const ON_PAGE = [RecordType.New, RecordType.NewForPage, RecordType.Refined, RecordType.RefinedForPage, RecordType.Copy];
const IN_LIBRARY = [RecordType.New, RecordType.NewForLibrary, RecordType.Refined, RecordType.RefinedForLibrary];
const NO_PAGE: Size = { width: 0, height: 0 };

// A few damaged bytes can ask for endless work, so every record is charged to a budget, counted in pixels.
const DICTIONARY_BUDGET = 100_000_000;
const BUDGET_IN_PAGES = 8;
const RECORD_COST = 100;

/** The shapes of a Djbz chunk, after those that it inherits. */
export function readDictionary(data: Uint8Array, inherited: Shape[]): Shape[] {
    return new Jb2Reader(data, NO_PAGE, DICTIONARY_BUDGET).read(inherited).library;
}

/** The black parts of a page (appendix 2), in the order that their colours are listed in. */
export function readMask(data: Uint8Array, dictionary: Shape[], page: Size): Stamp[] {
    return new Jb2Reader(data, page, BUDGET_IN_PAGES * (page.width * page.height + 1_000_000)).read(dictionary).stamps;
}

class Jb2Reader {
    library: Shape[] = [];
    readonly stamps: Stamp[] = [];
    private readonly zp: ZpDecoder;
    private readonly numbers: NumberDecoder;
    private readonly directContexts = new Uint8Array(1024);
    private readonly refinedContexts = new Uint8Array(2048);
    private readonly newLineContext = new Uint8Array(1);
    private lineStart: { left: number; bottom: number };
    private lastRight = -1;
    private lastBottoms: number[];

    constructor(
        data: Uint8Array,
        private readonly page: Size,
        private budget: number,
    ) {
        this.zp = new ZpDecoder(data);
        this.numbers = new NumberDecoder(this.zp);
        this.lineStart = { left: -1, bottom: page.height - 1 };
        this.lastBottoms = new Array<number>(3).fill(this.lineStart.bottom);
    }

    read(dictionary: Shape[]): this {
        let started = false;
        for (;;) {
            const type: RecordType = this.numbers.read(Field.RecordType, RecordType.Start, RecordType.End);
            this.spend(RECORD_COST);
            if (type === RecordType.End && started) return this;
            if (type === RecordType.Comment) this.skipComment();
            else if (type === RecordType.DictionaryOrReset && started) this.numbers.reset();
            else if (type === RecordType.DictionaryOrReset) this.inherit(dictionary);
            else if (started === (type === RecordType.Start)) throw damaged('its mask is out of order');
            else if (started) this.readShapeRecord(type);
            else this.checkSize();
            started ||= type === RecordType.Start;
        }
    }

    private inherit(dictionary: Shape[]): void {
        if (this.numbers.read(Field.DictionarySize) !== dictionary.length) throw damaged('a shared dictionary is missing');
        this.spend(dictionary.length);
        this.library = [...dictionary];
    }

    private checkSize(): void {
        const [width, height] = [this.numbers.read(Field.ImageSize), this.numbers.read(Field.ImageSize)];
        if (width !== this.page.width || height !== this.page.height) throw damaged('its mask does not fit its page');
        // The flag that announces later refinement, which no version of the format sets.
        this.zp.bit(new Uint8Array(1), 0);
    }

    private skipComment(): void {
        const length = this.numbers.read(Field.CommentLength);
        this.spend(length * RECORD_COST);
        for (let at = 0; at < length; at++) this.numbers.read(Field.CommentByte, 0, 255);
    }

    private readShapeRecord(type: RecordType): void {
        const shape = this.readPixels(type);
        if (IN_LIBRARY.includes(type)) this.library.push(trimmed(shape));
        if (ON_PAGE.includes(type)) this.stamps.push(this.placeInLine(shape));
        if (type === RecordType.Artwork) {
            const left = this.numbers.read(Field.Column, 1, this.page.width) - 1;
            this.stamps.push({ shape, left, bottom: this.numbers.read(Field.Row, 1, this.page.height) - shape.height });
        }
    }

    private readPixels(type: RecordType): Shape {
        if (type < RecordType.Refined || type === RecordType.Artwork) {
            const [width, height] = [this.numbers.read(Field.Width), this.numbers.read(Field.Height)];
            this.spendOn(width, height);
            return readShape(this.zp, this.directContexts, width, height);
        }
        const match = this.library[this.numbers.read(Field.MatchIndex, 0, this.library.length - 1)];
        if (type === RecordType.Copy) {
            this.spendOn(match.width, match.height);
            return match;
        }
        const [width, height] = [match.width + this.numbers.signed(Field.WidthChange), match.height + this.numbers.signed(Field.HeightChange)];
        this.spendOn(width, height);
        return readRefinedShape(this.zp, this.refinedContexts, width, height, match);
    }

    private placeInLine(shape: Shape): Stamp {
        let left: number, bottom: number;
        if (this.zp.bit(this.newLineContext, 0)) {
            left = this.lineStart.left + this.numbers.signed(Field.NewLineColumn);
            bottom = this.lineStart.bottom + this.numbers.signed(Field.NewLineRow) - shape.height + 1;
            this.lineStart = { left, bottom };
            this.lastBottoms = [bottom, bottom, bottom];
        } else {
            const [a, b, c] = this.lastBottoms;
            const baseline = a + b + c - Math.min(a, b, c) - Math.max(a, b, c);
            left = this.lastRight + this.numbers.signed(Field.SameLineColumn);
            bottom = baseline + this.numbers.signed(Field.SameLineRow);
            this.lastBottoms = [b, c, bottom];
        }
        this.lastRight = left + shape.width - 1;
        return { shape, left, bottom };
    }

    private spendOn(width: number, height: number): void {
        if (width < 0 || height < 0) throw damaged('a shape has no size');
        this.spend((width + 1) * (height + 1));
    }

    private spend(pixels: number): void {
        this.budget -= pixels;
        if (this.budget < 0) throw damaged('its mask holds more than a page can');
    }
}
