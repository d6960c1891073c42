import { settle } from '../waiting';
import { ancestorsOf, rectOf } from './page-pictures';

const pageScroller = (): Element => document.scrollingElement ?? document.documentElement;

function scrollsByItself(element: Element): boolean {
    // The body's overflow is the page's, unless the root has its own.
    if (element === document.documentElement || (element === document.body && getComputedStyle(document.documentElement).overflowY === 'visible')) return false;
    return ['auto', 'scroll'].includes(getComputedStyle(element).overflowY) && element.scrollHeight > element.clientHeight + 1;
}

/** Returns the function that takes the user back to where they were reading. */
export function keepScrollPositions(): () => void {
    const scrollers = [pageScroller(), ...[...document.querySelectorAll('*')].filter(element => element.scrollTop > 0)];
    const positions = scrollers.map(element => element.scrollTop);
    return () => scrollers.forEach((element, at) => element.scrollTo({ top: positions[at], behavior: 'instant' }));
}

/** Moves the chapter, in the page or in a box of its own. Heights are the viewport's unless they are called offsets. */
export class Scroller {
    private readonly box: Element | undefined;
    private readonly element: Element;

    constructor(
        container: Element,
        /** Where the progress panel begins. */
        private readonly floor: () => number,
        private readonly signal: AbortSignal,
    ) {
        this.box = [container, ...ancestorsOf(container)].find(scrollsByItself);
        this.element = this.box ?? pageScroller();
    }

    /** The part of the viewport where the chapter can be seen. */
    get view(): { top: number; bottom: number; height: number } {
        const start = this.box ? rectOf(this.box).top + this.box.clientTop : 0;
        const top = Math.max(start, 0);
        const bottom = Math.min(this.box ? start + this.box.clientHeight : Infinity, this.floor());
        return { top, bottom, height: bottom - top };
    }

    get length(): number {
        return this.element.scrollHeight;
    }

    /** Unlike a height in the viewport, this stays the same as the chapter scrolls. */
    offsetOf(y: number): number {
        return y - (this.box ? rectOf(this.box).top : 0) + this.element.scrollTop;
    }

    async showStartOf(container: Element): Promise<void> {
        this.box?.scrollIntoView({ block: 'start', behavior: 'instant' });
        await this.scrollBy(container === this.box ? -this.element.scrollTop : rectOf(container).top - this.view.top);
    }

    /** Whether anything moved. */
    async scrollBy(distance: number): Promise<boolean> {
        const before = this.element.scrollTop;
        this.element.scrollBy({ top: distance, behavior: 'instant' });
        const moved = Math.abs(this.element.scrollTop - before) >= 1;
        await settle(this.signal);
        return moved;
    }

    /** Runs `work` with room below the chapter's end, which would otherwise never come out from under the panel. */
    async withRoomBelow<Result>(work: () => Promise<Result>): Promise<Result> {
        const spacer = document.createElement('div');
        const place = this.box ? 'flex: none; grid-column: 1 / -1' : `position: absolute; top: ${this.length}px`;
        spacer.style.cssText = `all: initial; display: block; width: 1px; height: ${innerHeight}px; ${place}`;
        (this.box ?? document.documentElement).append(spacer);
        try {
            return await work();
        } finally {
            spacer.remove();
        }
    }

    /** From 0 to 1. */
    shareSeen(container: Element): number {
        const { top, height } = container === this.box ? { top: this.view.top - this.element.scrollTop, height: this.length } : rectOf(container);
        return Math.min(1, Math.max(0, (this.view.bottom - top) / Math.max(height, 1)));
    }
}
