import { Jieba } from '@node-rs/jieba';
import { dict } from '@node-rs/jieba/dict.js';

import { addTo, memoize } from '../../core/collections';
import { PERSON } from '../../core/evidence';
import type { Pace } from '../../core/pace';
import { ACTION, FOREIGN, LEAD_IN, NOT_IN_NAMES, NOT_NAMES, PERSON_WORDS, SPEECH, SURNAME, TITLE } from './words';

const jieba = Jieba.withDict(dict);

const CLAUSE = /\p{Script=Han}{1,200}/gu;
const LEADS_IN = new RegExp(`^${LEAD_IN}`);
const SPEAKS = new RegExp(`^(?:[一-龥]{2,4}[地的]|[忙便又也因才]|连忙)?${SPEECH}`);
const ACTS = new RegExp(`^${ACTION}`);
const TITLED = new RegExp(`${SURNAME.source}${TITLE}$`);
const ENDS_IN_TITLE = new RegExp(`${TITLE}$`);
const FAMILIAR = /^[小老阿].$|^.[儿姐哥]$/;
/** Surnames that are also prepositions and adverbs. */
const ALSO_GRAMMAR = /^[向连于常方应曾任何成单万余]/;
const HOUSEHOLD = /.[家府宅堂院之]$/;
const DOTTED = /[一-龥]{1,6}(?:[·•・‧][一-龥]{1,6}){1,3}/g;
const DUBBED = /(?:名叫|名唤|名为|唤作|叫做|叫作|小名|乳名|学名|表字|名字叫|我叫|[他她]叫)(?:[唤叫][作做]?|[作做])?([一-龥]{2,3})(?=[^一-龥]|[的者])/g;
const INTRODUCED = /姓([一-龥])[，,]?名([一-龥]{1,2})(?![一-龥])/g;
const LENGTHS = [2, 3, 4, 5];
/** A longer form is the name when it makes up this share of the shorter one's occurrences. */
const NEARLY_ALWAYS = 0.75;

/** The dictionary's part of speech for a string that it lists as one word. */
function tagOf(word: string): string | undefined {
    const words = jieba.tag(word, false);
    return words.length === 1 ? words[0].tag : undefined;
}

function hasNameShape(form: string): boolean {
    if (PERSON_WORDS.has(form) || NOT_NAMES.has(form)) return false;
    if (TITLED.test(form) || (form.length > 2 && FOREIGN.test(form) && !form.endsWith('道'))) return true;
    const surname = SURNAME.exec(form)?.[0] ?? '';
    return form.length <= Math.max(3, surname.length + 2) && !NOT_IN_NAMES.test(form.slice(surname.length));
}

interface Tally {
    occurrences: Map<string, number>;
    /** Weighted times that a string opens a clause as its subject. */
    cues: Map<string, number>;
    /** Times that a string with a surname stands between word boundaries. */
    bounded: Map<string, number>;
}

function tallyClause(clause: string, { occurrences, cues, bounded }: Tally): void {
    const starts = new Map([[clause.length, '']]);
    let offset = 0;
    for (const { word, tag } of jieba.tag(clause, false)) {
        starts.set(offset, tag);
        offset += word.length;
    }
    const subjectAt = LEADS_IN.exec(clause)![0].length;
    for (let at = 0; at < clause.length; at++) {
        for (const length of LENGTHS) {
            const form = clause.slice(at, at + length);
            if (form.length < length || !hasNameShape(form)) continue;
            addTo(occurrences, form);
            const rest = clause.slice(at + length, at + length + 8);
            if (at === subjectAt || at === 0)
                addTo(
                    cues,
                    form,
                    SPEAKS.test(rest)
                        ? rest.length < 6
                            ? 2
                            : 1
                        : ACTS.test(rest) || (SURNAME.test(form) && /^[vd]$/.test(starts.get(at + length) ?? ''))
                          ? 1
                          : 0,
                );
            if (starts.has(at) && starts.has(at + length) && (SURNAME.test(form) || FOREIGN.test(form) || FAMILIAR.test(form))) addTo(bounded, form);
        }
    }
}

