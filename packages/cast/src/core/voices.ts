import { FEMALE, GENDER, MALE } from './evidence';
import { addEvidence } from './forms';
import { provenSex } from './gender';
import type { Actor, Stage } from './stage';
import type { Tag } from './tags';
import type { Turn } from './turns';
import type { Lean, Passage, Profile } from './types';

/** A speaker whom turn-taking alone picked may be the wrong one. */
const GUESSED = 0.35;

export function lineOf({ parts }: Passage): string {
    return parts.flatMap(part => (part.spoken ? [part.text] : [])).join(' ');
}

export interface Dialogue {
    passages: Passage[];
    tags: (Tag | undefined)[];
    turns: Turn[];
    /** One for each turn. */
    speakers: Actor[];
}

/** Adds what dialogue shows of each speaker's gender: how they speak, the pronoun in their tag, and a "sir" or "madam" said to them. */
export function weighVoices({ passages, tags, turns, speakers }: Dialogue, stage: Stage, profile: Profile): void {
    const isNamed = (at: number): boolean => {
        const reference = tags[turns[at].passage]?.reference;
        return (reference?.kind === 'name' || reference?.kind === 'narrator') && stage.actorOf.get(reference) === speakers[at];
    };
    const clues = turns.flatMap(({ passage, addresseeSex }, at): [at: number, lean: Lean][] => {
        const reference = tags[passage]?.reference;
        const pronoun = reference?.kind === 'pronoun' && stage.actorOf.get(reference) === speakers[at] ? (reference.lean ?? 0) : 0;
        const partnerAt = [at + 1, at - 1].find(other => turns[other] && Math.abs(turns[other].passage - passage) === 1 && speakers[other] !== speakers[at]);
        const addressed = addresseeSex && partnerAt !== undefined ? (addresseeSex === 'male' ? MALE : FEMALE) : 0;
        return [
            [at, (profile.voiceOf?.(lineOf(passages[passage])) ?? 0) + pronoun * GENDER.likely],
            [partnerAt ?? at, addressed * GENDER.likely],
        ];
    });
    for (const [at, lean] of clues) if (speakers[at].character && isNamed(at)) addEvidence(speakers[at].character, lean);
    // Guesses may settle a gender, but never unsettle one.
    const unsettled = new Set([...new Set(speakers)].flatMap(({ character }) => (character && !provenSex(character) ? [character] : [])));
    for (const [at, lean] of clues) if (unsettled.has(speakers[at].character!) && !isNamed(at)) addEvidence(speakers[at].character!, lean * GUESSED);
}
