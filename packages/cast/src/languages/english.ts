import nlp from 'compromise/two';
import dictionary from 'dictionary-en';

import { capitalize, setOf } from '../core/collections';
import { FEMALE, MALE, PERSON } from '../core/evidence';
import type { Profile } from '../core/types';
import { givenNamesOf } from './given-names';
import { listLookUp } from './spaced/list-lexicon';
import { spacedProfile } from './spaced/profile';
import { shortFormsOf } from './spaced/short-forms';
import { ENGLISH } from './spaced/tables/english';
import type { Entry } from './spaced/types';

const NICKNAMES =
    shortFormsOf(`abigail:abby,abbie albert:al,bert,bertie alexander:alex,alec,sandy,xander alexandra:alex,lexi,sasha alfred:alf,alfie amanda:mandy
    andrew:andy,drew ann:annie,nan,nancy anne:annie,nan anthony:tony archibald:archie arthur:art,artie barbara:barb,babs beatrice:bea,trixie benjamin:ben,benny,benji
    caroline:carrie,caro cassandra:cass,cassie catherine:cathy,kate,katie,kitty,cat katherine:kathy,kate,katie,kitty,kat katharine:kate,kitty charles:charlie,charley,chuck
    charlotte:lottie,charlie christina:chris,tina christopher:chris,kit daniel:dan,danny david:dave,davy,davey deborah:deb,debbie donald:don,donny dorothy:dot,dolly,dottie
    douglas:doug edward:ed,eddie,ned,ted,teddy eleanor:ellie,nell,nellie,nelly,nora ellen:nell,nellie,nelly elizabeth:eliza,liz,lizzie,lizzy,beth,betty,betsy,bess,bessie,libby emily:em,emmy
    eugene:gene evelyn:evie florence:flo,flossie frances:fanny,fran francis:frank,frankie frederick:fred,freddie,freddy gabriel:gabe gabrielle:gabby george:georgie
    gerald:gerry,jerry gertrude:gertie,trudy gilbert:gil gregory:greg harold:hal,harry harriet:hattie henrietta:hetty henry:harry,hal,hank isabella:bella,izzy,belle
    jacob:jake james:jim,jimmy,jamie,jem jeffrey:jeff jennifer:jen,jenny jessica:jess,jessie john:johnny,jack jonathan:jon,jonny joseph:joe,joey josephine:jo,josie
    joshua:josh judith:judy kenneth:ken,kenny kimberly:kim lawrence:larry,laurie leonard:len,lenny,leo louisa:lou,loo madeline:maddie,maddy margaret:meg,maggie,peggy,madge
    martha:mattie,patty mary:molly,polly,mamie matilda:tilly matthew:matt,matty michael:mike,mick,mickey,mikey nathaniel:nat,nate nathan:nate nicholas:nick,nicky
    oliver:ollie olivia:liv,livvy patricia:pat,patty,trish patrick:pat,paddy penelope:penny peter:pete philip:phil,pip raymond:ray rebecca:becky,becca reginald:reg,reggie
    richard:dick,rick,ricky,rich,richie robert:bob,bobby,rob,robbie ronald:ron,ronnie rose:rosie samantha:sam,sammy samuel:sam,sammy sarah:sally,sadie sebastian:seb
    sophia:sophy,sophie stephen:steve,stevie steven:steve,stevie susan:sue,susie,suzy theodore:theo,ted,teddy theresa:tess,tessa thomas:tom,tommy timothy:tim,timmy
    victoria:vicky,tori vincent:vince virginia:ginny walter:walt,wally william:will,bill,billy,willie,willy zachary:zach,zack`);

const FINITE_VERBS = setOf('was had is has did does would could should might must will can never only also merely still then always just');
const INFLECTIONS: [RegExp, string][] = [
    [/(?:s|ed|ing|ly|er|est|ness)$/, ''],
    [/(?:ed|ing|er|est)$/, 'e'],
    [/(?:ies|ied|ily|ier|iest)$/, 'y'],
    [/(.)\1(?:ed|ing|er|est)$/, '$1'],
    [/(?:es|n['’]t)$/, ''],
    [/^(?:un|re)/, ''],
];
const CLIPPED_LENGTHS = [3, 4, 5];
const NO_PERSON = /Place|City|Country|Region|Demonym|Month|WeekDay|Date|Expression/;

const tagged = (nlp.model() as { one: { lexicon: Record<string, string | string[]> } }).one.lexicon;
const tagsOf = (lower: string): string => (Object.hasOwn(tagged, lower) ? String(tagged[lower]) : '');
const stems = new Set(new TextDecoder().decode(dictionary.dic).match(/^[a-z]+/gm));

function isCommon(lower: string): boolean {
    const [head] = lower.split('-');
    if (stems.has(head) || FINITE_VERBS.has(head) || /['’](?:t|re|ve)$/.test(head) || /Expression|Past|Gerund|Adverb/.test(tagsOf(head))) return true;
    return !/Name|Person/.test(tagsOf(head)) && INFLECTIONS.some(([ending, stem]) => head.length > 4 && stems.has(head.replace(ending, stem)));
}

const givenNames = givenNamesOf('en');
for (const word of Object.keys(tagged)) {
    const lean = { MaleName: MALE, FemaleName: FEMALE, FirstName: 0 }[tagsOf(word)];
    if (lean !== undefined) givenNames.set(capitalize(word), givenNames.get(capitalize(word)) === -lean ? 0 : lean);
}
const lookUpInLists = listLookUp('en', ENGLISH, isCommon, givenNames);

function lookUp(word: string): Entry {
    const entry = lookUpInLists(word);
    const tags = tagsOf(word.toLowerCase());
    if (entry.part === 'given') return NO_PERSON.test(tags) ? { ...entry, personhood: PERSON.hint / 2 } : entry;
    if (NO_PERSON.test(tags) || /^\p{L}{3,}(?:ish|ism|ese|ian|shire|land|man|men)s?$/u.test(entry.part ? '' : word))
        return { ...entry, personhood: PERSON.unlikely };
    return tags === 'LastName' ? { ...entry, part: 'family', lean: 0, personhood: entry.common ? 0 : PERSON.likely } : entry;
}

/** An invented name has no listed nicknames, and is simply cut short, or given a -y. */
function variantsOf(given: string): string[] {
    const isInvented = (word: string): boolean => !givenNames.has(word) && !isCommon(word.toLowerCase());
    const clipped = CLIPPED_LENGTHS.filter(length => length <= given.length - 2).map(length => given.slice(0, length));
    const unfamiliar = /^(.{2,}?(.))\2?(?:y|ie)$/.exec(given)?.[1];
    return NICKNAMES.get(given) ?? (givenNames.has(given) ? [] : [...new Set([...clipped.filter(isInvented), unfamiliar ?? []].flat())]);
}

export const profile: Profile = spacedProfile({
    code: 'en',
    table: ENGLISH,
    lexicon: {
        lookUp,
        isVerb: lower => FINITE_VERBS.has(lower) || lower.endsWith('ed') || /PastTense|PresentTense/.test(tagsOf(lower)) || /n['’]t$/.test(lower),
        personNounOf: lower => (tagsOf(lower) === 'Actor' ? 0 : undefined),
        variantsOf,
    },
});
