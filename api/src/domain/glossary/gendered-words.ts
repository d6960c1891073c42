import type { LanguageCode } from '@facing/contract';

export type Sex = 'male' | 'female';
export const SEXES: Sex[] = ['male', 'female'];

/** Space-separated alternatives, each a whole word. A trailing `*` stands for a short ending. */
export function wordPattern(words: string, flags = 'iu'): RegExp {
    return new RegExp(`(?<![\\p{L}\\p{M}])(?:${words.replaceAll('*', '\\p{L}{0,3}').replaceAll(' ', '|')})(?![\\p{L}\\p{M}])`, flags);
}

/** The third-person pronouns of a language, and the common nouns that bring a person of that sex into a passage. */
type Cues = Record<Sex, { pronouns: RegExp; people: RegExp }>;

function spaced(he: string, men: string, she: string, women: string): Cues {
    return { male: { pronouns: wordPattern(he), people: wordPattern(men) }, female: { pronouns: wordPattern(she), people: wordPattern(women) } };
}

const CHINESE: Cues = {
    male: { pronouns: /(?<![其吉])他(?![们們人乡鄉日])/, people: /[男父爸爹哥弟兄叔伯舅爷爺郎僧]|儿子|兒子|丈夫|先生|公子|少年|和尚|皇帝|国王|國王/ },
    female: { pronouns: /她(?![们們])/, people: /[女母妈媽娘姐姊妹妻婆嫂姨姑婶嬸妃妇婦]|太太|夫人|奶奶|丫[头頭鬟]|皇后/ },
};

export const CUES: Record<LanguageCode, Cues> = {
    en: spaced(
        'he him his himself',
        'man boy father dad papa brother son husband uncle nephew grandfather sir mr gentleman lord king prince fellow lad master monsieur',
        'she her hers herself',
        'woman girl mother mom mum mamm?a sister daughter wife aunt niece grandmother madame? mrs miss ms lady queen princess maid mistress widow',
    ),
    ja: {
        male: {
            pronouns: /彼(?![女方処等岸ら是此])/,
            people: /[男父兄弟爺翁僧]|夫(?!人)|息子|少年|青年|紳士|王(?![女妃])|主人|旦那|亭主|おじ|おやじ|坊主|パパ/,
        },
        female: { pronouns: /彼女(?![らた達等])/, people: /(?<!彼)女|[母姉妹妻娘婆嬢姫妃嫁婦]|奥[さ様]|夫人|細君|おば|ママ/ },
    },
    zh: CHINESE,
    'zh-TW': CHINESE,
    ko: {
        male: { pronouns: wordPattern('그[는가의를도와] 그에게*'), people: /남자|사내|소년|아버|아빠|오빠|형[님은이을의]|아들|남편|아저씨|삼촌|영감|총각/ },
        female: { pronouns: /그녀(?!들)/, people: /여자|여인|소녀|어머|엄마|언니|누나|누이|딸|아내|아주머니|아줌마|할머니|부인|아가씨|처녀/ },
    },
    ru: spaced(
        'он н?его н?ему ним н[её]м',
        'мужчин* мальчик* от[е]?ц* пап[аыеу] брат[ау]? братом сын* муж[ау]? мужем дяд* дед* господин* старик* пар[е]?н[ьяю] юнош* княз* цар[ьяю] человек* мужик* слуг[аиеу] друг[ау]? хозяин* доктор*',
        'она н?е[её] н?ей н?ею',
        'женщин* девочк* девушк* мать матер[иь]ю? мам[аыеу] сестр* доч[ьк]* дочер* жен[аыеу] женой т[её]т* бабушк* баб[аыеу] госпож* старух* старушк* дам[аыеу] барын* барышн* княгин* хозяйк* подруг*',
    ),
    uk: spaced(
        'він його нього йому ньому ним',
        'чоловік* хлоп* батьк* тат[оау] брат* син[ау]? дядьк* дід* пан[ау]?',
        'вона її неї їй ній нею',
        'жінк* дівчин* мати матер* мам* сестр* дочк* доньк* дружин* тітк* бабус* пані',
    ),
    es: spaced(
        'él',
        'hombre chico niño padre hermano hijo marido esposo tío abuelo señor rey',
        'ella',
        'mujer chica niña madre hermana hija esposa tía abuela señora señorita reina',
    ),
    pt: spaced(
        '[dn]?ele',
        'homem rapaz menino pai irmão filho marido tio avô senhor rei',
        '[dn]?ela',
        'mulher moça menina mãe irmã filha esposa tia avó senhora rainha',
    ),
    fr: spaced('il lui', 'homme garçon père frère fils mari oncle monsieur roi', 'elle', 'femme fille mère sœur épouse tante madame mademoiselle dame reine'),
    it: spaced(
        'lui egli',
        'uomo ragazzo padre fratello figlio marito zio nonno signore? re',
        'lei ella',
        'donna ragazza madre sorella figlia moglie zia nonna signora signorina regina',
    ),
    de: spaced(
        'er ihn ihm sein*',
        'mann* junge* vater* bruder* sohn* onkel* herrn? könig',
        'sie ihr*',
        'frau mädchen* mutter schwester tochter tante dame fräulein königin',
    ),
    nl: spaced('hij hem', 'man jongen vader broer zoon oom opa meneer koning', 'zij ze haar', 'vrouw meisje moeder zus dochter tante oma mevrouw koningin'),
    pl: spaced(
        'on go jego niego mu jemu nim',
        'mężczy* chłop* ojc* ojciec brat* syn* mąż męż* pan[au]?',
        'ona ją nią jej niej',
        'kobie* dziewczyn* matk* siostr* córk* żon* pani',
    ),
    cs: spaced(
        'on ho jeho něho mu jemu ním',
        'muž* chlap* ot[e]?c* bratr* syn* manžel pan',
        'ona j[ií] ní její*',
        'žen* dívk* matk* sestr* dcer* manželk* paní',
    ),
    tr: spaced('(?!)', 'adam* erkek* baba* oğl* koca* amca* dede* bey*', '(?!)', 'kadın* kız* anne* abla* karı* teyze* hanım*'),
    id: spaced('(?!)', 'pria lelaki ayah* bapak* pak suami* paman* kakek* tuan', '(?!)', 'wanita perempuan gadis ibu* bu istri* bibi* nenek* nyonya'),
};

