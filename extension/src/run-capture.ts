import { browser } from 'wxt/browser';

import { CaptureArchive, type Destination } from './archive/capture-archive';
import { createDownload } from './archive/download';
import { createInboxFile } from './archive/inbox-file';
import { findChapter } from './chapter/find-chapter';
import { keepScrollPositions, Scroller } from './chapter/scroller';
import { walkChapter } from './chapter/walk-chapter';
import { Panel } from './panel/panel';
import { readPicture } from './pictures/read-picture';
import { askBackground } from './requests';

const APP_LINK = 'facingpage://inbox';

interface Outcome {
    missing: number;
    cutShort: boolean;
}

const say: typeof browser.i18n.getMessage = (name, substitution) => browser.i18n.getMessage(name, substitution);

/** Where this browser's capture goes, and how the user gets from there to the app. */
function chooseHandOver(): { destination: Destination; hint: string; action: { label: string; run(): void } } {
    if (import.meta.env.BROWSER === 'safari') {
        const destination = createInboxFile(message => askBackground({ kind: 'inbox', message }));
        return { destination, hint: say('sent'), action: { label: say('openApp'), run: () => location.assign(APP_LINK) } };
    }
    const download = createDownload(document.title);
    return { destination: download, hint: say('downloaded'), action: { label: say('saveAgain'), run: download.save } };
}

async function collect(archive: CaptureArchive, panel: Panel, signal: AbortSignal): Promise<Outcome> {
    const outcome = { missing: 0, cutShort: false };
    const chapter = await findChapter(signal);
    if (!chapter) return outcome;
    const scroller = new Scroller(chapter.container, () => panel.top, signal);
    for await (const picture of walkChapter(chapter, scroller, signal)) {
        if (!picture) {
            outcome.missing++;
            continue;
        }
        for await (const slice of readPicture(picture, scroller, signal)) {
            signal.throwIfAborted();
            if (!archive.hasRoomFor(slice)) return { ...outcome, cutShort: true };
            await archive.add(slice);
            panel.showProgress(say('capturing', String(archive.count)), scroller.shareSeen(chapter.container));
        }
    }
    return outcome;
}

export async function runCapture(): Promise<void> {
    const cancel = new AbortController();
    const panel = new Panel();
    const { destination, hint, action } = chooseHandOver();
    // A site may change both as the next chapter scrolls in.
    const archive = new CaptureArchive({ title: document.title, pageUrl: location.href }, destination);
    const restoreScrolling = keepScrollPositions();
    const retry = { label: say('retry'), run: runCapture };

    panel.showWork(say('looking'), say('keepInView'), () => cancel.abort());
    try {
        const { missing, cutShort } = await collect(archive, panel, cancel.signal);
        cancel.signal.throwIfAborted();
        if (archive.count === 0) return panel.showResult({ heading: say('noChapter'), hint: say('noChapterHint'), action: retry });
        await archive.finish();
        const warnings = [...(missing > 0 ? [say('missing', String(missing))] : []), ...(cutShort ? [say('cutShort')] : [])];
        panel.showResult({ heading: say('capturing', String(archive.count)), hint, warnings, action });
    } catch (error) {
        // The app sweeps up what cannot be removed now.
        await destination.discard().catch(() => undefined);
        if (cancel.signal.aborted) return panel.remove();
        console.error(error);
        panel.showResult({ heading: say('failed'), hint: say('failedHint'), action: retry });
    } finally {
        restoreScrolling();
    }
}
