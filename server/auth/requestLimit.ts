import { RateLimiterMemory } from 'rate-limiter-flexible';
import { refuse } from '@jobwren/domain/core/refusal';
import type { Authenticate } from '../http/app';

/** Wraps `authenticate` with a per-user request limit, counted in this process. */
export function limitRequestRate(
  authenticate: Authenticate,
  requestsPerMinute: number,
): Authenticate {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  return async accessToken => {
    const actor = await authenticate(accessToken);
    if (actor) {
      await limiter.consume(actor.id).catch(() => refuse(429, 'common.tooManyRequests'));
    }
    return actor;
  };
}
