import type { Context } from '../operations/context';
import type { NewRow } from '../records/collections';

/** Asks the server to send a mail once this write has been committed. */
export async function queueMail(ctx: Context, mail: Omit<NewRow<'mails'>, 'senderId'>) {
  const failures = await ctx.records.list('mails', {
    parentId: mail.parentId,
    kind: mail.kind,
    status: 'failed',
  });
  for (const failure of failures) {
    ctx.update('mails', failure, { status: 'superseded' });
  }
  return ctx.insert('mails', { ...mail, senderId: ctx.actor.id });
}
