import type { LanguageCode } from '@facing/contract';

import { markedText, type Page, setTranslation } from './reading';
import type { Workbench } from './workbench';

/** Reading stays this many passages ahead of the translator, so that its sequences are never idle at a page's end. */
const PASSAGES_AHEAD = 36;

export interface LocalTranslation {
    translate(page: Page, src: LanguageCode): Promise<void>;
    /** Resolves when the translator is about to run out of work. */
    hasRoom(): Promise<void>;
}

export function createLocalTranslation({ engine }: Workbench, dst: LanguageCode): LocalTranslation {
    let unanswered = 0;
    let wake = (): void => undefined;

    return {
        async translate({ blocks }, src) {
            let left = blocks.length;
            const settle = (count: number): void => {
                left -= count;
                unanswered -= count;
                wake();
            };
            const onResult = (index: number, answer: string | null): void => {
                setTranslation(blocks[index], answer);
                settle(1);
            };
            unanswered += left;
            await engine.translate(blocks.map(markedText), src, dst, { onResult }).finally(() => settle(left));
        },
        async hasRoom() {
            while (unanswered >= PASSAGES_AHEAD) await new Promise<void>(resolve => (wake = resolve));
        },
    };
}
