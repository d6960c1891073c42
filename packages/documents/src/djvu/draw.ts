import { Fault } from '@facing/contract';
import type { ByteSource, Pixels } from '@facing/engine/ports';

import { damaged, textOf } from './bytes';
import { composePage } from './compose';
import { type Chunk, chunksNamed, type Component, readChunks } from './container';
import { readDictionary, readMask } from './jb2';
import type { Shape } from './jb2-shapes';
import { type JpegDecoder, readLayer, readStampColours } from './layers';
import type { PageInfo } from './page-info';

const MAX_INCLUDES = 32;

export function createPageDrawer(source: ByteSource, components: Component[], decodeJpeg: JpegDecoder): (info: PageInfo, chunks: Chunk[]) => Promise<Pixels> {
    const byId = new Map(components.map(component => [component.names[0], component]));
    // Neighbouring pages share a dictionary, so the last one is kept.
    let last: { id: string; shapes: Shape[] } | undefined;

    async function dictionaryOf(chunks: Chunk[], visited: Set<string>): Promise<Shape[]> {
        let inherited: Shape[] = [];
        for (const id of chunksNamed(chunks, 'INCL').map(name => textOf(name).trim())) {
            const component = byId.get(id);
            if (!component || visited.has(id) || inherited.length > 0) continue;
            if (visited.add(id).size > MAX_INCLUDES) throw damaged('a page includes too many files');
            inherited = last?.id === id ? last.shapes : await dictionaryOf(await readChunks(source, component), visited);
            if (inherited.length > 0) last = { id, shapes: inherited };
        }
        const [own] = chunksNamed(chunks, 'Djbz');
        return own ? readDictionary(own, inherited) : inherited;
    }

    return async (info, chunks) => {
        if (chunks.some(({ id }) => ['Smmr', 'BG2k', 'FG2k'].includes(id))) {
            throw new Fault('FILE_UNSUPPORTED', 'This DjVu page uses fax or JPEG 2000 coding, which is not supported.');
        }
        const [[mask], [colours]] = [chunksNamed(chunks, 'Sjbz'), chunksNamed(chunks, 'FGbz')];
        return composePage(info, {
            stamps: mask ? readMask(mask, await dictionaryOf(chunks, new Set()), info) : [],
            stampColours: colours ? readStampColours(colours) : [],
            background: await readLayer(chunks, 'BG', info, decodeJpeg),
            foreground: await readLayer(chunks, 'FG', info, decodeJpeg),
        });
    };
}
