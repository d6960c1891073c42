import type { LanguageCode } from '@facing/contract';

import type { TranslateOptions } from '../local-engine.types';

export interface LanguagePair {
    src: LanguageCode;
    dst: LanguageCode;
}

export interface Term {
    from: string;
    to: string;
}

/** What steers one try at one piece of a text. */
export interface Hints {
    /** Translated in place of the piece. */
    text?: string;
    terms?: Term[];
    /** Background for the model, which it does not translate. It is shortened from its start to fit. */
    context?: string;
    /** GBNF that constrains the answer. */
    grammar?: string;
    /** Sees an answer that passed the translator's own checks. Returns it, or a repair of it, or null to have it tried again. */
    review?: (answer: string) => string | null;
}

export interface HintRequest {
    /** Of the text in `texts`. */
    index: number;
    /** The whole text, or some sentences of a long one. */
    piece: string;
    /** From 0. */
    attempt: number;
}

export interface HintedOptions extends TranslateOptions {
    hints?: (request: HintRequest) => Hints | undefined;
    /** How often a piece is tried before its text fails. Two unless given. */
    attempts?: number;
}

export interface Translator {
    /** One answer for each text, null where it kept failing its checks. */
    translate(texts: string[], src: LanguageCode, dst: LanguageCode, options?: HintedOptions): Promise<(string | null)[]>;
}
