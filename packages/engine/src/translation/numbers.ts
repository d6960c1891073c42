const CURRENCY_CODE = String.raw`usd|eur|gbp|jpy|cny|rmb|krw|chf|rp\.?`;
const CURRENCY = String.raw`\p{Sc}|円|元|圓|块|塊|ドル|ユーロ|ウォン|美元|欧元|日元|원|달러|(?:${CURRENCY_CODE}|zł|kč|tl|руб(?:л\p{L}+)?|грн|euros?|dollars?|yen|yuan)(?!\p{L})`;
const DIGITS = String.raw`\d+(?:[.,']\d+|[ \u00a0\u202f]\d{3}(?!\d))*`;
const HAN_DIGITS = '〇一二三四五六七八九';
const SMALL_UNITS: Record<string, number> = { 十: 10, 百: 100, 千: 1e3, 백: 100, 천: 1e3 };
const LARGE_UNITS: Record<string, number> = { 万: 1e4, 萬: 1e4, 만: 1e4, 億: 1e8, 亿: 1e8, 억: 1e8, 兆: 1e12 };
const UNITS = Object.keys({ ...SMALL_UNITS, ...LARGE_UNITS }).join('');

/** What may follow a number and multiply it. "Billion" and its kin are 10⁹ in some languages and 10¹² in others. */
const SCALE_WORDS: [RegExp, number[]][] = [
    [/^ ?(?:thousand|tausend|mille?\b|mila\b|mil\b|duizend|tys|tis|тыс|тис|bin\b|ribu|rb\b|k\b)/i, [1e3]],
    [/^ ?(?:mill?i[oó]|mill[oó]n|milh|miljoen|milyon|mio|mln|млн|миллион|мільйон|juta|m\b)/i, [1e6]],
    [/^ ?(?:mill?iar|miljard|milyar|mil millones|mrd|mld|млрд|миллиард|мільярд|bn\b|bilh)/i, [1e9]],
    [/^ ?(?:bill?i?[oó]n|trill?i|трлн|триллион)/i, [1e9, 1e12]],
];
const SCALE_WORD_CHARS = 24;

const AMOUNT = `(?:(?:${DIGITS}|[${HAN_DIGITS}十百千])(?:[${UNITS}]+(?: (?=\\d+[${UNITS}]))?)?)+`;
const SPACE_BEFORE_UNIT = /(\d) (?=[百千万萬億亿])/g;
const DECADE = /^(?:19|20)(\d0)$/;
const AMOUNTS = new RegExp(AMOUNT, 'gu');
const CURRENCY_BEFORE = new RegExp(String.raw`(?:\p{Sc}|\b(?:${CURRENCY_CODE})) ?$`, 'iu');
const CURRENCY_AFTER = new RegExp(`^ ?(?:${CURRENCY})`, 'iu');
const PRICE_LETTERS = new RegExp(String.raw`\b(?:${CURRENCY_CODE}|[a-z]{1,2}\$)(?= ?\d)|[\d${HAN_DIGITS}${UNITS}]{1,20} ?(?:${CURRENCY})|\d[${UNITS}]+`, 'giu');
const TRAILING_PRICE = new RegExp(String.raw`[\s.…・:]*((?:\p{Sc} ?)?[\d${HAN_DIGITS}十百千][\d.,${HAN_DIGITS}${UNITS}]{0,15}(?: ?(?:${CURRENCY}))?-?)$`, 'iu');

/** The ways to name one currency. ¥ is both yen and yuan, and a bare 元 or 块 may be any. */
const CURRENCY_NAMES = [
    /€|\beur(?:os?)?\b|[еє]вро|ユーロ|[欧歐]元|유로/i,
    /\$|\busd\b|\bd[oó]ll?[aá]r|долл?ар|ドル|美[元金]|달러/i,
    /£|\bgbp\b|\bpounds?\b|\bpfund|\blibras?\b|\blivres?\b|фунт|ポンド|英[镑鎊]|파운드/i,
    /¥|\b(?:jpy|cny|rmb|yen|yuan)\b|иен|юан|円|日[元圓]|人民[元币幣]|\d ?(?:엔|위안)/i,
    /₩|\bkrw\b|\d won\b|ウォン|[韩韓]元|[\d만천억] ?원/i,
    /₽|\bro?uble|\brubel|руб|ルーブル|[卢盧]布|루블/i,
];
const ANY_CURRENCY = /(?<![欧歐美日韩韓民])元|[块塊]/;

/** Smaller numbers are often spelled out, or are hours and months that rightly change. */
const FIRST_GUARDED_NUMBER = 100;

