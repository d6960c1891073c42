const pairsOf = (list: string): Map<string, string> => new Map(list.split(' ').map(pair => [...pair] as [string, string]));

/** The recognizer reads Chinese too, and picks the Chinese or older form of a character that looks nearly the same. */
const JAPANESE_FORMS = pairsOf(
    '步歩 涉渉 每毎 絕絶 绝絶 擊撃 顏顔 颜顔 圈圏 卷巻 內内 戶戸 户戸 戾戻 淚涙 德徳 黑黒 默黙 說説 说説 脫脱 稅税 銳鋭 閱閲 悅悦 溫温 產産 彥彦 狀状 將将 惡悪 惠恵 歲歳 歷歴 曆暦 晚晩 綠緑 绿緑 錄録 緣縁 增増 橫横 黃黄 姬姫 娛娯 吳呉 虛虚 揭掲 渴渇 巢巣 單単 单単 戰戦 彈弾 弹弾 搖揺 摇揺 拔抜 髮髪 乘乗 剩剰 收収 樂楽 藥薬 壞壊 懷懐 隱隠 穩穏 覺覚 觉覚 别別 对対 边辺 值値 查査 稻稲 陷陥 窗窓 舍舎 瀨瀬 賴頼 擔担 污汚 冰氷 變変 变変 实実 图図 团団 时時 间間 问問 闻聞 见見 话話 语語 门門 们們 东東 车車 长長 马馬 鱼魚 饭飯 给給 终終 结結 约約 谁誰 请請 场場 动動 头頭 题題 员員 负負 过過 进進 达達 连連 运運 远遠 杀殺 气気 焰焔 吞呑 兔兎 姊姉 佛仏',
);
const SMALL_KANA = pairsOf('あぁ いぃ うぅ えぇ おぉ つっ やゃ ゆゅ よょ アァ イィ ウゥ エェ オォ ツッ ヤャ ユュ ヨョ');
const FULL_KANA = new Map([...SMALL_KANA].map(([full, small]) => [small, full]));
/** A small vowel draws out a kana of its own sound, or follows ふ. Elsewhere it is an ordinary one that measured small. */
const BEFORE_SMALL_VOWEL = new Map([
    ['ぁ', 'あぁかがさざただなはばぱまやゃらわふー'],
    ['ぃ', 'いぃきぎしじちぢにひびぴみりふうー'],
    ['ぅ', 'うぅくぐすずつづぬふぶぷむゆゅるー'],
    ['ぇ', 'えぇけげせぜてでねへべぺめれふうちじー'],
    ['ぉ', 'おぉこごそぞとどのほぼぽもよょろをふうー'],
]);
const KATAKANA_TWINS = pairsOf('へヘ べベ ぺペ りリ 口ロ 力カ 工エ 夕タ 二ニ 卜ト 八ハ');

/** Laughter, which reads as a run of kanji. */
const LAUGHS: [RegExp, string][] = [
    [/(?<=[うえてで])[八へ]{2,}/g, 'へ'],
    [/(?<![\p{Script=Han}〇])[八ハ]{2,}(?![\p{Script=Han}〇])/gu, 'ハ'],
    [/[不ふ]{2,}(?!\p{Script=Han})/gu, 'ふ'],
];

const IS_KATAKANA = /[\p{Script=Katakana}ー]/u;
const MISREAD_LONG_VOWEL = /[一1lI|-]/;

export const smallKanaOf = (char: string): string => SMALL_KANA.get(char) ?? char;
export const fullKanaOf = (char: string): string => FULL_KANA.get(char) ?? char;

/** Settles, by their neighbours, the characters that look alike. */
export function polishJapanese(text: string): string {
    return [...LAUGHS.reduce((read, [laugh, kana]) => read.replace(laugh, run => kana.repeat(run.length)), text)]
        .map((char, index, chars) => {
            const [before, after] = [chars[index - 1] ?? '', chars[index + 1] ?? ''];
            const opensWord = !/\p{L}/u.test(before) && IS_KATAKANA.test(chars[index + 2] ?? '');
            const isAmidKatakana = IS_KATAKANA.test(after) && (IS_KATAKANA.test(before) || after === 'ー' || opensWord);
            if (isAmidKatakana && MISREAD_LONG_VOWEL.test(char) && IS_KATAKANA.test(before)) return 'ー';
            if (isAmidKatakana && (char !== 'へ' || opensWord)) return KATAKANA_TWINS.get(char) ?? char;
            if (BEFORE_SMALL_VOWEL.get(char)?.includes(before || ' ') === false && !IS_KATAKANA.test(before)) return fullKanaOf(char);
            return JAPANESE_FORMS.get(char) ?? char;
        })
        .join('');
}
