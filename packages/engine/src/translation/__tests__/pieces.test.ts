import { countWords, keepsMarkers, stripMarkers } from '@facing/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { cutIntoPieces, joinPieces } from '../pieces';

const words = count => 'word '.repeat(count).trim();
const textsOf = text => cutIntoPieces(text).map(piece => piece.text);

describe('cutting a text into pieces', () => {
    it('keeps a short block whole', () => expect(textsOf('Stop. Who goes there?')).toEqual(['Stop. Who goes there?']));

    it('cuts a long one at sentence ends, and not after a title or an initial', () => {
        const sentences = [`The ${words(25)} of Dr. J. Doe ${words(8)}.`, `"Why ${words(25)}?" she said.`];
        expect(textsOf(sentences.join(' '))).toEqual(sentences);
        const japanese = [`「${'あれは'.repeat(18)}！」と言った。`, `${'これも'.repeat(18)}。`];
        expect(textsOf(japanese.join(''))).toEqual(japanese);
    });

    it('keeps the markers around a whole piece from the model', () => {
        expect(cutIntoPieces('<s1>Chapter one</s1><s2/>')).toEqual([{ text: 'Chapter one', opening: '<s1>', closing: '</s1><s2/>', breaks: '' }]);
    });

    it('loses no character or marker, and bounds every piece', () => {
        const run = fc.array(fc.constantFrom('Word ', 'end. ', '猫'.repeat(90), '。', ', ', '\n', '😀'.repeat(150), words(30)), { maxLength: 12 });
        const marked = fc
            .array(fc.tuple(run, fc.boolean()), { maxLength: 5 })
            .map(runs => runs.map(([parts, styled], at) => (styled ? `<s${at}>x${parts.join('')}x</s${at}>` : parts.join(''))).join(''));
        fc.assert(
            fc.property(marked, text => {
                const pieces = cutIntoPieces(text);
                const joined = joinPieces(pieces, textsOf(text), ' ');
                expect(joined.replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
                expect(keepsMarkers(joined, text)).toBe(true);
                for (const piece of pieces) {
                    expect(countWords(stripMarkers(piece.text))).toBeLessThanOrEqual(100);
                    expect(piece.text.isWellFormed()).toBe(true);
                }
            }),
        );
    });
});
