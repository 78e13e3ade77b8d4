import { difference, union } from 'es-toolkit';
import { officeStaff } from '../access/roles';
import { refuseField } from '../core/refusal';
import { addNotice } from '../messages/notices';
import type { Context } from '../operations/context';
import type { Row } from '../records/collections';
import { say } from '../text/say';

export const canAccessLeads = (user: Row<'users'>) =>
  user.active && officeStaff.includes(user.role);

/** The ids of the lead's owner and of the users that it is shared with. */
export const getLeadMemberIds = (lead: Row<'leads'>) => union([lead.ownerId], lead.sharedWith);

/** Validates and notifies the members that a write adds. Existing members are not validated again. */
export async function addLeadMembers(
  ctx: Context,
  lead: Row<'leads'>,
  before?: Row<'leads'>,
): Promise<void> {
  const previousIds = before ? getLeadMemberIds(before) : [];
  for (const userId of difference(getLeadMemberIds(lead), [...previousIds, ctx.actor.id])) {
    const user = await ctx.related('users', userId);
    const isOwner = userId === lead.ownerId;
    if (!canAccessLeads(user)) {
      refuseField(isOwner ? 'ownerId' : 'sharedWith', 'sales.officeStaffOnly', { name: user.name });
    }
    const { name } = await ctx.related('users', ctx.actor.id);
    addNotice(ctx, {
      userId,
      parentKind: 'leads',
      parentId: lead.id,
      title: say(isOwner ? 'sales.leadAssigned' : 'sales.leadShared', { name }),
      body: lead.title,
    });
  }
}
