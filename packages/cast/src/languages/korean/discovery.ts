import { hasBatchim } from 'es-hangul';
import { Garu } from 'garu-ko';

import { addTo, memoize } from '../../core/collections';
import { PERSON } from '../../core/evidence';
import { givenNamesOf } from '../given-names';
import { PARTICLE, PERSON_WORDS, SURNAME, TITLE, TITLES } from './words';

export const GIVEN_NAMES = givenNamesOf('ko');

const garu = await Garu.load();

const WORD = /(?<![가-힣])[가-힣]{2,10}(?![가-힣])/g;
const ENDS_IN_PARTICLE = new RegExp(`^(.{2,}?)(?:씨|님)?${PARTICLE}$`);
const TITLED_SURNAME = new RegExp(`(?<![가-힣])(${SURNAME.source.slice(1)}) ?(${TITLE})(?=님?${PARTICLE}?(?![가-힣]))`, 'g');
const TITLE_FOLLOWS = new RegExp(`^ ${TITLE}님?${PARTICLE}?(?![가-힣])`);
const TO_A_PERSON = /(?:에게|한테|께서|더러).?$/;
const COMMON_ENDING = /(?:들|님|꾼|장이|쟁이|장수|것)$/;
/** Surnames that are also "this", "one" and the like, and so stand before any noun. */
const ALSO_DETERMINER = /^[이한전제모여]$/;

function tagsOf(word: string): string[] {
    const analysis = garu.analyze(word);
    return (Array.isArray(analysis) ? analysis[0] : analysis).tokens.map(token => token.pos);
}

/** Without its particle, and without the 이 that follows a given name's last consonant. */
function stemOf(word: string): { stem: string; familiar: boolean } {
    const stem = ENDS_IN_PARTICLE.exec(word)?.[1] ?? word;
    const familiar = stem !== word && stem.length === 3 && stem.endsWith('이') && hasBatchim(stem[1]);
    return { stem: familiar ? stem.slice(0, -1) : stem, familiar };
}

/** The forms that may be names, each with how much the form alone suggests a person. */
export function discoverNames(texts: string[]): Map<string, number> {
    const names = new Map<string, number>();
    const [subjects, personal] = [new Map<string, number>(), new Map<string, number>()];
    for (const text of texts) {
        for (const [form, surname, title] of text.matchAll(TITLED_SURNAME)) {
            const spaced = form.includes(' ');
            if (title !== '님' && (spaced || title.length > 1 || title === '씨')) names.set(form, ALSO_DETERMINER.test(surname) ? -PERSON.hint : PERSON.likely);
        }
        for (const { 0: word, index } of text.matchAll(WORD)) {
            const titled = TITLE_FOLLOWS.test(text.slice(index + word.length, index + word.length + 12));
            const { stem, familiar } = titled ? { stem: word, familiar: false } : stemOf(word);
            if (titled || familiar || TO_A_PERSON.test(word)) addTo(personal, stem);
            if (stem !== word && /[은는이가아야]$/.test(word)) addTo(subjects, stem);
        }
    }

    const analyse = memoize(tagsOf);
    for (const stem of new Set([...subjects.keys(), ...personal.keys()])) {
        if (PERSON_WORDS.has(stem) || TITLES.has(stem) || COMMON_ENDING.test(stem) || names.has(stem) || stem.length > 6) continue;
        const tags = analyse(stem);
        const [proper, ordinary] = [tags.every(tag => tag === 'NNP'), tags.length === 1 && tags[0] !== 'NNP'];
        const given = stem.slice(SURNAME.exec(stem)?.[0].length ?? Infinity);
        const [timesPersonal, timesSubject] = [personal.get(stem) ?? 0, subjects.get(stem) ?? 0];
        if (given.length === 2 && GIVEN_NAMES.has(given)) names.set(stem, ordinary ? 0 : PERSON.enough);
        else if (GIVEN_NAMES.has(stem)) names.set(stem, ordinary ? PERSON.unlikely : PERSON.likely);
        else if (proper) names.set(stem, PERSON.hint);
        else if (timesPersonal && timesSubject > 1 && !/^(?:NP|NNB|NR|M|V)/.test(tags[0]) && !ordinary) names.set(stem, 0);
        else if (timesPersonal > 1 && timesSubject > 1 && tags[0] === 'NNG' && stem.length < 4) names.set(stem, PERSON.unlikely);
    }
    return names;
}
