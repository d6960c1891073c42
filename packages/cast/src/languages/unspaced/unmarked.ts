import { addTo } from '../../core/collections';
import { GENDER, MALE } from '../../core/evidence';
import { speechCursor } from '../../core/quotes';
import type { Paragraph, PersonName, Reference } from '../../core/types';

const FEWEST_MENTIONS = 8;
const NEARBY = 25;
/** The share of a man's mentions that may have a word for a woman nearby. */
const BY_CHANCE = 0.2;
/** How many of a man's mentions there are, at least, for each "she" in the chapter. */
const MENTIONS_TO_A_PRONOUN = 15;

/**
 * Japanese and Chinese narration drops "he" freely, but marks a woman sooner or later. So somebody who is named again and again,
 * with no word for a woman nearby and hardly a "she" in the chapter, is a man. `she` is a global pattern.
 */
export function presumeUnmarkedMen(paragraphs: Paragraph[], references: Reference[][], woman: RegExp, she: RegExp): void {
    const [mentions, marked] = [new Map<PersonName, number>(), new Map<PersonName, number>()];
    const described = new Set<PersonName>();
    let pronouns = 0;
    paragraphs.forEach((paragraph, index) => {
        const isSpoken = speechCursor(paragraph);
        pronouns += paragraph.text.match(she)?.length ?? 0;
        for (const { name, start, end, lean = 0 } of references[index]) {
            if (name && lean < 0) described.add(name);
            if (!name || isSpoken(start)) continue;
            addTo(mentions, name);
            if (woman.test(paragraph.text.slice(Math.max(0, start - NEARBY), end + NEARBY))) addTo(marked, name);
        }
    });
    for (const [name, times] of mentions) {
        const isUnmarked = (marked.get(name) ?? 0) <= BY_CHANCE * times && pronouns * MENTIONS_TO_A_PRONOUN <= times;
        if (times >= FEWEST_MENTIONS && isUnmarked && name.lean >= 0 && !described.has(name)) name.lean = Math.max(name.lean, MALE * GENDER.enough);
    }
}
