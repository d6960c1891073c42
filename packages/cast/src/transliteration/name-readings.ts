import { pairsOf } from '../core/collections';

/** How kanji are most often read in given names, where a dictionary of words would read them otherwise. */
const FIRST =
    pairsOf(`陽:よう 悠:ゆう 優:ゆう 結:ゆ 由:ゆ 友:とも 美:み 未:み 真:ま 麻:ま 那:な 奈:な 菜:な 七:なな 莉:り 理:り 里:り 梨:り 璃:り 紗:さ 沙:さ 咲:さ 彩:あや
    綾:あや 愛:あい 亜:あ 花:か 佳:か 香:か 夏:なつ 春:はる 晴:はる 遥:はる 千:ち 智:とも 和:かず 一:かず 翔:しょう 颯:そう 奏:そう 蒼:そう 湊:みな 涼:りょう 亮:りょう
    健:けん 拓:たく 雄:ゆう 裕:ゆう 祐:ゆう 勇:ゆう 隼:はや 瑛:えい 海:かい 航:こう 康:こう 浩:こう 直:なお 達:たつ 竜:りゅう 龍:りゅう 俊:しゅん 慎:しん 玲:れい 怜:れい
    凛:りん 琴:こと 詩:し 志:し 萌:も 芽:め 桃:もも 柚:ゆず 雪:ゆき 瑠:る 杏:あん 絵:え 恵:え 朱:あか 日:ひ 心:ここ 大:だい 雅:まさ 秀:ひで 朝:あさ 乃:の 穂:ほ`);
const LAST =
    pairsOf(`菜:な 奈:な 那:な 美:み 実:み 海:み 子:こ 衣:い 依:い 香:か 花:か 華:か 佳:か 夏:か 里:り 莉:り 梨:り 理:り 乃:の 音:ね 葉:は 穂:ほ 帆:ほ 恵:え 絵:え
    江:え 希:き 紀:き 輝:き 樹:き 貴:き 季:き 月:づき 織:おり 咲:さき 紗:さ 沙:さ 愛:あ 央:お 緒:お 桜:お 羽:う 代:よ 真:ま 馬:ま 磨:ま 太:た 汰:た 斗:と 人:と 翔:と
    也:や 哉:や 弥:や 介:すけ 輔:すけ 平:へい 吾:ご 悟:ご 司:じ 志:し 郎:ろう 朗:ろう 彦:ひこ 雅:が`);
/** Before a girl's ending, these take another reading. */
const IN_GIRLS_NAMES = pairsOf('陽:ひ 海:み');
const GIRLS_ENDING = /[菜奈那美衣依香花華里莉梨乃音葉穂織]$/;

/** Men's names of the old kind: a kanji in its Chinese reading, and a set ending. */
const OLD_STEMS = pairsOf(
    '源:げん 権:ごん 甚:じん 半:はん 平:へい 藤:とう 清:せい 新:しん 長:ちょう 伝:でん 善:ぜん 宗:そう 金:きん 銀:ぎん 徳:とく 忠:ちゅう 与:よ 弥:や 喜:き 嘉:か 十:じゅう',
);
const OLD_ENDINGS = pairsOf('兵衛:べえ 右衛門:えもん 左衛門:ざえもん 之助:のすけ 之介:のすけ 之丞:のじょう');

/** The likely reading of a given name, or undefined when its kanji are not usual ones. */
export function readGivenName(name: string): string | undefined {
    const [stem, ending] = [OLD_STEMS.get(name[0]), OLD_ENDINGS.get(name.slice(1))];
    if (name.length !== 2) return stem && ending && stem + ending;
    const [first, last] = [(GIRLS_ENDING.test(name) && IN_GIRLS_NAMES.get(name[0])) || FIRST.get(name[0]), LAST.get(name[1])];
    return first && last && first + last;
}
