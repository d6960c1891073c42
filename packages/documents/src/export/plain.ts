import type { SpanStyle } from '@facing/contract';

import { oneLine, stretchesOf } from '../flowing';
import type { ExportedBlock, Rendering } from './passages';

/** Would end the file, or move the cursor, in some editors. */
const CONTROLS = /[^\P{Cc}\t\n]/gu;
const INLINE_SYNTAX = /[\\`*_[\]<>&|~#$^@!{}]/g;
const OPENING_MARK = /^[-+=:(%]/gm;
const LIST_NUMBER = /^(\w{1,9})([.)])(?=\s|$)/gm;
const EMPHASIS: [SpanStyle, string][] = [
    ['bold', '**'],
    ['italic', '*'],
];

function fileOf(paragraphs: string[]): Uint8Array {
    return new TextEncoder().encode(`${paragraphs.join('\n\n').replace(CONTROLS, '')}\n`);
}

/** Paragraphs are a blank line apart; a translation stands right under its source. */
export function writeTxt(pages: ExportedBlock[][]): Uint8Array {
    const paragraphs = pages.flat().map(block => block.renderings.map(rendering => rendering.text).join('\n'));
    return fileOf(paragraphs.filter(Boolean));
}

/** In bilingual text the translations are block quotes. */
export function writeMarkdown(pages: ExportedBlock[][]): Uint8Array {
    return fileOf(
        pages.flat().flatMap(({ role, renderings }) =>
            renderings.map((rendering, position) => {
                if (role === 'heading') return `## ${escapeInline(oneLine(rendering.text))}`;
                return position === 0 ? markdownOf(rendering) : markdownOf(rendering).replace(/^/gm, '> ');
            }),
        ),
    );
}

function markdownOf(rendering: Rendering): string {
    const stretches = stretchesOf(rendering).map(({ text, span }) => {
        const mark = EMPHASIS.flatMap(([style, syntax]) => (span?.styles.includes(style) ? syntax : [])).join('');
        return escapeInline(text).replace(/\S(?:.*\S)?/g, words => mark + words + mark);
    });
    const lines = stretches
        .join('')
        .split(/[\r\n]/)
        .map(line => line.trim());
    return lines.filter(Boolean).join('  \n').replace(OPENING_MARK, '\\$&').replace(LIST_NUMBER, '$1\\$2');
}

function escapeInline(text: string): string {
    return text.replace(INLINE_SYNTAX, '\\$&');
}
