import type { PageContent, Size, TranslatedBlock } from '@facing/engine/page';
import type { ByteSource, Imaging, Picture } from '@facing/engine/ports';

export type FileKind = 'image' | 'pdf' | 'djvu' | 'comic' | 'epub' | 'fb2' | 'txt' | 'docx' | 'pptx';

export const MAX_PAGES = 2_000;

/** Chapters follow each other without gaps, and the first starts at page 0. */
export interface ChapterOutline {
    /** "" when the file names none. */
    title: string;
    firstPage: number;
}

export interface DocumentSummary {
    kind: FileKind;
    layout: 'flowing' | 'fixed';
    /** As the file states them, if it does. */
    title: string | null;
    languageTag: string | null;
    pageCount: number;
    chapters: ChapterOutline[];
    /** The pages are slices of one tall strip. */
    strip?: boolean;
    /** Made by the browser extension. */
    capture?: boolean;
}

export type ExportFormat = 'pdf' | 'png' | 'epub' | 'fb2' | 'docx' | 'pptx' | 'txt' | 'md';
export type ExportContent = 'translated' | 'bilingual' | 'recognized';

export interface ExportJob {
    format: ExportFormat;
    content: ExportContent;
    title: string;
    sourceLang: string | null;
    targetLang: string;
    /** Printed on every page of a PDF. */
    watermark?: string;
    /** A page's blocks in order, or null if it was never read. What has no translation keeps its source text. */
    page(index: number): Promise<PageContent<TranslatedBlock> | null>;
    signal?: AbortSignal;
    onProgress?: (fraction: number) => void;
}

interface OpenFile {
    summary: DocumentSummary;
    close(): Promise<void>;
}

/** A book or office file, cut at paragraph ends into pages of about 300 words. The cut never changes for the same file. */
export interface FlowingDocument extends OpenFile {
    layout: 'flowing';
    text(index: number): Promise<PageContent>;
    /** The encoded picture behind a block's `figure`. */
    resource(key: string): Promise<Uint8Array | null>;
    cover(): Promise<Uint8Array | null>;
    /** The same file with its text replaced, or doubled. Missing for TXT. */
    rewrite?(job: ExportJob): Promise<Uint8Array>;
}

/** Pictures, comics, PDF and DjVu. A page's size, text and picture share one coordinate space: the pixels of `picture`. */
export interface FixedDocument extends OpenFile {
    layout: 'fixed';
    pageSize(index: number): Promise<Size>;
    /** The page's own text when it is sound; null when the page needs recognition. */
    text(index: number): Promise<PageContent | null>;
    /** The caller releases it. */
    picture(index: number): Promise<Picture>;
    /** The page as the file stores it, where that is one encoded picture. */
    encodedPicture?(index: number): Promise<Uint8Array>;
    /** A PDF's bytes and password, so that an export can keep its vector pages. */
    original?: { source: ByteSource; password?: string };
    /** On a strip, so that text cut by a slice's edge is read whole. */
    joinSlicesWith?: Imaging;
}

export type OpenDocument = FlowingDocument | FixedDocument;

export interface DocumentInput {
    /** One file, or several pictures that make one document. */
    sources: ByteSource[];
    password?: string;
}

/** PDF and DjVu pages are drawn where the host can do it fast: on a phone, in a hidden web view. */
export interface DocumentHost {
    imaging: Imaging;
    openPdf(source: ByteSource, password?: string): Promise<FixedDocument>;
    openDjvu(source: ByteSource): Promise<FixedDocument>;
}
