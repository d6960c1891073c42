import { hasBatchim } from 'es-hangul';
import { Garu } from 'garu-ko';

import { addTo, memoize } from '../../core/collections';
import { PERSON } from '../../core/evidence';
import type { Pace } from '../../core/pace';
import { givenNamesOf, unisexNamesOf } from '../given-names';
import { PARTICLE, PERSON_WORDS, SURNAME, TITLE } from './words';

export const GIVEN_NAMES = new Map([...unisexNamesOf('ko').map(name => [name, 0] as const), ...givenNamesOf('ko')]);

const garu = await Garu.load();

const WORD = /(?<![가-힣])[가-힣]{2,10}(?![가-힣])/g;
const ENDS_IN_PARTICLE = new RegExp(`^(.{2,}?)(?:씨|님)?${PARTICLE}$`);
const TITLED_SURNAME = new RegExp(`(?<![가-힣])(${SURNAME.source.slice(1)}) ?(${TITLE})(?=님?${PARTICLE}?(?![가-힣]))`, 'g');
const TITLE_FOLLOWS = new RegExp(`^ ${TITLE}님?${PARTICLE}?(?![가-힣])`);
const TO_A_PERSON = /(?:에게|한테|께서|더러).?$/;
const COMMON_ENDING = /(?:들|님|꾼|장이|쟁이|장수|것)$/;
/** Surnames that are also "this", "one" and the like, and so stand before any noun. */
const ALSO_DETERMINER = /^[이한전제모여]$/;

/** The analyser tags a word that it lacks as a common noun, at a higher cost than any that it knows. */
const COST_OF_UNKNOWN = 42;

function kindOf(word: string): 'proper' | 'ordinary' | 'unknown' | 'phrase' {
    const [{ tokens, score }] = [garu.analyze(word)].flat();
    if (tokens.every(token => token.pos === 'NNP')) return 'proper';
    if (score < COST_OF_UNKNOWN) return 'ordinary';
    return tokens.length === 1 ? 'unknown' : 'phrase';
}

/** Without its particle, and without the 이 that follows a given name's last consonant. */
function stemOf(word: string, isOrdinary: (word: string) => boolean): { stem: string; familiar: boolean } {
    const stem = ENDS_IN_PARTICLE.exec(word)?.[1] ?? word;
    const familiar = stem !== word && stem.length === 3 && stem.endsWith('이') && hasBatchim(stem[1]) && !isOrdinary(stem);
    return { stem: familiar ? stem.slice(0, -1) : stem, familiar };
}

function personhoodOf(stem: string, kind: ReturnType<typeof kindOf>, timesPersonal: number, timesSubject: number): number | undefined {
    const given = stem.slice(SURNAME.exec(stem)?.[0].length ?? Infinity);
    if (given.length === 2 && GIVEN_NAMES.has(given)) return kind === 'ordinary' ? 0 : PERSON.enough;
    if (GIVEN_NAMES.has(stem)) return kind === 'ordinary' ? PERSON.unlikely : PERSON.likely;
    if (kind === 'proper') return timesPersonal || timesSubject > 1 ? PERSON.hint : 0;
    if (kind === 'ordinary') return timesPersonal > 1 && timesSubject > 1 ? PERSON.unlikely : undefined;
    const isUsedAsName = timesPersonal ? timesSubject > 0 || kind === 'unknown' : timesSubject > 2 && (kind === 'unknown' || given.length === 2);
    return isUsedAsName ? PERSON.hint : undefined;
}

/** The forms that may be names, each with how much the form alone suggests a person. */
export async function discoverNames(texts: string[], pace: Pace): Promise<Map<string, number>> {
    const kind = memoize(kindOf);
    const isOrdinary = (word: string): boolean => kind(word) === 'ordinary';
    const names = new Map<string, number>();
    const [subjects, personal] = [new Map<string, number>(), new Map<string, number>()];
    for (const text of texts) {
        await pace.rest();
        for (const [form, surname, title] of text.matchAll(TITLED_SURNAME)) {
            const spaced = form.includes(' ');
            if (title !== '님' && (spaced || title.length > 1 || title === '씨')) names.set(form, ALSO_DETERMINER.test(surname) ? -PERSON.hint : PERSON.likely);
        }
        for (const { 0: word, index } of text.matchAll(WORD)) {
            const titled = !/[가는를의]$/.test(word) && TITLE_FOLLOWS.test(text.slice(index + word.length, index + word.length + 12));
            const { stem, familiar } = titled ? { stem: word, familiar: false } : stemOf(word, isOrdinary);
            if (titled || familiar || TO_A_PERSON.test(word)) addTo(personal, stem);
            if (stem !== word && /[은는이가아야]$/.test(word)) addTo(subjects, stem);
        }
    }

    for (const stem of new Set([...subjects.keys(), ...personal.keys()])) {
        if (PERSON_WORDS.has(stem) || COMMON_ENDING.test(stem) || names.has(stem) || stem.length > 6) continue;
        await pace.rest();
        const personhood = personhoodOf(stem, kind(stem), personal.get(stem) ?? 0, subjects.get(stem) ?? 0);
        if (personhood !== undefined) names.set(stem, personhood);
    }
    return names;
}
