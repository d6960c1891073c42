import type { LanguageCode } from '@facing/contract';
import { type Box, boxAround, sharedArea } from '@facing/engine/page';
import { createRecognizer, type Recognizer, type RecognizerHost } from '@facing/engine/recognition';
import type { Canvas } from '@napi-rs/canvas';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { openNodePacks } from '../../engine';
import { createNodeImaging } from '../../imaging';
import { testModelsFolder } from '../../test-models';
import { createNodeVision } from '..';
import { createSheet, curled, SANS, SERIF, turned } from './drawing';

const imaging = createNodeImaging({ threads: 2 });
let host: RecognizerHost;
let recognizer: Recognizer;

beforeAll(async () => {
    const { files, packs } = await openNodePacks({ models: await testModelsFolder() });
    host = { vision: createNodeVision({ threads: 2 }), files, installed: () => packs.vision() };
    recognizer = createRecognizer(host);
});
afterAll(() => recognizer.release());

const pictureOf = (canvas: Canvas) => imaging.fromPixels({ width: canvas.width, height: canvas.height, data: canvas.data() });
const read = async (canvas: Canvas, language: LanguageCode | null) => (await recognizer.recognize(await pictureOf(canvas), { language })).blocks;
const textsOf = async (canvas: Canvas, language: LanguageCode | null) => (await read(canvas, language)).map(block => block.sourceText);
const holds = (outer: Box, inner: Box) => sharedArea(outer, inner) > 0.98 * inner.w * inner.h;

