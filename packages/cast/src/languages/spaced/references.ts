import { capitalize, pushTo, setOf, tableOf } from '../../core/collections';
import { ELDERS, GENDER, PERSON } from '../../core/evidence';
import type { Pace } from '../../core/pace';
import type { Lean, Paragraph, Reference } from '../../core/types';
import { createDecliner, type Decliner } from './declension';
import type { Grammar } from './grammar';
import { isListedGiven, parseName, plainName, roleName, titledName } from './names';
import { createParter, markBarePossessives } from './neighbours';
import { findRuns, usageOf } from './runs';
import { agreementAround, followerOf, followsArticle, governorOf, isInTrailingTag, isSpeakingNoun, roleOf } from './syntax';
import type { Run, Word } from './types';
import { wordsOf } from './words';

interface Chapter {
    grammar: Grammar;
    /** Words that begin a longer name somewhere, and so are given names. */
    givenNames: Set<string>;
    /** Surnames that follow a title such as Mrs. somewhere. */
    titledSurnames: Set<string>;
    /** Those that follow Mr. */
    mensSurnames: Set<string>;
    /** Capitalised words that do more than open a line of speech. */
    established: Set<string>;
    standing: Map<string, Lean>;
    decline?: Decliner;
}

const USE = { address: 1.2, acts: 0.6, inPlace: -1.5, afterArticle: -0.4, afterArticleAsNoun: -3, agreement: 1.5 } as const;
const LIKELY_TITLE = tableOf(['mrs', 'mother wife aunt mamma mama'], ['mr', 'father husband uncle papa'], ['lady', 'ladyship'], ['lord', 'lordship']);

const MASCULINE_CASE = /^(?:[ое]м|у|ові|еві|owi|ovi|i?em)$/;
const HEROES = setOf('hero heroine герой героиня');

function personhoodOfUse(words: Word[], run: Run, role: Reference['role'], { grammar, established }: Chapter): number {
    const previous = words[run.first].opensClause ? undefined : words[run.first - 1];
    // Inns and ships are named after people: "at the Lord Nelson".
    if (run.titles.length && run.core.length && role !== 'subject' && followsArticle(words, run.first, grammar)) return 0;
    if (run.titles.length) return run.core.length ? PERSON.likely : !words[run.first].spoken && role !== 'other' ? USE.acts : 0;
    if (previous && grammar.articles.has(previous.lower)) return grammar.table.capitalizesNouns ? USE.afterArticleAsNoun : USE.afterArticle;
    // A word that only ever opens a line is a cry, unless it is a listed name.
    if (role === 'address' && !established.has(run.core[0].text) && !grammar.lexicon.lookUp(run.core[0].text).part) return 0;
    if (role === 'address') return words[run.first].opensSentence ? USE.address / 2 : USE.address;
    if (role === 'possessor') return USE.acts;
    if (previous && grammar.placePrepositions.has(previous.lower)) return USE.inPlace;
    const follower = followerOf(words, run.last);
    const acts = follower !== undefined && (grammar.lexicon.isVerb?.(follower.lower) ?? !grammar.table.capitalizesNouns);
    return role === 'subject' && acts ? USE.acts : 0;
}

