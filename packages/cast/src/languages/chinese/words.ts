import { anyOf, listOf, setOf, tableOf } from '../../core/collections';
import { leansOf, personWordsOf } from '../unspaced/person-words';

export const PERSON_WORDS = personWordsOf({
    narrator: '我',
    pronouns: { male: '他', female: '她' },
    people: {
        male: '男人 男子 男孩 男生 少年 青年 汉子 大汉 老头 老者 老汉 父亲 爸爸 哥哥 弟弟 兄弟 儿子 长子 次子 之子 丈夫 爷爷 叔叔 舅舅 侄儿 侄子 孙子 表哥 表弟 表兄 师兄 师弟 大哥 男友',
        female: '女人 女子 女孩 女生 少女 姑娘 妇人 老妇 母亲 妈妈 姐姐 妹妹 女儿 长女 之女 之妻 妻子 媳妇 奶奶 婆婆 阿姨 嫂子 侄女 孙女 表姐 表妹 师姐 师妹 大姐 女友',
        either: '众人 大家 二人 两人 三人 有人 那人 对方 老人 孩子 朋友 同学 别人 自己 人家 家人',
    },
    trades: {
        male: '老爷 少爷 公子 先生 皇帝 皇上 王爷 太子 国王 王子 和尚 道人 道士 小厮 书生 太监 大爷',
        female: '夫人 太太 小姐 老太太 皇后 公主 女王 丫鬟 丫头 侍女 婆子 嬷嬷 尼姑',
        either: '老师 医生 大夫 老板 司机 警察 师父 师傅 长老 掌柜 将军 队长 经理 教授 校长 护士 服务员 管家 主任',
    },
});

/** What may follow a surname or a name. */
export const TITLES = leansOf({
    male: '先生 公子 少爷 老爷 大爷 二爷 三爷 大哥 二哥 哥哥 师兄 师弟 叔叔 大叔 伯伯 爷爷 员外 相公 老汉 老头 哥 兄 叔 伯 爷 父 公 翁 少',
    female: '夫人 太太 小姐 女士 姑娘 奶奶 姥姥 婆婆 妈妈 嬷嬷 阿姨 姨妈 姨娘 大娘 大妈 大嫂 嫂子 大姐 姐姐 妹妹 师姐 师妹 娘子 姐 妹 嫂 婶 姨 妈 娘 母 氏 妃',
    either: '老师 医生 教授 老板 经理 主任 队长 将军 大人 长老 掌柜 师傅 同学 警官 总',
});
export const TITLE = anyOf(TITLES.keys());
export const ENGLISH_TITLES = tableOf(
    ['mr', '先生'],
    ['mrs', '太太 女士'],
    ['miss', '小姐 姑娘'],
    ['lady', '夫人'],
    ['doctor', '医生'],
    ['professor', '教授'],
    ['captain', '队长'],
    ['general', '将军'],
);

const DOUBLE_SURNAMES = '欧阳 司马 上官 诸葛 东方 慕容 皇甫 令狐 独孤 南宫 司徒 公孙 夏侯 宇文 长孙 轩辕 西门 端木 尉迟 纳兰';
const SURNAMES = `王李张刘陈杨黄赵吴周徐孙马朱胡郭何高林罗郑梁谢宋唐许韩冯邓曹彭曾肖田董袁潘于蒋蔡余杜叶程苏魏吕丁任沈姚卢姜崔钟谭陆汪范金石廖贾夏韦付方白邹孟熊秦邱江尹薛闫段雷侯龙史
陶黎贺顾毛郝龚邵万钱严覃武戴莫孔向汤常温康施文牛樊葛邢安齐易乔伍庞颜倪庄聂章鲁岳翟殷詹申欧耿关兰焦俞左柳甘祝包宁尚符舒阮柯纪梅童凌毕单季裴霍涂成苗谷盛曲翁冉骆蓝路游辛靳管柴蒙鲍华喻祁蒲
房滕屈饶解牟艾尤阳穆农司卓古吉缪简车项连芦麦褚娄窦戚岑景党宫费卜冷晏席卫米柏宗瞿桂佟应臧闵苟邬边卞姬师仇栾隋商刁沙荣巫寇桑郎甄丛仲虞敖巩佘池查麻苑迟邝封匡鞠荆冀胥燕楚鄢萧傅洛慕墨云沐`;
export const SURNAME = new RegExp(`^(?:${anyOf(listOf(DOUBLE_SURNAMES))}|[${SURNAMES.replace(/\s/g, '')}])`);

