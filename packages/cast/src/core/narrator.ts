import { addTo, maxBy } from './collections';
import type { Tag } from './tags';
import type { Character, Passage } from './types';

/** The epithet under which a glossary remembers who tells the story. */
export const NARRATOR = 'I';

const SCORE = { remembered: 4, addressedInReply: 2, addressed: 0.5, narrated: -1.5, enough: 2 } as const;
/** Fewer than this may be a letter or a thought in a story told in the third person. */
const FIRST_PERSON_WORDS = 8;

/** Who tells a first-person story: somebody whom others address when "I" speaks, and whom the narration does not name. */
export function findNarrator(passages: Passage[], tags: (Tag | undefined)[], characters: Character[]): Character | undefined {
    const speaksAt = (index: number): boolean => tags[index]?.reference.kind === 'narrator';
    const words = passages.flatMap(({ parts }) => parts.flatMap(part => (part.spoken ? [] : part.references.filter(({ kind }) => kind === 'narrator'))));
    if (!words.length) return undefined;
    const firstPerson = words.length >= FIRST_PERSON_WORDS || tags.some((_, index) => speaksAt(index));

    const scores = new Map<Character, number>();
    for (const character of characters) {
        if (character.epithets.has(NARRATOR)) addTo(scores, character, SCORE.remembered);
        for (const { reference, passage, part } of character.mentions) {
            if (!part.spoken) addTo(scores, character, reference.role === 'subject' ? SCORE.narrated * 2 : SCORE.narrated);
            else if (reference.role !== 'address' || !firstPerson) continue;
            else if (speaksAt(passage)) addTo(scores, character, SCORE.narrated * 2);
            else addTo(scores, character, speaksAt(passage - 1) || speaksAt(passage + 1) ? SCORE.addressedInReply : SCORE.addressed);
        }
    }
    const best = maxBy(scores.keys(), character => scores.get(character)!);
    return best && scores.get(best)! >= SCORE.enough ? best : undefined;
}
