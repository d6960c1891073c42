import { type Canvas, createCanvas } from '@napi-rs/canvas';

export const SERIF = '"Noto Serif CJK JP"';
export const SANS = '"Noto Sans CJK JP"';

const SMALL_KANA = /[ぁぃぅぇぉっゃゅょァィゥェォッャュョ]/;

/** A page to letter in tests. Positions are the top left of a row, and the top middle of a column. */
export function createSheet(width: number, height: number, paper = 'white') {
    const canvas = createCanvas(width, height);
    const pen = canvas.getContext('2d');
    pen.fillStyle = paper;
    pen.fillRect(0, 0, width, height);

    function put(text: string, x: number, y: number, size: number, font: string, align: 'left' | 'center', colour = 'black') {
        Object.assign(pen, { font: `${size}px ${font}`, textAlign: align, textBaseline: 'alphabetic', fillStyle: colour });
        pen.fillText(text, x, y + 0.88 * size);
    }

    /** Sets one square of a column as a vertical font would. `!!` shares a square. */
    function square(char: string, x: number, y: number, size: number, font: string) {
        if (/[ー…]/.test(char)) {
            pen.save();
            pen.translate(x, y + size / 2);
            pen.rotate(Math.PI / 2);
            put(char === '…' ? '⋯' : char, 0, -size / 2, size, font, 'center');
            pen.restore();
        } else if (/[、。]/.test(char)) put(char, x + 0.62 * size, y - 0.6 * size, size, font, 'center');
        else if (SMALL_KANA.test(char)) put(char, x + 0.12 * size, y - 0.12 * size, size, font, 'center');
        else put(char, x, y, size, font, 'center');
    }

    function shape(trace: () => void, fill = 'white') {
        pen.beginPath();
        trace();
        Object.assign(pen, { fillStyle: fill, strokeStyle: 'black', lineWidth: 6 });
        pen.stroke();
        pen.fill();
    }

    return {
        canvas,
        rows(lines: string[], x: number, y: number, size: number, { font = SANS, centred = false, colour = 'black' } = {}) {
            lines.forEach((line, index) => put(line, x, y + index * 1.4 * size, size, font, centred ? 'center' : 'left', colour));
        },
        columns(lines: string[], x: number, y: number, size: number, { font = SANS, pitch = 1.45 } = {}) {
            lines.forEach((line, index) => line.match(/!!|./gu)?.forEach((char, at) => square(char, x - index * pitch * size, y + at * size, size, font)));
        },
        /** Several ellipses make one joined balloon. */
        balloon(lobes: [x: number, y: number, rx: number, ry: number][], fill?: string) {
            shape(() => lobes.forEach(([x, y, rx, ry]) => (pen.moveTo(x + rx, y), pen.ellipse(x, y, rx, ry, 0, 0, 2 * Math.PI))), fill);
        },
        panel: (x: number, y: number, w: number, h: number) => shape(() => pen.rect(x, y, w, h), '#b0b0b0'),
    };
}

export function turned(source: Canvas, degrees: number): Canvas {
    const canvas = degrees % 180 === 90 ? createCanvas(source.height, source.width) : createCanvas(source.width, source.height);
    const pen = canvas.getContext('2d');
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, canvas.width, canvas.height);
    pen.translate(canvas.width / 2, canvas.height / 2);
    pen.rotate((degrees * Math.PI) / 180);
    pen.drawImage(source, -source.width / 2, -source.height / 2);
    return canvas;
}

/** Lifts the right side of a page, as near a book's spine. */
export function curled(source: Canvas, lift: number): Canvas {
    const { canvas } = createSheet(source.width, source.height);
    for (let x = 0; x < source.width; x += 2)
        canvas.getContext('2d').drawImage(source, x, 0, 2, source.height, x, -lift * (x / source.width) ** 3, 2, source.height);
    return canvas;
}
