import type { LanguageTable } from '../types';

export const GERMAN: LanguageTable = {
    titles: { mr: 'herr herrn mr', mrs: 'frau mrs', miss: 'fräulein miss', sir: 'sir', lord: 'lord', lady: 'lady' },
    ranks: {
        male: 'könig prinz fürst graf herzog baron kaiser pfarrer kommissar hauptmann',
        female: 'königin prinzessin fürstin gräfin herzogin baronin kaiserin kommissarin professorin',
        either: 'doktor dr professor',
    },
    kin: { male: 'vater papa onkel großvater opa bruder', female: 'mutter mama tante großmutter oma schwester' },
    people: { male: 'mann junge sohn freund', female: 'mädchen dame tochter freundin' },
    subjects: { male: 'er', female: 'sie' },
    possessives: { male: 'sein seine seinen seinem seiner', female: 'ihre ihren ihrem ihrer' },
    objects: { male: 'ihn ihm' },
    firstPerson: 'ich mich mir',
    speechVerbs:
        '(?:sag|frag|antworte|erwider|flüster|murmel|mein|erklär|entgegne|bemerk|wiederhol|füg|seufz|brumm|lach|knurr|zisch|stöhn|hauch|stammel|brüll|fauch|versicher|ergänz|woll)te? rief ruft schrie sprach dachte fuhr unterbrach',
    articles: 'der die das den dem des ein eine einen einem einer eines im am zum zur vom ins beim kein keine keinen diese dieser dieses diesen',
    modifiers: 'mein meine lieber liebe arme alte junge kleine',
    prepositions: 'zu mit von für an auf bei über vor ohne gegen um',
    placePrepositions: 'in nach aus',
    placeWords: 'straße platz berg see stadt sankt',
    notNames: 'gott gottes himmel christus weihnachten ihnen ihr kapitel',
    particles: 'von van',
    selfNaming: /(?:^| )(?:ich heiße|mein name ist|ich bin)$/,
    copulas: 'ist war',
    capitalizesNouns: true,
    hasBarePossessives: true,
};

export const DUTCH: LanguageTable = {
    titles: { mr: 'meneer mijnheer heer', mrs: 'mevrouw', miss: 'juffrouw juf', sir: 'sir', lord: 'lord', lady: 'lady' },
    ranks: {
        male: 'koning prins graaf hertog baron meester',
        female: 'koningin prinses gravin hertogin barones',
        either: 'dokter dr professor kapitein inspecteur',
    },
    kin: { male: 'vader papa oom opa broer', female: 'moeder mama tante oma zus' },
    people: { male: 'man jongen zoon vriend', female: 'vrouw meisje dochter vriendin' },
    subjects: { male: 'hij', female: 'zij ze' },
    possessives: { male: 'zijn', female: 'haar' },
    objects: { male: 'hem' },
    firstPerson: 'ik mij me mijn',
    speechVerbs: 'zei zegt vroeg vraagt riep roept sprak dacht (?:antwoord|fluister|mompel|schreeuw|vervolg|herhaal|verklaar)(?:de|t) zuchtte lachte',
    articles: 'de het een',
    modifiers: 'lieve beste arme oude jonge kleine',
    prepositions: 'aan met van voor op bij over tegen zonder om naar',
    placePrepositions: 'in uit',
    placeWords: 'straat plein gracht sint',
    notNames: 'god jezus christus kerstmis hoofdstuk',
    particles: 'van de der den ten ter',
    copulas: 'is was',
    hasBarePossessives: true,
};
