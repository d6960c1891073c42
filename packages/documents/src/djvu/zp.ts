import { damaged } from './bytes';
import { AFTER_LIKELY, AFTER_UNLIKELY, DELTA, THRESHOLD } from './zp-tables';

const HALF = 0x8000;
/** Encoders leave off a few final bytes of ones. Needing more than this means that the data is cut short. */
const MAX_BYTES_PAST_END = 32;

/** The Z′ adaptive binary arithmetic decoder (appendix 3 of the reference). */
export class ZpDecoder {
    private interval = 0;
    private code = 0;
    /** While the interval stays at or below this, the bit is the likely one and nothing else changes. */
    private fence = 0;
    private buffer = 0;
    private buffered = 0;
    private at = 0;

    constructor(private readonly data: Uint8Array) {
        this.code = (this.nextByte() << 8) | this.nextByte();
        this.fence = Math.min(this.code, HALF - 1);
    }

    bit(contexts: Uint8Array, index: number): number {
        const state = contexts[index];
        const split = this.interval + DELTA[state];
        if (split > this.fence) return this.adapt(contexts, index, split);
        this.interval = split;
        return state & 1;
    }

    /** A bit without a context, as the wavelet coder writes it. */
    waveletBit(): number {
        return this.narrow(HALF + ((3 * this.interval) >> 3));
    }

    /** A bit without a context, as BZZ writes it. The reference gives only the wavelet coder's split; real files need this one. */
    rawBit(): number {
        return this.narrow(HALF + (this.interval >> 1));
    }

    private adapt(contexts: Uint8Array, index: number, proposed: number): number {
        const state = contexts[index];
        const adapts = this.interval >= THRESHOLD[state];
        const unlikely = this.narrow(Math.min(proposed, 0x6000 + ((proposed + this.interval) >> 2)));
        if (unlikely) contexts[index] = AFTER_UNLIKELY[state];
        else if (adapts) contexts[index] = AFTER_LIKELY[state];
        return (state & 1) ^ unlikely;
    }

    /** Returns 1 when the code lies below the split. */
    private narrow(split: number): number {
        const below = split > this.code ? 1 : 0;
        const moved = below ? 0x10000 - split : 0;
        const interval = below ? this.interval + moved : split;
        const shift = Math.clz32(~(interval << 16));
        while (this.buffered < shift) {
            this.buffer = ((this.buffer << 8) | this.nextByte()) & 0xffffff;
            this.buffered += 8;
        }
        this.buffered -= shift;
        this.interval = (interval << shift) & 0xffff;
        this.code = (((this.code + moved) << shift) & 0xffff) | ((this.buffer >> this.buffered) & ((1 << shift) - 1));
        this.fence = Math.min(this.code, HALF - 1);
        return below;
    }

    private nextByte(): number {
        if (this.at < this.data.length) return this.data[this.at++];
        if (this.at++ > this.data.length + MAX_BYTES_PAST_END) throw damaged('its compressed data is cut short');
        return 0xff;
    }
}
