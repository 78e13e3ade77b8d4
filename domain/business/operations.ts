import { z } from 'zod';
import { adminOnly } from '../access/roles';
import * as field from '../core/fields';
import { refuse, refuseField } from '../core/refusal';
import { queueMail } from '../messages/mail';
import type { Context } from '../operations/context';
import { editsSchema, recordOperations } from '../operations/recordOperations';
import { byId, operation } from '../operations/operation';
import type { Row } from '../records/collections';
import { checkWorkingHours } from '../schedule/workingHours';
import { say } from '../text/say';
import { series } from './numbers';
import { users } from './records';

const business = recordOperations('business', {
  roles: adminOnly,
  prepare(_ctx, { row, before }) {
    checkWorkingHours(row);
    for (const { next } of Object.values(series)) {
      if (before && row[next] < before[next]) {
        refuseField(next, 'auth.numberUsed', { next: before[next] });
      }
    }
    return row;
  },
});

export const updateBusiness = operation({
  ...business.update,
  route: 'PATCH /business',
  input: editsSchema('business'),
  run: (ctx, edits) => business.update.run(ctx, { ...edits, id: ctx.actor.businessId }),
});

const isWorkingAdmin = (user: Row<'users'>) =>
  user.role === 'admin' && user.active && !!user.joinedAt;

export const { update: updateStaff } = recordOperations('users', {
  roles: adminOnly,
  async prepare(ctx, { row, before }) {
    const others = (await ctx.records.list('users')).filter(user => user.id !== row.id);
    if (![row, ...others].some(isWorkingAdmin)) {
      refuse(409, 'auth.lastAdmin');
    }
    return row.role === before?.role ? row : { ...row, scopeVersion: ctx.version };
  },
});

const sendInvitation = (ctx: Context, user: Row<'users'>) =>
  queueMail(ctx, { kind: 'invite', parentKind: 'users', parentId: user.id, to: user.email });

async function checkEmailUnused(ctx: Context, email: string): Promise<void> {
  if (await ctx.server?.hasAccount(email)) {
    refuseField('email', 'auth.emailTaken', {}, 409);
  }
}

async function changeEmail(ctx: Context, user: Row<'users'>, email: string) {
  await checkEmailUnused(ctx, email);
  // A user who was invited without a name is named by their address.
  return ctx.update('users', user, { email, name: user.name === user.email ? email : user.name });
}

export const inviteStaff = operation({
  route: 'POST /staff/invite',
  title: say('auth.invite'),
  kind: 'users',
  roles: adminOnly,
  creates: true,
  input: z.strictObject({
    ...users.fixed,
    ...users.editable,
    name: field.text(),
    id: field.id.optional(),
  }),
  async run(ctx, input) {
    await checkEmailUnused(ctx, input.email);
    const id = await ctx.unusedId('users', input.id);
    await sendInvitation(
      ctx,
      ctx.insert('users', { ...input, id, name: input.name || input.email }),
    );
    return id;
  },
});

export const inviteAgain = operation({
  route: 'POST /staff/:id/invite',
  title: say('auth.inviteAgain'),
  kind: 'users',
  roles: adminOnly,
  /** `email` corrects the address. Codes that went to the old one stop working. */
  input: byId.extend({ email: field.email.optional() }),
  async run(ctx, { id, email }) {
    const user = await ctx.find('users', id);
    if (user.joinedAt) {
      refuse(409, 'auth.alreadyJoined');
    }
    const isNewAddress = email && email !== user.email;
    await sendInvitation(ctx, isNewAddress ? await changeEmail(ctx, user, email) : user);
    return id;
  },
});

export const businessOperations = [updateBusiness, updateStaff, inviteStaff, inviteAgain];
