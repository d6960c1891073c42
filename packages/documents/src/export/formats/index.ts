import type { ExportContent, ExportFormat, FileKind } from '../../model';

const FORMATS: Record<FileKind, ExportFormat[]> = {
    image: ['pdf', 'png'],
    comic: ['pdf'],
    pdf: ['pdf', 'txt', 'md'],
    djvu: ['pdf', 'txt', 'md'],
    epub: ['epub', 'txt'],
    fb2: ['fb2', 'epub', 'txt'],
    txt: ['txt', 'epub'],
    docx: ['docx', 'epub', 'txt'],
    pptx: ['pptx', 'epub', 'txt'],
};
const BOOK_FORMATS: ExportFormat[] = ['epub', 'fb2', 'docx', 'pptx'];

export const EXPORT_MEDIA_TYPES: Record<ExportFormat, string> = {
    pdf: 'application/pdf',
    png: 'image/png',
    epub: 'application/epub+zip',
    fb2: 'application/x-fictionbook+xml',
    docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    pptx: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
    txt: 'text/plain',
    md: 'text/markdown',
};

/** What a kind of document can be written as, the most natural first. Tiers are the app's business. */
export function exportFormats(kind: FileKind): ExportFormat[] {
    return FORMATS[kind];
}

/** A book's own text in a book format would be the file that the user already has. */
export function exportContents(format: ExportFormat): ExportContent[] {
    return BOOK_FORMATS.includes(format) ? ['translated', 'bilingual'] : ['translated', 'bilingual', 'recognized'];
}
