import { orderBy } from 'es-toolkit';
import { isJobFinished } from '@jobwren/domain/jobs/statusPredicates';
import type { Row } from '@jobwren/domain/records/collections';
import type { Where } from '@jobwren/domain/records/source';
import { getVisitDay, isRepeatOpen } from '@jobwren/domain/repeats/recurrence';
import { getFirstBookedDay } from '@jobwren/domain/repeats/template';
import { useBusiness } from '../../hooks/business';
import { useLocal } from '../../hooks/local';
import { useToday } from '../../hooks/time';
import type { Records } from '../../services/recordStore';

/** The jobs matching `where` in the local copy, latest first. `day` is undefined for an unbooked job. */
function listJobsWithDay(records: Records, where: Where<'jobs'>, timeZone: string) {
  const jobs = records.list('jobs', where).map(job => {
    const tasks = records.list('tasks', { jobId: job.id });
    return { job, day: getFirstBookedDay(tasks, timeZone) };
  });
  return orderBy(jobs, [({ job, day }) => day ?? job.createdAt], ['desc']);
}

export function useJobsWithDay(where: Where<'jobs'>) {
  const { timeZone } = useBusiness();
  return useLocal(['jobsWithDay', where, timeZone], records =>
    listJobsWithDay(records, where, timeZone),
  );
}

/** Every repeat, soonest first. `nextVisit` is its next unfinished job's day, or else the next to book. */
export function useRepeatList() {
  const business = useBusiness();
  const today = useToday();
  const { timeZone, workingDays } = business;

  function getNextVisit(records: Records, repeat: Row<'repeatJobs'>): string | null {
    const bookedVisit = listJobsWithDay(records, { repeatJobId: repeat.id }, timeZone)
      .filter(({ job, day }) => day && day >= today && !isJobFinished(job))
      .at(-1);
    const isRunning = repeat.status === 'active' && isRepeatOpen(repeat);
    return bookedVisit?.day ?? (isRunning ? getVisitDay(repeat, repeat.nextDate, business) : null);
  }

  return useLocal(['repeatList', today, timeZone, workingDays], records => {
    const items = records.list('repeatJobs').map(repeat => ({
      repeat,
      clientName: records.get('clients', repeat.clientId)?.name,
      nextVisit: getNextVisit(records, repeat),
    }));
    return orderBy(items, [item => !item.nextVisit, 'nextVisit', 'clientName'], ['asc']);
  });
}
