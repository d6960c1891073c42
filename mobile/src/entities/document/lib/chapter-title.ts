import { i18n } from '@/shared/i18n';

import type { Chapter } from '../model/types';

export function chapterTitle(chapter: Chapter): string {
    return chapter.title || i18n.t('chapterNumber', { number: chapter.index + 1 });
}

export function chapterAt(chapters: Chapter[], page: number): Chapter | undefined {
    return chapters.find(chapter => page >= chapter.firstPage && page <= chapter.lastPage);
}
