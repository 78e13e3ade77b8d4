import { compact, groupBy, sortBy, uniq } from 'es-toolkit';
import type { Row } from '../records/collections';
import type { DateRange } from '../time/dateRange';
import { addDays, dayOf, instantAt } from '../time/zone';
import { getBookedSpan, splitIntoSegments, type Segment } from './bookings';
import type { WorkingHours } from './workingHours';
import type { TimeSpan } from './workingTime';

type Task = Row<'tasks'>;

/** One day of one task, for one of its assignees. */
export interface CalendarItem extends Segment {
  task: Task;
  /** Null if the task has no assignee. */
  userId: string | null;
  /** The user's other unfinished tasks at the same time. */
  conflicts: Task[];
}

export const getCellKey = ({ day, userId }: Pick<CalendarItem, 'day' | 'userId'>) =>
  `${day}/${userId}`;

function isDoubleBooked(item: CalendarItem, other: CalendarItem): boolean {
  const areUnfinished = item.task.status !== 'done' && other.task.status !== 'done';
  const shareTime = item.start < other.end && other.start < item.end;
  return item !== other && !!item.userId && areUnfinished && shareTime;
}

/** A cheap test on the stored dates, which spares most tasks the time zone arithmetic. */
const mayOverlap = ({ start, end }: Task, span: TimeSpan) =>
  !!start && start < span.end && (!end || end === start || end > span.start);

function listTaskItems(task: Task, range: DateRange, hours: WorkingHours): CalendarItem[] {
  const span = getBookedSpan(task, hours);
  const userIds = task.assigneeIds.length > 0 ? task.assigneeIds : [null];
  return (span ? splitIntoSegments(span, hours) : [])
    .filter(({ day }) => range.from <= day && day <= range.to)
    .flatMap(segment => userIds.map(userId => ({ ...segment, task, userId, conflicts: [] })));
}

/** Lists the bookings within `range` by start time, with each user's double bookings marked. */
export function buildCalendarItems(
  tasks: Task[],
  range: DateRange,
  hours: WorkingHours,
): CalendarItem[] {
  const rangeStart = instantAt(range.from, '00:00', hours.timeZone);
  const rangeEnd = instantAt(addDays(range.to, 1), '00:00', hours.timeZone);
  const items = tasks
    .filter(task => mayOverlap(task, { start: rangeStart, end: rangeEnd }))
    .flatMap(task => listTaskItems(task, range, hours));
  const markedItems = Object.values(groupBy(items, getCellKey)).flatMap(cellItems =>
    cellItems.map(item => ({
      ...item,
      conflicts: cellItems.filter(other => isDoubleBooked(item, other)).map(other => other.task),
    })),
  );
  return sortBy(markedItems, ['start', 'end', item => item.task.id]);
}

/** The other `tasks` with which `task` would be double booked. */
export function findConflicts(task: Task, tasks: Task[], hours: WorkingHours): Task[] {
  const span = getBookedSpan(task, hours);
  if (!span) {
    return [];
  }
  const candidates = tasks.filter(
    other =>
      other.id !== task.id &&
      mayOverlap(other, span) &&
      other.assigneeIds.some(id => task.assigneeIds.includes(id)),
  );
  const range = { from: dayOf(span.start, hours.timeZone), to: dayOf(span.end, hours.timeZone) };
  const items = buildCalendarItems([task, ...candidates], range, hours);
  return uniq(items.filter(item => item.task === task).flatMap(item => item.conflicts));
}

/**
 * The assignees after a drag from the column of `fromUserId` to that of `toUserId` (null for the
 * unassigned column). With no `fromUserId`, the task goes to `toUserId` unless it is already theirs.
 */
export function replaceAssignee(
  assigneeIds: string[],
  fromUserId: string | null,
  toUserId: string | null,
): string[] {
  if (fromUserId) {
    return uniq(compact(assigneeIds.map(id => (id === fromUserId ? toUserId : id))));
  }
  return toUserId && assigneeIds.includes(toUserId) ? assigneeIds : compact([toUserId]);
}
