import { hash } from 'node:crypto';
import type { Knex } from 'knex';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { refuse } from '@jobwren/domain/core/refusal';

const WINDOW_SECONDS = 15 * 60;

/** Counts in PostgreSQL, so that the limit holds across server processes. */
function limiter(db: Knex, keyPrefix: string, points: number) {
  const store = new RateLimiterPostgres({
    storeClient: db,
    storeType: 'knex',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix,
    points,
    duration: WINDOW_SECONDS,
  });
  return {
    async count(key: string) {
      await store.consume(hash('sha256', key)).catch(error => {
        if (error instanceof RateLimiterRes) {
          refuse(429, 'auth.tooManyAttempts', { minutes: Math.ceil(error.msBeforeNext / 60_000) });
        }
        throw error;
      });
    },
    forgive: (key: string) => store.reward(hash('sha256', key)),
  };
}

export function createAttempts(db: Knex) {
  const byEmail = limiter(db, 'email', 10);
  const byAddress = limiter(db, 'address', 100);

  /** Counts an attempt, or refuses it past the limit. The caller takes it back where it succeeds. */
  return async function attempt(purpose: string, email: string, address = '') {
    const [emailKey, addressKey] = [`${purpose} ${email}`, `${purpose} ${address}`];
    await byAddress.count(addressKey);
    await byEmail.count(emailKey);
    return {
      succeeded: () => Promise.all([byAddress.forgive(addressKey), byEmail.forgive(emailKey)]),
    };
  };
}