/** The pronouns that a translation is checked for, and those that a constrained decoding may choose from. */
export interface TargetPronouns {
    found: Record<Sex, RegExp>;
    offered: Record<Sex | 'neutral', string[]>;
    /** They also stand for things, by the gender of a noun, so one proves a mistake only where the source speaks of no thing. */
    alsoThings: boolean;
}

function forPeople(language: LanguageCode, male: string, female: string, neutral = ''): TargetPronouns {
    const found = { male: CUES[language].male.pronouns, female: CUES[language].female.pronouns };
    return { found, offered: { male: male.split(' '), female: female.split(' '), neutral: neutral.split(' ').filter(Boolean) }, alsoThings: false };
}

/** Only the subject: the other cases double as articles or plurals. */
function subjects(male: string, female: string, found: Partial<Record<Sex, RegExp>> = {}): TargetPronouns {
    return {
        found: { male: wordPattern(male), female: wordPattern(female), ...found },
        offered: { male: [male], female: [female], neutral: [] },
        alsoThings: true,
    };
}

/** Turkish and Indonesian have nothing to get wrong. */
export const TARGET_PRONOUNS: Partial<Record<LanguageCode, TargetPronouns>> = {
    en: forPeople('en', 'he him his himself', 'she her hers herself', 'they them their theirs themself'),
    ja: forPeople('ja', '彼は 彼が 彼の 彼を 彼に 彼と 彼も', '彼女', 'その人'),
    zh: forPeople('zh', '他', '她', '这个人'),
    'zh-TW': forPeople('zh-TW', '他', '她', '這個人'),
    ko: forPeople('ko', '그는 그가 그의 그를 그에게', '그녀', '그분'),
    es: { ...subjects('él', 'ella'), alsoThings: false },
    it: { ...subjects('lui', 'lei'), alsoThings: false },
    pt: subjects('ele', 'ela'),
    fr: subjects('il', 'elle', { male: wordPattern("(?<!-)il(?!\\s(?:ne\\s|n['’])?(?:y|fa[ul]\\p{L}*|s['’]agi\\p{L}*|sembl\\p{L}*|pleu\\p{L}*)(?!\\p{L}))") }),
    de: subjects('er', 'sie'),
    nl: subjects('hij', 'zij'),
    ru: subjects('он', 'она'),
    uk: subjects('він', 'вона'),
    pl: subjects('on', 'ona'),
    cs: subjects('on', 'ona'),
};

/** English words that may rightly become a gendered pronoun elsewhere: things, groups, and the polite "you" of German and Italian. */
export const ENGLISH_NON_PERSONAL = wordPattern('it its itself they them there this that which one you your');

/** A Slavic past tense, which agrees with the subject that follows it. */
export const AGREEING_VERB = /\p{L}+(?:[лł][аa]?|в)(?:с[яь])? $/u;

/** "Him", or "her" with no noun after it. */
export const ENGLISH_OBJECT = /^(?:him\b|her(?:\s?[^\p{L}\s]|$| (?:an?|the|to|in|on|at|for|with|from|and|up|down|away|back|again|that|\p{L}+ly)\b))/u;
