import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { changesNumbers } from '../numbers';

describe('changed numbers', () => {
    it.each([
        ['5万円です', 'It is 50,000 yen.'],
        ['1万2000円', '¥12,000'],
        ['３億５０００万円', '350 million yen'],
        ['1만 5천 원', '15,000 won'],
        ['定食 八五〇円', 'Set meal 850 yen'],
        ['千二百円', 'twelve hundred yen'],
        ['Suppe 4,50 €', 'Soup €4.50'],
        ['Es kostet 1.200 Euro.', 'It costs 1,200 euros.'],
        ['Цена 1 200 руб.', 'Price: 1200 rubles'],
        ['$2.5 million', '250万ドル'],
        ['$3 billion', '3 Milliarden Dollar'],
        ['£125m', '1.25 亿英镑'],
        ['in the 1930s', '20 世纪 30 年代'],
        ['80元', 'NT$80'],
        ['15時に3人で', 'Three of us at 3 p.m.'],
        ['1000年前', 'A thousand years ago'],
        ['一緒に行こう', "Let's go at 5"],
        ['一元的な管理', 'Central management'],
    ])('accepts %s as %s', (source, answer) => expect(changesNumbers(source, answer)).toBe(false));

    it.each([
        ['5万円です', 'It is 5,000 yen.'],
        ['5万人', '5 million people'],
        ['ラーメン 800円', 'Ramen'],
        ['定食 八五〇円', 'Set meal 580 yen'],
        ['Suppe 4,50 €', 'Soup €450'],
        ['Pizza 12,50', 'Pizza 12.05'],
        ['$2.5 million', '2,5 Dollar'],
        ['Sie kostet 1,2 Millionen Euro.', 'It costs 1.2 million dollars.'],
        ['800円', '$800'],
        ['Gebaut 1887', 'Built in 1878'],
        ['餃子', 'Dumplings $5'],
    ])('refuses %s as %s', (source, answer) => expect(changesNumbers(source, answer)).toBe(true));

    it('accepts a price in any grouping, and no other value', () => {
        const locale = fc.constantFrom('en', 'de', 'fr', 'ru');
        fc.assert(
            fc.property(fc.integer({ min: 1, max: 1e9 }), locale, locale, (value, from, to) => {
                expect(changesNumbers(`${value.toLocaleString(from)} €`, `€${value.toLocaleString(to)}`)).toBe(false);
                expect(changesNumbers(`${value.toLocaleString(from)} €`, `€${value * 10 + 1}`)).toBe(true);
            }),
        );
    });
});
