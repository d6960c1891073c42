import type { SpanStyle, StyledText } from '@facing/contract';

const FOOTNOTE_MARK = '*';

export interface Run {
    text: string;
    styles: SpanStyle[];
}

/** A passage cut into stretches of one style each. */
export function runsOf({ text, spans }: StyledText): Run[] {
    const runs: Run[] = [];
    let at = 0;
    for (const { start, end, styles } of [...spans].sort((a, b) => a.start - b.start || a.end - b.end)) {
        runs.push({ text: text.slice(at, start), styles: [] }, { text: text.slice(start, end) || (styles.includes('note') ? FOOTNOTE_MARK : ''), styles });
        at = end;
    }
    return [...runs, { text: text.slice(at), styles: [] }].filter(run => run.text !== '');
}
