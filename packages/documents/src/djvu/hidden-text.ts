import type { Box } from '@facing/engine/page';

import { ByteReader, damaged, textOf } from './bytes';
import { inflateBzz } from './bzz';
import { type Chunk, chunksNamed } from './container';

enum ZoneType {
    Page = 1,
    Column,
    Region,
    Paragraph,
    Line,
    Word,
    Character,
}

/** These follow the zone before them downwards; the others follow it to the right. */
const STACKED = [ZoneType.Page, ZoneType.Paragraph, ZoneType.Line];
const BIAS = 0x8000;

/** The box is in stored pixels, with `y` its bottom edge counted upwards. `start` and `end` are byte offsets in the page's text. */
interface Zone extends Box {
    type: ZoneType;
    start: number;
    end: number;
    children: Zone[];
}

export interface HiddenWord {
    /** With the separators that follow it. */
    text: string;
    box: Box;
}

/** The page's hidden words, line by line. Where the file has no zones for words, a word is its smallest zone. */
export function readHiddenText(chunks: Chunk[]): HiddenWord[][] {
    const [data] = [...chunksNamed(chunks, 'TXTz').slice(0, 1).map(inflateBzz), ...chunksNamed(chunks, 'TXTa')];
    if (!data) return [];
    const reader = new ByteReader(data);
    const text = reader.bytes(reader.uint(3));
    if (reader.remaining <= 1) return [];
    // The version.
    reader.uint(1);

    const wordOf = ({ start, end, x, y, w, h }: Zone): HiddenWord => ({ text: textOf(text.subarray(start, end)), box: { x, y, w, h } });
    const linesOf = (zone: Zone): HiddenWord[][] => {
        if (zone.type >= ZoneType.Word || zone.children.length === 0) return [[wordOf(zone)]];
        return zone.type === ZoneType.Line ? [zone.children.map(wordOf)] : zone.children.flatMap(linesOf);
    };
    return linesOf(readZone(reader, text.length));
}

function readZone(reader: ByteReader, textLength: number, parent?: Zone): Zone {
    const type: ZoneType = reader.uint(1);
    const [dx, dy, w, h, skipped] = Array.from({ length: 5 }, () => reader.uint(2) - BIAS);
    const previous = parent?.children[parent.children.length - 1];
    const start = skipped + (previous?.end ?? parent?.start ?? 0);
    const zone: Zone = { type, x: dx, y: dy, w, h, start, end: start + reader.uint(3), children: [] };
    if (type <= (parent?.type ?? 0) || type > ZoneType.Character || skipped < 0 || zone.end > textLength) throw damaged('its hidden text does not add up');

    if (previous && STACKED.includes(type)) Object.assign(zone, { x: previous.x + dx, y: previous.y - dy - h });
    else if (previous) Object.assign(zone, { x: previous.x + previous.w + dx, y: previous.y + dy });
    else if (parent) Object.assign(zone, { x: parent.x + dx, y: parent.y + parent.h - dy - h });

    for (let left = reader.uint(3); left > 0; left--) zone.children.push(readZone(reader, textLength, zone));
    return zone;
}
