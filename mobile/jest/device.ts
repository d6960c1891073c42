// Stands in for `@/shared/device`: the real desk and file formats over a temporary folder, with the test engine in place of the models.
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { LANGUAGE_CODES } from '@facing/contract';
import { measurePicture } from '@facing/engine/imaging';
import { createTestEngine } from '@facing/engine/testing';

import { createNodeFiles } from '../../packages/node-host/src/files';
import { createDesk } from '../src/shared/device/desk/create-desk';

const root = mkdtempSync(join(tmpdir(), 'facing-page-jest-'));
afterAll(() => rmSync(root, { recursive: true, force: true }));

const store = createNodeFiles(root);
const blank = ({ width, height }) => ({ width, height, sample: async (_region, size) => ({ ...size, data: new Uint8Array(4) }), release() {} });
const imaging = { decode: async bytes => blank(measurePicture(bytes)), fromPixels: async pixels => blank(pixels), encode: async () => new Uint8Array(1) };
const notHere = () => Promise.reject(new Error('Not available under Jest.'));

export const files = {
    ...store,
    copyIn: (uri, path) => store.write(path, readFileSync(new URL(uri).pathname)),
    uri: async path => `file://${store.locate(path)}`,
};
export const engine = createTestEngine();
export const desk = createDesk({
    files,
    imaging,
    fonts: { read: notHere },
    recognize: (...given) => engine.recognize(...given),
    openPdf: notHere,
    openDjvu: notHere,
});
export const packs = {
    list: async () => LANGUAGE_CODES.map(code => ({ code, downloaded: false, sizeMb: 1_200, missingMb: 1_200, version: '1' })),
    download: jest.fn(async () => undefined),
    remove: async () => undefined,
};
export const FONT_ASSETS = {};
export const prepareDevice = async () => undefined;
