import { groupBy, uniqBy } from 'es-toolkit';
import { say } from '@jobwren/domain/text/say';
import { findDuplicates, indexById } from './compare';

const DAY_MS = 24 * 3600_000;
const [REPEAT_NOTE_PREFIX] = say('repeats.created', { date: '|' }).split('|');

/** A phone never conflicts with itself: if it alone ticked an item, its last tick stands. */
export function* checkChecklistTicks({ journal, snapshot }) {
  const [results, tasks] = [indexById(snapshot.appliedWrites), indexById(snapshot.tasks)];
  const ticks = [...journal.writes.values()].filter(
    ({ id, route, input }) =>
      route === 'POST /tasks/:id/tick' && results.has(id) && tasks.has(input.id),
  );
  for (const itemTicks of Object.values(groupBy(ticks, ({ input }) => input.id + input.item))) {
    const { id, item, done } = itemTicks.at(-1).input;
    const isFromOnePhone = uniqBy(itemTicks, write => results.get(write.id).userId).length === 1;
    const storedTick = tasks.get(id).checklistTicks.find(tick => tick.item === item);
    if (isFromOnePhone && storedTick?.done !== done) {
      yield `task ${id}: the last tick of "${item}" is lost`;
    }
  }
}

/** Each occurrence of a repeat that was due before today has been created, and only once. */
export function* checkRepeatJobsCreatedOnce({ snapshot }) {
  for (const { id, status, nextDate, leadDays } of snapshot.repeatJobs) {
    if (status === 'active' && Date.parse(nextDate) - leadDays * DAY_MS < Date.now() - DAY_MS) {
      yield `repeat ${id} has not created its job for ${nextDate}`;
    }
  }
  const jobs = indexById(snapshot.jobs);
  const creationNotes = snapshot.history.filter(
    ({ parentId, text }) => jobs.get(parentId)?.repeatJobId && text.startsWith(REPEAT_NOTE_PREFIX),
  );
  for (const id of findDuplicates(creationNotes.map(note => note.parentId))) {
    yield `job ${id} was created more than once`;
  }
}
