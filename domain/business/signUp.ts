import { z } from 'zod';
import * as field from '../core/fields';
import type { Context } from '../operations/context';
import type { Row } from '../records/collections';
import { business } from './records';
import { localeOfCurrency } from './regions';

const password = z.string().min(8).max(200);

export const signUpInput = z.strictObject({
  name: field.requiredText(),
  email: field.email,
  password,
  business: z.strictObject({
    ...business.editable,
    locale: business.editable.locale.unwrap().optional(),
  }),
});
export const signInInput = z.strictObject({
  email: field.email,
  password: z.string().min(1).max(200),
});
export const deleteBusinessInput = signInInput.pick({ password: true });
export const refreshInput = z.strictObject({ refreshToken: z.string().max(200) });
export const forgotInput = z.strictObject({ email: field.email });
export const redeemInput = z.strictObject({
  email: field.email,
  code: z
    .string()
    .max(40)
    .toUpperCase()
    .overwrite(code => code.replace(/[^A-Z0-9]/g, ''))
    .min(1),
  password,
});

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface SignedIn extends Tokens {
  user: Row<'users'>;
  business: Row<'business'>;
}

/** Makes the business, and the actor as its first admin. */
export function foundBusiness(ctx: Context, input: z.output<typeof signUpInput>): void {
  const { id, businessId } = ctx.actor;
  const locale = input.business.locale ?? localeOfCurrency(input.business.currency);
  ctx.insert('business', {
    ...input.business,
    id: businessId,
    locale,
    email: input.business.email || input.email,
  });
  ctx.insert('users', {
    id,
    name: input.name,
    email: input.email,
    role: 'admin',
    joinedAt: ctx.at,
  });
}
