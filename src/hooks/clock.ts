import { maxBy } from 'es-toolkit';
import { setTaskStatus } from '@jobwren/domain/jobs/tasks';
import { clockIn, clockOut, switchTask } from '@jobwren/domain/time/clock';
import { useMe } from './business';
import { useRunningEntry } from './jobs';
import { useLocal, usePerform } from './local';

const getNow = () => new Date().toISOString();

/** The signed-in user's running entry, and the actions on it. */
export function useClock() {
  const perform = usePerform();
  const runningEntry = useRunningEntry();

  /** Clocks in on `taskId`, or switches to it. Null means general time, on no job. */
  function startTask(taskId: string | null) {
    return runningEntry
      ? perform(switchTask, { id: runningEntry.id, taskId, at: getNow() })
      : perform(clockIn, { taskId, at: getNow() });
  }

  async function stopClock() {
    if (runningEntry) {
      await perform(clockOut, { id: runningEntry.id, at: getNow() });
    }
  }

  /** Marks a task done. If it was being timed, the clock continues as general time. */
  async function finishTask(taskId: string) {
    await perform(setTaskStatus, { id: taskId, status: 'done' });
    if (runningEntry?.taskId === taskId) {
      await startTask(null);
    }
  }

  return { runningEntry, startTask, stopClock, finishTask };
}

/** The user's most recent time entry, optionally on one job. */
export function useLatestEntry(filter?: { jobId: string }) {
  const userId = useMe().id;
  return useLocal(['latestEntry', userId, filter], records =>
    maxBy(records.list('timeEntries', { ...filter, userId }), entry => Date.parse(entry.clockIn)),
  );
}
