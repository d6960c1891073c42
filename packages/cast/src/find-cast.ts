import { type FoundName, type GlossaryTerm, type LanguageCode, type Reading, REQUEST_LIMITS } from '@facing/contract';
import { formsOf } from '@facing/contract/names';

import { mergeByReplies } from './core/addresses';
import { PERSON } from './core/evidence';
import { addEvidence, collectForms } from './core/forms';
import { groupForms } from './core/grouping';
import { findNarrator, NARRATOR } from './core/narrator';
import { toPassage } from './core/passages';
import { findSpeech } from './core/quotes';
import { originalOf, rowOf } from './core/rows';
import { decodeSpeakers } from './core/speakers';
import { setStage } from './core/stage';
import { findTags } from './core/tags';
import { findTurns } from './core/turns';
import type { Character } from './core/types';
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
}

export interface Cast {
    /** Most frequent first. */
    names: FoundName[];
    /** For each text, the `original` of who speaks it, or "". */
    speakers: string[];
}

/** In a text up to this length, everybody named gets a row. */
const SHORT_TEXT = 3_000;
/** In a longer one it takes this much: narration counts twice for each mention, speech once, and having a line once. */
const PASSER_BY = 3;

/** Finds the characters of a chapter, their genders, and who speaks each paragraph. */
export async function findCast({ texts, src, dst, known = [], context = [], readings = [], dismissed = [] }: CastRequest): Promise<Cast> {
    const [profile, spell] = await Promise.all([loadProfile(src), loadSpeller(src, dst, readings)]);
    const paragraphs = findSpeech([...context, ...texts], profile);
    const references = profile.findReferences(paragraphs, known.flatMap(formsOf));
    const passages = paragraphs.map((paragraph, index) => toPassage(paragraph, references[index]));
    const tags = findTags(passages, profile);

    const unwanted = new Set(dismissed);
    const forms = collectForms(passages, tags).filter(({ names: [{ text }] }) => !unwanted.has(text) && text.length <= REQUEST_LIMITS.nameLength);
    const candidates = mergeByReplies(groupForms(forms, known, profile), tags, profile);
    const narrator = findNarrator(passages, tags, candidates);
    if (narrator) narrator.epithets = new Set([NARRATOR, ...narrator.epithets]);
    const characters = candidates.filter(character => character.personhood >= PERSON.enough || character === narrator);

    const stage = setStage(passages, characters, narrator);
    const turns = findTurns(passages, tags, stage, profile);
    const speakers = new Map(decodeSpeakers(turns).map((actor, at) => [turns[at].passage, actor.character]));

    const lines = new Map<Character, string>();
    for (const [index, character] of speakers) {
        if (!character || index < context.length) continue;
        const line = passages[index].parts.flatMap(part => (part.spoken ? [part.text] : [])).join(' ');
        const tag = tags[index];
        const tagged = tag?.reference.kind !== 'pronoun' && tag?.kind === 'speech' && stage.actorOf.get(tag.reference)?.character === character;
        if (tagged) addEvidence(character, profile.voiceOf?.(line));
        if (!lines.has(character)) lines.set(character, line);
    }

    const isShort = texts.reduce((length, text) => length + text.length, 0) <= SHORT_TEXT;
    const cast = characters.filter(character => {
        character.mentions = character.mentions.filter(({ passage }) => passage >= context.length);
        if (isShort || character.term || character === narrator) return lines.has(character) || character.mentions.length > 0;
        return character.mentions.reduce((weight, { part }) => weight + (part.spoken ? 1 : 2), lines.has(character) ? 1 : 0) >= PASSER_BY;
    });
    const originals = new Map<Character | undefined, string>(cast.map(character => [character, originalOf(character)]));
    return {
        names: cast.map(character => rowOf(character, passages, lines.get(character) ?? '', spell)).sort((a, b) => b.count - a.count),
        speakers: texts.map((_, index) => originals.get(speakers.get(context.length + index)) ?? ''),
    };
}
