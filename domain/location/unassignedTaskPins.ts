import { isJobUnderWay } from '../jobs/statusPredicates';
import type { Row } from '../records/collections';
import type { Draft } from '../records/draft';

const affectsTaskPins = (before: Row<'jobs'>, after: Row<'jobs'>) =>
  before.lat !== after.lat ||
  before.lng !== after.lng ||
  isJobUnderWay(before) !== isJobUnderWay(after);

/**
 * A field worker receives an unassigned task with its job's coordinates, but not the job. When the
 * job moves, stops or resumes, this writes those tasks again so that they sync again.
 */
export async function settleUnassignedTaskPins(records: Draft): Promise<void> {
  for (const { before, after } of await records.changesOf('jobs')) {
    if (before && after && affectsTaskPins(before, after)) {
      const tasks = await records.list('tasks', { jobId: after.id });
      tasks
        .filter(task => task.assigneeIds.length === 0)
        .forEach(task => records.put('tasks', task));
    }
  }
}
