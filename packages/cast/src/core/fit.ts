import { differ, ELDERS, GENDER, NOBLE } from './evidence';
import { probableSex, provenSex } from './gender';
import type { Character, PersonName, Profile } from './types';

/** How surely a form names a character, by what the two have in common. */
const FIT = { none: 0, patronymic: 1, womansSurname: 1, surname: 2, nickname: 3, titledSurname: 4, given: 5, fullName: 6 } as const;
/** Titles that a family's daughters and sons do not bear. */
const MARRIED = new Set(['mrs', 'lady']);
/** Ranks whose holders are called Mr. too. */
const CIVIL = new Set(['professor', 'squire', 'inspector', 'detective', 'judge']);
/** Such a nickname is made of the name itself, and so fits few people. */
const SHARES_A_CHARACTER = /\p{Script=Han}/u;
const NARRATED_OFTEN = 3;
/** With one patronymic, given names that begin alike are spellings of each other. */
const SAME_BEGINNING = 4;

export const narrated = (character?: Character): number => character?.mentions.filter(({ part }) => !part.spoken).length ?? 0;
/** Epithets with a capital are the finder's own notes. */
export const ranksOf = (character?: Character): string[] => [...(character?.epithets ?? [])].filter(epithet => epithet === epithet.toLowerCase());
const firstNameOf = (name: PersonName): string | undefined => name.given ?? name.lone;

/** "Ann told Annie" names two people. */
function meetInOneSentence(a: Character, b: Character): boolean {
    const sentences = new Set(a.mentions.filter(({ part }) => !part.spoken).map(({ part }) => part));
    return b.mentions.some(({ part }) => sentences.has(part));
}

const isSurnameOf = ({ names }: Character, word: string): boolean => names.some(({ family }) => family === word);

/** A narrator keeps to one way of calling a person. Of several sisters only the eldest is Miss Hale, so there one use is enough. */
function narratedApart(form: Character, character: Character, titles: string[]): boolean {
    if (titles.includes('miss')) return narrated(form) > 0 && narrated(character) > 0;
    // The bare surname goes with either way.
    const inFull = ({ mentions }: Character): number =>
        mentions.filter(({ part, reference: { name } }) => !part.spoken && !(titles.length && name?.lone && isSurnameOf(form, name.lone))).length;
    return Math.min(inFull(form), inFull(character)) >= NARRATED_OFTEN;
}

function areAkin(a: PersonName, b: PersonName, profile: Profile): boolean {
    const [one, other] = [firstNameOf(a), firstNameOf(b)];
    if (one === undefined || other === undefined) return false;
    if (one === other || (a.middle && a.middle === b.middle && one.slice(0, SAME_BEGINNING) === other.slice(0, SAME_BEGINNING))) return true;
    const [ofOne, ofOther] = [profile.variantsOf?.(one) ?? [], profile.variantsOf?.(other) ?? []];
    // Two nicknames of one full name are akin too.
    return ofOne.includes(other) || ofOther.includes(one) || (ofOne.length === 1 && !one.startsWith(ofOne[0]) && ofOther.includes(ofOne[0]));
}

function contradicts(form: Character, character: Character, profile: Profile): boolean {
    const [name] = form.names;
    const { names } = character;
    const clashes = (part: 'middle' | 'family' | 'title'): boolean =>
        names.some(other => differ(other[part], name[part])) && !names.some(other => other[part] === name[part]);
    // Servants call the son of the house Mr. Tom.
    const isTitledGiven = name.title === 'mr' && !name.given && names.some(other => other.lone === name.family);
    const sharesTitle = [name, ...names].every(({ title = 'mr' }) => title === 'mr' || CIVIL.has(title));
    const otherGiven = name.given !== undefined && names.some(other => other.given) && !names.some(other => other.given && areAkin(other, name, profile));
    // Major Hale is not called Mr. John Hale.
    const otherRank =
        name.title === 'mr' && name.given !== undefined && ranksOf(character).length > 0 && names.every(other => other.lone && other.lone === name.family);
    return (
        otherGiven ||
        otherRank ||
        differ(provenSex(form), provenSex(character)) ||
        clashes('middle') ||
        (clashes('family') && !isTitledGiven) ||
        (clashes('title') && !sharesTitle)
    );
}

/** Common given names recur in a long book. Somebody who is otherwise absent from a chapter does not gain or lose a patronymic in it. */
function isAbsentNamesake({ names: [name] }: Character, { term, mentions, names }: Character): boolean {
    if (!term || mentions.length || (name.family && !name.middle)) return false;
    return name.middle ? names.every(other => other.lone) : names.every(other => other.middle || other.family) && names.some(other => other.middle);
}

