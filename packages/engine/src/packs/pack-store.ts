import { Fault, LANGUAGE_CODES, type LanguageCode, LANGUAGES, stopIfCancelled } from '@facing/contract';

import type { FileStore } from '../ports';
import { createQueue } from '../queue';
import { MODEL_HUB_URL } from './default-manifest';
import { downloadFile, type PackFetch, partPath } from './download';
import { type Manifest, type PackFile, packFile, type TranslatorEntry } from './manifest';
import type { DownloadOptions, LanguagePack, PackStore } from './types';

export interface PackStoreOptions {
    files: FileStore;
    manifest: Manifest;
    /** The model hub, unless a mirror is set. */
    baseUrl?: string;
    fetch: PackFetch;
    /** The device's memory, which decides its translator. */
    memoryBytes?: number;
    /** `server` takes the backend's translator, where the manifest has one. */
    use?: TranslatorEntry['use'];
}

/** Holds an empty file for each language that the user chose. */
const CHOSEN_FOLDER = 'chosen';
const BYTES_PER_MB = 1_000_000;
/** Left free for the database and the documents. */
const SPARE_BYTES = 50 * BYTES_PER_MB;

const sum = (numbers: number[]): number => numbers.reduce((total, each) => total + each, 0);

export function packMissing(code: LanguageCode): Fault {
    return new Fault('PACK_MISSING', `Download the ${LANGUAGES[code].englishName} pack when online.`, { language: code });
}

export function chooseTranslator({
    manifest,
    memoryBytes = Infinity,
    use = 'device',
}: Pick<PackStoreOptions, 'manifest' | 'memoryBytes' | 'use'>): TranslatorEntry {
    const forDevice = manifest.translators.filter(entry => entry.use === 'device');
    const fitting = [...manifest.translators.filter(entry => entry.use === use), ...forDevice].find(({ minMemoryBytes = 0 }) => memoryBytes >= minMemoryBytes);
    return fitting ?? forDevice[forDevice.length - 1];
}

export function createPackStore(options: PackStoreOptions): PackStore {
    const { files, manifest, fetch, baseUrl = MODEL_HUB_URL } = options;
    const translator = chooseTranslator(options);
    const translatorFile = packFile(translator);
    const detectorFile = packFile(manifest.detector);
    const recognizers = manifest.recognizers.map(entry => ({ ...entry, parts: [packFile(entry), packFile(entry, entry.dictionary)] }));
    const damaged = new Set<string>();
    // Packs share files, so two changes must never overlap.
    const inTurn = createQueue();

    function visionFiles(code: LanguageCode): PackFile[] {
        const recognizer = recognizers.find(({ scripts }) => scripts.includes(LANGUAGES[code].script));
        return recognizer ? [detectorFile, ...recognizer.parts] : [];
    }

    const filesOf = (code: LanguageCode): PackFile[] => [...visionFiles(code), translatorFile];
    const everyFile = [...new Set(LANGUAGE_CODES.flatMap(filesOf))];
    const isInstalled = async (file: PackFile): Promise<boolean> => !damaged.has(file.path) && (await files.size(file.path)) === file.bytes;

    /** For each file that is not installed, the bytes that a stopped download already brought. */
    async function missingAmong(wanted: PackFile[]): Promise<Map<PackFile, number>> {
        const missing = new Map<PackFile, number>();
        for (const file of wanted) if (!(await isInstalled(file))) missing.set(file, Math.min(file.bytes, (await files.size(partPath(file))) ?? 0));
        return missing;
    }

    async function markDamagedAmong(suspects: PackFile[]): Promise<void> {
        for (const file of suspects) if ((await isInstalled(file)) && (await files.sha256(file.path)) !== file.sha256) damaged.add(file.path);
    }

    async function install(wanted: PackFile[], { signal, onProgress }: DownloadOptions = {}): Promise<void> {
        stopIfCancelled(signal);
        const missing = await missingAmong(wanted);
        if (missing.size === 0) return;
        const totalBytes = sum([...missing.keys()].map(file => file.bytes));
        const report = (): void => onProgress?.({ doneBytes: sum([...missing.values()]), totalBytes });
        const neededBytes = totalBytes - sum([...missing.values()]) + SPARE_BYTES;
        if ((await files.freeBytes()) < neededBytes) {
            const neededMb = Math.ceil(neededBytes / BYTES_PER_MB);
            throw new Fault('NO_SPACE', `The download needs ${neededMb} MB of free space.`, { neededMb });
        }
        report();
        for (const file of missing.keys()) {
            const onBytes = (held: number): void => {
                missing.set(file, held);
                report();
            };
            await downloadFile(file, { files, fetch, baseUrl, signal, onBytes });
            damaged.delete(file.path);
        }
    }

    return {
        async list(): Promise<LanguagePack[]> {
            const [chosen, missing] = await Promise.all([files.list(CHOSEN_FOLDER), missingAmong(everyFile)]);
            return LANGUAGE_CODES.map(code => {
                const lacking = filesOf(code).filter(file => missing.has(file));
                return {
                    code,
                    downloaded: chosen.includes(code) && lacking.length === 0,
                    sizeMb: sum(filesOf(code).map(file => file.bytes)) / BYTES_PER_MB,
                    missingMb: sum(lacking.map(file => file.bytes - (missing.get(file) ?? 0))) / BYTES_PER_MB,
                    version: manifest.version,
                };
            });
        },

        download: (code, downloadOptions) =>
            inTurn(async () => {
                // Asking again for a pack that is there is how a user repairs it.
                if ((await files.list(CHOSEN_FOLDER)).includes(code)) await markDamagedAmong(filesOf(code));
                await install(filesOf(code), downloadOptions);
                await files.write(`${CHOSEN_FOLDER}/${code}`, new Uint8Array());
            }),

        remove: code =>
            inTurn(async () => {
                await files.remove(`${CHOSEN_FOLDER}/${code}`);
                const chosen = await files.list(CHOSEN_FOLDER);
                const kept = LANGUAGE_CODES.filter(other => chosen.includes(other)).flatMap(filesOf);
                for (const file of everyFile.filter(each => !kept.includes(each))) {
                    await files.remove(file.path);
                    await files.remove(partPath(file));
                }
            }),

        downloadVision: (code, downloadOptions) => inTurn(() => install(visionFiles(code), downloadOptions)),
        downloadTranslator: downloadOptions => inTurn(() => install([translatorFile], downloadOptions)),
        verify: () => inTurn(() => markDamagedAmong(everyFile)),

        async vision() {
            const missing = await missingAmong(everyFile);
            const installed = recognizers.filter(({ parts }) => parts.every(file => everyFile.includes(file) && !missing.has(file)));
            if (missing.has(detectorFile) || installed.length === 0) return null;
            return {
                detectorPath: detectorFile.path,
                recognizers: installed.map(({ id, scripts, eightBit, parts }) => ({
                    id,
                    scripts,
                    eightBit,
                    modelPath: parts[0].path,
                    dictionaryPath: parts[1].path,
                })),
            };
        },

        translatorEntry: translator,
        translator: async () => ((await isInstalled(translatorFile)) ? { ...translator, path: translatorFile.path } : null),
    };
}
