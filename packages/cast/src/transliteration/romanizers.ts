import { type LanguageCode, LANGUAGES, type Reading } from '@facing/contract';
import anyAscii from 'any-ascii';

import { capitalize, pairsOf } from '../core/collections';
import type { PersonName } from '../core/types';
import { japaneseInCyrillic, pinyinInCyrillic } from './cyrillic-systems';
import { readGivenName } from './name-readings';
import { type Sounds, soundsOfSpelling } from './sounds';

/** One word of a name. `cyrillic` is there when its language has a system of its own for that script. */
export interface SpokenWord {
    latin: string;
    sounds: Sounds;
    cyrillic?: string;
}

export type Romanizer = (name: PersonName) => SpokenWord[];

const wordsOf = (text: string): string[] => text.split(/[\s・·•‧＝=]+/).filter(Boolean);
const plainWord = (latin: string, language: LanguageCode): SpokenWord => ({ latin: capitalize(latin), sounds: soundsOfSpelling(latin, language) });

/** Chinese, Japanese and Korean write the surname first, with no space after it. */
function familyFirst({ text, family, given }: PersonName): string[] {
    return family && given && wordsOf(text).length === 1 ? [text.slice(0, family.length), text.slice(family.length)] : wordsOf(text);
}

/** A small vowel replaces that of the kana before it. */
const FOREIGN_SYLLABLES = Object.fromEntries(
    pairsOf(
        'てぃ:ti でぃ:di とぅ:tu どぅ:du でゅ:dyu ふぁ:fa ふぃ:fi ふぇ:fe ふぉ:fo ゔぁ:va ゔぃ:vi ゔぇ:ve ゔぉ:vo うぃ:wi うぇ:we うぉ:wo しぇ:she じぇ:je ちぇ:che つぁ:tsa つぇ:tse',
    ),
);

async function japanese(readings: Reading[]): Promise<Romanizer> {
    const [wanakana, { isPersonName, tokenize }, { westernNameOf }] = await Promise.all([
        import('wanakana'),
        import('../languages/japanese/tokenizer'),
        import('./western-names'),
    ]);
    const toRomaji = (kana: string): string => wanakana.toRomaji(kana, { customRomajiMapping: FOREIGN_SYLLABLES });
    const furigana = new Map(readings.toReversed().map(({ base, reading }) => [base, reading]));
    const fromFurigana = (word: string): string | undefined => {
        for (let length = word.length; length > 0; length--) {
            const reading = furigana.get(word.slice(0, length));
            if (reading) return reading + read(word.slice(length));
        }
    };
    // An honorific makes the analyser read the word as a name.
    const fromDictionary = (word: string): string =>
        tokenize(`${word}さん`)
            .map(token => (token.end > word.length ? word.slice(token.start) : (token.reading ?? token.text)))
            .join('');
    const isListed = (word: string): boolean => tokenize(`${word}さん`).some(token => token.text === word && isPersonName(token));
    const fromKanji = (word: string): string => {
        // The polite prefix of a woman's name.
        if (/^[御お]./.test(word) && !isListed(word)) return `お${read(word.slice(1))}`;
        return (isListed(word) ? undefined : readGivenName(word)) ?? fromDictionary(word);
    };
    const read = (word: string): string => word && (fromFurigana(word) ?? (/\p{Script=Han}/u.test(word) ? fromKanji(word) : word));

    return name => {
        const parts = familyFirst(name);
        const whole = furigana.get(name.text);
        const family = parts.length === 2 && whole ? toRomaji(read(parts[0])) : '';
        const spoken = whole && toRomaji(whole);
        const romaji = !spoken
            ? parts.map(part => toRomaji(read(part)))
            : family && spoken.startsWith(family)
              ? [family, spoken.slice(family.length).trim()]
              : wordsOf(spoken);
        return romaji.map((word, at) => {
            const short = anyAscii(word)
                .toLowerCase()
                .replace(/o[ou](?![aeiou])/g, 'o')
                .replace(/([au])\1/g, '$1')
                .replace(/ii$/, 'i');
            const western = /^[ァ-ー]+$/.test(parts[at] ?? '') && !whole ? westernNameOf(parts[at])?.name : undefined;
            return { ...plainWord(short, 'ja'), latin: western ?? capitalize(short), cyrillic: japaneseInCyrillic(short.replaceAll("'", 'ъ')) };
        });
    };
}

