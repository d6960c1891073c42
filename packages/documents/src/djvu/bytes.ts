import { Fault } from '@facing/contract';

export function damaged(cause: string): Fault {
    return new Fault('FILE_CORRUPT', `The DjVu file is damaged: ${cause}.`);
}

const utf8 = new TextDecoder();

export function textOf(bytes: Uint8Array): string {
    return utf8.decode(bytes);
}

/** Reads big-endian fields, and refuses to read past the end. */
export class ByteReader {
    private at = 0;

    constructor(private readonly data: Uint8Array) {}

    get remaining(): number {
        return this.data.length - this.at;
    }

    bytes(length: number = this.remaining): Uint8Array {
        if (length > this.remaining) throw damaged('a chunk is cut short');
        return this.data.subarray(this.at, (this.at += length));
    }

    uint(size: 1 | 2 | 3 | 4): number {
        return this.bytes(size).reduce((value, byte) => value * 256 + byte, 0);
    }

    text(length: number): string {
        return textOf(this.bytes(length));
    }

    terminatedText(): string {
        const end = this.data.indexOf(0, this.at);
        if (end < 0) throw damaged('a name is cut short');
        return this.text(end + 1 - this.at).slice(0, -1);
    }
}
