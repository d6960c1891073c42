import { toDegrees, turnPoint } from '@facing/engine/page';
import type { PDFPageProxy } from 'pdfjs-dist';
import type { TextContent, TextItem } from 'pdfjs-dist/types/src/display/api';

import { COLUMN_BASELINE, type PageRun } from '../paged';
import { viewportOf } from './draw';

const MATH_FONT = /^(CM(MI|SY|BSY|EX)|MS[AB]M|EU[FSRE]|RSFS|[TP]X(MI|SY|EX)|R?MT(MI|SY|EX)|MT-?Extra)|Math(?!ias|ilde)/i;
/** Large operators and brackets, which hang from their origin and have no characters of their own. */
const EXTENSION_FONT = /^(CM|[TP]X|MT)EX|MathExtension/i;
const HANGING_DEPTH = 0.75;
const BOLD_FONT = /bold|black|heavy|demi|-medi(ital)?$|^(CM|SF|EC)(SS)?(BX|BI|SX)|-W[6-9]/i;
/** The invisible fonts that recognizers lay over a scan. */
const SCAN_FONT = /GlyphLess|Hidden(Horz|Vert)OCR|invisible/i;
/** Radicals and vertical punctuation, which fonts report in place of the ordinary characters that share their glyphs. */
const PRESENTATION_FORM = /[\u2e80-\u2fdf\ufe10-\ufe19\ufe30-\ufe48]/g;

/** `getTextContent` iterates a stream in a way that WebKit lacks. */
export async function readTextContent(page: PDFPageProxy): Promise<Pick<TextContent, 'styles'> & { items: TextItem[] }> {
    const reader = (page.streamTextContent() as ReadableStream<TextContent>).getReader();
    const content = { items: [] as TextItem[], styles: {} };
    for (let next = await reader.read(); !next.done; next = await reader.read()) {
        for (const item of next.value.items) if ('str' in item) content.items.push(item);
        Object.assign(content.styles, next.value.styles);
    }
    return content;
}

/** Call it after the page was drawn: only then does pdf.js know the fonts' names. */
export function runsOf(page: PDFPageProxy, { items, styles }: Awaited<ReturnType<typeof readTextContent>>): { runs: PageRun[]; isScan: boolean } {
    const { transform: view, scale } = viewportOf(page);
    const nameOf = (id: string): string => (page.commonObjs.has(id) ? String(page.commonObjs.get(id).name).replace(/^[A-Z]{6}\+/, '') : '');
    const fonts = new Map(Object.keys(styles).map(id => [id, nameOf(id)]));
    const onPage = (x: number, y: number): { x: number; y: number } => ({ x: view[0] * x + view[2] * y, y: view[1] * x + view[3] * y });

    const runs = items.flatMap((item, at): PageRun[] => {
        const text = item.str.trim();
        if (!text) return [];
        const [a, b, c, d, e, f] = item.transform as number[];
        const font = fonts.get(item.fontName) ?? '';
        const vertical = styles[item.fontName]?.vertical === true;
        const stacked = EXTENSION_FONT.test(font);
        const direction = vertical ? onPage(-c, -d) : onPage(a, b);
        const angle = toDegrees(Math.atan2(direction.y, direction.x));
        // The height at right angles to the baseline, which a faked italic's slant does not change.
        const size = scale * (vertical ? item.width : Math.abs(a * d - b * c) / Math.hypot(a, b));
        const length = scale * (vertical ? item.height : item.width);
        const origin = onPage(e, f);
        const reach = turnPoint({ x: length / 2, y: size * (vertical ? COLUMN_BASELINE : stacked ? HANGING_DEPTH : 0) }, angle);
        return [
            {
                text: stacked ? text.replace(/[^∑∏∫∮⋃⋂√()[\]{}]/g, '') : text.replace(PRESENTATION_FORM, form => form.normalize('NFKC')),
                middle: { x: origin.x + view[4] + reach.x, y: origin.y + view[5] + reach.y },
                length,
                size,
                angle,
                vertical,
                spaced: items[at - 1]?.str.endsWith(' ') || item.str.startsWith(' '),
                bold: BOLD_FONT.test(font),
                math: MATH_FONT.test(font),
                stacked,
            },
        ];
    });
    return { runs, isScan: [...fonts.values()].some(font => SCAN_FONT.test(font)) };
}
