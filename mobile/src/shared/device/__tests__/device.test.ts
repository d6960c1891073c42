import { AppState } from 'react-native';
import { Directory, File, Paths } from 'expo-file-system';

import { desk, engine, files, packs, prepareDevice } from '..';

// The engine's idle timer would keep Jest waiting.
jest.useFakeTimers({ advanceTimers: true });
afterAll(() => jest.useRealTimers());

it('opens a book and exports it, with no model and no native runtime loaded', async () => {
    await prepareDevice();
    await files.write('book/0', new TextEncoder().encode('The train left at dawn.'));
    const file = { folder: 'book', paths: ['book/0'] };
    const page = await desk.readPage(file, 0, { language: null });
    const translated = { ...page, blocks: page.blocks.map(block => ({ ...block, translatedText: 'Der Zug fuhr im Morgengrauen.' })) };
    await desk.writeCopy(
        file,
        { format: 'txt', content: 'translated', title: 'Zug', sourceLang: 'en', targetLang: 'de', page: async () => translated },
        'book/copy.txt',
    );
    expect(await new File(await files.uri('book/copy.txt')).text()).toContain('Der Zug fuhr im Morgengrauen.');
});

it('detects a language without a pack', async () => {
    expect((await engine.detect('Der Zug fuhr im Morgengrauen ab.')).lang).toBe('de');
});

it('asks for the pack on a fresh install', async () => {
    expect((await packs.list()).filter(pack => pack.downloaded)).toEqual([]);
    await expect(engine.translate(['猫'], 'ja', 'en')).rejects.toMatchObject({ code: 'PACK_MISSING' });
});

it('frees the models when memory is short or the app is left', async () => {
    const listen = jest.mocked(AppState.addEventListener).mockClear();
    const release = jest.spyOn(engine, 'release');
    await prepareDevice();
    const listeners = Object.fromEntries(listen.mock.calls);
    listeners.change('inactive');
    expect(release).not.toHaveBeenCalled();
    listeners.change('background');
    listeners.memoryWarning();
    expect(release).toHaveBeenCalledTimes(2);
});

it('clears the copies that pickers left', async () => {
    const left = new Directory(Paths.cache, 'DocumentPicker');
    left.create();
    await prepareDevice();
    expect(left.exists).toBe(false);
});
