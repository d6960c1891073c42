import { type Box, growBox, overlapX, overlapY, sharedArea } from '@facing/engine/page';

/** Grows each box to `least` a side, as far as it can without taking more than half the way to a neighbour. */
export function thumbSized(boxes: Box[], least: number): Box[] {
    return boxes.map(box => {
        let dx = Math.max(0, least - box.w) / 2;
        let dy = Math.max(0, least - box.h) / 2;
        for (const other of dx + dy > 0 ? boxes : []) {
            if (other === box || sharedArea(growBox(box, 2 * dx, 2 * dy), other) === 0) continue;
            const [gapAcross, gapDown] = [-overlapX(box, other), -overlapY(box, other)];
            if (gapAcross > gapDown) dx = Math.min(dx, Math.max(0, gapAcross / 2));
            else dy = Math.min(dy, Math.max(0, gapDown / 2));
        }
        return growBox(box, dx, dy);
    });
}

export const scaledBox = ({ x, y, w, h }: Box, scale: number): Box => ({ x: x * scale, y: y * scale, w: w * scale, h: h * scale });

export function placedAt({ x, y, w, h }: Box): { position: 'absolute'; left: number; top: number; width: number; height: number } {
    return { position: 'absolute', left: x, top: y, width: w, height: h };
}
