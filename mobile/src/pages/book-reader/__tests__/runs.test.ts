import fc from 'fast-check';

import { runsOf } from '../lib/runs';

it('keeps every character once, in order, under its own style', () => {
    const stretch = fc.record({ text: fc.string({ minLength: 1 }), styles: fc.subarray(['italic', 'bold', 'link']) });
    fc.assert(
        fc.property(fc.array(stretch), stretches => {
            let text = '';
            const spans = stretches
                .map(({ styles, ...stretch }, at) => ({ id: at + 1, start: text.length, end: (text += stretch.text).length, styles }))
                .filter(span => span.styles.length > 0);
            const letters = runs => runs.flatMap(run => [...run.text].map(letter => `${letter}${run.styles}`));
            expect(letters(runsOf({ text, spans: spans.reverse() }))).toEqual(letters(stretches));
        }),
    );
});

it('shows a mark for a footnote that has no text of its own', () => {
    expect(runsOf({ text: 'ab', spans: [{ id: 1, start: 1, end: 1, styles: ['note'] }] }).map(run => run.text)).toEqual(['a', '*', 'b']);
});
