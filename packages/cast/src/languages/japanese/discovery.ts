import { addTo, setOf } from '../../core/collections';
import { PERSON } from '../../core/evidence';
import type { Pace } from '../../core/pace';
import { isPersonName, isSurname, type Token } from './tokenizer';
import { HONORIFIC, PERSON_WORDS, SPEECH_VERB } from './words';

const LONGEST_NAME = 6;
const KATAKANA_NAME = /[ァ-ヺ][ァ-ヺー]{1,15}(?:[・＝=][ァ-ヺ][ァ-ヺー]{0,15}){0,3}/g;
const KANA_BEFORE_HONORIFIC = /[ぁ-ん]{2,6}(?=さん|ちゃん|くん|君|先輩)/g;
const KANA_DUBBED = /(?<!\p{L})[ぁ-ん]{2,4}(?=と(?:呼ば|名乗|いう名))/gu;
/** The analyser stumbles over rare surnames, so these are sought without it. */
const KANJI_BEFORE_HONORIFIC = /(?<!\p{Script=Han})(\p{Script=Han}{2,3}?)(?:さん|くん|ちゃん|先輩|先生|大臣|[君氏伯卿嬢](?!\p{Script=Han}))/gu;
const KANJI_RUN = /(?<!\p{Script=Han})\p{Script=Han}[ノヶ]?\p{Script=Han}{1,4}(?=[はがもをにとだで]|さん|くん|ちゃん|[、。」])/gu;
/** They take an honorific, and name nobody. */
const COMMON_BEFORE_HONORIFIC =
    /^[おご御]?(?:[奥皆客神仏姫嬢婆爺兄姉父母坊上殿貴諸細主暴若何同左模有赤]|.*[屋者員手人長]|みな|かみ|たく|おく|かあ|とう|にい|ねえ|じい|ばあ|おじ|おば|おっ|あか|苦労|疲れ|馳走|世話|互い|前|まえ|日|月|星|陰|かげ|気の毒|っか|ぼっ|坊っ)$/;
const FAMILIAR_HONORIFIC = /^(?:さん|くん|君|ちゃん|さま|様(?![子々])|先輩|氏|嬢)/;
/** Laughter, and the polite prefix alone or in "you". */
const NO_NAME = /(.)\1\1|^[お御]前?$/;
const NOT_SPEAKERS = setOf(
    '声 顔 目 眼 口 手 足 腹 心 気 胸 頭 体 話 言葉 返事 今 今度 今日 後 時 事 方 音 名 名前 問題 理由 意味 答え 様子 表情 視線 電話 手紙 最後 最初 本当 実 一人',
);
const DUBBED = /^と(?:[い云言]う|呼ば|名乗|申[しす])(?:の[はが])?.{0,2}(?:名|渾名|あだ名|綽名|男|女|少|娘|下女|者|奴|人)/;
const FEWEST_SPEECHES = 3;
/** A topic holds for its whole sentence, a subject only for its clause. */
const SPEECH_REACH: Record<string, number> = { は: 80, が: 12 };

const isNominal = ({ tag }: Token): boolean => /^(?:名詞,(?:一般|固有名詞|サ変|形容動詞|接尾,(?:一般|人名|地域))|接頭詞,名詞|UNK)/.test(tag);
const textOf = (tokens: Token[]): string => tokens.map(token => token.text).join('');

/** The dictionary's word for a trade or a standing. It wants a translation, not a spelling. */
function isRole(tokens: Token[]): boolean {
    const [{ text, tag }] = tokens;
    return tokens.length === 1 && text.length > 1 && (tag.includes('サ変') || (tag.startsWith('名詞,一般') && /[工師士官婦主将僧医民兵]$/.test(text)));
}

/** Runs of nouns, cut short at an honorific. */
function nounRuns(text: string, tokens: Token[]): Token[][] {
    const runs: Token[][] = [[]];
    for (const token of tokens) {
        const run = runs.at(-1)!;
        const honorific = run.length > 0 && (HONORIFIC.exec(text.slice(token.start, token.start + 6))?.[0].length ?? 0) >= token.text.length;
        const joins =
            isNominal(token) &&
            /^\p{L}+$/u.test(token.text) &&
            !honorific &&
            !/^(?:たち|達|ら|等|家)$/.test(token.text) &&
            !PERSON_WORDS.get(token.text)?.epithet;
        if (joins) run.push(token);
        else if (run.length) runs.push([]);
    }
    return runs.filter(run => run.length);
}

