import { isJobUnderWay } from '../jobs/statusPredicates';
import type { Row } from '../records/collections';
import { inOrder } from '../records/order';
import type { Source } from '../records/source';
import { dayOf } from '../time/zone';
import { findCoordinates, getDistanceMetres } from './coordinates';
import type { TeamPosition } from './positions';

export interface WorkerPosition extends TeamPosition {
  /** Radius of uncertainty, in metres. */
  accuracy?: number;
}

/** An uncertainty up to this is accepted whatever the radius. Approximate location is far above it. */
const ACCEPTED_ACCURACY_METRES = 200;

function isWithinAlertRadius(
  business: Row<'business'>,
  job: Row<'jobs'>,
  position: WorkerPosition,
) {
  const center = findCoordinates(job);
  const radiusMetres = job.alertRadius ?? business.clientAlertRadius;
  const isAccurate = (position.accuracy ?? 0) <= Math.max(radiusMetres, ACCEPTED_ACCURACY_METRES);
  return !!center && isAccurate && getDistanceMetres(position, center) <= radiusMetres;
}

const isBookedForAnotherDay = ({ start, end }: Row<'tasks'>, day: string, timeZone: string) =>
  !!start && (day < dayOf(start, timeZone) || day > dayOf(end ?? start, timeZone));

/** The tasks on `job` that the worker at `position` is arriving for. Empty if this is no arrival. */
export async function listArrivalTasks(
  records: Source,
  business: Row<'business'>,
  job: Row<'jobs'>,
  position: WorkerPosition,
): Promise<Row<'tasks'>[]> {
  if (!isJobUnderWay(job) || !isWithinAlertRadius(business, job, position)) {
    return [];
  }
  const day = dayOf(position.at, business.timeZone);
  const tasks = await records.list('tasks', { jobId: job.id, assigneeIds: position.userId });
  return inOrder(tasks).filter(
    task => task.status !== 'done' && !isBookedForAnotherDay(task, day, business.timeZone),
  );
}