function nameReference(words: Word[], run: Run, clauseTaken: boolean, chapter: Chapter): Reference | undefined {
    const { grammar, givenNames, titledSurnames, mensSurnames, decline } = chapter;
    const { first, last, titles, core } = run;
    const span = { start: words[first].start, end: words[last].end };
    const ranks = titles.map(word => ({ word, ...grammar.personWords.get(word.lower)! }));
    const sex = ranks.findLast(rank => rank.lean)?.lean ?? 0;
    const epithet = ranks.findLast(rank => rank.kind === 'rank' || ELDERS.has(rank.lemma))?.spelledOut;
    const usualRole = roleOf(words, first, last, clauseTaken, grammar);
    // "Monsieur le Duc" is a rank, as "the Duke" is.
    const endsInRank = titles.length > 0 && core.length === 2 && grammar.particles.has(core[0].lower) && grammar.personWords.has(core[1].lower);
    if (endsInRank) return { ...span, kind: 'noun', role: usualRole, lean: Math.trunc(sex), epithet: core[1].lower };
    if (!core.length) {
        const { kind, lemma } = ranks.at(-1)!;
        const use = { ...span, role: usualRole, lean: Math.trunc(sex) };
        if (kind === 'title') return { ...use, kind: 'noun' };
        return { ...use, kind: 'name', name: roleName(capitalize(lemma), grammar), personhood: personhoodOfUse(words, run, usualRole, chapter) };
    }

    const governor = governorOf(words, first, grammar)?.lower ?? '';
    const verb = agreementAround(words, first, last, clauseTaken, grammar);
    const written = core.map(word => (word.text.length === 1 ? `${word.text}.` : word.text));
    const afterRelative = !titles.length && ['kin', 'person'].includes(grammar.personWords.get(governor)?.kind ?? '');
    const base = decline?.(written, {
        title: sex,
        verb,
        afterPreposition: grammar.prepositions.has(governor),
        afterRelative,
        governed: governor !== '' || titles.length > 0,
        called: usualRole === 'address',
    }) ?? {
        words: written,
        oblique: false,
    };
    const role = base.oblique && usualRole === 'subject' ? 'other' : decline && !base.oblique && usualRole === 'other' && verb ? 'subject' : usualRole;

    // A rank stays in the name only beside a relative: Dr. Hale and Mrs. Hale.
    const sharesSurname = core.length === 1 && titledSurnames.has(base.words[0]) && !givenNames.has(base.words[0]) && !decline;
    const title = ranks.findLast(rank => rank.title) ?? (sharesSurname ? ranks.findLast(rank => rank.kind === 'rank') : undefined);
    // "The Miss Hales" are several people.
    if (title && !decline && grammar.articles.has(words[first - 1]?.lower) && grammar.code === 'en' && core.at(-1)!.lower.endsWith('s')) return undefined;
    const titleText =
        title &&
        (title.word.lower === title.lemma ? title.word.text : title.lemma) + (title.word.after.startsWith('.') && !grammar.table.titlesTrail ? '.' : '');
    const isGiven = (word: string, kind: string): boolean =>
        title!.kind === 'title' && (isListedGiven(word, kind, grammar) || (givenNames.has(word) && grammar.lexicon.lookUp(word).lean * sex >= 0));
    const name = titleText ? titledName(titleText, base.words, grammar, isGiven) : plainName(base.words, grammar);
    // Beside a Mr. Lesley, plain Lesley is no woman's name.
    if (name.lone && name.lean < 0 && mensSurnames.has(name.lone)) name.lean = 0;
    // Houses and ships act too, so that alone makes no person of ordinary words.
    const use = personhoodOfUse(words, run, role, chapter);
    const agrees = role === 'subject' && verb && name.personhood > 0 ? USE.acts : 0;
    // The subject of a speech tag follows its verb, and can be nobody else.
    const isInTag = !words[first].spoken && words[first - 2]?.spoken && grammar.speechVerb.test(governor);
    // A woman's name that ends in a consonant does not decline.
    const declinesAsMan = core.length === 1 && MASCULINE_CASE.test(written[0].slice(base.words[0].length)) && written[0].startsWith(base.words[0]);
    const lean =
        sex * (GENDER.enough + GENDER.hint) + (declinesAsMan ? GENDER.likely : 0) + (role === 'subject' ? verb * (isInTag ? GENDER.enough : USE.agreement) : 0);
    const leadIn = words
        .slice(Math.max(0, first - 3), first)
        .map(word => word.written.toLowerCase())
        .join(' ');
    const introduces = !words[first].before.trim() && !words[last].possessive && grammar.table.selfNaming?.test(leadIn);
    return {
        ...span,
        kind: 'name',
        role,
        name,
        lean,
        epithet,
        introduces,
        afterArticle: followsArticle(words, first, grammar),
        oblique: base.words.some((word, at) => word !== written[at]),
        personhood: name.personhood <= PERSON.unlikely && use === USE.acts ? 0 : use + agrees,
    };
}

/** The gender of an unlisted noun that says who speaks, 0 when it has none, or undefined for any other word. */
function speakerNounAt(words: Word[], at: number, grammar: Grammar): Lean | undefined {
    const lean = isInTrailingTag(words, at) ? grammar.lexicon.personNounOf?.(words[at].lower) : undefined;
    return lean ?? (isSpeakingNoun(words, at, grammar) ? 0 : undefined);
}

/** The unlisted nouns that stand for one person throughout a chapter: the glossary's, and those that keep saying who speaks. */
async function standingNouns(paragraphs: Word[][], known: string[], grammar: Grammar, pace: Pace): Promise<Chapter['standing']> {
    const uses = new Map<string, Lean[]>();
    for (const words of paragraphs) {
        await pace.rest();
        words.forEach((word, at) => {
            const lean = speakerNounAt(words, at, grammar);
            if (lean !== undefined) pushTo(uses, word.lower, lean);
        });
    }
    const listed = known.filter(form => form === form.toLowerCase()).map(form => [form, grammar.lexicon.personNounOf?.(form) ?? 0] as const);
    return new Map([...listed, ...[...uses].flatMap(([noun, leans]) => (leans.length > 1 ? [[noun, leans[0]] as const] : []))]);
}

