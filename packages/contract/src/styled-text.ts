export type SpanStyle = 'italic' | 'bold' | 'link' | 'note' | 'other';

/** A stretch of a passage in UTF-16 offsets. Spans do not overlap; an empty one pins something that has no words, such as a footnote mark. */
export interface Span {
    /** Unique in its passage, from 1. A translation's span has the id of the source span that it stands for. */
    id: number;
    start: number;
    end: number;
    styles: SpanStyle[];
}

export interface StyledText {
    text: string;
    spans: Span[];
}
