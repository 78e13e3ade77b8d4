import { createHmac, randomBytes, subtle } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import type { Knex } from 'knex';
import type { Actor } from '@jobwren/domain/access/roles';
import type { Tokens } from '@jobwren/domain/business/signUp';
import { refuse } from '@jobwren/domain/core/refusal';
import { runPrepared } from '../db/prepared';

const ACCESS_LIFE = '15m';
const REFRESH_LIFE = '90 days';

interface SessionKey {
  id: string;
  business_id: string;
}

export const ofUser = ({ id, businessId }: Pick<Actor, 'id' | 'businessId'>) => ({
  business_id: businessId,
  user_id: id,
});

/** Codes and refresh tokens are stored only as keyed hashes. */
export const keyedHash = (secret: string, purpose: string, value: string) =>
  createHmac('sha256', secret).update(`${purpose} ${value}`).digest('base64url');

export async function createSessions(db: Knex, secret: string) {
  const key = await subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  const stored = (token: string) => keyedHash(secret, 'stored', token);
  const expiry = () => db.raw('now() + ?::interval', [REFRESH_LIFE]);
  const holding = (token: string) =>
    db('sessions').whereRaw('? in (token_hash, previous_hash)', [stored(token)]);

  async function tokensFor([session]: SessionKey[], refreshToken: string): Promise<Tokens> {
    const claims = new SignJWT({ ...(session ?? refuse(401, 'auth.signIn')) });
    const accessToken = await claims
      .setProtectedHeader({ alg: 'HS256' })
      .setExpirationTime(ACCESS_LIFE)
      .sign(key);
    return { accessToken, refreshToken };
  }

  return {
    async open(user: Actor): Promise<Tokens> {
      const token = randomBytes(32).toString('base64url');
      const session = { ...ofUser(user), token_hash: stored(token), expires_at: expiry() };
      return tokensFor(await db('sessions').insert(session, ['id', 'business_id']), token);
    },

    /** A token's successor follows from it, so a phone that lost the reply gets the same one again. */
    async refresh(token: string): Promise<Tokens> {
      const successor = keyedHash(secret, 'successor', token);
      const user = await holding(token)
        .join('users', { 'users.business_id': 'sessions.business_id', 'users.id': 'user_id' })
        .first('active');
      if (user && !user.active) {
        refuse(401, 'auth.deactivated');
      }
      const rotated = await holding(token)
        .where('expires_at', '>', db.fn.now())
        .update(
          { previous_hash: stored(token), token_hash: stored(successor), expires_at: expiry() },
          ['id', 'business_id'],
        );
      return tokensFor(rotated, successor);
    },

    async close(token: string): Promise<void> {
      await holding(token).delete();
    },

    /** Asks the database each time, so that a deactivation or a reset holds from the next request. */
    async authenticate(accessToken: string): Promise<Actor | undefined> {
      const verified = await jwtVerify<SessionKey>(accessToken, key, {
        algorithms: ['HS256'],
      }).catch(() => undefined);
      if (!verified) {
        return undefined;
      }
      const rows = await runPrepared<Actor>(
        db,
        `select users.id, users.business_id as "businessId", role from sessions
         join users on (users.business_id, users.id) = (sessions.business_id, user_id)
         where sessions.business_id = ? and sessions.id = ? and active`,
        [verified.payload.business_id, verified.payload.id],
      );
      return rows[0];
    },
  };
}

export type Sessions = Awaited<ReturnType<typeof createSessions>>;
