import type { ExportJob } from '@facing/documents/model';

/** File systems take 255 bytes, and a character can be four. */
const LONGEST_TITLE = 50;
const UNSAFE = /[\p{Cc}\p{Cf}\p{Cs}<>:"/\\|?*%#]+/gu;

/** Such as `Title (en).pdf`, or `Title (ja-en).pdf` when bilingual. */
export function fileNameOf({
    title,
    format,
    content,
    sourceLang,
    targetLang,
}: Pick<ExportJob, 'title' | 'format' | 'content' | 'sourceLang' | 'targetLang'>): string {
    const languages = { translated: [targetLang], bilingual: [sourceLang, targetLang], recognized: [sourceLang] }[content].filter(Boolean).join('-');
    const safe = [...title.replace(UNSAFE, ' ').replace(/^[\s.]+/, '')].slice(0, LONGEST_TITLE).join('');
    const stem = `${safe} ${languages && `(${languages})`}`.replace(/\s+/g, ' ').trim();
    return `${stem || content}.${format}`;
}
