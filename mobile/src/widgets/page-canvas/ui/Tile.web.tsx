import { type ReactElement, useEffect, useRef } from 'react';

import { placedAt } from '../lib/targets';
import type { TileProps } from '../model/types';

/** A canvas, since Chromium keeps the pixels of every `img` that it has shown, up to half a gigabyte. */
export function Tile({ uri, box, zoom, sourceWidth }: TileProps): ReactElement {
    const canvas = useRef<HTMLCanvasElement>(null);
    const sharpness = Math.min(zoom * devicePixelRatio, sourceWidth / box.w);
    const [resizeWidth, resizeHeight] = [box.w, box.h].map(side => Math.max(1, Math.round(side * sharpness)));

    useEffect(() => {
        const leaving = new AbortController();
        async function draw(): Promise<void> {
            const file = await (await fetch(uri, { signal: leaving.signal })).blob();
            const bitmap = await createImageBitmap(file, { resizeWidth, resizeHeight, resizeQuality: 'medium' });
            if (canvas.current && !leaving.signal.aborted) {
                Object.assign(canvas.current, { width: bitmap.width, height: bitmap.height }).getContext('2d')?.drawImage(bitmap, 0, 0);
            }
            bitmap.close();
        }
        draw().catch(error => leaving.signal.aborted || console.error(error));
        return () => leaving.abort();
    }, [uri, resizeWidth, resizeHeight]);

    // The pixels are freed at once, rather than when the element is collected.
    useEffect(() => {
        const shown = canvas.current!;
        return () => void (shown.width = 0);
    }, []);

    return <canvas ref={canvas} style={placedAt(box)} />;
}
