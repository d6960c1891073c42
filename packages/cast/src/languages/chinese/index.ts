import { anyOf, listOf } from '../../core/collections';
import { FEMALE, GENDER, MALE, PERSON } from '../../core/evidence';
import type { Pace } from '../../core/pace';
import type { Lean, Paragraph, PersonName, Profile, Reference } from '../../core/types';
import { leanFinder, leansOf, nounLeans, voiceReader } from '../unspaced/person-words';
import { type Evidence, type PersonWord, readReferences, spansOf, type Surroundings } from '../unspaced/references';
import { presumeUnmarkedMen } from '../unspaced/unmarked';
import { discoverNames } from './discovery';
import { simplified } from './script';
import { ACTION, ENGLISH_TITLES, FOREIGN, LEAD_IN, NAME_CHARACTERS, PERSON_WORDS, SPEECH, SURNAME, TITLE, TITLES } from './words';

const TITLED = new RegExp(`^(.{1,2}?)(${TITLE})儿?$`);
const TITLE_AFTER = new RegExp(`^${TITLE}`);
const OPENS_CLAUSE = new RegExp(`(?:^|[^一-龥])${LEAD_IN}$`);
const SPEAKS = new RegExp(`^.{0,4}${SPEECH}`);
const KIN_FOLLOWS = /^(?:[之的](?:[妻子女父母兄弟姐妹]|儿子|丈夫|媳妇)|等)/;
const COURTESY_NAME = /[，,表]字$/;
const ACTS = new RegExp(`^${ACTION}`);
const REPORTS_SPEECH = new RegExp(SPEECH);
const PERSON_WORD = new RegExp(`(?<!其)${anyOf(PERSON_WORDS.keys())}(?!们)`, 'g');
/** Before these characters came into use, 他 stood for women too. */
const MODERN = /[她它吧]/;
const USE = { speaks: 1, acts: 0.8, subject: 0.5, address: 0.7, inPlace: -1, apposition: 3 } as const;
const FOREIGN_FEMALE = /[娜莉丽妮娅丝莎琳薇蕾黛玛珊露]/;

const NOUNS = nounLeans(PERSON_WORDS);
const CLASSICAL_WORDS = new Map<string, PersonWord>([...PERSON_WORDS, ['他', { kind: 'pronoun' }]]);
const leanOfNounBefore = leanFinder('%[，,]?(?:名叫|名唤|名为|唤作|叫做|小名|乳名|学名|名|叫)?$', NOUNS);
const leanOfNounAfter = leanFinder('^(?:[是乃系][^，。,．]{0,6}?|这个?|那个?)%(?!的)', NOUNS);
const leanOfSpouse = leanFinder('^[的之]%', leansOf({ male: '妻 媳妇 夫人 太太 老婆 女朋友 未婚妻 妾', female: '丈夫 老公 男朋友 未婚夫' }));
const leanOfTitle = leanFinder('^%', new Map([...TITLES].filter(([title]) => title.length > 1 || /[哥姐兄妹]/.test(title))));

function leanOfGiven(given: string): Lean {
    const { female, mostlyFemale, male } = NAME_CHARACTERS;
    const weightOf = (letter: string): Lean =>
        female.test(letter) ? -GENDER.enough : mostlyFemale.test(letter) ? -GENDER.likely : male.test(letter) ? GENDER.likely : 0;
    const lean = [...given].reduce((sum, letter, at) => sum + weightOf(letter) / (given.length - at), 0);
    // Men bear such characters too, so one alone never settles a gender.
    const most = given.length > 1 ? GENDER.enough : GENDER.likely;
    return Math.max(-most, Math.min(most, lean));
}

function parseName(written: string): PersonName {
    const text = simplified(written);
    const plain = { text: written, personhood: 0 };
    const words = text.split(/[·•・‧]/);
    const foreignLean = FOREIGN_FEMALE.test(words[0]) ? FEMALE * GENDER.enough : 0;
    if (words.length > 1) return { ...plain, given: words[0], family: words.at(-1), lean: foreignLean };
    const [, stem, title] = TITLED.exec(text) ?? [];
    if (title && (title.length > 1 || stem.length === 1) && title !== '少') {
        return {
            ...plain,
            lone: text.replace(/儿$/, ''),
            lean: TITLES.get(title)! * GENDER.certain,
            title: ENGLISH_TITLES.get(title),
            untitled: written.slice(0, stem.length),
        };
    }
    if (text.length > 2 && FOREIGN.test(text)) return { ...plain, lone: text, lean: foreignLean };
    const family = SURNAME.exec(text)?.[0] ?? '';
    const given = text.slice(family.length);
    // A surname is shared by too many to tie two forms together, and so is a given name of one character.
    return family && given.length === 2 ? { ...plain, given, family, lean: leanOfGiven(given) } : { ...plain, lone: text, lean: leanOfGiven(given) };
}

