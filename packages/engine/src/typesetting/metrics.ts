import ADVANCES from './advances.json';
import { CJK_FACES, type FontFace, type LatinFace } from './faces';

const UNITS_PER_EM = 1000;
const HANGUL_ADVANCE = 0.92;
const HANGUL = /\p{Script=Hangul}/u;
const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;

/** A stretch of a line in one font. */
export interface TextRun {
    text: string;
    face: FontFace;
}

/** The fonts of a block: Nunito Sans, and a Noto Sans for what that lacks. */
export interface Typeface {
    latin: LatinFace;
    wide: FontFace;
}

const tables = new Map<LatinFace, Map<number, number>>();

/** advances.json holds `firstCodePoint:advance,advance,…` for each range that a font covers, so that no font is parsed on screen. */
function advancesOf(face: LatinFace): Map<number, number> {
    let table = tables.get(face);
    if (!table) {
        table = new Map();
        for (const range of ADVANCES[face].split(' ')) {
            const [first, ...advances] = range.split(/[:,]/).map(Number);
            for (let at = 0; at < advances.length; at++) table.set(first + at, advances[at] / UNITS_PER_EM);
        }
        tables.set(face, table);
    }
    return table;
}

/** Han characters take the forms of the first of `languages` that writes them. */
export function typefaceFor(languages: (string | null)[], bold: boolean): Typeface {
    const faces: Partial<Record<string, FontFace>> = CJK_FACES;
    const wide = languages.map(language => faces[language ?? '']).find(Boolean) ?? CJK_FACES.ja;
    return { latin: bold ? 'NunitoSans_700Bold' : 'NunitoSans_400Regular', wide };
}

/** In ems, without kerning. What Nunito Sans lacks counts as a full square, which no Noto Sans letter exceeds. */
export function measure(text: string, { latin }: Typeface): number {
    const advances = advancesOf(latin);
    let width = 0;
    for (const character of text) width += advances.get(character.codePointAt(0)!) ?? (HANGUL.test(character) ? HANGUL_ADVANCE : 1);
    return width;
}

function wideFaceOf(character: string, { wide }: Typeface): FontFace {
    if (HANGUL.test(character)) return CJK_FACES.ko;
    return KANA.test(character) ? CJK_FACES.ja : wide;
}

export function splitRuns(text: string, typeface: Typeface): TextRun[] {
    const advances = advancesOf(typeface.latin);
    const runs: TextRun[] = [];
    for (const character of text) {
        const face = advances.has(character.codePointAt(0)!) ? typeface.latin : wideFaceOf(character, typeface);
        const last = runs[runs.length - 1];
        if (last?.face === face) last.text += character;
        else runs.push({ text: character, face });
    }
    return runs;
}
