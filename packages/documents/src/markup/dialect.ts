import type { Reading, SpanStyle } from '@facing/contract';
import type { BlockRole } from '@facing/engine/page';

import type { XmlElement, XmlNode } from '../xml';

export type ElementKind =
    /** Holds passages or other blocks. */
    | 'block'
    /** Gives a look to the text inside. */
    | 'wrapper'
    /** A wrapper that text cannot stand without, and that holds one piece: Office's runs. */
    | 'run'
    /** Its content counts, and it is itself left out of a translation. */
    | 'transparent'
    /** Describes its parent, and goes wherever the parent goes. */
    | 'properties'
    | 'text'
    | 'ruby'
    /** A footnote's mark. */
    | 'note'
    /** Seen but not read, such as a picture or a formula. It keeps its place in the sentence. */
    | 'object'
    /** Not seen, such as a bookmark. It stays with its passage. */
    | 'anchor'
    | 'ignored';

export interface Look {
    /** Equal for wrappers that look the same. */
    key: string;
    styles: SpanStyle[];
    /** A link or a field: one thing, whatever looks it has inside. */
    isUnit?: boolean;
}

export interface Ruby {
    base: XmlNode[];
    readings: Reading[];
}

/** What the shared inline logic needs to know of one XML format. */
export interface Dialect {
    /** Text stands directly in elements, and runs of white space count as one space. Otherwise it is only in `text` elements. */
    mixedContent: boolean;
    kindOf(element: XmlElement): ElementKind;
    /** Null when the wrapper changes nothing that a reader sees. */
    lookOf(wrapper: XmlElement): Look | null;
    /** Of a `text` element: a line break is "\n", and a tab "\t". */
    textOf(element: XmlElement): string;
    rubyOf?(element: XmlElement): Ruby;
    roleOf(container: XmlElement, ancestors: XmlElement[]): BlockRole;
    /** Resource keys of the pictures in an object. */
    figuresIn(object: XmlElement): string[];
    /** Called for each note, object and anchor once its passage is listed, so that text boxes and notes can follow it. */
    follow?(pin: XmlElement): void;

    /** Nodes for one line's text, a "\t" or a "\n". */
    write(text: string): XmlNode[];
    /** Line breaks stand between runs, not in them. */
    breaksOutsideRuns?: boolean;
    /** Readies a copy of a wrapper, paragraph or pin to hold or accompany a translation. */
    adopt(copy: XmlElement, language: string): void;
    /** Whether a pin may appear a second time, beside the translation. */
    repeats(pin: XmlElement): boolean;
    /** A wrapper that is left out of a translation beside its source, such as a field that would count twice. */
    staysSingle?(wrapper: XmlElement): boolean;
    /** A pin that must come after the translation too. */
    endsPage?(pin: XmlElement): boolean;
    /** Whether a bilingual copy gives this paragraph a twin. If not, the translation follows inside it. */
    hasTwin(container: XmlElement, ancestors: XmlElement[]): boolean;
    /** Puts a translation after its source inside one paragraph. */
    appended(translation: XmlNode[], container: XmlElement, language: string): XmlNode[];
}
