import { type Box, boxAround, centreOf, cornersOf, growBox, type PageContent, type Point, type TextBlock } from '../page';
import { between, bottom, boundsWithin, outlineOf, overlap, overlapAcross, overlapDown, right, turned, type TurnedBox } from './geometry';

/** Covers reach a little past their letters; in ems of the source. */
const COVER_MARGIN = 0.2;

/** A part of the page that belongs to something. Only a `frame` may be shared out; `ink` is never covered. */
export interface Claim {
    kind: 'ink' | 'frame';
    owner: TextBlock | null;
    points: Point[];
    bounds: Box;
    margin: number;
}

/** A frame without what others claim of it. Everything is in the frame's own turned space. */
export interface Room extends TurnedBox {
    /** What lines must keep clear of when they leave the box. */
    neighbours: Box[];
    limit: Box;
}

export function claim(kind: Claim['kind'], owner: TextBlock | null, points: Point[], margin = 0): Claim {
    return { kind, owner, points, bounds: boxAround(points), margin };
}

/** Every block claims its place whether it is translated yet or not, so that set text stays put while the rest arrives. */
export function claimsOf({ blocks, obstacles = [] }: PageContent): Claim[] {
    const claims = obstacles.map(box => claim('ink', null, cornersOf(box)));
    for (const block of blocks) {
        const { covers = [], frames = [], angle = 0, fontSize = 0 } = block.placement ?? {};
        for (const cover of covers) claims.push(claim('ink', block, cover, fontSize * COVER_MARGIN));
        for (const frame of frames) claims.push(claim('frame', block, outlineOf(turned(frame, angle))));
        if (covers.length === 0) claims.push(claim('ink', block, cornersOf(block.bbox)));
    }
    return claims;
}

const areaOf = (box: Box): number => Math.max(0, box.w) * Math.max(0, box.h);
const clamp = (value: number, low: number, high: number): number => Math.min(Math.max(value, low), high);

/** Gives up the part of `box` that lies past the middle between the two blocks' lettering. */
function share(box: Box, other: Box, mine: Box, theirs: Box): Box {
    const gapAcross = Math.max(theirs.x - right(mine), mine.x - right(theirs));
    const gapDown = Math.max(theirs.y - bottom(mine), mine.y - bottom(theirs));
    if (gapAcross > gapDown) {
        return centreOf(mine).x < centreOf(theirs).x
            ? between(box.x, box.y, clamp((right(mine) + theirs.x) / 2, other.x, right(box)), bottom(box))
            : between(clamp((right(theirs) + mine.x) / 2, box.x, right(other)), box.y, right(box), bottom(box));
    }
    return centreOf(mine).y < centreOf(theirs).y
        ? between(box.x, box.y, right(box), clamp((bottom(mine) + theirs.y) / 2, other.y, bottom(box)))
        : between(box.x, clamp((bottom(theirs) + mine.y) / 2, box.y, bottom(other)), right(box), bottom(box));
}

/** The largest part of `box` clear of `ink`. Running text goes on above and below it instead, where that leaves more. */
function carve(box: Box, ink: Box, flows: boolean): Box[] {
    if (!overlap(box, ink)) return [box];
    const above = between(box.x, box.y, right(box), ink.y);
    const below = between(box.x, bottom(ink), right(box), bottom(box));
    const choices = [[above], [below], [between(box.x, box.y, ink.x, bottom(box))], [between(right(ink), box.y, right(box), bottom(box))]];
    if (flows) choices.push([above, below]);
    const total = (boxes: Box[]): number => boxes.reduce((sum, part) => sum + areaOf(part), 0);
    return choices.reduce((best, choice) => (total(choice) > total(best) ? choice : best)).filter(part => areaOf(part) > 0);
}

export function roomsOf(block: TextBlock, frame: TurnedBox, claims: Claim[], page: Box, flows: boolean): Room[] {
    const { pivot, angle } = frame;
    const within = (points: Point[]): Box => boundsWithin(points, pivot, angle);
    const others = claims.filter(other => other.owner !== block);
    const neighbours = others.map(({ points, bounds, margin }) => {
        const box = angle === 0 ? bounds : within(points);
        return margin ? growBox(box, -Math.min(margin, box.w / 4, box.h / 4)) : box;
    });
    const lettering = ({ placement, bbox }: TextBlock): Box => within(placement?.covers.length ? placement.covers.flat() : cornersOf(bbox));

    let shared = frame.box;
    others.forEach(({ kind, owner }, at) => {
        if (kind === 'frame' && owner && overlap(shared, neighbours[at])) shared = share(shared, neighbours[at], lettering(block), lettering(owner));
    });
    let boxes = areaOf(shared) > 0 ? [shared] : [];
    others.forEach(({ kind }, at) => {
        if (kind === 'ink' && overlap(shared, neighbours[at])) boxes = boxes.flatMap(box => carve(box, neighbours[at], flows));
    });

    const limit = boundsWithin(cornersOf(page), pivot, Math.round(angle / 90) * 90);
    return boxes.map(box => ({ box, pivot, angle, neighbours, limit }));
}

/** How far left and right `box` could stretch, keeping `gap` from its neighbours. */
export function freeSpan({ neighbours, limit }: Room, box: Box, gap: number): [number, number] {
    let from = limit.x + gap;
    let to = right(limit) - gap;
    for (const other of neighbours) {
        if (!overlapDown(box, other)) continue;
        if (other.x < box.x) from = Math.max(from, right(other) + gap);
        if (right(other) > right(box)) to = Math.min(to, other.x - gap);
        if (overlapAcross(box, other) && other.x >= box.x && right(other) <= right(box)) return [box.x, right(box)];
    }
    return [Math.min(from, box.x), Math.max(to, right(box))];
}

export function widen(room: Room, width: number, centred: boolean, gap: number): Room {
    const { box } = room;
    if (width <= box.w) return room;
    const [from, to] = freeSpan(room, box, gap);
    const w = Math.min(width, to - (centred ? from : box.x));
    return { ...room, box: { ...box, x: centred ? clamp(centreOf(box).x - w / 2, from, to - w) : box.x, w } };
}

export function growDown(room: Room): Room {
    const { box, neighbours, limit } = room;
    let end = bottom(limit);
    for (const other of neighbours) if (overlapAcross(box, other) && bottom(other) > bottom(box)) end = Math.min(end, other.y);
    return { ...room, box: { ...box, h: Math.max(box.h, end - box.y) } };
}
