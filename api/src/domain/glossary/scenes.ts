import { type Gender, type GlossaryTerm, type LanguageCode, stripMarkers } from '@facing/contract';

import { CUES, ENGLISH_NON_PERSONAL, type Sex, SEXES, TARGET_PRONOUNS } from './gendered-words';

export interface Passage {
    text: string;
    /** The characters that it names, in order. */
    named: GlossaryTerm[];
    /** Its words without those names, since a name may hold a gendered word (Lady Ann). */
    rest: string;
    speaker?: GlossaryTerm;
}

export type KnownGender = Exclude<Gender, 'unknown'>;

/** Who a passage is about. */
export interface Scene {
    speaker?: GlossaryTerm;
    /** Those named, the speaker, then those of the passages before, latest first. */
    present: GlossaryTerm[];
    /** The one gender that the translation's pronouns can have, if there is only one. */
    only: KnownGender | null;
}

/** How many passages a character stays on stage without being named. */
const STAGE_PASSAGES = 6;
const STAGE_SIZE = 4;
const SPEECH = /^\s*["“„«»「『—–‘']/;
const ONLY_SPEECH = /^\s*(?:["“„«][^"“”«»]*["“”»]|「[^「]*」|『[^『]*』)\s*$/;

function sole<T>(values: T[]): T | null {
    return new Set(values).size === 1 ? values[0] : null;
}

function cuesIn(text: string, src: LanguageCode, kind: 'pronouns' | 'people'): Sex[] {
    return SEXES.filter(sex => CUES[src][sex][kind].test(text));
}

/** Every gender that the passage itself gives a reason for. */
function gendersIn({ text, named, rest, speaker }: Passage, src: LanguageCode): Gender[] {
    // Inside their own speech, a speaker is "I".
    const cast = [...named, ...(speaker && !ONLY_SPEECH.test(stripMarkers(text)) ? [speaker] : [])].map(term => term.gender);
    const pronouns = cuesIn(rest, src, 'pronouns');
    // The source has to call a neutral character something.
    const ownPronoun = sole(cast) === 'neutral' && pronouns.length === 1;
    return [...cast, ...(ownPronoun ? [] : pronouns), ...cuesIn(rest, src, 'people')];
}

/** The passages are in reading order. The first few are context, and get a scene too. */
export function readScenes(passages: Passage[], glossary: GlossaryTerm[], src: LanguageCode, dst: LanguageCode): Scene[] {
    const genders = passages.map(passage => gendersIn(passage, src));
    const leads = glossary.filter(term => term.gender !== 'unknown').slice(0, STAGE_SIZE);
    const alsoThings = TARGET_PRONOUNS[dst]?.alsoThings;

    return passages.map((passage, index) => {
        const { text, named, speaker } = passage;
        const from = Math.max(0, index - STAGE_PASSAGES);
        const onStage = [
            ...new Set(
                passages
                    .slice(from, index + 1)
                    .reverse()
                    .flatMap(each => [...each.named, ...(each.speaker ? [each.speaker] : [])]),
            ),
        ];
        const present = onStage.length > 0 ? onStage.slice(0, Math.max(STAGE_SIZE, new Set(named).size + 1)) : leads;

        // Narration that names nobody goes on about those before it. Speech may be about anyone.
        const carriesOn = named.length === 0 && !speaker && !SPEECH.test(stripMarkers(text));
        const before = carriesOn ? sole([...genders.slice(from, index).flat(), ...present.map(term => term.gender)]) : null;
        const own = before === 'neutral' && cuesIn(passage.rest, src, 'people').length === 0 && genders[index].length < 2 ? [] : genders[index];
        // A noun alone does not say whom a dropped subject means.
        const isAnchored = named.length > 0 || before !== null || cuesIn(passage.rest, src, 'pronouns').length > 0;
        const only = isAnchored ? sole(before ? [before, ...own] : own) : null;
        const isCheckable = !alsoThings || (src === 'en' && !ENGLISH_NON_PERSONAL.test(text));
        return { speaker, present, only: only === 'unknown' || !isCheckable ? null : only };
    });
}

const DESCRIPTIONS: Record<KnownGender, string> = {
    male: 'is male (he, his).',
    female: 'is female (she, her).',
    neutral: 'has no stated gender: use the name or neutral wording, never he or she.',
};

/** The scene in words, for the model. It holds stand-ins, and nothing else that a user wrote. */
export function describeScene({ present, speaker }: Scene, nameOf: (term: GlossaryTerm) => string): string {
    const cast = present.flatMap(term => (term.gender === 'unknown' ? [] : [`${nameOf(term)} ${DESCRIPTIONS[term.gender]}`]));
    return [...cast, ...(speaker ? [`The speaker is ${nameOf(speaker)}.`] : [])].join(' ');
}
