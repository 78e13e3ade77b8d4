import { randomUUID } from 'node:crypto';
import * as argon2 from '@node-rs/argon2';
import type { Knex } from 'knex';
import type { z } from 'zod';
import type { Actor } from '@jobwren/domain/access/roles';
import { foundBusiness, type redeemInput, type signUpInput } from '@jobwren/domain/business/signUp';
import { refuse, refuseField } from '@jobwren/domain/core/refusal';
import { queueMail } from '@jobwren/domain/messages/mail';
import type { Services } from '../services';
import { spendCode } from './codes';
import { ofUser } from './sessions';

type Account = Actor & { email: string; active: boolean; hash: string | null };

const findAccount = (db: Knex, email: string): Promise<Account | undefined> =>
  db('users')
    .leftJoin('passwords', { 'passwords.business_id': 'users.business_id', user_id: 'id' })
    .where({ email })
    .first('id', 'users.business_id as businessId', 'role', 'email', 'active', 'hash');

const storePassword = (trx: Knex, user: Actor, hash: string) =>
  trx('passwords')
    .insert({ ...ofUser(user), hash })
    .onConflict(['business_id', 'user_id'])
    .merge();

export async function signUp(
  { db, ledger, settings }: Services,
  input: z.output<typeof signUpInput>,
): Promise<Actor> {
  const admin: Actor = { id: randomUUID(), businessId: randomUUID(), role: 'admin' };
  const hash = await argon2.hash(input.password);
  await db.transaction(async trx => {
    await trx.raw("select pg_advisory_xact_lock(hashtext('jobwren sign-up'))");
    if (settings.SIGNUP === 'once' && (await trx('sync_heads').first())) {
      refuse(403, 'auth.signupClosed');
    }
    if (await findAccount(trx, input.email)) {
      refuseField('email', 'auth.emailTaken', {}, 409);
    }
    await trx('sync_heads').insert({ business_id: admin.businessId });
    await ledger.write(admin, ctx => foundBusiness(ctx, input), trx);
    await storePassword(trx, admin, hash);
  });
  return admin;
}

export async function checkPassword(
  { db }: Services,
  email: string,
  password: string,
): Promise<Actor> {
  const account = await findAccount(db, email);
  if (!account?.hash) {
    // As slow as a real check, so that the timing does not tell which emails have an account.
    await argon2.hash(password);
    refuse(401, 'auth.wrongLogin');
  }
  if (!(await argon2.verify(account.hash, password))) {
    refuse(401, 'auth.wrongLogin');
  }
  return account.active ? account : refuse(403, 'auth.deactivated');
}

/** Re-authenticates a signed-in user before an irreversible action. */
export async function confirmPassword({ db }: Services, user: Actor, password: string) {
  const { hash } = await db('passwords').where(ofUser(user)).first('hash');
  if (!(await argon2.verify(hash, password))) {
    refuseField('password', 'auth.wrongPassword');
  }
}

export async function mailResetCode({ db, ledger }: Services, email: string): Promise<void> {
  const account = await findAccount(db, email);
  if (account?.active) {
    await ledger.write(account, ctx =>
      queueMail(ctx, { kind: 'reset', parentKind: 'users', parentId: account.id, to: email }),
    );
  }
}

/** Sets a password with an invitation's or a reset's code, and signs the user out everywhere else. */
export async function redeemCode(
  { db, ledger, settings }: Services,
  input: z.output<typeof redeemInput>,
): Promise<Actor> {
  const hash = await argon2.hash(input.password);
  const account = await findAccount(db, input.email);
  if (!account?.active) {
    refuseField('code', 'auth.wrongCode');
  }
  await ledger.write(account, async (ctx, trx) => {
    if (!(await spendCode(trx, settings.JWT_SECRET, account, input.code))) {
      refuseField('code', 'auth.wrongCode');
    }
    await storePassword(trx, account, hash);
    await trx('sessions').where(ofUser(account)).delete();
    const user = await ctx.related('users', account.id);
    ctx.update('users', user, { joinedAt: user.joinedAt ?? ctx.at });
  });
  return account;
}
