import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { foundNameSchema, GENDERS, glossaryTermSchema } from '../../protocol';
import { foldNames, isEnforced, isRole, skipRow, spellingsOf, termOf } from '..';

const found = (original: string, more = {}) => foundNameSchema.parse({ original, gender: 'unknown', speakerHint: '', ...more });
const chapter = (index: number, dismissed: string[] = []) => ({ chapter: index, dst: 'en' as const, dismissed });
const rowOf = (original: string, more = {}) => foldNames([], [found(original, more)], chapter(0)).added[0];

describe('a role', () => {
    const role = rowOf('паромщик', { suggestedSpelling: 'Paromshchik', epithets: ['паромщик'] });

    it('starts on being translated, also after Skip, until it is given a spelling', () => {
        expect([isRole(role), role.spelling]).toEqual([true, 'keep']);
        expect(isEnforced(termOf(skipRow(role)), 'паромщик')).toBe(false);
        expect(isEnforced(termOf({ ...role, spelling: 'custom', customSpelling: 'Ferryman' }), 'паромщик')).toBe(true);
    });

    it('is still translated as the alias of a respelled name', () => {
        const term = termOf(
            rowOf('Глеб', { suggestedSpelling: 'Gleb', aliases: ['Доктор'], aliasSpellings: [{ alias: 'Доктор', spelling: 'Doktor' }], epithets: ['доктор'] }),
        );
        expect([isEnforced(term, 'Глеб'), isEnforced(term, 'Доктор')]).toEqual([true, false]);
    });
});

describe('folding names into a glossary', () => {
    it('starts on a transliteration only where the scripts differ, most frequent first', () => {
        const { added } = foldNames([], [found('Nora', { suggestedSpelling: 'Nora' }), found('リン', { suggestedSpelling: 'Rin', count: 5 })], chapter(0));
        expect(added).toMatchObject([
            { original: 'リン', spelling: 'custom', customSpelling: 'Rin', reviewed: false },
            { original: 'Nora', spelling: 'keep', customSpelling: null },
        ]);
    });

    it('settles an unknown gender later, and adds aliases and counts once a chapter', () => {
        const later = [found('Nora', { gender: 'female', aliases: ['Nora Vane'], count: 3 })];
        const { updated, added } = foldNames([{ ...skipRow(rowOf('Nora')), id: 7 }], later, chapter(1));
        expect(added).toEqual([]);
        expect(updated).toMatchObject([{ id: 7, gender: 'female', aliases: ['Nora Vane'], count: 4, reviewed: true }]);
        expect(foldNames(updated, later, chapter(1)).updated).toEqual([]);
    });

    it('never overwrites what the user chose', () => {
        fc.assert(
            fc.property(fc.constantFrom(...GENDERS), fc.constantFrom(...GENDERS), (gender, guess) => {
                const choice = { gender, genderChosen: true, spelling: 'custom' as const, customSpelling: 'Lynn' };
                const { rows } = foldNames([{ ...rowOf('リン'), ...choice }], [found('リン', { gender: guess, suggestedSpelling: 'Rin' })], chapter(1));
                expect(rows).toMatchObject([choice]);
            }),
        );
    });

    it('keeps a confirmed gender against a later guess', () => {
        expect(foldNames([rowOf('Nora', { gender: 'female' })], [found('Nora', { gender: 'male' })], chapter(1)).rows[0].gender).toBe('female');
    });

    it('leaves dismissed names out, and two people of one surname apart', () => {
        const names = [found('Mrs. Vane', { aliases: ['Vane', 'Madam'] }), found('Monday')];
        const { rows } = foldNames([rowOf('Mr. Vane', { aliases: ['Vane'] })], names, chapter(1, ['Monday', 'Madam']));
        expect(rows.map(row => [row.original, row.aliases])).toEqual([
            ['Mr. Vane', ['Vane']],
            ['Mrs. Vane', []],
        ]);
    });
});

describe('spellings of aliases', () => {
    const spell = (original: string, customSpelling: string, ...aliases: string[]) =>
        [...spellingsOf({ original, gender: 'unknown', spelling: 'custom', customSpelling, aliases }, form => form).values()].slice(1);

    it('gives each alias its part of the custom spelling, and never the full name', () => {
        expect(spell('Nora Vane', 'Zyx Qwil', 'Nora', 'Miss Vane', 'Nonie')).toEqual(['Zyx', 'Miss Qwil', 'Nonie']);
        expect(spell('Nora Vane', 'Vayne Norah', 'Nora', 'Vane')).toEqual(['Norah', 'Vayne']);
        expect(spell('Nora Vane', 'Zyx', 'Nonie', 'Vane', 'Nora', 'Miss Vane')).toEqual(['Nonie', 'Zyx', 'Nora', 'Miss Zyx']);
        expect(spell('Nora', 'Zyx', 'Nora Vane')).toEqual(['Zyx Vane']);
        expect(spell('Nora', '$& $1', 'Nora Vane')).toEqual(['$& $1 Vane']);
    });

    it('carries an edit of the full name into suggested aliases, but not into chosen ones', () => {
        const aliasSpellings = [
            { alias: '花子', spelling: 'Hanako' },
            { alias: '山本', spelling: 'Yamamoto' },
        ];
        const row = rowOf('山本花子', { suggestedSpelling: 'Yamamoto Hanako', aliases: ['花子', '山本'], aliasSpellings });
        const term = termOf({ ...row, customSpelling: 'Kako Yamamotto', aliasSpellings: [{ alias: '山本', spelling: 'Yama' }] });
        expect(glossaryTermSchema.parse(term).aliasSpellings?.map(({ spelling }) => spelling)).toEqual(['Kako', 'Yama']);
    });
});
