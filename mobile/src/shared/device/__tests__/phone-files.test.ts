import { createHash } from 'node:crypto';

import { Platform } from 'react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import BlobUtil from 'react-native-blob-util';

import { phoneFiles as files } from '../phone/app-files';
import { keepOutOfBackups } from '../phone/backups';
import { plainPath } from '../phone/file-store';

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: { JPEG: 'jpeg' } }));

const bytesOf = (text: string) => Uint8Array.from(text, letter => letter.charCodeAt(0));
const textAt = async (path: string) => String.fromCharCode(...(await files.read(path)));

function picked(name: string, content: string) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(bytesOf(content));
    return file.uri;
}

afterEach(() => files.remove('a'));

it('writes into new folders, replaces, and leaves no draft', async () => {
    await files.write('a/b/file', bytesOf('first'));
    await files.write('a/b/file', bytesOf('next'));
    expect(await textAt('a/b/file')).toBe('next');
    expect(await files.list('a/b')).toEqual(['file']);
    expect(await files.size('a/b/file')).toBe(4);
    expect(await files.sha256('a/b/file')).toBe(createHash('sha256').update('next').digest('hex'));
});

it('treats what is missing as empty', async () => {
    expect(await files.size('a/none')).toBeNull();
    expect(await files.list('a/none')).toEqual([]);
    await files.remove('a/none');
});

it('appends across openings, and reads ranges up to the end', async () => {
    for (const piece of ['012', '345']) {
        const sink = await files.append('a/part');
        await sink.write(bytesOf(piece));
        await sink.close();
    }
    const source = await files.source('a/part');
    expect([...(await source.read(4, 10))]).toEqual([...bytesOf('45')]);
    expect(await source.read(9, 2)).toHaveLength(0);
});

it('keeps the old file when the disk is full', async () => {
    await files.write('a/file', bytesOf('kept'));
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(1);
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
        throw new Error('ENOSPC');
    });
    await expect(files.write('a/file', bytesOf('lost'))).rejects.toMatchObject({ code: 'NO_SPACE' });
    expect(await textAt('a/file')).toBe('kept');
    expect(await files.list('a')).toEqual(['file']);
});

it('has the system convert HEIC, whatever its name, and copies the rest as it is', async () => {
    const image = { saveAsync: async () => ({ uri: picked('converted.jpg', 'JPEG') }), release: jest.fn() };
    jest.mocked(ImageManipulator.manipulate).mockReturnValue({ renderAsync: async () => image, release: jest.fn() } as never);
    await files.copyIn(picked('photo.jpg', '\0\0\0\x18ftypheic....'), 'a/0');
    await files.copyIn(picked('notes.heic', 'plain text'), 'a/1');
    expect([await textAt('a/0'), await textAt('a/1')]).toEqual(['JPEG', 'plain text']);
    expect(await files.list('a')).toEqual(['0', '1']);
});

it('gives native libraries unescaped paths', () => {
    expect(plainPath('file:///data/My%20App/model.gguf')).toBe('/data/My App/model.gguf');
});

it('keeps documents, packs and the database out of iCloud', async () => {
    await keepOutOfBackups();
    const excluded = jest.mocked(BlobUtil.ios.excludeFromBackupKey).mock.calls.map(([path]) => path.replace(/\/$/, ''));
    expect(excluded).toEqual(Platform.OS === 'ios' ? ['library', 'packs', 'SQLite'].map(name => `/mock/document/${name}`) : []);
});
