import { isString, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { Actor } from '@jobwren/domain/access/roles';
import { instant } from '@jobwren/domain/core/fields';
import { operationAt } from '@jobwren/domain/operations/catalogue';
import { referencedKind } from '@jobwren/domain/operations/references';
import type { Kind, Ref } from '@jobwren/domain/records/collections';
import type { Source } from '@jobwren/domain/records/source';
import type { Write } from '@jobwren/domain/sync/protocol';
import { addMinutes } from '@jobwren/domain/time/zone';

// Inputs have not been validated yet.
const isId = (value: unknown): value is string =>
  typeof value === 'string' && z.regexes.guid.test(value);

function listNamedRecords({ route, input }: Write): Ref[] {
  return Object.entries(input).flatMap(([field, id]) => {
    const kind = field === 'id' ? operationAt(route)?.kind : getReferencedKind(field, input);
    return kind && isId(id) ? { kind, id } : [];
  });
}

function getReferencedKind(field: string, { parentType }: Write['input']): Kind | undefined {
  const isParent = field === 'parentId' && typeof parentType === 'string';
  return referencedKind(isParent ? `${parentType}Id` : field);
}

/** The jobs whose totals `writes` change by recording time. */
const listTimedJobIds = (writes: Write[]) =>
  writes
    .filter(({ route }) => operationAt(route)?.kind === 'timeEntries')
    .map(({ input }) => input.jobId)
    .filter(isId);

/** Reaches the previous day at UTC−12 and the same day at UTC+14, in steps of at most a day. */
const NEARBY_HOURS = [-36, -12, 12, 14];

/** The days that the overlap checks of `writes` read, whatever the business's time zone. */
function listNearbyDays(writes: Write[]): string[] {
  const utcHours = writes
    .map(({ input }) => input.clockIn ?? input.at)
    .filter(isString)
    .map(text => `${text.slice(0, 13)}:00:00Z`);
  const days = uniq(utcHours)
    .filter(hour => instant.safeParse(hour).success)
    .flatMap(hour => NEARBY_HOURS.map(offset => addMinutes(hour, offset * 60).slice(0, 10)));
  return uniq(days);
}

/**
 * Fills the cache of `source` with the records that `writes` are about to read one at a time.
 * Results never depend on it.
 */
export async function prefetchRecords(
  source: Source,
  actor: Actor,
  writes: Write[],
): Promise<void> {
  const refs: Ref[] = [
    { kind: 'business', id: actor.businessId },
    { kind: 'users', id: actor.id },
    ...writes.flatMap(listNamedRecords),
  ];
  await Promise.all([
    ...refs.map(({ kind, id }) => source.get(kind, id)),
    ...listTimedJobIds(writes).flatMap(jobId => [
      source.list('timeEntries', { jobId, userId: actor.id }),
      source.list('workRecords', { jobId, userId: actor.id }),
    ]),
    ...listNearbyDays(writes).map(day => source.list('timeEntries', { day, userId: actor.id })),
  ]);
}
