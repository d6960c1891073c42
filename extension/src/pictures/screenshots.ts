import type { Slice } from '../archive/capture-archive';
import { isPinned, type PagePicture, rectOf } from '../chapter/page-pictures';
import type { Scroller } from '../chapter/scroller';
import { PANEL_TAG } from '../panel/panel';
import { askBackground } from '../requests';
import { settle } from '../waiting';
import { bytesOfDataUrl, encodeRegion } from './canvas';

/** Kept clear at the view's edges, since a scroll stops on whole pixels. */
const MARGIN_PX = 8;
const MIN_PIECE_PX = 40;
const MAX_TRIES = 4;

/** Hides the bars that would lie over the picture. Returns the function that brings them back. */
function hideBars(picture: PagePicture): () => void {
    const isBar = (element: HTMLElement): boolean => element.localName !== PANEL_TAG && isPinned(element) && !element.contains(picture);
    const bars = [...document.querySelectorAll<HTMLElement>('body *')].filter(isBar);
    // An animation overrides the bar's styles, and leaves none behind.
    const hidings = bars.map(bar => bar.animate({ opacity: [0, 0] }, { fill: 'forwards' }));
    return () => hidings.forEach(hiding => hiding.cancel());
}

/** The rows from `from` to `to`, counted from the picture's top. Null if the page moved under the screenshot. */
async function shoot(picture: PagePicture, from: number, to: number, scroller: Scroller, signal: AbortSignal): Promise<Slice | null> {
    const isInView = ({ top }: DOMRect): boolean => top + from >= scroller.view.top - 1 && top + to <= scroller.view.bottom + 1;
    if (!isInView(rectOf(picture))) await scroller.scrollBy(rectOf(picture).top + from - scroller.view.top - MARGIN_PX);
    const showBars = hideBars(picture);
    try {
        await settle(signal);
        const rect = rectOf(picture);
        const address = await askBackground({ kind: 'screenshot' });
        if (!isInView(rect) || rectOf(picture).top !== rect.top || document.hidden) return null;

        const screen = await createImageBitmap(new Blob([bytesOfDataUrl(address)]));
        const toPixels = (length: number): number => Math.round((length * screen.width) / innerWidth);
        const [x, y] = [Math.max(0, toPixels(rect.left)), toPixels(rect.top + from)];
        const slice = encodeRegion(screen, { x, y, width: Math.min(screen.width, toPixels(rect.right)) - x, height: Math.max(1, toPixels(rect.top + to) - y) });
        screen.close();
        return slice;
    } finally {
        showBars();
    }
}

async function shootSteadily(take: () => Promise<Slice | null>, signal: AbortSignal): Promise<Slice> {
    let cause: unknown;
    for (let tries = 0; tries < MAX_TRIES; tries++) {
        const slice = await take().catch(error => void (cause = error));
        signal.throwIfAborted();
        if (slice) return slice;
    }
    throw new Error('The screen could not be captured.', { cause });
}

/** The picture as the screen shows it, in as many equal pieces as the view needs. */
export async function* photograph(picture: PagePicture, scroller: Scroller, signal: AbortSignal): AsyncGenerator<Slice> {
    const { height } = rectOf(picture);
    const step = Math.ceil(height / Math.ceil(height / Math.max(MIN_PIECE_PX, scroller.view.height - 2 * MARGIN_PX)));
    for (let from = 0; from < height; from += step) {
        const take = (): Promise<Slice | null> => shoot(picture, from, Math.min(height, from + step), scroller, signal);
        yield await scroller.withRoomBelow(() => shootSteadily(take, signal));
    }
}
