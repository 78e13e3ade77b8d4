import { orderBy, sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isTaskDueOn } from '@jobwren/domain/jobs/dueTasks';
import { isJobUnderWay } from '@jobwren/domain/jobs/statusPredicates';
import type { Row } from '@jobwren/domain/records/collections';
import type { Records } from '../services/recordStore';
import { sortByKey, sortNewestFirst } from '../utils/sort';
import { useBusiness, useMe, useStaff } from './business';
import { useLocal, useRecord, useRecords } from './local';
import { useToday } from './time';

/** Newest first, with invoiced jobs last. */
export const useJobs = () =>
  useLocal(['jobs'], records =>
    sortByKey(sortNewestFirst(records.list('jobs')), job => Number(job.status === 'invoiced')),
  );

/** Pairs `tasks` with their jobs, by start time. It omits the tasks of jobs that are not under way. */
function listCurrentTasks(records: Records, tasks: Row<'tasks'>[]) {
  const rows = tasks
    .map(task => ({ task, job: records.get('jobs', task.jobId) }))
    .filter(({ job }) => !job || isJobUnderWay(job));
  return sortBy(rows, [
    ({ task }) => task.start === null,
    ({ task }) => task.start ?? '',
    ({ task }) => task.position,
  ]);
}

/** The user's job tasks and events. `job` is missing until a taken task has synced. */
function useAssignedTasks() {
  const userId = useMe().id;
  return useLocal(['assignedTasks', userId], records =>
    listCurrentTasks(records, records.list('tasks', { assigneeIds: userId, quoteId: null })),
  );
}

const isTakeable = (task: Row<'tasks'>) =>
  !!task.jobId && task.assigneeIds.length === 0 && task.status !== 'done';

export const useUnassignedTasks = () =>
  useLocal(['unassignedTasks'], records =>
    listCurrentTasks(records, records.list('tasks').filter(isTakeable)),
  );

/** The tasks that the user can clock in on. */
export const useStartableTasks = () =>
  useAssignedTasks().filter(({ task }) => task.jobId && task.status !== 'done');

/** Today's part of `useAssignedTasks`, with finished tasks last. */
export function useTodaysTasks() {
  const assignedTasks = useAssignedTasks();
  const today = useToday();
  const { timeZone } = useBusiness();
  return useMemo(() => {
    const dueTasks = assignedTasks.filter(({ task }) => isTaskDueOn(task, today, timeZone));
    return sortBy(dueTasks, [({ task }) => task.status === 'done']);
  }, [assignedTasks, today, timeZone]);
}

/** A job's client and site. Without a site, `address` is the client's. */
export function useJobSite(job: Row<'jobs'>) {
  const client = useRecord('clients', job.clientId);
  const site = useRecord('sites', job.siteId);
  return { client, site, address: (site ?? client)?.address.replace(/\s*\n\s*/g, ', ') ?? '' };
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
