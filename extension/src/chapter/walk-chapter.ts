import { isBlank } from '../pictures/canvas';
import { waitUntil } from '../waiting';
import type { Chapter } from './find-chapter';
import { awaitsLoader, isImage, isLoaded, isLoading, ownSizeOf, type PagePicture, picturesIn, rectOf } from './page-pictures';
import type { Scroller } from './scroller';

/** Sites pull slices over each other by a pixel or two, to hide the seams. */
const SEAM_PX = 4;
/** Shares of the view's height. The edge of the last slice stays in view, so that no list drops it. */
const EDGE_RESTS_AT = 0.15;
const EDGE_MOVES_PAST = 0.6;
/** For a request under way; for a script that owes a picture; and for one that might. */
const NETWORK_PATIENCE_MS = 30_000;
const LOADER_PATIENCE_MS = 8_000;
const DOUBT_PATIENCE_MS = 2_000;
const MAX_EMPTY_SCREENS = 20;

/**
 * The lower edge of the last slice taken. Slices are told apart by place alone: two may be the same picture, and a list may show many
 * through one element.
 */
class Edge {
    private last: PagePicture | null = null;
    private offset = -Infinity;
    private readonly passed = new Set<PagePicture>();

    constructor(private readonly scroller: Scroller) {}

    /** In the viewport. It follows the slice when something above changes height. */
    get y(): number {
        if (this.last?.getClientRects().length) this.offset = this.scroller.offsetOf(rectOf(this.last).bottom);
        return this.offset - this.scroller.offsetOf(0);
    }

    movePast(picture: PagePicture): void {
        // Its place cannot tell a sliver from the slice after it.
        if (rectOf(picture).height <= 2 * SEAM_PX) this.passed.add(picture);
        else this.passed.clear();
        this.last = picture;
        this.offset = this.scroller.offsetOf(rectOf(picture).bottom);
    }

    /** Call it before the slice leaves the view, where its element may be given another. */
    letGo(): void {
        this.last = null;
    }

    next(chapter: Chapter): PagePicture | undefined {
        const from = this.y - SEAM_PX;
        return picturesIn(document)
            .map(picture => ({ picture, top: rectOf(picture).top }))
            .filter(({ picture, top }) => top >= from && !this.passed.has(picture))
            .sort((a, b) => a.top - b.top)
            .find(({ picture }) => chapter.admits(picture))?.picture;
    }
}

/** How long a picture is worth waiting for, as it stands. */
function patienceFor(picture: PagePicture, chapter: Chapter): number {
    if (!isImage(picture)) return isBlank(picture) ? LOADER_PATIENCE_MS : 0;
    if (isLoading(picture)) return NETWORK_PATIENCE_MS;
    if (!isLoaded(picture)) return awaitsLoader(picture) || ownSizeOf(picture).width > 0 ? LOADER_PATIENCE_MS : DOUBT_PATIENCE_MS;
    if (chapter.isTypical(picture)) return awaitsLoader(picture) ? DOUBT_PATIENCE_MS : 0;
    return awaitsLoader(picture) ? LOADER_PATIENCE_MS : 0;
}

/** Scrolls through the chapter and yields its pictures from the top down, or null for one that never loaded. */
export async function* walkChapter(chapter: Chapter, scroller: Scroller, signal: AbortSignal): AsyncGenerator<PagePicture | null> {
    const edge = new Edge(scroller);
    const nextInView = (): PagePicture | undefined => [edge.next(chapter)].find(picture => picture && rectOf(picture).top < scroller.view.bottom);
    const gapAbove = (picture: PagePicture): number => rectOf(picture).top - edge.y;
    const usualGaps = new Set([0]);

    /** An unusual gap may be the place of a slice that the page has not put in yet. */
    function followsOn(): boolean {
        const picture = nextInView();
        return picture !== undefined && [...usualGaps].some(gap => Math.abs(gapAbove(picture) - gap) <= SEAM_PX);
    }

    /** The picture is looked up anew each time, as a page may swap a stand-in's element for another. */
    async function untilLoaded(): Promise<PagePicture | undefined> {
        const patience = (): number => [nextInView()].map(picture => (picture ? patienceFor(picture, chapter) : 0))[0];
        for (let granted = 0, wanted = patience(); wanted > granted; granted = wanted, wanted = patience()) {
            await waitUntil(() => patience() === 0 || patience() > wanted, wanted, signal);
        }
        return nextInView();
    }

    await scroller.showStartOf(chapter.container);
    for (let emptyScreens = 0; emptyScreens < MAX_EMPTY_SCREENS;) {
        signal.throwIfAborted();
        const { top, height } = scroller.view;
        if (edge.y > top + height * EDGE_MOVES_PAST) await scroller.scrollBy(edge.y - top - height * EDGE_RESTS_AT);
        if (emptyScreens === 0) await waitUntil(followsOn, DOUBT_PATIENCE_MS, signal);

        const picture = await untilLoaded();
        if (picture) {
            emptyScreens = 0;
            usualGaps.add(Math.round(gapAbove(picture)));
            yield isImage(picture) && !isLoaded(picture) ? null : picture;
            edge.movePast(picture);
            continue;
        }

        if (rectOf(chapter.container).bottom < top && !edge.next(chapter)) return;
        edge.letGo();
        emptyScreens++;
        if (await scroller.scrollBy(height * EDGE_MOVES_PAST)) continue;
        // At the page's end, where an endless one adds more.
        const { length } = scroller;
        if (!(await waitUntil(() => scroller.length > length || nextInView() !== undefined, DOUBT_PATIENCE_MS, signal))) return;
    }
}
