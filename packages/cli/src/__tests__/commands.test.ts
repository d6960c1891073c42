import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { zipOf } from '@facing/documents/fixtures';
import { createNodeDocumentHost } from '@facing/node-host/documents';
import { createNodeImaging } from '@facing/node-host/imaging';
import { testModelsFolder } from '@facing/node-host/test-models';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { samplePicture } from '../checking/sample-picture';

const STORY = ['"We leave at dawn," said Mrs. Marlowe, and she closed her book.', 'Mrs. Marlowe opened the door. She looked at the sea.'];

let folder, models;
const at = name => join(folder, name);

function run(command, ...args) {
    const script = fileURLToPath(new URL(`../${command}.ts`, import.meta.url));
    return new Promise(resolve => {
        execFile(process.execPath, ['--import', 'tsx', script, '--models', models, '--threads', '1', ...args], (error, out, errors) =>
            resolve({ status: error?.code ?? 0, out, errors }),
        );
    });
}

async function translate(...args) {
    const { out, ...rest } = await run('translate', '--json', ...args);
    return {
        ...rest,
        results: out
            .split('\n')
            .filter(Boolean)
            .map(line => JSON.parse(line)),
    };
}

beforeAll(async () => {
    [folder, models] = await Promise.all([mkdtemp(join(tmpdir(), 'translate-')), testModelsFolder()]);
    await writeFile(at('sign.png'), await samplePicture('Das Haus ist sehr groß und alt.', 'de', createNodeDocumentHost(createNodeImaging({ threads: 1 }))));
    await writeFile(at('story.txt'), STORY.join('\n\n'));
    await writeFile(at('letter.txt'), 'Jag vet inte vad du pratar om, men vi ses i morgon.');
    await writeFile(at('empty.png'), '');
    await writeFile(at('glossary.json'), JSON.stringify([{ original: 'Marlowe', gender: 'female', spelling: 'custom', customSpelling: 'Marlau' }]));
});

afterAll(() => rm(folder, { recursive: true }));

describe('the translate command', () => {
    it('translates a picture, and gives each failing file one line', async () => {
        const { status, results, errors } = await translate(at('empty.png'), at('sign.png'), at('letter.txt'), at('absent.pdf'));
        expect(results).toMatchObject([
            { file: at('sign.png'), kind: 'image', sourceLang: 'de', ms: expect.any(Number), pages: [{ index: 0, width: 900, height: 300 }] },
        ]);
        expect(results[0].pages[0].blocks).toMatchObject([
            { order: 0, vertical: false, sourceText: expect.stringContaining('Das Haus'), translatedText: expect.stringMatching(/house/i) },
        ]);
        expect(errors.trim().split('\n')).toEqual([
            expect.stringMatching(/empty\.png: .*empty/),
            expect.stringMatching(/letter\.txt: .*Swedish/),
            expect.stringMatching(/absent\.pdf: .*no such file/),
        ]);
        expect(status).toBe(1);
    });

    it('keeps pictures and pages in their order, though it reads them side by side', async () => {
        const lines = ['Der Zug nach Hamburg fährt heute eine Stunde später ab.', 'Bitte warten.', 'Der Eingang ist hinten im Hof.'];
        const host = createNodeDocumentHost(createNodeImaging({ threads: 1 }));
        const pictures = await Promise.all(lines.map(line => samplePicture(line, 'de', host)));
        const names = pictures.map((_, index) => `${index}.png`);
        await Promise.all(names.map((name, index) => writeFile(at(name), pictures[index])));
        await writeFile(at('all.cbz'), await zipOf(Object.fromEntries(names.map((name, index) => [name, pictures[index]]))));
        const { results } = await translate(...['0.png', 'all.cbz', '1.png', '2.png'].map(at), '--from', 'de', '--stage', 'recognize');
        expect(results.map(({ pages }) => pages.map(page => page.blocks[0].sourceText))).toEqual([[lines[0]], lines, [lines[1]], [lines[2]]]);
    });

    it('finds names and speakers', async () => {
        const [result] = (await translate(at('story.txt'), '--engine', 'online', '--stage', 'names', '--to', 'de')).results;
        expect(result.names).toMatchObject([{ original: expect.stringContaining('Marlowe'), gender: 'female' }]);
        expect(result.pages[0].blocks[0].speaker).toBe(result.names[0].original);
    });

    it('writes a bilingual copy with the glossary’s spelling', async () => {
        const { status } = await translate(at('story.txt'), '--glossary', at('glossary.json'), '--to', 'de', '--content', 'bilingual', '--out', at('copy.txt'));
        const copy = await readFile(at('copy.txt'), 'utf8');
        expect(copy).toContain(STORY[1]);
        expect(copy).toContain('Marlau');
        expect(status).toBe(0);
    });

    it('never writes over the original', async () => {
        expect(await translate(at('story.txt'), '--out', at('story.txt'))).toMatchObject({
            status: 1,
            errors: expect.stringContaining('overwrite the original'),
        });
    });
});

it('check-packs runs a sample through every model of a folder', async () => {
    const { status, out } = await run('check-packs');
    expect(out.match(/^\w+/gm)).toEqual(['ok', 'ok', 'ok', 'ok']);
    expect(status).toBe(0);
});
