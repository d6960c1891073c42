import { countWords, type LanguageCode } from '@facing/contract';
import type { NameMatch, NameMatcher } from '@facing/contract/names';
import type { Hints } from '@facing/engine/translation';

import { findWrongPronoun, namesGrammar, pronounGrammar } from './constraints';
import { halve } from './halves';
import { repairNames } from './repair';
import type { KnownGender } from './scenes';
import { type Name, replaceMatches } from './stand-ins';

/** What all the pieces of a request share. */
export interface Roll {
    dst: LanguageCode;
    /** In a piece: stand-ins, and the inflected names that are still as the source has them. */
    findInPiece: NameMatcher<Name>;
    findInAnswer: NameMatcher<Name>;
    /** Names as the source writes them. */
    findForms: NameMatcher<Name>;
}

/** What one piece is to be told, and held to. */
export interface Brief {
    cast: string;
    preceding: string;
    only: KnownGender | null;
    /** The stand-in that may take the place of a neutral character's pronoun. */
    neutralName?: string;
}

export function writeStandIns(text: string, matches: NameMatch<Name>[]): string {
    return replaceMatches(text, matches, ({ owner }) => owner.standIn);
}

/** Gives the hints for each try at a piece. What the check of one answer finds becomes the constraint on the next. */
export function steer(
    piece: string,
    { cast, preceding, only, neutralName }: Brief,
    { dst, findInPiece, findInAnswer, findForms }: Roll,
): (attempt: number) => Hints {
    const mentions = findInPiece(piece);
    const wanted = mentions.map(mention => mention.owner);
    const firstMentions = mentions.filter(({ owner }, at) => wanted.findIndex(name => name.standIn === owner.standIn) === at);
    const withStandIns = writeStandIns(piece, mentions);
    let grammar: string | undefined;

    function review(raw: string): string | null {
        const copied = findForms(raw).filter(
            ({ owner, start, end }) => wanted.includes(owner) && !findInAnswer(raw).some(name => name.start < end && start < name.end),
        );
        const answer = repairNames(writeStandIns(raw, copied), withStandIns, wanted, findInAnswer);
        const found = findInAnswer(answer);
        if (wanted.some(({ standIn }) => !found.some(({ owner }) => owner.standIn === standIn))) {
            // A missing name mostly means a missing clause. Where the piece can be cut, halves are truer than a name forced in.
            const places = firstMentions.map(({ owner, start }, at) => ({
                standIn: owner.standIn,
                wordsBefore: countWords(piece.slice(firstMentions[at - 1]?.end ?? 0, start)),
            }));
            grammar = halve(piece) ? undefined : namesGrammar(places, dst);
            return null;
        }
        const wrong = only && findWrongPronoun(answer, only, dst, found);
        if (!wrong || (only === 'neutral' && !neutralName && dst !== 'en')) return answer;
        grammar = pronounGrammar(answer, wrong, only, dst, neutralName);
        return null;
    }

    return attempt => {
        if (attempt > 0) return { text: withStandIns, context: cast, grammar, review };
        // A case ending tells who does what, so the first try keeps it and gives the name as a term.
        const terms = [...new Map(mentions.filter(({ inflected }) => inflected).map(({ start, end, owner }) => [piece.slice(start, end), owner.standIn]))];
        return { terms: terms.map(([from, to]) => ({ from, to })), context: `${preceding} ${cast}`, review };
    };
}
