import { randomUUID } from 'expo-crypto';
import { Fault, isFault, type LanguageCode, languageOfTag, stopIfCancelled } from '@facing/contract';
import type { DocumentSummary } from '@facing/documents/model';
import { DETECTION_CHARS, languageOfDetection } from '@facing/engine/detection';
import type { PageContent } from '@facing/engine/page';

import { desk, engine, files, type StoredFile } from '@/shared/device';
import { usePreferences } from '@/shared/preferences';

import { addDocument, discardFiles, type DocumentKind, folderOf, type LibraryDocument, LONGEST_TITLE, rememberPassword } from '@/entities/document';
import { allows, currentTier } from '@/entities/entitlement';
import { addEntry } from '@/entities/inbox-entry';

const NOVEL_KINDS: DocumentKind[] = ['epub', 'fb2', 'txt'];
/** A title page or a licence says little about the rest, so a book's language is judged where its prose begins. */
const PROSE_CHARS = 200;

/** A picker's or the system's file, or bytes made in the app. */
export type Incoming = { uri: string } | { bytes: Uint8Array };

export interface ImportRequest {
    /** The document's, where the caller has to know it beforehand. */
    id?: string;
    /** One file, or several pictures. */
    items: Incoming[];
    /** Used when the file states no title. */
    title: string;
    /** For a screenshot from the shortcut. */
    kind?: 'screen';
    signal?: AbortSignal;
    onProgress?: (fraction: number) => void;
    /** Null gives up. Without it, a protected PDF is refused. */
    askPassword?: (wasWrong: boolean) => Promise<string | null>;
}

export type Imported = Pick<LibraryDocument, 'id' | 'layout'>;

export function storeItem(item: Incoming, path: string): Promise<void> {
    return 'uri' in item ? files.copyIn(item.uri, path) : files.write(path, item.bytes);
}

/** Here, because a capture is known by its content, whichever way it came. The inbox opens it after a purchase. */
async function keepLockedCapture(id: string, file: StoredFile, title: string): Promise<never> {
    await desk.close(file);
    const entry = { key: id, documentId: id, sentAt: Date.now(), title, fileCount: 1 };
    await addEntry({ ...entry, kind: 'capture', waitsFor: 'plan' }, path => files.move(file.paths[0], path));
    throw new Fault('TIER_REQUIRED', 'Browser captures need a paid plan.');
}

async function inspect(file: StoredFile, askPassword: ImportRequest['askPassword']): Promise<DocumentSummary> {
    for (;;) {
        try {
            return await desk.inspect(file);
        } catch (error) {
            if (!askPassword || !isFault(error, 'PASSWORD_NEEDED', 'PASSWORD_WRONG')) throw error;
            const password = await askPassword(error.code === 'PASSWORD_WRONG');
            if (password === null) throw new Fault('CANCELLED', 'Cancelled.');
            file.password = password;
        }
    }
}

/** A book is stored whole at once, so that search covers it from the start. */
async function readBook(file: StoredFile, pageCount: number, { signal, onProgress }: ImportRequest): Promise<PageContent[]> {
    const pages: PageContent[] = [];
    for (let index = 0; index < pageCount; index++) {
        stopIfCancelled(signal);
        pages.push(await desk.readPage(file, index, { language: null }));
        onProgress?.(index / pageCount);
    }
    return pages;
}

/** Null leaves it to the first translation, which asks the user. */
async function languageOfBook(pages: PageContent[], stated: string | null): Promise<LanguageCode | null> {
    const texts = pages.flatMap(page => page.blocks.map(block => block.sourceText));
    const start = Math.max(
        0,
        texts.findIndex(text => text.length >= PROSE_CHARS),
    );
    try {
        return languageOfDetection(
            await engine.detect(
                texts
                    .slice(start, start + DETECTION_CHARS)
                    .join('\n')
                    .slice(0, DETECTION_CHARS),
            ),
        );
    } catch (error) {
        if (!isFault(error, 'LANGUAGE_UNKNOWN', 'LANGUAGE_UNSUPPORTED')) throw error;
        // Files often state their editor's language, so the tag only confirms a guess.
        const tagged = languageOfTag(stated ?? '');
        return tagged === error.details.language ? tagged : null;
    }
}

/** Makes a document of the files, or throws a Fault and leaves nothing behind but a capture that waits for a plan. */
export async function importFiles(request: ImportRequest): Promise<Imported> {
    const id = request.id ?? randomUUID();
    const filed = { id, filePath: folderOf(id), fileNames: request.items.map((_, index) => `source-${index}`) };
    const file: StoredFile = { folder: filed.filePath, paths: filed.fileNames.map(name => `${filed.filePath}/${name}`) };
    try {
        for (const [index, item] of request.items.entries()) {
            stopIfCancelled(request.signal);
            await storeItem(item, file.paths[index]);
        }
        const summary = await inspect(file, request.askPassword);
        const title = (summary.title?.trim() || request.title).slice(0, LONGEST_TITLE);
        if (request.kind === 'screen' && summary.kind !== 'image') throw new Fault('FILE_UNSUPPORTED', 'A screenshot must be a picture.');
        if (summary.capture && !allows(currentTier(), 'capture')) await keepLockedCapture(id, file, title);
        if (file.password) await rememberPassword(id, file.password);
        const isBook = summary.layout === 'flowing';
        const contents = isBook ? await readBook(file, summary.pageCount, request) : [];
        const kind = request.kind ?? summary.kind;
        const { targetLang, defaultEngine } = usePreferences.getState();
        const details = {
            kind,
            title,
            sourceLang: isBook ? await languageOfBook(contents, summary.languageTag) : null,
            targetLang,
            // A damaged cover is no reason to refuse the rest, but a lone picture is its own cover.
            thumbnailPath: await desk.thumbnail(file).catch(error => (summary.kind === 'image' ? Promise.reject(error) : null)),
            // A screenshot may show anything, so its text goes online only after a tap on its result.
            engine: kind === 'screen' ? 'local' : defaultEngine,
            glossaryEnabled: NOVEL_KINDS.includes(kind),
        };
        stopIfCancelled(request.signal);
        await addDocument({ ...filed, ...details }, summary, contents);
        return { id, layout: summary.layout };
    } catch (error) {
        await discardFiles(filed).catch(() => undefined);
        throw error;
    }
}
