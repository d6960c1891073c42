import type { LanguageCode } from '../languages';

/** Enough of the text on each side for every rule, and little enough to keep matching linear. */
const WINDOW = 14;

const HAN = /[\p{Script=Han}々]/u;
const KATAKANA = /[\p{Script=Katakana}ー]/u;
const HIRAGANA = /\p{Script=Hiragana}/u;
const HANGUL = /\p{Script=Hangul}/u;

const JAPANESE_TITLE = /^(?:[君様氏殿達等家嬢姫王公侯伯卿翁兄姉]|先[生輩]|[部課社会隊団校船]長|博士|教授|夫[人妻]|自身|一人|以外|本人|サン|チャン|クン|サマ)/;
const JAPANESE_PARTICLE =
    /^(?:[はがをにのともへやでだかよねっ]|さ[んまえ]|ちゃ[んま]|くん|せん[ぱせ]|たち|ら|どの|な[らんのど]|まで|こそ|じゃ|しか|ばかり|[くぐ]らい|みたい|すら|お[じばね兄姉])/;
const JAPANESE_WORD_END = /[はがをにのともへやでてたらかだいるうどばねよ]$/;
const JAPANESE_LONE_ADVERB = /[今又皆時後前日夜朝晩頃故間際中末旧新若老妹弟兄姉父母娘妻夫友]$/;
const LONE_HAN_BEFORE = /(?:^|[^\p{Script=Han}])\p{Script=Han}$/u;
const LONE_HAN_AFTER = /^\p{Script=Han}(?!\p{Script=Han})/u;

const CHINESE_WORD_END = /[和与與跟对對向给給把被让讓叫是问問见見了着著的找替同小老阿但而]$/;
const CHINESE_WORD_START = /^(?:[说說道问問笑的也又就便却卻在是和与與不没沒看听聽想走来來去把对對点點摇搖哥姐兄]|先生|小姐|老师|老師|太太)/;

const KOREAN_TITLES = '씨|님|군|양|선생님?|선배님?|오빠|언니|누나|형님?|네|들';
const KOREAN_PARTICLES =
    '[은는이가을를의와과도만에께로아야여랑나며고든요다라란뿐조]|에게|한테|더러|보고|보다|으로|서|부터|까지|처럼|만큼|같이|하고|마저|조차|밖에|대로|라[고는면도서]|[였었][가-힣]*|입니[다까]|예요|인[가데지]?|일[까세]';
const KOREAN_ENDING = new RegExp(`^이?(?:${KOREAN_TITLES}){0,2}(?:${KOREAN_PARTICLES}){0,3}(?![가-힣])`);

const SENTENCE_START = /(?:^|[.!?…"“«—–]\s*)$/;
/** Common words that only a sentence's capital makes look like a name. */
const HOMONYMS = /^(?:(?:Will|May) (?:I|you|he|she|we|they|it|there|this|that|the|your|my)\b|Машин)/;

function isWholeWord(before: string, name: string, after: string): boolean {
    const compoundHead = /(\p{Lu}\p{L}*)-$/u.exec(before)?.[1];
    const stammered = compoundHead !== undefined && name.startsWith(compoundHead);
    if ((compoundHead && !stammered) || /^-\p{Lu}\p{Ll}/u.test(after)) return false;
    if (/\bO['’]$/.test(before) || /^['’]t\b/i.test(after)) return false;
    return !(HOMONYMS.test(name + after) && SENTENCE_START.test(before));
}

function startsJapaneseName(before: string, name: string): boolean {
    const [first, previous] = [name[0], before.slice(-1)];
    if (KATAKANA.test(first)) return !KATAKANA.test(previous);
    if (HIRAGANA.test(first)) return !HIRAGANA.test(previous) || JAPANESE_WORD_END.test(before);
    if (!HAN.test(first) || !HAN.test(previous)) return true;
    // One kanji beside a name makes a longer word of it (金太郎); two or more are a word of their own (今日太郎は).
    return name.length > 1 && (!LONE_HAN_BEFORE.test(before) || JAPANESE_LONE_ADVERB.test(before));
}

function endsJapaneseName(name: string, after: string): boolean {
    const [last, next] = [name.slice(-1), after.slice(0, 1)];
    if (JAPANESE_TITLE.test(after)) return true;
    if (KATAKANA.test(last)) return !KATAKANA.test(next) || /^ッ(?!\p{Script=Katakana})/u.test(after);
    if (HIRAGANA.test(next)) return (name.length > 1 && !HIRAGANA.test(last)) || JAPANESE_PARTICLE.test(after);
    return !HAN.test(last) || !HAN.test(next) || (name.length > 1 && !LONE_HAN_AFTER.test(after));
}

/** A name of one character is also part of many words, so both neighbours must vouch for it. */
function isWholeChineseName(before: string, name: string, after: string): boolean {
    if (name.length > 1) return true;
    return (!HAN.test(before.slice(-1)) || CHINESE_WORD_END.test(before)) && (!HAN.test(after.slice(0, 1)) || CHINESE_WORD_START.test(after));
}

/** Whether `text[start, end)` stands as a name of its own, not as part of a longer word. */
export function isWholeName(text: string, start: number, end: number, language: LanguageCode): boolean {
    const [before, name, after] = [text.slice(Math.max(0, start - WINDOW), start), text.slice(start, end), text.slice(end, end + WINDOW)];
    if (HANGUL.test(name)) return !HANGUL.test(before.slice(-1)) && KOREAN_ENDING.test(after);
    if (!HAN.test(name) && !KATAKANA.test(name) && !HIRAGANA.test(name)) return isWholeWord(before, name, after);
    return language === 'ja' ? startsJapaneseName(before, name) && endsJapaneseName(name, after) : isWholeChineseName(before, name, after);
}
