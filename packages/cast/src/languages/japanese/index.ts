import { memoize } from '../../core/collections';
import { FEMALE, GENDER, MALE, PERSON } from '../../core/evidence';
import type { Pace } from '../../core/pace';
import type { Lean, Paragraph, PersonName, Profile, Reference } from '../../core/types';
import { westernNameOf } from '../../transliteration/western-names';
import { givenNamesOf } from '../given-names';
import { leanFinder, nounLeans, voiceReader } from '../unspaced/person-words';
import { type Evidence, type PersonWord, readReferences, type Surroundings } from '../unspaced/references';
import { presumeUnmarkedMen } from '../unspaced/unmarked';
import { discoverNames } from './discovery';
import { isGivenName, isSurname, tokenize, tokenizeAll } from './tokenizer';
import { HONORIFIC, HONORIFICS, PERSON_WORDS, SPEECH_VERB } from './words';

const GIVEN_NAMES = givenNamesOf('ja');
const GIVEN_ENDINGS = {
    male: /.(?:[郎朗太助介輔男雄夫彦吉蔵造平兵作治司志也哉之一二三次斗馬丸]|衛門|兵衛)$/,
    female: /.[子美奈菜香花華江枝代恵絵乃音衣愛里梨莉織姫]$|^[お御]\p{Script=Han}$/u,
};
const ONLY_AN_ENDING = /^(?:兵衛|[左右]?衛門|[之ノの][助介丞]|[郎助介子吉蔵])$/;
const FOREIGN_ENDINGS = {
    male: /(?:ウス|オス|[トロコノドモポソ]ス|スキー|ヴィッ?チ|ベルト|[ァナハワ]ー?ル?ド)$/,
    female: /(?:[リシィニミフビ]ア|[ーリレィン]ナ|[ーン]ヌ|ーゼ|ッタ)$/,
};
const HUMAN_ACT = /[思考見眺頷歩走座泣驚怒黙顔首手目眼息]|うなず|だま/;
const USE = { acts: 0.7, subject: 0.15, address: 0.7, inPlace: -1, apposition: 3 } as const;

/** In the classical written language 彼 stands for women too. */
const CLASSICAL_WORDS = new Map<string, PersonWord>([...PERSON_WORDS, ['彼', { kind: 'pronoun' }]]);
const isClassical = (texts: string[]): boolean => texts.some(text => /(?:なり|けり|りき|べし)。/.test(text)) && !texts.some(text => text.includes('彼女'));

const NOUNS = nounLeans(PERSON_WORDS);
const leanOfNounBefore = leanFinder('(?<!\\p{Script=Han})%(?:の|である|、名は)?$', new Map([...NOUNS].filter(([noun]) => !/^[男女]$/.test(noun))));
const leanOfNounAfter = leanFinder('^(?:と[い云言]う(?:名の)?|は[^。、をにとがは]{0,8}?(?=.{1,3}(?:だ|で[あす、])))%(?![\\p{Script=Han}の])', NOUNS);
const leanOfSpouse = leanFinder(
    '^の%(?!\\p{Script=Han})',
    new Map([...['妻', '細君', '女房', '奥さん', '嫁'].map(word => [word, MALE] as const), ['夫', FEMALE], ['亭主', FEMALE], ['彼氏', FEMALE]]),
);

const byEnding = (word: string, { male, female }: typeof GIVEN_ENDINGS): Lean => (female.test(word) ? FEMALE : male.test(word) ? MALE : 0);
const leanOfGiven = (given: string): Lean => (byEnding(given, GIVEN_ENDINGS) || (given.length > 1 ? (GIVEN_NAMES.get(given) ?? 0) : 0)) * GENDER.enough;

function parseName(text: string): PersonName {
    const plain = { text, lean: 0, personhood: 0 };
    const words = text.split(/[・＝=\s]+/);
    if (/^[ァ-ヺ]/.test(text)) {
        const lean = (westernNameOf(words[0])?.lean ?? 0) * GENDER.likely + byEnding(words[0], FOREIGN_ENDINGS) * GENDER.enough;
        return words.length > 1 ? { ...plain, lean, given: words[0], family: words.at(-1) } : { ...plain, lean, lone: text };
    }
    const tokens = tokenize(text);
    const [head] = tokens;
    const isFamily = isSurname(head) || (head.text.length > 1 && (isGivenName(tokens.at(-1)!) || head.tag.endsWith('地域,一般')));
    const split = tokens.length > 1 && text.length > 2 && isFamily && !ONLY_AN_ENDING.test(text.slice(head.end));
    const [family, given] = words.length > 1 ? words : split ? [head.text, text.slice(head.end)] : [];
    if (given) return { ...plain, family, given, lean: leanOfGiven(given) };
    const isGiven = GIVEN_NAMES.has(text) || tokens.some(isGivenName) || /^[お御]|[郎助介衛門子]$/.test(text);
    return { ...plain, lone: text, lean: isGiven ? leanOfGiven(text) : 0 };
}

