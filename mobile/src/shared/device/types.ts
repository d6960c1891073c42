import type { DocumentSummary, ExportJob } from '@facing/documents/model';
import type { LocalEngine, RecognizeOptions } from '@facing/engine';
import type { PageContent, Size } from '@facing/engine/page';
import type { FileStore } from '@facing/engine/ports';

/** The app's document folder. */
export interface AppFiles extends FileStore {
    /** Copies in what a picker or the system handed over (a file:, content: or blob: URI), converting HEIC to JPEG. */
    copyIn(uri: string, path: string): Promise<void>;
    /** A URI that expo-image and the share sheet take. */
    uri(path: string): Promise<string>;
}

/** A document in AppFiles. Everything cached for it goes under `folder`, so removing the folder removes it all. */
export interface StoredFile {
    folder: string;
    paths: string[];
    password?: string;
}

/** A page ready to show. A tall one comes in several tiles, since phones cannot draw very large pictures. */
export interface PageView extends Size {
    tiles: { path: string; top: number; height: number }[];
}

/** Opens stored documents. It keeps the last few open, and on the web it works off the main thread. */
export interface DocumentDesk {
    inspect(file: StoredFile): Promise<DocumentSummary>;
    /** Of a fixed page, without drawing it. */
    pageSize(file: StoredFile, index: number): Promise<Size>;
    /** The page's blocks: its own text, or what recognition finds. */
    readPage(file: StoredFile, index: number, options: RecognizeOptions): Promise<PageContent>;
    viewPage(file: StoredFile, index: number): Promise<PageView>;
    /** The path of a book's picture. */
    figure(file: StoredFile, key: string): Promise<string | null>;
    /** The path of a small cover. */
    thumbnail(file: StoredFile): Promise<string | null>;
    /** Writes the copy at `path`, whole or not at all. */
    writeCopy(file: StoredFile, job: ExportJob, path: string): Promise<void>;
    close(file: StoredFile): Promise<void>;
}

/** Recognition goes through the desk, which holds the pictures. */
export type DeviceEngine = Omit<LocalEngine, 'recognize'>;
