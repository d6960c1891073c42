import { Fault, type LanguageCode, languageOfTag, stripMarkers } from '@facing/contract';

import { CONFIDENT_DETECTION, type Detection } from '../local-engine.types';
import { weighHan } from './han';
import { DETECTED_NAMES } from './names';
import { countOf, HAN, KANA, LETTERS, SCRIPT_LETTERS } from './scripts';

export const DETECTION_CHARS = 500;

export type Detector = (text: string) => Detection;

/** One Chinese, Japanese or Korean character says about as much as this many letters. */
const LETTERS_PER_SYLLABLE = 3;
/** Chinese borrows a の now and then; Japanese has more kana than this. */
const KANA_SHARE_OF_JAPANESE = 0.06;

/** ELD reports a mean n-gram score `r` as `r / (r + 25)`, takes an n-gram about every 3.5 bytes of letters, and reads about 300 of them. */
const ELD = { scale: 25, bytesPerNgram: 3.5, bytes: 300 };
/** The lead in summed n-gram scores that makes one language e times as likely as another. */
const SCORE_PER_LOG_ODDS = 9;
/** The app's users mostly bring the languages that it supports, so these win close calls. */
const SUPPORTED_LOG_ODDS = 1.5;
/** Stands for "none of these", which keeps a word or two from ever being sure. */
const DOUBT_NGRAMS = 2;
/** Confidence halves over this many n-grams of a text that fits even its best language poorly, such as a misread page or a language that ELD lacks. */
const MISFIT_NGRAMS = 30;

function likeliest(logOdds: Record<string, number>, ceiling = 1): Detection {
    const ranked = Object.entries(logOdds).sort((a, b) => b[1] - a[1]);
    if (ranked.length === 0) return { lang: null, confidence: 0 };
    const [lang, best] = ranked[0];
    return { lang, confidence: ceiling / ranked.reduce((sum, [, odds]) => sum + Math.exp(odds - best), 0) };
}

function detectEastAsian(text: string): Detection | null {
    const han = text.match(HAN) ?? [];
    const [kana, hangul] = [countOf(KANA, text), countOf(SCRIPT_LETTERS.korean, text)];
    const syllables = han.length + kana + hangul;
    const share = (syllables * LETTERS_PER_SYLLABLE) / (countOf(LETTERS, text) + syllables * (LETTERS_PER_SYLLABLE - 1));
    if (!(share > 0.4)) return null;
    const ceiling = Math.min(1, Math.sqrt(share));
    if (hangul > kana && hangul * 3 > han.length) return { lang: 'ko', confidence: ceiling };
    if (kana > syllables * KANA_SHARE_OF_JAPANESE) return { lang: 'ja', confidence: ceiling };
    return likeliest(weighHan(han), (ceiling * han.length) / (han.length + 1));
}

/** The library's tables take a moment to load, so they wait for their first use. */
export async function loadDetector(): Promise<Detector> {
    const { eld } = await import('eld/small');
    return whole => {
        const text = stripMarkers(whole.trimStart().slice(0, DETECTION_CHARS)).normalize('NFKC');
        const eastAsian = detectEastAsian(text);
        if (eastAsian) return eastAsian;
        const words = text.replace(/\S+(?::\/\/|@)\S+/g, ' ');
        const bytes = 2 * countOf(LETTERS, words) - countOf(/[a-z]/gi, words);
        const ngrams = Math.min(bytes, ELD.bytes) / ELD.bytesPerNgram;
        const result = eld.detect(words);
        const logOdds = Object.entries(result.getScores()).map(([code, score]) => {
            // ELD has one table for Malay and Indonesian.
            const lang = code === 'ms' ? 'id' : code;
            const evidence = (((ELD.scale * score) / (1 - score)) * Math.sqrt(ngrams)) / SCORE_PER_LOG_ODDS;
            return [lang, evidence + (languageOfTag(lang) ? SUPPORTED_LOG_ODDS : 0)];
        });
        // Cyrillic languages always score close together, which ELD takes for a poor fit.
        const fit = result.isReliable() || countOf(SCRIPT_LETTERS.cyrillic, words) > 0 ? 1 : MISFIT_NGRAMS / (MISFIT_NGRAMS + ngrams);
        return likeliest(Object.fromEntries(logOdds), (fit * ngrams) / (ngrams + DOUBT_NGRAMS));
    };
}

export async function detectLanguage(text: string): Promise<Detection> {
    return (await loadDetector())(text);
}

/** The language to translate from. An unsure detection is LANGUAGE_UNKNOWN, with any supported guess in `details.language`. */
export function languageOfDetection({ lang, confidence }: Detection): LanguageCode {
    const code = lang ? languageOfTag(lang) : null;
    if (!lang || confidence < CONFIDENT_DETECTION)
        throw new Fault('LANGUAGE_UNKNOWN', 'The language could not be told from the text.', code ? { language: code } : {});
    if (!code)
        throw new Fault('LANGUAGE_UNSUPPORTED', `The text is in ${DETECTED_NAMES[lang] ?? lang}, which is not supported.`, {
            language: lang,
            name: DETECTED_NAMES[lang] ?? lang,
        });
    return code;
}
