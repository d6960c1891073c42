import { z } from 'zod';

import { LANGUAGE_CODES } from '../languages';
import { stripMarkers } from '../markers';

export const REQUEST_LIMITS = {
    texts: 5_000,
    /** Over all `texts` of a request that translates. */
    translateChars: 20_000,
    /** Over all `texts` of a `stage: "names"` request. */
    namesChars: 300_000,
    contextPassages: 8,
    glossaryEntries: 3_000,
    aliases: 60,
    /** Originals and aliases over the whole glossary. */
    glossaryForms: 20_000,
    epithets: 8,
    nameLength: 120,
} as const;

export const GENDERS = ['male', 'female', 'neutral', 'unknown'] as const;
export type Gender = (typeof GENDERS)[number];

const name = z.string().min(1).max(REQUEST_LIMITS.nameLength);

export const glossaryTermSchema = z.object({
    original: name,
    gender: z.enum(GENDERS),
    spelling: z.enum(['keep', 'custom']),
    customSpelling: name.nullish(),
    aliases: z.array(name).max(REQUEST_LIMITS.aliases).optional(),
    /** Custom spellings of single aliases. One without an entry takes its part of `customSpelling`, or a transliteration. */
    aliasSpellings: z
        .array(z.object({ alias: name, spelling: name }))
        .max(REQUEST_LIMITS.aliases)
        .optional(),
    /**
     * Words that stand for the character in narration, such as "I" or "doctor". They help to find speakers, and are never shown.
     * A form that is listed here too, in lower case, is a role: an ordinary word, which `keep` leaves to the translator.
     */
    epithets: z.array(name).max(REQUEST_LIMITS.epithets).optional(),
});
export type GlossaryTerm = z.infer<typeof glossaryTermSchema>;

/** Ruby or furigana: how `base` is pronounced. */
export const readingSchema = z.object({ base: name, reading: name });
export type Reading = z.infer<typeof readingSchema>;

export const translateRequestSchema = z.strictObject({
    texts: z.array(z.string()).min(1).max(REQUEST_LIMITS.texts),
    src: z.enum(LANGUAGE_CODES),
    dst: z.enum(LANGUAGE_CODES),
    /** Present, even if empty, when the glossary is on. */
    glossary: z.array(glossaryTermSchema).max(REQUEST_LIMITS.glossaryEntries).optional(),
    stage: z.enum(['names', 'translate']).optional(),
    /** The source passages just before `texts`. Not translated, not charged. */
    context: z.array(z.string()).max(REQUEST_LIMITS.contextPassages).optional(),
    /** Who speaks each text, as the names stage found over the whole chapter. Left out, it is worked out from `texts` and `context`. */
    speakers: z.array(z.string().max(REQUEST_LIMITS.nameLength)).max(REQUEST_LIMITS.texts).optional(),
    readings: z.array(readingSchema).max(REQUEST_LIMITS.texts).optional(),
    /** Names that the user said are no character. */
    dismissed: z.array(name).max(REQUEST_LIMITS.glossaryEntries).optional(),
});
export type TranslateRequest = z.infer<typeof translateRequestSchema>;

/** A character in `texts`. One that the request's glossary lists comes back under that entry's `original`, with any new aliases and evidence. */
export const foundNameSchema = z.object({
    original: name,
    gender: z.enum(GENDERS),
    /** A line that the character speaks, or "". */
    speakerHint: z.string(),
    aliases: z.array(name).default([]),
    suggestedSpelling: name.optional(),
    aliasSpellings: glossaryTermSchema.shape.aliasSpellings,
    epithets: glossaryTermSchema.shape.epithets,
    example: z.string().default(''),
    count: z.number().default(1),
});
export type FoundName = z.infer<typeof foundNameSchema>;

export const translateResponseSchema = z.object({
    /** One for each text; none in the names stage. */
    translations: z.array(z.string()),
    /** Indexes of texts whose answer failed its checks twice. They come back untranslated and cost nothing. */
    failed: z.array(z.number()).default([]),
    charsUsed: z.number(),
    charsWeekLeft: z.number(),
    names: z.array(foundNameSchema).optional(),
    /** For each text, the `original` of who speaks it, or "". */
    speakers: z.array(z.string()).optional(),
});
export type TranslateResponse = z.infer<typeof translateResponseSchema>;

/** What texts cost of the allowance: their characters (code points), without span markers. */
export function countSourceChars(texts: readonly string[]): number {
    return texts.reduce((total, text) => total + Array.from(stripMarkers(text)).length, 0);
}
