import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { isJobUnderWay } from '@jobwren/domain/jobs/statusPredicates';
import { inOrder } from '@jobwren/domain/records/order';
import { buildCalendarItems } from '@jobwren/domain/schedule/calendar';
import type { DateRange } from '@jobwren/domain/time/dateRange';
import { useBusiness, useIsOffice, useMe, useStaff } from '../../../hooks/business';
import { useLocal, useRecords } from '../../../hooks/local';

const COLUMN_ORDER = ['field', 'admin', 'office'];

/** The bookings within `range` and the users to give a column. A field worker gets only their own. */
export function useCalendarItems({ from, to }: DateRange) {
  const { id: myId } = useMe();
  const isOffice = useIsOffice();
  const business = useBusiness();
  const staff = useStaff();
  const tasks = useRecords('tasks', isOffice ? { quoteId: null } : { assigneeIds: myId });

  return useMemo(() => {
    const items = buildCalendarItems(tasks, { from, to }, business);
    if (!isOffice) {
      return { items: items.filter(item => item.userId === myId), userIds: [myId] };
    }
    const bookedUserIds = new Set(items.map(item => item.userId));
    const users = staff.filter(user => user.active || bookedUserIds.has(user.id));
    const userIds = sortBy(users, [user => COLUMN_ORDER.indexOf(user.role), 'name']).map(
      user => user.id,
    );
    // Bookings with no assignee need action, so their column comes first whenever there are any.
    return { items, userIds: bookedUserIds.has(null) ? [null, ...userIds] : [...userIds, null] };
  }, [tasks, from, to, business, staff, isOffice, myId]);
}

/** The unfinished tasks with no start date: those of jobs under way, and events. Oldest job first. */
export function useUnscheduledTasks() {
  return useLocal(['unscheduledTasks'], records => {
    const tasks = records.list('tasks', { start: null, quoteId: null }).filter(task => {
      const job = records.get('jobs', task.jobId);
      return task.status !== 'done' && (!job || isJobUnderWay(job));
    });
    return sortBy(inOrder(tasks), [task => records.get('jobs', task.jobId)?.createdAt ?? '']);
  });
}
