import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openDocument, sourceOf } from '@facing/documents';
import { exportDocument } from '@facing/documents/export';
import { cornersOf } from '@facing/engine/page';
import sharp from 'sharp';
import { afterAll } from 'vitest';

import { nodeFonts } from '../../fonts';
import { createNodeImaging } from '../../imaging';
import { createNodeDocumentHost } from '..';

const imaging = createNodeImaging({ threads: 1 });
const folder = mkdtempSync(join(tmpdir(), 'sheets-'));
let saved = 0;

afterAll(() => rmSync(folder, { recursive: true }));

export function save(bytes, extension = 'pdf') {
    const path = join(folder, `${saved++}.${extension}`);
    writeFileSync(path, bytes);
    return path;
}

export const run = (tool, ...args) => execFileSync(tool, args, { encoding: 'utf8', stdio: 'pipe' });
export const textOf = (path, ...options) =>
    run('pdftotext', '-raw', ...options, path, '-')
        .replace(/\s+/g, ' ')
        .trim();

export async function pixelsOf(picture) {
    const { data, info } = await sharp(picture).removeAlpha().raw().toBuffer({ resolveWithObject: true });
    const at = (across, down) => [...data.subarray((Math.floor(down * info.height) * info.width + Math.floor(across * info.width)) * 3).subarray(0, 3)];
    return { ...info, data, at };
}

export const render = (path, ...options) => pixelsOf(execFileSync('pdftoppm', ['-png', '-singlefile', '-cropbox', ...options, path], { maxBuffer: 1e8 }));

export const plainPicture = (width, height) => sharp({ create: { width, height, channels: 3, background: '#3060c0' } });

export function blockAt(frame, sourceText, translatedText, placement = {}) {
    const place = { frames: [frame], covers: [cornersOf(frame)], angle: 0, fontSize: 24, align: 'start', background: '#ffffff', ink: '#000000', ...placement };
    return { bbox: frame, vertical: false, role: 'paragraph', sourceText, translatedText, placement: place };
}

/** `blocksOf` takes a page's index and size. */
export async function exported(files, blocksOf, { password, ...job } = {}) {
    const file = await openDocument({ sources: files.map(sourceOf), password }, createNodeDocumentHost(imaging));
    const page = async index => {
        const size = await file.pageSize(index);
        return { ...size, blocks: blocksOf(index, size).map((block, order) => ({ ...block, order })) };
    };
    const whole = { format: 'pdf', content: 'translated', title: 'Copy', sourceLang: 'de', targetLang: 'en', page, ...job };
    return save(await exportDocument(file, whole, { imaging, fonts: nodeFonts }).finally(() => file.close()), whole.format);
}
