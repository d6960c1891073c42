import anyAscii from 'any-ascii';
import { type FoundName, type GlossaryTerm, type LanguageCode, LANGUAGES, type Reading } from '@facing/contract';

export interface CastRequest {
    texts: string[];
    src: LanguageCode;
    dst: LanguageCode;
    known?: GlossaryTerm[];
    context?: string[];
    readings?: Reading[];
    dismissed?: string[];
}

export interface Cast {
    names: FoundName[];
    speakers: string[];
}

const NAME = /(?<=[\p{Ll},] )\p{Lu}\p{Ll}{1,30}|[ァ-ヺ][ァ-ー]{1,15}(?=[はが])/gu;

export async function transliterate(name: string, src: LanguageCode, dst: LanguageCode, readings: Reading[] = []): Promise<string> {
    if (LANGUAGES[src].script === LANGUAGES[dst].script) return name;
    return anyAscii(readings.find(({ base }) => base === name)?.reading ?? name).replace(/^./, first => first.toUpperCase()) || name;
}

export async function findCast({ texts, src, dst, known = [], readings, dismissed = [] }: CastRequest): Promise<Cast> {
    const rows = new Map<string, FoundName>();
    const speakers: string[] = [];
    for (const text of texts) {
        let first = '';
        for (const [form] of text.matchAll(NAME)) {
            if (dismissed.includes(form)) continue;
            const original = known.find(term => term.aliases?.includes(form))?.original ?? form;
            const suggestedSpelling = await transliterate(original, src, dst, readings);
            const row = rows.get(original) ?? {
                original,
                gender: 'unknown',
                speakerHint: '',
                aliases: [],
                suggestedSpelling,
                example: text.slice(0, 160),
                count: 0,
            };
            rows.set(original, { ...row, count: row.count + 1 });
            first ||= original;
        }
        speakers.push(/^["“「«—]/.test(text) ? first : '');
    }
    return { names: [...rows.values()].sort((a, b) => b.count - a.count), speakers };
}
