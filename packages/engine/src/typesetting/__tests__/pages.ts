import { type Box, cornersOf, type PageContent, type Placement, type TranslatedBlock } from '../../page';

export const TO_ENGLISH = { sourceLang: 'ja', targetLang: 'en' };

/** A block whose lettering fills its frame. */
export function blockIn(frame: Box, translatedText: string | null, placement: Partial<Placement> = {}, rest: Partial<TranslatedBlock> = {}): TranslatedBlock {
    return {
        bbox: frame,
        vertical: false,
        role: 'paragraph',
        order: 0,
        sourceText: 'Quelltext',
        translatedText,
        placement: { frames: [frame], covers: [cornersOf(frame)], angle: 0, fontSize: 20, align: 'start', background: '#ffffff', ink: '#000000', ...placement },
        ...rest,
    };
}

export function balloonIn(frame: Box, translatedText: string | null, placement: Partial<Placement> = {}): TranslatedBlock {
    return blockIn(frame, translatedText, { align: 'center', ...placement }, { role: 'bubble', vertical: true, sourceText: 'もとのことば' });
}

export function pageOf(blocks: TranslatedBlock[], obstacles?: Box[]): PageContent<TranslatedBlock> {
    return { width: 1000, height: 1400, blocks: blocks.map((block, order) => ({ ...block, order })), obstacles };
}
