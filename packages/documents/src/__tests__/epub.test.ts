import { describe, expect, it } from 'vitest';

import { buildEpub, buildFb2, DOT_PNG, epubFiles, type EpubFixture, unzipText, zipOf } from '../fixtures';
import type { FlowingDocument } from '../model';
import { blocksOf, exported, open, shoutWithoutMarkers, styledTextsOf, textsOf } from './support';

const epubOf = (body: string, rest: Partial<EpubFixture> = {}) => buildEpub({ chapters: [{ title: '', body }], ...rest });
const chapterOf = async (epub: Promise<Uint8Array>) =>
    /<body>(.*)<\/body>/s.exec((await unzipText(await epub))['OPS/chapter-1.xhtml'])![1].replaceAll(' xml:lang="de"', '');
const NOTED = '<p id="p">Salt<sup><a id="ref" href="#note">1</a></sup> was dear.</p><aside id="note"><p><a href="#ref">↩</a> In winter.</p></aside>';

describe('reading an EPUB', () => {
    it('gives its title, language, chapters, headings and pictures', async () => {
        const chapters = [
            { title: 'One', body: '<p>First.</p><img src="./dot.png" alt=""/><img src="https://example.com/a.png" alt=""/>' },
            { title: 'Two', body: '<p>Second.</p>' },
        ];
        const book = (await open(await buildEpub({ title: 'Salt &amp; Smoke', language: 'en-GB', chapters }))) as FlowingDocument;
        expect(book.summary).toMatchObject({
            kind: 'epub',
            title: 'Salt & Smoke',
            languageTag: 'en-GB',
            chapters: [
                { title: 'One', firstPage: 0 },
                { title: 'Two', firstPage: 1 },
            ],
        });
        expect((await blocksOf(book)).map(block => block.figure ?? block.role)).toEqual(['heading', 'paragraph', 'OPS/dot.png', 'heading', 'paragraph']);
        expect([await book.resource('OPS/dot.png'), await book.cover(), await book.resource('missing')]).toEqual([DOT_PNG, DOT_PNG, null]);
    });

    it('finds chapters inside one file', async () => {
        const files = epubFiles({ chapters: [{ title: 'One', body: '<p>First.</p><h2><a id="b"/>Two</h2><p>Second.</p>' }] });
        files['OPS/nav.xhtml'] = (files['OPS/nav.xhtml'] as string).replace('</ol>', '<li><a href="Chapter%2D1.xhtml#b">Two</a></li></ol>');
        expect((await open(await zipOf(files))).summary.chapters).toEqual([
            { title: 'One', firstPage: 0 },
            { title: 'Two', firstPage: 1 },
        ]);
    });

    it('keeps readings and their brackets out of the text, and joins one-character spans', async () => {
        const [block] = await blocksOf(
            await epubOf(
                '<p><ruby><rb>小鳥遊</rb><rp>（</rp><rt>たかなし</rt><rp>）</rp></ruby>\n<span>さ</span><span class="x">ん</span>は<ruby>港<rt>みなと</rt></ruby>へ。</p>',
            ),
        );
        expect(block).toMatchObject({
            sourceText: '小鳥遊さんは港へ。',
            readings: [
                { base: '小鳥遊', reading: 'たかなし' },
                { base: '港', reading: 'みなと' },
            ],
        });
        expect(block.spans).toBeUndefined();
    });

    it.each([
        ['<p>A <em>very </em><em>old</em> <b>map</b>.</p>', ['A [italic:very old] [bold:map].']],
        ['<p>A <span class="slanted">thin</span> <span style="font-weight: 700">line</span>.</p>', ['A [italic:thin] [bold:line].']],
        ['<p><b>T</b>he har\u00adbour&nbsp;&mdash; <i>,</i> quiet.</p>', ['The harbour\u00a0— , quiet.']],
        ['<p>See <a href="x.xhtml">the whole <b>next</b> page</a>.</p>', ['See [link:the whole next page].']],
        ['<p><i>All of it.</i></p>', ['[italic:All of it.]']],
        [NOTED, ['Salt[note:] was dear.', 'In winter.']],
        ['<div>One.<br>Two,<br/>still two<br/><br/>Three</div>', ['One.', 'Two,\nstill two', 'Three']],
        ['<ul><li>Outer<ul><li>Inner</li></ul>tail</li></ul>', ['Outer', 'Inner', 'tail']],
        ['<p>Safe<script>alert(1)</script><style>p{}</style> <![CDATA[<b>&amp;]]><!-- no --></p>', ['Safe <b>&amp;']],
    ])('reads %s', async (body, expected) => {
        expect(await styledTextsOf(await epubOf(body, { css: '/* .x { font-weight: bold } */ @media all { span.slanted { font-style: italic } }' }))).toEqual(
            expected,
        );
    });

    it('opens a book of pictures as a comic, and an illustrated story as a book', async () => {
        const picture = { title: '', body: '<svg xmlns="http://www.w3.org/2000/svg"><image href="dot.png"/></svg>' };
        const withLast = async (body: string) => (await open(await buildEpub({ chapters: [picture, picture, picture, { title: 'End', body }] }))).summary;
        expect(await withLast('<p>Drawn in ink.</p>')).toMatchObject({ kind: 'comic', layout: 'fixed', pageCount: 3 });
        expect(await withLast(`<p>${'Word '.repeat(400)}</p>`)).toMatchObject({ kind: 'epub' });
    });

    it('tells DRM from font obfuscation', async () => {
        const encrypted = (algorithm: string, path: string) => {
            const data = `<EncryptionMethod Algorithm="${algorithm}"/><CipherData><CipherReference URI="${path}"/></CipherData>`;
            return epubOf('<p>Words.</p>', { files: { 'META-INF/encryption.xml': `<encryption><EncryptedData>${data}</EncryptedData></encryption>` } });
        };
        expect(await textsOf(await encrypted('http://www.idpf.org/2008/embedding', 'OPS/font'))).toEqual(['Words.']);
        await expect(open(await encrypted('http://www.w3.org/2001/04/xmlenc#aes128-cbc', 'OPS/chapter-1.xhtml'))).rejects.toMatchObject({
            code: 'FILE_PROTECTED',
        });
        await expect(open(await epubOf('', { files: { 'rights.xml': '<kdrm/>', 'OPS/chapter-1.xhtml': DOT_PNG } }))).rejects.toMatchObject({
            code: 'FILE_PROTECTED',
        });
    });
});

