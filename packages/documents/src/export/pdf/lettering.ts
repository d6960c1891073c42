import * as fontkit from '@cantoo/fontkit';
import type { PDFDocument, PDFFont, PDFRef } from '@cantoo/pdf-lib';
import { toRadians, turnPoint } from '@facing/engine/page';
import type { FontFace, PlainText, TypesetBlock } from '@facing/engine/typesetting';

import type { FontShelf } from '../sheets';
import { colour, numbers, path } from './operators';

/** Writes text as content operators, in a space whose y runs down. */
export interface Lettering {
    text(text: PlainText): Promise<string>;
    /** The letters as paths, which search does not find, each line ending in the operator that paints it. */
    shapes(text: PlainText, paint: string): Promise<string>;
    /** Covers, halos and text. */
    blocks(blocks: TypesetBlock[]): Promise<string>;
    /** The fonts used so far, by their resource names. */
    fonts(): Record<string, PDFRef>;
}

export function createLettering(pdf: PDFDocument, shelf: FontShelf): Lettering {
    const embedded = new Map<FontFace, { font: PDFFont; codes: Map<string, string> }>();
    pdf.registerFontkit(fontkit);

    /** A character at a time, which is fast and makes no ligatures, so that the text is as wide as it was measured. */
    async function encode(text: string, face: FontFace): Promise<string> {
        if (!embedded.has(face)) {
            const font = await pdf.embedFont((await shelf.open(face)).bytes, { subset: true, customName: `FACING+${face}` });
            embedded.set(face, { font, codes: new Map() });
        }
        const { font, codes } = embedded.get(face)!;
        let hex = '';
        for (const character of text) {
            if (!codes.has(character)) codes.set(character, font.encodeText(character).asString());
            hex += codes.get(character);
        }
        return hex;
    }

    async function text({ lines, fontSize }: PlainText): Promise<string> {
        const operators = ['BT'];
        for (const line of lines) {
            const [cos, sin] = [Math.cos(toRadians(line.angle)), Math.sin(toRadians(line.angle))];
            const start = turnPoint({ x: line.box.x, y: line.baseline }, line.angle, line.pivot);
            operators.push(`${numbers(cos, sin, sin, -cos, start.x, start.y)} Tm`);
            for (const run of await shelf.runsOf(line)) operators.push(`/${run.face} ${numbers(fontSize)} Tf <${await encode(run.text, run.face)}> Tj`);
        }
        return [...operators, 'ET'].join('\n');
    }

    async function shapes({ lines, fontSize }: PlainText, paint: string): Promise<string> {
        const operators: string[] = [];
        for (const line of lines) operators.push(...(await shelf.lettersOf(line, fontSize)).flat().map(path), paint);
        return operators.join('\n');
    }

    async function blocks(set: TypesetBlock[]): Promise<string> {
        const operators = set.flatMap(block => block.covers.map(cover => `${colour(block.background)} ${path(cover)} f`));
        for (const block of set) if (block.halo > 0) operators.push(`${colour(block.background)} ${numbers(block.halo * 2)} w 1 j`, await shapes(block, 'B'));
        for (const block of set) operators.push(colour(block.ink), await text(block));
        return operators.join('\n');
    }

    return { text, shapes, blocks, fonts: () => Object.fromEntries([...embedded].map(([face, { font }]) => [face, font.ref])) };
}
