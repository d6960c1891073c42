import { overlapX } from '@facing/engine/page';

import { indexByBaseline, rightOf, type Run } from './runs';

const READING = /^[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Bopomofo}ー・ˊˇˋ˙﹅﹆•\s]+$/u;
const HAN = /\p{Script=Han}/u;
const LARGEST_SHARE = 0.7;

/** Takes ruby out of the text and hangs it on the run that it annotates. */
export function withRubyAttached(runs: Run[]): Run[] {
    const between = indexByBaseline(runs);
    const basesOf = (ruby: Run): Run[] =>
        between(ruby.baseline + ruby.size, ruby.baseline + 4 * ruby.size).filter(
            base => ruby.size <= LARGEST_SHARE * base.size && base.baseline - ruby.baseline < 1.35 * base.size && overlapX(ruby.box, base.box) > 0,
        );
    let previous: { ruby: Run; entry: NonNullable<Run['ruby']>[number]; taken: Set<string> } | undefined;

    return runs.filter(ruby => {
        const bases = READING.test(ruby.text) ? basesOf(ruby).sort((a, b) => a.box.x - b.box.x) : [];
        if (bases.length === 0) return true;
        // A reading that is spread over its word comes in pieces.
        const goesOn =
            previous && Math.abs(previous.ruby.baseline - ruby.baseline) < ruby.size / 2 && ruby.box.x - rightOf(previous.ruby.box) < 1.2 * ruby.size;
        if (previous && goesOn) previous.entry.box = { ...previous.entry.box, w: rightOf(ruby.box) - previous.entry.box.x };
        else {
            previous = { ruby, entry: { box: ruby.box, base: '', reading: '' }, taken: new Set() };
            (bases[0].ruby ??= []).push(previous.entry);
        }
        const { entry, taken } = Object.assign(previous, { ruby });
        entry.reading += ruby.text.replace(/\s/g, '');
        for (const base of bases) {
            [...base.text].forEach((character, at, all) => {
                const w = base.box.w / all.length;
                const isUnder = overlapX({ ...base.box, x: base.box.x + at * w, w }, ruby.box) > 0.3 * ruby.size;
                if (!isUnder || !HAN.test(character) || taken.has(`${base.order}:${at}`)) return;
                taken.add(`${base.order}:${at}`);
                entry.base += character;
            });
        }
        return false;
    });
}
