import type { LanguageTable } from '../types';

export const ENGLISH: LanguageTable = {
    titles: {
        mr: 'mr mister monsieur m herr signor signore señor senor',
        mrs: `mrs missus madame mme madam ma'am ma’am frau signora señora senora mistress`,
        miss: 'miss ms mademoiselle mlle fräulein fraulein signorina señorita senorita',
        sir: 'sir ser',
        lord: 'lord',
        lady: 'lady dame',
    },
    ranks: {
        male: `king prince duke count earl baron marquis marquess viscount emperor sultan squire friar abbot bishop cardinal vicar rector curate parson monk priest
            master landlord butler footman coachman policeman waiter cabman comte`,
        female: 'queen princess duchess countess baroness marchioness marquise empress abbess nun maid housekeeper landlady waitress governess nanny comtesse',
        mostlyMale: `captain capt cap'n cap’n colonel col major general lieutenant lt sergeant sgt corporal admiral constable sheriff reverend rev`,
        either: 'dr doctor professor prof commander inspector detective officer agent judge senator president governor mayor chief coach nurse elder principal director',
    },
    kin: {
        male: 'father dad daddy papa pa uncle brother grandfather grandpa granddad',
        female: 'mother mom mum mommy mummy mamma mama ma aunt auntie aunty sister grandmother grandma grandmamma granny widow',
        either: 'cousin',
    },
    people: {
        male: 'man boy gentleman fellow lad guy husband son nephew lordship host boyfriend hero sahib chap',
        female: 'woman girl wife daughter niece ladyship hostess girlfriend heroine lass',
        either: 'friend companion child stranger visitor guest',
    },
    subjects: { male: 'he', female: 'she' },
    possessives: { male: 'his', female: 'her' },
    reflexives: { male: 'himself', female: 'herself' },
    objects: { male: 'him' },
    firstPerson: 'i me my myself',
    speechVerbs: `said says? saying asks? (?:ask|answer|shout|whisper|mutter|murmur|exclaim|remark|return|add|call|repeat|demand|explain|insist|suggest|protest|respond|rejoin|retort|interrupt|scream|yell|growl|sigh|laugh|gasp|groan|stammer|assent|admitt?|snapp?|sobb?|roar|hiss|grunt|offer|warn|plead|comment|interject|counter|prompt|assert|falter|begg?|snarl|bark|drawl|moan|wail|blurt|order|command|correct)(?:ed|s)
        (?:observ|continu|declar|inquir|enquir|announc|agre|resum|pursu|urg|mumbl|grumbl|chuckl|breath|mus|ventur|interpos|ejaculat|conclud|teas|promis|reassur|assur)e[ds]
        (?:repl|cr|quer)ie[ds] told tells began begins spoke went_on goes_on (?:put|broke|cut|chimed|struck|threw)_in (?:broke|burst|sang)_out piped_up thought`,
    reaction:
        /\b(?:no (?:answer|reply)|(?:not|n['’]t) (?:answer|reply|speak|respond)|silent|said nothing|(?:replied|answered|said|assured \w+) that|bowed|assented)\b/,
    copulas: 'is was',
    articles: 'the a an',
    notRoles: /^(?:voice|other|latter|former|first|second|third|last|same|one|two|elder|younger|eldest|youngest|words?|question|reply|answer|rest)$|s$(?<!ss)/,
    selfNaming: /(?:^| )(?:my name is|my name['’]s|call me|i am|i['’]m)$/,
    modifiers: 'my his her our your their dear dearest darling poor old young little good sweet very other elder younger',
    prepositions: 'to of for with by from on upon about like towards toward against than without behind beside over between after before under past around',
    placePrepositions: 'in into near at through across',
    placeWords: `street road lane avenue square park house hall lodge court castle abbey church chapel school college university academy hotel inn tavern station bridge lake river
        sea ocean bay island isle islands mount mountain mountains hill hills valley forest wood woods city town village county kingdom empire republic
        terrace library museum theatre theater wharf quay harbour harbor creek cove priory rectory vicarage crescent
        place gardens garden cottage farm manor tower palace temple company society club guild sect clan day eve`,
    placeOpeners: 'st saint north south east west new cape fort port lake mount river isle hotel castle',
    notNames: `god heaven heavens christ jesus providence almighty christmas easter bible chapter book part volume majesty highness excellency honour honor
        monday tuesday wednesday thursday friday saturday sunday january february september october november december july oh ah ok okay
 is was are it you we they yes no and but or that this what who how why not`,
    particles: 'de van von der du la le di da del bin ibn des',
    clitics: /['’](?:s|ll|d|m|ve|re)$|-(?:san|kun|chan|sama|senpai|sensei|dono|ssi|nim|like)(?:['’]s)?$/,
};
