import { countWords } from '@facing/contract';
import type { Imaging } from '@facing/engine/ports';

import type { Archive } from '../archive';
import { comicOf } from '../comic';
import { type ChapterStart, flowingDocument, oneLine, type Passage } from '../flowing';
import type { OpenDocument } from '../model';
import { readContents, targetKey } from './contents';
import { type EpubPackage, readPackage } from './package';
import { rewriteEpub } from './rewrite';
import { scanSpine } from './spine';

export { CONTAINER_PATH } from './package';

/** A comic may have a page of credits, but not the text of an illustrated novel. */
const COMIC = { minPictureShare: 0.75, maxWordsAPicture: 30, maxWords: 1_500 };

export async function openEpub(archive: Archive, imaging: Imaging): Promise<OpenDocument> {
    const book = await readPackage(archive);
    const passages: Passage[] = [];
    const targets = new Map<string, number>();
    const documentStarts: number[] = [];
    let picturePages = 0;
    await scanSpine(archive, book, ({ entry, scanner }) => {
        const first = passages.length;
        documentStarts.push(first);
        targets.set(targetKey(entry), first);
        for (const [fragment, index] of scanner.targets) targets.set(targetKey(entry, fragment), first + index);
        for (const { passage } of scanner.slots) passages.push(passage);
        if (scanner.slots.length > 0 && scanner.slots.every(slot => slot.passage.figure)) picturePages++;
    });

    const { title, languageTag } = book;
    const listed = await listedChapters(archive, book, targets);
    if (isComic(passages, picturePages, book.spine.length)) {
        const pages = passages.flatMap(({ figure }, index) => {
            const entry = figure && archive.find(figure);
            return entry ? { entry, index } : [];
        });
        const titles = new Map([[0, ''], ...listed.map(chapter => [pages.findIndex(page => page.index >= chapter.firstPassage), chapter.title] as const)]);
        const chapters = [...titles]
            .flatMap(([firstPage, name]) => (firstPage < 0 ? [] : { title: name, firstPage }))
            .sort((a, b) => a.firstPage - b.firstPage);
        if (pages.length > 0)
            return comicOf(
                archive,
                pages.map(page => page.entry),
                { title, languageTag, chapters },
                imaging,
            );
    }
    return flowingDocument({
        kind: 'epub',
        title,
        languageTag,
        passages,
        chapters: listed.length > 1 ? listed : documentStarts.map(first => ({ title: titleAt(passages[first]), firstPassage: first })),
        coverKey: book.cover?.name ?? passages[0]?.figure,
        resource: archive.readIfPresent,
        rewrite: rewriting => rewriteEpub(archive, passages, targets, rewriting),
    });
}

async function listedChapters(archive: Archive, book: EpubPackage, targets: Map<string, number>): Promise<ChapterStart[]> {
    for (const entry of [book.navigation, book.ncx]) {
        const chapters = ((await readContents(archive, entry))?.entries ?? []).flatMap(({ title, target }) => {
            const firstPassage = targets.get(target) ?? targets.get(target.replace(/#[^#]*$/, '#'));
            return firstPassage === undefined ? [] : { title, firstPassage };
        });
        if (chapters.length > 0) return chapters;
    }
    return [];
}

function titleAt(passage: Passage | undefined): string {
    return passage?.role === 'heading' ? oneLine(passage.text) : '';
}

function isComic(passages: Passage[], picturePages: number, pages: number): boolean {
    if (picturePages < pages * COMIC.minPictureShare) return false;
    const words = passages.reduce((sum, passage) => sum + countWords(passage.text), 0);
    return words <= Math.min(COMIC.maxWords, picturePages * COMIC.maxWordsAPicture);
}
