// What the phone's JavaScript does with the pure packages. Node and Hermes must give the same results.
import { countWords, fromMarked, toMarked } from '@facing/contract';
import { createGlossaryMatcher } from '@facing/contract/names';
import { openDocument, readPage, sourceOf } from '@facing/documents';
import { exportDocument } from '@facing/documents/export';
import type { DocumentHost, ExportContent, ExportFormat, OpenDocument } from '@facing/documents/model';
import { detectLanguage } from '@facing/engine/detection';
import type { TranslatorEntry } from '@facing/engine/packs';
import type { PageContent, TranslatedBlock } from '@facing/engine/page';
import type { Completion, FileStore, Imaging, Picture, Tensor, TextModel, VisionRuntime } from '@facing/engine/ports';
import { createRecognizer } from '@facing/engine/recognition';
import { createTranslator } from '@facing/engine/translation';
import { type FontFace, typesetPage } from '@facing/engine/typesetting';

export interface Inputs {
    books: Record<string, Uint8Array>;
    page: { jpeg: Uint8Array; grey: Uint8Array; width: number; height: number };
    /** Two graphs and a dictionary. */
    packFiles: Record<'detector' | 'reader' | 'dictionary', Uint8Array>;
    translator: TranslatorEntry;
    fonts: Partial<Record<FontFace, Uint8Array>>;
}

export interface Models {
    vision(sideBySide: boolean, model: Uint8Array): Promise<(feeds: Record<string, Tensor>) => Promise<Record<string, Tensor>>>;
    complete(request: { prompt: string; maxTokens: number; stop: string[]; temperature?: number }): Promise<Completion>;
}

const LANGUAGES = { sourceLang: 'ja', targetLang: 'en' } as const;
const EXPORTS: Record<string, ExportFormat> = { epub: 'epub', fb2: 'fb2', docx: 'docx', pptx: 'pptx' };

/** Takes the nearest pixel. */
function greyPicture({ grey, width, height }: Inputs['page']): Picture {
    return {
        width,
        height,
        release: () => undefined,
        async sample(region, size) {
            const data = new Uint8Array(size.width * size.height * 4).fill(255);
            const [cos, sin] = [Math.cos, Math.sin].map(ratio => Math.round(ratio((region.angle * Math.PI) / 180) * 1e6) / 1e6);
            for (let at = 0; at < size.width * size.height; at++) {
                const across = (((at % size.width) + 0.5) / size.width - 0.5) * region.width;
                const down = ((Math.floor(at / size.width) + 0.5) / size.height - 0.5) * region.height;
                const x = Math.floor(region.centre.x + across * cos - down * sin + 1e-4);
                const y = Math.floor(region.centre.y + across * sin + down * cos + 1e-4);
                if (x >= 0 && x < width && y >= 0 && y < height) data[at * 4] = data[at * 4 + 1] = data[at * 4 + 2] = grey[y * width + x];
            }
            return { ...size, data };
        },
    };
}

const withTranslations = (page: PageContent): PageContent<TranslatedBlock> => ({
    ...page,
    blocks: page.blocks.map(block => ({ ...block, translatedText: `This is what passage ${block.order + 1} says, in a few more words.` })),
});

export function workloads(inputs: Inputs, models: Models): Record<string, () => Promise<unknown>> {
    const picture = greyPicture(inputs.page);
    const imaging: Imaging = { decode: async () => picture, fromPixels: async () => picture, encode: async () => inputs.page.jpeg };
    const host = { imaging } as DocumentHost;
    const fonts = { read: async (face: FontFace) => inputs.fonts[face]! };
    const open = (bytes: Uint8Array): Promise<OpenDocument> => openDocument({ sources: [sourceOf(bytes)] }, host);
    const copyOf = (document: OpenDocument, format: ExportFormat, content: ExportContent, page: (index: number) => Promise<PageContent>): Promise<Uint8Array> =>
        exportDocument(
            document,
            { format, content, title: 'Copy', ...LANGUAGES, page: async index => withTranslations(await page(index)) },
            { imaging, fonts },
        );

    const vision: VisionRuntime = {
        threads: 2,
        open: async (model, { sideBySide = false } = {}) => ({
            inputNames: [],
            outputNames: [],
            run: await models.vision(sideBySide, model as Uint8Array),
            release: async () => undefined,
        }),
    };
    const recognizer = createRecognizer({
        vision,
        files: { read: async path => inputs.packFiles[path as keyof Inputs['packFiles']] } as FileStore,
        installed: async () => ({
            detectorPath: 'detector',
            recognizers: [{ id: 'main', scripts: ['japanese', 'latin'], modelPath: 'reader', dictionaryPath: 'dictionary' }],
        }),
    });
    let recognized: Promise<PageContent> | undefined;
    const recognize = (): Promise<PageContent> => (recognized ??= recognizer.recognize(picture, { language: 'ja' }));

    const textModel: TextModel = {
        async complete({ prefix, items, stop, temperature }, onResult) {
            for (const [index, { prompt, maxTokens }] of items.entries())
                onResult(index, await models.complete({ prompt: prefix + prompt, maxTokens, stop, temperature }));
        },
        release: async () => undefined,
    };

    async function readAndRewrite(bytes: Uint8Array): Promise<unknown> {
        const book = await open(bytes);
        const page = (index: number): Promise<PageContent> => readPage(book, index, recognize);
        const copy = await open(await copyOf(book, EXPORTS[book.summary.kind] ?? 'epub', 'bilingual', page));
        return { summary: book.summary, first: await page(0), copy: await readPage(copy, 0, recognize) };
    }

    return {
        ...Object.fromEntries(Object.entries(inputs.books).map(([name, bytes]) => [`reads and rewrites ${name}`, () => readAndRewrite(bytes)])),
        'recognizes a page': recognize,
        'typesets a page': async () => typesetPage(withTranslations(await recognize()), LANGUAGES),
        'exports a page as PDF': async () =>
            String.fromCharCode(...(await copyOf(await open(inputs.page.jpeg), 'pdf', 'translated', recognize)).subarray(0, 5)),
        'detects languages': () =>
            Promise.all(['今日は雨が降っています。', 'Der Zug kommt heute zu spät.', 'Потяг сьогодні запізнюється.'].map(detectLanguage)),
        translates: () => createTranslator(textModel, inputs.translator).translate(['猫が好きです。', 'うどん 650円', '42'], 'ja', 'en'),
        'marks styles and matches names': async () => {
            const styled = { text: 'リンはリンゴを食べた。', spans: [{ id: 1, start: 0, end: 2, styles: ['bold' as const] }] };
            const matches = createGlossaryMatcher([{ original: 'リン' }], 'ja')(styled.text);
            return [countWords(styled.text), fromMarked(toMarked(styled), styled), matches];
        },
    };
}
