import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { dropStrayMarkers, fromMarked, keepsMarkers, toMarked } from '../markers';

const stretch = fc.array(fc.constantFrom('a', ' ', '猫', '<s1>', '</s1>', '<s2/>', '<\u2060s1>', '<b>', '&'), { maxLength: 4 }).map(parts => parts.join(''));

const styledText = fc.array(fc.tuple(stretch, fc.option(fc.constantFrom('italic', 'link', 'note'))), { maxLength: 6 }).map(runs => {
    let text = '';
    const spans = [];
    for (const [words, style] of runs) {
        if (style) spans.push({ id: spans.length + 1, start: text.length, end: text.length + words.length, styles: [style] });
        text += words;
    }
    return { text, spans };
});

const source = {
    text: 'See the map for more.',
    spans: [
        { id: 1, start: 0, end: 3, styles: ['bold'] },
        { id: 2, start: 8, end: 11, styles: ['link'] },
        { id: 3, start: 21, end: 21, styles: ['note'] },
    ],
};

describe('span markers', () => {
    it('come back as they went, whatever the text holds', () => {
        fc.assert(fc.property(styledText, styled => void expect(fromMarked(toMarked(styled), styled)).toEqual(styled)));
    });

    it('give spans that lie in order inside the text, whatever the answer is', () => {
        fc.assert(
            fc.property(styledText, stretch, stretch, (styled, ...answer) => {
                const { text, spans } = fromMarked(answer.join(''), styled);
                const edges = [0, ...spans.flatMap(span => [span.start, span.end]), text.length];
                expect(edges).toEqual(edges.toSorted((a, b) => a - b));
            }),
        );
    });

    it('follow words that change places', () => {
        expect(toMarked(source)).toBe('<s1>See</s1> the <s2>map</s2> for more.<s3/>');
        expect(fromMarked('<s2>地図</s2>を<s1>見よ</s1>。<s3/>', source)).toEqual({
            text: '地図を見よ。',
            spans: [
                { id: 2, start: 0, end: 2, styles: ['link'] },
                { id: 1, start: 3, end: 5, styles: ['bold'] },
                { id: 3, start: 6, end: 6, styles: ['note'] },
            ],
        });
    });

    it.each(['Karte.', '<s1>Karte.', '<s1><s2>Karte</s2></s1>.<s3/>', '<s1>K</s1><s1>a</s1><s2>rte</s2>.<s3/>', '<s1></s1><s2>Karte</s2>.<s3/>'])(
        'keep links and notes at the end of %s',
        answer => {
            expect(keepsMarkers(answer, toMarked(source))).toBe(false);
            expect(fromMarked(answer, source)).toEqual({
                text: 'Karte. map',
                spans: [
                    { id: 2, start: 7, end: 10, styles: ['link'] },
                    { id: 3, start: 10, end: 10, styles: ['note'] },
                ],
            });
        },
    );

    it('fall back to the style of most of the passage', () => {
        const mostlyItalic = { text: 'It was all a dream.', spans: [{ id: 1, start: 3, end: 19, styles: ['italic'] }] };
        expect(fromMarked('Ein Traum.', mostlyItalic).spans).toEqual([{ id: 1, start: 0, end: 10, styles: ['italic'] }]);
    });

    it('leave a look-alike as text even when the model drops its escape', () => {
        const manual = { text: 'Type <s1> now', spans: [{ id: 1, start: 10, end: 13, styles: ['bold'] }] };
        const answer = dropStrayMarkers('Tippe <s2>jetzt</s2> <s1><s7>', toMarked(manual));
        expect(fromMarked(answer, manual)).toEqual({ text: 'Tippe jetzt <s1>', spans: [{ id: 1, start: 6, end: 11, styles: ['bold'] }] });
    });
});
