import type { LanguageCode, Script } from '@facing/contract';

import type { TranslatorEntry } from './manifest';

/** Paths are in the packs' FileStore. */
export interface InstalledRecognizer {
    id: string;
    scripts: Script[];
    eightBit?: boolean;
    modelPath: string;
    /** The model's `inference.yml`. */
    dictionaryPath: string;
}

export interface InstalledVision {
    detectorPath: string;
    recognizers: InstalledRecognizer[];
}

export interface InstalledTranslator extends TranslatorEntry {
    path: string;
}

export interface LanguagePack {
    code: LanguageCode;
    downloaded: boolean;
    /** The whole pack, with the files that it shares with others. */
    sizeMb: number;
    /** What a download would still have to fetch. */
    missingMb: number;
    version: string;
}

export interface DownloadProgress {
    doneBytes: number;
    totalBytes: number;
}

export interface DownloadOptions {
    signal?: AbortSignal;
    onProgress?: (progress: DownloadProgress) => void;
}

/** Language packs as the user sees them. */
export interface PackShelf {
    list(): Promise<LanguagePack[]>;
    /** Resumes a stopped download, and repairs a pack that is already there. */
    download(code: LanguageCode, options?: DownloadOptions): Promise<void>;
    /** Keeps the files that another pack needs. */
    remove(code: LanguageCode): Promise<void>;
}

/** The shelf, and the models on it as the engine and the commands see them. */
export interface PackStore extends PackShelf {
    /** Null until the detector and a recognizer are installed. */
    vision(): Promise<InstalledVision | null>;
    /** The translator for this device, installed or not. */
    translatorEntry: TranslatorEntry;
    translator(): Promise<InstalledTranslator | null>;
    /** The halves of a pack, for a job that needs only one. */
    downloadVision(code: LanguageCode, options?: DownloadOptions): Promise<void>;
    downloadTranslator(options?: DownloadOptions): Promise<void>;
    /** Hashes the installed files. A damaged one counts as missing from then on. */
    verify(): Promise<void>;
}