function roleOf({ before, after, spoken }: Surroundings): Reference['role'] {
    const rest = after.replace(TITLE_AFTER, '');
    if (spoken && /^[，,！!？?。]/.test(rest) && !/[一-龥]$/.test(before)) return 'address';
    if (rest.startsWith('的')) return 'possessor';
    return OPENS_CLAUSE.test(before) ? 'subject' : 'other';
}

function evidenceOf({ before, after }: Surroundings, role: Reference['role']): Evidence {
    const titled = leanOfTitle(after);
    const asSubject = SPEAKS.test(after) ? USE.speaks : ACTS.test(after) ? USE.acts : USE.subject;
    const isPlace = /[在到往至]$/.test(before) || /^[府城国县州山寺庙街镇村]/.test(after);
    return {
        lean: (titled || leanOfNounBefore(before) || leanOfNounAfter(after) || leanOfSpouse(after) || (COURTESY_NAME.test(before) ? MALE : 0)) * USE.apposition,
        introduces: /我(?:叫|是|的名字[叫是])$/.test(before) && !after.startsWith('的'),
        personhood:
            titled || KIN_FOLLOWS.test(after) ? PERSON.hint : role === 'subject' ? asSubject : role === 'address' ? USE.address : isPlace ? USE.inPlace : 0,
    };
}

async function findReferences(written: Paragraph[], known: string[], pace: Pace): Promise<Reference[][]> {
    const paragraphs = await pace.map(written, paragraph => ({ ...paragraph, text: simplified(paragraph.text) }));
    const texts = paragraphs.map(({ text }) => text);
    const modern = texts.some(text => MODERN.test(text)) || !texts.some(text => /道[：:]|曰/.test(text));
    const names = new Map(
        Array.from(await discoverNames(texts, known.map(simplified), pace), ([form, personhood]) => [form, { ...parseName(form), personhood }]),
    );
    for (const name of [...names.values()]) {
        const parts = name.text.length > 4 ? [name.given, name.family] : [name.given];
        for (const part of parts)
            if (part && part.length > 1 && !names.has(part) && !PERSON_WORDS.has(part)) names.set(part, { ...parseName(part), personhood: -0.5 });
        // Old novels call men by their full names, and women otherwise.
        if (modern || !SURNAME.test(name.text) || TITLED.test(name.text) || name.lean < -GENDER.hint) continue;
        for (const form of [name, names.get(name.given ?? '') ?? name]) form.lean = MALE * GENDER.enough;
    }
    const references = await readReferences(
        paragraphs,
        {
            code: 'zh',
            names,
            words: modern ? PERSON_WORDS : CLASSICAL_WORDS,
            findWords: text => spansOf(text, PERSON_WORD),
            roleOf,
            evidenceOf,
        },
        pace,
    );
    presumeUnmarkedMen(paragraphs, references, /[女娘姐妹嫂婶姨妈母妻妇婆丫]/, modern ? /她/g : /丫[鬟头]|姑娘|奶奶|小姐/g);
    return references.map((line, index) =>
        line.map(reference =>
            reference.name ? { ...reference, name: { ...reference.name, text: written[index].text.slice(reference.start, reference.end) } } : reference,
        ),
    );
}

export const profile: Profile = {
    findReferences,
    parseName,
    reportsSpeech: sentence => REPORTS_SPEECH.test(simplified(sentence.slice(0, 40))),
    tagsLead: true,
    variantsOf: given =>
        given.length === 2 && !TITLED.test(given)
            ? listOf('小% 阿% %儿 %姐 %哥')
                  .map(form => form.replace('%', given[1]))
                  .filter(form => form !== given)
            : [],
    voiceOf: voiceReader(/老夫|老子|在下|小生|本少|本王|贫僧|貧僧|为兄|為兄/, /妾身|奴家|本宫|本宮|老娘|奴婢|本小姐|本姑娘|哀家/, GENDER.likely),
};
