import type { Span, StyledText } from '@facing/contract';

export interface Stretch {
    text: string;
    span?: Span;
}

/** A styled text from start to end. Every character appears once, even if its spans overlap or run past it. */
export function stretchesOf({ text, spans }: StyledText): Stretch[] {
    const stretches: Stretch[] = [];
    let at = 0;
    for (const span of [...spans].sort((a, b) => a.start - b.start || a.end - b.end)) {
        const start = Math.min(text.length, Math.max(at, span.start));
        if (start > at) stretches.push({ text: text.slice(at, start) });
        at = Math.min(text.length, Math.max(start, span.end));
        stretches.push({ text: text.slice(start, at), span });
    }
    if (at < text.length) stretches.push({ text: text.slice(at) });
    return stretches;
}