function wordReference(words: Word[], at: number, clauseTaken: boolean, { grammar, standing }: Chapter): Reference | undefined {
    const word = words[at];
    const span = { start: word.start, end: word.end };
    const pronoun = grammar.pronouns.get(word.lower);
    if (pronoun) {
        // "Her" is a possessive only before a noun.
        const next = followerOf(words, at)?.lower;
        const isObject =
            pronoun.role === 'possessor' &&
            (!next || grammar.prepositions.has(next) || grammar.articles.has(next) || /^(?:and|that|so|as|up|out|again)$/.test(next));
        return { ...span, ...pronoun, role: isObject ? 'other' : pronoun.role };
    }
    const listed = grammar.personWords.get(word.lower);
    const lean = listed?.lean ?? standing.get(word.lower) ?? speakerNounAt(words, at, grammar);
    if (lean === undefined) return undefined;
    const role = listed && listed.lemma !== word.lower ? 'other' : roleOf(words, at, at, clauseTaken, grammar);
    if (word.spoken && role !== 'address') return undefined;
    const epithet = !listed || listed.kind === 'rank' ? (listed?.lemma ?? word.lower) : undefined;
    const verb = role === 'subject' ? agreementAround(words, at, at, clauseTaken, grammar) : 0;
    return { ...span, kind: 'noun', role, lean: Math.trunc(lean) || verb, epithet, title: LIKELY_TITLE.get(word.lower), leads: HEROES.has(word.lower) };
}

/** In a language that drops subjects, the verb of a speech tag still shows a gender. */
function droppedSubject(words: Word[], at: number, grammar: Grammar): Reference | undefined {
    const word = words[at];
    const lean = grammar.table.agreement && !word.spoken && words[at - 1]?.spoken ? grammar.agreementOf(word.lower) : 0;
    return lean ? { start: word.start, end: word.end, kind: 'pronoun', role: 'subject', lean } : undefined;
}

function referencesOf(words: Word[], runs: Run[], chapter: Chapter): Reference[] {
    const references: Reference[] = [];
    const runsByStart = new Map(runs.map(run => [run.first, run]));
    let clauseTaken = false;
    let dropped: Reference | undefined;
    for (let at = 0; at < words.length; at++) {
        if (words[at].opensClause && !words[at - 1]?.possessive) clauseTaken = false;
        if (words[at].opensSentence) dropped = undefined;
        const run = runsByStart.get(at);
        const found: Reference | undefined = run ? nameReference(words, run, clauseTaken, chapter) : wordReference(words, at, clauseTaken, chapter);
        if (dropped && found?.role === 'subject') {
            references.splice(references.lastIndexOf(dropped), 1);
            if (found.kind === 'noun') found.lean ||= dropped.lean;
            dropped = undefined;
        }
        const reference = found ?? (run ? undefined : droppedSubject(words, at, chapter.grammar));
        if (reference) references.push(reference);
        if (reference && !found) dropped = reference;
        clauseTaken ||= found?.role === 'subject';
        at = run?.last ?? at;
    }
    return references;
}

export async function findReferences(paragraphs: Paragraph[], known: string[], grammar: Grammar, pace: Pace): Promise<Reference[][]> {
    const knownNames = known.map(form => form.split(/\s+/).filter(word => !grammar.personWords.has(word.toLowerCase().replace('.', ''))));
    const words = await pace.map(paragraphs, paragraph => wordsOf(paragraph, grammar));
    if (grammar.table.hasBarePossessives) markBarePossessives(words, grammar);
    const usage = usageOf(words, knownNames.flat());
    const runs = await pace.map(words, line => findRuns(line, usage, grammar));
    const cores = runs.flat().map(run => run.core.map(word => word.text));
    const decline = grammar.table.nominatives ? createDecliner(new Set(cores.flat()), new Set(knownNames.flat()), grammar) : undefined;
    const titled = [
        ...known.map(form => parseName(form, grammar)),
        ...runs
            .flat()
            .map(({ titles, core }) => ({ title: titles.map(word => grammar.personWords.get(word.lower)!.title).find(Boolean), family: core.at(-1)?.text })),
    ].flatMap(({ title, family }) => (title && family ? [{ title, family }] : []));
    const partNeighbours = createParter(runs.flat(), knownNames, grammar, decline);
    const chapter: Chapter = {
        grammar,
        givenNames: new Set([...knownNames, ...cores].flatMap(name => (name.length > 1 && plainName(name, grammar).personhood >= 0 ? [name[0]] : []))),
        titledSurnames: new Set(titled.map(({ family }) => family)),
        mensSurnames: new Set(titled.flatMap(({ title, family }) => (title === 'mr' ? [family] : []))),
        established: new Set([...usage.named.keys(), ...runs.flat().flatMap(({ core }) => core.flatMap(word => (word.spoken ? [] : [word.text])))]),
        standing: await standingNouns(words, known, grammar, pace),
        decline,
    };
    return pace.map(words, (line, index) =>
        referencesOf(
            line,
            runs[index].flatMap(run => partNeighbours(run, line)),
            chapter,
        ),
    );
}