describe('rewriting an EPUB', () => {
    it('keeps a footnote linked both ways, also when the markers are lost', async () => {
        const note = '<aside id="note"><p><a href="#ref">↩</a> IN WINTER.</p></aside>';
        const mark = '<sup><a id="ref" href="#note">1</a></sup>';
        expect(await chapterOf(exported(await epubOf(NOTED), 'epub'))).toBe(`<p id="p">SALT${mark} WAS DEAR.</p>${note}`);
        expect(await chapterOf(exported(await epubOf(NOTED), 'epub', { translate: shoutWithoutMarkers }))).toBe(`<p id="p">SALT WAS DEAR.${mark}</p>${note}`);
    });

    it('keeps ids unique in a bilingual copy', async () => {
        const chapter = await chapterOf(exported(await epubOf(NOTED), 'epub', { content: 'bilingual' }));
        expect(chapter).toContain('was dear.</p><p>SALT<sup><a href="#note">1</a></sup> WAS DEAR.</p>');
        expect(chapter.match(/ id="\w+"/g)).toEqual([' id="p"', ' id="ref"', ' id="note"']);
    });

    it('keeps tables, pictures, links and link targets', async () => {
        const table = (cell: (text: string) => string) =>
            `<table><tr><td>${cell('a')}</td><td>${cell('b')}</td></tr><tr><td>${cell('c')}</td><td>4</td></tr></table>`;
        const book = await epubOf(`${table(text => text)}<p class="k">Go <img src="dot.png" alt=""/> <span id="t">to</span> <a href="#t">the top</a>.</p>`);
        expect(await chapterOf(exported(book, 'epub'))).toBe(
            `${table(text => text.toUpperCase())}<p class="k"><span id="t"/>GO <img src="dot.png" alt=""/> TO <a href="#t">THE TOP</a>.</p>`,
        );
        expect(await chapterOf(exported(book, 'epub', { content: 'bilingual' }))).toContain(table(text => `${text}<br/><span>${text.toUpperCase()}</span>`));
    });

    it('follows emphasis that moved, and leaves what has no translation', async () => {
        const translate = (marked: string) => (marked.includes('red') ? 'La casa <s1>roja</s1>.' : null);
        expect(await chapterOf(exported(await epubOf('<p>The <em>red</em> house.</p><p>Left <b>be</b>.</p>'), 'epub', { translate }))).toBe(
            '<p>La casa <em>roja</em>.</p><p>Left <b>be</b>.</p>',
        );
    });

    it('sets a vertical book in rows, in its new language, with translated contents', async () => {
        const css = 'html { -epub-writing-mode: vertical-rl; writing-mode: tb-rl } p { margin-left: 9em; padding: 1em 0 }';
        const book = await buildEpub({ language: 'ja', css, rightToLeftPages: true, chapters: [{ title: '朝', body: '<p>雨。</p>' }] });
        const files = await unzipText(await exported(book, 'epub', { targetLang: 'en', translate: text => (text === '朝' ? 'Morning' : 'Rain.') }));
        expect(Object.keys(files)[0]).toBe('mimetype');
        expect(files['OPS/style.css']).toBe(
            'html { -epub-writing-mode: horizontal-tb; writing-mode: horizontal-tb } p { margin-bottom: 9em; padding: 0 1em 0 1em }',
        );
        expect(files['OPS/package.opf']).toMatch(/<dc:language>en<.*page-progression-direction="ltr"/s);
        expect(files['OPS/nav.xhtml']).toContain('>Morning</a>');
        expect(files['OPS/chapter-1.xhtml']).not.toContain('"ja"');
    });
});

