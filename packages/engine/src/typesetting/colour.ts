const MIN_CONTRAST = 4.5;
const BLACK = '#000000';
const WHITE = '#ffffff';

/** Red, green and blue of a `#rrggbb` colour, from 0 to 1. */
export function channelsOf(colour: string): [number, number, number] {
    const channel = (at: number): number => parseInt(colour.slice(at, at + 2), 16) / 255;
    return [channel(1), channel(3), channel(5)];
}

function luminance(colour: string): number {
    const [red, green, blue] = channelsOf(colour).map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** As WCAG defines it. */
export function contrast(a: string, b: string): number {
    const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
    return Math.max(ratio, 1 / ratio);
}

/** The source's own ink where it reads well on the background, else black or white. */
export function readableInk(ink: string, background: string): string {
    if (contrast(ink, background) >= MIN_CONTRAST) return ink;
    return contrast(BLACK, background) >= contrast(WHITE, background) ? BLACK : WHITE;
}
