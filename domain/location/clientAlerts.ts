import type { Row } from '../records/collections';
import { dayOf } from '../time/zone';
import { getDistanceMetres, type Coordinates } from './coordinates';

/** An uncertainty up to this is accepted whatever the radius. Approximate location is far above it. */
const ACCEPTED_ACCURACY_METRES = 200;

/** False for a position too uncertain to show that the worker is inside the radius. */
export function isWithinRadius(
  position: Coordinates & { accuracy?: number },
  center: Coordinates,
  radiusMetres: number,
): boolean {
  const isAccurate = (position.accuracy ?? 0) <= Math.max(radiusMetres, ACCEPTED_ACCURACY_METRES);
  return isAccurate && getDistanceMetres(position, center) <= radiusMetres;
}

/** Whether a task's booking includes `day`. A task with no booking may be done on any day. */
export function isWorkableOn(
  { start, end }: Pick<Row<'tasks'>, 'start' | 'end'>,
  day: string,
  timeZone: string,
): boolean {
  return !start || (dayOf(start, timeZone) <= day && day <= dayOf(end ?? start, timeZone));
}
