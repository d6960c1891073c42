import { type Box, type PageContent, sharedArea, type TextBlock } from '@facing/engine/page';
import type { Imaging, Picture } from '@facing/engine/ports';

import type { FixedDocument } from '../model';
import type { Recognize } from './read-page';
import { isBlank, sampleRows, shadesOf } from './rows';
import { type Band, bandFrom, stackBands, wholeBand } from './strip-window';

/** Lengths are shares of the strip's width. The reach holds the far half of a tall balloon. */
const REACH = 0.6;
/** Wider than the gap between two lines of text. */
const EDGE = 0.06;
/** How far two readings may disagree on a block's centre. */
const DOUBT = 0.03;
const EDGE_SAMPLE = { width: 256, height: 12 };
const NO_BAND: Band = { rows: new Uint8Array(), height: 0 };

const middleOf = ({ bbox }: TextBlock): number => bbox.y + bbox.h / 2;

/** Reads a slice together with its neighbours' edges, and keeps the blocks whose centres it holds. */
export async function readSlice(strip: FixedDocument, index: number, slice: Picture, imaging: Imaging, recognize: Recognize): Promise<PageContent> {
    const { width, height } = slice;
    const reach = Math.round(width * REACH);
    const edge = Math.min(height, width * EDGE);
    const blankAt = async (top: number): Promise<boolean> => isBlank(shadesOf(await sampleRows(slice, top, top + edge, EDGE_SAMPLE.width, EDGE_SAMPLE.height)));

    async function readBands(above: Band, ...rest: Band[]): Promise<PageContent> {
        const joined = await stackBands([above, ...rest], width, imaging);
        try {
            const { blocks, obstacles } = await recognize(joined);
            return {
                width,
                height,
                blocks: blocks.map(block => shiftBlock(block, -above.height)),
                obstacles: obstacles?.map(box => shiftBox(box, -above.height)),
            };
        } finally {
            joined.release();
        }
    }

    /** Two slices may each see a centre near their cut as the other's, or as their own. Both then consult one and the same picture of the cut. */
    async function liesBelowCut(block: TextBlock, cut: number, lowerSlice: number): Promise<boolean> {
        const distance = middleOf(block) - cut;
        if (Math.abs(distance) > width * DOUBT || lowerSlice === 0 || lowerSlice === strip.summary.pageCount) return distance >= 0;
        const { blocks } = await readBands(await bandFrom(strip, lowerSlice - 1, -1, width, reach), await bandFrom(strip, lowerSlice, 1, width, reach));
        const same = blocks.find(other => sharedArea(other.bbox, shiftBox(block.bbox, -cut)) > 0);
        return (same ? middleOf(same) : distance) >= 0;
    }

    const above = (await blankAt(0)) ? NO_BAND : await bandFrom(strip, index - 1, -1, width, reach);
    const below = (await blankAt(height - edge)) ? NO_BAND : await bandFrom(strip, index + 1, 1, width, reach);
    if (above.height + below.height === 0) return recognize(slice);

    const content = await readBands(above, await wholeBand(slice), below);
    const blocks: TextBlock[] = [];
    for (const block of content.blocks) {
        if ((await liesBelowCut(block, 0, index)) && !(await liesBelowCut(block, height, index + 1))) blocks.push({ ...block, order: blocks.length });
    }
    return { ...content, blocks };
}

function shiftBox(box: Box, by: number): Box {
    return { ...box, y: box.y + by };
}

function shiftBlock(block: TextBlock, by: number): TextBlock {
    const shifted = { ...block, bbox: shiftBox(block.bbox, by) };
    if (!block.placement) return shifted;
    const { frames, balloon, covers } = block.placement;
    const shiftAll = (boxes: Box[]): Box[] => boxes.map(box => shiftBox(box, by));
    const shiftedCovers = covers.map(cover => cover.map(({ x, y }) => ({ x, y: y + by })));
    return { ...shifted, placement: { ...block.placement, frames: shiftAll(frames), covers: shiftedCovers, ...(balloon && { balloon: shiftAll(balloon) }) } };
}
