import type { LanguageCode, Script } from '@facing/contract';

/** Paths are in the packs' FileStore. */
export interface InstalledRecognizer {
    id: string;
    scripts: Script[];
    modelPath: string;
    /** The model's `inference.yml`. */
    dictionaryPath: string;
}

export interface InstalledVision {
    detectorPath: string;
    recognizers: InstalledRecognizer[];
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

/** Language packs as the user sees them. */
export interface PackShelf {
    list(): Promise<LanguagePack[]>;
    download(code: LanguageCode, options?: { signal?: AbortSignal; onProgress?: (progress: DownloadProgress) => void }): Promise<void>;
    /** Keeps the files that another pack needs. */
    remove(code: LanguageCode): Promise<void>;
}
