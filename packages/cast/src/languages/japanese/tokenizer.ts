import lindera from 'lindera-wasm-nodejs-ipadic';

import type { Pace } from '../../core/pace';
import type { Span } from '../../core/types';

export interface Token extends Span {
    text: string;
    /** IPADIC's part of speech and its subclasses, joined by commas. */
    tag: string;
    /** In katakana. Words that the dictionary lacks have none. */
    reading?: string;
}

interface Analysed {
    surface: string;
    partOfSpeech?: string;
    partOfSpeechSubcategory1?: string;
    partOfSpeechSubcategory2?: string;
    partOfSpeechSubcategory3?: string;
    reading?: string;
}

/** Sentences, and pieces of overlong ones, so that the analyser's lattice stays small. */
const PIECE = /[^。\p{Cs}]{1,300}。?/gu;

const builder = new lindera.TokenizerBuilder();
builder.setDictionary('embedded://ipadic');
const tokenizer = builder.build();

function tokensOfPiece({ 0: piece, index }: RegExpExecArray): Token[] {
    let end = 0;
    return (tokenizer.tokenize(piece) as Analysed[]).map(word => {
        const start = piece.indexOf(word.surface, end);
        end = start + word.surface.length;
        const tag = [word.partOfSpeech, word.partOfSpeechSubcategory1, word.partOfSpeechSubcategory2, word.partOfSpeechSubcategory3].join();
        return { start: index + start, end: index + end, text: word.surface, tag, reading: word.reading === '*' ? undefined : word.reading };
    });
}

export function tokenize(text: string): Token[] {
    return [...text.matchAll(PIECE)].flatMap(tokensOfPiece);
}

/** The analyser is the slowest step, so it rests between sentences, however long a paragraph is. */
export async function tokenizeAll(texts: string[], pace: Pace): Promise<Token[][]> {
    const tokens: Token[][] = [];
    for (const text of texts) tokens.push((await pace.map(text.matchAll(PIECE), tokensOfPiece)).flat());
    return tokens;
}

export const isSurname = ({ tag }: Token): boolean => tag.endsWith('人名,姓');
export const isGivenName = ({ tag }: Token): boolean => tag.endsWith('人名,名');
export const isPersonName = ({ tag }: Token): boolean => tag.startsWith('名詞,固有名詞,人名');
