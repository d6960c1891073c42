import type { FaultRecord, LanguageCode } from '@facing/contract';
import type { FileKind } from '@facing/documents/model';
import type { PageContent, TranslatedBlock } from '@facing/engine/page';

import type { EngineChoice } from '@/shared/preferences';

export type DocumentKind = FileKind | 'screen';

export interface Position {
    page: number;
    /** In a book, the `order` of the first passage in view; on a fixed page, thousandths of its height. */
    offset: number;
}

export interface LibraryDocument {
    id: string;
    title: string;
    kind: DocumentKind;
    layout: 'flowing' | 'fixed';
    /** The pages are slices of one tall strip. */
    strip: boolean;
    sourceLang: LanguageCode | null;
    targetLang: LanguageCode;
    /** The folder that holds the file and all that is cached for it. */
    filePath: string;
    fileNames: string[];
    thumbnailPath: string | null;
    pageCount: number;
    /** Of the pages read so far. */
    wordCount: number;
    lastPosition: Position;
    /** The share of pages that are translated. */
    progress: number;
    engine: EngineChoice;
    glossaryEnabled: boolean;
    paused: boolean;
    createdAt: number;
    /** When it was last opened. */
    updatedAt: number;
}

export type PageStatus = 'pending' | 'recognizing' | 'recognized' | 'translating' | 'translated' | 'failed';

export interface Block extends TranslatedBlock {
    id: number;
    /** Its answer failed the checks twice: it shows its source with Retry. */
    failed: boolean;
    /** It waits to be translated afresh, and shows the old translation until then. */
    outdated: boolean;
    speaker: string | null;
}

export interface PageState {
    id: string;
    documentId: string;
    index: number;
    chapterId: string | null;
    status: PageStatus;
    engine: EngineChoice | null;
    error: FaultRecord | null;
    /** Its blocks are stored. */
    read: boolean;
    /** The user asked for it, so it is translated whether or not it is on screen. */
    queued: boolean;
    /** It has been translated once, and does not count against a daily limit again. */
    counted: boolean;
    words: number;
}

export type Page = PageState & PageContent<Block>;

export type ChapterStatus = 'untranslated' | 'reviewing' | 'translating' | 'done' | 'failed';

export interface Chapter {
    id: string;
    documentId: string;
    index: number;
    /** "" when the file names none: show `chapterTitle`. */
    title: string;
    firstPage: number;
    lastPage: number;
    status: ChapterStatus;
    /** Its names are in the glossary. */
    namesFound: boolean;
}

export interface PageRange {
    firstPage: number;
    lastPage: number;
}
