import { DEFAULT_MANIFEST } from '@facing/engine/packs';

import { createDevicePacks } from '../device-packs';
import { createPhoneFileStore } from '../phone/file-store';

const files = createPhoneFileStore('packs');
const mirror = 'http://127.0.0.1/models';
const serving = (version: string) => jest.fn(async () => ({ status: 200, body: null, text: async () => JSON.stringify({ ...DEFAULT_MANIFEST, version }) }));

afterEach(() => files.remove(''));

it('asks a mirror for its manifest once, and another mirror for its own', async () => {
    await createDevicePacks({ files, mirror, fetch: serving('first') }).list();
    const fetch = serving('second');
    expect((await createDevicePacks({ files, mirror, fetch }).list())[0].version).toBe('first');
    expect(fetch).not.toHaveBeenCalled();
    expect((await createDevicePacks({ files, mirror: `${mirror}/2`, fetch }).list())[0].version).toBe('second');
});

it('has no models until a mirror is reached, and then recovers', async () => {
    const fetch = serving('first').mockRejectedValueOnce(new Error('down')).mockRejectedValueOnce(new Error('down'));
    const packs = createDevicePacks({ files, mirror, fetch });
    expect(await packs.translator()).toBeNull();
    await expect(packs.download('ja')).rejects.toMatchObject({ code: 'OFFLINE' });
    expect((await packs.list())[0].version).toBe('first');
});

it('offers the smaller translator to a phone with little memory', async () => {
    const sizeWith = async (memoryBytes: number) => (await createDevicePacks({ files, fetch: jest.fn(), memoryBytes }).list())[0].sizeMb;
    expect(await sizeWith(4e9)).toBeLessThan((await sizeWith(8e9)) / 2);
});
