import type { LanguageTable } from '../types';

const ROMANCE_ENDINGS = { male: /o$/, female: /(?:[eilnrt]a)$/ };

export const SPANISH: LanguageTable = {
    titles: { mr: 'señor sr', mrs: 'señora sra', miss: 'señorita srta', lord: 'lord', lady: 'lady' },
    ranks: {
        male: 'don rey príncipe conde duque doctor dr profesor capitán coronel inspector fray',
        female: 'doña reina princesa condesa duquesa doctora dra profesora inspectora sor',
    },
    kin: { male: 'padre papá tío abuelo hermano primo', female: 'madre mamá tía abuela hermana prima' },
    people: { male: 'hombre chico muchacho niño anciano marido hijo', female: 'mujer chica muchacha niña anciana esposa hija' },
    subjects: { male: 'él', female: 'ella' },
    firstPerson: 'yo dije pregunté respondí contesté',
    speechVerbs:
        'dijo dije dice (?:pregunt|contest|exclam|grit|susurr|murmur|replic|explic|continu|coment|pens|afirm|observ|agreg)[óéa] (?:respond|añad|insist|repit|interrump)(?:ió|í|e) repuso',
    copulas: 'es era',
    givenEndings: ROMANCE_ENDINGS,
    nicknames: `antonio:toño,toni concepción:concha,conchita dolores:lola,lolita eduardo:lalo enrique:quique,kike francisco:paco,pancho,curro francisca:paca,paquita
        guadalupe:lupe,lupita guillermo:memo ignacio:nacho isabel:isa,chabela javier:javi jesús:chucho,chus josé:pepe josefa:pepa,pepita manuel:manolo,manu
        mercedes:merche rafael:rafa roberto:beto rosario:charo santiago:santi teresa:tere`,
    articles: 'el la los las un una',
    selfNaming: /(?:^| )(?:me llamo|mi nombre es)$/,
    modifiers: 'mi su querido querida pobre viejo vieja',
    prepositions: 'a al de del con para por sin sobre hacia',
    placePrepositions: 'en desde',
    placeWords: 'calle plaza río san santa ciudad',
    notNames: 'dios cristo jesucristo virgen navidad usted capítulo',
};

export const PORTUGUESE: LanguageTable = {
    titles: { mr: 'senhor sr', mrs: 'senhora sra', miss: 'senhorita srta', lord: 'lorde', lady: 'lady' },
    ranks: {
        male: 'dom rei príncipe conde duque doutor dr professor capitão coronel padre',
        female: 'dona rainha princesa condessa duquesa doutora dra professora',
    },
    kin: { male: 'pai papai tio avô irmão primo', female: 'mãe mamãe tia avó irmã prima' },
    people: { male: 'homem rapaz menino garoto marido filho', female: 'mulher moça menina garota rapariga esposa filha' },
    subjects: { male: 'ele', female: 'ela' },
    firstPerson: 'eu mim perguntei respondi',
    speechVerbs:
        'disse diz (?:pergunt|exclam|grit|sussurr|murmur|replic|explic|continu|coment|pens|afirm|observ|acrescent|fal|retruc)(?:ou|ei|a) respond(?:eu|i|e) insistiu repetiu',
    copulas: 'é era',
    givenEndings: ROMANCE_ENDINGS,
    // Names take the article in Portuguese.
    modifiers: 'o a meu minha seu sua querido querida pobre velho velha',
    prepositions: 'ao à de do da com para por pelo pela sem sobre',
    placePrepositions: 'em no na',
    placeWords: 'rua praça rio são santa cidade',
    notNames: 'deus cristo jesus natal você capítulo',
};

export const FRENCH: LanguageTable = {
    titles: { mr: 'monsieur m mr', mrs: 'madame mme', miss: 'mademoiselle mlle', sir: 'sir', lord: 'lord', lady: 'lady' },
    ranks: {
        male: 'roi prince comte duc baron marquis abbé',
        female: 'reine princesse comtesse duchesse baronne marquise',
        either: 'docteur dr professeur capitaine colonel commissaire inspecteur maître',
    },
    kin: { male: 'père papa oncle grand-père frère cousin', female: 'mère maman tante grand-mère sœur cousine' },
    people: { male: 'homme garçon vieillard mari fils', female: 'femme fille dame épouse' },
    subjects: { male: 'il', female: 'elle' },
    firstPerson: 'je moi',
    speechVerbs: `di[ts] fi[ts] (?:répond|repr)i[ts] répond (?:demand|s['’]écri|cri|murmur|ajout|répliqu|continu|expliqu|s['’]exclam|chuchot|répét|soupir|déclar|lanç|pens|souffl|hurl|grogn|marmonn|rétorqu|protest|insist|précis|annonç|balbuti|avou|coup)(?:a|ai|e)`,
    copulas: 'est était',
    givenEndings: { male: /(?:o|ien|ric|in|is)$/, female: /(?:[eë]lle|ette|ine|enne|ie|a)$/ },
    articles: 'le la les un une',
    selfNaming: /(?:^| )(?:je m['’]appelle|mon nom est)$/,
    modifiers: 'mon ma son sa cher chère pauvre vieux vieille petit petite jeune',
    prepositions: 'à de du avec pour par sans sur vers chez',
    placePrepositions: 'en dans au',
    placeWords: 'rue place avenue boulevard saint sainte mont pont',
    notNames: 'dieu seigneur christ jésus noël chapitre',
    hasIncises: true,
};

export const ITALIAN: LanguageTable = {
    titles: { mr: 'signor signore sig', mrs: 'signora', miss: 'signorina', sir: 'sir', lord: 'lord', lady: 'lady' },
    ranks: {
        male: 'don re principe conte duca dottor dottore professor professore capitano commissario fra',
        female: 'regina principessa contessa duchessa dottoressa professoressa suor',
    },
    kin: { male: 'padre papà zio nonno fratello cugino', female: 'madre mamma zia nonna sorella cugina' },
    people: { male: 'uomo ragazzo bambino marito figlio', female: 'donna ragazza bambina moglie figlia' },
    subjects: { male: 'lui egli', female: 'lei ella' },
    firstPerson: 'io dissi chiesi risposi',
    speechVerbs:
        '(?:diss|chies|rispos|aggiuns|ripres|fec|interrupp)[ei] dice chiede risponde (?:domand|esclam|grid|sussurr|mormor|replic|spieg|continu|comment|pens|osserv|url)(?:ò|ai|a)',
    copulas: 'è era',
    givenEndings: ROMANCE_ENDINGS,
    articles: 'il lo la i gli le un una',
    selfNaming: /(?:^| )(?:mi chiamo)$/,
    modifiers: 'mio mia suo sua caro cara povero povera vecchio vecchia',
    prepositions: 'a ad al di del da con per su senza verso',
    placePrepositions: 'in nel nella',
    placeWords: 'via piazza monte ponte san santa',
    notNames: 'dio cristo gesù madonna natale capitolo',
};
