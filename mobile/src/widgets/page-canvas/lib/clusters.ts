import { type Box, sharedArea, unionOf } from '@facing/engine/page';

export interface Cluster<Item> {
    box: Box;
    items: Item[];
}

/** Groups items until no two groups' boxes overlap. A phone draws each SVG into a bitmap, so one over a whole strip would not fit in memory. */
export function clustersOf<Item>(items: Item[], boxOf: (item: Item) => Box): Cluster<Item>[] {
    const clusters: Cluster<Item>[] = [];
    for (const item of items) {
        let joined = { box: boxOf(item), items: [item] };
        for (let at = 0; at < clusters.length; at++) {
            if (sharedArea(clusters[at].box, joined.box) === 0) continue;
            const [other] = clusters.splice(at, 1);
            joined = { box: unionOf([other.box, joined.box]), items: [...other.items, ...joined.items] };
            at = -1;
        }
        clusters.push(joined);
    }
    return clusters;
}
