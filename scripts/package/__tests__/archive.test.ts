import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { testModelsFolder } from '@facing/node-host/test-models';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { ROOT } from '../../lib/paths';

const SIGN = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="300"><rect width="900" height="300" fill="white"/>
    <text x="60" y="170" font-size="48" font-family="Noto Sans CJK JP">Das Haus ist sehr alt.</text></svg>`;

/** Each language's dictionaries are found by a path of their own. */
const STORIES = {
    en: ['Marlowe', '"We leave at dawn," said Mrs. Marlowe, and she closed her book.\n\nMrs. Marlowe opened the door.'],
    ja: ['森川', '「おはよう」と森川さんは言った。\n\n森川さんは窓を開けた。彼女は海を見た。'],
    ko: ['김민수', '“안녕하세요.” 김민수 씨가 말했다.\n\n김민수는 창문을 열었다. 김민수는 바다를 보았다.'],
    ru: ['Ольга', '— Пора идти, — сказала Ольга.\n\nОн подал Ольге руку. Потом Ольга открыла дверь.'],
    zh: ['王建国', '王建国说：“我们走吧。”\n\n王建国打开了门。王建国看着大海。'],
};

let folder, models;
/** The settings of an npm that runs these tests would reach the one under test. */
const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !/^(npm_(?!config_registry)|NODE_PATH$)/.test(name)));
const run = async (command, args, cwd = folder) => (await promisify(execFile)(command, args, { cwd, env })).stdout;
const installed = command => join(folder, 'node_modules/.bin', command);
const translate = async (...args) => JSON.parse(await run(installed('facing-translate'), [...args, '--json', '--models', models, '--threads', '1']));

async function freePort() {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address();
    await once(server.close(), 'close');
    return port;
}

beforeAll(async () => {
    [folder, models] = await Promise.all([mkdtemp(join(tmpdir(), 'facing-page-install-')), testModelsFolder()]);
    await writeFile(join(folder, 'package.json'), '{}');
    const archive = (await run('npm', ['pack', '--silent', '--pack-destination', folder], ROOT)).trim().split('\n').at(-1);
    await run('npm', ['install', '--prefer-offline', '--no-audit', '--no-fund', `./${archive}`]);
}, 600_000);

afterAll(() => rm(folder, { recursive: true }));

it('installs with no install script, no build for a graphics card and nothing of the app', async () => {
    const packages = Object.entries(JSON.parse(await readFile(join(folder, 'package-lock.json'), 'utf8')).packages);
    expect(packages.filter(([path, { hasInstallScript }]) => hasInstallScript || /cuda|vulkan|expo|react|tsx/.test(path)).map(([path]) => path)).toEqual([]);
});

it('translates a picture, and writes and reads a PDF', async () => {
    await sharp(Buffer.from(SIGN)).toFile(join(folder, 'sign.png'));
    const { pages } = await translate('sign.png', '--from', 'de', '--out', 'sign.pdf');
    expect(pages[0].blocks).toMatchObject([{ sourceText: expect.stringContaining('Haus'), translatedText: expect.stringMatching(/house/i) }]);
    expect(await run('pdftotext', ['sign.pdf', '-'])).toMatch(/house/i);
    expect((await translate('sign.pdf', '--stage', 'recognize', '--from', 'en')).pages[0].blocks[0].sourceText).toMatch(/house/i);
});

it.each(Object.entries(STORIES))('finds names in %s', async (language, [name, story]) => {
    await writeFile(join(folder, 'story.txt'), story);
    const { names } = await translate('story.txt', '--stage', 'names', '--from', language, '--to', language === 'en' ? 'ja' : 'en');
    expect(names).toContainEqual(expect.objectContaining({ original: expect.stringContaining(name), suggestedSpelling: expect.any(String) }));
});

it('runs the backend on its embedded database', async () => {
    const port = await freePort();
    const args = ['--models', models, '--port', String(port), '--development'];
    const backend = spawn(installed('facing-backend'), args, { cwd: folder, env: { ...env, FACING_THREADS: '1' }, stdio: ['ignore', 'ignore', 'inherit'] });
    const exited = once(backend, 'exit');
    const post = async (path, body, headers = {}) => {
        const request = { method: 'POST', body: JSON.stringify(body), headers: { 'content-type': 'application/json', ...headers } };
        return (await fetch(`http://127.0.0.1:${port}${path}`, request)).json();
    };
    try {
        await expect.poll(async () => (await fetch(`http://127.0.0.1:${port}/health`)).status, { timeout: 90_000, interval: 500 }).toBe(200);
        const { token } = await post('/token', { kind: 'test', transactionId: 'packed-archive' });
        const headers = { authorization: `Bearer ${token}`, 'x-install-id': 'packed-archive' };
        const answer = await post('/translate', { texts: ['Das Haus ist alt.'], src: 'de', dst: 'en' }, headers);
        expect(answer).toMatchObject({ translations: [expect.stringMatching(/house/i)], charsUsed: 17 });
    } finally {
        backend.kill();
        await exited;
    }
});
