import regular from '@fontsource/nunito-sans/files/nunito-sans-latin-400-normal.woff2?inline';
import heavy from '@fontsource/nunito-sans/files/nunito-sans-latin-800-normal.woff2?inline';

import { METRICS, PALETTES, type Scheme } from '../../../mobile/src/shared/theme/tokens';
import { bytesOfDataUrl } from '../pictures/canvas';

const FAMILY = 'Facing Page Sans';

/** From bytes, since a page's content policy may forbid any font address. */
export function loadFonts(): void {
    for (const [weight, address] of Object.entries({ 400: regular, 800: heavy })) document.fonts.add(new FontFace(FAMILY, bytesOfDataUrl(address), { weight }));
}

const colours = (scheme: Scheme): string =>
    Object.entries(PALETTES[scheme])
        .map(([name, value]) => `--${name}: ${value};`)
        .join('');

export const STYLE = `
:host { all: initial !important; }
section {
    ${colours('dark')}
    position: fixed; inset: auto 0 0; z-index: 2147483647; box-sizing: border-box; max-width: 480px; max-height: 100%; overflow-y: auto; margin: 0 auto;
    display: grid; gap: 8px; padding: ${METRICS.gutter}px; padding-bottom: calc(${METRICS.gutter}px + env(safe-area-inset-bottom));
    background: var(--surface); color: var(--ink-soft); border: 1px solid var(--line); border-bottom: 0; border-radius: ${METRICS.corner}px;
    font: 400 14px/20px '${FAMILY}', system-ui, sans-serif; letter-spacing: 0.3px;
}
@media (prefers-color-scheme: light) { section { ${colours('light')} } }
h2, p { margin: 0; }
h2 { color: var(--ink); font-size: 16px; line-height: 22px; font-weight: 800; }
.brand, button { font-weight: 800; letter-spacing: 1.2px; text-transform: uppercase; }
.brand { color: var(--lime-ink); font-size: 11px; line-height: 16px; }
.warning { color: var(--coral); }
[role="alert"] { display: grid; gap: 8px; }
.row { display: flex; flex-wrap: wrap; align-items: center; gap: 8px ${METRICS.gutter}px; }
.row > div { flex: 1; }
.choices { margin-top: 8px; }
.choices button { flex: 1 1 auto; min-height: ${METRICS.control}px; }
button {
    min-height: ${METRICS.target}px; padding: 0 ${METRICS.gutter}px; font-family: inherit; font-size: 14px; cursor: pointer;
    color: var(--ink); background: none; border: 1px solid var(--line); border-radius: ${METRICS.corner}px;
}
button.main { color: var(--on-lime); background: var(--lime); border: 0; box-shadow: ${METRICS.lift}px ${METRICS.lift}px var(--lime-haze); }
button:active { opacity: 0.7; }
button:focus-visible { outline: 2px solid var(--lime-ink); outline-offset: 2px; }
progress { appearance: none; width: 100%; height: 4px; border: 0; background: var(--line); }
progress::-webkit-progress-bar { background: var(--line); }
progress::-webkit-progress-value { background: var(--lime); }
progress::-moz-progress-bar { background: var(--lime); }
`;

/** For a page whose content policy refuses a style element. Firefox lets us at the list only as the page sees it. */
export function adoptStyle(root: ShadowRoot & { wrappedJSObject?: ShadowRoot }): void {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(STYLE);
    (root.wrappedJSObject ?? root).adoptedStyleSheets.push(sheet);
}
