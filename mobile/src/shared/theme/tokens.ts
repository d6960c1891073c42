export type Scheme = 'dark' | 'light';

const DARK = {
    page: '#161616',
    surface: '#252526',
    well: '#0f0f0f',
    line: '#444444',
    ink: '#ffffff',
    'ink-soft': '#cccccc',
    'ink-faint': '#999999',
    lime: '#ddda2a',
    'lime-ink': '#ddda2a',
    'lime-haze': 'rgba(221, 218, 42, 0.25)',
    'on-lime': '#161616',
    coral: '#ff784f',
    'on-coral': '#161616',
    scrim: 'rgba(0, 0, 0, 0.6)',
};

export type ColourName = keyof typeof DARK;
export type Palette = Record<ColourName, string>;

export const PALETTES: Record<Scheme, Palette> = {
    dark: DARK,
    light: {
        ...DARK,
        page: '#f5f5f5',
        surface: '#ffffff',
        well: '#ebebeb',
        line: '#d1d1d1',
        ink: '#111111',
        'ink-soft': '#333333',
        'ink-faint': '#5c5c5c',
        'lime-ink': '#636100',
        'lime-haze': 'rgba(184, 181, 0, 0.25)',
        coral: '#b63a12',
        'on-coral': '#ffffff',
    },
};

export const TYPEFACES = {
    regular: 'NunitoSans_400Regular',
    italic: 'NunitoSans_400Regular_Italic',
    bold: 'NunitoSans_700Bold',
    boldItalic: 'NunitoSans_700Bold_Italic',
    heavy: 'NunitoSans_800ExtraBold',
} as const;

export const TYPE_SCALE = {
    display: { fontFamily: TYPEFACES.heavy, fontSize: 32, lineHeight: 40, letterSpacing: 0 },
    title: { fontFamily: TYPEFACES.heavy, fontSize: 24, lineHeight: 32, letterSpacing: 0.2 },
    heading: { fontFamily: TYPEFACES.bold, fontSize: 20, lineHeight: 28, letterSpacing: 0.2 },
    strong: { fontFamily: TYPEFACES.bold, fontSize: 16, lineHeight: 22, letterSpacing: 0.3 },
    body: { fontFamily: TYPEFACES.regular, fontSize: 16, lineHeight: 24, letterSpacing: 0.3 },
    small: { fontFamily: TYPEFACES.regular, fontSize: 14, lineHeight: 20, letterSpacing: 0.3 },
    choice: { fontFamily: TYPEFACES.bold, fontSize: 14, lineHeight: 20, letterSpacing: 0.3 },
    action: { fontFamily: TYPEFACES.heavy, fontSize: 14, lineHeight: 20, letterSpacing: 1.2, textTransform: 'uppercase' },
    caption: { fontFamily: TYPEFACES.regular, fontSize: 12, lineHeight: 16, letterSpacing: 0.3 },
    label: { fontFamily: TYPEFACES.heavy, fontSize: 11, lineHeight: 16, letterSpacing: 1.2, textTransform: 'uppercase' },
    book: { fontFamily: TYPEFACES.regular, fontSize: 16, lineHeight: 26, letterSpacing: 0 },
} as const;

/** How far the system's text size enlarges text. Headers, footers and bars do not scroll away, so they leave the room to the content. */
export const TEXT_GROWTH = { content: 2, frame: 1.5, bar: 1.3 } as const;

export const METRICS = { corner: 2, gutter: 16, control: 52, target: 44, lift: 4, column: 720 } as const;
