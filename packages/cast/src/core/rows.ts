import { type FoundName, REQUEST_LIMITS } from '@facing/contract';

import { addTo, maxBy } from './collections';
import { hunchOf, provenSex } from './gender';
import { rolesOf } from './roles';
import type { Character, Passage, PersonName } from './types';

const EXCERPT = 160;

function usesOf({ mentions }: Character): Map<string, number> {
    const uses = new Map<string, number>();
    for (const { reference } of mentions) addTo(uses, reference.name!.text);
    return uses;
}

/** The fullest form, and of equally full ones the commonest. */
export function originalOf(character: Character): string {
    const { term, names } = character;
    if (term) return term.original;
    const uses = usesOf(character);
    const fullness = ({ given, middle, family, title }: PersonName): number => [given, middle, family].filter(Boolean).length + (title && !given ? 0.5 : 0);
    return maxBy(names, name => (name.vocative ? 0 : Math.max(1, fullness(name))) - 0.4 / (1 + (uses.get(name.text) ?? 0)))!.text;
}

function excerpt(text: string, around = 0): string {
    const start = Math.max(0, Math.min(around - EXCERPT / 2, text.length - EXCERPT));
    const end = start + EXCERPT;
    // Cuts fall between words, and never inside a surrogate pair.
    const piece = text.slice(start, end).replace(/^\p{Cs}|\p{Cs}$/gu, '');
    const headed = start ? `…${piece.replace(/^\S{0,20}\s/, '')}` : piece;
    return (end < text.length ? `${headed.replace(/\s\S{0,20}$/, '')}…` : headed).trim();
}

function exampleOf({ mentions }: Character, passages: Passage[]): string {
    const mention = maxBy(mentions, ({ part, passage }) => (part.spoken ? 0 : 2) + (part.text.length > EXCERPT / 4 ? 1 : 0) - passage / passages.length);
    if (!mention) return '';
    const { part, reference, passage } = mention;
    const { text } = passages[passage];
    return part.text.length > EXCERPT / 4 ? excerpt(part.text, reference.start - part.start) : excerpt(text, reference.start);
}

/** What the review shows of a character. `line` is something that they say. */
export function rowOf(character: Character, passages: Passage[], line: string, spell: (form: string) => string): FoundName {
    const [original, uses] = [originalOf(character), usesOf(character)];
    const spelled = (form: string): string => spell(form).slice(0, REQUEST_LIMITS.nameLength).trim() || form;
    const aliases = [...new Set(character.names.flatMap(name => [name.text, name.implies ?? name.text]))]
        .filter(text => text !== original)
        .sort((a, b) => (uses.get(b) ?? 0) - (uses.get(a) ?? 0))
        .slice(0, REQUEST_LIMITS.aliases);
    return {
        original,
        gender: provenSex(character) ?? 'unknown',
        aliases,
        epithets: [...new Set([...rolesOf(character), ...character.epithets, ...hunchOf(character)])].slice(0, REQUEST_LIMITS.epithets),
        suggestedSpelling: spelled(original),
        aliasSpellings: aliases.map(alias => ({ alias, spelling: spelled(alias) })),
        example: exampleOf(character, passages),
        speakerHint: excerpt(line),
        count: character.mentions.length,
    };
}
