const MAX_HEADING_LENGTH = 100;
const MAX_UNSPACED_TITLE = 40;

const DIVISIONS =
    'chapter|part|book|volume|act|canto|глава|часть|книга|том|розділ|частина|capítulo|capitulo|parte|libro|livro|chapitre|partie|livre|tome|' +
    'kapitel|teil|buch|capitolo|hoofdstuk|deel|boek|rozdział|część|księga|kapitola|část|kniha|díl|bölüm|kısım|bab|bagian';
const UNNUMBERED =
    'prologue|epilogue|preface|foreword|afterword|introduction|пролог|эпилог|епілог|предисловие|послесловие|передмова|prólogo|epílogo|épilogue|préface|' +
    'prolog|epilog|vorwort|nachwort|prologo|epilogo|proloog|epiloog|önsöz|sonsöz|プロローグ|エピローグ|序章|終章|终章|序|序言|楔子|尾声|尾聲|后记|後記|あとがき|まえがき|프롤로그|에필로그|서장|종장';
const NUMERAL = '(?:\\d{1,4}|[IVXLC]{1,9})';
const HAN_NUMERAL = '[0-9０-９〇零一二三四五六七八九十百千两兩]{1,8}';
const WORDS = '[\\p{L}’-]{2,25}(?: [\\p{L}’-]{1,25}){0,2}';
const ORDINAL = '(?:\\p{L}{2,22}(?:tes|stes|ter|ste|de|ci|cı|cu|cü|ière|ième|era|eira|unda|ima)|\\p{L}+(?:ая|ья))';
const TITLE_FOLLOWS = '(?:\\.?$|\\s*[.:—–-]+\\s*\\S)';

/** A division's name with a numeral may be followed by any title; with a number in words, which prose also has, only by a marked one. */
const NAMED = [
    new RegExp(`^(?:${DIVISIONS})\\s+${NUMERAL}${TITLE_FOLLOWS}`, 'iu'),
    new RegExp(`^(?:${NUMERAL}\\.?|${ORDINAL})\\s+(?:${DIVISIONS})${TITLE_FOLLOWS}`, 'iu'),
    new RegExp(`^(?:${DIVISIONS})\\s+${WORDS}(?:$|\\s*[.:—–]\\s+[^.]+$)`, 'iu'),
    new RegExp(`^(?:${DIVISIONS})\\s+[\\p{L}-]{2,25}\\.$`, 'iu'),
    new RegExp(`^(?:${UNNUMBERED})(?:\\.?$|\\s*[:：\u3000]\\s*\\S)`, 'iu'),
    new RegExp(`^[【\\[]?第\\s*${HAN_NUMERAL}\\s*[章回节節卷巻話话部幕篇編](?:$|[\\s】\\]:：、.．]|[^。，、]{1,${MAX_UNSPACED_TITLE}}$)`, 'u'),
    /^(?:제\s*)?\d{1,4}\s*[장화부편회](?:$|[\s.:])/u,
    /^#{1,3}\s+\S/,
];
const NUMBERED_WITH_TITLE = new RegExp(`^(?:${DIVISIONS})\\s+${NUMERAL}\\s+(\\S)`, 'iu');
const BARE_NUMBER = new RegExp(`^(?:${NUMERAL}\\.?|[IVXLC]{1,9}\\.\\s+\\p{Lu}.*|(?:その)?${HAN_NUMERAL}(?:\u3000[^。]+)?)$`, 'u');

export function isNamedHeading(line: string): boolean {
    if (line.length > MAX_HEADING_LENGTH || /^\p{Ll}/u.test(line)) return false;
    const titleStart = NUMBERED_WITH_TITLE.exec(line)?.[1];
    return (titleStart !== undefined && !/\p{Ll}/u.test(titleStart)) || NAMED.some(pattern => pattern.test(line));
}

/** Bare numbers count as headings only where a book has several, and more of them than named ones. */
export function findHeadings(paragraphs: string[]): number[] {
    const indexesWhere = (test: (line: string) => boolean): number[] => paragraphs.flatMap((line, index) => (test(line) ? index : []));
    const named = indexesWhere(isNamedHeading);
    const bare = indexesWhere(line => line.length <= MAX_HEADING_LENGTH && BARE_NUMBER.test(line) && !isNamedHeading(line));
    const useBare = bare.length > Math.max(1, named.length) && bare.length <= paragraphs.length / 3;
    return useBare ? [...named, ...bare].sort((a, b) => a - b) : named;
}
