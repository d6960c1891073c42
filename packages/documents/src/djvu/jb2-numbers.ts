import { damaged } from './bytes';
import type { ZpDecoder } from './zp';

export const LARGEST_NUMBER = 262_142;

/** Each kind of number has its own tree of contexts, whose root is the node of that index. */
export enum Field {
    RecordType = 1,
    ImageSize,
    MatchIndex,
    Width,
    Height,
    WidthChange,
    HeightChange,
    Column,
    Row,
    SameLineColumn,
    SameLineRow,
    NewLineColumn,
    NewLineRow,
    CommentLength,
    CommentByte,
    DictionarySize,
}

/** Encoders reset the trees at about 20,000 nodes; old ones never do. */
const MAX_NODES = 1 << 18;

/** JB2's integers (section 11.2.5): a sign, a range that doubles, and a binary search in that range. */
export class NumberDecoder {
    private readonly contexts = new Uint8Array(MAX_NODES);
    private readonly children = new Int32Array(MAX_NODES * 2);
    private nodeCount = Field.DictionarySize + 1;
    private node = 0;

    constructor(private readonly zp: ZpDecoder) {}

    reset(): void {
        this.contexts.fill(0, 0, this.nodeCount);
        this.children.fill(0, 0, this.nodeCount * 2);
        this.nodeCount = Field.DictionarySize + 1;
    }

    signed(field: Field): number {
        return this.read(field, -LARGEST_NUMBER - 1, LARGEST_NUMBER);
    }

    read(field: Field, lowest = 0, highest = LARGEST_NUMBER): number {
        if (highest < lowest) throw damaged('its mask names a shape that it lacks');
        this.node = field;
        const positive = this.reaches(0, lowest, highest);
        const low = positive ? lowest : -highest - 1;
        const high = positive ? highest : -lowest - 1;
        let value = 0;
        while (this.reaches(value * 2 + 1, low, high)) value = value * 2 + 1;
        for (let step = (value + 1) >> 1; step > 0; step >>= 1) if (this.reaches(value + step, low, high)) value += step;
        return positive ? value : -value - 1;
    }

    /** Whether the number is at least `bound`. A decision that the limits settle is not in the data. */
    private reaches(bound: number, low: number, high: number): number {
        const decision = low >= bound ? 1 : high < bound ? 0 : this.zp.bit(this.contexts, this.node);
        const edge = this.node * 2 + decision;
        if (this.children[edge] === 0) {
            if (this.nodeCount === MAX_NODES) throw damaged('its mask is too intricate');
            this.children[edge] = this.nodeCount++;
        }
        this.node = this.children[edge];
        return decision;
    }
}
