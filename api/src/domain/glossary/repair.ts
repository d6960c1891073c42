import { likeness, type NameMatch, type NameMatcher } from '@facing/contract/names';

import type { Name } from './stand-ins';
import { overlapsAny, replaceMatches, type Stretch } from './text';

const TITLES = String.raw`(?:(?:[Ee]l|[Ll]a|[Ll]e|[Ii]l|[OoAa]|[Dd]er?|[Dd]ie) )?(?:M(?:rs?|s|me|lle)?\.?|Miss|Sr(?:t?a)?\.?|[Ss]e(?:ñ|nh)or(?:a|ita)?|[Ss]ignor(?:a|e|ina)?|[Mm]onsieur|[Mm]adame|[Mm]ademoiselle|Herrn?|Frau|Fräulein|[Mm]eneer|[Mm]evrouw|[Pp]an(?:i|na|í)?) `;
const TITLED = new RegExp(`^${TITLES}`);
const WORD = String.raw`\p{Lu}[\p{L}\p{M}]*`;
const CAPITALIZED = new RegExp(String.raw`(?<![\p{L}\p{M}])(?:${TITLES})?${WORD}(?: ${WORD})*`, 'gu');
const SENTENCE_START = /(?:^|[.!?…"“«—:]\s*)$/;
/** A sentence's first word is capitalized anyway, so it has to be nearer to count as a name. */
const NEAR = { inside: 0.5, first: 0.65 };

interface Candidate extends Stretch {
    text: string;
}

/** Runs of capitalized words, and every part of one, that no listed name covers. */
function candidatesIn(answer: string, taken: NameMatch<Name>[]): Candidate[] {
    return [...answer.matchAll(CAPITALIZED)]
        .flatMap(run => {
            const words = [...run[0].matchAll(/\S+/g)].map(word => ({ start: run.index + word.index, end: run.index + word.index + word[0].length }));
            return words.flatMap(({ start }, at) => words.slice(at, at + 4).map(({ end }) => ({ start, end, text: answer.slice(start, end) })));
        })
        .filter(candidate => !overlapsAny(candidate, taken));
}

function nearness({ text }: Candidate, standIn: string): number {
    // Mr. Hale comes back as el señor Hale.
    if (TITLED.test(standIn) && TITLED.test(text) && text.replace(TITLED, '') === standIn.replace(TITLED, '')) return 1;
    if (!TITLED.test(standIn) && TITLED.test(text)) return 0;
    return likeness(text.normalize('NFD').replace(/\p{M}/gu, ''), standIn);
}

/** How many more times each name is in `wanted` than in `found`. */
function shortfall(wanted: Name[], found: NameMatch<Name>[]): Map<string, number> {
    const lacking = new Map<string, number>();
    for (const { standIn } of wanted) lacking.set(standIn, (lacking.get(standIn) ?? 0) + 1);
    for (const { owner } of found) lacking.set(owner.standIn, (lacking.get(owner.standIn) ?? 0) - 1);
    return new Map([...lacking].filter(([, times]) => times > 0));
}

/** Corrects names that the model spelled its own way. A word that the source has too is someone else, and stays. */
export function repairNames(answer: string, source: string, wanted: Name[], findStandIns: NameMatcher<Name>): string {
    let repaired = answer;
    for (const [standIn, times] of shortfall(wanted, findStandIns(answer))) {
        for (let fixed = 0; fixed < times; fixed++) {
            // A shorter form of the same name may be what is left of this one.
            const taken = findStandIns(repaired).filter(({ owner }) => wanted.some(name => name.standIn === owner.standIn) || !standIn.includes(owner.standIn));
            const [best] = candidatesIn(repaired, taken)
                .filter(({ text }) => standIn.includes(text) || !source.includes(text))
                .map(candidate => ({ ...candidate, score: nearness(candidate, standIn) }))
                .filter(({ score, start }) => score >= (SENTENCE_START.test(repaired.slice(0, start)) ? NEAR.first : NEAR.inside))
                .sort((a, b) => b.score - a.score);
            if (!best) break;
            repaired = replaceMatches(repaired, [best], () => standIn);
        }
    }
    return repaired;
}
