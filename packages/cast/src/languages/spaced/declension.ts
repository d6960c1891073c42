import { inflectionsOf } from '@facing/contract/names';

import { addTo, listOf, maxBy, memoize } from '../../core/collections';
import { FEMALE, GENDER, MALE } from '../../core/evidence';
import type { Lean } from '../../core/types';
import type { Grammar } from './grammar';

export interface BaseForm {
    words: string[];
    /** The text has another case than the nominative. */
    oblique: boolean;
}

/** What the words around a name say of it. */
export interface CaseClues {
    title: Lean;
    /** The gender of a verb that it may be the subject of. */
    verb: Lean;
    afterPreposition: boolean;
    /** It follows a word such as "mother", whose owner it may be. */
    afterRelative?: boolean;
    /** Another word of its clause stands before it. */
    governed?: boolean;
    /** A speaker calls it out, which takes the nominative. */
    called?: boolean;
}

export type Decliner = (words: string[], clues: CaseClues) => BaseForm;

const SCORE = {
    known: 3,
    asWritten: 0.8,
    undeclined: -1,
    caseOfAnother: -3,
    mansSurname: 2,
    called: 1.5,
    listed: 0.5,
    wrongSex: -4,
    title: 5,
    verb: 2.5,
    preposition: 2,
} as const;
const LONGEST_ENDING = 3;
/** Objects stand beside verbs too, and no name that declines has these endings as a subject. */
const NEVER_NOMINATIVE = /(?:[уюеы]|[оеы]м|ові|еві|o[wv]i|[uęąě]|em)$/;
const POSSESSIVE = /^[иії]н/;
const ENDS_IN_CONSONANT = /[бвгдзклмнпрстфх]$/;
/** The second half of such a name is an adjective, and declines as one. */
const JUNIOR = /-младш\p{L}+$/u;

/**
 * Puts names into the nominative. One ending fits several names (Ивановой, Александра), so each reading is weighed by the dictionary,
 * the glossary, the other forms in the chapter, and agreement.
 */
export function createDecliner(surfaces: Set<string>, known: Set<string>, grammar: Grammar): Decliner {
    const endings = ['', ...listOf(grammar.table.nominatives ?? '')];
    const isWritten = (word: string): boolean => known.has(word) || surfaces.has(word);
    const basesOf = memoize((surface: string): string[] => {
        const bases = new Set([surface]);
        for (let cut = 1; cut <= Math.min(LONGEST_ENDING, surface.length - 1); cut++) {
            for (const base of endings.map(ending => surface.slice(0, -cut) + ending)) {
                // Дарье is Дарья's, unless there is a Дарий.
                if (base.endsWith('ий') && /ь[яюе]$/.test(surface) && !isWritten(base)) continue;
                if (!/ь[йьа]$|иа$/.test(base) && inflectionsOf(base.toLowerCase(), grammar.code).includes(surface.toLowerCase())) bases.add(base);
            }
        }
        return [...bases];
    });
    const share = (surface: string, base: string): number => (surface === base ? 1 : 0.5);
    const support = new Map<string, number>();
    for (const surface of surfaces) for (const base of basesOf(surface)) addTo(support, base, share(surface, base));

    const readWord = (surface: string, sex: Lean, oblique: boolean, alone: boolean, titledAsMan: boolean): { base: string; score: number } => {
        const readings = (oblique ? basesOf(surface) : [surface]).map(base => {
            const { lean, personhood, part, vocative } = grammar.lexicon.lookUp(base);
            const others = Math.max(0, (support.get(base) ?? 0) - share(surface, base));
            const asWritten = base === surface ? SCORE.asWritten + (oblique || (!part && NEVER_NOMINATIVE.test(base)) ? SCORE.undeclined : 0) : 0;
            const isCaseOfAnother =
                base === surface && (!part || NEVER_NOMINATIVE.test(base)) && basesOf(surface).some(other => other !== surface && isWritten(other));
            const unheardOf = base !== surface && (vocative || (!part && !others && !known.has(base) && !(titledAsMan && ENDS_IN_CONSONANT.test(base))));
            const fit = Math.abs(lean) >= GENDER.likely && lean * sex < 0 ? SCORE.wrongSex : 0;
            // Only a name of one word forms a possessive, and a woman's name that ends in a consonant does not decline.
            const isPossessive = base !== surface && POSSESSIVE.test(surface.slice(base.length - 1));
            const impossible = !alone && (isPossessive || (sex === FEMALE && base !== surface && ENDS_IN_CONSONANT.test(base)));
            return {
                base,
                score:
                    unheardOf || impossible
                        ? -Infinity
                        : others +
                          asWritten +
                          fit +
                          (isCaseOfAnother ? SCORE.caseOfAnother : 0) +
                          (part ? personhood * SCORE.listed : 0) +
                          (known.has(base) ? SCORE.known : 0),
            };
        });
        return maxBy(readings, ({ score }) => score)!;
    };

    return (written, { title, verb, afterPreposition, afterRelative, governed, called }) => {
        const words = written.map(word => word.replace(JUNIOR, ''));
        const readings = [MALE, FEMALE].flatMap(sex =>
            [false, true].map(oblique => {
                const read = words.map(word => readWord(word, sex, oblique, words.length === 1, title > 0));
                const shown = read.reduce((lean, { base }) => lean || Math.sign(grammar.lexicon.lookUp(base).lean), 0) || sex;
                const namesOwner = afterRelative && read[0].base !== words[0] && isWritten(read[0].base);
                // "Отряд Зотова" is more often a man's than a woman's name.
                const isMansSurname = oblique && governed && words.length === 1 && grammar.lexicon.lookUp(read[0].base).lean >= GENDER.certain;
                const clues =
                    (called && !oblique ? SCORE.called : 0) +
                    (isMansSurname ? SCORE.mansSurname : 0) +
                    title * shown * SCORE.title +
                    (!oblique && !afterRelative && verb === shown && !NEVER_NOMINATIVE.test(words.at(-1)!) ? SCORE.verb : 0) +
                    (oblique && (afterPreposition || namesOwner) ? SCORE.preposition : 0);
                return { read, oblique, sex, score: read.reduce((sum, { score }) => sum + score, clues) };
            }),
        );
        const { read, oblique, sex } = maxBy(readings, ({ score }) => score)!;
        return { words: read.map(({ base }, at) => (JUNIOR.test(written[at]) ? `${base}-младш${sex === MALE ? 'ий' : 'ая'}` : base)), oblique };
    };
}
