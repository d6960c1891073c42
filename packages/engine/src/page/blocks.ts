import type { Reading, Span } from '@facing/contract';

export interface Point {
    x: number;
    y: number;
}

export interface Size {
    width: number;
    height: number;
}

export interface Box {
    x: number;
    y: number;
    w: number;
    h: number;
}

export type BlockRole = 'paragraph' | 'column' | 'bubble' | 'caption' | 'heading';

/** What is needed to set a translation in place of a block. Lengths are in the page's pixels; colours are `#rrggbb`. */
export interface Placement {
    /** Where the translation goes: a balloon's free interior, or the block's own area. Text that runs on into another column has several. */
    frames: Box[];
    /** A balloon's whole free interior, as slabs from top to bottom. */
    balloon?: Box[];
    /** Polygons over the source lettering and its furigana, to be filled with `background`. */
    covers: Point[][];
    /** Degrees clockwise by which the frames and their text turn about each frame's centre. */
    angle: number;
    fontSize: number;
    align: 'center' | 'start';
    background: string;
    ink: string;
}

/** A passage as a file or the recognizer gives it. */
export interface TextBlock {
    /** Encloses the source text in the upright page. All zero in a book. */
    bbox: Box;
    vertical: boolean;
    role: BlockRole;
    order: number;
    sourceText: string;
    /** On pictures and fixed pages. */
    placement?: Placement;
    spans?: Span[];
    readings?: Reading[];
    /** In a book: a picture that stands here, by the key that the document's `resource` takes. Such a block may have no text. */
    figure?: string;
}

export interface TranslatedBlock extends TextBlock {
    translatedText: string | null;
    translatedSpans?: Span[];
}

/** Width and height are 0 in a book. */
export interface PageContent<Block extends TextBlock = TextBlock> extends Size {
    blocks: Block[];
    /** Parts that a translation must never cover, such as formulas and figures. */
    obstacles?: Box[];
}
