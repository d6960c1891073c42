import { anyOf } from '../../core/collections';
import { leansOf, personWordsOf } from '../unspaced/person-words';

export const PERSON_WORDS = personWordsOf({
    narrator: '私 わたし わたくし あたし 僕 ぼく ボク 俺 おれ オレ 余 吾輩 わし',
    pronouns: { male: '彼', female: '彼女' },
    people: {
        male: '男 男性 男子 男の子 少年 青年 若者 紳士 父 父親 親父 おやじ 父さん お父さん 兄 兄さん お兄さん 兄貴 弟 息子 夫 亭主 叔父 伯父 おじさん 祖父 爺さん お爺さん おじいさん 老爺 彼氏 甥 婿 花婿',
        female: '女 女性 女子 女の子 少女 美少女 乙女 美人 美女 令嬢 婦人 母 母親 母さん お母さん 姉 姉さん お姉さん 妹 娘 妻 細君 女房 奥さん 奥様 叔母 伯母 おばさん 祖母 婆さん お婆さん おばあさん 老婆 姪 嫁 花嫁 お嬢さん 御嬢さん お嬢様',
        either: '人 人間 者 子 子供 小供 友 友人 友達 親友 相手 老人 幼馴染 本人 皆 みんな 二人 三人 一同 誰 自分 奴 客 お客 家族 仲間',
    },
    trades: {
        male: '王 王様 国王 王子 皇帝 殿様 旦那 主人 下男 執事 坊主 和尚 神父 侍 武士 小僧 書生 車夫 船頭 爺 公爵 伯爵 男爵 侯爵 大臣',
        female: '女王 王女 王妃 姫 女神 聖女 魔女 下女 女中 侍女 メイド 芸者 女優 女将 巫女 看護婦 夫人',
        either: `先生 先輩 後輩 教師 教頭 校長 教授 博士 学生 生徒 医者 医師 社長 部長 課長 店長 店員 会長 隊長 団長 船長 艦長 刑事 警部 警官 巡査 探偵 運転手 車掌
            兵士 騎士 勇者 魔王 神 神様 師匠 弟子 主任 記者 役人 商人 群衆 マスター`,
    },
});

/** What follows a name, and how many times it counts for a gender. */
export const HONORIFICS = new Map([
    ...leansOf({ male: '', female: '', either: 'さん さま 様 どの 先生 先輩 せんぱい 教授 博士 社長 部長 課長 会長 隊長 団長 刑事 警部 大臣 殿下 陛下' }),
    ...Array.from(
        leansOf({
            male: '王 王子 卿 公 伯 伯爵 公爵 男爵 侯爵 翁 兄さん にいさん 兄ちゃん お兄ちゃん 兄様 おじさん 爺さん',
            female: '嬢 姫 王女 女王 夫人 女史 お嬢様 姉さん ねえさん 姉ちゃん お姉ちゃん 姉様 おばさん 婆さん',
        }),
        ([word, lean]) => [word, lean * 4] as const,
    ),
    ['君', 1.5],
    ['くん', 1.5],
    ['氏', 1],
    ['殿', 0.3],
    ['ちゃん', -0.5],
]);

export const HONORIFIC = new RegExp(`^${anyOf(HONORIFICS.keys())}`);
export const SPEECH_VERB =
    /[言云][いうっわ]|答え|応え|尋ね|訊[いきくね]|聞[いきく]|叫[びぶん]|呟|つぶや|囁|ささや|怒鳴|告げ|話[しす]|笑[いうっ]|続け|返[しす]|問[いう]|声を|口を|いい?(?:った|ました)/;
