import { Fault, LANGUAGE_CODES, LANGUAGES } from '@facing/contract';
import { z } from 'zod';

/** A folder of models, or a mirror, describes itself in this file. */
export const MANIFEST_FILE = 'manifest.json';

const SEGMENT = /^\w[\w.-]*$/;
const REPOSITORY = /^\w[\w.-]*\/\w[\w.-]*$/;
const SCRIPTS = [...new Set(LANGUAGE_CODES.map(code => LANGUAGES[code].script))];

const fileSchema = z.object({ name: z.string().regex(SEGMENT), bytes: z.int().positive(), sha256: z.string().regex(/^[0-9a-f]{64}$/) });

const modelSchema = z.object({
    id: z.string().min(1),
    repository: z.string().regex(REPOSITORY),
    revision: z.string().regex(SEGMENT),
    licence: z.string().min(1),
    weights: fileSchema,
});

const recognizerSchema = modelSchema.extend({
    scripts: z.array(z.enum(SCRIPTS)).min(1),
    dictionary: fileSchema,
    /** It was measured to read as well with its large products in eight bits, which is faster. */
    eightBit: z.boolean().optional(),
});

const promptSchema = z.string().includes('{text}');

/** docs/packs.md explains the placeholders. */
const templateSchema = z.object({
    turn: z.string().includes('{prompt}'),
    plain: promptSchema,
    withTerms: promptSchema.optional(),
    withContext: promptSchema.optional(),
    withTermsAndContext: promptSchema.optional(),
    term: z.string().optional(),
    /** For a model that learns its task from examples: the same sentences in every language, and how to write one pair. */
    examples: z.object({ pair: z.string(), sentences: z.record(z.enum(LANGUAGE_CODES), z.array(z.string())) }).optional(),
    stop: z.array(z.string().min(1)),
});

const translatorSchema = modelSchema.extend({
    use: z.enum(['device', 'server']),
    /** A device with less memory takes the next translator in the list. */
    minMemoryBytes: z.number().optional(),
    contextTokens: z.int().min(512),
    overrides: z.record(z.string(), z.number()).optional(),
    /** The model only translates to or from these languages. Other pairs go through the first. */
    pivots: z.array(z.enum(LANGUAGE_CODES)).min(1).optional(),
    template: templateSchema,
});

export const manifestSchema = z.object({
    version: z.string().min(1),
    detector: modelSchema,
    recognizers: z.array(recognizerSchema),
    translators: z.array(translatorSchema).refine(list => list.some(({ use }) => use === 'device'), 'One translator must be for the device.'),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type ModelEntry = z.infer<typeof modelSchema>;
export type TranslatorEntry = z.infer<typeof translatorSchema>;
export type PromptTemplate = z.infer<typeof templateSchema>;

export interface PackFile extends z.infer<typeof fileSchema> {
    /** The same on the hub, on a mirror and in a FileStore, so any folder of models can be served as a mirror. */
    path: string;
}

export function packFile({ repository, revision, weights }: ModelEntry, file = weights): PackFile {
    return { ...file, path: `${repository}/resolve/${revision}/${file.name}` };
}

export function parseManifest(json: string): Manifest {
    try {
        return manifestSchema.parse(JSON.parse(json));
    } catch (error) {
        const cause = error instanceof z.ZodError ? `${error.issues[0].path.join('.')}: ${error.issues[0].message}` : 'it is not JSON';
        throw new Fault('PACK_DAMAGED', `The models' ${MANIFEST_FILE} is not valid (${cause}).`);
    }
}
