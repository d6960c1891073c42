import { countWords, type GlossaryTerm } from '@facing/contract';
import type { NameMatcher } from '@facing/contract/names';
import type { Hints, LanguagePair } from '@facing/engine/translation';

import { findWrongPronoun, hasForeignSuffix, namesGrammar, pronounGrammar, type PronounRule, scriptGrammar } from './constraints';
import { repairNames } from './repair';
import { describeScene, DESCRIPTION_ECHO, type Scene } from './scenes';
import { asName, type Name, writeStandIns } from './stand-ins';
import { halve, overlapsAny } from './text';

/** The names of a request. */
export interface Roll {
    pair: LanguagePair;
    /** Names as the source writes them. */
    findForms: NameMatcher<Name>;
    findStandIns: NameMatcher<Name>;
    /** A form to call a character by where the piece has none. Somebody known only by a role has no name. */
    nameFor(term: GlossaryTerm): Name | undefined;
}

/** A piece of the source, and what is known around it. */
export interface Job {
    piece: string;
    scene: Scene;
    /** Null for half of a piece that failed, which goes straight to the stricter tries. */
    preceding: string | null;
}

export const ATTEMPTS = 3;

/** In place of an answer: more tries are of no use, and the piece is to be translated in halves. */
export const CUT_IT = '\0';

export interface Steering {
    /** The piece with a stand-in for every name. */
    text: string;
    hints(attempt: number): Hints;
}

function pronounRuleOf({ only, present, bystander }: Scene, nameOf: (term: GlossaryTerm) => string | undefined): PronounRule | null {
    const own = only === 'neutral' ? present.find(term => term.gender === 'neutral') : undefined;
    const objectName = bystander && bystander !== 'unnamed' ? nameOf(bystander) : undefined;
    return only && { only, ownName: own && nameOf(own), objectName, freeObjects: bystander !== null && !objectName };
}

/** Gives the hints for each try at a piece. What the check of one answer finds becomes the constraint on the next. */
export function steer({ piece, scene, preceding }: Job, { pair, findForms, findStandIns, nameFor }: Roll): Steering {
    const mentions = findForms(piece);
    const wanted = mentions.map(mention => mention.owner);
    const text = writeStandIns(piece, mentions);
    const nameOf = (term: GlossaryTerm): string | undefined => (wanted.find(name => name.term === term) ?? nameFor(term))?.standIn;
    const rule = pronounRuleOf(scene, nameOf);
    // A subject that the source leaves out may come back as a name.
    const mayBeNamed = new Set([...wanted.map(name => name.term), scene.present[0], scene.speaker]);
    let cast = describeScene(scene, term => nameOf(term) ?? asName(term.original));
    let grammar: string | undefined;

    function requireNames(): string {
        const firsts = mentions.filter(({ owner }, at) => wanted.findIndex(name => name.standIn === owner.standIn) === at);
        const wordsBefore = (at: number): number => countWords(piece.slice(firsts[at - 1]?.end ?? 0, firsts[at].start));
        return namesGrammar(
            firsts.map(({ owner }, at) => ({ standIn: owner.standIn, wordsBefore: wordsBefore(at) })),
            pair,
        );
    }

    function review(raw: string, background: string, isFirst: boolean): string | null {
        const written = findStandIns(raw);
        if (background && (DESCRIPTION_ECHO.test(raw) || written.some(({ owner }) => !mayBeNamed.has(owner.term) && !text.includes(owner.standIn)))) {
            // The background has leaked into the answer.
            [cast, grammar] = ['', undefined];
            return null;
        }
        const copied = findForms(raw).filter(match => wanted.includes(match.owner) && !overlapsAny(match, written));
        const answer = repairNames(writeStandIns(raw, copied), text, wanted, findStandIns);
        const found = findStandIns(answer);
        if (hasForeignSuffix(answer, found, pair)) return null;
        if (wanted.some(({ standIn }) => !found.some(({ owner }) => owner.standIn === standIn))) {
            // A missing name mostly means a missing clause, so halves are truer than a name forced in. A sentence gets one more try whole.
            if (halve(piece, mentions, !isFirst)) return CUT_IT;
            grammar = halve(piece, mentions) ? undefined : requireNames();
            return null;
        }
        const wrong = rule && findWrongPronoun(answer, rule, pair.dst, found);
        if (wrong && scene.bystander !== 'unnamed') mayBeNamed.add(scene.bystander ?? undefined);
        grammar = (wrong && pronounGrammar(answer, wrong, rule, pair)) || undefined;
        return grammar ? null : answer;
    }

    function hints(attempt: number): Hints {
        if (attempt > 0 || preceding === null) {
            // Background in English can draw a model into English, so a piece that keeps failing goes without. The checks stay.
            const context = grammar || attempt <= (preceding === null ? 0 : 1) ? cast : '';
            // With no halves to fall back on, the last try must not fail for want of a name.
            if (attempt === ATTEMPTS - 1 && mentions.length > 0 && !halve(piece, mentions)) grammar ??= requireNames();
            return { text, context, grammar: grammar ?? scriptGrammar(pair), review: raw => review(raw, context, false) };
        }
        // A case ending tells who does what, so the first try keeps it and gives the name as a term.
        const inflected = new Map(mentions.filter(match => match.inflected).map(({ start, end, owner }) => [piece.slice(start, end), owner.standIn]));
        const terms = Array.from(inflected, ([from, to]) => ({ from, to }));
        const context = `${cast} ${preceding}`.trim();
        return {
            text: writeStandIns(
                piece,
                mentions.filter(match => !match.inflected),
            ),
            terms,
            context,
            review: raw => review(raw, context, true),
        };
    }

    return { text, hints };
}
