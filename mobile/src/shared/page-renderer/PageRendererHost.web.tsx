/** In a browser, pages are drawn in the desk's worker. */
export function PageRendererHost(): null {
    return null;
}
