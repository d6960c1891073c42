import { z } from 'zod';

import { MAX_PAGES } from '../model/document';

/** A capture is a zip archive: this entry at its root, and the pictures that it lists. */
export const CAPTURE_MANIFEST_NAME = 'capture.json';
export const MAX_CAPTURE_TITLE_LENGTH = 300;

export const captureManifestSchema = z.object({
    version: z.literal(1),
    title: z.string().max(MAX_CAPTURE_TITLE_LENGTH),
    /** Kept as a record of the origin, and never requested. */
    pageUrl: z.url({ protocol: /^https?$/ }).max(4_096),
    /** Entry names, from the top of the strip to its bottom. */
    slices: z.array(z.string().min(1)).min(1).max(MAX_PAGES),
});

export type CaptureManifest = z.infer<typeof captureManifestSchema>;
