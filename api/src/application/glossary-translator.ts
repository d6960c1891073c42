import { type GlossaryTerm, type LanguageCode, type Reading, stripMarkers, type TranslateRequest } from '@facing/contract';
import { createGlossaryMatcher, formsOf, isEnforced, isInScriptOf, spellingsOf } from '@facing/contract/names';
import { cutIntoPieces, type HintRequest, type Hints, joinPieces, type Piece, type Translator } from '@facing/engine/translation';

import { readScenes } from '../domain/glossary/scenes';
import { createStandInMatcher, type Name, restoreSpellings, withStandIns, writeStandIns } from '../domain/glossary/stand-ins';
import { ATTEMPTS, CUT_IT, type Job, type Roll, steer, type Steering } from '../domain/glossary/steering';
import { halve, isUnspaced, punctuateFor, replaceMatches, throughMarkers } from '../domain/glossary/text';
import type { TranslatePassages } from './ports';

export type Transliterate = (name: string, src: LanguageCode, dst: LanguageCode, readings?: Reading[]) => Promise<string>;

/** The background before each piece. It is read again for every piece, so it is a sentence or two. */
const PRECEDING_CHARS = { spaced: 240, unspaced: 80 };

/** The names that a request needs: the forms that it holds, and the originals of those on stage. Roles that are simply translated are none. */
async function spellNames(used: Map<GlossaryTerm, Set<string>>, { src, dst, readings }: TranslateRequest, transliterate: Transliterate): Promise<Name[]> {
    const names = [];
    for (const [term, forms] of used) {
        const usual = new Map<string, string>();
        for (const form of formsOf(term)) usual.set(form, isInScriptOf(form, dst) ? form : await transliterate(form, src, dst, readings));
        const spellings = [...spellingsOf(term, form => usual.get(form)!)].filter(
            ([form]) => (form === term.original || forms.has(form)) && isEnforced(term, form),
        );
        names.push(...spellings.map(([form, spelling]) => ({ form, term, spelling, usual: usual.get(form)! })));
    }
    return withStandIns(names, dst);
}

/** The end of what came before, from the start of a word. */
function tailOf(text: string, src: LanguageCode): string {
    const chars = isUnspaced(src) ? PRECEDING_CHARS.unspaced : PRECEDING_CHARS.spaced;
    return text.length > chars ? text.slice(-chars).replace(isUnspaced(src) ? /^[\udc00-\udfff]/ : /^\S*\s/, '') : text;
}

/** Takes the answers to `pieces` off the front of `answers`, and joins them. Null if one of them failed. */
function takeAnswers(pieces: Piece[], answers: (string | null)[], dst: LanguageCode): string | null {
    const taken = answers.splice(0, pieces.length);
    return taken.every(answer => answer !== null) ? joinPieces(pieces, taken, isUnspaced(dst) ? '' : ' ') : null;
}

/** Translates with the glossary's spellings and genders enforced, whatever the model does. */
export function createGlossaryTranslator(translator: Translator, transliterate: Transliterate): TranslatePassages {
    /** The answers hold stand-ins. A piece that fails every try is translated in halves, and those in theirs. */
    async function translateJobs(jobs: Job[], roll: Roll, signal?: AbortSignal): Promise<(string | null)[]> {
        if (jobs.length === 0) return [];
        const { src, dst } = roll.pair;
        const steerings = jobs.map(job => steer(job, roll));
        // Stand-ins may make a piece so long that the translator cuts it again, and each part is then held to its own names.
        const parts = new Map<string, Steering>();
        const hints = ({ index, piece, attempt }: HintRequest): Hints => {
            if (piece === steerings[index].text) return steerings[index].hints(attempt);
            const key = `${index} ${piece}`;
            if (!parts.has(key)) parts.set(key, steer({ ...jobs[index], piece }, { ...roll, findForms: roll.findStandIns }));
            return parts.get(key)!.hints(attempt);
        };
        const tried = await translator.translate(
            steerings.map(({ text }) => text),
            src,
            dst,
            { signal, attempts: ATTEMPTS, hints },
        );
        const answers = tried.map(answer => (answer?.includes(CUT_IT) ? null : answer));

        const halves = jobs.map(({ piece }, index) => (answers[index] === null && halve(piece, roll.findForms(piece))) || []);
        const halfJobs = halves.flatMap((pieces, index) => pieces.map(half => ({ piece: half.text, scene: jobs[index].scene, preceding: null })));
        const halfAnswers = await translateJobs(halfJobs, roll, signal);
        return answers.map((answer, index) => {
            if (answer !== null) return answer === steerings[index].text ? punctuateFor(dst, answer) : answer;
            return halves[index].length === 0 ? null : takeAnswers(halves[index], halfAnswers, dst);
        });
    }

    return async (request, signal) => {
        const { texts, src, dst, glossary = [], context = [], speakers = [] } = request;
        // Without either, the texts may be the unrelated labels of a picture.
        if (!request.glossary && context.length === 0) return translator.translate(texts, src, dst, { signal });

        const findTerms = throughMarkers(createGlossaryMatcher(glossary, src));
        const byOriginal = new Map(glossary.map(term => [term.original, term]));
        const passages = [...context, ...texts].map((text, index) => ({
            speaker: byOriginal.get(speakers[index - context.length]),
            pieces: cutIntoPieces(text).map(piece => {
                const matches = findTerms(piece.text);
                return { ...piece, matches, named: matches.map(match => match.owner), rest: stripMarkers(replaceMatches(piece.text, matches, () => ' ')) };
            }),
        }));
        const scenes = readScenes(passages, glossary, src, dst);

        const used = new Map(
            scenes
                .flat()
                .flatMap(scene => scene.present)
                .map(term => [term, new Set<string>()]),
        );
        for (const { owner, form } of passages.flatMap(({ pieces }) => pieces.flatMap(piece => piece.matches))) used.get(owner)!.add(form);
        const names = await spellNames(used, request, transliterate);
        const byForm = new Map(names.map(name => [name.form, name]));
        const roll: Roll = {
            pair: { src, dst },
            findForms: text => findTerms(text).flatMap(match => (byForm.has(match.form) ? [{ ...match, owner: byForm.get(match.form)! }] : [])),
            findStandIns: createStandInMatcher(names, dst),
            nameFor: term => [...used.get(term)!, term.original].map(form => byForm.get(form)).find(Boolean),
        };

        let before = '';
        const jobs = passages.map(({ pieces }, index) =>
            pieces.map(({ text: piece }, at): Job => {
                const preceding = before;
                before = tailOf(`${before} ${stripMarkers(writeStandIns(piece, roll.findForms(piece)))}`, src);
                return { piece, scene: scenes[index][at], preceding };
            }),
        );
        const answers = await translateJobs(jobs.slice(context.length).flat(), roll, signal);
        return passages.slice(context.length).map(({ pieces }, index) => {
            const joined = takeAnswers(pieces, answers, dst);
            return joined === null ? null : restoreSpellings(joined, roll.findStandIns) || texts[index];
        });
    };
}
