import type { LanguageCode } from '@facing/contract';
import { type DocumentHost, openDocument, sourceOf } from '@facing/documents';
import { exportDocument } from '@facing/documents/export';
import type { TranslatedBlock } from '@facing/engine/page';
import { nodeFonts } from '@facing/node-host/fonts';

const SIZE = { width: 900, height: 300 };
const FRAME = { x: 50, y: 100, w: 800, h: 100 };

/** A PNG of one line of text, set by the app's own exporter in its own fonts. */
export async function samplePicture(text: string, language: LanguageCode, host: DocumentHost): Promise<Uint8Array> {
    const blank = await host.imaging.encode({ ...SIZE, data: new Uint8Array(SIZE.width * SIZE.height * 4).fill(255) }, 'png');
    const opened = await openDocument({ sources: [sourceOf(blank)] }, host);
    const placement = { frames: [FRAME], covers: [], angle: 0, fontSize: 40, align: 'center' as const, background: '#ffffff', ink: '#000000' };
    const block: TranslatedBlock = { bbox: FRAME, vertical: false, role: 'caption', order: 0, sourceText: 'sample', translatedText: text, placement };
    const job = { title: '', sourceLang: language, targetLang: language, page: async () => ({ ...SIZE, blocks: [block] }) };
    return exportDocument(opened, { ...job, format: 'png', content: 'translated' }, { imaging: host.imaging, fonts: nodeFonts }).finally(() => opened.close());
}
