import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { METRICS, PALETTES, type Scheme, TYPEFACES } from './tokens';

/** Paper multiplies `roundness` by up to seven, so components also set their corner themselves. */
const PAPER_ROUNDNESS = METRICS.corner / 2;

export function paperTheme(scheme: Scheme): MD3Theme {
    const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
    const colours = PALETTES[scheme];
    return {
        ...base,
        roundness: PAPER_ROUNDNESS,
        fonts: configureFonts({ config: { fontFamily: TYPEFACES.regular, fontWeight: 'normal' } }),
        colors: {
            ...base.colors,
            primary: colours['lime-ink'],
            onPrimary: colours.page,
            primaryContainer: colours['lime-haze'],
            background: colours.page,
            onBackground: colours.ink,
            surface: colours.surface,
            onSurface: colours.ink,
            surfaceVariant: colours.line,
            onSurfaceVariant: colours['ink-faint'],
            outline: colours.line,
            outlineVariant: colours.line,
            error: colours.coral,
            backdrop: colours.scrim,
            inverseSurface: colours.ink,
            inverseOnSurface: colours.page,
        },
    };
}
