import type { LanguageTable } from '../types';

export const TURKISH: LanguageTable = {
    titles: { mr: 'bey efendi paşa ağa', mrs: 'hanım hatun' },
    titlesTrail: true,
    ranks: { male: 'bay kral prens', female: 'bayan kraliçe prenses', either: 'doktor dr profesör kaptan komiser hoca öğretmen usta' },
    kin: { male: 'baba amca dayı dede abi ağabey', female: 'anne teyze hala nine abla yenge' },
    people: { male: 'adam oğlan delikanlı babası', female: 'kadın kız annesi' },
    subjects: {},
    firstPerson: 'ben dedim sordum',
    speechVerbs: '(?:dedi|sordu|söyledi|bağırdı|fısıldadı|mırıldandı|ekledi|yanıtladı|seslendi|düşündü|haykırdı|verdi)m? diye diyor',
    modifiers: 'sevgili zavallı yaşlı genç küçük',
    prepositions: '',
    placePrepositions: '',
    placeWords: 'sokağı caddesi meydanı dağı gölü köyü mahallesi',
    notNames: 'allah tanrı bölüm',
    clitics: /['’]\p{L}+$/u,
    hasIncises: true,
};

export const INDONESIAN: LanguageTable = {
    titles: { mr: 'pak bapak tuan', mrs: 'bu ibu nyonya', miss: 'nona' },
    ranks: { male: 'raja pangeran', female: 'ratu', either: 'dokter dr profesor kapten guru' },
    kin: { male: 'ayah paman om kakek mas bang abang', female: 'mama bibi tante nenek mbak', either: 'kak kakak adik' },
    people: { male: 'lelaki laki-laki pria pemuda suami', female: 'perempuan wanita gadis istri' },
    subjects: { either: 'dia ia' },
    firstPerson: 'aku saya kataku tanyaku jawabku',
    speechVerbs: '(?:kata|tanya|jawab|ujar|ucap|seru|bisik|teriak|sahut|gumam|balas|lanjut|pikir)(?:nya|ku)? berkata bertanya menjawab berbisik berteriak',
    modifiers: 'si sang',
    prepositions: 'kepada pada dengan untuk oleh tentang dari',
    placePrepositions: 'di ke',
    placeWords: 'jalan kota pulau gunung sungai desa',
    notNames: 'allah tuhan anda bab',
};
