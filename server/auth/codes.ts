import { randomInt } from 'node:crypto';
import type { Knex } from 'knex';
import type { Actor } from '@jobwren/domain/access/roles';
import { keyedHash, ofUser } from './sessions';

// Without 0, O, 1, I and L, which people mix up.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** A code is valid only while `email`, the address that it was sent to, is still the user's. */
type Recipient = Actor & { email: string };

/** Makes a code that lets a user set their password. `life` is a PostgreSQL interval. */
export async function issueCode(
  db: Knex,
  secret: string,
  user: Recipient,
  life: string,
): Promise<string> {
  const code = Array.from({ length: 8 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  await db('sign_in_codes').insert({
    ...ofUser(user),
    email: user.email,
    hash: keyedHash(secret, 'code', code),
    expires_at: db.raw('now() + ?::interval', [life]),
  });
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

/** Uses a code up, with every other code of that user. Answers whether it was good. */
export async function spendCode(
  trx: Knex,
  secret: string,
  user: Recipient,
  code: string,
): Promise<boolean> {
  const codes = () => trx('sign_in_codes').where(ofUser(user));
  const spent = await codes()
    .where({ email: user.email, hash: keyedHash(secret, 'code', code) })
    .where('expires_at', '>', trx.fn.now())
    .delete();
  if (spent) {
    await codes().delete();
  }
  return spent > 0;
}
