import type { Row } from '../records/collections';
import { dayOf } from '../time/zone';

type Task = Row<'tasks'>;

/** Whether a job's unfinished task was booked to end before `day`. */
export function isTaskOverdue(task: Task, day: string, timeZone: string): boolean {
  const end = task.end ?? task.start;
  return !!task.jobId && task.status !== 'done' && !!end && dayOf(end, timeZone) < day;
}

/** A task is due on the days that it is booked for. A job's unfinished task is also due if overdue or undated. */
export function isTaskDueOn(task: Task, day: string, timeZone: string): boolean {
  const isOpenJobTask = !!task.jobId && task.status !== 'done';
  if (!task.start) {
    return isOpenJobTask;
  }
  if (dayOf(task.start, timeZone) > day) {
    return false;
  }
  return isOpenJobTask || dayOf(task.end ?? task.start, timeZone) >= day;
}
