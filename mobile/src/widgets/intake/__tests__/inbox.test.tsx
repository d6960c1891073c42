import '../../../../jest/app-modules';
import '../../../../jest/senders';

import { AppState } from 'react-native';
import { File } from 'expo-file-system';
import { Fault } from '@facing/contract';
import { buildCapture, buildCbz, DOT_PNG, zipOf } from '@facing/documents/fixtures';
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { refresh } from '@/shared/api';
import { db } from '@/shared/db';
import { files } from '@/shared/device';
import { redirectSystemPath } from '@/shared/inbox';
import { prefer } from '@/shared/preferences';

import { DOCUMENT_KEYS } from '@/entities/document';
import { recordPurchase, saveUsage, usageToday, useEntitlement } from '@/entities/entitlement';
import { listEntries, saveEntry } from '@/entities/inbox-entry';
import { importArrival, useImporting } from '@/features/import-document';

import { addText } from '../../../../jest/library';
import { renderApp } from '../../../../jest/render-app';
import { drop, openWith, put, shareFiles, shareText, temporaryCopies } from '../../../../jest/senders';
import * as store from '../../../../jest/store';
import { receiveDeliveries } from '../model/receive';
import { nextEntry, takeIn } from '../model/take-in';

configure({ asyncUtilTimeout: 30_000 });

const copyFromDisk = files.copyIn;
files.copyIn = async (uri, path) => (new File(uri).exists ? files.write(path, await new File(uri).bytes()) : copyFromDisk(uri, path));
// The store is out of reach, so the tier stays as each test sets it.
store.getAvailablePurchases.mockRejectedValue(new Error('offline'));

const library = () => db.all<{ kind: string }>('SELECT kind, title, pageCount, engine FROM documents ORDER BY rowid');
const uses = async () => (await usageToday()).shortcutUses;
const setUses = async shortcutUses => saveUsage({ ...(await usageToday()), shortcutUses });
const leftovers = async () => [...temporaryCopies(), ...(await files.list('inbox'))];
const openLink = path => act(async () => void redirectSystemPath({ path, initial: false }));
const comeToFront = () => act(async () => AppState.addEventListener.mock.calls.forEach(([event, listener]) => event === 'change' && listener('active')));
const arriveAt = (app, path) => waitFor(() => expect(app.getPathname()).toMatch(path));

async function press(name) {
    const buttons = await screen.findAllByRole('button', { name });
    await act(async () => fireEvent.press(buttons.at(-1)));
}

async function openLibrary() {
    const app = renderApp();
    await screen.findByText('Nothing here yet – import a photo or file.');
    return app;
}

// The first book loads the language detector, which takes long to compile.
beforeAll(() => addText(['Ein kurzer Satz.']), 600_000);

beforeEach(async () => {
    prefer({ onboarded: true, defaultEngine: 'local' });
    useEntitlement.setState({ purchase: null, passStart: 0, passEnd: 1 });
    useImporting.setState({ failures: [], showsKept: false });
    await db.run('DELETE FROM documents');
    // The library's rows are cached until a write of the app's own outdates them.
    refresh(...DOCUMENT_KEYS.library);
    await files.remove('documents');
    await setUses(0);
});

afterEach(() => waitFor(async () => expect(await leftovers()).toEqual([])));

describe('the shortcut', () => {
    it('acceptance 4: at the limit it shows the notice with Plans, and the count stays at 15', async () => {
        await setUses(15);
        drop('screen', DOT_PNG);
        const app = renderApp();
        await screen.findByText(/You've used today's 15 free screen translations/);
        expect([await uses(), await library(), await files.list('documents')]).toEqual([15, [], []]);
        await press('Plans');
        await arriveAt(app, '/unlock');
    });

    it('below the limit stores one screen and counts one use, however many signals come', async () => {
        await setUses(13);
        const app = await openLibrary();
        drop('screen', DOT_PNG);
        await comeToFront();
        await openLink('facingpage://inbox');
        await screen.findByText('1 free use left today');
        await comeToFront();
        expect(app.getPathname()).toMatch(/^\/screen\/[\da-f-]{36}$/);
        expect([await uses(), await library()]).toMatchObject([14, [{ kind: 'screen', pageCount: 1 }]]);
    });

    it('waits for onboarding, and stays on the Local engine whatever the default', async () => {
        prefer({ onboarded: false, defaultEngine: 'online' });
        useEntitlement.setState({ purchase: 'pro' });
        drop('screen', DOT_PNG);
        renderApp();
        await screen.findByText('Start reading');
        await waitFor(() => expect(temporaryCopies()).toEqual([]));
        expect(await library()).toEqual([]);
        await press('Start reading');
        await screen.findByText('Saved to your library');
        expect(await library()).toMatchObject([{ kind: 'screen', engine: 'local' }]);
    });

    it.each(['', 'A whole book, to get past the daily limit of words.'])('counts nothing for %j, which is no picture', async content => {
        drop('screen', content);
        renderApp();
        await screen.findByText(/The shortcut gave no screenshot/);
        expect([await uses(), await library()]).toEqual([0, []]);
    });
});

