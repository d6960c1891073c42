// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- The library has no types, and importers of this package must see these.
/// <reference path="./az.d.ts" />
import { promisify } from 'node:util';

import Az, { type Parse } from 'az';

import { FEMALE, GENDER, MALE, PERSON } from '../core/evidence';
import type { Lean, Profile } from '../core/types';
import { leanOfEnding } from './spaced/list-lexicon';
import { spacedProfile } from './spaced/profile';
import { shortFormsOf } from './spaced/short-forms';
import { RUSSIAN } from './spaced/tables/slavic';
import type { Entry } from './spaced/types';

const SHORT_FORMS =
    shortFormsOf(`александр:саша,шура,саня александра:саша,шура алексей:алеша,леша,леха анастасия:настя,ася анатолий:толя андрей:андрюша анна:аня,анюта,нюра
    аграфена:груша,груня афанасий:афоня гавриил:гаврюша,ганя гаврила:гаврюша,ганя прасковья:параша тимофей:тима,тимоша
    антон:антоша аркадий:аркаша артем:тема борис:боря вадим:вадик валентина:валя валерий:валера валерия:лера варвара:варя василий:вася виктор:витя виктория:вика
    владимир:володя,вова владислав:влад вячеслав:слава галина:галя геннадий:гена георгий:жора,гоша григорий:гриша даниил:даня дарья:даша дмитрий:дима,митя
    евгений:женя евгения:женя евдокия:дуня авдотья:дуня екатерина:катя,катерина катерина:катя елена:лена елизавета:лиза,лизавета лизавета:лиза иван:ваня илья:илюша ирина:ира
    константин:костя ксения:ксюша лариса:лара лев:лева леонид:леня лидия:лида любовь:люба людмила:люда,мила максим:макс маргарита:рита мария:маша,маруся,марья марья:маша
    михаил:миша надежда:надя настасья:настя наталья:наташа,ната наталия:наташа николай:коля ольга:оля павел:паша,павлуша петр:петя,петруша полина:поля родион:родя роман:рома
    светлана:света семен:сеня сергей:сережа софья:соня софия:соня станислав:стас степан:степа тамара:тома татьяна:таня федор:федя юлия:юля юрий:юра яков:яша`);
const ENDEARMENT = /(?:[ео]ньк|[еои]чк|[ую]шк|ь?к)а$|ик$/;
const SHORTEST_ENDEARMENT = 5;
const PATRONYMIC = { male: /(?:[ое]вич|ьич|ыч)$/, female: /(?:[ое]вна|ична)$/ };

/** The share of a word's uses below which a reading is ignored. */
const PLAUSIBLE = 0.3;

await promisify(Az.Morph.init)();

const parse = (word: string): Parse[] => Az.Morph(word, { parsers: ['Dictionary'], ignoreCase: true, stutter: 0, typos: 0 });
const isName = ({ tag }: Parse): boolean => Boolean(tag.Name || tag.Surn || tag.Patr);
const isOrdinary = (reading: Parse): boolean => !isName(reading) && !reading.tag.Geox && !reading.tag.Poss;

/** The gender that all the readings agree on. */
function leanOf(parses: Parse[]): Lean {
    const leans = new Set(parses.map(({ tag }) => (tag['Ms-f'] || tag['ms-f'] ? 0 : tag.masc ? MALE : tag.femn ? FEMALE : 0)));
    return leans.size === 1 ? [...leans][0] : 0;
}

/** Speech drops the last vowel of a short name to call its bearer: Маш for Маша, Тань for Таня. */
function uncalled(word: string): string {
    const short = word.endsWith('ь') ? word.replace(/ь$/, 'я') : `${word}а`;
    return SHORT_FORMS.has(short) && !SHORT_FORMS.get(short)!.includes(word) ? short : word;
}

function lookUp(written: string): Entry {
    const [word] = written.split('-');
    if (uncalled(word) !== word) return { ...lookUp(uncalled(word)), common: parse(word).some(isOrdinary), vocative: true };
    const parses = parse(word);
    const common = parses.some(isOrdinary);
    // Анне is a foreign name too, and far more often a case of Анна.
    const isCase = word.endsWith('е') && parses.some(({ tag }) => tag.Name && !tag.Fixd && !tag.nomn);
    const nominatives = isCase ? [] : parses.filter(({ tag }) => tag.nomn && tag.sing);
    const [givens, families] = [nominatives.filter(({ tag }) => tag.Name), nominatives.filter(({ tag }) => tag.Surn)];
    const personhood = common || parses.some(({ tag }) => tag.Geox) ? PERSON.hint : PERSON.enough;
    const patronymic = leanOfEnding(word, PATRONYMIC) || leanOf(nominatives.filter(({ tag }) => tag.Patr));
    if (patronymic && !common) return { part: 'middle', lean: patronymic * GENDER.certain, personhood, common };
    // Familiar forms in -ка decline as feminine nouns, whoever bears them.
    const ofStem = leanOf(parse(word.replace(/ка$/, '')).filter(({ tag }) => tag.Name && tag.nomn));
    if (word.endsWith('ка') && ofStem === MALE && leanOf(givens) !== MALE) return { part: 'given', lean: 0, personhood, common };
    if (givens.length) return { part: 'given', lean: leanOf(givens) * GENDER.enough, personhood, common, vocative: givens.every(({ tag }) => tag.voct) };
    if (!families.length && parses.some(({ tag }) => tag.Geox)) return { lean: 0, personhood: PERSON.unlikely, common };
    const ofSurname = leanOfEnding(word, RUSSIAN.surnames);
    // Unlisted names in -ина and -ин may be foreign given names, of either gender.
    const sure = families.length > 0 || !/[иы]на?$/.test(word);
    if (families.length || (ofSurname && !common))
        return { part: 'family', lean: ofSurname * (sure ? GENDER.certain : GENDER.likely), personhood: families.length ? personhood : PERSON.likely, common };
    return { lean: 0, personhood: common ? -PERSON.hint : PERSON.hint, common };
}

function agreementOf(lower: string): Lean {
    if (!leanOfEnding(lower, RUSSIAN.agreement)) return 0;
    return leanOf(parse(lower).filter(({ tag, score }) => tag.VERB && tag.past && score >= PLAUSIBLE));
}

/** Women hold masculine trades too (сказала врач), so only a feminine noun shows a gender. */
function personNounOf(lower: string): Lean | undefined {
    const [best] = parse(lower);
    return best?.tag.NOUN && best.tag.anim && best.tag.nomn ? Math.min(0, leanOf([best])) : undefined;
}

function variantsOf(given: string): string[] {
    const plain = uncalled(given.replaceAll('ё', 'е'));
    const stem = plain.length >= SHORTEST_ENDEARMENT ? plain.replace(ENDEARMENT, '') : plain;
    const shorts = stem === plain ? [plain] : [`${stem}а`, `${stem}я`, `${stem}ша`, plain.replace(/ка$/, 'а'), stem];
    const fullForms = shorts.flatMap(short => SHORT_FORMS.get(short) ?? []);
    if (fullForms.length) return [...new Set(plain === given.replaceAll('ё', 'е') ? fullForms : [plain, ...fullForms])];
    return plain === given && stem === plain ? [] : shorts;
}

export const profile: Profile = spacedProfile({ code: 'ru', table: RUSSIAN, lexicon: { lookUp, agreementOf, personNounOf, variantsOf } });
