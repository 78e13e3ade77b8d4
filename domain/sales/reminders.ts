import { compact } from 'es-toolkit';
import { queueMail } from '../messages/mail';
import { addNotice } from '../messages/notices';
import { derivedId, type Context } from '../operations/context';
import type { Row } from '../records/collections';
import { say } from '../text/say';
import { canAccessLeads, getLeadMemberIds } from './sharing';

// A reminder's id derives from its lead, user and time. Its notice and its email use the same id.

/** The text of a reminder, shared by the inbox, the push message and the email subject. */
export const buildReminderMessage = (lead: Row<'leads'>) => ({
  title: say('sales.reminder.title', { title: lead.title }),
  body: compact([lead.contactName, lead.phone]).join(' · '),
});

/** Keeps exactly one reminder record for each member of the lead at `lead.reminderAt`. */
export async function scheduleReminders(ctx: Context, lead: Row<'leads'>): Promise<void> {
  const { id: leadId, reminderAt: at } = lead;
  const memberIds = getLeadMemberIds(lead);
  for (const reminder of await ctx.records.list('reminders', { leadId })) {
    if (reminder.at !== at || !memberIds.includes(reminder.userId)) {
      await cancelReminder(ctx, reminder);
    }
  }
  if (!at) {
    return;
  }
  for (const userId of memberIds) {
    const id = derivedId(leadId, userId, at);
    if (!(await ctx.records.get('reminders', id))) {
      ctx.insert('reminders', { id, leadId, userId, at });
    }
  }
}

/** Deletes a reminder, marks its notice as read, and withdraws its email unless that was sent. */
async function cancelReminder(ctx: Context, { id }: Row<'reminders'>): Promise<void> {
  ctx.records.remove('reminders', id);
  const notice = await ctx.records.get('notices', id);
  if (notice && !notice.readAt) {
    ctx.update('notices', notice, { readAt: ctx.at });
  }
  const mail = await ctx.records.get('mails', id);
  if (mail && mail.status !== 'sent') {
    ctx.update('mails', mail, { status: 'superseded' });
  }
}

/** Adds the inbox notice and queues the email of a due reminder. It is idempotent. */
export async function dispatchReminder(ctx: Context, reminder: Row<'reminders'>): Promise<void> {
  const { id, userId, leadId } = reminder;
  const user = await ctx.related('users', userId);
  if (!canAccessLeads(user)) {
    return;
  }
  const earlierMail = await ctx.records.get('mails', id);
  if (!earlierMail) {
    const lead = await ctx.related('leads', leadId);
    const parent = { parentKind: 'leads', parentId: leadId } as const;
    addNotice(ctx, { id, userId, ...parent, ...buildReminderMessage(lead) });
    await queueMail(ctx, { id, kind: 'reminder', to: user.email, ...parent });
  }
  ctx.update('reminders', reminder, { sentApp: true, sentEmail: earlierMail?.status === 'sent' });
}

export async function recordReminderEmail(ctx: Context, mail: Row<'mails'>): Promise<void> {
  const reminder = await ctx.records.get('reminders', mail.id);
  if (reminder && mail.status === 'sent') {
    ctx.update('reminders', reminder, { sentEmail: true });
  }
}
