import { type LanguageCode } from '@facing/contract';

import { changeDocument, findDocument, listBlocks } from '@/entities/document';
import { arrivalOfText, importArrival } from '@/features/import-document';

/** Imports paragraphs as a text file. */
export async function addText(paragraphs: string[], sourceLang: LanguageCode = 'de') {
    const { id } = await importArrival(arrivalOfText(paragraphs.join('\n\n')));
    await changeDocument(id, { sourceLang });
    return findDocument(id);
}

export const blocksOf = document => listBlocks(document.id, { firstPage: 0, lastPage: document.pageCount });

export async function until(condition: () => unknown) {
    while (!(await condition())) await new Promise(resolve => setTimeout(resolve, 5));
}
