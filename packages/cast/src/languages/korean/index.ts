import { anyOf } from '../../core/collections';
import { GENDER, PERSON } from '../../core/evidence';
import type { Pace } from '../../core/pace';
import type { Lean, Paragraph, PersonName, Profile, Reference } from '../../core/types';
import { westernNameOf } from '../../transliteration/western-names';
import { leanOfEnding } from '../spaced/list-lexicon';
import { leanFinder, leansOf, nounLeans, voiceReader } from '../unspaced/person-words';
import { type Evidence, type PersonWord, readReferences, spansOf, type Surroundings } from '../unspaced/references';
import { discoverNames, GIVEN_NAMES } from './discovery';
import { ENGLISH_TITLES, GIVEN_ENDINGS, LIKELY_ENDINGS, PARTICLE, PERSON_WORDS, SPEECH_VERB, SURNAME, TITLE, TITLES, UNISEX } from './words';

const TITLED = new RegExp(`^(${SURNAME.source.slice(1)}) ?(${TITLE})$`);
const TITLE_AFTER = new RegExp(`^이? ?(${TITLE})님?(?=${PARTICLE}?(?![가-힣]))`);
const PERSON_WORD = new RegExp(`(?<![가-힣])${anyOf(PERSON_WORDS.keys())}(?=${PARTICLE}(?![가-힣])|[,!?])`, 'g');
/** The 이 that only a given name takes before its particle. */
const FAMILIAR = /^이[는가를의도와](?![가-힣])/;
const USE = { subject: 0.5, address: 1, toPerson: 1.5, inPlace: -1.5, apposition: 3 } as const;

const NOUNS = nounLeans(PERSON_WORDS);
/** Without 그녀 in a text, 그 stands for women too. */
const OLDER_WORDS = new Map<string, PersonWord>([...PERSON_WORDS, ['그', { kind: 'pronoun', lean: 0 }]]);
const leanOfNounBefore = leanFinder('(?<![가-힣])%인? $', NOUNS);
const leanOfNounAfter = leanFinder('^이?(?:라는|란) %', NOUNS);
const leanOfSpouse = leanFinder('^이?의? %', leansOf({ male: '아내 마누라 여자친구 약혼녀', female: '남편 남자친구' }));

function leanOfGiven(given: string): Lean {
    const [listed, ending] = [
        GIVEN_NAMES.get(given),
        leanOfEnding(given, GIVEN_ENDINGS) * GENDER.enough || leanOfEnding(given, LIKELY_ENDINGS) * GENDER.likely,
    ];
    if (listed !== undefined) return listed * (ending * listed < 0 || UNISEX.test(given) ? GENDER.hint : GENDER.enough);
    return given.length === 2 ? ending : (westernNameOf(given)?.lean ?? 0) * GENDER.likely;
}

function parseName(text: string): PersonName {
    const plain = { text, personhood: 0 };
    const [, surname, title] = TITLED.exec(text) ?? [];
    if (title) return { ...plain, lone: surname + title, lean: TITLES.get(title)! * GENDER.certain, title: ENGLISH_TITLES.get(title), untitled: surname };
    const family = SURNAME.exec(text)?.[0] ?? '';
    const given = text.slice(family.length);
    return family && given.length === 2 && !westernNameOf(text) && !given.endsWith('이')
        ? { ...plain, family, given, lean: leanOfGiven(given) }
        : { ...plain, lone: text, lean: leanOfGiven(text) };
}

function roleOf({ after, spoken }: Surroundings): Reference['role'] {
    const rest = after.replace(TITLE_AFTER, '');
    if (spoken && /^[아야]?[,.!?…~"”]/.test(rest)) return 'address';
    if (/^(?:이?[는가도]|[은이]|께서[는도]?)(?![가-힣])/.test(rest)) return 'subject';
    return /^이?의/.test(rest) ? 'possessor' : 'other';
}

function evidenceOf({ before, after }: Surroundings, role: Reference['role']): Evidence {
    const title = TITLE_AFTER.exec(after)?.[1] ?? '';
    const ofParticle = /^이?(?:에게|한테|께서|더러)/.test(after) ? USE.toPerson : /^(?:에(?!게)|으?로)/.test(after) ? USE.inPlace : 0;
    return {
        lean: (TITLES.get(title) || leanOfNounBefore(before) || leanOfNounAfter(after) || leanOfSpouse(after)) * USE.apposition,
        personhood: title
            ? PERSON.likely
            : FAMILIAR.test(after)
              ? PERSON.hint
              : role === 'subject'
                ? USE.subject
                : role === 'address'
                  ? USE.address
                  : ofParticle,
        epithet: PERSON_WORDS.get(title)?.epithet,
        introduces: /^이?라고 (?:합니다|해요)/.test(after) || /(?:내|제) 이름은 $/.test(before),
    };
}

async function findReferences(paragraphs: Paragraph[], known: string[], pace: Pace): Promise<Reference[][]> {
    const texts = paragraphs.map(({ text }) => text);
    const forms = await discoverNames(texts, pace);
    for (const form of known) forms.set(form, PERSON.enough);
    const names = new Map(Array.from(forms, ([form, personhood]) => [form, { ...parseName(form), personhood }]));
    for (const { given, personhood } of [...names.values()]) if (given && personhood >= PERSON.enough && !names.has(given)) names.set(given, parseName(given));
    return readReferences(
        paragraphs,
        {
            code: 'ko',
            names,
            words: texts.some(text => text.includes('그녀')) ? PERSON_WORDS : OLDER_WORDS,
            findWords: text => spansOf(text, PERSON_WORD),
            roleOf,
            evidenceOf,
        },
        pace,
    );
}

export const profile: Profile = {
    findReferences,
    parseName,
    reportsSpeech: sentence => SPEECH_VERB.test(sentence),
    quotative: /^(?:이?라[고며]|하[고며니]|하면서|하였다|했다|한다|하는|그렇게 말|이렇게|이런 말)/,
    // These endings join two clauses with different subjects.
    handsOver: /(?:니까|[으하]니|면|자|[는은]데|지만|길래),$/,
    // Formal, polite and plain endings.
    manners: [/니[다까][.!?…”"]/, /[요죠][.!?…”"]/, /[오소우구려][.!?…”"]/, /(?<!니)[니냐다라자야어아지][.!?…”"]/],
    // Only a man calls somebody 형 or 누나, and only a woman 오빠 or 언니.
    voiceOf: voiceReader(/(?<![가-힣])(?:형님?|누나|누님)[,!?.]/, /(?<![가-힣])(?:오빠|언니|오라버니)[,!?.]/, GENDER.likely),
};
