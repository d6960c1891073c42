const { METRICS, PALETTES } = require('./src/shared/theme/tokens.ts');

const px = value => `${value}px`;
const GRID_STEPS = [0, 0.5, 1, 1.5, 2, 3, 4, 5, 6, 8, 10, 12, 14, 16, 20, 24];

module.exports = {
    content: ['./src/**/*.{ts,tsx}'],
    presets: [require('nativewind/preset')],
    darkMode: 'class',
    theme: {
        colors: { transparent: 'transparent', ...Object.fromEntries(Object.keys(PALETTES.dark).map(name => [name, `var(--${name})`])) },
        // In pixels, since a rem is 14 px on a phone and 16 px in a browser.
        spacing: { px: '1px', ...Object.fromEntries(GRID_STEPS.map(step => [step, px(step * 4)])), target: px(METRICS.target), control: px(METRICS.control) },
        borderRadius: { none: '0', DEFAULT: px(METRICS.corner) },
        extend: { maxWidth: { column: px(METRICS.column) } },
    },
};
