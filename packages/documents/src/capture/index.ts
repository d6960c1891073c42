import { z } from 'zod';

import { MAX_PAGES } from '../model/document';
import { MAX_CAPTURE_TITLE_LENGTH, MAX_CAPTURE_URL_LENGTH } from './layout';

export * from './layout';

export const captureManifestSchema = z.object({
    version: z.literal(1),
    title: z.string().max(MAX_CAPTURE_TITLE_LENGTH),
    /** Kept as a record of the origin, and never requested. */
    pageUrl: z.url({ protocol: /^https?$/ }).max(MAX_CAPTURE_URL_LENGTH),
    /** Entry names, from the top of the strip to its bottom. */
    slices: z.array(z.string().min(1)).min(1).max(MAX_PAGES),
});

export type CaptureManifest = z.infer<typeof captureManifestSchema>;
