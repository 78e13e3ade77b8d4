import { z } from 'zod';
import { adminOnly } from '../access/roles';
import * as field from '../core/fields';
import { refuse } from '../core/refusal';
import type { Context } from '../operations/context';
import { byId, operation } from '../operations/operation';
import type { Row } from '../records/collections';
import { say } from '../text/say';
import { addTimeNote } from '../time/entries';
import { listOverlappedEntries } from '../time/flags';

const MAX_ENTRY_IDS = 5000;

// The input lists entries, not dates, so that time which syncs later is never approved unseen.
const entryIdsInput = z.strictObject({ entryIds: z.array(field.id).min(1).max(MAX_ENTRY_IDS) });

const findEntries = (ctx: Context, entryIds: string[]) =>
  Promise.all(entryIds.map(id => ctx.find('timeEntries', id, 'entryIds')));

/** Whether another device changed the entry's times after the version that the admin saw. */
function hasUnseenEdit(ctx: Context, { stamps }: Row<'timeEntries'>): boolean {
  const { seenVersion = Infinity } = ctx.write;
  return [stamps?.clockIn, stamps?.clockOut].some(
    stamp => stamp && stamp.version > seenVersion && stamp.deviceId !== ctx.deviceId,
  );
}

/** Approves each entry, except one with an unseen edit, which stays pending. */
export const approveTime = operation({
  route: 'POST /timesheets/approve',
  title: say('timesheets.approve'),
  kind: 'timeEntries',
  roles: adminOnly,
  input: entryIdsInput,
  async run(ctx, { entryIds }) {
    const entries = await findEntries(ctx, entryIds);
    for (const entry of entries.filter(found => !hasUnseenEdit(ctx, found))) {
      if (!entry.clockOut) {
        refuse(409, 'timesheets.stillOpen');
      }
      if (entry.flag) {
        refuse(409, 'timesheets.reviewFirst');
      }
      ctx.update('timeEntries', entry, { approved: true });
    }
    return entryIds[0] as string;
  },
});

export const reopenTime = operation({
  route: 'POST /timesheets/reopen',
  title: say('timesheets.reopen'),
  kind: 'timeEntries',
  roles: adminOnly,
  input: entryIdsInput,
  async run(ctx, { entryIds }) {
    const entries = await findEntries(ctx, entryIds);
    for (const entry of entries.filter(({ approved }) => approved)) {
      ctx.update('timeEntries', entry, { approved: false });
      await addTimeNote(ctx, entry, 'timesheets.entryReopened');
    }
    return entryIds[0] as string;
  },
});

export const acceptFlaggedEntry = operation({
  route: 'POST /time-entries/:id/accept',
  title: say('timesheets.acceptEntry'),
  kind: 'timeEntries',
  roles: adminOnly,
  input: byId,
  async run(ctx, { id }) {
    const entry = await ctx.find('timeEntries', id);
    if (!entry.flag) {
      return id;
    }
    if (!entry.clockOut) {
      refuse(409, 'timesheets.stillOpen');
    }
    const overlapped = await listOverlappedEntries(ctx, entry);
    // Shared minutes are merged only within one day's total, so these would be paid twice.
    if (overlapped.some(other => other.day !== entry.day)) {
      refuse(409, 'timesheets.overlapsOtherDay');
    }
    const hasUnseenOverlap = entry.flag !== 'overlap' && overlapped.length > 0;
    await addTimeNote(ctx, entry, 'timesheets.entryAccepted');
    return ctx.update('timeEntries', entry, { flag: hasUnseenOverlap ? 'overlap' : null }).id;
  },
});

export const acceptFlaggedWork = operation({
  route: 'POST /work-records/:id/accept',
  title: say('timesheets.acceptWork'),
  kind: 'workRecords',
  roles: adminOnly,
  input: byId,
  async run(ctx, { id }) {
    return ctx.update('workRecords', await ctx.find('workRecords', id), { flag: null }).id;
  },
});

export const timesheetOperations = [approveTime, reopenTime, acceptFlaggedEntry, acceptFlaggedWork];