/** The dictionary splits a name that it lacks into single kanji, which belong to it; a longer word beside it does not. */
function nameWithin(run: Token[]): Token[] {
    const belongs = (token?: Token): boolean => token !== undefined && (isPersonName(token) || /^\p{Script=Han}$/u.test(token.text));
    let first = run.findIndex(isPersonName);
    let last = first;
    if (first < 0) return [];
    while ((belongs(run[first - 1]) && !PERSON_WORDS.has(run[first - 1].text)) || (first > 0 && run[first - 1].tag.includes('地域') && last === first)) first--;
    while (belongs(run[last + 1])) last++;
    return run.slice(first, last + 1);
}

/** The short phrase before は or が in a sentence that reports speech. A nickname is found no other way. */
function speakersOf(text: string, tokens: Token[]): string[] {
    return tokens.flatMap((token, at) => {
        const reach = token.text.length === 1 ? SPEECH_REACH[token.text] : 0;
        if (!reach || !SPEECH_VERB.test(text.slice(token.end, token.end + reach).split('。')[0])) return [];
        const phrase = tokens.slice(Math.max(0, at - 3), at);
        const words = phrase.slice(phrase.findLastIndex(({ tag }) => /^(?:助詞|記号|接続詞|副詞|連体詞|動詞|名詞,副詞可能)/.test(tag)) + 1);
        return words.length && isNominal(words[0]) ? [textOf(words)] : [];
    });
}

/** Kana give no word boundary, so a name is the longest ending that all its occurrences share. */
function kanaNames(texts: string[], tokens: Token[][]): string[] {
    const endings = new Map<string, number>();
    const found = texts.flatMap((text, at) => {
        const starts = new Set(tokens[at].map(token => token.start));
        const matches = [...text.matchAll(KANA_BEFORE_HONORIFIC)].filter(({ 0: kana, index }) => starts.has(index + kana.length));
        return matches.map(({ 0: kana, index }) => ({ kana, alone: !/\p{L}/u.test(text[index - 1] ?? '') }));
    });
    for (const { kana } of found) for (let length = 2; length <= kana.length; length++) addTo(endings, kana.slice(-length));
    return found.flatMap(({ kana, alone }) => {
        const times = endings.get(kana.slice(-2))!;
        let length = 2;
        while (length < kana.length && endings.get(kana.slice(-length - 1))! >= 0.8 * times) length++;
        const name = kana.slice(-length);
        const plausible =
            length <= 4 &&
            !/^[んっゃゅょをはがのとど]|[てでらどばもはがをの]$/.test(name.replace(/(?<=[さあ].)ら$|^は(?=[るなやじ])|^の(?=[ぞどり])|^と(?=[もし])/, '・'));
        return plausible && (times > 1 || alone) && !COMMON_BEFORE_HONORIFIC.test(name.slice(-2)) ? [name] : [];
    });
}

function katakanaPersonhood(tokens: Token[]): number {
    if (tokens.some(isPersonName)) return PERSON.likely;
    if (tokens.length > 1 || !tokens[0]?.reading) return PERSON.hint;
    return PERSON.unlikely;
}

/** The dictionary lacks many names of today. A run of kanji is a full name when it ends in a name found alone, and begins with a surname or a place. */
function fullNames(texts: string[], names: Map<string, number>, analyse: (word: string) => Token[]): string[] {
    const isFamily = (word: string): boolean => !PERSON_WORDS.has(word) && analyse(word).every(({ tag }) => /人名,姓|地域,一般/.test(tag));
    const runs = new Set(texts.flatMap(text => text.match(KANJI_RUN) ?? []));
    const standsAlone = (word: string): boolean =>
        (names.get(word) ?? -Infinity) >= -PERSON.hint || (runs.has(word) && word.length === 2 && analyse(word).length > 1);
    return [...runs].filter(run => {
        const cut = [2, 3].find(at => at < run.length && standsAlone(run.slice(at)) && isFamily(run.slice(0, at)));
        return cut !== undefined && !analyse(run.slice(cut)).every(isSurname);
    });
}

