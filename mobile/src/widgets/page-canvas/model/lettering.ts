import { useMemo } from 'react';
import { loadAsync } from 'expo-font';
import type { LanguageCode } from '@facing/contract';
import type { Size } from '@facing/engine/page';
import { carryOver, CJK_FACES, type FontFace, type Languages, type TypesetBlock, typesetPage, type TypesetSlice } from '@facing/engine/typesetting';
import { useQuery } from '@tanstack/react-query';

import { FONT_ASSETS } from '@/shared/device';

import { type LibraryDocument, type Page, usePage } from '@/entities/document';

const NO_PAGE = -1;
const WIDE_FACES: Partial<Record<LanguageCode, FontFace>> = CJK_FACES;

/** A page is a new object whenever its text changes, which a change of language also does. */
const slices = new WeakMap<Page, TypesetSlice>();

function typesetOnce(page: Page | null | undefined, languages: Languages): TypesetSlice | null {
    if (!page?.read) return null;
    if (!slices.has(page)) slices.set(page, { width: page.width, height: page.height, set: typesetPage(page, languages) });
    return slices.get(page)!;
}

/** A page's own translations, and on a strip those that run over from the slices beside it. */
export function useLettering(
    { id, strip, sourceLang, targetLang }: LibraryDocument,
    index: number,
    size: Size,
): { own: TypesetBlock[]; carried: TypesetBlock[] } {
    const page = usePage(id, index);
    const above = usePage(id, strip ? index - 1 : NO_PAGE);
    const below = usePage(id, strip ? index + 1 : NO_PAGE);
    return useMemo(() => {
        const languages = { sourceLang, targetLang };
        return { own: typesetOnce(page, languages)?.set ?? [], carried: carryOver(size, typesetOnce(above, languages), typesetOnce(below, languages)) };
    }, [page, above, below, sourceLang, targetLang, size]);
}

/** Loads the target language's Noto Sans, which is megabytes. Until then, and for stray characters of other scripts, the system's font stands in. */
export function useWideFace(language: LanguageCode): boolean {
    const face = WIDE_FACES[language];
    const load = (wanted: FontFace): Promise<true> => loadAsync(wanted, FONT_ASSETS[wanted]).then(() => true);
    return useQuery({ queryKey: ['face', face], queryFn: () => load(face!), enabled: face !== undefined, gcTime: Infinity }).isSuccess;
}
