const HAS_SCHEME = /^(?:[a-z][a-z0-9+.-]*:|\/\/)/i;

export interface Target {
    path: string;
    fragment: string;
}

/** Where a link in the part at `from` leads inside the archive; null if it leads outside. */
export function resolveLink(from: string, link: string): Target | null {
    if (HAS_SCHEME.test(link)) return null;
    const [address, fragment = ''] = link.trim().split('#').map(unescapeUrl);
    if (!address) return { path: from, fragment };
    const segments = address.startsWith('/') ? [] : from.split('/').slice(0, -1);
    for (const segment of address.split('/')) {
        if (segment === '..') segments.pop();
        else if (segment && segment !== '.') segments.push(segment);
    }
    return { path: segments.join('/'), fragment };
}

function unescapeUrl(text: string): string {
    try {
        return decodeURIComponent(text);
    } catch {
        return text;
    }
}
