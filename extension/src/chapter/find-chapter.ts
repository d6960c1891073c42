import { waitUntil } from '../waiting';
import { ancestorsOf, awaitsLoader, isLoaded, isLoading, isPinned, MIN_SLICE_WIDTH, ownSizeOf, type PagePicture, picturesIn, rectOf } from './page-pictures';

const MIN_CHAPTER_SHARE = 0.75;
/** Of the column's width: how far a slice's middle may lie from the column's, and how narrow a slice may be. */
const MAX_OFF_CENTRE = 0.1;
const MIN_WIDTH_SHARE = 0.6;
const BANNER_ASPECT = 3;
/** Comments and articles have far less height for each letter. */
const PIXELS_PER_LETTER = 10;
const MAX_STACK_GAP_PX = 40;
const MIN_SCREEN_SHARE = 0.6;
const SCRIPT_PATIENCE_MS = 1_000;
const LOAD_PATIENCE_MS = 10_000;
const SEARCHED_SCREENS = 10;

export interface Chapter {
    /** The element that holds the slices. */
    container: Element;
    /** Whether this is a slice, or may turn out to be one when it has loaded. */
    admits(picture: PagePicture): boolean;
    /** Whether it is as wide as the chapter's usual slice, in its own pixels. */
    isTypical(picture: PagePicture): boolean;
    /** If not, these may be banners, with the chapter still to load. */
    fillsScreen: boolean;
}

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);
const areaOf = (pictures: PagePicture[]): number => sum(pictures.map(rectOf).map(({ width, height }) => width * height));
const middleOf = ({ left, width }: DOMRect): number => left + width / 2;
const widePictures = (): PagePicture[] => picturesIn(document).filter(picture => rectOf(picture).width >= MIN_SLICE_WIDTH);

function largestGroup(pictures: PagePicture[], keyOf: (picture: PagePicture) => string | number): PagePicture[] {
    const groups = new Map<string | number, PagePicture[]>();
    for (const picture of pictures) {
        const key = keyOf(picture);
        if (!groups.get(key)?.push(picture)) groups.set(key, [picture]);
    }
    return [...groups.values()].sort((a, b) => areaOf(b) - areaOf(a))[0] ?? [];
}

function columnKey(picture: PagePicture): string {
    const { left, width } = rectOf(picture);
    return `${Math.round(left)} ${Math.round(width)}`;
}

/** How much chapter an element holds. One with hardly any text counts whole, since most of its slices may not be on the page yet. */
function weightOf(element: Element, column: PagePicture[]): number {
    if (!column.some(picture => element.contains(picture))) return 0;
    const height = Math.max(element.scrollHeight, rectOf(element).height);
    const isWordless = height > ((element as HTMLElement).innerText ?? '').length * PIXELS_PER_LETTER;
    return isWordless ? height : sum([...element.children].map(child => weightOf(child, column)));
}

/** A slice, or one of a list's look-alike wrappers. */
function isRow(element: Element): boolean {
    const isAlike = (other: Element | null): boolean => other?.localName === element.localName && other.className === element.className;
    const pictures = picturesIn(element);
    const wrapsOne = pictures.length === 1 && element.scrollHeight < rectOf(pictures[0]).height * 2;
    return pictures.length === 0 || (wrapsOne && [element.previousElementSibling, element.nextElementSibling].some(isAlike));
}

/** The innermost element with most of the column. */
function containerOf(column: PagePicture[], parent: Element = document.body): Element {
    const children = [...parent.children];
    const weights = children.map(child => weightOf(child, column));
    const main = children.find((_, at) => weights[at] > 0 && weights[at] >= sum(weights) * MIN_CHAPTER_SHARE);
    return main && !isRow(main) ? containerOf(column, main) : parent;
}

/** The height of the tallest run of pictures that follow each other closely. */
function tallestStackOf(pictures: PagePicture[]): number {
    let [tallest, start, end] = [0, 0, -Infinity];
    for (const { top, bottom } of pictures.map(rectOf).sort((a, b) => a.top - b.top)) {
        if (top - end > MAX_STACK_GAP_PX) start = top;
        end = bottom;
        tallest = Math.max(tallest, end - start);
    }
    return tallest;
}

function linksToAnotherSite(picture: PagePicture): boolean {
    const link = picture.closest<HTMLAnchorElement>('a[href]');
    return link !== null && /^https?:/.test(link.protocol) && link.host !== location.host && link.href !== picture.getAttribute('src');
}

function describeChapter(): Chapter | null {
    const column = largestGroup(widePictures(), columnKey);
    const container = containerOf(column);
    const isOnBar = (picture: PagePicture): boolean => [picture, ...ancestorsOf(picture)].some(element => !element.contains(container) && isPinned(element));
    const loaded = column.filter(picture => container.contains(picture) && isLoaded(picture) && !isOnBar(picture));
    const typical = largestGroup(loaded, picture => ownSizeOf(picture).width);
    if (typical.length === 0) return null;
    const sample = typical[Math.floor(typical.length / 2)];
    const [usualWidth, usualDepth, usualRect] = [ownSizeOf(sample).width, ancestorsOf(sample).length, rectOf(sample)];
    const isTypical = (picture: PagePicture): boolean => ownSizeOf(picture).width === usualWidth;
    // Large banners can pull a short chapter's container out to the whole page.
    const core = (typical.length > 1 && ancestorsOf(sample).find(element => typical.every(picture => element.contains(picture)))) || container;

    function admits(picture: PagePicture): boolean {
        const ancestors = ancestorsOf(picture);
        const inside = ancestors.includes(container);
        // A list may hold its slices in groups, of which only one was on the page at the start.
        if (!inside && !(isLoaded(picture) && isTypical(picture) && ancestors.length === usualDepth)) return false;
        if (isOnBar(picture)) return false;

        const rect = rectOf(picture);
        const unfinished = isLoading(picture) || awaitsLoader(picture) || ownSizeOf(picture).width === 0;
        if (unfinished && !picture.hasAttribute('width')) return true;
        if (Math.abs(middleOf(rect) - middleOf(usualRect)) > usualRect.width * MAX_OFF_CENTRE || rect.width < usualRect.width * MIN_WIDTH_SHARE) return false;
        if (unfinished || isTypical(picture)) return true;
        const isBanner = isLoaded(picture) && (!ancestors.includes(core) || rect.width >= rect.height * BANNER_ASPECT);
        return !isBanner && !linksToAnotherSite(picture);
    }
    return { container, admits, isTypical, fillsScreen: tallestStackOf(typical) >= innerHeight * MIN_SCREEN_SHARE };
}

function isOnScreen(picture: PagePicture): boolean {
    const { top, bottom } = rectOf(picture);
    return bottom >= 0 && top <= innerHeight;
}

/** The page's largest column of equally wide pictures. A page that shows none yet is scrolled, for its loader to start. */
export async function findChapter(signal: AbortSignal): Promise<Chapter | null> {
    const isAwaited = (picture: PagePicture): boolean => isLoading(picture) || awaitsLoader(picture);
    const arrived = (): boolean => !picturesIn(document).some(picture => isOnScreen(picture) && isAwaited(picture));
    for (let screen = 0; screen < SEARCHED_SCREENS; screen++) {
        await waitUntil(arrived, LOAD_PATIENCE_MS / (screen + 1), signal);
        if (await waitUntil(() => describeChapter()?.fillsScreen ?? false, SCRIPT_PATIENCE_MS, signal)) break;
        const before = scrollY;
        scrollBy({ top: innerHeight, behavior: 'instant' });
        if (scrollY === before) break;
    }
    return describeChapter();
}
