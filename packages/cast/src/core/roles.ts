import { formsOf, isRole } from '@facing/contract/names';

import { addTo, pushTo } from './collections';
import { GENDER, PERSON } from './evidence';
import { addEvidence, pronounAfter } from './forms';
import type { Actor, Stage } from './stage';
import { taggedSpeaker } from './turns';
import type { Character, Lean, Passage, PersonName } from './types';
import type { Dialogue } from './voices';

/** Somebody without a name earns a row in a chapter with this many lines, if speech tags give their role, or others call them by it, this often. */
const FEWEST = { lines: 5, cues: 2 } as const;
/** Speech calls "the Fox" plain Fox, so not every mention has the article. */
const ARTICLE_SHARE = 1 / 3;

/** A mention, and what the pronoun after it says of gender. */
type Use = Character['mentions'][number] & { pronoun: Lean };

function nounsByActor(passages: Passage[], stage: Stage): Map<Actor, Use[]> {
    const nouns = new Map<Actor, Use[]>();
    passages.forEach(({ parts }, passage) =>
        parts.forEach((part, place) =>
            part.references.forEach((reference, at) => {
                const actor = (reference.kind === 'noun' || reference.name?.role) && stage.actorOf.get(reference);
                if (actor) pushTo(nouns, actor, { reference, passage, part, pronoun: pronounAfter(parts, place, at) });
            }),
        ),
    );
    return nouns;
}

/**
 * Makes characters of the strangers who keep speaking under one role, such as "the ferryman", and returns them.
 * Those that the glossary already has by their role gain this chapter's mentions.
 */
export function castRoles({ passages, tags, turns, speakers }: Dialogue, stage: Stage, unwanted: Set<string>): Character[] {
    const [lines, cues] = [new Map<Actor, number>(), new Map<Actor, number>()];
    speakers.forEach((actor, at) => {
        const { passage, addressee } = turns[at];
        addTo(lines, actor);
        if (taggedSpeaker(tags[passage], stage) === actor) addTo(cues, actor);
        if (addressee && speakers[at + 1] === addressee) addTo(cues, addressee);
    });

    const added: Character[] = [];
    for (const [actor, mentions] of nounsByActor(passages, stage)) {
        const [{ reference: first }] = mentions;
        const role = first.name?.role ?? first.epithet;
        const keepsSpeaking = lines.get(actor)! >= FEWEST.lines && cues.get(actor)! >= FEWEST.cues;
        if (role && !actor.character && keepsSpeaking && !first.vague && !unwanted.has(role)) {
            const name: PersonName = { text: role, role, lean: 0, personhood: PERSON.enough };
            actor.character = { names: [name], mentions: [], epithets: new Set(), personhood: PERSON.enough, evidence: { male: 0, female: 0 } };
            added.push(actor.character);
        }
        const { character } = actor;
        const name = character?.names.find(({ text }) => text === role);
        if (!character || !name) continue;
        const counted = new Set(character.mentions.map(({ reference }) => reference));
        for (const mention of mentions.filter(({ reference }) => !counted.has(reference))) {
            mention.reference.name = name;
            character.mentions.push(mention);
            addEvidence(character, (mention.reference.lean ?? 0) * GENDER.likely);
            addEvidence(character, mention.pronoun);
        }
    }
    return added;
}

/** The forms that are ordinary words, in lower case, as a glossary's epithets list them. A form that the glossary has stays what it was. */
export function rolesOf({ term, names, mentions }: Character): string[] {
    const takesArticle = term
        ? isRole(term)
        : mentions.filter(({ reference }) => reference.afterArticle && !reference.name?.title).length > ARTICLE_SHARE * mentions.length;
    const listed = term ? formsOf(term) : [];
    return names.filter(({ text, role, common }) => !listed.includes(text) && (role || (common && takesArticle))).map(({ text }) => text.toLowerCase());
}
