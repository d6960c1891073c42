import { type GlossaryTerm, type LanguageCode, LANGUAGES, type Reading, stripMarkers, type TranslateRequest } from '@facing/contract';
import { createGlossaryMatcher, isInScriptOf, type NameMatch, spellingsOf } from '@facing/contract/names';
import { cutIntoPieces, joinPieces, type Translator } from '@facing/engine/translation';

import { halve } from '../domain/glossary/halves';
import { describeScene, readScenes } from '../domain/glossary/scenes';
import { createStandInMatcher, type Name, replaceMatches, restoreSpellings, throughMarkers, withStandIns } from '../domain/glossary/stand-ins';
import { type Brief, type Roll, steer, writeStandIns } from '../domain/glossary/steering';
import type { TranslatePassages } from './ports';

export type Transliterate = (name: string, src: LanguageCode, dst: LanguageCode, readings?: Reading[]) => Promise<string>;

interface Job {
    piece: string;
    brief: Brief;
}

const ATTEMPTS = 3;
/** The background before each piece. It is read again for every piece, so it is a sentence or two. */
const PRECEDING_CHARS = { spaced: 240, unspaced: 80 };

const isUnspaced = (language: LanguageCode): boolean => ['japanese', 'chinese'].includes(LANGUAGES[language].script);

/** The names that a request needs: the forms that it holds, and the originals of those on stage. */
async function spellNames(used: Map<GlossaryTerm, Set<string>>, { src, dst, readings }: TranslateRequest, transliterate: Transliterate): Promise<Name[]> {
    const names = [];
    for (const [term, forms] of used) {
        const usual = new Map<string, string>();
        for (const form of new Set([term.original, ...forms])) usual.set(form, isInScriptOf(form, dst) ? form : await transliterate(form, src, dst, readings));
        const spellings = spellingsOf({ ...term, aliases: [...forms] }, form => usual.get(form)!);
        names.push(...[...spellings].map(([form, spelling]) => ({ form, term, spelling, usual: usual.get(form)! })));
    }
    return withStandIns(names, dst);
}

/** The end of what came before, from the start of a word. */
function tailOf(text: string, src: LanguageCode): string {
    const chars = isUnspaced(src) ? PRECEDING_CHARS.unspaced : PRECEDING_CHARS.spaced;
    return text.length > chars ? text.slice(-chars).replace(isUnspaced(src) ? /^[\udc00-\udfff]/ : /^\S*\s/, '') : text;
}

/** Translates with the glossary's spellings and genders enforced, whatever the model does. */
export function createGlossaryTranslator(translator: Translator, transliterate: Transliterate): TranslatePassages {
    /** A piece that fails every try is translated in halves, and those in theirs. */
    async function translateJobs(jobs: Job[], roll: Roll, src: LanguageCode, signal?: AbortSignal): Promise<(string | null)[]> {
        if (jobs.length === 0) return [];
        const steers = new Map<string, ReturnType<typeof steer>>();
        const answers = await translator.translate(
            jobs.map(job => job.piece),
            src,
            roll.dst,
            {
                signal,
                attempts: ATTEMPTS,
                hints: ({ index, piece, attempt }) => {
                    const key = `${index} ${piece}`;
                    if (!steers.has(key)) steers.set(key, steer(piece, jobs[index].brief, roll));
                    return steers.get(key)!(attempt);
                },
            },
        );
        const halves = jobs.map(({ piece, brief }, index) =>
            (answers[index] === null ? (halve(piece) ?? []) : []).map(half => ({ piece: half, brief: { ...brief, preceding: '' } })),
        );
        const halfAnswers = await translateJobs(halves.flat(), roll, src, signal);
        return answers.map((answer, index) => {
            // A piece with nothing to translate never reached the check.
            if (answer === jobs[index].piece) return writeStandIns(answer, roll.findInPiece(answer));
            const parts = halfAnswers.splice(0, halves[index].length);
            return answer ?? (parts.length === 0 || parts.includes(null) ? null : parts.join(isUnspaced(roll.dst) ? '' : ' '));
        });
    }

    return async (request, signal) => {
        const { texts, src, dst, glossary = [], context = [], speakers = [] } = request;
        // Without either, the texts may be the unrelated labels of a picture.
        if (!request.glossary && context.length === 0) return translator.translate(texts, src, dst, { signal });

        const findTerms = throughMarkers(createGlossaryMatcher(glossary, src));
        const byOriginal = new Map(glossary.map(term => [term.original, term]));
        const passages = [...context, ...texts].map((text, index) => {
            const matches = findTerms(text);
            const rest = stripMarkers(replaceMatches(text, matches, () => ' '));
            return { text, matches, rest, named: matches.map(match => match.owner), speaker: byOriginal.get(speakers[index - context.length]) };
        });
        const scenes = readScenes(passages, glossary, src, dst);

        const used = new Map(scenes.flatMap(scene => scene.present).map(term => [term, new Set<string>()]));
        for (const { owner, form } of passages.flatMap(passage => passage.matches)) used.get(owner)!.add(form);
        const names = await spellNames(used, request, transliterate);
        const byForm = new Map(names.map(name => [name.form, name]));
        const asNames = (matches: NameMatch<GlossaryTerm>[]): NameMatch<Name>[] =>
            matches.filter(({ form }) => byForm.has(form)).map(match => ({ ...match, owner: byForm.get(match.form)! }));
        const findStandIns = createStandInMatcher(names, 'en');
        const roll: Roll = {
            dst,
            findForms: text => asNames(findTerms(text)),
            findInAnswer: createStandInMatcher(names, dst),
            findInPiece(piece) {
                const inflected = roll.findForms(piece).filter(match => match.inflected);
                const standIns = findStandIns(piece).filter(({ start, end }) => !inflected.some(match => match.start < end && start < match.end));
                return [...inflected, ...standIns].sort((a, b) => a.start - b.start);
            },
        };

        let before = '';
        const plans = passages.map(({ text, matches, named }, index) => {
            const scene = scenes[index];
            const nameOf = (term: GlossaryTerm): string => byForm.get(matches.find(match => match.owner === term)?.form ?? term.original)!.standIn;
            const neutral = (named.length > 0 ? [...new Set(named)] : scene.present).filter(term => term.gender === 'neutral');
            const about = { cast: describeScene(scene, nameOf), only: scene.only, neutralName: neutral.length === 1 ? nameOf(neutral[0]) : undefined };
            const pieces = cutIntoPieces(writeStandIns(text, asNames(matches.filter(match => !match.inflected))));
            const jobs = pieces.map(({ text: piece }): Job => {
                const preceding = before;
                before = tailOf(`${before} ${stripMarkers(piece)}`, src);
                return { piece, brief: { ...about, preceding } };
            });
            return { text, pieces, jobs };
        });

        const wanted = plans.slice(context.length);
        const answers = await translateJobs(
            wanted.flatMap(plan => plan.jobs),
            roll,
            src,
            signal,
        );
        return wanted.map(({ text, pieces }) => {
            const parts = answers.splice(0, pieces.length);
            if (parts.includes(null)) return null;
            return parts.length === 0 ? text : restoreSpellings(joinPieces(pieces, parts as string[], isUnspaced(dst) ? '' : ' '), roll.findInAnswer);
        });
    };
}
