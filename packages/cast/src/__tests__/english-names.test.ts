import { describe, expect, it } from 'vitest';

import { castOf, term } from './cast-of';

describe('names in English', () => {
    it('lists people, and no places or ordinary words', async () => {
        const { originals } = await castOf(
            'en',
            `Nora Quill lived in Portland, near Cedar Park. Annual reports bored her.
            Will you believe it? Hope was all she had on Monday, when Dorian knocked.`,
        );
        expect(originals).toEqual(['Dorian', 'Nora Quill']);
    });

    it('gathers the full name, the given name and a nickname in one row', async () => {
        const { aliases } = await castOf('en', `Margaret Ostler shut the gate. Margaret was late.\n"Wait, Maggie!" called Felix.`);
        expect(aliases['Margaret Ostler'].sort()).toEqual(['Maggie', 'Margaret']);
    });

    it('takes a clipped invented name for a nickname', async () => {
        const { aliases } = await castOf('en', `"It is late," said Torvane.\n"Go home, Torv," said Nora.`);
        expect(aliases.Torvane).toEqual(['Torv']);
    });

    it('keeps husband and wife apart, with their titles', async () => {
        const { genders, aliases } = await castOf('en', `Mr. Ostler carved while Mrs. Ostler poured. Ostler hated Sundays.`);
        expect(genders).toEqual({ 'Mr. Ostler': 'male', 'Mrs. Ostler': 'female' });
        expect(aliases['Mr. Ostler']).toEqual(['Ostler']);
    });

    it('drops a rank unless a relative shares the surname', async () => {
        expect((await castOf('en', 'Dr. Penhale came at noon.')).originals).toEqual(['Penhale']);
        expect((await castOf('en', 'Dr. Penhale came with Mrs. Penhale.')).originals).toEqual(['Dr. Penhale', 'Mrs. Penhale']);
    });

    it('does not take a wife for the husband whose name she bears', async () => {
        const { genders } = await castOf('en', 'Mrs. Felix Ostler called first. Felix Ostler stayed at home.');
        expect(genders).toEqual({ 'Mrs. Felix Ostler': 'female', 'Felix Ostler': 'male' });
    });

    it('keeps sisters apart', async () => {
        expect((await castOf('en', 'Nora Quill sang, and Clara Quill played.')).originals).toEqual(['Clara Quill', 'Nora Quill']);
    });

    it('lists a capitalised role that keeps speaking', async () => {
        const { genders } = await castOf('en', `"Sit," said the Duchess.\n"No," said Felix.\n"Sit!" the Duchess repeated.`);
        expect(genders.Duchess).toBe('female');
    });

    it('leaves out a passer-by of a long chapter', async () => {
        const weather = 'The rain kept falling on the roofs and the fields. '.repeat(80);
        const { originals } = await castOf('en', `${weather}\n"I saw Mr. Tull today," said Nora. Nora sighed.`);
        expect(originals).toEqual(['Nora']);
    });
});

describe('gender in English', () => {
    it('follows pronouns for a name that no list has', async () => {
        const { genders } = await castOf('en', `Torvane shook her head. Torvane had lost. She knew it.\nIxel cursed himself. Ixel dropped his sword.`);
        expect(genders).toEqual({ Torvane: 'female', Ixel: 'male' });
    });

    it('gives none on weak or mixed evidence', async () => {
        expect((await castOf('en', `"Go," said Torvane. He went.`)).genders).toEqual({ Torvane: 'unknown' });
        expect((await castOf('en', `"Go," said Felix. Felix shook her head. Felix blamed herself.`)).genders).toEqual({ Felix: 'unknown' });
    });
});

describe('with a glossary', () => {
    it('returns a known character under its entry, with the new alias', async () => {
        const { aliases } = await castOf('en', 'Nora Quill waved.', { known: [term('Nora')] });
        expect(aliases).toEqual({ Nora: ['Nora Quill'] });
    });

    it('settles an unknown gender and keeps a chosen one', async () => {
        const text = 'Torvane shook her head. Torvane blamed herself.';
        expect((await castOf('en', text, { known: [term('Torvane')] })).genders.Torvane).toBe('female');
        expect((await castOf('en', text, { known: [term('Torvane', { gender: 'male' })] })).genders.Torvane).toBe('male');
    });

    it('remembers that a married woman is also called by her surname', async () => {
        const [first] = (await castOf('en', 'Mrs. Nora Quill kept bees.')).names;
        const { originals } = await castOf('en', 'Mrs. Quill was stung.', { known: [term(first.original, { aliases: first.aliases })] });
        expect(originals).toEqual(['Nora Quill']);
    });

    it('never returns a dismissed name', async () => {
        const { originals, speakers } = await castOf('en', `"Go," said Felix.`, { dismissed: ['Felix'] });
        expect([originals, speakers]).toEqual([[], ['']]);
    });

    it('reads through the markers of emphasis, and shows none', async () => {
        const { names } = await castOf('en', '"<s1>Go</s1>," said <s2>Felix</s2>.');
        expect(names).toMatchObject([{ original: 'Felix', speakerHint: '"Go,"', example: '"Go," said Felix.' }]);
    });

    it('fills the review row', async () => {
        const { names } = await castOf('en', `Nora Quill carried the lamp down to the flooded cellar.\n"Mind the step," said Nora.`, { dst: 'ru' });
        expect(names).toMatchObject([
            {
                count: 2,
                example: 'Nora Quill carried the lamp down to the flooded cellar.',
                speakerHint: '"Mind the step,"',
                aliasSpellings: [{ alias: 'Nora', spelling: 'Нора' }],
            },
        ]);
    });
});
