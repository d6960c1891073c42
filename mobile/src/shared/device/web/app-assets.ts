/** A file of the app, from the offline copy if it is there, so that no request is made. */
export async function readAppAsset(url: string): Promise<Blob> {
    const response = (await caches.match(url)) ?? (await fetch(url));
    if (!response.ok) throw new Error(`The app has no ${url}.`);
    return response.blob();
}

/** For libraries that load their own parts by URL. Each is made once and kept. */
const objectUrls = new Map<string, string>();

export async function appAssetUrl(url: string): Promise<string> {
    if (!objectUrls.has(url)) objectUrls.set(url, URL.createObjectURL(await readAppAsset(url)));
    return objectUrls.get(url)!;
}
