import '../../../../jest/app-modules';

import { foldNames, newRow, termOf } from '@facing/contract/names';

import { changeGlossary, loadGlossary } from '@/entities/glossary';

import { addText } from '../../../../jest/library';
import { affectedPassages } from '../lib/affected';
import { mergeRows } from '../lib/merge';
import { choiceOf, choiceSchema, withChoice } from '../model/choice';
import { changeOf, entrySchemaAmong, valuesOf } from '../model/entry-form';

const row = (original, more = {}) => ({ ...newRow({ original }, { chapter: 0, dst: 'es' }), reviewed: true, ...more });
const spelled = (original, customSpelling, more = {}) => row(original, { spelling: 'custom', customSpelling, ...more });
const found = (original, gender, aliases = []) => ({ original, gender, aliases, speakerHint: '', example: '', count: 1 });

describe('passages that an edit affects', () => {
    const passages = [
        { sourceText: 'Ann opened the door.', speaker: null },
        { sourceText: 'The coat was wet.', speaker: null },
        { sourceText: 'The Annual fair had begun, said Tom.', speaker: 'Tom' },
        { sourceText: '“I am tired.”', speaker: 'Ann' },
        { sourceText: 'Tom took Ann’s hat.', speaker: null },
    ];
    const affected = after => affectedPassages(passages, [row('Ann'), row('Tom')], after, 'en').map(passage => passages.indexOf(passage));

    it('are none when nothing changed', () => expect(affected([row('Ann', { count: 9 }), row('Tom')])).toEqual([]));
    it('are those with the whole name, for a spelling', () => expect(affected([spelled('Ann', 'Ana'), row('Tom')])).toEqual([0, 4]));
    it('include what the character says and what follows a mention, for a gender', () =>
        expect(affected([row('Ann', { gender: 'female' }), row('Tom')])).toEqual([0, 1, 3, 4]));
    it('are those with a removed name', () => expect(affected([row('Ann')])).toEqual([2, 4]));
});

it('keeps each form its own spelling in a merge', () => {
    const merged = mergeRows(row('Margaret Hale', { count: 4 }), spelled('Meg', 'Megui', { gender: 'female', count: 3 }));
    expect(merged.count).toBe(7);
    expect(termOf(merged)).toMatchObject({
        gender: 'female',
        customSpelling: 'Margaret Hale',
        aliases: ['Meg'],
        aliasSpellings: [{ alias: 'Meg', spelling: 'Megui' }],
    });
});

it("lets a later chapter settle an unknown gender, but never the user's choice", () => {
    const later = entry => foldNames([entry], [found('Kim', 'male')], { chapter: 1, dst: 'es' }).rows[0].gender;
    const decide = (entry, gender) => withChoice(entry, { ...choiceOf(entry), gender });
    expect(later(decide(row('Kim'), 'unknown'))).toBe('male');
    expect(later(decide(row('Kim'), 'female'))).toBe('female');
    expect(later(decide(row('Kim', { gender: 'female' }), 'unknown'))).toBe('unknown');
});

it('refuses an empty custom spelling, and a name that another entry has', () => {
    expect(choiceSchema.safeParse({ gender: 'male', spelling: 'custom', customSpelling: '  ' }).success).toBe(false);
    const schema = entrySchemaAmong([row('Thomas', { aliases: ['Tom'] })], row(''));
    expect(schema.safeParse(valuesOf(row('Tom'))).error.issues[0].message).toContain('Thomas');
    expect(schema.safeParse(valuesOf(row('Tim'))).success).toBe(true);
});

it('never proposes a removed name or form again, unless the user adds it back', async () => {
    const book = await addText(['Ein Satz.']);
    await changeGlossary(book.id, { save: [row('Harbour', { count: 2 }), row('Ann', { aliases: ['Annie', 'Nan'] })] });
    const [harbour, ann] = (await loadGlossary(book.id)).entries;
    await changeGlossary(book.id, { dismiss: [harbour] });
    await changeGlossary(book.id, changeOf(book, ann, [], { ...valuesOf(ann), forms: [{ alias: 'Annie', spelling: '' }] }));

    const { entries, dismissed } = await loadGlossary(book.id);
    const { rows } = foldNames(entries, [found('Harbour', 'unknown'), found('Ann', 'female', ['Nan'])], { chapter: 1, dst: 'es', dismissed });
    expect(rows.map(entry => [entry.original, entry.aliases])).toEqual([['Ann', ['Annie']]]);

    await changeGlossary(book.id, { save: [row('Harbour')] });
    expect((await loadGlossary(book.id)).dismissed).toEqual(['Nan']);
});
