import { combineCharacter } from 'es-hangul';
import { toKatakana } from 'wanakana';

import { anyOf, capitalize, listOf, pairsOf } from '../core/collections';
import { type Sounds, type Syllable, syllablesOf } from './sounds';

export function replacerOf(table: string): (text: string) => string {
    const pairs = pairsOf(table);
    const pattern = new RegExp(anyOf(pairs.keys()), 'g');
    return text => text.replace(pattern, found => pairs.get(found)!);
}

const toCyrillicLetters = replacerOf(
    'ya:я yu:ю ye:е yo:ё yi:и a:а b:б c:ц d:д e:е f:ф g:г h:х i:и k:к l:л m:м n:н o:о p:п r:р s:с t:т u:у v:в w:у y:й z:з S:ш Z:ж C:ч J:дж T:т Nk:нк Ng:нг N:нг U:ы',
);

export function writeCyrillic(sounds: Sounds): string {
    const glided = sounds.replaceAll(':', '').replace(/(?<=[aeou])i/g, 'y');
    return capitalize(toCyrillicLetters(glided.replace(/(?<=^|[aou])e/g, 'э').replace(/^yo/, 'йo')).replace(/иа$/, 'ия'));
}

const KANA_ONSETS = pairsOf('S:sh Z:j C:ch J:j c:ts T:s l:r N:g');
const KANA_SYLLABLES = pairsOf('ti:thi di:dhi tu:twu du:dwu si:shi zi:ji yi:i wu:u wo:who ye:ie hu:fu');
const KANA_FILLERS = pairsOf('t:o d:o C:i J:i');

export function writeKatakana(sounds: Sounds): string {
    // An r that closes a syllable only lengthens it.
    const syllables = syllablesOf(
        sounds
            .replace(/v$/, 'f')
            .replace(/er(?![aeiouU])/g, 'a:')
            .replace(/(?<=[ao])r(?![aeiouU])/g, ':')
            .replace(/N(?=[kg])/g, 'n'),
    );
    return syllables
        .map(({ onset, glide, vowel, long }, at) => {
            if (!vowel && (onset === 'n' || (onset === 'm' && /[bp]/.test(syllables[at + 1]?.onset ?? '')))) return 'ン';
            const consonant = KANA_ONSETS.get(onset) ?? onset;
            const previous = syllables[at - 1];
            const doubled = !vowel && at === syllables.length - 1 && /[ktpC]/.test(onset) && previous?.vowel && !previous.long && (previous.onset || at === 1);
            const palatal = glide === 'y' && /^[kgnhbpmr]$/.test(consonant) && /[auo]/.test(vowel);
            const nucleus = (vowel || (KANA_FILLERS.get(onset) ?? 'u')).toLowerCase();
            const pieces = onset && glide && !palatal ? [consonant + (glide === 'y' ? 'i' : 'u'), nucleus] : [consonant + glide + nucleus];
            const kana = pieces.map(piece => toKatakana(KANA_SYLLABLES.get(piece) ?? piece)).join('');
            return `${onset === 'N' ? 'ン' : ''}${doubled ? 'ッ' : ''}${kana}${long ? 'ー' : ''}`;
        })
        .join('');
}

const HANGUL_ONSETS = pairsOf('b:ㅂ v:ㅂ p:ㅍ f:ㅍ d:ㄷ t:ㅌ g:ㄱ k:ㅋ s:ㅅ S:ㅅ T:ㅅ z:ㅈ Z:ㅈ J:ㅈ C:ㅊ c:ㅊ h:ㅎ m:ㅁ n:ㄴ l:ㄹ r:ㄹ');
const HANGUL_VOWELS = pairsOf('a:ㅏ e:ㅔ i:ㅣ o:ㅗ u:ㅜ U:ㅡ ya:ㅑ ye:ㅖ yi:ㅣ yo:ㅛ yu:ㅠ wa:ㅗㅏ we:ㅜㅔ wi:ㅜㅣ wo:ㅜㅓ wu:ㅜ');
const HANGUL_CODAS = pairsOf('n:ㄴ m:ㅁ N:ㅇ l:ㄹ');

export function writeHangul(sounds: Sounds): string {
    const blocks: [onset: string, vowel: string, coda: string][] = [];
    for (const { onset, glide, vowel } of syllablesOf(sounds)) {
        const open = blocks.at(-1)?.[2] === '' ? blocks.at(-1) : undefined;
        const closes = open && HANGUL_CODAS.has(onset) && (!vowel || onset === 'l' || onset === 'N');
        if (closes) open[2] = HANGUL_CODAS.get(onset)!;
        if (closes && !vowel) continue;
        const nucleus = vowel ? (onset === 'S' ? 'y' : glide) + vowel : /[SCJZ]/.test(onset) ? 'i' : 'U';
        blocks.push([HANGUL_ONSETS.get(onset) ?? 'ㅇ', HANGUL_VOWELS.get(nucleus) ?? 'ㅡ', '']);
    }
    return blocks.map(block => combineCharacter(...block)).join('');
}

const HANZI_COLUMNS = listOf('- a e i o u an en in on ai');
const HANZI_ROWS =
    pairsOf(`-:尔阿埃伊奥乌安恩因昂艾 b:布巴贝比博布班本宾邦拜 p:普帕佩皮波普潘彭平蓬派 d:德达德迪多杜丹登丁东戴 t:特塔特蒂托图坦滕廷顿泰 g:格加盖吉戈古甘根金贡盖
    k:克卡凯基科库坎肯金康凯 v:夫瓦维维沃武万文温翁韦 w:乌瓦韦威沃伍万温温翁怀 f:夫法费菲福富凡芬芬丰法 z:兹扎泽齐佐祖赞曾津宗宰 c:茨察采齐措楚灿岑钦聪蔡 s:斯萨塞西索苏桑森辛松赛
    S:什沙谢希肖舒尚申欣雄夏 J:奇贾杰吉乔朱詹真金琼贾 C:奇查切奇乔丘钱琴钦琼柴 h:赫哈赫希霍胡汉亨欣洪海 m:姆马梅米莫穆曼门明蒙迈 n:恩纳内尼诺努南嫩宁农奈
    l:尔拉莱利洛卢兰伦林隆莱 r:尔拉雷里罗鲁兰伦林龙赖 y:伊亚耶伊约尤扬延因永亚`);
const HANZI_ALIKE = pairsOf('Z:J T:s N:n');

function hanziOf({ onset, glide, vowel }: Syllable, coda: string): string {
    const row = (sound: string): string => HANZI_ROWS.get(HANZI_ALIKE.get(sound) ?? sound) ?? HANZI_ROWS.get('-')!;
    const lead = onset && glide ? row(onset)[HANZI_COLUMNS.indexOf(glide === 'y' ? 'i' : 'u')] : '';
    return lead + row(glide || onset)[Math.max(0, HANZI_COLUMNS.indexOf(vowel.toLowerCase() + coda))];
}

export function writeHanzi(sounds: Sounds): string {
    const syllables = syllablesOf(sounds.replace(/ei/g, 'e').replace(/[ao]u/g, 'o'));
    let written = '';
    for (let at = 0; at < syllables.length; at++) {
        const next = syllables[at + 1];
        const coda = !next || next.glide ? '' : !next.vowel && /[nN]/.test(next.onset) ? 'n' : !next.onset && next.vowel === 'i' ? 'i' : '';
        const joins = coda !== '' && syllables[at].vowel !== '' && HANZI_COLUMNS.includes(syllables[at].vowel + coda);
        written += hanziOf(syllables[at], joins ? coda : '');
        if (joins) at++;
    }
    return written;
}
