import { addTo, maxBy, pushTo } from './collections';
import { differ, sexOf } from './evidence';
import { narrated } from './fit';
import { probableSex } from './gender';
import type { Presence } from './scene';
import type { Character, Passage, Reference, Sex } from './types';

/** Anybody who may speak: a character, an unnamed narrator, or a stranger such as "the driver". */
export interface Actor {
    character?: Character;
    sex?: Sex;
}

export interface Stage {
    narrator: Actor;
    /** Names are certain; pronouns and nouns are guesses. */
    actorOf: Map<Reference, Actor>;
    presence: Presence;
    /** For each passage, whom its speech names without addressing them. */
    talkedAbout: Presence;
}

const PRESENCE = { subject: 1, narrated: 0.4, addressed: 1.5, spokenOf: 0.02, guessed: 0.3 } as const;
/** How many of the people last named a pronoun may go back to. */
const IN_FOCUS = 6;
const RECURRING = 2;
const FOCUS_FADES = 0.6;
const FOCUS_OF_OBJECT = 0.25;

/** Works out whom each reference stands for, and who is present where. */
export function setStage(passages: Passage[], characters: Character[], storyteller: Character | undefined): Stage {
    const actorOf = new Map<Reference, Actor>();
    const byEpithet = new Map<string, Actor[]>();
    const leading = new Map<Sex | undefined, Actor>();
    let narrator: Actor = {};
    for (const character of characters) {
        const actor = { character, sex: probableSex(character) };
        if (narrated(character) > narrated(leading.get(actor.sex)?.character)) leading.set(actor.sex, actor);
        if (character === storyteller) narrator = actor;
        for (const { reference } of character.mentions) actorOf.set(reference, actor);
        for (const epithet of character.epithets) if ((byEpithet.get(epithet)?.length ?? 0) < IN_FOCUS) pushTo(byEpithet, epithet, actor);
    }

    let focus = new Map<Actor, number>();
    const guess = (reference: Reference, spoken: boolean): Actor | undefined => {
        const sex = sexOf(reference.lean);
        const epithet = reference.name?.role ?? reference.epithet;
        if (reference.kind === 'narrator') return spoken ? undefined : narrator;
        if (reference.leads && !spoken) return leading.get(sex);
        if (epithet) {
            const holders = (byEpithet.get(epithet) ?? []).filter(actor => spoken || actor !== narrator);
            if (holders.length || spoken) return maxBy(holders, actor => (focus.get(actor) ?? 0) + (actor.character?.mentions.length ?? 0) / 100);
            pushTo(byEpithet, epithet, { sex });
            return byEpithet.get(epithet)!.at(-1);
        }
        if (spoken || reference.kind !== 'pronoun') return undefined;
        const fitting = [...focus.keys()].filter(actor => !differ(actor.sex, sex));
        return maxBy(fitting, actor => focus.get(actor)! * (actor.sex ? 1 : 0.5));
    };

    // A stranger who keeps coming up is as present as anybody with a name.
    const appearances = new Map<Actor, number>();
    const recurs = (actor: Actor): boolean => appearances.get(actor)! >= RECURRING;
    const talkedAbout: Presence = passages.map(() => new Map());
    const presence = passages.map(({ parts }, index) => {
        const present = new Map<Actor, number>();
        for (const { references, spoken } of parts) {
            if (!spoken) {
                const kept = [...focus].sort((a, b) => b[1] - a[1]).slice(0, IN_FOCUS);
                focus = new Map(kept.map(([actor, weight]) => [actor, weight * FOCUS_FADES]));
            }
            for (const reference of references) {
                const actor = actorOf.get(reference) ?? guess(reference, spoken);
                if (!actor) continue;
                actorOf.set(reference, actor);
                if (reference.kind === 'noun' && reference.role === 'subject') addTo(appearances, actor);
                if (spoken && reference.role !== 'address') talkedAbout[index].set(actor, 1);
                const inNarration = reference.role === 'subject' ? PRESENCE.subject : PRESENCE.narrated;
                const inSpeech = reference.role === 'address' ? PRESENCE.addressed : PRESENCE.spokenOf;
                const certainty = reference.kind !== 'pronoun' && reference.kind !== 'narrator' && (actor.character || recurs(actor)) ? 1 : PRESENCE.guessed;
                addTo(present, actor, (spoken ? inSpeech : inNarration) * certainty);
                if (!spoken && actor !== narrator && (focus.has(actor) || focus.size < 2 * IN_FOCUS))
                    addTo(focus, actor, reference.role === 'subject' ? 1 : FOCUS_OF_OBJECT);
            }
        }
        return present;
    });
    return { narrator, actorOf, presence, talkedAbout };
}
