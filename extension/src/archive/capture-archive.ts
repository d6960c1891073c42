import type { CaptureManifest } from '@facing/documents/capture';
import { CAPTURE_MANIFEST_NAME, MAX_CAPTURE_TITLE_LENGTH, MAX_CAPTURE_URL_LENGTH } from '@facing/documents/capture/layout';
import { strToU8, Zip, ZipPassThrough } from 'fflate';

/** Several times the longest chapters, so only an endless page gets here. */
export const MAX_SLICES = 1_000;
const MAX_BYTES = 400 * 2 ** 20;

export interface Slice {
    bytes: Uint8Array;
    extension: string;
}

/** Takes the archive as it grows, so that a chapter is never in the page's memory at once. */
export interface Destination {
    write(bytes: Uint8Array): Promise<void>;
    finish(): Promise<void>;
    discard(): Promise<void>;
}

type Origin = Pick<CaptureManifest, 'title' | 'pageUrl'>;

/** A query or a fragment may hold a sign-in token, and the file may be passed on. */
function publicAddress(pageUrl: string): string {
    const { origin, pathname } = new URL(pageUrl);
    return (origin + pathname).slice(0, MAX_CAPTURE_URL_LENGTH);
}

export class CaptureArchive {
    private readonly slices: string[] = [];
    private readonly unwritten: Uint8Array[] = [];
    private bytes = 0;
    private readonly zip = new Zip((error, chunk) => {
        if (error) throw error;
        this.unwritten.push(chunk);
    });

    constructor(
        private readonly origin: Origin,
        private readonly destination: Destination,
    ) {}

    get count(): number {
        return this.slices.length;
    }

    hasRoomFor(slice: Slice): boolean {
        return this.count < MAX_SLICES && this.bytes + slice.bytes.length <= MAX_BYTES;
    }

    async add({ bytes, extension }: Slice): Promise<void> {
        const name = `${String(this.count + 1).padStart(String(MAX_SLICES).length, '0')}.${extension}`;
        this.slices.push(name);
        this.bytes += bytes.length;
        this.store(name, bytes);
        await this.flush();
    }

    async finish(): Promise<void> {
        const title = this.origin.title.slice(0, MAX_CAPTURE_TITLE_LENGTH);
        const manifest: CaptureManifest = { version: 1, title, pageUrl: publicAddress(this.origin.pageUrl), slices: this.slices };
        this.store(CAPTURE_MANIFEST_NAME, strToU8(JSON.stringify(manifest)));
        this.zip.end();
        await this.flush();
        await this.destination.finish();
    }

    private store(name: string, bytes: Uint8Array): void {
        const entry = new ZipPassThrough(name);
        this.zip.add(entry);
        entry.push(bytes, true);
    }

    private async flush(): Promise<void> {
        for (const chunk of this.unwritten.splice(0)) await this.destination.write(chunk);
    }
}
