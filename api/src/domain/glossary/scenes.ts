import { type Gender, type GlossaryTerm, type LanguageCode, LANGUAGES } from '@facing/contract';

import { CUES, ENGLISH_NON_PERSONAL, type Sex, SEXES, TARGET_PRONOUNS } from './gendered-words';

/** A passage in the pieces that are translated one by one. */
export interface Passage {
    pieces: {
        /** The characters that it names, in order. */
        named: GlossaryTerm[];
        /** Its words without those names, since a name may hold a gendered word (Lady Ann). */
        rest: string;
    }[];
    speaker?: GlossaryTerm;
}

export type KnownGender = Exclude<Gender, 'unknown'>;

/** Who a piece is about. */
export interface Scene {
    speaker?: GlossaryTerm;
    /** Those named, the speaker, then those named before, latest first. */
    present: GlossaryTerm[];
    /** The one gender that the translation's pronouns can have, if there is only one. */
    only: KnownGender | null;
    /** Someone of another gender in the passage before, where the source may leave out a word for them. They need not have a name. */
    bystander: GlossaryTerm | 'unnamed' | null;
}

/** What some pieces say about who is in them. */
interface Evidence {
    cast: Gender[];
    namesSomeone: boolean;
    pronouns: Sex[];
    people: Sex[];
    /** Those of `people` who are in the last piece alone. */
    lastPeople: Sex[];
    speaksOfThings: boolean;
}

