import type { LanguageCode } from '@facing/contract';
import { getGender } from 'gender-detection-from-name';

import { setOf } from '../../core/collections';
import { FEMALE, GENDER, MALE, PERSON } from '../../core/evidence';
import type { Lean } from '../../core/types';
import { givenNamesOf, placesOf, surnamesOf, WESTERN } from '../given-names';
import type { Entry, LanguageTable } from './types';

const PATRONYMIC = { male: /(?:[oe]vit?ch|[ое]вич|ійович)$/, female: /(?:[oe]vna|[іїое]вна)$/ };
/** Lists give these to one sex, and both bear them. */
const UNISEX =
    setOf(`Addison Alex Alexis Ali Andy Angel Ariel Ash Ashley Aubrey Avery Bailey Billie Blair Blake Cameron Camille Carey Casey Charlie Chris Claude Dakota Dana Dani
    Devon Dominique Drew Eden Eike Elliot Emerson Finley Frankie Gabi Harper Hayden Jackie Jamie Jesse Jo Jody Jordan Kelly Kendall Kim Lee Leslie Lindsay Logan Lou Mackenzie
    Max Mel Mika Morgan Nicky Noa Parker Pat Peyton Quinn Reese Remy Riley River Robin Rory Rowan Sacha Sal Sam Sandy Sascha Sasha Shannon Sidney Sky Skyler Sydney Taylor Terry Toni Val`);
/** Surnames that have become women's names. A book that uses one alone as often means a man. */
const ALSO_SURNAMES =
    setOf(`Ainsley Allison Beverley Beverly Brooke Carol Carroll Cassidy Courtney Darby Delaney Evelyn Gale Hadley Hilary Hillary Jocelyn Joyce Kay
    Kennedy Kerry Kimberley Lacey Lacy Lindsey Lynn Madison Marion Meredith Paige Reagan Shelby Shelley Sheridan Tracey Tracy Vivian Whitney`);
const REGISTERS = ['en', 'it', 'es', 'fr', 'de', 'tr'] as const;
const BROAD_LEANS: Record<string, Lean> = { male: MALE, female: FEMALE };

export function leanOfEnding(word: string, endings: LanguageTable['surnames']): Lean {
    return endings?.female.test(word) ? FEMALE : endings?.male.test(word) ? MALE : 0;
}

/**
 * Looks words up in lists of names. The language's own list is trusted most, those of its neighbours less, and the broad register of
 * every name ever given least, since it holds surnames too.
 */
export function listLookUp(code: LanguageCode, table: LanguageTable, isCommon: (lower: string) => boolean, own = givenNamesOf(code)): (word: string) => Entry {
    const [foreign, surnames, places] = [givenNamesOf(...WESTERN), surnamesOf(code), placesOf(code)];
    const register = REGISTERS.find(language => language === code);
    return word => {
        const common = isCommon(word.toLowerCase());
        const registered = BROAD_LEANS[getGender(word, register)] ?? 0;
        const patronymic = leanOfEnding(word, PATRONYMIC);
        if (patronymic) return { part: 'middle', lean: patronymic * GENDER.certain, personhood: PERSON.enough, common };
        const listed = own.get(word) ?? (common ? undefined : foreign.get(word));
        if (UNISEX.has(word))
            return { part: 'given', lean: Math.sign(listed ?? registered) * GENDER.hint, personhood: common ? PERSON.hint : PERSON.likely, common };
        if (listed !== undefined) {
            // A woman's name that is also a surname may well be a man's.
            const trusted =
                (own.has(word) || registered === listed) &&
                !(listed === FEMALE && (surnames.has(word) || ALSO_SURNAMES.has(word))) &&
                (code !== 'en' || registered !== -listed);
            return {
                part: 'given',
                lean: listed * (trusted ? GENDER.enough : GENDER.hint),
                personhood: common || places.has(word) ? PERSON.hint : PERSON.enough,
                common,
            };
        }
        if (places.has(word)) return { lean: 0, personhood: PERSON.unlikely, common };
        const ofSurname = common ? 0 : leanOfEnding(word, table.surnames);
        if (ofSurname || surnames.has(word)) return { part: 'family', lean: ofSurname * GENDER.enough, personhood: common ? 0 : PERSON.likely, common };
        if (common || table.capitalizesNouns) return { lean: 0, personhood: -PERSON.hint, common };
        if (registered && registered === leanOfEnding(word, table.givenEndings))
            return { part: 'given', lean: registered * GENDER.enough, personhood: PERSON.likely, common };
        return { lean: registered * GENDER.hint, personhood: PERSON.hint + Math.abs(registered) / 2, common };
    };
}
