import type { GlossaryRow } from '@facing/contract/names';

export interface GlossaryEntry extends GlossaryRow {
    id: number;
    documentId: string;
}

export interface Glossary {
    /** The most frequent first. */
    entries: GlossaryEntry[];
    /** Every form of the names that the user threw out. */
    dismissed: string[];
}
