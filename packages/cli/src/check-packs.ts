import type { LanguageCode, Script } from '@facing/contract';
import type { Manifest, PackStore } from '@facing/engine/packs';
import { createNodeDocumentHost } from '@facing/node-host/documents';
import { type NodeEngine, openNodeEngine, openNodePacks } from '@facing/node-host/engine';
import { createNodeImaging } from '@facing/node-host/imaging';
import { Command } from 'commander';

import { samplePicture } from './checking/sample-picture';
import { showDownload } from './progress';
import { reasonOf, runCommand, threadsOption } from './run-command';

const LINES: Record<Script, [LanguageCode, string]> = {
    latin: ['en', 'The train leaves at noon'],
    japanese: ['ja', '電車は正午に出発します'],
    chinese: ['zh', '火车中午出发'],
    korean: ['ko', '기차는 정오에 출발합니다'],
    cyrillic: ['ru', 'Поезд уходит в полдень'],
};

/** The price shows whether a model's end token is right, since one file declares `$` as its end. */
const SENTENCE = { text: 'Das Buch kostet $25.', expected: /book.*25/i };

const { models, threads } = new Command('check-packs')
    .description('Downloads every model of the manifest, verifies it, and runs a sample through it.')
    .option('--models <DIR>', 'check a folder of models in place of the defaults')
    .addOption(threadsOption())
    .parse()
    .opts<{ models?: string; threads: number }>();
const host = createNodeDocumentHost(createNodeImaging({ threads }));

/** Files that were already there are hashed too, and fetched again if they are damaged. */
async function install(packs: PackStore, download: () => Promise<void>): Promise<void> {
    await packs.verify();
    await download();
}

async function checkRecognizer({ engine, packs }: NodeEngine, script: Script): Promise<string> {
    const [language, line] = LINES[script];
    await install(packs, () => packs.downloadVision(language, { onProgress: showDownload('the recognizer') }));
    const picture = await host.imaging.decode(await samplePicture(line, language, host));
    const { blocks } = await engine.recognize(picture, { language }).finally(() => picture.release());
    const read = blocks.map(block => block.sourceText).join(' ');
    if (read.replaceAll(' ', '') !== line.replaceAll(' ', '')) throw new Error(`It read "${line}" as "${read}".`);
    return read;
}

async function checkTranslator({ engine, packs }: NodeEngine): Promise<string> {
    await install(packs, () => packs.downloadTranslator({ onProgress: showDownload('the translator') }));
    const [answer] = await engine.translate([SENTENCE.text], 'de', 'en');
    if (!answer || !SENTENCE.expected.test(answer)) throw new Error(`It translated "${SENTENCE.text}" as ${JSON.stringify(answer)}.`);
    return answer;
}

async function check(name: string, manifest: Manifest, sample: (opened: NodeEngine) => Promise<string>): Promise<void> {
    const opened = await openNodeEngine({ models, threads, manifest });
    try {
        console.log(`ok      ${name}: ${await sample(opened)}`);
    } catch (error) {
        console.log(`FAILED  ${name}: ${reasonOf(error)}`);
        process.exitCode = 1;
    }
    await opened.engine.release();
}

await runCommand(async () => {
    const { manifest } = await openNodePacks({ models });
    for (const recognizer of manifest.recognizers) {
        const alone = { ...manifest, recognizers: [recognizer] };
        for (const script of recognizer.scripts) await check(`${recognizer.id}, ${script}`, alone, opened => checkRecognizer(opened, script));
    }
    for (const translator of manifest.translators) {
        await check(translator.id, { ...manifest, recognizers: [], translators: [{ ...translator, use: 'device' }] }, checkTranslator);
    }
});
