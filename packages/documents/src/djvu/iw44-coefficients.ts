import type { Size } from '@facing/engine/page';

import type { ZpDecoder } from './zp';

export const BLOCK_SIDE = 32;
export const BUCKETS_IN_BLOCK = 64;
export const BUCKET_SIZE = 16;

/** Band n is the buckets from BAND_STARTS[n] up to BAND_STARTS[n + 1]. */
const BAND_STARTS = [0, 1, 2, 3, 4, 8, 12, 16, 32, 48, 64];
const BAND_COUNT = BAND_STARTS.length - 1;
/** The first step sizes as powers of two: one for each coefficient of band 0, and one for each other band. */
const LOW_BAND_STEPS = [14, 15, 15, 16, 16, 16, 16, 16, 16, 16, 16, 16, 17, 17, 17, 17];
const OTHER_BAND_STEPS = [17, 17, 18, 18, 18, 19, 18, 18, 19];
const FIRST_CODED_STEP = 0x8000;

const BLOCK_CONTEXT = 0;
const REFINE_CONTEXT = 1;
const ACTIVATE_CONTEXTS = 2;
const BUCKET_CONTEXTS = ACTIVATE_CONTEXTS + 16;

function countBits(mask: number): number {
    let count = 0;
    for (let rest = mask; rest; rest &= rest - 1) count++;
    return count;
}

const lowestBit = (mask: number): number => 31 - Math.clz32(mask & -mask);

/** One colour component's wavelet coefficients, which each slice makes more exact in one band (sections 10.4 and 10.5). */
export class Coefficients {
    readonly blocksAcross: number;
    /** Block after block from the lower left, 64 buckets of 16 each. */
    readonly values: Int16Array;
    /** For each bucket, a bit for each coefficient that is not zero. Most buckets stay empty and are never visited. */
    readonly active: Uint16Array;
    private readonly steps = [LOW_BAND_STEPS, ...OTHER_BAND_STEPS.map(power => new Array<number>(BUCKET_SIZE).fill(power))].map(powers =>
        Int32Array.from(powers, power => 1 << power),
    );
    private readonly contexts = new Uint8Array(BUCKET_CONTEXTS + BAND_COUNT * 8);
    private readonly activeBefore = new Uint16Array(BUCKETS_IN_BLOCK);
    private band = 0;

    constructor({ width, height }: Size) {
        this.blocksAcross = Math.ceil(width / BLOCK_SIDE);
        this.active = new Uint16Array(this.blocksAcross * Math.ceil(height / BLOCK_SIDE) * BUCKETS_IN_BLOCK);
        this.values = new Int16Array(this.active.length * BUCKET_SIZE);
    }

    readSlice(zp: ZpDecoder): void {
        const steps = this.steps[this.band];
        const coded = steps.reduce((mask, step, at) => (step > 0 && step < FIRST_CODED_STEP ? mask | (1 << at) : mask), 0);
        if (coded) for (let block = 0; block < this.active.length; block += BUCKETS_IN_BLOCK) this.readBlockBand(zp, block, coded, steps);
        steps.forEach((step, at) => (steps[at] = step >> 1));
        this.band = (this.band + 1) % BAND_COUNT;
    }

    private readBlockBand(zp: ZpDecoder, block: number, coded: number, steps: Int32Array): void {
        const { active, activeBefore, contexts, band } = this;
        const first = BAND_STARTS[band];
        const count = BAND_STARTS[band + 1] - first;
        const start = block + first;
        let anyActive = 0;
        for (let at = 0; at < count; at++) anyActive |= activeBefore[at] = active[start + at] & coded;
        if (count === 16 && !anyActive && !zp.bit(contexts, BLOCK_CONTEXT)) return;

        let changing = 0;
        for (let at = 0; at < count; at++) {
            if (activeBefore[at] === coded) continue;
            // The four coefficients of the same place at the coarser scale. The reference counts their zeros; real files count the others.
            const bucket = first + at;
            const parents = band === 0 ? 0 : countBits((active[block + (bucket >> 2)] >> ((bucket & 3) * 4)) & 0xf);
            changing |= zp.bit(contexts, BUCKET_CONTEXTS + band * 8 + (anyActive ? 4 : 0) + Math.min(parents, 3)) << at;
        }
        for (; changing; changing &= changing - 1) this.activate(zp, start + lowestBit(changing), coded, steps);
        if (anyActive) for (let at = 0; at < count; at++) if (activeBefore[at]) this.refine(zp, start + at, activeBefore[at], steps);
    }

    private activate(zp: ZpDecoder, bucket: number, coded: number, steps: Int32Array): void {
        const context = ACTIVATE_CONTEXTS + (this.active[bucket] & coded ? 8 : 0);
        let waiting = coded & ~this.active[bucket];
        for (let expected = countBits(waiting); waiting; waiting &= waiting - 1) {
            if (zp.bit(this.contexts, context + Math.min(expected, 7))) {
                const at = lowestBit(waiting);
                const magnitude = steps[at] + (steps[at] >> 1) - (steps[at] >> 3);
                this.values[bucket * BUCKET_SIZE + at] = zp.waveletBit() ? -magnitude : magnitude;
                this.active[bucket] |= 1 << at;
                expected = 0;
            } else if (expected > 0) expected--;
        }
    }

    private refine(zp: ZpDecoder, bucket: number, members: number, steps: Int32Array): void {
        for (let rest = members; rest; rest &= rest - 1) {
            const at = lowestBit(rest);
            const step = steps[at];
            const value = this.values[bucket * BUCKET_SIZE + at];
            let magnitude = Math.abs(value);
            const isFirst = magnitude <= 3 * step;
            // A newly active coefficient starts below the middle of its interval, and is centred here.
            if (isFirst) magnitude += step >> 2;
            const grows = isFirst ? zp.bit(this.contexts, REFINE_CONTEXT) : zp.waveletBit();
            magnitude += (step >> 1) - (grows ? 0 : step);
            this.values[bucket * BUCKET_SIZE + at] = value > 0 ? magnitude : -magnitude;
        }
    }
}
