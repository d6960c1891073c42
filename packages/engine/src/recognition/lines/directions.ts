import type { Region } from '../../ports';
import { redirect } from '../frames';
import { bestOf, quantile, sum } from '../numbers';
import type { Sighting } from './bend';
import { lengthOf, thicknessOf } from './cores';

/** From this length to thickness on, a line's shape shows which way it runs. */
const CLEARLY_LONG = 1.45;
/** From this on, its tilt is to be trusted too. */
const STEADY = 3.5;
const STEEP_TILT = 12;

export const slenderness = (region: Region): number => lengthOf(region) / thicknessOf(region);
const isLong = (region: Region): boolean => slenderness(region) >= CLEARLY_LONG;
const isTall = (region: Region): boolean => region.height > region.width;

/** Most of the length of the long lines runs down the page. */
export const runsInColumns = (seen: Region[]): boolean => sum(seen.filter(isLong).map(region => (isTall(region) ? 1 : -1) * slenderness(region))) > 0;

/** Points each line rightwards or downwards. A short one, whose shape says little, follows the nearest long one. */
export function directLines(seen: Sighting[]): Sighting[] {
    const long = seen.filter(isLong);
    const steady = seen.filter(region => slenderness(region) >= STEADY);
    const pageTilt = quantile(steady, 0.5, region => region.angle, lengthOf);
    const pageIsTall = runsInColumns(seen);
    return seen.map(region => {
        if (slenderness(region) >= STEADY) return redirect(region, isTall(region) ? 90 : 0);
        const distanceTo = (other: Region): number => Math.hypot(other.centre.x - region.centre.x, other.centre.y - region.centre.y);
        const nearest = long.length > 0 ? bestOf(long, other => -distanceTo(other)) : region;
        const runsDown = distanceTo(nearest) < 3 * lengthOf(region) ? isTall(nearest) && (pageIsTall || nearest === region) : pageIsTall;
        const ownTilt = slenderness(region) >= 2 && Math.abs(region.angle) > STEEP_TILT;
        return redirect({ ...region, angle: ownTilt ? region.angle : pageTilt }, runsDown ? 90 : 0);
    });
}
