export type PagePicture = HTMLImageElement | HTMLCanvasElement;

/** Anything narrower is an icon, a thumbnail, or a stand-in that is stretched until the picture comes. */
export const MIN_SLICE_WIDTH = 200;
/** Where the usual lazy loaders keep the real address. */
const LAZY_ATTRIBUTES = ['data-src', 'data-url', 'data-original', 'data-lazy-src'];

export const isImage = (picture: PagePicture): picture is HTMLImageElement => picture.localName === 'img';
export const rectOf = (element: Element): DOMRect => element.getBoundingClientRect();

export function picturesIn(root: ParentNode): PagePicture[] {
    return [...root.querySelectorAll<PagePicture>('img, canvas')].filter(picture => picture.getClientRects().length > 0);
}

export function ancestorsOf(element: Element): Element[] {
    const ancestors: Element[] = [];
    for (let parent = element.parentElement; parent; parent = parent.parentElement) ancestors.push(parent);
    return ancestors;
}

export function ownSizeOf(picture: PagePicture): { width: number; height: number } {
    return isImage(picture) ? { width: picture.naturalWidth, height: picture.naturalHeight } : { width: picture.width, height: picture.height };
}

export const isPinned = (element: Element): boolean => ['fixed', 'sticky'].includes(getComputedStyle(element).position);

export const isLoading = (picture: PagePicture): boolean => isImage(picture) && !picture.complete;

export const isLoaded = (picture: PagePicture): boolean => !isLoading(picture) && ownSizeOf(picture).width >= MIN_SLICE_WIDTH;

/** Whether a lazy loader has yet to put the real address in place. */
export function awaitsLoader(picture: PagePicture): boolean {
    if (!isImage(picture)) return false;
    const address = picture.getAttribute('src')?.trim();
    const promised = LAZY_ATTRIBUTES.flatMap(name => picture.getAttribute(name)?.trim() || []);
    if (promised.length === 0) return !address && !picture.currentSrc;
    return !promised.some(value => value === address || value === picture.src);
}