/** A name is spelled with characters that make no ordinary word, in whole or in part. */
function personhoodOf(form: string, cues: number, bounded: number, tag: (word: string) => string | undefined): number | undefined {
    const listed = tag(form);
    const isOrdinary = (word: string): boolean => !/^(?:nr|nz|ns|x|$)/.test(tag(word) ?? '');
    const surname = SURNAME.exec(form)?.[0];
    if (TITLED.test(form)) return bounded && (!isOrdinary(form) || cues >= 4) ? (form.length > 2 ? PERSON.likely : 0) : undefined;
    if (listed && !listed.startsWith('nr'))
        return /^(?:n[sz]?|q)$/.test(listed) && cues >= (listed === 'n' && !surname ? 6 : 3) ? (listed === 'n' ? -PERSON.hint : 0) : undefined;
    const withinWord =
        form.length > 2 &&
        !listed &&
        !FOREIGN.test(form) &&
        (isOrdinary(form.slice(0, 2)) || (isOrdinary(form.slice(-2)) && !(surname && cues + bounded >= 3)));
    if (withinWord || (HOUSEHOLD.test(form) && cues < 4)) return undefined;
    if (surname || FOREIGN.test(form) || FAMILIAR.test(form))
        return cues || bounded > 1 || (listed && form.length > 2) ? PERSON.hint + (listed && form.length > 2 ? 0.5 : 0) : undefined;
    return cues >= (listed ? 2 : 3) && (form.length === 2 || listed || ENDS_IN_TITLE.test(form)) ? 0 : undefined;
}

/** Of two overlapping forms, keeps the one that the counts favour. A given name is kept beside its full name. */
function dropOverlaps(names: Map<string, number>, occurrences: Map<string, number>): void {
    const times = (form: string): number => occurrences.get(form) ?? 0;
    for (const form of [...names.keys()].filter(name => name.length > 2).sort((a, b) => a.length - b.length)) {
        const [head, tail] = [form.slice(0, -1), form.slice(1)];
        const nearlyAlways = (part: string): boolean => times(form) >= NEARLY_ALWAYS * times(part);
        if (names.has(head) && !TITLED.test(form)) names.delete(nearlyAlways(head) ? head : form);
        else if (TITLED.test(form) && nearlyAlways(head)) names.delete(head);
        if (names.has(form) && names.has(tail) && (!SURNAME.test(form) || ALSO_GRAMMAR.test(form))) names.delete(nearlyAlways(tail) ? tail : form);
    }
}

/** The forms that may be names, each with how much the form alone suggests a person. */
export async function discoverNames(texts: string[], known: string[], pace: Pace): Promise<Map<string, number>> {
    const tally: Tally = { occurrences: new Map(), cues: new Map(), bounded: new Map() };
    for (const text of texts) await pace.map(text.matchAll(CLAUSE), ([clause]) => tallyClause(clause, tally));
    const tag = memoize(tagOf);
    const names = new Map<string, number>(known.map(form => [form, PERSON.enough]));
    for (const form of new Set([...tally.cues.keys(), ...tally.bounded.keys()])) {
        const [cues, bounded] = [tally.cues.get(form) ?? 0, tally.bounded.get(form) ?? 0];
        const personhood = cues || bounded ? personhoodOf(form, cues, bounded, tag) : undefined;
        if (personhood !== undefined && !names.has(form)) names.set(form, personhood);
    }
    dropOverlaps(names, tally.occurrences);

    for (const text of texts) {
        for (const [, form] of text.matchAll(DUBBED)) if (hasNameShape(form)) names.set(form, PERSON.enough);
        for (const [, family, given] of text.matchAll(INTRODUCED)) names.set(family + given, PERSON.enough);
        for (const [dotted] of text.matchAll(DOTTED)) {
            const words = dotted.split(/[·•・‧]/);
            const [first, last] = [words[0], words.at(-1)!];
            const head = [0, 1, 2, 3, 4].map(cut => first.slice(cut)).find(word => FOREIGN.test(word));
            const tail = [6, 5, 4, 3, 2].map(length => last.slice(0, length)).find(word => FOREIGN.test(word) && !word.endsWith('道'));
            if (head && tail) names.set(dotted.slice(first.length - head.length, dotted.length - last.length + tail.length), PERSON.enough);
        }
    }
    for (const form of known) names.set(form, PERSON.enough);
    return names;
}
