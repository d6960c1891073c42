import { execFileSync } from 'node:child_process';

import { countWords } from '@facing/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildFb2, zipOf } from '../fixtures';
import { blocksOf, open, textsOf } from './support';

const encode = (text: string, encoding: string) => new Uint8Array(execFileSync('iconv', ['-f', 'UTF-8', '-t', encoding], { input: text }));
const titlesOf = async (text: string) => (await open(text)).summary.chapters.map(chapter => chapter.title);

const RUSSIAN = ['Глава 1', 'Поезд остановился на маленькой станции, и она вышла на пустую платформу.', '— Здесь всегда так тихо? — спросила она у сторожа.'];
const JAPANESE = [
    '第一章　朝',
    '駅に着いたとき、雨はもうやんでいた。彼女は傘をたたんで、ゆっくりと坂をのぼっていった。',
    '「おはようございます」と店の人が言った。',
];
const CHINESE = ['第一章 早晨', '火车在一个很小的车站停了下来，她一个人走到了站台上，看着远处的山。', '“这里一直都是这么安静的吗？”她问道。'];
const KOREAN = ['제1장 아침', '기차가 작은 역에 멈추자 그녀는 아무도 없는 승강장으로 내려갔다.', '여기는 언제나 이렇게 조용한가요? 그녀가 역무원에게 물었다.'];

describe('encodings', () => {
    it.each([
        ['WINDOWS-1251', RUSSIAN],
        ['KOI8-R', RUSSIAN.map(line => line.replaceAll('—', '-'))],
        ['SHIFT_JIS', JAPANESE],
        ['EUC-JP', JAPANESE],
        ['GBK', CHINESE],
        ['EUC-KR', KOREAN],
        ['WINDOWS-1252', ['Le café était déjà fermé quand elle est arrivée à la gare – “trop tard”, dit-elle.']],
    ])('reads TXT in %s', async (encoding, lines) => {
        expect(await textsOf(encode(lines.join('\r\n'), encoding))).toEqual(lines);
    });

    it.each(['UTF-8', 'UTF-16LE', 'UTF-16BE'])('reads %s with a byte-order mark and any line end', async encoding => {
        for (const lines of [RUSSIAN, JAPANESE, ['Plain words.', 'More words.']]) {
            for (const end of ['\n', '\r\n', '\r', '\r\r\n']) expect(await textsOf(encode(`\ufeff${lines.join(end)}${end}`, encoding))).toEqual(lines);
        }
    });

    it.each([
        'Hi',
        'да',
        'café',
        '猫',
        'ねこ',
        '네',
        'It’s here.',
        'Größe',
        '¿Qué?',
        '🙂 ok',
        '你好',
        'Die Kinder sind mit dem Hund in den Wald gegangen und erst spät wieder nach Hause gekommen.',
    ])('reads the pasted text %s', async text => {
        expect(await textsOf(text)).toEqual([text]);
    });

    it('reads UTF-8 whose first accent comes late', async () => {
        const lines = [...Array(3_000).fill('Nothing but plain letters here.'), 'At last a café.'];
        expect(await textsOf(lines.join('\n'))).toEqual(lines);
    });

    it('reads UTF-8 with a stray byte', async () => {
        expect(await textsOf(Uint8Array.from([...encode(`${RUSSIAN[1]}\n`, 'UTF-8'), 0xa0]))).toEqual([RUSSIAN[1], '\ufffd']);
    });

    it('names the cause for UTF-16 without a mark', async () => {
        await expect(open(encode(RUSSIAN[1], 'UTF-16LE'))).rejects.toThrow(/UTF-16/);
    });

    it.each([
        ['windows-1251', 'WINDOWS-1251', ''],
        ['KOI8-R', 'KOI8-R', ''],
        ['UTF-16', 'UTF-16LE', '\ufeff'],
        ['windows-1251', 'UTF-8', '\ufeff'],
        ['windows-1251', 'UTF-8', ''],
        ['UTF-16', 'UTF-8', ''],
    ])('reads FB2 declared as %s and saved as %s, also zipped', async (declared, encoding, mark) => {
        const book = buildFb2({ title: 'Станция', encoding: declared, chapters: [{ title: RUSSIAN[0], body: '<p>Поезд\nушёл.</p>' }] });
        const bytes = encode(mark + book.replaceAll('\n', '\r\n'), encoding);
        for (const file of [bytes, await zipOf({ book: bytes })]) {
            expect((await open(file)).summary).toMatchObject({ kind: 'fb2', title: 'Станция' });
            expect(await textsOf(file)).toEqual([RUSSIAN[0], 'Поезд ушёл.']);
        }
    });

    it('refuses an FB2 in an unknown encoding', async () => {
        await expect(open(buildFb2({ encoding: 'x-unheard-of', chapters: [] }))).rejects.toMatchObject({ code: 'ENCODING_UNKNOWN' });
    });
});

