import { countWords } from '@facing/contract';

import { type ChapterOutline, MAX_PAGES, tooManyPages } from '../model';
import type { Book, ChapterStart } from './book';

/** The first size that keeps a book within the page limit is used, so a very long novel gets longer pages. */
const PAGE_WORDS = [300, 450, 600, 900, 1_500];
const FIGURE_WORDS = 50;
const PAGES_IN_A_RUN = 10;

export interface Pagination {
    /** The first passage of each page. */
    pageStarts: number[];
    chapters: ChapterOutline[];
}

export function paginate({ passages, chapters }: Pick<Book, 'passages' | 'chapters'>): Pagination {
    const words = passages.map(passage => Math.max(1, countWords(passage.text)) + (passage.figure ? FIGURE_WORDS : 0));
    const titles = titlesByPassage(chapters, passages.length);
    for (const pageWords of PAGE_WORDS) {
        const pageStarts = cutPages(words, titles, pageWords);
        if (pageStarts.length <= MAX_PAGES) return { pageStarts, chapters: outline(pageStarts, titles) };
    }
    throw tooManyPages();
}

function titlesByPassage(chapters: ChapterStart[], passageCount: number): Map<number, string> {
    const titles = new Map([[0, '']]);
    for (const { title, firstPassage } of chapters) {
        if (firstPassage < passageCount && !titles.get(firstPassage)) titles.set(firstPassage, title);
    }
    return titles;
}

function cutPages(words: number[], titles: Map<number, string>, pageWords: number): number[] {
    const starts: number[] = [];
    let filled = 0;
    words.forEach((count, index) => {
        const fitsBetterOnNext = filled + count / 2 > pageWords && filled > pageWords / 10;
        if (titles.has(index) || fitsBetterOnNext) {
            starts.push(index);
            filled = 0;
        }
        filled += count;
    });
    return starts;
}

function outline(pageStarts: number[], titles: Map<number, string>): ChapterOutline[] {
    const inRuns = titles.size === 1 && pageStarts.length > 2 * PAGES_IN_A_RUN;
    return pageStarts.flatMap((passage, firstPage) => {
        const title = titles.get(passage) ?? (inRuns && firstPage % PAGES_IN_A_RUN === 0 ? '' : null);
        return title === null ? [] : { title, firstPage };
    });
}
