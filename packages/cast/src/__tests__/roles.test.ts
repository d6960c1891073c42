import { isRole } from '@facing/contract/names';
import { describe, expect, it } from 'vitest';

import { castOf, term } from './cast-of';

const FERRY = `"Is the river high?" asked Nora.
    "Very," said the ferryman. The ferryman scratched his chin.
    "Can we cross?"
    "Not today," the ferryman answered. The ferryman blamed himself.
    "Tomorrow, then?"
    "Perhaps."
    "At dawn?"
    "At noon."
    "And the fare?"
    "Two coins," said the ferryman.`;
const rolesIn = async (...args: Parameters<typeof castOf>) => (await castOf(...args)).names.filter(name => isRole(name)).map(name => name.original);

describe('somebody known by a role', () => {
    it('gets a row, a gender and lines once they keep speaking', async () => {
        const { genders, speakers, names } = await castOf('en', FERRY);
        expect(genders).toEqual({ Nora: 'female', ferryman: 'male' });
        expect(speakers.slice(4, 6)).toEqual(['Nora', 'ferryman']);
        expect(names.filter(name => isRole(name))).toMatchObject([{ original: 'ferryman', count: 5 }]);
    });

    it('gets none for a line or two, as a voice, or once dismissed', async () => {
        expect(await rolesIn('en', FERRY.split('\n').slice(0, 4).join('\n'))).toEqual([]);
        expect(await rolesIn('en', FERRY.replaceAll('ferryman', 'voice'))).toEqual([]);
        expect(await rolesIn('en', FERRY, { dismissed: ['ferryman'] })).toEqual([]);
    });

    it('gets none where a named character has the role', async () => {
        const { originals, speakers } = await castOf('en', `Captain Penhale stood by the boat.\n${FERRY.replaceAll('ferryman', 'captain')}`);
        expect([originals, speakers.at(-1)]).toEqual([['Nora', 'Penhale'], 'Penhale']);
    });

    it('is known again in a later chapter', async () => {
        const { names, speakers } = await castOf('en', '"Mind the rope," said the ferryman.', { known: [term('ferryman', { epithets: ['ferryman'] })] });
        expect([names, speakers]).toMatchObject([[{ original: 'ferryman', count: 1 }], ['ferryman']]);
    });

    it('is an ordinary word that takes an article, and no name that is also a word', async () => {
        const text =
            '"Sit," said the Heron.\n"No," said Rose.\n"Sit!" the Heron repeated.\n"Why?" asked Rose.\n"Hush," said the Duchess.\n"Now," said the Duchess.';
        expect((await rolesIn('en', text)).sort()).toEqual(['Duchess', 'Heron']);
    });

    it('does not become one after the reader has chosen its spelling', async () => {
        expect(await rolesIn('en', '"Sit," said the Heron.', { known: [term('Heron')] })).toEqual([]);
    });

    it('is found in Russian and Japanese', async () => {
        const russian = ['Высока вода', 'Высока', 'Переедем', 'Завтра', 'Утром', 'Днём', 'Дорого', 'Рубль', 'А дешевле', 'Нельзя']
            .map((line, at) => (at % 2 ? `— ${line}, — нехотя и хмуро ответил лодочник.` : `— ${line}? — спросила Нина.`))
            .join('\n');
        expect((await castOf('ru', russian)).genders).toEqual({ Нина: 'female', лодочник: 'male' });
        expect((await castOf('ru', russian.replaceAll('ответил лодочник', 'ответила врач'))).genders.врач).toBe('female');
        const japanese = '「渡れるかね」と旅人は言った。\n「無理です」と美咲は答えた。\n「明日はどうだ」と旅人は尋ねた。\n「では待とう」と旅人は言った。';
        expect(await rolesIn('ja', japanese)).toEqual(['旅人']);
    });
});
