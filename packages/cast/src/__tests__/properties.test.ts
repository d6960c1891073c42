import { foundNameSchema, LANGUAGE_CODES } from '@facing/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findCast, transliterate } from '..';
import { castOf, term } from './cast-of';

const PIECES = [
    ...['"', '“', '”', '«', '»', '「', '」', "'", '— ', ', ', '. ', '。', '：', ' ', '(', '$&', '.*', '\\', '%', '\ud83d', '😀', '・', '·'],
    ...['Nora ', 'Mr. ', 'Dr. ', 'Quill', 'de ', 'said ', 'she ', 'I ', 'the Duchess ', 'constructor', '__proto__', 'Bey '],
    ...['Зотова ', 'сказал ', 'князь ', 'Ильич', '健太', 'さん', 'リン', 'は言った', '王', '太太', '陈默', '笑道', '서연', '이가 ', '최 부인'],
];
const prose = fc.array(fc.constantFrom(...PIECES), { maxLength: 24 }).map(pieces => pieces.join(''));
const name = fc.array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 3 }).map(pieces => pieces.join(''));
const language = fc.constantFrom(...LANGUAGE_CODES);

describe('any text', () => {
    it('gives valid rows, each once, and speakers who are rows', async () => {
        const request = fc.record({
            texts: fc.array(prose, { minLength: 1, maxLength: 6 }),
            context: fc.array(prose, { maxLength: 2 }),
            src: language,
            dst: language,
            known: fc.uniqueArray(name, { maxLength: 3 }).map(names => names.map(original => term(original))),
            dismissed: fc.array(fc.constantFrom('Nora', 'リン', '陈默', '서연'), { maxLength: 2 }),
        });
        await fc.assert(
            fc.asyncProperty(request, async request => {
                const { names, speakers } = await findCast(request);
                const originals = names.map(found => foundNameSchema.parse(found).original);
                const listed = request.known.map(({ original }) => original);
                expect(new Set(originals).size).toBe(originals.length);
                expect(speakers).toHaveLength(request.texts.length);
                expect(speakers.filter(speaker => speaker && !originals.includes(speaker))).toEqual([]);
                expect(
                    names.flatMap(found => [found.original, ...found.aliases]).filter(form => request.dismissed.includes(form) && !listed.includes(form)),
                ).toEqual([]);
            }),
            { numRuns: 600 },
        );
    });

    it('always has a spelling', async () => {
        await fc.assert(
            fc.asyncProperty(name, language, language, async (text, src, dst) => (await transliterate(text, src, dst)).length > 0),
            { numRuns: 600 },
        );
    });

    it('finds no new row in a chapter whose cast is known', async () => {
        const line = fc.constantFrom(
            '"Go," said Nora Quill.',
            '"No, Nora," said Mr. Ostler.',
            'Mrs. Ostler wept.',
            'Felix Ostler left.',
            '"Why?"',
            'Ostler shook his head.',
        );
        await fc.assert(
            fc.asyncProperty(fc.array(line, { minLength: 1, maxLength: 8 }), async lines => {
                const first = await castOf('en', lines.join('\n'));
                const known = first.names.map(({ original, aliases, gender }) => term(original, { aliases, gender }));
                expect((await castOf('en', lines.join('\n'), { known })).genders).toEqual(first.genders);
            }),
        );
    });

    it('copes with one huge paragraph', async () => {
        const { names } = await castOf('en', '"Go," said Nora. '.repeat(15_000));
        expect(names).toMatchObject([{ original: 'Nora', count: 15_000 }]);
    });
});
