import { createPackStore, DEFAULT_MANIFEST, fetchManifest, type Manifest, type PackShelf, type PackStore, type PackStoreOptions } from '@facing/engine/packs';

type DevicePackOptions = Pick<PackStoreOptions, 'files' | 'fetch' | 'memoryBytes'> & { mirror?: string };

export type DevicePacks = PackShelf & Pick<PackStore, 'vision' | 'translator' | 'verify'>;

const KEPT_MANIFEST = 'mirror.json';

/** Fetched once for each address and then kept, so that starting the app asks nobody. */
async function manifestOfMirror(mirror: string, { files, fetch }: DevicePackOptions): Promise<Manifest> {
    const kept = (await files.size(KEPT_MANIFEST)) === null ? null : JSON.parse(new TextDecoder().decode(await files.read(KEPT_MANIFEST)));
    if (kept?.mirror === mirror) return kept.manifest;
    const manifest = await fetchManifest(mirror, fetch);
    await files.write(KEPT_MANIFEST, new TextEncoder().encode(JSON.stringify({ mirror, manifest })));
    return manifest;
}

/** The packs of the model hub, or of a mirror. Until a mirror has been reached once, no model counts as installed. */
export function createDevicePacks(options: DevicePackOptions): DevicePacks {
    const { mirror } = options;
    if (!mirror) return createPackStore({ ...options, manifest: DEFAULT_MANIFEST });

    let opening: Promise<PackStore> | undefined;
    function open(): Promise<PackStore> {
        if (!opening) {
            opening = manifestOfMirror(mirror!, options).then(manifest => createPackStore({ ...options, manifest, baseUrl: mirror }));
            opening.catch(() => (opening = undefined));
        }
        return opening;
    }
    const openIfReached = (): Promise<PackStore | null> => open().catch(() => null);

    return {
        list: async () => (await open()).list(),
        download: async (code, progress) => (await open()).download(code, progress),
        remove: async code => (await open()).remove(code),
        verify: async () => (await open()).verify(),
        vision: async () => (await openIfReached())?.vision() ?? null,
        translator: async () => (await openIfReached())?.translator() ?? null,
    };
}
