import { groupBy, sortBy, uniq } from 'es-toolkit';
import type { Row } from '../records/collections';
import type { DateRange } from '../time/dateRange';
import { addDays, instantAt } from '../time/zone';
import { getBookedSpan, splitIntoSegments, type Segment } from './bookings';
import type { WorkingHours } from './workingHours';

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
    .filter(({ start, end }) => !!start && start < rangeEnd && (!end || end >= rangeStart))
    .flatMap(task => listTaskItems(task, range, hours));
  const markedItems = Object.values(groupBy(items, getCellKey)).flatMap(cellItems =>
    cellItems.map(item => ({
      ...item,
      conflicts: cellItems.filter(other => isDoubleBooked(item, other)).map(other => other.task),
    })),
  );
  return sortBy(markedItems, ['start', 'end', item => item.task.id]);
}

/** Hands one assignee's share of a task to another user. Null stands for nobody. */
export function replaceAssignee(
  assigneeIds: string[],
  fromUserId: string | null,
  toUserId: string | null,
): string[] {
  const replaced = fromUserId
    ? assigneeIds.map(id => (id === fromUserId ? toUserId : id))
    : [...assigneeIds, toUserId];
  return uniq(replaced.filter(id => id !== null));
}