/** How many passages a character stays on stage without being named. */
const STAGE_PASSAGES = 6;
const STAGE_SIZE = 4;
const SPEECH = /^\s*["“„«»「『—–‘']/;
const ONLY_SPEECH = /^\s*(?:["“„«][^"“”«»]*["“”»]|「[^「]*」|『[^『]*』)\s*$/;
const DROPS_OBJECTS = ['japanese', 'chinese', 'korean'];

const distinct = <T>(...lists: T[][]): T[] => [...new Set(lists.flat())];
const sole = <T>(values: T[]): T | null => (new Set(values).size === 1 ? values[0] : null);
const textOf = ({ pieces }: Passage): string => pieces.map(piece => piece.rest).join('');

/** For each piece, the evidence of the passage up to its end. */
function gatherEvidence(passage: Passage, src: LanguageCode): Evidence[] {
    // Inside their own speech, a speaker is "I".
    const cast = passage.speaker && !ONLY_SPEECH.test(textOf(passage)) ? [passage.speaker.gender] : [];
    let soFar: Evidence = { cast, namesSomeone: false, pronouns: [], people: [], lastPeople: [], speaksOfThings: src !== 'en' };
    return passage.pieces.map(({ named, rest }) => {
        const [pronouns, people] = (['pronouns', 'people'] as const).map(kind => SEXES.filter(sex => CUES[src][sex][kind].test(rest)));
        return (soFar = {
            cast: distinct(
                soFar.cast,
                named.map(term => term.gender),
            ),
            namesSomeone: soFar.namesSomeone || named.length > 0,
            pronouns: distinct(soFar.pronouns, pronouns),
            people: distinct(soFar.people, people),
            lastPeople: people,
            speaksOfThings: src !== 'en' || ENGLISH_NON_PERSONAL.test(rest),
        });
    });
}

function gendersIn({ cast, pronouns, people }: Evidence): Gender[] {
    // The source has to call a neutral character something.
    return distinct(cast, sole(cast) === 'neutral' && pronouns.length === 1 ? [] : pronouns, people);
}

/** `carried` is the gender of everyone in the passages before, if they have one. */
function onlyGender(evidence: Evidence, carried: Gender | null): KnownGender | null {
    const inherited = evidence.namesSomeone ? null : carried;
    // A noun alone does not say whom a dropped subject means.
    if (!evidence.namesSomeone && !inherited && evidence.pronouns.length === 0) return null;
    const only = sole(gendersIn(inherited ? { ...evidence, cast: distinct(evidence.cast, [inherited]) } : evidence));
    return only === 'unknown' ? null : only;
}

/** In a long passage, a "sister" who was last mentioned two pieces ago is not who acts in a piece that names somebody. */
function onceOthersLeft(steps: Evidence[], at: number): KnownGender | null {
    return onlyGender({ ...steps[at], people: distinct(steps[at].lastPeople, steps[at - 1]?.lastPeople ?? []) }, null);
}

/** A scene for each piece of each passage. The passages are in reading order. */
export function readScenes(passages: Passage[], glossary: GlossaryTerm[], src: LanguageCode, dst: LanguageCode): Scene[][] {
    const evidence = passages.map(passage => gatherEvidence(passage, src));
    const genders = evidence.map(steps => steps.slice(-1).flatMap(gendersIn));
    const casts = passages.map(({ pieces, speaker }) => distinct(pieces.flatMap(piece => piece.named).reverse(), speaker ? [speaker] : []));
    const leads = glossary.filter(term => term.gender !== 'unknown').slice(0, STAGE_SIZE);

    return passages.map((passage, index) => {
        const { pieces, speaker } = passage;
        const from = Math.max(0, index - STAGE_PASSAGES);
        let stage = distinct(casts.slice(from, index).reverse().flat());
        // Where nobody has been named for a while, the first of the glossary are the likeliest.
        if (!evidence.slice(from, index + 1).some(steps => steps.at(-1)?.namesSomeone)) stage = distinct(stage, leads);
        // Narration that names nobody goes on about those before it. Speech may be about anyone.
        const isNarration = !speaker && !SPEECH.test(textOf(passage));
        const carried = isNarration ? sole([...genders.slice(from, index).flat(), ...stage.map(term => term.gender)]) : null;
        const whole = evidence[index].at(-1);

        return pieces.map(({ named }, at): Scene => {
            stage = distinct(named, speaker ? [speaker] : [], stage).slice(0, Math.max(STAGE_SIZE, new Set(named).size + 1));
            // Someone who comes in later in the passage cannot be meant yet.
            const gender = onlyGender(whole!, carried) ?? onlyGender(evidence[index][at], whole!.namesSomeone ? null : carried);
            const remaining = gender === null && named.length > 0 ? onceOthersLeft(evidence[index], at) : null;
            const only = TARGET_PRONOUNS[dst]?.alsoThings && evidence[index][at].speaksOfThings ? null : (gender ?? remaining);
            if (remaining) return { speaker, present: stage, only, bystander: DROPS_OBJECTS.includes(LANGUAGES[src].script) ? 'unnamed' : null };
            const hasBystander = DROPS_OBJECTS.includes(LANGUAGES[src].script) && genders[index - 1]?.some(other => other !== only);
            return { speaker, present: stage, only, bystander: hasBystander ? (casts[index - 1].find(term => term.gender !== only) ?? 'unnamed') : null };
        });
    });
}

const DESCRIPTIONS: Record<KnownGender, string> = { male: 'male', female: 'female', neutral: 'gender-neutral (never he or she)' };

/** The scene in words, for the model. It holds stand-ins, and nothing else that a user wrote. */
export function describeScene({ present, speaker }: Scene, nameOf: (term: GlossaryTerm) => string): string {
    const cast = present.flatMap(term => (term.gender === 'unknown' ? [] : [`${nameOf(term)}: ${DESCRIPTIONS[term.gender]}`]));
    return [cast.length > 0 ? `Characters: ${cast.join('; ')}.` : '', speaker ? `Speaker: ${nameOf(speaker)}.` : ''].join(' ').trim();
}

/** Shows that a model copied or retold such a description. */
export const DESCRIPTION_ECHO = /\b(?:Characters|Speaker):|(?::|\(|\bis(?: a)?) ?(?:(?:fe)?male(?! \p{L})|gender-neutral)/u;
