import { addTo, topKeys } from './collections';
import type { Actor } from './stage';

/** For each passage, how strongly it suggests that each actor is there. */
export type Presence = Map<Actor, number>[];

const REACH = { before: 30, after: 10 } as const;
const FADES = { before: 0.86, after: 0.75 } as const;
/** No passage counts for more than this, however long it is. */
const MOST_IN_A_PASSAGE = 4;
/** What the chapter's leading figure counts for anywhere in it. */
const LEADING_FIGURE = 1;
export const CANDIDATES = 8;

/** Gives a function that tells how much each actor is around a passage. */
export function sceneFinder(presence: Presence): (index: number) => Map<Actor, number> {
    const capped = presence.map(present => topKeys(present, CANDIDATES).map(actor => [actor, Math.min(present.get(actor)!, MOST_IN_A_PASSAGE)] as const));
    const totals = new Map<Actor, number>();
    for (const [actor, weight] of capped.flat()) addTo(totals, actor, weight);
    const leading = topKeys(totals, CANDIDATES);
    const throughout = leading.map(actor => [actor, (LEADING_FIGURE * totals.get(actor)!) / totals.get(leading[0])!] as const);

    return index => {
        const scene = new Map(throughout);
        for (let at = Math.max(0, index - REACH.before); at < Math.min(capped.length, index + REACH.after); at++) {
            const fade = at <= index ? FADES.before ** (index - at) : FADES.after ** (at - index);
            for (const [actor, weight] of capped[at]) addTo(scene, actor, weight * fade);
        }
        return scene;
    };
}
