import type { LanguageCode } from '../languages';
import { type FoundName, type Gender, type GlossaryTerm, REQUEST_LIMITS } from '../protocol';
import { formsOf } from './matcher';
import { isInScriptOf, isRole, spellingsOf } from './spellings';

export interface AliasSpelling {
    alias: string;
    spelling: string;
}

/** A character as a client keeps it. Plain data. */
export interface GlossaryRow {
    original: string;
    aliases: string[];
    epithets: string[];
    gender: Gender;
    /** The user picked `gender`, so even `unknown` stands. */
    genderChosen: boolean;
    detectedGender: Gender;
    spelling: 'keep' | 'custom';
    customSpelling: string | null;
    /** Only those that the user typed. */
    aliasSpellings: AliasSpelling[];
    suggestedSpelling: string | null;
    suggestedAliasSpellings: AliasSpelling[];
    example: string;
    speakerHint: string;
    count: number;
    firstChapter: number;
    /** The last chapter that `count` includes, so that a chapter looked at twice counts once. */
    lastChapter: number;
    reviewed: boolean;
}

export interface FoldOptions {
    chapter: number;
    dst: LanguageCode;
    /** Names and aliases that the user threw out. They never come back. */
    dismissed?: readonly string[];
}

export interface Folded<Row> {
    /** New characters, unreviewed, most frequent first. */
    added: GlossaryRow[];
    /** Changed copies of the rows given, with their other fields (such as an id) kept. */
    updated: Row[];
    /** The whole glossary afterwards. */
    rows: (Row | GlossaryRow)[];
}

/** The row that a review starts from: a transliteration where the reader could not read the name, else the name as it is. A role is left to the translator. */
export function newRow(name: Pick<FoundName, 'original'> & Partial<FoundName>, { chapter, dst }: FoldOptions): GlossaryRow {
    const { original, gender = 'unknown', suggestedSpelling = null, example = '', speakerHint = '', count = 0 } = name;
    const customSpelling = isInScriptOf(original, dst) || isRole(name) ? null : suggestedSpelling;
    return {
        original,
        aliases: [],
        epithets: [],
        gender,
        genderChosen: false,
        detectedGender: gender,
        spelling: customSpelling ? 'custom' : 'keep',
        customSpelling,
        aliasSpellings: [],
        suggestedSpelling,
        suggestedAliasSpellings: [],
        example,
        speakerHint,
        count,
        firstChapter: chapter,
        lastChapter: chapter,
        reviewed: false,
    };
}

function withAliases<Row extends GlossaryRow>(row: Row, name: FoundName, isFree: (form: string) => boolean, dst: LanguageCode): Row {
    const fresh = [...new Set(formsOf(name))].filter(form => form !== row.original && isFree(form)).slice(0, REQUEST_LIMITS.aliases - row.aliases.length);
    const suggestions = [...(name.aliasSpellings ?? []), ...(name.suggestedSpelling ? [{ alias: name.original, spelling: name.suggestedSpelling }] : [])];
    const suggested = suggestions.filter(({ alias }) => fresh.includes(alias) && !isInScriptOf(alias, dst) && !isRole(name, alias));
    return { ...row, aliases: [...row.aliases, ...fresh], suggestedAliasSpellings: [...row.suggestedAliasSpellings, ...suggested] };
}

function withEvidence<Row extends GlossaryRow>(row: Row, name: FoundName, chapter: number): Row {
    return {
        ...row,
        gender: row.gender === 'unknown' && !row.genderChosen ? name.gender : row.gender,
        detectedGender: row.detectedGender === 'unknown' ? name.gender : row.detectedGender,
        epithets: [...new Set([...row.epithets, ...(name.epithets ?? [])])].slice(0, REQUEST_LIMITS.epithets),
        example: row.example || name.example,
        speakerHint: row.speakerHint || name.speakerHint,
        count: row.count + (chapter > row.lastChapter ? name.count : 0),
        lastChapter: Math.max(row.lastChapter, chapter),
    };
}

/** Folds a response's `names` into a glossary. It adds rows and aliases and settles unknown genders, and changes nothing that the user chose. */
export function foldNames<Row extends GlossaryRow>(glossary: readonly Row[], names: readonly FoundName[], options: FoldOptions): Folded<Row> {
    const rows: GlossaryRow[] = [...glossary];
    const dismissed = new Set(options.dismissed);
    const places = new Map<string, number>();
    rows.forEach((row, place) => row.aliases.forEach(alias => places.set(alias, place)));
    rows.forEach((row, place) => places.set(row.original, place));
    const isFree = (form: string): boolean => !places.has(form) && !dismissed.has(form);

    for (const name of [...names].sort((a, b) => b.count - a.count)) {
        // A shared alias proves nothing: Mr. and Mrs. of one surname are two people.
        let place = places.get(name.original);
        if (place === undefined) {
            if (dismissed.has(name.original) || rows.length >= REQUEST_LIMITS.glossaryEntries) continue;
            place = rows.push(newRow(name, options)) - 1;
        }
        rows[place] = withEvidence(withAliases(rows[place], name, isFree, options.dst), name, options.chapter);
        for (const form of formsOf(rows[place])) if (!places.has(form)) places.set(form, place);
    }

    const updated = glossary.flatMap((row, place) => (row === rows[place] || JSON.stringify(row) === JSON.stringify(rows[place]) ? [] : [rows[place] as Row]));
    return { added: rows.slice(glossary.length), updated, rows };
}

/** What Skip leaves of a row under review. A later chapter may still settle its gender. */
export function skipRow<Row extends GlossaryRow>(row: Row): Row {
    return { ...row, gender: 'unknown', genderChosen: false, spelling: 'keep', customSpelling: null, reviewed: true };
}

/** A row as a request carries it. Alias spellings are settled here, from stored suggestions, so that they are the same in every chapter. */
export function termOf(row: GlossaryRow): GlossaryTerm {
    const { original, gender, spelling, customSpelling, aliases, epithets } = row;
    if (spelling === 'keep' || !customSpelling) return { original, gender, spelling: 'keep', aliases, epithets };
    const usual = new Map(row.suggestedAliasSpellings.map(({ alias, spelling }) => [alias, spelling]));
    if (row.suggestedSpelling) usual.set(original, row.suggestedSpelling);
    // An alias that the user added has no suggestion, and is left to the backend.
    const settled = aliases.filter(alias => usual.has(alias) || row.aliasSpellings.some(chosen => chosen.alias === alias));
    const spellings = spellingsOf({ ...row, aliases: settled }, form => usual.get(form) ?? form);
    const aliasSpellings = settled.map(alias => ({ alias, spelling: spellings.get(alias)!.slice(0, REQUEST_LIMITS.nameLength) }));
    return { original, gender, spelling, customSpelling, aliases, aliasSpellings, epithets };
}
