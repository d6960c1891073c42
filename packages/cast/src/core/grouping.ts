import type { GlossaryTerm } from '@facing/contract';
import { formsOf } from '@facing/contract/names';

import { maxBy, pushTo } from './collections';
import { differ, NOBLE, PERSON } from './evidence';
import { probableSex, provenSex } from './gender';
import type { Character, PersonName, Profile } from './types';

/** No more namesakes than this are compared, which keeps grouping linear. */
const NAMESAKES = 24;
/** Titles that a family's daughters and sons do not bear. */
const MARRIED = new Set(['mrs', 'lady']);

const wordsOf = ({ given, middle, family, lone }: PersonName): string[] => [given, middle, family, lone].filter(word => word !== undefined);
const narrated = ({ mentions }: Character): number => mentions.filter(({ part }) => !part.spoken).length;

/** "Ann told Annie" names two people. */
function meetInOneSentence(a: Character, b: Character): boolean {
    const sentences = new Set(a.mentions.filter(({ part }) => !part.spoken).map(({ part }) => part));
    return b.mentions.some(({ part }) => sentences.has(part));
}

/** A narrator keeps to one way of calling a person. */
function narratedSideBySide(a: Character, b: Character): boolean {
    return Math.min(narrated(a), narrated(b)) >= 3;
}

/** How well a form fits a character, or 0 when it is somebody else's. */
function fitOf(form: Character, character: Character, profile: Profile): number {
    const [name] = form.names;
    const { names } = character;
    const roots = (given: string): string[] => [given, ...(profile.variantsOf?.(given) ?? [])];
    const akin = (a?: string, b?: string): boolean =>
        a !== undefined && b !== undefined && (roots(a).includes(b) || roots(b).includes(a) || sharesOnlyRoot(a, b));
    const sharesOnlyRoot = (a: string, b: string): boolean => roots(a).length === 2 && roots(b).includes(roots(a)[1]);
    const clashes = (part: 'middle' | 'family' | 'title'): boolean =>
        names.some(other => differ(other[part], name[part])) && !names.some(other => other[part] === name[part]);

    if (differ(provenSex(form), provenSex(character)) || clashes('middle') || clashes('family') || clashes('title')) return 0;
    const givens = names.filter(other => other.given);
    if (name.given && givens.length && !givens.some(other => akin(other.given, name.given))) return 0;

    const first = name.given ?? name.lone;
    const sameFamily = names.some(other => name.family !== undefined && (other.family ?? other.lone) === name.family);
    // A narrator never drops the title of Sir Hugh, so plain Hugh is somebody else.
    const [noble, amongNobles] = [NOBLE.has(name.title ?? ''), names.some(other => NOBLE.has(other.title ?? ''))];
    if (noble !== amongNobles && first && !sameFamily && (noble ? character.term || narrated(character) : narrated(form))) return 0;
    if (first && names.some(other => (other.given ?? other.lone) === first)) return sameFamily ? 5 : 4;
    if (names.some(other => akin(other.given ?? other.lone, first))) return meetInOneSentence(form, character) || narratedSideBySide(form, character) ? 0 : 3;
    if (name.title && sameFamily && names.some(other => other.title === name.title) && !name.given)
        return name.title !== 'mrs' && narratedSideBySide(form, character) ? 0 : 4;
    if (name.middle && !name.given && names.some(other => other.middle === name.middle)) return 1;

    // What is left is a surname in common, and relatives share those.
    const bare = name.lone ?? (name.given || name.title ? undefined : name.family);
    if (bare) {
        if (!names.some(other => other.family === bare) || differ(probableSex(form), probableSex(character))) return 0;
        if (probableSex(character) !== 'female') return 2;
        return probableSex(form) === 'female' || !names.some(other => other.title) ? 1 : 0;
    }
    if (!sameFamily || differ(probableSex(form), probableSex(character)) || meetInOneSentence(form, character)) return 0;
    const titles = [name, ...names].flatMap(other => other.title ?? []);
    if (titles.some(title => MARRIED.has(title)) && !(name.title && names.some(other => other.title === name.title))) return 0;
    const [one, other] = [probableSex(form), probableSex(character)];
    if (titles.length && (one === 'female') !== (other === 'female')) return 0;
    return titles.length && givens.length + Number(Boolean(name.given)) > 0 && narratedSideBySide(form, character) ? 0 : 2;
}

function absorb(character: Character, form: Character): void {
    if (!character.names.some(name => name.text === form.names[0].text)) character.names.push(form.names[0]);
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
        else if (form.personhood >= 0 || form.names[0].role) unlisted.push(form);
    }

    for (const form of unlisted.sort((a, b) => rankOf(b) - rankOf(a) || b.mentions.length - a.mentions.length)) {
        const [name] = form.names;
        if (name.role && byWord.get(name.role)?.some(holder => holder.epithets.has(name.role!))) continue;
        const namesakes = new Set(keysOf(name).flatMap(key => byWord.get(key) ?? []));
        const fits = [...namesakes].map(character => ({ character, fit: fitOf(form, character, profile) })).filter(({ fit }) => fit > 0);
        const owner = maxBy(fits, ({ character, fit }) => fit - 1 / (2 + character.mentions.length))?.character;
        if (owner) absorb(owner, form);
        else if (form.personhood >= PERSON.likely) characters.push(form);
        else continue;
        index(owner ?? form, name);
    }
    return characters;
}
