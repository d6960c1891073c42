import { deflateSync } from 'node:zlib';

// Writes small PDFs by hand. Positions are in points from the page's top left; a text's y is its baseline.

export const PAGE = { width: 600, height: 800 };

const FONTS = { roman: 'Times-Roman', bold: 'Times-Bold', italic: 'Times-Italic', mono: 'Courier' };
const JAPANESE = { across: 'UniJIS-UCS2-H', down: 'UniJIS-UCS2-V' };

export interface TextStyle {
    font?: keyof typeof FONTS | keyof typeof JAPANESE | 'remapped';
    size?: number;
    /** Red, green and blue from 0 to 1. */
    colour?: string;
    /** Degrees clockwise. */
    angle?: number;
    hidden?: boolean;
}

export interface PdfPage {
    content: string[];
    rotate?: number;
    /** Grey bytes that fill the page. */
    scan?: { width: number; height: number; data: Uint8Array };
}

export interface PdfOptions {
    title?: string;
    bookmarks?: [title: string, page: number][];
    /** What the `remapped` font says each byte means. */
    toUnicode?: (byte: number) => number;
}

const hex = (value: number, digits: number) => value.toString(16).padStart(digits, '0');
const hexOf = (words: string, digits: number) => [...words].map(letter => hex(letter.charCodeAt(0), digits)).join('');

export function text(words: string, x: number, y: number, { font = 'roman', size = 11, colour = '0 0 0', angle = 0, hidden = false }: TextStyle = {}) {
    const [cos, sin] = [Math.cos, Math.sin].map(of => Number(of((angle * Math.PI) / 180).toFixed(5)));
    const matrix = `${cos} ${-sin} ${sin} ${cos} ${x} ${PAGE.height - y}`;
    return `BT /${font} ${size} Tf ${colour} rg ${hidden ? 3 : 0} Tr ${matrix} Tm <${hexOf(words, font in JAPANESE ? 4 : 2)}> Tj ET`;
}

export function lines(rows: string[], x: number, y: number, style: TextStyle = {}) {
    return rows.map((row, at) => text(row, x, y + at * 1.25 * (style.size ?? 11), style));
}

export const rectangle = (x: number, y: number, w: number, h: number, colour = '0 0 0') => `${colour} rg ${x} ${PAGE.height - y - h} ${w} ${h} re f`;

export const stroke = (points: [number, number][]) => `${points.map(([x, y], at) => `${x} ${PAGE.height - y} ${at ? 'l' : 'm'}`).join(' ')} S`;

export function makePdf(pages: (PdfPage | string[])[], { title, bookmarks = [], toUnicode = byte => byte }: PdfOptions = {}) {
    const objects: string[] = [];
    const add = (body: string) => `${objects.push(body)} 0 R`;
    const stream = (data: Uint8Array | string, entries = '') => {
        const packed = deflateSync(data).toString('latin1');
        return add(`<< ${entries} /Filter /FlateDecode /Length ${packed.length} >>\nstream\n${packed}\nendstream`);
    };
    const [catalog, tree, outline] = [add(''), add(''), add('')];

    const meanings = Array.from({ length: 224 }, (_, at) => `1 beginbfchar <${hex(at + 32, 2)}> <${hex(toUnicode(at + 32), 4)}> endbfchar`);
    const characterMap = stream(`begincmap 1 begincodespacerange <00> <ff> endcodespacerange ${meanings.join('\n')} endcmap`);
    const latin = (name: string, more = '') => `<< /Type /Font /Subtype /Type1 /BaseFont /${name} /Encoding /WinAnsiEncoding ${more} >>`;
    const descriptor = add(
        '<< /Type /FontDescriptor /FontName /Mincho /Flags 6 /FontBBox [0 -120 1000 880] /Ascent 880 /Descent -120 /ItalicAngle 0 /StemV 70 >>',
    );
    const system = '<< /Registry (Adobe) /Ordering (Japan1) /Supplement 4 >>';
    const glyphs = add(`<< /Type /Font /Subtype /CIDFontType0 /BaseFont /Mincho /CIDSystemInfo ${system} /FontDescriptor ${descriptor} >>`);
    const fonts = add(
        `<< ${[
            ...Object.entries(FONTS).map(([key, name]) => `/${key} ${add(latin(name))}`),
            ...Object.entries(JAPANESE).map(
                ([key, map]) => `/${key} ${add(`<< /Type /Font /Subtype /Type0 /BaseFont /Mincho /Encoding /${map} /DescendantFonts [${glyphs}] >>`)}`,
            ),
            `/remapped ${add(latin(FONTS.roman, `/ToUnicode ${characterMap}`))}`,
        ].join(' ')} >>`,
    );

    const kids = pages.map(page => {
        const { content, rotate = 0, scan }: PdfPage = Array.isArray(page) ? { content: page } : page;
        const picture = scan && stream(scan.data, `/Subtype /Image /Width ${scan.width} /Height ${scan.height} /ColorSpace /DeviceGray /BitsPerComponent 8`);
        const drawing = stream([picture ? `q ${PAGE.width} 0 0 ${PAGE.height} 0 0 cm /Scan Do Q` : '', ...content].join('\n'));
        const resources = `<< /Font ${fonts} ${picture ? `/XObject << /Scan ${picture} >>` : ''} >>`;
        return add(
            `<< /Type /Page /Parent ${tree} /MediaBox [0 0 ${PAGE.width} ${PAGE.height}] /Rotate ${rotate} /Resources ${resources} /Contents ${drawing} >>`,
        );
    });
    const marks = bookmarks.map(([name, page], at) => {
        const next = at + 1 < bookmarks.length ? `/Next ${objects.length + 2} 0 R` : '';
        return add(`<< /Title <feff${hexOf(name, 4)}> /Parent ${outline} /Dest [${kids[page]} /Fit] ${next} >>`);
    });
    const info = add(title ? `<< /Title <feff${hexOf(title, 4)}> >>` : '<< >>');
    objects[0] = `<< /Type /Catalog /Pages ${tree} /Outlines ${outline} >>`;
    objects[1] = `<< /Type /Pages /Count ${kids.length} /Kids [${kids.join(' ')}] >>`;
    objects[2] = marks.length > 0 ? `<< /First ${marks[0]} /Last ${marks.at(-1)} >>` : '<< >>';

    let file = '%PDF-1.7\n';
    const offsets = objects.map((body, at) => {
        const offset = file.length;
        file += `${at + 1} 0 obj\n${body}\nendobj\n`;
        return `${String(offset).padStart(10, '0')} 00000 n \n`;
    });
    const trailer = `trailer\n<< /Size ${objects.length + 1} /Root ${catalog} /Info ${info} >>\nstartxref\n${file.length}\n%%EOF\n`;
    return new Uint8Array(Buffer.from(`${file}xref\n0 ${objects.length + 1}\n0000000000 65535 f \n${offsets.join('')}${trailer}`, 'latin1'));
}
