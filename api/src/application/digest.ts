import { createHash } from 'node:crypto';

/** Stands in storage for an id, a token or a request, none of which is kept. */
export function digest(...parts: unknown[]): string {
    return createHash('sha256').update(JSON.stringify(parts)).digest('base64url');
}
