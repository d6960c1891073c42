import type { LocalEngine } from '@facing/engine';
import type { PackShelf } from '@facing/engine/packs';
import type { FileStore, VisionSession } from '@facing/engine/ports';
import type { FontFace } from '@facing/engine/typesetting';

import type { DeviceEngine, DocumentDesk } from '../types';

export type FontUrls = Record<FontFace, string>;

export interface EngineSettings {
    mirror?: string;
    threads: number;
}

/** What the engine's worker offers the desk's. */
export type Recognizing = Pick<LocalEngine, 'recognize'>;

export interface DeskWorker extends DocumentDesk, Pick<FileStore, 'sha256'> {
    start(engine: MessagePort, fonts: FontUrls): Promise<void>;
    appendBytes(path: string, bytes: Uint8Array): Promise<void>;
}

export interface EngineWorker extends DeviceEngine {
    start(desk: MessagePort, settings: EngineSettings): Promise<void>;
    listPacks: PackShelf['list'];
    downloadPack: PackShelf['download'];
    removePack: PackShelf['remove'];
}

export interface OnnxWorker extends Pick<VisionSession, 'run'> {
    open(model: Uint8Array, threads: number): Promise<Pick<VisionSession, 'inputNames' | 'outputNames'>>;
}
