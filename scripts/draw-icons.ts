// Draws the app's icon and splash mark: `npx tsx scripts/draw-icons.ts`.
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { chromiumOptions } from './lib/chromium';
import { MOBILE } from './lib/paths';

const SIDE = 1024;
const NEAR_BLACK = '#161616';
const LIME = '#ddda2a';

const bar = (x: number, y: number, width: number, height: number): string => `M${x} ${y}h${width}v${height}h${-width}z`;

/** An open book: columns on the left page, lines on the right. */
const MARK = [
    [bar(0, 0, 46, 64), bar(30, 10, 6, 44), bar(20, 10, 6, 34), bar(10, 10, 6, 22)],
    [bar(54, 0, 46, 64), bar(62, 10, 30, 6), bar(62, 22, 30, 6), bar(62, 34, 30, 6), bar(62, 46, 18, 6)],
].flat();

function picture(markWidth: number, ground: string): string {
    const scale = markWidth / 100;
    return `<body style="margin:0"><svg width="${SIDE}" height="${SIDE}" style="display:block;background:${ground}">
        <path fill="${LIME}" fill-rule="evenodd" transform="translate(${(SIDE - markWidth) / 2} ${(SIDE - 64 * scale) / 2}) scale(${scale})" d="${MARK.join('')}"/>
    </svg></body>`;
}

const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage({ viewport: { width: SIDE, height: SIDE } });
await page.setContent(picture(700, NEAR_BLACK));
await page.screenshot({ path: join(MOBILE, 'assets/images/icon.png') });
// Android masks all but the middle of an adaptive icon.
await page.setContent(picture(500, 'none'));
await page.screenshot({ path: join(MOBILE, 'assets/images/mark.png'), omitBackground: true });
await browser.close();
