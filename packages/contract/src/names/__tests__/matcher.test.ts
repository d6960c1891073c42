import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { LanguageCode } from '../../languages';
import { createGlossaryMatcher, createNameMatcher } from '..';

function mark(language: LanguageCode, names: string[], text: string) {
    const matches = createNameMatcher(
        names.map(name => [name, name]),
        language,
    )(text);
    return matches.reduceRight((marked, { start, end }) => `${marked.slice(0, start)}[${marked.slice(start, end)}]${marked.slice(end)}`, text);
}

describe('name matching', () => {
    it.each<[LanguageCode, string, string]>([
        ['en', 'Ann', "The Annual fair bored [Ann], so [Ann]'s aunt and Joann took [ANN] to see Mary-Ann. A-[Ann]!"],
        ['en', 'Rose|Will|Don', "[Rose] rose. Will you tell [Will]? Don't, [Don]."],
        ['en', 'Mr. Hale|Mrs. Hale|Hale', '[Mr. Hale], [Mrs Hale] and young [Hale] met [Mr.\u00a0Hale].'],
        ['en', 'Ada May|May Lee Carver|Ada', '[Ada] [May Lee Carver]'],
        ['en', "O'Neil|Dare", "[O’Neil] and O'Dare"],
        ['fr', 'Zoé', "Le chat d'[Zoe\u0301]"],
        ['de', 'Greta', '[Gretas] Hund'],
        ['tr', 'Emre', "[Emre]'nin emri"],
        ['ru', 'Вера|Пётр|Павел|Лев', 'У [Веры] есть вера в [Петра], [Павла] и [Льва]. [Верина] мама. Веранда.'],
        ['ru', 'Ольга Сергеевна|Вязовский|Маша', 'С [Ольгой Сергеевной] и [Вязовским] ушла [Машина] сестра. Машина стоит.'],
        ['uk', 'Оксана|Петро', '[Оксано], дай [Петрові] книгу [Оксани].'],
        ['pl', 'Agnieszka|Marek', 'Dał [Agnieszce] list [Marka].'],
        ['cs', 'Karel|Jitka', '[Karle], řekni to [Jitce].'],
        ['ja', 'リン', '[リン]はリンゴとプリンを[リン]ちゃんに渡した。「[リン]ッ！」'],
        ['ja', '林|光', '[林]さんは森林で林檎を食べた。星が光る。[光]が笑う。'],
        ['ja', '太郎|山本 花子', '今日[太郎]君は金太郎の絵を[山本花子]先生に見せた。'],
        ['ja', 'りん', '[りん]はりんごときりんが好きで、私は[りん]ちゃんが好き。'],
        ['zh', '李明|平', '我看见[李明]走了，他很平安。[平]说好。'],
        ['ko', '민수|지은', '[민수]는 [지은]이에게 [민수] 씨와 [민수]씨의 민수용 물건, 난민수를 말했다. [지은]아!'],
    ])('%s: %s', (language, names, marked) => {
        expect(mark(language, names.split('|'), marked.replace(/[[\]]/g, ''))).toBe(marked);
    });

    it('takes names as text, never as patterns', () => {
        expect(mark('en', ['.*', '(A|B)+', '$&'], 'A then (A|B)+ then $& then x')).toBe('A then [(A|B)+] then [$&] then x');
    });

    it('prefers a listed form to the inflection of another', () => {
        const [match] = createGlossaryMatcher([{ original: 'Громов' }, { original: 'Громова' }], 'ru')('Громова ушла.');
        expect(match).toMatchObject({ form: 'Громова', inflected: false });
    });

    it('finds each of thousands of names', () => {
        const names = Array.from({ length: 3000 }, (_, index) => `Name${index}`);
        expect(
            createNameMatcher(
                names.map(name => [name, name]),
                'ru',
            )(names.join(', ')).map(match => match.owner),
        ).toEqual(names);
    });

    it('gives ordered matches that never overlap, for any names and text', () => {
        const words = fc
            .array(fc.constantFrom('Ан', 'а', 'A', 'b', ' ', '.', 'リン', '林', '수', '\\', '😀', '\u0301'), { maxLength: 12 })
            .map(parts => parts.join(''));
        fc.assert(
            fc.property(fc.array(words), words, fc.constantFrom<LanguageCode>('ru', 'ja', 'zh', 'ko', 'en'), (names, text, language) => {
                let end = 0;
                for (const match of createNameMatcher(
                    names.map(name => [name, 0]),
                    language,
                )(text + names.join(' '))) {
                    expect(match.start).toBeGreaterThanOrEqual(end);
                    expect(match.end).toBeGreaterThan(match.start);
                    end = match.end;
                }
            }),
        );
    });
});