interface Discovery {
    /** The forms that may be names, each with how much the form alone suggests a person. */
    names: Map<string, number>;
    /** Those of them that are ordinary words for somebody who keeps speaking. */
    roles: Set<string>;
}

export async function discoverNames(texts: string[], tokens: Token[][], analyse: (word: string) => Token[], pace: Pace): Promise<Discovery> {
    const names = new Map<string, number>();
    const propose = (name: string, personhood: number): void => {
        if (name && !PERSON_WORDS.has(name) && !NO_NAME.test(name) && !(/^[ぁ-ん]+$/.test(name) && COMMON_BEFORE_HONORIFIC.test(name)))
            names.set(name, Math.max(personhood, names.get(name) ?? -Infinity));
    };
    const roles = new Set<string>();
    const speeches = new Map<string, number>();
    await pace.map(texts, (text, index) => {
        for (const [word] of text.matchAll(KATAKANA_NAME)) propose(word, katakanaPersonhood(analyse(word)));
        for (const [, word] of text.matchAll(KANJI_BEFORE_HONORIFIC)) {
            if (
                !COMMON_BEFORE_HONORIFIC.test(word) &&
                !analyse(word).some(
                    token => PERSON_WORDS.has(token.text) || /副詞可能|代名詞|組織/.test(token.tag) || (token.text === word && !token.tag.includes('固有')),
                )
            )
                propose(word, 0);
        }
        for (const [word] of text.matchAll(KANA_DUBBED)) propose(word, PERSON.likely);
        for (const speaker of speakersOf(text, tokens[index])) addTo(speeches, speaker);
        for (const run of nounRuns(text, tokens[index])) {
            const [whole, listed] = [textOf(run), nameWithin(run)];
            const after = text.slice(run.at(-1)!.end, run.at(-1)!.end + 12);
            const name = textOf(listed);
            if (name && name.length <= LONGEST_NAME && !/[ァ-ヺ]/.test(name.replace(/(?<=.)[ノヶ](?=.)/, ''))) {
                const whollyListed = listed.every(isPersonName);
                propose(
                    name,
                    name.length === 1 || !/\p{Script=Han}/u.test(name)
                        ? -PERSON.hint
                        : whollyListed && listed.length > 1
                          ? PERSON.enough
                          : whollyListed
                            ? PERSON.likely
                            : 0,
                );
            } else if (whole.length <= LONGEST_NAME && !COMMON_BEFORE_HONORIFIC.test(whole) && !PERSON_WORDS.has(whole + HONORIFIC.exec(after)?.[0])) {
                const isOrdinary = run.length === 1 && run[0].reading !== undefined && !/人名|地域/.test(run[0].tag);
                const titled = FAMILIAR_HONORIFIC.test(after) || (!isOrdinary && whole.length > 1 && HONORIFIC.test(after));
                if (titled && /[^ぁ-ん]/.test(whole) && !isRole(run)) propose(whole, isOrdinary ? -PERSON.enough : 0);
            }
            if (DUBBED.test(after) && whole.length <= LONGEST_NAME) propose(whole, name || /名/.test(after) ? PERSON.likely : -PERSON.hint);
        }
    });
    for (const name of kanaNames(texts, tokens))
        if (!/^(?:感動詞|副詞|接続詞|連体詞|助|フィラー|名詞,代名詞)/.test(analyse(name).at(-1)!.tag) || analyse(name).length > 1)
            propose(name, analyse(name).length > 1 ? PERSON.unlikely : 0);
    for (const [speaker, times] of speeches) {
        if (NOT_SPEAKERS.has(speaker) || /(?:[達ら]|たち|さん|君|様|ちゃん|くん|先生)$/.test(speaker) || speaker.length > LONGEST_NAME) continue;
        const isTrade = /[人者員屋]$/.test(speaker) || isRole(analyse(speaker));
        // The dictionary splits a name that it lacks into single kanji.
        const isUnlisted = /^\p{Script=Han}{2,3}$/u.test(speaker) && analyse(speaker).length === speaker.length;
        if (times < FEWEST_SPEECHES && (isTrade || !isUnlisted)) continue;
        if (!names.has(speaker) && (isTrade || speaker.length === 1)) roles.add(speaker);
        propose(speaker, 0);
    }
    for (const name of fullNames(texts, names, analyse)) propose(name, PERSON.enough);
    return { names, roles };
}
