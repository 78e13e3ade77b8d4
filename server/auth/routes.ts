import type { z } from 'zod';
import type { Actor } from '@jobwren/domain/access/roles';
import {
  forgotInput,
  redeemInput,
  refreshInput,
  signInInput,
  signUpInput,
  type SignedIn,
} from '@jobwren/domain/business/signUp';
import { publicRoute, type PublicRoute, type Route } from '../http/route';
import { findVisible } from '../records/routes';
import type { Services } from '../services';
import { checkPassword, mailResetCode, redeemCode, signUp } from './accounts';
import { createAttempts } from './attempts';

export function authRoutes(services: Services): Route[] {
  const { sessions, ledger } = services;
  const attempt = createAttempts(services.db);

  /** A limited route that finds out who is calling, and opens their session. */
  const wayIn = <Input extends { email: string }>(
    described: Pick<PublicRoute, 'route' | 'title' | 'status'> & { input: z.ZodType<Input> },
    identify: (input: Input) => Promise<Actor>,
  ) =>
    publicRoute({
      ...described,
      async handle({ input, request }): Promise<SignedIn> {
        const { succeeded } = await attempt(described.route, input.email, request.ip);
        const actor = await identify(input);
        await succeeded();
        const records = ledger.recordsOf(actor);
        return {
          ...(await sessions.open(actor)),
          user: await findVisible(records, actor, 'users', actor.id),
          business: await findVisible(records, actor, 'business', actor.businessId),
        };
      },
    });

  return [
    wayIn(
      {
        route: 'POST /auth/signup',
        title: 'Create a business and its admin',
        status: 201,
        input: signUpInput,
      },
      input => signUp(services, input),
    ),
    wayIn(
      { route: 'POST /auth/login', title: 'Sign in', input: signInInput },
      ({ email, password }) => checkPassword(services, email, password),
    ),
    wayIn(
      {
        route: 'POST /auth/redeem',
        title: 'Set a password with an emailed code',
        input: redeemInput,
      },
      input => redeemCode(services, input),
    ),
    publicRoute({
      route: 'POST /auth/forgot',
      title: 'Email a password reset code',
      status: 202,
      input: forgotInput,
      async handle({ input, request }) {
        await attempt('forgot', input.email, request.ip);
        await mailResetCode(services, input.email);
        return {};
      },
    }),
    publicRoute({
      route: 'POST /auth/refresh',
      title: 'Exchange a refresh token for new tokens',
      input: refreshInput,
      handle: ({ input }) => sessions.refresh(input.refreshToken),
    }),
    publicRoute({
      route: 'POST /auth/logout',
      title: 'End a session',
      input: refreshInput,
      async handle({ input }) {
        await sessions.close(input.refreshToken);
        return {};
      },
    }),
  ];
}
