/** More than any screen shows at once. */
export const KEPT_URLS = 256;

export interface ObjectUrls {
    get(path: string): Promise<string>;
    /** Revokes the URL of a file, or of every file in a folder. */
    forget(path: string): void;
}

/** One object URL a file, revoked when the file changes or when it is the least recently used of too many. */
export function createObjectUrls(open: (path: string) => Promise<File>): ObjectUrls {
    const known = new Map<string, { url: string; version: string }>();

    function revoke(path: string): void {
        URL.revokeObjectURL(known.get(path)!.url);
        known.delete(path);
    }

    return {
        async get(path) {
            const file = await open(path);
            const version = `${file.lastModified} ${file.size}`;
            if (known.has(path) && known.get(path)?.version !== version) revoke(path);
            const entry = known.get(path) ?? { url: URL.createObjectURL(file), version };
            known.delete(path);
            known.set(path, entry);
            if (known.size > KEPT_URLS) revoke(known.keys().next().value!);
            return entry.url;
        },
        forget(path) {
            for (const candidate of known.keys()) if (`${candidate}/`.startsWith(`${path}/`)) revoke(candidate);
        },
    };
}
