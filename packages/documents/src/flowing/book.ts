import type { Reading, Span, StyledText } from '@facing/contract';
import type { BlockRole } from '@facing/engine/page';

import type { ExportJob, FileKind } from '../model';

/** A paragraph, heading, cell or picture. Each becomes one block. */
export interface Passage {
    text: string;
    role: BlockRole;
    spans?: Span[];
    readings?: Reading[];
    figure?: string;
}

export interface ChapterStart {
    title: string;
    firstPassage: number;
}

export interface Rewriting extends Pick<ExportJob, 'targetLang' | 'signal'> {
    bilingual: boolean;
    /** One for each passage; null leaves it as it is. */
    translations: (StyledText | null)[];
}

/** What a format's reader hands over, before the cut into pages. */
export interface Book {
    kind: FileKind;
    title: string | null;
    languageTag: string | null;
    passages: Passage[];
    chapters: ChapterStart[];
    resource?(key: string): Promise<Uint8Array | null>;
    coverKey?: string;
    rewrite?(rewriting: Rewriting): Promise<Uint8Array>;
}
