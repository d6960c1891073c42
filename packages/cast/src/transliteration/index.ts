import { type LanguageCode, LANGUAGES, type Reading, REQUEST_LIMITS } from '@facing/contract';
import { isInScriptOf } from '@facing/contract/names';

import { listOf, memoize } from '../core/collections';
import { loadProfile } from '../languages';
import { loadRomanizer, type SpokenWord } from './romanizers';
import { writeCyrillic, writeHangul, writeHanzi, writeKatakana } from './writers';

const TITLE_ORDER = listOf('mr mrs miss sir lord lady doctor professor captain colonel major general');
const LATIN_TITLES = 'Mr._% Mrs._% Miss_% Sir_% Lord_% Lady_% Dr._% Professor_% Captain_% Colonel_% Major_% General_%';
const CHINESE_TITLES = '%先生 %太太 %小姐 %爵士 %勋爵 %夫人 %医生 %教授 %上尉 %上校 %少校 %将军';

/** How each language writes a name with a title, in `TITLE_ORDER`. */
const TITLES: Partial<Record<LanguageCode, string>> = {
    ru: 'мистер_% миссис_% мисс_% сэр_% лорд_% леди_% доктор_% профессор_% капитан_% полковник_% майор_% генерал_%',
    uk: 'містер_% місіс_% міс_% сер_% лорд_% леді_% доктор_% професор_% капітан_% полковник_% майор_% генерал_%',
    ja: '%氏 %夫人 %嬢 サー・% %卿 レディ・% %博士 %教授 %大尉 %大佐 %少佐 %将軍',
    ko: '%_씨 %_부인 %_양 %_경 %_경 레이디_% %_박사 %_교수 %_대위 %_대령 %_소령 %_장군',
    zh: CHINESE_TITLES,
    'zh-TW': CHINESE_TITLES,
};

const loadHanConverter = memoize(async (direction: `${'jp' | 'tw' | 'cn'} ${'jp' | 'tw' | 'cn'}`) => {
    const [from, to] = direction.split(' ') as ('jp' | 'tw' | 'cn')[];
    const convert = (await import('opencc-js')).Converter({ from, to });
    // In names 里 is never "inside", and 郎 has one form.
    return (text: string) => convert(text).replaceAll('裡', '里').replaceAll('郞', '郎');
});
const HAN_VARIANTS: Partial<Record<LanguageCode, 'jp' | 'tw' | 'cn'>> = { ja: 'jp', zh: 'cn', 'zh-TW': 'tw' };

function write(words: SpokenWord[], dst: LanguageCode): string {
    switch (LANGUAGES[dst].script) {
        case 'latin':
            return words.map(word => word.latin).join(' ');
        case 'cyrillic': {
            const russian = words.map(word => word.cyrillic ?? writeCyrillic(word.sounds)).join(' ');
            return dst === 'uk' ? russian.replace(/[иИыэЭё]/g, letter => ({ и: 'і', И: 'І', ы: 'и', э: 'е', Э: 'Е' })[letter] ?? 'ьо') : russian;
        }
        case 'japanese':
            return words.map(word => writeKatakana(word.sounds)).join('・');
        case 'korean':
            return words.map(word => writeHangul(word.sounds)).join(' ');
        case 'chinese':
            return words.map(word => writeHanzi(word.sounds)).join('·');
    }
}

/** Gives a function that spells names of `src` for readers of `dst`. */
export async function loadSpeller(src: LanguageCode, dst: LanguageCode, readings: Reading[]): Promise<(name: string) => string> {
    const [from, to] = [HAN_VARIANTS[src], HAN_VARIANTS[dst]];
    if (src === dst || (LANGUAGES[src].script === LANGUAGES[dst].script && !from)) return name => name;
    const unchanged = (text: string): string => text;
    const [profile, romanize, convertHan, convertWritten] = await Promise.all([
        loadProfile(src),
        loadRomanizer(src, readings),
        from && to ? loadHanConverter(`${from} ${to}`) : undefined,
        dst === 'zh-TW' ? loadHanConverter('cn tw') : unchanged,
    ]);
    return text => {
        if (convertHan && /^[\p{Script=Han}々·\s]+$/u.test(text)) return convertHan(text.replace(/(.)々/gu, '$1$1'));
        if (isInScriptOf(text, dst) || text.length > REQUEST_LIMITS.nameLength) return text;
        const name = profile.parseName(text);
        const pattern = name.untitled ? listOf(TITLES[dst] ?? LATIN_TITLES)[TITLE_ORDER.indexOf(name.title ?? '')] : undefined;
        const written = write(romanize(pattern ? profile.parseName(name.untitled!) : name), dst);
        return written ? convertWritten((pattern ?? '%').replace('%', () => written)) : text;
    };
}

/** A name as readers of `dst` would spell it. Furigana in `readings` go before the dictionary. */
export async function transliterate(name: string, src: LanguageCode, dst: LanguageCode, readings: Reading[] = []): Promise<string> {
    return (await loadSpeller(src, dst, readings))(name);
}
