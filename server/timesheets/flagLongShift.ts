import { getLongShiftDeadline } from '@jobwren/domain/time/flags';
import type { BackgroundTask } from '../background/task';

/** Flags an entry that is still open 16 hours after its clock-in. The entry stays open. */
export const flagLongShift: BackgroundTask = async ({ ledger }, { businessId, id }) => {
  const records = ledger.recordsOf({ businessId });
  const entry = await records.get('timeEntries', id);
  const user = entry && !entry.clockOut && (await records.get('users', entry.userId));
  if (!user) {
    return;
  }
  await ledger.write(user, async ctx => {
    // Read again under the business's lock: a clock-out or an edit may have committed since.
    const current = await ctx.records.get('timeEntries', id);
    if (current?.clockIn === entry.clockIn && getLongShiftDeadline(current)) {
      ctx.records.derive('timeEntries', current, { flag: 'long' });
    }
  });
};