interface Amount {
    /** Every value that it may mean: 1.200 is 1200 or 1.2. */
    values: number[];
    inDigits: boolean;
    isPrice: boolean;
}

function readDigits(digits: string): number[] {
    const whole = Number(digits.replace(/\D/g, ''));
    const [, fraction] = /[.,](\d+)$/.exec(digits) ?? [];
    if (!fraction) return /\s/.test(digits) ? [whole, ...digits.split(/\s/).map(Number)] : [whole];
    const decimal = whole / 10 ** fraction.length;
    return fraction.length === 3 ? [whole, decimal] : [decimal];
}

/** 1万2000, 三千五百, 八〇〇, 1만 5천. */
function readEastAsian(amount: string): number {
    let [total, section, digits] = [0, 0, 0];
    for (const part of amount.match(/[\d.,]+|\S/g) ?? []) {
        if (part in LARGE_UNITS) [total, section, digits] = [total + (section + digits || 1) * LARGE_UNITS[part], 0, 0];
        else if (part in SMALL_UNITS) [section, digits] = [section + (digits || 1) * SMALL_UNITS[part], 0];
        else digits = HAN_DIGITS.includes(part) ? digits * 10 + HAN_DIGITS.indexOf(part) : readDigits(part)[0];
    }
    return total + section + digits;
}

function amountsIn(written: string): Amount[] {
    const text = written.normalize('NFKC').replace(SPACE_BEFORE_UNIT, '$1');
    return Array.from(text.matchAll(AMOUNTS), ({ 0: amount, index }) => {
        const after = text.slice(index + amount.length, index + amount.length + SCALE_WORD_CHARS);
        const plain = /\p{L}|〇/u.test(amount) ? [readEastAsian(amount)] : readDigits(amount);
        // The 1930s are also the '30s.
        const decade = DECADE.exec(amount)?.slice(1).map(Number) ?? [];
        const scales = SCALE_WORDS.flatMap(([word, factors]) => (word.test(after) ? factors : []));
        // A lone m or k may be a unit of measure instead.
        const factors = scales.length === 0 || /^ ?[mk]\b/i.test(after) ? [1, ...scales] : scales;
        const isPrice =
            CURRENCY_BEFORE.test(text.slice(Math.max(0, index - 5), index)) ||
            CURRENCY_AFTER.test(after.replace(scales.length > 0 ? /^ ?\S+/ : /^/, '')) ||
            (/^\d+[.,]\d\d$/.test(amount) && after.trim() === '');
        return { values: [...plain.flatMap(value => factors.map(factor => value * factor)), ...(isPrice ? [] : decade)], inDigits: /\d/.test(amount), isPrice };
    });
}

function isAmong(amount: Amount, others: Amount[]): boolean {
    return others.some(({ values }) => values.some(other => amount.values.some(value => Math.abs(value - other) <= value * 1e-9)));
}

function swapsCurrency(...texts: [source: string, answer: string]): boolean {
    const [given, returned] = texts.map(text => CURRENCY_NAMES.filter(name => name.test(text.normalize('NFKC'))));
    return given.some(name => !returned.includes(name)) && returned.some(name => !given.includes(name)) && !ANY_CURRENCY.test(texts[0]);
}

/** A price in digits must come back with its value, and in no other currency. Other sizeable numbers may be spelled out, but not swapped for a different one. */
export function changesNumbers(source: string, answer: string): boolean {
    const [given, returned] = [amountsIn(source), amountsIn(answer)];
    const lost = given.filter(amount => !isAmong(amount, returned));
    if (lost.some(({ isPrice, inDigits }) => isPrice && inDigits)) return true;
    if (given.some(({ isPrice }) => isPrice) && swapsCurrency(source, answer)) return true;
    const invented = returned.filter(amount => amount.inDigits && !isAmong(amount, given));
    if (given.length === 0) return invented.some(({ isPrice }) => isPrice) && !new RegExp(CURRENCY, 'iu').test(source);
    return invented.length > 0 && lost.some(({ isPrice, values }) => isPrice || values[0] >= FIRST_GUARDED_NUMBER);
}

/** The text without the letters that belong to its prices, as in 800円 or 12 zł. */
export function withoutPrices(text: string): string {
    return text.normalize('NFKC').replace(PRICE_LETTERS, ' ');
}

/** A dish and the price that ends its line. */
export function splitOffPrice(text: string): [name: string, price: string] | null {
    const normal = text.normalize('NFKC');
    const match = TRAILING_PRICE.exec(normal);
    return match && match.index > 0 && amountsIn(match[1]).some(({ isPrice }) => isPrice) ? [normal.slice(0, match.index), match[1]] : null;
}
