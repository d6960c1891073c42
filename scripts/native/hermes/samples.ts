import { buildDocx, buildEpub, buildFb2, buildPptx, slideRun, slideShape, wordParagraph, wordRun } from '@facing/documents/fixtures';
import sharp from 'sharp';

import type { Inputs } from './workloads';

const PAGE = { width: 420, height: 520 };
const LETTER = 24;
/** "Глава 1", then "Поезд пришёл поздно вечером, и на станции никого не было.", in Windows-1251. */
const CYRILLIC_TXT = 'c3ebe0e2e020310a0acfeee5e7e420eff0e8f8b8eb20efeee7e4edee20e2e5f7e5f0eeec2c20e820ede020f1f2e0edf6e8e820ede8eaeee3ee20ede520e1fbebee2e0a';

function balloon(x: number, y: number, columns: string[]): string {
    const letters = columns.flatMap((column, across) =>
        Array.from(column, (letter, down) => `<text x="${x + LETTER * (0.15 - 1.3 * across)}" y="${y + LETTER * (down - 2)}">${letter}</text>`),
    );
    return `<ellipse cx="${x}" cy="${y}" rx="75" ry="115" fill="white" stroke="black" stroke-width="3"/>${letters.join('')}`;
}

export async function samplePage(): Promise<Inputs['page']> {
    const svg = `<svg width="${PAGE.width}" height="${PAGE.height}" font-family="Noto Sans CJK JP" font-size="${LETTER}">
        <rect width="100%" height="100%" fill="#bbb"/>${balloon(300, 140, ['今日は朝から', '雨が降るよ'])}${balloon(120, 370, ['傘を持って', '行きなさい'])}
    </svg>`;
    const drawn = sharp(Buffer.from(svg)).flatten();
    return { ...PAGE, jpeg: await drawn.clone().jpeg().toBuffer(), grey: await drawn.clone().extractChannel(0).raw().toBuffer() };
}

export async function sampleBooks(): Promise<Inputs['books']> {
    const chapters = [{ title: 'One', body: '<p>The <em>first</em> train left at dawn &amp; came back at noon.</p><p>Nobody saw it go.</p>' }];
    return {
        'an EPUB': await buildEpub({ chapters }),
        'an FB2': new TextEncoder().encode(buildFb2({ chapters: [{ title: 'One', body: '<p>The <emphasis>first</emphasis> train left.</p>' }] })),
        'a docx': await buildDocx({ body: wordParagraph(wordRun('The ') + wordRun('first', '<w:b/>') + wordRun(' train left.')) }),
        'a pptx': await buildPptx([{ shapes: slideShape(slideRun('The first train left.')) }]),
        'a Windows-1251 TXT': Buffer.from(CYRILLIC_TXT, 'hex'),
    };
}
