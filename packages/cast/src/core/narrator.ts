import { addTo, maxBy } from './collections';
import type { Tag } from './tags';
import type { Character, Passage, Span } from './types';

/** The epithet under which a glossary remembers who tells the story. */
const NARRATOR = 'I';
/** And the one for those whom that narrator has named in the third person, and who are therefore somebody else. */
const NOT_NARRATOR = 'not I';

const SCORE = { remembered: 6, namesSelf: 4, addressedInReply: 2, addressed: 0.5, narrated: -1.5, narratedBefore: -7, acts: -3, enough: 2 } as const;
/** A line this little longer than a name is a cry, and may be any foreign word. */
const CRY = 4;
/** A rarer "I" than this is a stray piece of speech. */
const PARAGRAPHS_TO_AN_I = 25;

/** A narrator who acts this often in the third person has handed the story over. */
const DEEDS_OF_ANOTHER = 3;

const isSetOff = (text: string, { end }: Span): boolean => /[,!?]/.test(text[end] ?? '');

/** Who tells a first-person story: somebody whom others address when "I" speaks, and whom the narration does not name. The finding is noted in the characters' epithets. */
export function identifyNarrator(passages: Passage[], tags: (Tag | undefined)[], characters: Character[]): Character | undefined {
    const speaksAt = (index: number): boolean => tags[index]?.reference.kind === 'narrator';
    const words = passages.flatMap(({ parts }) => parts.flatMap(part => (part.spoken ? [] : part.references.filter(({ kind }) => kind === 'narrator'))));
    if (!words.length || words.length * PARAGRAPHS_TO_AN_I < passages.length) return undefined;
    // Letters and thoughts say "I" too, so it takes a speech tag to choose a narrator anew.
    const firstPerson = tags.some((_, index) => speaksAt(index));

    const hasNarrator = firstPerson || characters.some(({ epithets }) => epithets.has(NARRATOR));

    // A narrator who thinks "Come on, Ann, move" is still Ann.
    const mentionsByOthers = ({ mentions, epithets }: Character): Character['mentions'] =>
        epithets.has(NARRATOR) ? mentions.filter(({ reference, passage, part }) => part.spoken || !isSetOff(passages[passage].text, reference)) : mentions;

    const scores = new Map<Character, number>();
    for (const character of characters) {
        if (character.epithets.has(NARRATOR)) addTo(scores, character, SCORE.remembered);
        if (character.epithets.has(NOT_NARRATOR)) addTo(scores, character, SCORE.narratedBefore);
        for (const { reference, passage, part } of mentionsByOthers(character)) {
            if (reference.introduces && (!part.spoken || speaksAt(passage))) addTo(scores, character, SCORE.namesSelf);
            else if (!part.spoken) addTo(scores, character, reference.role === 'subject' ? SCORE.acts : SCORE.narrated);
            else if (reference.role !== 'address' || !firstPerson || part.text.length <= reference.end - reference.start + CRY) continue;
            else if (speaksAt(passage)) addTo(scores, character, SCORE.acts);
            else addTo(scores, character, speaksAt(passage - 1) || speaksAt(passage + 1) ? SCORE.addressedInReply : SCORE.addressed);
        }
    }
    const best = maxBy(scores.keys(), character => scores.get(character)!);
    const narrator = best && scores.get(best)! >= SCORE.enough ? best : undefined;
    for (const character of characters) {
        const deeds = mentionsByOthers(character).filter(({ part, reference }) => !part.spoken && reference.role === 'subject').length;
        // Narrators do name themselves now and then, in reported speech.
        const acts = hasNarrator && deeds >= (character.epithets.has(NARRATOR) ? DEEDS_OF_ANOTHER : 1);
        if (character === narrator || acts) character.epithets = new Set([character === narrator ? NARRATOR : NOT_NARRATOR, ...character.epithets]);
    }
    return narrator;
}
