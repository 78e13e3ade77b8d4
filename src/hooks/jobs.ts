import { orderBy, sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { dayOf } from '@jobwren/domain/time/zone';
import { useBusiness, useMe, useStaff } from './business';
import { useLocal, useRecords } from './local';
import { useToday } from './time';

export const isUnderWay = (job: Row<'jobs'>) =>
  job.status === 'scheduled' || job.status === 'active';

export const useJobs = () =>
  useLocal(['jobs'], records =>
    orderBy(records.list('jobs'), ['createdAt'], ['desc']).map(job => ({
      job,
      client: records.get('clients', job.clientId),
    })),
  );

/** The user's tasks that are booked for today, or are still to do from before or have no date. */
export function useTodaysTasks() {
  const me = useMe();
  const today = useToday();
  const { timeZone } = useBusiness();
  return useLocal(['todaysTasks', me.id, today, timeZone], records => {
    const mine = records
      .list('tasks', { assigneeIds: me.id, quoteId: null })
      .map(task => ({ task, job: records.get('jobs', task.jobId) }));
    const due = mine.filter(({ task, job }) => {
      const begun = !task.start || dayOf(task.start, timeZone) <= today;
      const bookedToday = begun && !!task.start && dayOf(task.end ?? task.start, timeZone) >= today;
      return job ? isUnderWay(job) && (task.status === 'done' ? bookedToday : begun) : bookedToday;
    });
    return sortBy(due, [({ task }) => task.start ?? '9', ({ task }) => task.position]);
  });
}

/** The time entry that the user is clocked in on. */
export function useRunningEntry() {
  const open = useRecords('timeEntries', { clockOut: null, userId: useMe().id });
  return orderBy(open, ['clockIn'], ['desc'])[0];
}

/** Active staff as picker options, plus any deactivated user who is in `assigneeIds`. */
export function useAssigneeOptions(assigneeIds: string[] = []) {
  const { t } = useTranslation();
  return useStaff()
    .filter(user => user.active || assigneeIds.includes(user.id))
    .map(user => ({ value: user.id, label: user.name, detail: t(`common.roles.${user.role}`) }));
}
