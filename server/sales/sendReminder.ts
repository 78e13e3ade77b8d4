import { dispatchReminder } from '@jobwren/domain/sales/reminders';
import type { BackgroundTask } from '../background/task';

/** Runs at a reminder's time. Moving or clearing a reminder deletes its record, so its job is a no-op. */
export const sendReminder: BackgroundTask = async ({ ledger }, subject) => {
  const records = ledger.recordsOf(subject);
  const scheduledReminder = await records.get('reminders', subject.id);
  const recipient = await records.get('users', scheduledReminder?.userId ?? null);
  if (!recipient) {
    return;
  }
  await ledger.write(recipient, async ctx => {
    // Read again under the business lock, in case it was cancelled since the first read.
    const reminder = await ctx.records.get('reminders', subject.id);
    if (reminder) {
      await dispatchReminder(ctx, reminder);
    }
  });
};