describe('manga', () => {
    it('reads small kana and punctuation the same both ways, and decides the direction for each block', async () => {
        const sentence = 'ちょっと待って、ジュースを買った。';
        const sheet = createSheet(800, 1100);
        sheet.columns([sentence], 650, 80, 28, { font: SERIF });
        sheet.rows([sentence], 60, 900, 28, { font: SERIF });
        expect(await read(sheet.canvas, 'ja')).toMatchObject([
            { sourceText: sentence, vertical: true },
            { sourceText: sentence, vertical: false },
        ]);
    });

    it('joins columns from the right without spaces, with their closing marks', async () => {
        const sheet = createSheet(800, 1100, '#909090');
        sheet.balloon([[400, 400, 120, 170]]);
        sheet.columns(['明日の朝は図書', '館へ行くから…', '早く起きてよー!!'], 440, 300, 26);
        expect(await read(sheet.canvas, 'ja')).toMatchObject([{ sourceText: '明日の朝は図書館へ行くから…早く起きてよー!!', role: 'bubble' }]);
    });

    it.each([SERIF, SANS])('reads a short column whose letters look like others when they lie on their side, in %s', async font => {
        const speeches = [['ここだ'], ['こ、ここ'], ['ここに', '置こう'], ['えへへ'], ['バカ']];
        const sheet = createSheet(800, 1100, '#909090');
        speeches.forEach((lines, index) => {
            sheet.balloon([[400, 120 + 210 * index, 80, 90]]);
            sheet.columns(lines, 400 + 16 * (lines.length - 1), 80 + 210 * index, 22, { font });
        });
        expect(await textsOf(sheet.canvas, 'ja')).toEqual(speeches.map(lines => lines.join('')));
    });

    it('finds balloons of thin letters or of marks alone, and takes no face for one', async () => {
        const speeches = ['明日また来ます', 'ノート', '……!!', '一人'];
        const sheet = createSheet(800, 1100, '#909090');
        speeches.forEach((text, index) => {
            sheet.balloon([[400, 120 + 210 * index, 50, 95]]);
            sheet.columns([text], 400, 120 + 210 * index - 9 * text.length, 18);
        });
        sheet.balloon([[400, 960, 50, 70]]);
        sheet.columns(['く'], 400, 950, 18);
        expect(await textsOf(sheet.canvas, 'ja')).toEqual(speeches);
    });

    it('keeps furigana out of the text, as a reading, and covers it', async () => {
        const sheet = createSheet(800, 1100);
        sheet.columns(['小鳥遊さんは', '今日も元気だ'], 400, 300, 32, { pitch: 1.7 });
        sheet.columns(['たかなし'], 426, 316, 16);
        const [block, ...rest] = await read(sheet.canvas, 'ja');
        expect(rest).toEqual([]);
        expect(block).toMatchObject({ sourceText: '小鳥遊さんは今日も元気だ', readings: [{ base: '小鳥遊', reading: 'たかなし' }] });
        expect(block.placement?.covers.some(cover => holds(boxAround(cover), { x: 421, y: 320, w: 10, h: 56 }))).toBe(true);
    });

    it('finishes two stacked panels on the right before a tall one on the left', async () => {
        const sheet = createSheet(800, 1100);
        sheet.panel(420, 40, 340, 490);
        sheet.panel(420, 560, 340, 500);
        sheet.panel(40, 40, 355, 1020);
        const speeches = [['最初の台詞', 600, 300] as const, ['二番目です', 600, 850] as const, ['最後になる', 220, 170] as const];
        for (const [text, x, y] of speeches) {
            sheet.balloon([[x, y, 60, 110]]);
            sheet.columns([text], x, y - 65, 26);
        }
        expect(await textsOf(sheet.canvas, 'ja')).toEqual(speeches.map(([text]) => text));
    });

    it('reads the right page of a spread before the left, though their rows line up', async () => {
        const sheet = createSheet(1600, 1100);
        const speeches = [
            ['最初の台詞', 840, 40] as const,
            ['二番目です', 840, 560] as const,
            ['三番目です', 40, 40] as const,
            ['最後になる', 40, 560] as const,
        ];
        for (const [text, x, y] of speeches) {
            sheet.panel(x, y, 720, 490);
            sheet.balloon([[x + 300, y + 240, 60, 110]]);
            sheet.columns([text], x + 300, y + 175, 26);
        }
        expect(await textsOf(sheet.canvas, 'ja')).toEqual(speeches.map(([text]) => text));
    });

    it.each(['ja', null] as const)('parts close columns on a strip with little text, with the language %s', async language => {
        const sheet = createSheet(850, 3700, 'black');
        sheet.balloon([[200, 1500, 60, 95]]);
        sheet.columns(['おかえり', 'どうしたの'], 213, 1440, 22, { font: SERIF, pitch: 1.15 });
        expect(await textsOf(sheet.canvas, language)).toEqual(['おかえりどうしたの']);
    });

    it('parts a joined balloon, and leaves the page number alone', async () => {
        const sheet = createSheet(800, 1100);
        sheet.panel(40, 40, 720, 960);
        sheet.balloon([
            [450, 300, 75, 120],
            [365, 400, 75, 120],
        ]);
        sheet.columns(['雨が降って', 'きたようだ'], 465, 235, 26);
        sheet.columns(['傘を持って', '出かけよう'], 385, 335, 26);
        sheet.rows(['42'], 390, 1040, 22);
        expect(await textsOf(sheet.canvas, 'ja')).toEqual(['雨が降ってきたようだ', '傘を持って出かけよう']);
    });

    it('places the translation in the width of a dark balloon, in its colours', async () => {
        const sheet = createSheet(800, 1100, '#d0d0d0');
        sheet.balloon([[400, 400, 170, 100]], '#203060');
        sheet.rows(['今夜は星が', 'よく見えますね。'], 400, 368, 26, { centred: true, colour: '#ffff00' });
        const [{ bbox, placement }] = await read(sheet.canvas, 'ja');
        expect(placement).toMatchObject({ background: '#203060', align: 'center', angle: 0 });
        expect(placement?.ink).toMatch(/^#[c-f].[c-f].[0-2].$/);
        expect(placement?.fontSize).toBeCloseTo(26, -0.8);
        expect(placement?.frames[0].w).toBeGreaterThan(bbox.w * 1.1);
        const { x, y, w, h } = placement!.frames[0];
        expect(Math.hypot(Math.max(400 - x, x + w - 400) / 170, Math.max(400 - y, y + h - 400) / 100)).toBeLessThan(1.02);
    });

    it('finds each balloon of a long strip once', async () => {
        const sheet = createSheet(800, 30_000, '#c0c0c0');
        const speeches = [...'一二三四五六七八九十'].map(number => [`第${number}章が`, '始まります']);
        speeches.forEach((lines, index) => {
            sheet.balloon([[400, 1400 + index * 2990, 90, 130]]);
            sheet.columns(lines, 417, 1340 + index * 2990, 24);
        });
        expect(await textsOf(sheet.canvas, 'ja')).toEqual(speeches.map(lines => lines.join('')));
    });
});

describe('pages and photos', () => {
    const lines = [
        'The ferry leaves the harbour every morning at',
        'seven, and passengers are asked to have their docu-',
        'ments ready before they step on board.',
    ];
    const paragraph = 'The ferry leaves the harbour every morning at seven, and passengers are asked to have their documents ready before they step on board.';
    const notice = () => {
        const sheet = createSheet(760, 420);
        sheet.rows(lines, 70, 160, 24);
        return sheet.canvas;
    };

    it('finds nothing on a blank page', async () => {
        expect(await read(createSheet(600, 800, '#f4efe2').canvas, null)).toEqual([]);
    });

    it.each([0, 7, 90, 180, 270])('reads a paragraph turned by %i degrees', async degrees => {
        const blocks = await read(turned(notice(), degrees), 'en');
        expect(blocks).toMatchObject([{ sourceText: paragraph, vertical: false }]);
        expect(Math.cos(((blocks[0].placement!.angle - degrees) * Math.PI) / 180)).toBeGreaterThan(0.999);
    });

    it('follows lines that curve', async () => {
        expect(await textsOf(curled(notice(), 70), 'en')).toEqual([paragraph]);
    });

    it('reads a heading, then each column in turn', async () => {
        const sheet = createSheet(1000, 400);
        const left = ['The northern path climbs through the pines', 'and reaches the old tower after two hours', 'of steady walking.'];
        const right = ['The southern path follows the river down', 'to the mill, where a small kitchen serves', 'soup until dusk.'];
        sheet.rows(['Two ways to spend a day in the valley'], 500, 40, 36, { centred: true });
        sheet.rows(left, 40, 130, 20);
        sheet.rows(right, 540, 130, 20);
        expect(await read(sheet.canvas, 'en')).toMatchObject([
            { role: 'heading' },
            { sourceText: left.join(' '), role: 'paragraph' },
            { sourceText: right.join(' ') },
        ]);
    });

    it('reads a dense page of small print', async () => {
        const text = '山の向こうに小さな村があり、人々は毎朝早く起きて畑を耕している。'.repeat(10);
        const sheet = createSheet(1500, 2100);
        sheet.rows(text.match(/.{1,40}/g)!, 200, 300, 18, { font: SERIF });
        expect(await textsOf(sheet.canvas, 'ja')).toEqual([text]);
    });

    it('keeps each dish and each price apart', async () => {
        const dishes = ['清炒白菜', '红烧牛肉面', '番茄鸡蛋汤', '糖醋鱼', '凉拌黄瓜'];
        const prices = ['12元', '28元', '16元', '45元', '10元'];
        const sheet = createSheet(600, 400);
        sheet.rows(dishes, 80, 80, 30);
        sheet.rows(prices, 330, 80, 30);
        const blocks = await read(sheet.canvas, 'zh');
        expect(blocks.map(block => block.sourceText)).toEqual(dishes.flatMap((dish, index) => [dish, prices[index]]));
        expect(blocks.map(block => block.placement?.align)).not.toContain('center');
    });

    it('starts a block at each dish in capitals, though its description fills the line', async () => {
        const dishes = [
            'GARDEN SOUP – with carrots, white beans, celery and a little fresh basil',
            'RIVER TROUT – grilled whole, with lemon butter, capers and new potatoes',
            'BAKED PEARS – served warm, with honey, walnuts and some whipped cream',
        ];
        const sheet = createSheet(1000, 600);
        sheet.rows(dishes, 40, 60, 22);
        sheet.rows(['Coffee', 'Green tea', 'Lemonade'], 40, 300, 22);
        sheet.rows(['$3.50', '$2.80', '$4.00'], 300, 300, 22);
        const texts = await textsOf(sheet.canvas, 'en');
        expect(texts.slice(0, 3).map(text => text.slice(0, 11))).toEqual(dishes.map(dish => dish.slice(0, 11)));
    });

    it('keeps the labels of a screen apart', async () => {
        const labels = ['Netzwerk', 'Verbundene Geräte', 'Benachrichtigungen', 'Speicher'];
        const sheet = createSheet(480, 500);
        sheet.rows(labels, 60, 100, 28);
        expect(await textsOf(sheet.canvas, 'de')).toEqual(labels);
    });
});

describe('languages and models', () => {
    const sign = (lines: string[]) => {
        const sheet = createSheet(640, 300);
        sheet.rows(lines, 40, 80, 28);
        return sheet.canvas;
    };

    it.each([[['오늘은 날씨가 아주 좋습니다', '우리 함께 공원에 갑시다']], [['Сегодня хорошая погода', 'Пойдём гулять в парк']]])(
        'asks for the language of %j',
        async lines => {
            await expect(read(sign(lines), null)).rejects.toMatchObject({ code: 'LANGUAGE_UNKNOWN' });
        },
    );

    it('reads an unnamed language that a recognizer knows', async () => {
        expect(await textsOf(sign(['出口は右側です。']), null)).toEqual(['出口は右側です。']);
    });

    it('goes on to the next recognizer when the first makes nothing of the page', async () => {
        const vision = (await host.installed())!;
        const [real] = vision.recognizers;
        // The same weights, with a dictionary that reads every character as a space.
        const blind = { ...real, scripts: [...real.scripts, 'korean' as const], modelPath: 'blind.onnx', dictionaryPath: 'blind.yml' };
        const dictionary = new TextEncoder().encode(`PostProcess:\n  character_dict:\n${"  - ' '\n".repeat(20_000)}`);
        const files = { read: async (path: string) => (path === 'blind.yml' ? dictionary : host.files.read(path === 'blind.onnx' ? real.modelPath : path)) };
        const chooser = createRecognizer({ ...host, files, installed: async () => ({ ...vision, recognizers: [blind, real] }) });
        const { blocks } = await chooser.recognize(await pictureOf(sign(['Please mind the step.'])), { language: null });
        await chooser.release();
        expect(blocks).toMatchObject([{ sourceText: 'Please mind the step.' }]);
    });

    it('names a missing pack and a damaged one', async () => {
        const picture = await pictureOf(sign(['Exit']));
        await expect(createRecognizer({ ...host, installed: async () => null }).recognize(picture, { language: 'ko' })).rejects.toMatchObject({
            code: 'PACK_MISSING',
            details: { language: 'ko' },
        });
        const damaged = createRecognizer({ ...host, files: { read: async path => (await host.files.read(path)).slice(0, 5000) } });
        await expect(damaged.recognize(picture, { language: 'en' })).rejects.toMatchObject({ code: 'PACK_DAMAGED' });
    });

    it('stops when cancelled, and reads again after a release', async () => {
        const [controller, picture] = [new AbortController(), await pictureOf(sign(['Please mind the step.']))];
        await expect(recognizer.recognize(picture, { language: 'en', signal: controller.signal, onProgress: () => controller.abort() })).rejects.toMatchObject({
            code: 'CANCELLED',
        });
        await recognizer.release();
        expect((await recognizer.recognize(picture, { language: 'en' })).blocks).toHaveLength(1);
    });
});
