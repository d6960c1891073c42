import { countWords } from '@facing/contract';
import type { PageContent, TextBlock } from '@facing/engine/page';

import type { Block, Chapter, LibraryDocument, PageState } from '../model/types';

/** SQLite has no booleans or objects: they are stored as numbers and JSON. */
type Stored<Value> = { [Key in keyof Value]: Value[Key] extends boolean ? number : NonNullable<Value[Key]> extends object ? string : Value[Key] };

export type DocumentRow = Stored<Omit<LibraryDocument, 'lastPosition'>> & { lastPage: number; lastOffset: number; foldedTitle: string };
export type ChapterRow = Stored<Chapter>;
export type PageRow = Stored<PageState> & { width: number; height: number; obstacles: string | null };
export type BlockRow = Stored<Omit<Block, 'placement' | 'spans' | 'readings' | 'figure'>> & { extras: string };

export const pageId = (documentId: string, index: number): string => `${documentId}/${index}`;

export function toDocument({ lastPage, lastOffset, foldedTitle, ...row }: DocumentRow): LibraryDocument {
    return {
        ...row,
        strip: !!row.strip,
        glossaryEnabled: !!row.glossaryEnabled,
        paused: !!row.paused,
        fileNames: JSON.parse(row.fileNames),
        lastPosition: { page: lastPage, offset: lastOffset },
    };
}

export function toChapter(row: ChapterRow): Chapter {
    return { ...row, namesFound: !!row.namesFound };
}

export function toPageState({ obstacles, width, height, ...row }: PageRow): PageState {
    return { ...row, read: !!row.read, queued: !!row.queued, counted: !!row.counted, error: row.error ? JSON.parse(row.error) : null };
}

export function toBlock({ extras, translatedSpans, ...row }: BlockRow): Block {
    return {
        ...row,
        ...JSON.parse(extras),
        bbox: JSON.parse(row.bbox),
        vertical: !!row.vertical,
        failed: !!row.failed,
        outdated: !!row.outdated,
        translatedSpans: translatedSpans ? JSON.parse(translatedSpans) : undefined,
    };
}

export function blockRow(page: string, { order, bbox, vertical, role, sourceText, ...extras }: TextBlock): Record<string, unknown> {
    return { pageId: page, order, bbox, vertical, role, sourceText, extras };
}

export function wordsOf(blocks: PageContent['blocks']): number {
    return blocks.reduce((sum, block) => sum + countWords(block.sourceText), 0);
}
