import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import fc from 'fast-check';
import { XMLValidator } from 'fast-xml-parser';
import { afterAll, describe, expect, it } from 'vitest';

import { writeMarkdown } from '../export/plain';
import { buildDocx, buildEpub, buildFb2, buildPptx, slideRun, slideShape, unzipText, wordParagraph, wordRun } from '../fixtures';
import { blocksOf, exported, open, shout, shoutWithoutMarkers, styledTextsOf, textsOf } from './support';

const BOOKS = {
    epub: await buildEpub({ chapters: [{ title: '', body: '<p>Words.</p>' }] }),
    fb2: buildFb2({ chapters: [{ title: '', body: '<p>Words.</p>' }] }),
    docx: await buildDocx({ body: wordParagraph(wordRun('Words.')) }),
    pptx: await buildPptx([{ shapes: slideShape(slideRun('Words.')) }]),
    txt: 'Words.',
};
const EPUBCHECK = '/usr/share/java/epubcheck.jar';
const KINDS = ['epub', 'fb2', 'docx', 'pptx', 'txt'] as const;
const decode = (bytes: Uint8Array) => new TextDecoder().decode(bytes);
const folder = mkdtempSync(join(tmpdir(), 'exports-'));
afterAll(() => rmSync(folder, { recursive: true }));

function saved(name: string, bytes: Uint8Array) {
    writeFileSync(join(folder, name), bytes);
    return join(folder, name);
}

describe('text stays text', () => {
    it.each(KINDS)('in every export of %s', async kind => {
        const translate = () => 'A <b>& ]]> &amp; "x" $& </w:t>\u0000\u000b\u001b z';
        for (const format of new Set([kind, 'epub', 'txt'] as const)) {
            expect(await textsOf(await exported(BOOKS[kind], format, { translate }))).toEqual(['A <b>& ]]> &amp; "x" $& </w:t> z']);
        }
    });

    it('in Markdown, as pandoc reads it', async () => {
        const texts = ['# <b>& *a* _b_ [c](d) `e` \\ ~f~ $g$', '- item', '1. first', '> quote', '| a | b |', '<script>x</script>', '+ &amp;'];
        const markdown = writeMarkdown([texts.map(text => ({ role: 'paragraph', renderings: [{ text, spans: [], isTranslation: false }] }))]);
        expect(execFileSync('pandoc', ['-f', 'gfm', '-t', 'html', '--wrap=none'], { input: markdown }).toString().trim().split('\n')).toEqual(
            texts.map(text => `<p>${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;')}</p>`),
        );
    });
});

describe('exportDocument', () => {
    it('writes any book as TXT, with a translation under its source', async () => {
        const translate = (text: string) => (text === 'One.' ? 'Eins.' : null);
        const written = (content: 'translated' | 'bilingual' | 'recognized') => exported('One.\nTwo.', 'txt', { content, translate }).then(decode);
        expect(await Promise.all([written('translated'), written('bilingual'), written('recognized')])).toEqual([
            'Eins.\n\nTwo.\n',
            'One.\nEins.\n\nTwo.\n',
            'One.\n\nTwo.\n',
        ]);
    });

    it('refuses a format that the kind does not have, and stops when cancelled', async () => {
        await expect(exported(BOOKS.txt, 'docx')).rejects.toMatchObject({ code: 'EXPORT_UNSUPPORTED' });
        for (const kind of KINDS) await expect(exported(BOOKS[kind], kind, { signal: AbortSignal.abort() })).rejects.toMatchObject({ code: 'CANCELLED' });
    });

    it('never touches the original', async () => {
        const before = BOOKS.docx.slice();
        await exported(BOOKS.docx, 'docx');
        expect(BOOKS.docx).toEqual(before);
    });

    it('keeps any nesting of inline markup well formed, with every id once', () => {
        const { inline } = fc.letrec<{ inline: string; wrapped: string }>(tie => ({
            inline: fc
                .array(
                    fc.oneof(
                        { maxDepth: 4 },
                        fc.constantFrom('ab', ' cd ', '港', ', ', '<br/>', '<img src="dot.png"/>', '<a id="@"/>', '<sup><a id="@" href="#n">1</a></sup>'),
                        tie('wrapped'),
                    ),
                    { maxLength: 4 },
                )
                .map(parts => parts.join('')),
            wrapped: fc
                .tuple(fc.constantFrom('i', 'b', 'span id="@"', 'em id="@"', 'a href="x"'), tie('inline'))
                .map(([tag, inner]) => `<${tag}>${inner}</${tag.split(' ')[0]}>`),
        }));
        const idsIn = (markup: string) => (markup.match(/ id="\w+"/g) ?? []).sort();
        return fc.assert(
            fc.asyncProperty(
                inline,
                fc.constantFrom('translated', 'bilingual'),
                fc.constantFrom(shout, shoutWithoutMarkers),
                async (markup, content, translate) => {
                    let count = 0;
                    const body = `<p>Go ${markup.replaceAll('@', () => `i${count++}`)}</p>`;
                    const book = await buildEpub({ chapters: [{ title: '', body }] });
                    for (const { sourceText, spans = [] } of await blocksOf(book)) {
                        const edges = [0, ...spans.flatMap(span => [span.start, span.end]), sourceText.length];
                        expect(edges).toEqual(edges.toSorted((a, b) => a - b));
                    }
                    const chapter = (await unzipText(await exported(book, 'epub', { content, translate })))['OPS/chapter-1.xhtml'];
                    expect(XMLValidator.validate(chapter)).toBe(true);
                    expect(idsIn(chapter)).toEqual(idsIn(body));
                    expect(chapter.split('<img').length).toBe(body.split('<img').length);
                },
            ),
            { numRuns: 150 },
        );
    });
});

describe('independent readers', () => {
    const epubcheck = (bytes: Uint8Array) => execFileSync('java', ['-XX:TieredStopAtLevel=1', '-jar', EPUBCHECK, saved('book.epub', bytes)]).toString();

    it('epubcheck accepts a bilingual EPUB, and one made from another format', async () => {
        const body =
            '<p id="a">A <i>word</i><a epub:type="noteref" id="r" href="#a">1</a></p><figure><img src="dot.png" alt=""/><figcaption>A dot</figcaption></figure>';
        expect(epubcheck(await exported(await buildEpub({ chapters: [{ title: 'One', body }] }), 'epub', { content: 'bilingual' }))).toContain('0 errors');

        const converted = await exported(buildFb2({ chapters: [{ title: 'One', body: '<p>A <strong>word</strong></p><image l:href="#dot.png"/>' }] }), 'epub');
        expect(epubcheck(converted)).toContain('0 errors');
        expect(await styledTextsOf(converted)).toEqual(['ONE', 'A [bold:WORD]']);
        expect((await open(converted)).summary).toMatchObject({ title: 'Export <&>', languageTag: 'de', chapters: [{ title: 'ONE' }] });
    });

    it('LibreOffice shows both languages of a docx and a pptx', async () => {
        const files = await Promise.all(
            (['docx', 'pptx'] as const).map(async kind => saved(`${kind}.${kind}`, await exported(BOOKS[kind], kind, { content: 'bilingual' }))),
        );
        execFileSync('soffice', [`-env:UserInstallation=file://${folder}/profile`, '--headless', '--convert-to', 'pdf', '--outdir', folder, ...files], {
            stdio: 'ignore',
        });
        for (const kind of ['docx', 'pptx']) {
            expect(execFileSync('pdftotext', ['-', '-'], { input: readFileSync(join(folder, `${kind}.pdf`)) }).toString()).toMatch(/Words\.\s+WORDS\./);
        }
    });
});
