import { randomUUID } from 'node:crypto';
import { present } from '@jobwren/domain/access/present';
import {
  foundBusiness,
  redeemInput,
  refreshInput,
  signInInput,
  signUpInput,
} from '@jobwren/domain/business/signUp';
import { refuse } from '@jobwren/domain/core/refusal';
import { Context } from '@jobwren/domain/operations/context';

const tokenOf = user => `fixed-token-${user.id}`;

/** Auth that checks no password or code, and always gives a user the same token. */
export function fixedTokenAuth(ledger) {
  const authenticate = async token =>
    ledger.users().find(user => user.active && tokenOf(user) === token);

  async function sessionOf(email) {
    const user =
      ledger.users().find(each => each.email === email) ?? refuse(401, 'auth.wrongLogin');
    const records = ledger.recordsOf(user);
    return {
      accessToken: tokenOf(user),
      refreshToken: tokenOf(user),
      user: await present(records, user, 'users', user),
      business: await present(records, user, 'business', records.get('business', user.businessId)),
    };
  }

  function signUp({ input }) {
    const actor = { id: randomUUID(), businessId: randomUUID(), role: 'admin' };
    const ctx = new Context(
      ledger.recordsOf(actor),
      { actor },
      { id: randomUUID(), updatedAt: new Date().toISOString() },
    );
    foundBusiness(ctx, input);
    ledger.commit(actor, ctx.records.changes());
    return sessionOf(input.email);
  }

  const routes = [
    { route: 'POST /auth/signup', status: 201, input: signUpInput, handle: signUp },
    {
      route: 'POST /auth/login',
      input: signInInput,
      handle: ({ input }) => sessionOf(input.email),
    },
    {
      route: 'POST /auth/redeem',
      input: redeemInput,
      handle: ({ input }) => sessionOf(input.email),
    },
    {
      route: 'POST /auth/refresh',
      input: refreshInput,
      handle: async ({ input }) => sessionOf((await authenticate(input.refreshToken))?.email),
    },
  ];
  return { routes, authenticate };
}
