import { useMemo } from 'react';
import { loadAsync } from 'expo-font';
import type { LanguageCode } from '@facing/contract';
import { carryOver, CJK_FACES, type FontFace, type TypesetBlock, typesetPage } from '@facing/engine/typesetting';
import { useQuery } from '@tanstack/react-query';

import { FONT_ASSETS } from '@/shared/device';

import { type LibraryDocument, type Page, usePage } from '@/entities/document';

const NO_PAGE = -1;
const WIDE_FACES: Partial<Record<LanguageCode, FontFace>> = CJK_FACES;

/** A page is a new object whenever its text changes, which a change of language also does. */
const typeset = new WeakMap<Page, TypesetBlock[]>();

function typesetOnce(page: Page, sourceLang: string | null, targetLang: string): TypesetBlock[] {
    if (!typeset.has(page)) typeset.set(page, typesetPage(page, { sourceLang, targetLang }));
    return typeset.get(page)!;
}

/** A page's own translations, and on a strip those that run over from the slice above. */
export function useLettering(
    { id, strip, sourceLang, targetLang }: LibraryDocument,
    index: number,
    width: number,
): { own: TypesetBlock[]; carried: TypesetBlock[] } {
    const page = usePage(id, index);
    const above = usePage(id, strip ? index - 1 : NO_PAGE);
    return useMemo(
        () => ({
            own: page ? typesetOnce(page, sourceLang, targetLang) : [],
            carried: above?.read ? carryOver(typesetOnce(above, sourceLang, targetLang), above.height, width / above.width) : [],
        }),
        [page, above, sourceLang, targetLang, width],
    );
}

/** Loads the target language's Noto Sans, which is megabytes. Until then, and for stray characters of other scripts, the system's font stands in. */
export function useWideFace(language: LanguageCode): boolean {
    const face = WIDE_FACES[language];
    const load = (wanted: FontFace): Promise<true> => loadAsync(wanted, FONT_ASSETS[wanted]).then(() => true);
    return useQuery({ queryKey: ['face', face], queryFn: () => load(face!), enabled: face !== undefined, gcTime: Infinity }).isSuccess;
}
