import { addDays, dayOf } from '@jobwren/domain/time/zone';
import { hire, openJob, signUp } from './firm';

export const STROKES = 'M100 300L300 100L500 400M600 200L600 200';

/** A date counted from today, in the zone of the business that `signUp` creates. */
export const getDateFromToday = dayCount =>
  addDays(dayOf(new Date().toISOString(), 'Australia/Sydney'), dayCount);

/** Signs up a business with one worker, whose task has a checklist of two items. */
export async function createChecklistJob(server) {
  const admin = await signUp(server);
  const worker = await hire(server, admin);
  const { client, job, task } = await openJob(admin, [worker.id]);
  await admin.patch(`/tasks/${task.id}`, { checklist: 'Isolate supply\nTest polarity' });
  return { admin, worker, client, job, task };
}