/** Given name and surname, heard once in speech, are too little to lend the surname to somebody known by a patronymic. */
function isHearsay(form: Character, { names }: Character): boolean {
    const [name] = form.names;
    return name.family !== undefined && !name.middle && !narrated(form) && names.every(other => other.middle && !other.family);
}

/** A bare surname mostly means the man of the family, and hardly a woman who has a title, or whom the narration calls by her given name. */
function fitOfBareSurname(form: Character, character: Character): number {
    if (probableSex(character) !== 'female') return FIT.surname;
    const byGivenName = character.mentions.some(({ part, reference }) => !part.spoken && reference.name?.lone !== undefined);
    const hasUsualName = character.names.some(name => name.title) || (byGivenName && narrated(form) > 0);
    return probableSex(form) === 'female' || !hasUsualName ? FIT.womansSurname : FIT.none;
}

/** Relatives share a surname, so it ties two forms together only when nothing sets them apart. */
function fitOfSurname(form: Character, character: Character): number {
    const [name] = form.names;
    const titles = [name, ...character.names].flatMap(other => other.title ?? []);
    const sameTitle = name.title !== undefined && character.names.some(other => other.title === name.title);
    if (sameTitle && name.title === 'mrs') return FIT.titledSurname;
    const hasGiven = [name, ...character.names].some(other => other.given);
    if (meetInOneSentence(form, character) || (titles.length && hasGiven && narratedApart(form, character, titles))) return FIT.none;
    if (sameTitle) return FIT.titledSurname;
    if (titles.some(title => MARRIED.has(title))) return FIT.none;
    return titles.length && (probableSex(form) === 'female') !== (probableSex(character) === 'female') ? FIT.none : FIT.surname;
}

/** Whether the names of `called` could be the given names of a character who is known without one. */
export function couldAnswerTo(character: Character, called: Character, profile: Profile): boolean {
    const hasGiven = character.names.some(name => name.given || (name.lone && Math.abs(name.lean) === GENDER.enough));
    return (
        !hasGiven && !called.names.some(name => name.family) && !differ(probableSex(called), probableSex(character)) && !contradicts(called, character, profile)
    );
}

/** How well a form fits a character, or 0 when it is somebody else's. */
export function fitOf(form: Character, character: Character, profile: Profile): number {
    const [name] = form.names;
    const { names } = character;
    if (contradicts(form, character, profile)) return FIT.none;
    const first = firstNameOf(name);
    const sameFamily = name.family !== undefined && names.some(other => (other.family ?? other.lone) === name.family);

    // A narrator never drops the title of Sir Hugh, so plain Hugh is somebody else.
    const noble = NOBLE.has(name.title ?? '');
    const plainIsNarrated = noble ? character.term !== undefined || narrated(character) > 0 : narrated(form) > 0;
    const byGivenName = first !== undefined && names.some(other => areAkin(other, name, profile));
    if (byGivenName && !sameFamily && noble !== names.some(other => NOBLE.has(other.title ?? '')) && plainIsNarrated) return FIT.none;
    if (byGivenName && isAbsentNamesake(form, character)) return FIT.none;
    if (byGivenName && isHearsay(form, character)) return FIT.none;
    if (first && names.some(other => firstNameOf(other) === first)) return sameFamily ? FIT.fullName : FIT.given;
    // Many people could be Teddy, so a nickname gains no surname from somebody who is otherwise absent.
    const isAbsent = !character.mentions.length && !SHARES_A_CHARACTER.test(name.text);
    if (byGivenName && !sameFamily && isAbsent && [name, ...names].some(other => other.family)) return FIT.none;
    // Narration does not call Aunt Molly plain Mary.
    if (byGivenName && narrated(form) && ranksOf(character).some(rank => ELDERS.has(rank) && !form.epithets.has(rank))) return FIT.none;
    if (byGivenName) return meetInOneSentence(form, character) || narratedApart(form, character, []) ? FIT.none : FIT.nickname;
    if (name.middle && !name.given && names.some(other => other.middle === name.middle)) return FIT.patronymic;

    if (differ(probableSex(form), probableSex(character))) return FIT.none;
    const bare = name.lone ?? (name.given || name.title ? undefined : name.family);
    if (bare) return names.some(other => other.family === bare) ? fitOfBareSurname(form, character) : FIT.none;
    return sameFamily ? fitOfSurname(form, character) : FIT.none;
}
