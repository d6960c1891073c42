import { joinBytes } from '../bytes/source';
import { damaged } from './bytes';
import { ZpDecoder } from './zp';

const MAX_BLOCK_BYTES = 4096 * 1024;
/** A page's text or a book's directory is a hundred times smaller. */
const MAX_BYTES = 8 * 1024 * 1024;
const CONTEXT_COUNT = 262;
const END_MARK = 256;
const RANKED = 4;

/** The format's general compressor (appendix 4): block sorting, a frequency-ranked move-to-front list, and Z′ coding. */
export function inflateBzz(data: Uint8Array): Uint8Array {
    const zp = new ZpDecoder(data);
    const contexts = new Uint8Array(CONTEXT_COUNT);
    const blocks: Uint8Array[] = [];
    for (let size = readSize(zp), total = size; size > 0; total += size = readSize(zp)) {
        if (size > MAX_BLOCK_BYTES || total > MAX_BYTES) throw damaged('a compressed chunk is too large');
        blocks.push(unsorted(readSortedBlock(zp, contexts, size)));
    }
    return joinBytes(blocks);
}

function readSize(zp: ZpDecoder): number {
    let size = 0;
    for (let bit = 0; bit < 24; bit++) size = (size << 1) | zp.rawBit();
    return size;
}

interface SortedBlock {
    symbols: Uint8Array;
    endAt: number;
}

function readSortedBlock(zp: ZpDecoder, contexts: Uint8Array, size: number): SortedBlock {
    const forgetting = zp.rawBit() ? 1 + zp.rawBit() : 0;
    const list = Uint8Array.from({ length: 256 }, (_, byte) => byte);
    const weights = new Uint32Array(RANKED);
    const symbols = new Uint8Array(size);
    let [increment, rank, endAt] = [4, 3, -1];
    for (let at = 0; at < size; at++) {
        rank = readRank(zp, contexts, rank);
        if (rank === END_MARK) {
            endAt = at;
            continue;
        }
        symbols[at] = list[rank];
        increment += increment >> forgetting;
        if (increment > 0x10000000) {
            increment >>= 24;
            for (let place = 0; place < RANKED; place++) weights[place] >>>= 24;
        }
        const weight = increment + (rank < RANKED ? weights[rank] : 0);
        let place = rank;
        for (; place >= RANKED; place--) list[place] = list[place - 1];
        for (; place > 0 && weight >= weights[place - 1]; place--) {
            list[place] = list[place - 1];
            weights[place] = weights[place - 1];
        }
        list[place] = symbols[at];
        weights[place] = weight;
    }
    if (endAt < 1) throw damaged('a compressed block has no end');
    return { symbols, endAt };
}

function readRank(zp: ZpDecoder, contexts: Uint8Array, previous: number): number {
    const recent = Math.min(previous, 2);
    if (zp.bit(contexts, recent)) return 0;
    if (zp.bit(contexts, recent + 3)) return 1;
    // Each range [first, 2 * first) has one context that chooses it, followed by a binary tree of contexts.
    for (let first = 2; first < END_MARK; first *= 2) {
        const chooser = first + 4;
        if (!zp.bit(contexts, chooser)) continue;
        let node = 1;
        while (node < first) node = node * 2 + zp.bit(contexts, chooser + node);
        return node;
    }
    return END_MARK;
}

/** The inverse Burrows–Wheeler transform. */
function unsorted({ symbols, endAt }: SortedBlock): Uint8Array {
    const output = new Uint8Array(symbols.length - 1);
    const starts = new Uint32Array(256);
    const occurrence = new Uint32Array(symbols.length);
    for (let at = 0; at < symbols.length; at++) if (at !== endAt) occurrence[at] = starts[symbols[at]]++;
    for (let byte = 0, start = 1; byte < 256; byte++) {
        const count = starts[byte];
        starts[byte] = start;
        start += count;
    }
    let at = 0;
    for (let last = output.length - 1; last >= 0; last--) {
        output[last] = symbols[at];
        at = starts[symbols[at]] + occurrence[at];
    }
    if (at !== endAt) throw damaged('a compressed block does not add up');
    return output;
}
