import '../../../../jest/app-modules';
import '../../../../jest/senders';

import { Platform } from 'react-native';
import { Paths } from 'expo-file-system';
import fc from 'fast-check';

import { APP_ID, drop, GROUP, put, shareAddresses, shareFiles, temporaryCopies } from '../../../../jest/senders';
import { collectDeliveries, redirectSystemPath } from '..';

const DATABASE = `${Paths.document.uri}SQLite/library.db`;
put(DATABASE, 'private');

async function collectAndDiscard() {
    const deliveries = await collectDeliveries();
    for (const delivery of deliveries) delivery.discard?.();
    return deliveries;
}

it.each([
    'facingpage://inbox',
    'facingpage://dataUrl=facingpageShareKey?nonce=0A1B-2C3D#media',
    'file:///private/var/mobile/Containers/Data/Application/0A1B/Documents/Inbox/My%20book.epub',
    'content://com.example.files/7',
])('takes %s as a signal, and stays on the screen', async path => {
    expect([redirectSystemPath({ path, initial: false }), redirectSystemPath({ path, initial: true })]).toEqual([null, '/']);
    expect(await collectAndDiscard()).toEqual([]);
});

it.each(['facingpage://inbox/../SQLite/library.db', `facingpage://inbox?file=${DATABASE}`, 'facingpage://dataUrl=', DATABASE])('refuses %s', async path => {
    expect(redirectSystemPath({ path, initial: false })).toBeNull();
    expect(await collectAndDiscard()).toMatchObject([{ refusal: 'bad-link', files: [] }]);
});

it('leaves other links to the router', () => {
    for (const path of ['facingpage:///', 'facingpage://plans', '/settings']) expect(redirectSystemPath({ path, initial: true })).toBe(path);
});

it('gets no file from any link', () => {
    const links = fc.tuple(fc.constantFrom('facingpage://inbox', 'facingpage://dataUrl=', 'file://', 'content://', DATABASE), fc.string());
    return fc.assert(
        fc.asyncProperty(links, async parts => {
            redirectSystemPath({ path: parts.join(''), initial: false });
            expect((await collectAndDiscard()).flatMap(delivery => delivery.files)).toEqual([]);
        }),
    );
});

it.each([
    DATABASE,
    `${GROUP}../document/SQLite/library.db`,
    `${GROUP}00000000-0000-0000-0000-000000000000.db`,
    `content://${APP_ID}.FileSystemFileProvider/expo_files/SQLite/library.db`,
    `content://0@${APP_ID}.FileSystemFileProvider/expo_files/SQLite/library.db`,
    `content://${APP_ID.replace('a', '%61')}.FileSystemFileProvider/expo_files/SQLite/library.db`,
])('refuses a share that names %s', async uri => {
    shareAddresses([{ uri, name: 'notes.txt' }]);
    expect(await collectAndDiscard()).toMatchObject([{ refusal: 'out-of-reach', files: [] }]);
});

it('finds finished files oldest first, and removes unfinished ones only when they are old', async () => {
    const [late, early, unfinished] = [drop('screen', 'b', Date.now() + 60_000), drop('capture', 'a'), drop('part', 'c')];
    const now = jest.spyOn(Date, 'now').mockReturnValue(unfinished.modificationTime + 1_000);
    const uris = [early.uri, late.uri];
    expect((await collectAndDiscard()).map(({ kind, files }) => [kind, files[0].uri])).toEqual([
        ['capture', uris[0]],
        ['screen', uris[1]],
    ]);
    expect(temporaryCopies()).toEqual([unfinished.uri]);
    now.mockRestore();
    expect([await collectAndDiscard(), temporaryCopies()]).toEqual([[], []]);
});

if (Platform.OS === 'ios') {
    it("finds a share under one key until it is discarded, and removes the extension's stray copies too", async () => {
        put(`${GROUP}screenshot_0A1B2C3D-0000-0000-0000-000000000000.png`, 'stray');
        shareFiles([['a.png', 'a']]);
        const [{ key }] = await collectDeliveries();
        expect(await collectAndDiscard()).toMatchObject([{ key, files: [{ name: 'a.png' }] }]);
        expect([await collectDeliveries(), temporaryCopies()]).toEqual([[], []]);
    });
}
