import { createRequire } from 'node:module';

import { expect, it } from 'vitest';

import { nodeFonts } from '..';

const { create } = createRequire(new URL('../../../../documents/', import.meta.url))('@cantoo/fontkit');

async function rangesOf(face) {
    const font = create(await nodeFonts.read(face));
    const codes = font.characterSet.filter(code => code >= 32 && code < 0xffff && font.hasGlyphForCodePoint(code)).sort((a, b) => a - b);
    return codes
        .map((code, at) => `${code === codes[at - 1] + 1 ? ',' : ` ${code}:`}${font.glyphForCodePoint(code).advanceWidth}`)
        .join('')
        .trim();
}

// After a change of font, `vitest run --update` writes the table again.
it('typesets with the advances of the fonts that ship', async () => {
    const advances = { NunitoSans_400Regular: await rangesOf('NunitoSans_400Regular'), NunitoSans_700Bold: await rangesOf('NunitoSans_700Bold') };
    await expect(`${JSON.stringify(advances, null, 4)}\n`).toMatchFileSnapshot('../../../../engine/src/typesetting/advances.json');
});