async function chinese(): Promise<Romanizer> {
    const [{ pinyin }, { simplified }, { SURNAME }] = await Promise.all([
        import('pinyin-pro'),
        import('../languages/chinese/script'),
        import('../languages/chinese/words'),
    ]);
    return name => {
        const text = simplified(name.text);
        const cut = name.given ? 0 : text.length < 4 ? ((SURNAME.exec(text) ?? /^[阿小老](?=.$)/.exec(text))?.[0].length ?? 0) : 0;
        const parts = cut ? [text.slice(0, cut), text.slice(cut)].filter(Boolean) : familyFirst({ ...name, text });
        return parts.map((part, at) => {
            const syllables = pinyin(part, { toneType: 'none', type: 'array', surname: at ? 'off' : 'head' });
            const latin = syllables.map((syllable, place) => (place && /^[aeo]/.test(syllable) ? `'${syllable}` : syllable)).join('');
            return {
                latin: capitalize(latin),
                sounds: syllables.map(syllable => soundsOfSpelling(syllable, 'zh')).join(''),
                cyrillic: capitalize(syllables.map(pinyinInCyrillic).join('')),
            };
        });
    };
}

const KOREAN_SURNAMES = pairsOf(
    '김:Kim 이:Lee 박:Park 최:Choi 정:Jung 강:Kang 윤:Yoon 임:Lim 오:Oh 신:Shin 권:Kwon 안:Ahn 문:Moon 고:Ko 노:Noh 우:Woo 구:Koo 곽:Kwak',
);

async function korean(): Promise<Romanizer> {
    const [{ romanize }, { westernNameOf }] = await Promise.all([import('es-hangul'), import('./western-names')]);
    // Sound changes between the syllables of a name are not written.
    const spell = (word: string): string => Array.from(word, syllable => (/[가-힣]/.test(syllable) ? romanize(syllable) : syllable)).join('');
    return name =>
        familyFirst(name).map((part, at) => {
            const word = plainWord(spell(part), 'ko');
            const customary = at ? undefined : KOREAN_SURNAMES.get(part);
            return customary
                ? { latin: customary, sounds: soundsOfSpelling(customary.replace('Park', 'Pak').replace(/h(?=n|$)/, ''), 'en') }
                : { ...word, latin: westernNameOf(part)?.name ?? word.latin };
        });
}

async function english(): Promise<Romanizer> {
    const { soundsOfEnglish } = await import('./english-sounds');
    return ({ text }) => wordsOf(text.replaceAll('-', ' ')).map(word => ({ latin: word, sounds: soundsOfEnglish(word) }));
}

const UKRAINIAN_LETTERS = pairsOf('и:y г:h ї:yi є:ye И:Y Г:H Ї:Yi Є:Ye');

function cyrillicInLatin(word: string, language: LanguageCode): string {
    const adjusted =
        language === 'uk'
            ? word.replace(/./g, letter => UKRAINIAN_LETTERS.get(letter) ?? letter)
            : word
                  .replace(/^Е/, 'Ye')
                  .replace(/(?<=[ьъ])е/g, 'ye')
                  .replaceAll('ё', 'yo');
    return anyAscii(adjusted.replace(/[иы]й$/, 'y').replace(/[ьъ]/g, ''));
}

export async function loadRomanizer(language: LanguageCode, readings: Reading[]): Promise<Romanizer> {
    switch (LANGUAGES[language].script) {
        case 'japanese':
            return japanese(readings);
        case 'chinese':
            return chinese();
        case 'korean':
            return korean();
        case 'cyrillic':
            return ({ text }) => wordsOf(text).map(word => plainWord(cyrillicInLatin(word, language), language));
        case 'latin':
            return language === 'en' ? english() : ({ text }) => wordsOf(text).map(word => plainWord(word, language));
    }
}
