import { centreOf, overlapX, unionOf } from '../../page';
import type { Region } from '../../ports';
import { lineBox, redirect, regionFromFrame } from '../frames';
import { bestOf, quantile, sum } from '../numbers';
import type { Sighting } from './bend';
import { lengthOf, thicknessOf } from './cores';

/** From this length to thickness on, a line's shape shows which way it runs. */
const CLEARLY_LONG = 1.45;
/** From this on, its tilt is to be trusted too. */
const STEADY = 3.5;
const STEEP_TILT = 12;

export const slenderness = (region: Region): number => lengthOf(region) / thicknessOf(region);
const isTall = (region: Region): boolean => region.height > region.width;

/** Points each line rightwards or downwards. A short one, whose shape says little, follows the nearest long one. */
function direct(seen: Sighting[]): Sighting[] {
    const long = seen.filter(region => slenderness(region) >= CLEARLY_LONG);
    const steady = seen.filter(region => slenderness(region) >= STEADY);
    const pageTilt = quantile(steady, 0.5, region => region.angle, lengthOf);
    const pageIsTall = sum(long.map(region => (isTall(region) ? 1 : -1) * slenderness(region))) > 0;
    return seen.map(region => {
        if (slenderness(region) >= STEADY) return redirect(region, isTall(region) ? 90 : 0);
        const distanceTo = (other: Region): number => Math.hypot(other.centre.x - region.centre.x, other.centre.y - region.centre.y);
        const nearest = long.length > 0 ? bestOf(long, other => -distanceTo(other)) : region;
        const runsDown = distanceTo(nearest) < 3 * lengthOf(region) ? isTall(nearest) && (pageIsTall || nearest === region) : pageIsTall;
        const ownTilt = slenderness(region) >= 2 && Math.abs(region.angle) > STEEP_TILT;
        return redirect({ ...region, angle: ownTilt ? region.angle : pageTilt }, runsDown ? 90 : 0);
    });
}

/** The detector breaks a column at a dash or at dots. Its pieces are read better as one. */
function mendColumns(lines: Sighting[]): Sighting[] {
    const columns: Region[] = [];
    for (const next of lines.filter(line => line.angle > 45).sort((a, b) => a.centre.y - b.centre.y)) {
        const index = columns.findIndex(column => {
            const [a, b] = [lineBox(column, column.angle), lineBox(next, column.angle)];
            const isInLine = Math.abs(centreOf(a).y - centreOf(b).y) < 0.22 * Math.max(a.h, b.h) && Math.abs(column.angle - next.angle) < 3;
            return isInLine && -overlapX(a, b) < 0.25 * Math.min(a.h, b.h) && Math.max(a.h, b.h) < 1.7 * Math.min(a.h, b.h);
        });
        if (index < 0) columns.push(next);
        else columns[index] = regionFromFrame(unionOf([columns[index], next].map(piece => lineBox(piece, columns[index].angle))), columns[index].angle);
    }
    return [...columns, ...lines.filter(line => line.angle <= 45)];
}

export function directLines(seen: Sighting[]): Sighting[] {
    return mendColumns(direct(seen));
}
