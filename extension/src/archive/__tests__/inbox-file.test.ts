import { captureManifestSchema } from '@facing/documents/capture';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { expect, it } from 'vitest';

import { CaptureArchive } from '../capture-archive';
import { CHUNK_BYTES, createInboxFile } from '../inbox-file';

const ORIGIN = { title: '塔'.repeat(400), pageUrl: 'https://reader:secret@comics.example/tower/3?token=secret#top' };

/** Keeps the rules of SafariWebExtensionHandler.swift. */
function createInbox() {
    const files = new Map();
    async function send({ action, stem, offset, data }) {
        expect(stem).toMatch(/^\d{13}-[0-9A-Fa-f-]{36}$/);
        const part = files.get(`${stem}.part`) ?? Buffer.alloc(0);
        files.delete(`${stem}.part`);
        if (action === 'finish') files.set(`${stem}.capture`, part);
        if (action !== 'append') return;
        expect(offset).toBe(part.length);
        expect(data.length).toBeLessThanOrEqual(512 * 1_024);
        files.set(`${stem}.part`, Buffer.concat([part, Buffer.from(data, 'base64')]));
    }
    return { files, send };
}

const pictureOf = (size, seed) => Buffer.alloc(size, Buffer.from([seed, 0, 0x80, 0xff, 7, 0x9f, 1]));

it('slices of any size reach the inbox whole and in order, in small messages', async () => {
    const size = fc.oneof(fc.integer({ min: 1, max: 100 }), fc.integer({ min: CHUNK_BYTES - 100, max: CHUNK_BYTES + 100 }), fc.constant(3 * CHUNK_BYTES));
    const property = fc.asyncProperty(fc.array(size, { minLength: 1, maxLength: 4 }), async sizes => {
        const { files, send } = createInbox();
        const archive = new CaptureArchive(ORIGIN, createInboxFile(send));
        const pictures = sizes.map(pictureOf);
        for (const bytes of pictures) await archive.add({ bytes, extension: 'png' });
        expect([...files.keys()].filter(name => name.endsWith('.capture'))).toEqual([]);
        await archive.finish();

        expect([...files.keys()]).toEqual([expect.stringMatching(/\.capture$/)]);
        const entries = unzipSync([...files.values()][0]);
        const manifest = captureManifestSchema.parse(JSON.parse(strFromU8(entries['capture.json'])));
        expect(manifest.pageUrl).toBe('https://comics.example/tower/3');
        expect(manifest.slices.map((name, at) => pictures[at].equals(entries[name]))).toEqual(sizes.map(() => true));
    });
    await fc.assert(property, { numRuns: 20 });
});

it('a discarded capture leaves nothing in the inbox', async () => {
    const { files, send } = createInbox();
    const file = createInboxFile(send);
    await file.write(pictureOf(2 * CHUNK_BYTES, 1));
    expect(files.size).toBe(1);
    await file.discard();
    expect(files.size).toBe(0);
});

it('a message that the app refuses fails the capture', async () => {
    const archive = new CaptureArchive(
        ORIGIN,
        createInboxFile(() => Promise.reject(new Error('The disk is full.'))),
    );
    await archive.add({ bytes: pictureOf(10, 1), extension: 'png' });
    await expect(archive.finish()).rejects.toThrow('The disk is full.');
});
