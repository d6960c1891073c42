import { MARKER, stopIfCancelled } from '@facing/contract';

import { detectLanguage } from '../../detection';
import type { LocalEngine } from '../../local-engine.types';
import { cornersOf, type Size, type TextBlock } from '../../page';

export const TEST_BLOCK_TEXTS = ['おはようございます', '今日はいい天気ですね', 'また明日'];

function fixedBlock(sourceText: string, order: number, { width, height }: Size): TextBlock {
    const bbox = { x: width * (0.6 - 0.25 * order), y: height * (0.08 + 0.3 * order), w: width * 0.3, h: height * 0.2 };
    const placement = {
        frames: [bbox],
        covers: [cornersOf(bbox)],
        angle: 0,
        fontSize: width / 30,
        align: 'center' as const,
        background: '#ffffff',
        ink: '#000000',
    };
    return { bbox, vertical: true, role: 'bubble', order, sourceText, placement };
}

/** Markers stay in place, and the stretches between them are reversed. */
function reverse(marked: string): string {
    const markers = marked.match(MARKER) ?? [];
    return marked
        .split(/<\/?s\d+\/?>/)
        .map((stretch, index) => Array.from(stretch).reverse().join('') + (markers[index] ?? ''))
        .join('');
}

/** For tests and test settings: every picture has the same blocks, and a translation is its text reversed. */
export function createTestEngine(): LocalEngine {
    return {
        async recognize(picture, { signal }) {
            stopIfCancelled(signal);
            return { width: picture.width, height: picture.height, blocks: TEST_BLOCK_TEXTS.map((text, order) => fixedBlock(text, order, picture)) };
        },
        async translate(texts, _src, _dst, { signal, onResult } = {}) {
            stopIfCancelled(signal);
            const translations = texts.map(reverse);
            translations.forEach((translation, index) => onResult?.(index, translation));
            return translations;
        },
        detect: detectLanguage,
        warmUp: async () => undefined,
        release: async () => undefined,
    };
}
