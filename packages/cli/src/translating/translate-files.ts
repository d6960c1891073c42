import { Fault, isFault } from '@facing/contract';
import { exportContents, exportFormats } from '@facing/documents/export';
import { SHARES } from '@facing/node-host/threads';

import { showProgress } from '../progress';
import { reasonOf } from '../run-command';
import { connect, type Connection } from './connection';
import { createLocalTranslation } from './local';
import { runOnline } from './online';
import type { TranslateSettings } from './options';
import { asJson, asText, passagesOf, writeCopy } from './output';
import { detectLanguage, type Reading, startReading } from './reading';
import { openWorkbench } from './workbench';

/** Single pages are read this far ahead, so that one slow balloon leaves no sequence idle. One ends for each that starts. */
const PICTURES_AHEAD = 12;

/** Spares the user a long translation that could not be written. */
function checkExport({ opened }: Reading, { out, content }: TranslateSettings): void {
    if (!out) return;
    const formats = exportFormats(opened.summary.kind);
    if (!formats.includes(out.format)) throw new Fault('EXPORT_UNSUPPORTED', `This file is exported as ${formats.join(' or ')}, not as ${out.format}.`);
    if (!exportContents(out.format).includes(content)) throw new Fault('EXPORT_UNSUPPORTED', `The ${content} text is not exported as ${out.format}.`);
}

function adviceFor(error: unknown): string {
    if (isFault(error, 'LANGUAGE_UNKNOWN')) return ' Name it with --from.';
    return isFault(error, 'PASSWORD_NEEDED') ? ' Give it with --password.' : '';
}

/** Returns whether every file succeeded. The next pages are read while the last are translated, and results are printed in the order given. */
export async function translateFiles(settings: TranslateSettings): Promise<boolean> {
    const { stage, engine } = settings;
    const workbench = await openWorkbench(settings);
    const local = createLocalTranslation(workbench, settings.to);
    let connection: Promise<Connection> | undefined;
    const ends: (() => Promise<void>)[] = [];
    const beingRead: Promise<unknown>[] = [];
    let succeeded = true;

    /** Reads every page. What is still being translated then is left in `underWay`. */
    async function work(reading: Reading, underWay: Promise<void>[]): Promise<void> {
        checkExport(reading, settings);
        reading.language ??= await detectLanguage(reading, workbench, stage !== 'recognize');
        const { language, opened, file } = reading;
        const { pageCount } = opened.summary;
        const show = showProgress((done, total) => `${file}: page ${done} of ${total}`);
        const translatesHere = language && stage === 'translate' && engine === 'local';
        if (translatesHere) await workbench.loadTranslator();
        for (let index = 0; index < pageCount; index++) {
            if (index > 0) await local.hasRoom();
            // A page's failure is reported in its turn.
            for (let next = index; next < Math.min(index + SHARES, pageCount); next++) reading.page(next).catch(() => undefined);
            const page = await reading.page(index);
            if (!language) for (const block of page.blocks) block.translatedText = block.sourceText;
            if (translatesHere) {
                const translation = local.translate(page, language);
                // Its failure is reported when the file ends.
                translation.catch(() => undefined);
                underWay.push(translation);
            }
            if (pageCount > 1 && stage !== 'names') show(index + 1, pageCount);
        }
        if (!language || stage === 'recognize' || engine === 'local') return;
        const { send } = await (connection ??= workbench.offTheClock(() => connect(settings)));
        await runOnline(reading, language, settings, send);
    }

    async function finish(reading: Reading): Promise<void> {
        await writeCopy(reading, settings, workbench);
        const ms = workbench.lap();
        const failed = stage === 'translate' ? passagesOf(reading).filter(passage => passage.translatedText === null).length : 0;
        if (failed > 0) console.error(`${reading.file}: ${failed} of ${passagesOf(reading).length} passages failed their checks and keep their source text`);
        if (settings.json) console.log(asJson(reading, settings, ms));
        else if (!settings.out) console.log((settings.files.length > 1 ? `# ${reading.file}\n` : '') + asText(reading, settings));
    }

    /** Waits for the oldest files, and prints them, until only `left` are open. */
    async function finishAllBut(left: number): Promise<void> {
        for (const end of ends.splice(0, Math.max(0, ends.length - left))) await end();
    }

    for (const file of settings.files) {
        await local.hasRoom();
        const underWay: Promise<void>[] = [];
        const started = startReading(file, settings, workbench);
        const overlapsOthers = await started.then(({ opened }) => opened.summary.pageCount === 1 && engine === 'local').catch(() => false);
        if (!overlapsOthers) await finishAllBut(0);
        const worked = started.then(reading => work(reading, underWay));
        beingRead.push(worked.catch(() => undefined));
        ends.push(async () => {
            try {
                await worked;
                await Promise.all(underWay);
                await finish(await started);
            } catch (error) {
                workbench.lap();
                console.error(`${file}: ${reasonOf(error)}${adviceFor(error)}`);
                succeeded = false;
            }
            await started.then(reading => reading.close()).catch(() => undefined);
        });
        if (beingRead.length === SHARES) await beingRead.shift();
        await finishAllBut(!overlapsOthers ? 0 : stage === 'translate' ? PICTURES_AHEAD : SHARES - 1);
    }
    await finishAllBut(0);
    await Promise.all([
        workbench.engine.release(),
        connection?.then(
            ({ close }) => close(),
            () => undefined,
        ),
    ]);
    return succeeded;
}
