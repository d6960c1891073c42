import type { SpanStyle } from '@facing/contract';

const STYLE_OF_DECLARATION: [SpanStyle, RegExp][] = [
    ['italic', /font-style\s*:\s*(?:italic|oblique)|text-emphasis(?:-style)?\s*:(?!\s*none)/i],
    ['bold', /font-weight\s*:\s*(?:bold|[6-9]00)/i],
    ['other', /(?:^|[;\s])color\s*:|underline|line-through|small-caps|vertical-align\s*:\s*(?:super|sub)|font-style\s*:\s*normal/i],
];
const CLASS_AT_END = /\.([\w-]+)$/;
const VERTICAL_PAGE = /(?:^|[\s,;}/])(?:html|body)\s*\{[^{}]*writing-mode\s*:\s*(?:vertical|tb)-rl/i;
/** Where each side of a page of columns lies once its text runs in rows. */
const TURNED: Record<string, string> = { top: 'left', right: 'top', bottom: 'right', left: 'bottom' };

export type ClassStyles = Map<string, SpanStyle[]>;

export function stylesOfDeclarations(declarations: string): SpanStyle[] {
    return STYLE_OF_DECLARATION.flatMap(([style, pattern]) => (pattern.test(declarations) ? style : []));
}

/** Converted books mark emphasis with classes, so a style sheet is searched for what each class does to text. */
export function learnClasses(css: string, classes: ClassStyles): void {
    for (const rule of css.replace(/\/\*[^]*?(?:\*\/|$)/g, '').split('}')) {
        const [selectors, declarations = ''] = rule.split('{').slice(-2);
        const styles = stylesOfDeclarations(declarations);
        for (const selector of styles.length ? selectors.split(',') : []) {
            const name = CLASS_AT_END.exec(selector.trim())?.[1];
            if (name) classes.set(name, styles);
        }
    }
}

/** Every supported language is written in rows from left to right. A bilingual book keeps a right-to-left source's direction. */
export function setInRows(css: string, bilingual: boolean): string {
    const inRows = (VERTICAL_PAGE.test(css) ? turnSpacing(css) : css).replace(
        /(writing-mode\s*:\s*)(?:vertical-|sideways-|tb-?|rl)[a-z-]*/gi,
        '$1horizontal-tb',
    );
    return bilingual ? inRows : inRows.replace(/(direction\s*:\s*)rtl/gi, '$1ltr');
}

/** In a sheet written for columns, the space after a chapter is a left margin, which would squeeze rows. */
function turnSpacing(css: string): string {
    return css
        .replace(/\b(margin|padding|border)-(top|right|bottom|left)\b/g, (_, property: string, side: string) => `${property}-${TURNED[side]}`)
        .replace(/\b((?:margin|padding)\s*:\s*)([\w.%-]+(?: +[\w.%-]+){1,3})/g, (_, property: string, values: string) => {
            const [top, right, bottom = top, left = right] = values.split(/ +/);
            return property + [right, bottom, left, top].join(' ');
        })
        .replace(/\bmax-height(\s*:\s*[\d.]+r?em)/g, 'max-width$1');
}