function roleOf({ before, after, spoken }: Surroundings): Reference['role'] {
    const rest = after.replace(HONORIFIC, '');
    if (spoken && /^[、。！？!?…」ー〜～]/.test(rest) && /(?:^|[「『、。！？!?…\s])$/.test(before)) return 'address';
    if (/^[はがも]/.test(rest)) return 'subject';
    return rest.startsWith('の') ? 'possessor' : 'other';
}

function evidenceOf({ before, after }: Surroundings, role: Reference['role']): Evidence {
    const honorific = HONORIFIC.exec(after)?.[0] ?? '';
    const rest = after.slice(honorific.length);
    const introduces =
        /^(?:でございます|と申しま|と[い言]います)/.test(after) ||
        (/(?:[俺僕私]|わたし|おれ|ぼく)(?:の名前?)?は、?$/.test(before) && /^(?:です|だ|[。、])/.test(after));
    // In 妹の友達 the noun owns what follows; only kinship and rank stand in apposition to a name.
    const described = (leanOfNounBefore(before) || leanOfNounAfter(rest) || leanOfSpouse(rest)) * USE.apposition;
    // Only somebody who speaks stands between a quotation's と and a verb of speech.
    const isTagged = role === 'subject' && /[」』]と、?$/.test(before) && SPEECH_VERB.test(after);
    const ofRole =
        role === 'subject'
            ? HUMAN_ACT.test(after) || SPEECH_VERB.test(after)
                ? USE.acts
                : USE.subject
            : role === 'address'
              ? USE.address
              : /^(?:へ|で[^あすしも]|まで|に[行着住])/.test(rest)
                ? USE.inPlace
                : 0;
    return {
        lean: (HONORIFICS.get(honorific) ?? 0) + described,
        personhood: honorific || introduces || isTagged ? PERSON.likely + PERSON.hint / 2 : ofRole + (described && role === 'subject' ? PERSON.likely : 0),
        introduces,
        epithet: PERSON_WORDS.get(honorific)?.epithet,
    };
}

async function findReferences(paragraphs: Paragraph[], known: string[], pace: Pace): Promise<Reference[][]> {
    const texts = paragraphs.map(({ text }) => text);
    const tokens = await tokenizeAll(texts, pace);
    const analyse = memoize(tokenize);
    const { names: forms, roles } = await discoverNames(texts, tokens, analyse, pace);
    for (const form of known) forms.set(form, PERSON.enough);
    const names = new Map<string, PersonName>(
        Array.from(forms, ([form, personhood]) => [form, { ...parseName(form), personhood, role: roles.has(form) ? form : undefined }]),
    );
    for (const { given, family } of [...names.values()]) {
        for (const part of [given, family]) if (part && part.length > 1 && !names.has(part)) names.set(part, { ...parseName(part), personhood: 0 });
    }
    // Narration that calls somebody by a bare surname mostly speaks of a man.
    const families = new Set([...names.values()].map(name => name.family));
    for (const name of names.values()) if (name.lone && !name.lean && !families.has(name.lone) && analyse(name.lone).every(isSurname)) name.lean = GENDER.hint;

    const references = await readReferences(
        paragraphs,
        {
            code: 'ja',
            names,
            words: isClassical(texts) ? CLASSICAL_WORDS : PERSON_WORDS,
            findWords: (_, index) =>
                tokens[index].filter((token, at) => PERSON_WORDS.has(token.text) && !/^(?:ら|たち|達|等)$/.test(tokens[index][at + 1]?.text ?? '')),
            roleOf,
            evidenceOf,
        },
        pace,
    );
    presumeUnmarkedMen(paragraphs, references, /[女娘嬢婦姫妻姉妹母婆]/, /彼女|少女|女子|女の子|お嬢/g);
    return references;
}

export const profile: Profile = {
    findReferences,
    parseName,
    variantsOf: given => (/^[お御]../.test(given) ? [given.slice(1)] : []),
    reportsSpeech: sentence => SPEECH_VERB.test(sentence),
    quotative: /^(?:と(?!ころ|き|も|て|う|に|な|り)|って|そう[言い云])/,
    manners: [/です|ま[すせ]|ました/, /俺|おれ|オレ/, /僕|ぼく|ボク/, /私|わたし|あたし/],
    voiceOf: voiceReader(
        /[僕俺]|(?<![ぁ-ん])(?:ぼく|おれ|わし)[はがのもにをら、た]|オレ|ボク|拙者|(?:だぜ|[だる]ぞ|たまえ|給え|だろう?な)[。！!」、]/,
        /あたし|アタシ|(?:わよ|わね|かしら|[るたいなす]のよ|[すたるいだ]わ|ちょうだい)[。！？!?」、…]/,
        GENDER.likely,
    ),
};
