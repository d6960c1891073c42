import type { LanguageCode } from '@facing/contract';

/** Common characters, by the written standards that use them. Those that all three share say nothing and are left out. */
const FORMS: [LanguageCode[], string][] = [
    [
        ['zh'],
        '这们个说时为对过还发见问关开样现长头东车门书马鱼鸟鸡饭汤爱让给从认识话请谢吗读语买卖钱电脑网岁经动进边远运应该觉听实业产习乐气间题无两师场员种战亲总难欢办极变处许罗热华汉风飞龙虾猪锅烧价单药连务决图备计设视线报转传专节统领导队阳术树饮鲜丝块兰历压么卫丽举义乡亿仅众优伤传债儿关兴养军农击则创别劳势协县团园围坏块执扩护换据敌显权构标济满灭爷环监盘确离积笔简类约级纪练组细终结绝继续罚职联脑获营虑规议记许论证评试调负责败质费资赛选闻阶际险难顾预题验',
    ],
    [
        ['zh-TW'],
        '這們說對發關樣讓從嗎讀賣錢腦歲經邊應覺聽實產樂氣兩戰總歡變處國會來學點體與當將裡麼沒寫號區醫萬亞臺灣單藥圖轉傳專歷壓雞麵燒價內每黑妳舉黨參團圍壞擴擔據顯權濟滿爺狀稱繼續聯營證驗險縣勞兒齊於',
    ],
    [
        ['ja'],
        '醤麺蔵恵剣撃戻拠隠姉駅円図気対発関様読売銭脳歳経辺応覚聴実楽両戦総歓変処込働畑峠丼枠県広沢浜桜鉄転伝専験険検権単薬歴圧鶏焼価営済団囲帰亜悪塩縄児従乗帯滝拡仏払黒毎徳歩渋々',
    ],
    [['zh', 'ja'], '国会来学点体与当将写号区医万湾内没'],
    [['zh-TW', 'ja'], '個時為過見問開現長頭東車門書馬魚鳥飯湯愛給認識話請謝語買電動進遠運業習間題無師場員種親難風飛連務備計設視線報節統領導隊陽術後'],
    [['zh', 'zh-TW'], '你她您呢吧啊哪很什的了是我他也都在'],
];

const HAN_LANGUAGES: LanguageCode[] = ['zh', 'zh-TW', 'ja'];
/** How much less likely a standard becomes for each character that it would not use. */
const STRAY_FORM_ODDS = 0.2;
/** And Japanese, for each character that passes without any kana. */
const NO_KANA_ODDS = 0.9;
/** With nothing to tell the two kinds of Chinese apart, either reads the text rightly. */
const TRADITIONAL_PRIOR = 0.5;

/** The log odds of each language for a text of Han characters alone. */
export function weighHan(characters: string[]): Record<string, number> {
    const weights = HAN_LANGUAGES.map(code => {
        const foreign = FORMS.filter(([users]) => !users.includes(code));
        const strays = characters.filter(character => foreign.some(([, forms]) => forms.includes(character))).length;
        const prior = code === 'ja' ? characters.length * Math.log(NO_KANA_ODDS) : Math.log(code === 'zh' ? 1 : TRADITIONAL_PRIOR);
        return [code, prior + strays * Math.log(STRAY_FORM_ODDS)];
    });
    return Object.fromEntries(weights);
}
