import { type Box, centreOf, turnPoint, unionOf } from '../../page';
import type { Picture, Region } from '../../ports';
import { lineBox } from '../frames';
import { clamp } from '../numbers';
import { cellsOf } from './cells';
import { markAt } from './column-marks';
import { paste } from './paste';
import type { TextLine } from './read-line';

// In ems.
const TALLEST_LETTER = 1;
const LETTER_MARGIN = 0.07;
const LETTER_WIDTH = 1.04;
const TURNED_MARK = /^[…ー、。「」（）]+$/;
/** Set upright, it reads as a straight dash. */
const WAVE_DASH = /[〜～~]/;

/** It is straight, and its ink was told from its ground. */
export const mayStandUpright = ({ strokes, bend, text }: TextLine): boolean => strokes.length > 1 && !bend && !WAVE_DASH.test(text);

/** Gathers cells into letters. Dots, dashes, stops and brackets are left out, as their ink tells what they are. */
function lettersOf({ region, strokes, glyphs, em }: TextLine): Box[] {
    const cells = cellsOf(strokes, lineBox(region, region.angle), em);
    const letters: Box[] = [];
    let open = false;
    for (let index = 0; index < cells.length;) {
        const marked = markAt(cells.slice(index))?.cells ?? [cells[index]];
        const span = unionOf(marked);
        if (glyphs.some(({ char, at }) => TURNED_MARK.test(char) && Math.abs(at / em - centreOf(span).x) < 0.01)) {
            index += marked.length;
            open = false;
            continue;
        }
        const joined = open && unionOf([letters[letters.length - 1], cells[index]]);
        if (joined && joined.w < TALLEST_LETTER) letters[letters.length - 1] = joined;
        else letters.push(cells[index]);
        open = true;
        index++;
    }
    return letters;
}

/** The picture as it would be if each letter of this column stood upright along it. Lying on its side, こ reads as リ. It serves the column's own strip only. */
export function withUprightLetters(picture: Picture, column: TextLine): Picture {
    const { em, background } = column;
    const { angle } = column.region;
    const line = lineBox(column.region, angle);
    const letters = lettersOf(column);
    return {
        ...picture,
        async sample(region, { width, height }) {
            const strip = { width, height, data: new Uint8Array(width * height * 4) };
            new Uint32Array(strip.data.buffer).fill(new Uint32Array(Uint8Array.of(...background, 255).buffer)[0]);
            const along = lineBox(region, angle);
            const pieceWidth = Math.min(width, Math.round((LETTER_WIDTH * em * width) / along.w));
            for (const letter of letters) {
                const middle = centreOf(letter).x * em;
                const tall = (letter.w + 2 * LETTER_MARGIN) * em;
                const square: Region = {
                    centre: turnPoint({ x: middle, y: centreOf(line).y }, angle),
                    width: LETTER_WIDTH * em,
                    height: tall,
                    angle: angle - 90,
                };
                const piece = await picture.sample(square, { width: pieceWidth, height: Math.min(height, Math.ceil((tall * height) / along.h)) });
                const left = Math.round(((middle - along.x) * width) / along.w - pieceWidth / 2);
                paste(strip, piece, clamp(left, 0, width - pieceWidth), (height - piece.height) >> 1);
            }
            return strip;
        },
    };
}
