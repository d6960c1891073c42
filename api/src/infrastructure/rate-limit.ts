import { Fault } from '@facing/contract';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

import type { RateLimit } from '../application/ports';

/** Counted in this instance's memory, so no address is ever stored. */
export function createRateLimit(uses: number, seconds: number): RateLimit {
    const limiter = new RateLimiterMemory({ points: uses, duration: seconds });
    return async key => {
        await limiter.consume(key).catch(({ msBeforeNext }: RateLimiterRes) => {
            throw new Fault('RATE_LIMITED', 'Too many requests.', { retryAfter: Math.ceil(msBeforeNext / 1000) });
        });
    };
}