describe('when the app is ended', () => {
    async function receiveScreenshot() {
        drop('screen', DOT_PNG);
        await receiveDeliveries();
        return nextEntry();
    }

    it('before the temporary copy is removed, the arrival is not doubled', async () => {
        const { uri } = drop('screen', DOT_PNG);
        await receiveDeliveries();
        put(uri, DOT_PNG);
        await receiveDeliveries();
        await takeIn(await nextEntry());
        expect([await uses(), await nextEntry()]).toEqual([1, undefined]);
    });

    it('just after the import, the document opens and is neither made nor counted again', async () => {
        const entry = await receiveScreenshot();
        await takeIn(entry);
        await saveEntry({ ...entry, tries: 1 });
        await arriveAt(renderApp(), `/screen/${entry.documentId}`);
        expect([await uses(), (await library()).length]).toEqual([1, 1]);
    });

    it('during the import, it is tried once more', async () => {
        await saveEntry({ ...(await receiveScreenshot()), tries: 1 });
        await saveEntry({ ...(await listEntries())[0], key: 'second', documentId: 'other', tries: 2 });
        await files.write('inbox/half-written/0', DOT_PNG);
        renderApp();
        await screen.findByText(/closed twice/);
        await waitFor(async () => expect([await uses(), await leftovers()]).toEqual([1, []]));
    });
});

describe('a share', () => {
    it('of several files makes documents in order, past one that fails', async () => {
        shareFiles([
            ['page.png', DOT_PNG],
            ['Zebra.txt', 'The first story.'],
            ['Blank.txt', ''],
            ['page.png', DOT_PNG],
            ['Apple.cbz', await buildCbz([DOT_PNG])],
        ]);
        const app = renderApp();
        await screen.findByText('3 documents');
        await screen.findByText('The file is empty.');
        expect(await library()).toMatchObject([{ kind: 'image', pageCount: 2 }, { title: 'Zebra' }, { title: 'Apple', kind: 'comic' }]);
        expect([app.getPathname(), await uses()]).toEqual(['/', 0]);
    });

    it('of text opens the Book Reader', async () => {
        shareText('Am Morgen ging die alte Frau zum Markt.');
        await arriveAt(renderApp(), /^\/book\//);
    });

    it('by "Open with" opens the file, each time', async () => {
        const app = await openLibrary();
        for (const count of [1, 2]) {
            const before = app.getPathname();
            await openLink(openWith('Menu.png', DOT_PNG));
            await waitFor(() => expect(app.getPathname()).not.toBe(before));
            expect(app.getPathname()).toMatch(/^\/viewer\//);
            expect(await library()).toMatchObject(Array(count).fill({ title: 'Menu' }));
        }
    });

    it('of a web address, and a malformed link, are refused in words', async () => {
        shareText('https://example.com/chapter/1');
        renderApp();
        await screen.findByText(/That is a web address/);
        await openLink('facingpage://inbox/../library.db');
        await screen.findByText(/That link isn’t one/);
        expect(await library()).toEqual([]);
    });
});

describe('a capture', () => {
    const capture = () => buildCapture([DOT_PNG, DOT_PNG], 'Chapter 7');
    const WAYS = {
        Safari: async bytes => drop('capture', bytes),
        'a share': async bytes => shareFiles([['renamed.zip', bytes]]),
        '"Open with"': async bytes => openWith('download.cbz', bytes),
        'the picker': bytes => importArrival({ title: 'download', items: [{ bytes }] }),
    };

    it.each(Object.keys(WAYS))('from %s is kept on Free, and opens after a purchase', async way => {
        await WAYS[way](await capture());
        const app = renderApp();
        await screen.findByText('Chapter 7');
        await press('Plans');
        await arriveAt(app, '/unlock');
        expect([await library(), (await listEntries()).length]).toEqual([[], 1]);

        await act(async () => recordPurchase('local', 'order-1'));
        await arriveAt(app, /^\/viewer\//);
        expect(await library()).toMatchObject([{ kind: 'comic', title: 'Chapter 7', pageCount: 2 }]);
    });

    it('can be discarded', async () => {
        drop('capture', await capture());
        renderApp();
        await press('Discard');
        await screen.findByText('This capture will be removed from the app.');
        await press('Discard');
        await waitFor(async () => expect(await leftovers()).toEqual([]));
    });

    it('is kept when the disk is full, and when the plan ends as it opens', async () => {
        useEntitlement.setState({ passEnd: Date.now() + 3_600_000 });
        drop('capture', await capture());
        await receiveDeliveries();
        jest.spyOn(files, 'copyIn').mockRejectedValueOnce(new Fault('NO_SPACE', 'Full.'));
        await takeIn(await nextEntry());
        expect([await nextEntry(), await listEntries()]).toMatchObject([undefined, [{ waitsFor: 'user' }]]);

        useEntitlement.setState({ passEnd: 1 });
        await takeIn((await listEntries())[0]);
        await takeIn((await listEntries())[0]);
        recordPurchase('pro', 'order-2');
        expect(await takeIn(await nextEntry())).toMatchObject({ layout: 'fixed' });
    });

    it.each(['{', JSON.stringify({ version: 1, title: '', pageUrl: 'https://example.com', slices: ['../../SQLite/library.db'] })])(
        'with the manifest %s is refused, and not kept',
        async manifest => {
            drop('capture', await zipOf({ 'capture.json': manifest, 'a.png': DOT_PNG }));
            renderApp();
            await screen.findByText('The file is damaged or incomplete.');
            expect(await library()).toEqual([]);
        },
    );
});
