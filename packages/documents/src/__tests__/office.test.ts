import { describe, expect, it } from 'vitest';

import { buildDocx, buildPptx, slideRun, slideShape, unzipText, wordParagraph, wordRun } from '../fixtures';
import { blocksOf, exported, open, shoutWithoutMarkers, styledTextsOf, textsOf } from './support';

const mark = (type: string) => `<w:r><w:fldChar w:fldCharType="${type}"/></w:r>`;
const field = (code: string, text: string) =>
    `${mark('begin')}<w:r><w:instrText> ${code} </w:instrText></w:r>${mark('separate')}${wordRun(text)}${mark('end')}`;
const box = `<w:txbxContent>${wordParagraph(wordRun('In a box'))}</w:txbxContent>`;
const bodyOf = async (docx: Promise<Uint8Array>) => (await unzipText(await docx))['word/document.xml'];

const docx = await buildDocx({
    header: 'At the top',
    footer: 'At the foot',
    footnotes: ['A remark.'],
    body: [
        wordParagraph(`<w:bookmarkStart w:id="1" w:name="top"/>${wordRun('Tides')}<w:bookmarkEnd w:id="1"/>`, 'Heading1'),
        wordParagraph(
            `${wordRun('The har')}<w:proofErr w:type="spellStart"/>${wordRun('bour is ', '<w:b w:val="0"/><w:lang w:val="en-GB"/>')}${wordRun('deep', '<w:b/>')}` +
                `<w:r><w:footnoteReference w:id="1"/></w:r><w:del><w:r><w:delText>gone</w:delText></w:r></w:del><w:ins>${wordRun(' today.')}</w:ins>`,
        ),
        wordParagraph(
            `${wordRun('See ')}<w:hyperlink r:id="link">${wordRun('the ')}${wordRun('chart')}</w:hyperlink>${wordRun(' or ')}${field('HYPERLINK "https://example.com/"', 'the log')}`,
        ),
        `<w:tbl><w:tr><w:tc><w:tcPr/>${wordParagraph(wordRun('In a cell'))}</w:tc></w:tr></w:tbl>`,
        wordParagraph(
            `<w:r><mc:AlternateContent><mc:Choice Requires="wps"><w:drawing><a:blip r:embed="dot"/><wps:txbx>${box}</wps:txbx></w:drawing></mc:Choice>` +
                `<mc:Fallback><w:pict><v:textbox>${box}</v:textbox></w:pict></mc:Fallback></mc:AlternateContent></w:r>`,
        ),
        wordParagraph(wordRun('Winds'), 'Heading1'),
        wordParagraph(`${wordRun('1.')}<w:r><w:tab/></w:r>${wordRun('Gales')}<w:r><w:tab/></w:r>${field('PAGEREF top', '7')}`),
    ].join(''),
});
const PASSAGES = [
    'Tides',
    'The harbour is [bold:deep][note:] today.',
    'A remark.',
    'See [link:the chart] or [link:the log]',
    'In a cell',
    'In a box',
    'Winds',
    '1.\tGales',
    'At the top',
    'At the foot',
];
const shouted = (passages: string[]) => passages.map(text => text.toUpperCase().replace(/\[\w+:/g, style => style.toLowerCase()));

describe('docx', () => {
    it('reads split runs as one passage, and notes, tables, text boxes, headers and footers as text', async () => {
        expect(await styledTextsOf(docx)).toEqual(PASSAGES);
        expect((await open(docx)).summary.chapters.map(chapter => chapter.title)).toEqual(['Tides', 'Winds']);
        expect((await blocksOf(docx)).flatMap(block => block.figure ?? [])).toEqual(['word/dot.png']);
    });

    it('translates all of them, and keeps emphasis, links and notes', async () => {
        const copy = exported(docx, 'docx');
        expect(await styledTextsOf(await copy)).toEqual(shouted(PASSAGES));
        expect((await bodyOf(copy)).match(/in a box/gi)).toEqual(['IN A BOX', 'IN A BOX']);
        expect(await bodyOf(copy)).toContain('<w:rPr><w:b/><w:lang w:val="de"/></w:rPr><w:t xml:space="preserve">DEEP<');
    });

    it.each(['translated', 'bilingual'] as const)('keeps fields whole and marks single in a %s copy, even without markers', async content => {
        const body = await bodyOf(exported(docx, 'docx', { content, translate: marked => shoutWithoutMarkers(marked).replace('\t', ' ') }));
        expect([...body.matchAll(/fldCharType="(\w+)"/g)].map(match => match[1]).join(' ')).toMatch(/^(?:begin separate end ?){2,4}$/);
        for (const single of ['footnoteReference', 'bookmarkStart', 'bookmarkEnd', 'w:drawing>.*?</w:drawing'])
            expect(body.match(new RegExp(single, 'g'))).toHaveLength(1);
        expect(body).toMatch(/<w:tab\/><\/w:r><w:r><w:rPr><w:lang w:val="de"\/><\/w:rPr><w:t xml:space="preserve">GALES/);
    });

    it('adds no list numbers in a bilingual copy', async () => {
        const list = await buildDocx({
            body: `<w:p><w:pPr><w:numPr><w:numId w:val="1"/></w:numPr></w:pPr>${wordRun('Item')}</w:p>${wordParagraph(wordRun('Prose'))}`,
        });
        expect(await textsOf(await exported(list, 'docx', { content: 'bilingual' }))).toEqual(['Item\nITEM', 'Prose', 'PROSE']);
    });

    it('counts a figure once in a bilingual copy, and breaks the page after the translation', async () => {
        const caption = await buildDocx({ body: wordParagraph(`${wordRun('Map ')}${field('SEQ Figure', '1')}<w:r><w:br w:type="page"/></w:r>`) });
        const body = await bodyOf(exported(caption, 'docx', { content: 'bilingual' }));
        expect(body.match(/SEQ|MAP|"page"/g)).toEqual(['SEQ', 'MAP', '"page"']);
    });

    it('keeps the spaces around page numbers', async () => {
        const footer = await buildDocx({ body: wordParagraph(`${wordRun('Page ')}${field('PAGE', '2')}${wordRun(' of ')}${field('NUMPAGES', '9')}`) });
        expect([...(await bodyOf(exported(footer, 'docx'))).matchAll(/<w:t [^>]*>([^<]*)/g)].map(match => match[1]).join('')).toBe('PAGE 2 OF 9');
    });

    it('lifts ruby out, and sets vertical text in rows', async () => {
        const ruby = `<w:r><w:ruby><w:rubyPr/><w:rt>${wordRun('みなと')}</w:rt><w:rubyBase>${wordRun('港')}</w:rubyBase></w:ruby></w:r>`;
        const vertical = await buildDocx({ body: `<w:p><w:pPr><w:sectPr><w:textDirection w:val="tbRl"/></w:sectPr></w:pPr>${ruby}${wordRun('へ')}</w:p>` });
        expect(await blocksOf(vertical)).toMatchObject([{ sourceText: '港へ', readings: [{ base: '港', reading: 'みなと' }] }]);
        expect(await bodyOf(exported(vertical, 'docx', { translate: () => 'To port' }))).not.toMatch(/textDirection|ruby/);
    });
});

describe('pptx', async () => {
    const sentence = slideShape(
        `${slideRun('The har', 'lang="en-US"')}${slideRun('bour is ', 'dirty="0"')}${slideRun('deep', 'b="1"')}<a:br/>${slideRun('today')}`,
    );
    const table = `<p:graphicFrame><a:tbl><a:tr><a:tc><a:txBody><a:p>${slideRun('In a cell')}</a:p></a:txBody></a:tc></a:tr></a:tbl></p:graphicFrame>`;
    const pptx = await buildPptx([
        { shapes: sentence + slideShape(slideRun('Tides'), 'title'), notes: 'Speak slowly.' },
        { shapes: `<p:grpSp><p:grpSp>${slideShape(slideRun('In a group'))}</p:grpSp></p:grpSp>${table}` },
    ]);
    const passages = ['Tides', 'The harbour is [bold:deep]\ntoday', 'Speak slowly.', 'In a group', 'In a cell'];

    it('reads slides in their order, with groups, tables and speaker notes', async () => {
        expect(await styledTextsOf(pptx)).toEqual(passages);
        expect((await open(pptx)).summary.chapters).toEqual([
            { title: 'Tides', firstPage: 0 },
            { title: 'In a group', firstPage: 1 },
        ]);
    });

    it('translates all of them and keeps bold', async () => {
        expect(await styledTextsOf(await exported(pptx, 'pptx'))).toEqual(shouted(passages));
    });

    it('shrinks text that doubles, and keeps the order that the schema wants', async () => {
        const slide = (await unzipText(await exported(pptx, 'pptx', { content: 'bilingual' })))['ppt/slide2.xml'];
        expect(slide).toMatch(
            /<a:normAutofit fontScale="60000"\/>.*Tides<\/a:t><\/a:r><a:br\/><a:r><a:rPr lang="de"\/><a:t>TIDES<\/a:t><\/a:r><a:endParaRPr\/>/,
        );
    });
});