describe('FB2', () => {
    const body = `<p id="a">Salt<a l:href="#n1" type="note">[1]</a> was <emphasis>dear</emphasis>.</p><image l:href="#dot.png"/><empty-line/>
        <poem><stanza><v>A line</v></stanza></poem><table><tr><td>Cell</td></tr></table><section><title><p>Inner</p></title><p>Deep.</p></section>`;
    const book = buildFb2({ chapters: [{ title: 'One', body }], notes: ['In winter.'] });

    it('reads sections, verse, tables, notes and pictures', async () => {
        const opened = (await open(book)) as FlowingDocument;
        expect(await styledTextsOf(opened)).toEqual(['One', 'Salt[note:] was [italic:dear].', 'A line', 'Cell', 'Inner', 'Deep.', '1', 'In winter.']);
        expect(opened.summary.chapters.map(chapter => chapter.title)).toEqual(['One', 'Inner', '']);
        expect([await opened.resource('dot.png'), await opened.cover()]).toEqual([DOT_PNG, DOT_PNG]);
    });

    it('writes a bilingual copy with its notes, pictures and languages', async () => {
        const copy = await exported(book, 'fb2', { content: 'bilingual' });
        const xml = new TextDecoder().decode(copy);
        expect(xml).toContain('.</p><p>SALT<a l:href="#n1" type="note">[1]</a> WAS <emphasis>DEAR</emphasis>.</p><image l:href="#dot.png"/>');
        expect(xml).toMatch(/<lang>de<\/lang><src-lang>en<.*<v>A line<\/v><v>A LINE<\/v>.*<td>Cell \/ CELL<\/td>/s);
        expect(await ((await open(copy)) as FlowingDocument).cover()).toEqual(DOT_PNG);
    });
});
