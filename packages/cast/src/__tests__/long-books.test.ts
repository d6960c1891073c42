import type { GlossaryTerm, LanguageCode } from '@facing/contract';
import { foldNames, type GlossaryRow, termOf } from '@facing/contract/names';
import { describe, expect, it } from 'vitest';

import { castOf, term } from './cast-of';

/** Reads chapters in turn, as the app does. */
async function read(src: LanguageCode, ...chapters: string[]) {
    let rows: GlossaryRow[] = [];
    let speakers: string[] = [];
    for (const [chapter, text] of chapters.entries()) {
        const cast = await castOf(src, text, { known: rows.map(termOf) });
        [rows, speakers] = [foldNames(rows, cast.names, { chapter, dst: 'en' }).rows, cast.speakers];
    }
    return {
        speakers,
        forms: rows.map(row => [row.original, ...row.aliases].sort().join(', ')).sort(),
        genders: Object.fromEntries(rows.map(row => [row.original, row.gender])),
    };
}

describe('gender', () => {
    it('is settled by two chapters that each only suggest it', async () => {
        const [first, second] = ['"Go," said Olvek.\nOlvek took his coat.', 'Olvek shut his eyes.'];
        expect((await read('en', first)).genders).toEqual({ Olvek: 'unknown' });
        expect((await read('en', first, second)).genders).toEqual({ Olvek: 'male' });
        expect((await read('en', first, 'Olvek shut her eyes.', second)).genders).toEqual({ Olvek: 'unknown' });
    });

    it('is not a woman’s for a surname that women bear as a given name', async () => {
        expect((await read('en', '"Aye," said Sheridan.')).genders).toEqual({ Sheridan: 'unknown' });
        expect((await read('en', 'Mr. Iris came in.', '"Aye," said Iris.')).forms).toEqual(['Iris, Mr. Iris']);
    });

    it('is not a woman’s for a man’s surname in the genitive', async () => {
        expect((await read('ru', 'Вечером пришёл отряд Зотова. Все ждали приказа Зотова.')).genders).toEqual({ Зотов: 'male' });
        expect((await read('ru', '— Иду, — сказала Зотова.')).genders).toEqual({ Зотова: 'female' });
    });
});

describe('one person has one row', () => {
    it.each<[LanguageCode, string, string, string]>([
        ['en', '"Go," said Torvane Quill.\n"No, Torv," said Nora.', '"Sit, Mr. Torv."', 'Mr. Torv, Torv, Torvane Quill'],
        ['en', 'Felix Quill bowed.', '"Yes, Mr. Felix. No, Master Felix."', 'Felix, Felix Quill'],
        ['ja', '山本花子が来た。花子は笑った。', '「山本さん、おはよう」\n花子は頷いた。', '山本, 山本花子, 花子'],
        ['en', 'Mr. Ostler bowed.', 'Professor Ostler lectured.', 'Mr. Ostler, Professor Ostler'],
        ['en', '"Go," said Brug.', '"Wait, Bruggy! Please, Bruggy," said Nora. Brug stopped.', 'Brug, Bruggy'],
        ['ru', '— Иду, — сказал Григорий.', 'Письмо отдали Григорью. Все говорили с Григорьем.', 'Григорий'],
        ['ru', '— Иду, — сказал Таврек.', 'Он позвал к себе Таврека и ушёл. Но Таврека отец очень любил.', 'Таврек'],
    ])('%s: %s %s', async (src, first, second, forms) => {
        expect((await read(src, first, second)).forms.filter(row => row !== 'Nora')).toEqual([forms]);
    });
});

describe('two people have two rows', () => {
    it.each<[LanguageCode, string[], string[]]>([
        ['en', ['Aunt Molly baked.', 'Mary came home. Mary was tired.'], ['Mary', 'Molly']],
        [
            'en',
            ['Nora Penhale sat down. Nora wept. Nora slept. Nora woke.\n"Go," said Penhale.\nPenhale left. Penhale came back.'],
            ['Nora, Nora Penhale', 'Penhale'],
        ],
        ['en', ['Margaret Ostler left for good.', '"Wait," said Peggy.'], ['Margaret Ostler', 'Peggy']],
        ['en', ['"Go," said the Heron.\n"No," said Nora.\n"Go," said the Heron.\n"Now," said the Heron.\nTo the Heron Nora bowed.'], ['Heron', 'Nora']],
        ['ru', ['— Иду, — сказал Зотов Крюкову.\nКрюков кивнул.'], ['Зотов', 'Крюков']],
        ['ru', ['— Иду, — сказал Глеб Степану.\nСтепан кивнул.'], ['Глеб', 'Степан']],
        ['ru', ['— Иду, — крикнула Нина Львовна Степану.\nСтепан кивнул.'], ['Нина Львовна', 'Степан']],
        ['ru', ['— Иду, — сказал Зотов.', 'Зотов встал. Вошла Нина Львовна Зотова.'], ['Зотов', 'Нина Львовна Зотова']],
        ['ru', ['Глеб Ильич молчал.', '— Где уж Глебу Зотову! — сказала Нина.\nЗотов молчал.'], ['Глеб Зотов, Зотов', 'Глеб Ильич', 'Нина']],
    ])('%s: %j', async (src, chapters, forms) => {
        expect((await read(src, ...chapters)).forms).toEqual(forms);
    });
});

describe('no row', () => {
    it('goes to a cry, a question’s first word or a building', async () => {
        const text = `"Hulloo! Who is there?" said Nora.\n"Hulloo, I say!"\n"Hulloo! Has Felix come?"\nThey met in Ostler Terrace. Felix waited.`;
        expect((await read('en', text)).forms).toEqual(['Felix', 'Nora']);
    });
});

describe('the narrator', () => {
    it('stays after naming themself once', async () => {
        const known: GlossaryTerm[] = [term('Felix', { epithets: ['I'] })];
        const { names } = await castOf('en', '"No," said I.\nShe told everybody that Felix had broken the jug, and I wept.', { known });
        expect(names[0].epithets).toEqual(['I']);
    });
});
