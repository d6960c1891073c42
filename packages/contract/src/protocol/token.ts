import { z } from 'zod';

export const HEADERS = { installId: 'x-install-id', authorization: 'authorization', idempotencyKey: 'idempotency-key' } as const;

export const PRODUCT_IDS = { local: 'app.facingpage.local', pro: 'app.facingpage.pro' } as const;

export const PASS_HOURS = 7 * 24;

const id = z.string().min(8).max(200);

export const tokenRequestSchema = z.discriminatedUnion('kind', [
    z.strictObject({ kind: z.literal('pass'), deviceId: id, passStart: z.iso.datetime() }),
    z.strictObject({ kind: z.literal('app-store'), signedTransaction: z.string().min(1).max(20_000) }),
    z.strictObject({ kind: z.literal('play'), purchaseToken: z.string().min(1).max(4_000) }),
    z.strictObject({ kind: z.literal('test'), transactionId: id }),
]);
export type TokenRequest = z.infer<typeof tokenRequestSchema>;

export const tokenResponseSchema = z.object({
    /** Sent back as `Authorization: Bearer …`. A 401 means: ask for a new one. */
    token: z.string(),
    expiresAt: z.iso.datetime(),
    charsWeekLeft: z.number(),
    weekStart: z.iso.datetime(),
});
export type TokenResponse = z.infer<typeof tokenResponseSchema>;

/** The body of every refusal. `code` is a FaultCode. */
export const refusalSchema = z.object({ code: z.string(), message: z.string(), charsWeekLeft: z.number().optional() });
export type Refusal = z.infer<typeof refusalSchema>;
