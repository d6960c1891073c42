/** The longest day, when summer time ends. */
const LONGEST_DAY_MS = 25 * 3_600_000;

/** Time as the limits see it. Turning the device's clock back moves none of it back. */
export interface Calendar {
    /** The device's clock when last seen. */
    wall: number;
    /** Advances as far as the device's clock does, and never goes back. */
    now: number;
    /** The local date that usage is counted under. */
    day: string;
    dayBegan: number;
}

export function startCalendar(wall: number, today: string): Calendar {
    return { wall, now: wall, day: today, dayBegan: wall };
}

/** `today` is the local date that the device's clock shows. */
export function advanceCalendar(calendar: Calendar, wall: number, today: string): Calendar {
    const now = calendar.now + Math.max(0, wall - calendar.wall);
    // A clock that was wrongly ahead must not hold one day open until the real date catches up.
    const turned = today > calendar.day || (today < calendar.day && now - calendar.dayBegan >= LONGEST_DAY_MS);
    return turned ? { wall, now, day: today, dayBegan: now } : { ...calendar, wall, now };
}
