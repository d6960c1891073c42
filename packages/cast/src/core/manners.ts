import { addTo } from './collections';
import type { Actor, Stage } from './stage';
import { taggedSpeaker } from './turns';
import type { Profile } from './types';
import { type Dialogue, lineOf } from './voices';

interface Habit {
    lines: number;
    uses: Map<RegExp, number>;
}

/** How many of a speaker's own lines weigh as much as the way that everybody speaks. */
const PRIOR_LINES = 2;

/** People keep to their level of politeness. This learns it from the lines whose tag gives the speaker, and adds it to the scores of every turn. */
export function weighManners({ turns, passages, tags }: Omit<Dialogue, 'speakers'>, stage: Stage, { manners = [] }: Profile): void {
    const shown = turns.map(({ passage }) => lineOf(passages[passage])).map(line => manners.filter(manner => manner.test(line)));
    const overall = new Map<RegExp, number>();
    const habits = new Map<Actor, Habit>();
    turns.forEach(({ passage }, at) => {
        for (const manner of shown[at]) addTo(overall, manner);
        const actor = taggedSpeaker(tags[passage], stage);
        if (!actor) return;
        const habit = habits.get(actor) ?? { lines: 0, uses: new Map() };
        habits.set(actor, habit);
        habit.lines++;
        for (const manner of shown[at]) addTo(habit.uses, manner);
    });

    const fitOf = (manner: RegExp, { lines, uses }: Habit): number => {
        const usual = overall.get(manner)! / turns.length;
        return Math.log(((uses.get(manner) ?? 0) + PRIOR_LINES * usual) / (lines + PRIOR_LINES) / usual);
    };
    turns.forEach(({ scores, continues }, at) => {
        for (const actor of continues ? [] : scores.keys()) {
            const habit = habits.get(actor);
            if (habit) for (const manner of shown[at]) addTo(scores, actor, fitOf(manner, habit));
        }
    });
}
