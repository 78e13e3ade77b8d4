import { refuse } from '../core/refusal';
import type { Context } from '../operations/context';
import type { Row } from '../records/collections';
import { listDays } from './dateRange';
import { minutesBetween } from './rounding';
import { addDays, addMinutes, countDaysBetween, dayOf } from './zone';

type Entry = Row<'timeEntries'>;
type ClockTimes = Pick<Entry, 'clockIn' | 'clockOut'>;

export const LONG_SHIFT_MINUTES = 16 * 60;

/** Above this many days, one query for all of a user's entries replaces one query per day. */
const MAX_DAY_QUERIES = 7;

/** The instant at which an open entry is due its `long` flag, or null if it needs none. */
export function getLongShiftDeadline(entry: Entry): string | null {
  return entry.clockOut || entry.flag ? null : addMinutes(entry.clockIn, LONG_SHIFT_MINUTES + 1);
}

/** Whether two entries share a whole minute. An open entry runs until `now`. */
export function areOverlapping(first: ClockTimes, second: ClockTimes, now: string): boolean {
  const latestStart = first.clockIn > second.clockIn ? first.clockIn : second.clockIn;
  const [firstEnd, secondEnd] = [first.clockOut ?? now, second.clockOut ?? now];
  const earliestEnd = firstEnd < secondEnd ? firstEnd : secondEnd;
  return latestStart < earliestEnd && minutesBetween(latestStart, earliestEnd) > 0;
}

const isOtherCountedEntry = (entry: Entry, other: Entry) =>
  other.id !== entry.id && other.flag !== 'overlap';

/** A second open entry is refused, unless a phone queued it offline. */
async function isSecondClock(ctx: Context, entry: Entry): Promise<boolean> {
  const open = await ctx.records.list('timeEntries', { userId: entry.userId, clockOut: null });
  if (!open.some(other => isOtherCountedEntry(entry, other))) {
    return false;
  }
  const isQueuedWrite = !!ctx.server && !!ctx.deviceId;
  return isQueuedWrite || entry.flag === 'overlap' || refuse(409, 'jobs.alreadyClockedIn');
}

/** The user's entries that began between the day before `entry` and the day of `clockOut`. */
async function listNearbyEntries(ctx: Context, entry: Entry, clockOut: string): Promise<Entry[]> {
  const { userId } = entry;
  const from = addDays(entry.day, -1);
  const to = dayOf(clockOut, (await ctx.business()).timeZone);
  if (countDaysBetween(from, to) >= MAX_DAY_QUERIES) {
    return ctx.records.list('timeEntries', { userId });
  }
  const entriesByDay = await Promise.all(
    listDays({ from, to }).map(day => ctx.records.list('timeEntries', { day, userId })),
  );
  return entriesByDay.flat();
}

/** The user's counted entries that share a minute with `entry`. An open `entry` has none. */
export async function listOverlappedEntries(ctx: Context, entry: Entry): Promise<Entry[]> {
  const nearby = entry.clockOut ? await listNearbyEntries(ctx, entry, entry.clockOut) : [];
  return nearby.filter(
    other => isOtherCountedEntry(entry, other) && areOverlapping(entry, other, ctx.at),
  );
}

async function detectOverlap(ctx: Context, entry: Entry): Promise<boolean> {
  return entry.clockOut
    ? (await listOverlappedEntries(ctx, entry)).length > 0
    : isSecondClock(ctx, entry);
}

/**
 * Returns the flag of an entry that is being saved. `overlap` and `reassigned` stay until an admin
 * acts. `long` follows the duration, so a clock-out that syncs late clears it.
 */
export async function resolveFlag(
  ctx: Context,
  entry: Entry,
  before?: Entry,
): Promise<Entry['flag']> {
  if (before?.clockIn === entry.clockIn && before.clockOut === entry.clockOut) {
    return entry.flag;
  }
  const awaitsAdmin = entry.flag === 'overlap' && ctx.actor.role !== 'admin';
  if (awaitsAdmin || (await detectOverlap(ctx, entry))) {
    return 'overlap';
  }
  if (entry.clockOut && minutesBetween(entry.clockIn, entry.clockOut) > LONG_SHIFT_MINUTES) {
    return 'long';
  }
  return entry.flag === 'reassigned' ? 'reassigned' : null;
}
