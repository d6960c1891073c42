import { countWords, type FoundName, type GlossaryTerm, type LanguageCode, type Reading, REQUEST_LIMITS, stripMarkers } from '@facing/contract';
import { formsOf } from '@facing/contract/names';

import { mergeByReplies } from './core/addresses';
import { memoize } from './core/collections';
import { PERSON } from './core/evidence';
import { collectForms } from './core/forms';
import { groupForms } from './core/grouping';
import { weighManners } from './core/manners';
import { identifyNarrator } from './core/narrator';
import { createPace } from './core/pace';
import { toPassage } from './core/passages';
import { findSpeech } from './core/quotes';
import { castRoles } from './core/roles';
import { originalOf, rowOf } from './core/rows';
import { decodeSpeakers } from './core/speakers';
import { setStage } from './core/stage';
import { findTags } from './core/tags';
import { findTurns } from './core/turns';
import type { Character } from './core/types';
import { lineOf, weighVoices } from './core/voices';
import { loadProfile } from './languages';
import { loadSpeller } from './transliteration';

export interface CastRequest {
    /** The paragraphs of a chapter, or of any run of a book. */
    texts: string[];
    src: LanguageCode;
    dst: LanguageCode;
    /** The glossary so far. */
    known?: GlossaryTerm[];
    /** The paragraphs just before `texts`. They help to tell who speaks. */
    context?: string[];
    readings?: Reading[];
    /** Names that the user said are no character. */
    dismissed?: string[];
    signal?: AbortSignal;
}

export interface Cast {
    /** Most frequent first. */
    names: FoundName[];
    /** For each text, the `original` of who speaks it, or "". */
    speakers: string[];
}

/** A text of up to this many words offers little evidence and few names, so less is asked, and everybody named gets a row. */
const SHORT_TEXT = 600;
/** In a longer one it takes this much: narration counts twice for each mention, speech once, and having a line once. */
const PASSER_BY = 3;

/** Finds the characters of a chapter, their genders, and who speaks each paragraph. */
export async function findCast({ texts, src, dst, known = [], context = [], readings = [], dismissed = [], signal }: CastRequest): Promise<Cast> {
    const pace = createPace(signal);
    const [language, spell] = await Promise.all([loadProfile(src), loadSpeller(src, dst, readings)]);
    const profile = { ...language, variantsOf: language.variantsOf && memoize(language.variantsOf) };
    await pace.rest();
    const paragraphs = findSpeech([...context, ...texts].map(stripMarkers), profile);
    const references = await profile.findReferences(paragraphs, known.flatMap(formsOf), pace);
    const passages = await pace.map(paragraphs, (paragraph, index) => toPassage(paragraph, references[index]));
    const tags = findTags(passages, profile);
    await pace.rest();

    const unwanted = new Set(dismissed);
    const forms = collectForms(passages, tags, profile).filter(({ names: [{ text }] }) => !unwanted.has(text) && text.length <= REQUEST_LIMITS.nameLength);
    const candidates = mergeByReplies(groupForms(forms, known, profile), tags, profile);
    const narrator = identifyNarrator(passages, tags, candidates);
    const isShort = texts.reduce((words, text) => words + countWords(text), 0) <= SHORT_TEXT;
    const characters = candidates.filter(character => character.personhood >= (isShort ? PERSON.likely : PERSON.enough) || character === narrator);

    await pace.rest();
    const stage = setStage(passages, characters, narrator);
    const turns = await findTurns(passages, tags, stage, profile, pace);
    weighManners({ passages, tags, turns }, stage, profile);
    const actors = await decodeSpeakers(turns, pace);
    const dialogue = { passages, tags, turns, speakers: actors };
    characters.push(...castRoles(dialogue, stage, unwanted));
    weighVoices(dialogue, stage, profile);
    const speakers = new Map(actors.map((actor, at) => [turns[at].passage, actor.character]));
    const lines = new Map<Character | undefined, string>();
    for (const [index, character] of speakers) if (index >= context.length && !lines.has(character)) lines.set(character, lineOf(passages[index]));

    const cast = characters.filter(character => {
        character.mentions = character.mentions.filter(({ passage }) => passage >= context.length);
        if (isShort || character.term || character === narrator) return lines.has(character) || character.mentions.length > 0;
        return (
            character.mentions.reduce(
                (weight, { part, reference }) => weight + (reference.introduces ? PASSER_BY : part.spoken ? 1 : 2),
                lines.has(character) ? 1 : 0,
            ) >= PASSER_BY
        );
    });
    const originals = new Map<Character | undefined, string>(cast.map(character => [character, originalOf(character)]));
    const rows = await pace.map(cast, character => rowOf(character, passages, lines.get(character) ?? '', spell));
    return {
        names: rows.sort((a, b) => b.count - a.count),
        speakers: texts.map((_, index) => originals.get(speakers.get(context.length + index)) ?? ''),
    };
}