describe('paragraphs', () => {
    const word = fc.stringMatching(/^[a-z]{2,9}$/);
    const paragraph = (minLength: number) => fc.array(word, { minLength, maxLength: 120, size: 'max' }).map(words => `The ${words.join(' ')}.`);
    const wrap = (text: string, columns: number) => text.replace(new RegExp(`(.{1,${columns}})(?: |$)`, 'g'), '$1\n').trimEnd();

    it('keeps one paragraph a line, with or without blank lines', () =>
        fc.assert(
            fc.asyncProperty(fc.array(paragraph(1), { minLength: 1 }), fc.constantFrom('\n', '\n\n'), async (paragraphs, gap) => {
                expect(await textsOf(paragraphs.join(gap))).toEqual(paragraphs);
            }),
            { numRuns: 40 },
        ));

    it('rejoins wrapped lines, between blank lines or indents', () =>
        fc.assert(
            fc.asyncProperty(
                fc.array(paragraph(30), { minLength: 2 }),
                fc.integer({ min: 50, max: 100 }),
                fc.boolean(),
                async (paragraphs, columns, indented) => {
                    const text = indented
                        ? paragraphs.map(each => wrap(`   ${each}`, columns)).join('\n')
                        : paragraphs.map(each => wrap(each, columns)).join('\n\n');
                    expect(await textsOf(text)).toEqual(paragraphs);
                },
            ),
            { numRuns: 40 },
        ));

    it('rejoins wrapped Japanese without spaces', async () => {
        const text = JAPANESE[1].repeat(3);
        expect(await textsOf(`\u3000${text}`.replace(/.{25}/g, '$&\n').concat('\n').repeat(2))).toEqual([text, text]);
    });

    it('leaves verse and lists in their lines', async () => {
        const verse = ['The lamp is low upon the window sill', 'And all the boats are sleeping in the bay', 'The wind has gone to rest behind the hill'];
        expect(await textsOf(verse.join('\n'))).toEqual(verse);
        expect(await textsOf('eggs\nmilk\nbread')).toEqual(['eggs', 'milk', 'bread']);
    });

    it('lifts Japanese readings out, and leaves Chinese titles', async () => {
        const [japanese, chinese] = await blocksOf('あの｜小鳥遊《たかなし》さんは港《みなと》へ［＃「へ」に傍点］行った。\n他读过《山海经》这本书。');
        expect(japanese).toMatchObject({
            sourceText: 'あの小鳥遊さんは港へ行った。',
            readings: [
                { base: '小鳥遊', reading: 'たかなし' },
                { base: '港', reading: 'みなと' },
            ],
        });
        expect(chinese.sourceText).toBe('他读过《山海经》这本书。');
    });

    it('cuts a file that has lost its line ends at sentences', async () => {
        const text = 'The tide came in over the flats. '.repeat(2_000).trim();
        const pieces = await textsOf(text);
        expect(pieces.join(' ')).toBe(text);
        expect(pieces.every(piece => piece.length < 2_000 && piece.endsWith('.'))).toBe(true);
    });
});

describe('chapters and pages', () => {
    it.each([
        ['CHAPTER I. The Ferry', 'Chapter Twenty-One'],
        ['Глава первая', 'ЭПИЛОГ'],
        ['Розділ 1', 'Частина друга'],
        ['Capítulo 1: El puerto', 'Capítulo segundo'],
        ['Chapitre premier', 'Deuxième partie'],
        ['Erstes Kapitel', '2. Kapitel'],
        ['Capitolo IV', 'Hoofdstuk 5'],
        ['Rozdział 3', 'Kapitola 4'],
        ['Birinci Bölüm', 'Bab 2'],
        ['第一章 出発', '第12話'],
        ['第三回 渡口', '第一百零五章归来'],
        ['제1장 아침', '2화'],
        ['I', 'II'],
        ['一', '二'],
    ])('finds "%s" and "%s"', async (first, second) => {
        expect(await titlesOf([first, 'Words.', 'Words.', second, 'Words.', 'Words.'].join('\n\n'))).toEqual([first, second]);
    });

    it.each([
        'Part of me wanted to stay.',
        'Chapter 3 was the hardest to write.',
        'Book a table for two',
        'Часть денег пропала.',
        '第三回合他就输了，大家都很吃惊。',
        '1984',
    ])('does not take "%s" for a heading', async line => expect(await titlesOf(`Words.\n${line}\nWords.`)).toEqual(['']));

    it('passes over a contents list, and joins a part to its first chapter', async () => {
        const chapters = [1, 2, 3, 4].map(number => `Chapter ${number}`);
        const text = ['Contents', ...chapters, 'A note.', 'Part 1', ...chapters.flatMap(title => [title, 'Words.'])].join('\n');
        expect(await titlesOf(text)).toEqual(['', 'Part 1 · Chapter 1', ...chapters.slice(1)]);
    });

    const novel = (paragraphs: number) => `${'Word '.repeat(99)}end.\n`.repeat(paragraphs);

    it('cuts pages of about 300 words, and runs of them where there are no headings', async () => {
        const book = await open(novel(75));
        expect(book.summary).toMatchObject({ pageCount: 25, chapters: [{ firstPage: 0 }, { firstPage: 10 }, { firstPage: 20 }] });
        expect((await book.text(3))!.blocks.map(block => [block.order, countWords(block.sourceText)])).toEqual([
            [0, 100],
            [1, 100],
            [2, 100],
        ]);
    });

    it('gives a very long novel longer pages, and refuses what would still pass the limit', async () => {
        expect((await open(novel(7_000))).summary.pageCount).toBe(1_400);
        await expect(open('Chapter 1\nWords.\n'.repeat(2_001))).rejects.toMatchObject({ code: 'TOO_MANY_PAGES', details: { limit: 2_000 } });
    });
});
