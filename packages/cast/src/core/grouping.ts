import { type GlossaryTerm, REQUEST_LIMITS } from '@facing/contract';
import { formsOf } from '@facing/contract/names';

import { maxBy, pushTo } from './collections';
import { PERSON } from './evidence';
import { fitOf } from './fit';
import type { Character, PersonName, Profile } from './types';

/** No more namesakes than this are compared, which keeps grouping linear. */
const NAMESAKES = 24;
/** "The Colonel" is Colonel Hale if the chapter names him at least this often in proportion. */
const RANK_HOLDER_SHARE = 0.1;

/** A surname that is used alone less often than this is no further member of a known family. */
const FEWEST_OF_SURNAME = 3;

const wordsOf = ({ given, middle, family, lone }: PersonName): string[] => [given, middle, family, lone].filter(word => word !== undefined);

export function absorb(character: Character, form: Character): void {
    for (const name of form.names)
        if (character.names.length <= REQUEST_LIMITS.aliases && !character.names.some(({ text }) => text === name.text)) character.names.push(name);
    for (const mention of form.mentions) character.mentions.push(mention);
    for (const epithet of form.epithets) character.epithets.add(epithet);
    character.personhood += Math.max(0, form.personhood);
    character.evidence.male += form.evidence.male;
    character.evidence.female += form.evidence.female;
}

/** Full names go first, since they tie the short ones together; then given names, titled surnames and bare ones. */
function rankOf({ names: [name] }: Character): number {
    if (name.role) return 0;
    return wordsOf(name).length * 10 + (name.given ? 2 : 0) + (name.title ? 1 : 0);
}

/** Gathers the forms of each name into one character. The glossary's characters come first, mentioned or not. */
export function groupForms(forms: Character[], known: GlossaryTerm[], profile: Profile): Character[] {
    const characters: Character[] = [];
    const byWord = new Map<string, Character[]>();
    const byText = new Map<string, Character>();
    const keysOf = (name: PersonName): string[] => wordsOf(name).flatMap(word => [word, ...(profile.variantsOf?.(word) ?? [])]);
    const index = (character: Character, name: PersonName): void => {
        if (!byText.has(name.text)) byText.set(name.text, character);
        for (const key of [...keysOf(name), ...character.epithets]) {
            const namesakes = byWord.get(key) ?? [];
            if (namesakes.length < NAMESAKES && !namesakes.includes(character)) pushTo(byWord, key, character);
        }
    };

    for (const term of known) {
        const names = formsOf(term).map(text => ({ ...profile.parseName(text), text }));
        characters.push({ term, names, mentions: [], epithets: new Set(term.epithets), personhood: PERSON.enough, evidence: { male: 0, female: 0 } });
        byText.set(term.original, characters.at(-1)!);
    }
    for (const character of characters) for (const name of character.names) index(character, name);

    const unlisted: Character[] = [];
    for (const form of forms) {
        const listed = byText.get(form.names[0].text);
        if (listed) absorb(listed, form);
        else if (form.personhood >= -PERSON.hint || form.names[0].role) unlisted.push(form);
    }

    for (const form of unlisted.sort((a, b) => rankOf(b) - rankOf(a) || b.mentions.length - a.mentions.length)) {
        const [name] = form.names;
        const holdsRole = ({ epithets, mentions, term }: Character): boolean =>
            epithets.has(name.role!) && mentions.length + (term ? 1 : 0) >= RANK_HOLDER_SHARE * form.mentions.length;
        if (name.role && byWord.get(name.role)?.some(holdsRole)) continue;
        const namesakes = new Set(keysOf(name).flatMap(key => byWord.get(key) ?? []));
        const fits = [...namesakes].map(character => ({ character, fit: fitOf(form, character, profile) })).filter(({ fit }) => fit > 0);
        const owner = maxBy(fits, ({ character, fit }) => fit - 1 / (2 + character.mentions.length))?.character;
        const isStraySurname =
            form.mentions.length < FEWEST_OF_SURNAME && [...namesakes].some(({ names }) => name.lone && names.some(({ family }) => family === name.lone));
        if (owner) absorb(owner, form);
        else if (form.personhood >= PERSON.likely && !isStraySurname) characters.push(form);
        else continue;
        index(owner ?? form, name);
    }
    return characters;
}
