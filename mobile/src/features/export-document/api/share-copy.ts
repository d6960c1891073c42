import { Fault, stopIfCancelled } from '@facing/contract';
import { EXPORT_MEDIA_TYPES } from '@facing/documents/export/formats';
import type { ExportJob } from '@facing/documents/model';

import { desk, files } from '@/shared/device';
import { handOff } from '@/shared/hand-off';
import { i18n } from '@/shared/i18n';

import { type LibraryDocument, readAhead, storedFileOf } from '@/entities/document';
import { allows, allowsExport, currentTier } from '@/entities/entitlement';

import { fileNameOf } from '../lib/file-name';

type CopyRequest = Pick<ExportJob, 'format' | 'content' | 'signal' | 'onProgress'>;

/** Writes a copy and hands it over. It stays in the document's folder until the next one, since the receiving app may read it later. */
export async function shareCopy(document: LibraryDocument, request: CopyRequest): Promise<void> {
    const { id, title, sourceLang, targetLang, layout, filePath } = document;
    const tier = currentTier();
    if (!allowsExport(tier, layout, request.format, request.content)) throw new Fault('TIER_REQUIRED', 'This export needs another plan.');

    const page = readAhead(id);
    const job = { ...request, title, sourceLang, targetLang, page, watermark: allows(tier, 'no-watermark') ? undefined : i18n.t('export:watermark') };
    const folder = `${filePath}/export`;
    const name = fileNameOf(job);
    await files.remove(folder);
    await desk.writeCopy(await storedFileOf(document), job, `${folder}/${name}`);
    stopIfCancelled(request.signal);
    await handOff({ uri: await files.uri(`${folder}/${name}`), name, mimeType: EXPORT_MEDIA_TYPES[request.format] });
}
