import { addTo, maxBy } from './collections';
import { couldAnswerTo } from './fit';
import { absorb } from './grouping';
import type { Tag } from './tags';
import type { Character, Profile, Reference } from './types';

const FEWEST_REPLIES = 2;
const SHARE_OF_REPLIES = 0.7;

/**
 * Narration may know somebody by a surname whom friends call by a given name, with nothing in the text to join the two.
 * A new name that is only ever spoken belongs to whoever keeps answering to it.
 */
export function mergeByReplies(characters: Character[], tags: (Tag | undefined)[], profile: Profile): Character[] {
    const owners = new Map<Reference, Character>(characters.flatMap(character => character.mentions.map(({ reference }) => [reference, character] as const)));
    const taggedAt = (index: number): Reference | undefined => {
        const tag = tags[index];
        return tag?.kind === 'speech' && (tag.reference.kind === 'name' || tag.reference.kind === 'narrator') ? tag.reference : undefined;
    };
    const merged = new Set<Character>();
    for (const called of characters) {
        if (called.term || called.mentions.some(({ part }) => !part.spoken)) continue;
        const replies = new Map<Character | undefined, number>();
        for (const passage of new Set(called.mentions.flatMap(({ reference, passage }) => (reference.role === 'address' ? [passage] : [])))) {
            const reply = taggedAt(passage + 1) ?? taggedAt(passage - 1);
            if (reply) addTo(replies, owners.get(reply));
        }
        const answerer = maxBy(replies.keys(), character => replies.get(character)!);
        const [times, all] = [replies.get(answerer) ?? 0, [...replies.values()].reduce((sum, count) => sum + count, 0)];
        const callsThemself = called.mentions.some(({ passage }) => owners.get(taggedAt(passage)!) === answerer);
        if (!answerer || times < FEWEST_REPLIES || times < SHARE_OF_REPLIES * all || callsThemself || !couldAnswerTo(answerer, called, profile)) continue;
        absorb(answerer, called);
        merged.add(called);
    }
    return characters.filter(character => !merged.has(character));
}