/** Characters of given names that only, or mostly, one sex bears. */
export const NAME_CHARACTERS = {
    female: /[娟婷芳娜娥娇妮妍姗姝婉媛嫣婵娴姬妃姑娘妹姐莲莉萍蓉薇蕾菲芬芝芸茜莹菊荷梅兰花翠钗黛珊琳瑶琴丽秀淑倩雯霞莺鹃绣纨馨]/,
    mostlyFemale: /[凤英春雪月玲珠红香云霜晴燕静慧洁颖雅诗梦欣怡悦彤萱柔依灵雨]/,
    male: /[强伟刚勇军杰涛斌峰锋鹏飞龙虎彪豪雄武浩昊磊超辉凯毅坤栋国建志德忠义仁政贵富福禄财翔健海山川天宇轩辰铁钢柱根松柏岩炎霆擎霸郎]/,
};

/** Characters that foreign names are spelled with. */
export const FOREIGN =
    /^[阿埃艾爱安昂奥巴拜班邦保鲍贝本比彼波伯博布查达戴丹道德登迪蒂丁杜多顿恩尔法菲芬弗福夫盖甘戈格哥古哈海汉赫亨华霍基吉加杰金卡凯坎康考柯科克肯库奎拉莱兰朗劳勒雷蕾里利莉丽林琳隆卢鲁路露伦罗洛马玛迈麦曼梅蒙米密敏莫摩姆穆纳娜奈南内尼妮宁纽诺欧帕潘佩皮珀普奇齐乔切琼瑞萨塞赛桑瑟森莎沙珊史斯丝苏索塔泰坦汤特提图托瓦万威韦维薇温文沃乌西希夏辛休雅亚娅耶伊依因尤约泽扎詹兹佐茨逊黛]+$/;

/** Characters that no name has: grammar, and the verbs that follow names. */
export const NOT_IN_NAMES =
    /[的了是不在我你他她它这那也都就便又们个着说道笑问听见看想忙因与把被给对让叫去来到已才还却只再很没有要会能吗呢吧啊呀么什谁此其而但且或并等些各每遂乃即皆亦回答哭骂喊忽正点摇叹走上下里出起过得地两几]/;

export const SPEECH = '(?:说|道|问|答|喊|叫道|骂|嚷|吼|笑|叹|开口|回答|解释|吩咐|嘀咕|喃喃|低声|轻声|沉声|冷笑|大声|曰)';
export const ACTION =
    '(?:听|见|看|想|望|点|摇|皱|抬|低|转|站|坐|走|拿|伸|愣|一愣|心中|心里|连忙|急忙|忙|便|又|也|却|才|已|正|只得|不禁|没有|忽然|突然|因|遂|等|的[声脸眼手心目])';
export const LEAD_IN = '(?:只见|只听|于是|原来|谁知|这时|此时|当下|如今|可是|但是|然后|一时|这里|那|这|而|但|可)?';

/** Words that the segmenter's dictionary takes for names. */
export const NOT_NAMES = setOf(
    '明白 高兴 安静 小心 东西 温柔 任何 许多 方才 何况 何必 何不 连忙 于是 成功 文明 金银 黄金 高声 冷笑 常常 应该 万一 周围 时候 老子 小子 老大 小人 小孩 老人家 阿弥陀佛 谢谢 白天 路上',
);
