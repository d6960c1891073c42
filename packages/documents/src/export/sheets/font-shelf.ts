import { create, type Font, type PathCommand } from '@cantoo/fontkit';
import { type Point, turnPoint } from '@facing/engine/page';
import { CJK_FACES, type FontFace, type Fonts, type TextRun, type TypesetLine } from '@facing/engine/typesetting';

const CURVE_STEPS = 4;
const MISSING_GLYPH = 0;

export interface OpenFace {
    bytes: Uint8Array;
    font: Font;
}

/** The fonts of one export, each opened when it is first needed. */
export interface FontShelf {
    open(face: FontFace): Promise<OpenFace>;
    /** A line's runs, with each character that its font lacks moved to one that has it. */
    runsOf(line: TypesetLine): Promise<TextRun[]>;
    /** The contours of each of a line's letters, on the page. */
    lettersOf(line: TypesetLine, fontSize: number): Promise<Point[][][]>;
}

/** TrueType outlines have only straight and quadratic segments. */
function flatten(commands: PathCommand[]): Point[][] {
    const contours: Point[][] = [];
    for (const { command, args } of commands) {
        if (command === 'moveTo') contours.push([]);
        const contour = contours[contours.length - 1];
        if (command === 'moveTo' || command === 'lineTo') contour.push({ x: args[0], y: args[1] });
        if (command !== 'quadraticCurveTo') continue;
        const start = contour[contour.length - 1];
        for (let step = 1; step <= CURVE_STEPS; step++) {
            const t = step / CURVE_STEPS;
            const along = (from: number, control: number, to: number): number => (1 - t) ** 2 * from + 2 * t * (1 - t) * control + t ** 2 * to;
            contour.push({ x: along(start.x, args[0], args[2]), y: along(start.y, args[1], args[3]) });
        }
    }
    return contours;
}

export function createFontShelf(fonts: Fonts): FontShelf {
    const faces = new Map<FontFace, OpenFace>();
    const homes = new Map<string, FontFace>();

    async function open(face: FontFace): Promise<OpenFace> {
        if (!faces.has(face)) {
            const bytes = await fonts.read(face);
            faces.set(face, { bytes, font: create(bytes) as Font });
        }
        return faces.get(face)!;
    }

    async function findHome(character: string, wanted: FontFace): Promise<FontFace> {
        for (const face of [wanted, ...Object.values(CJK_FACES)]) if ((await open(face)).font.hasGlyphForCodePoint(character.codePointAt(0)!)) return face;
        return wanted;
    }

    async function runsOf(line: TypesetLine): Promise<TextRun[]> {
        const runs: TextRun[] = [];
        for (const run of line.runs) {
            for (const character of run.text) {
                const key = run.face + character;
                if (!homes.has(key)) homes.set(key, await findHome(character, run.face));
                const face = homes.get(key)!;
                if (runs[runs.length - 1]?.face === face) runs[runs.length - 1].text += character;
                else runs.push({ text: character, face });
            }
        }
        return runs;
    }

    async function lettersOf(line: TypesetLine, fontSize: number): Promise<Point[][][]> {
        const letters: Point[][][] = [];
        let pen = line.box.x;
        for (const { text, face } of await runsOf(line)) {
            const { font } = await open(face);
            const scale = fontSize / font.unitsPerEm;
            const place = ({ x, y }: Point): Point => turnPoint({ x: pen + x * scale, y: line.baseline - y * scale }, line.angle, line.pivot);
            for (const character of text) {
                const glyph = font.glyphForCodePoint(character.codePointAt(0)!) ?? font.getGlyph(MISSING_GLYPH)!;
                letters.push(flatten(glyph.path.commands).map(contour => contour.map(place)));
                pen += glyph.advanceWidth * scale;
            }
        }
        return letters.filter(contours => contours.length > 0);
    }

    return { open, runsOf, lettersOf };
}
