import { isString, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { Actor } from '@jobwren/domain/access/roles';
import { date } from '@jobwren/domain/core/fields';
import { operationAt } from '@jobwren/domain/operations/catalogue';
import { referencedKind } from '@jobwren/domain/operations/references';
import type { Kind, Ref } from '@jobwren/domain/records/collections';
import type { Source } from '@jobwren/domain/records/source';
import type { Write } from '@jobwren/domain/sync/protocol';
import { addDays } from '@jobwren/domain/time/zone';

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

/** The days that the overlap checks of `writes` read, whatever the business's time zone. */
function listNearbyDays(writes: Write[]): string[] {
  const utcDays = writes
    .map(({ input }) => input.clockIn ?? input.at)
    .filter(isString)
    .map(instant => instant.slice(0, 10));
  return uniq(utcDays)
    .filter(day => date.safeParse(day).success)
    .flatMap(day => [-2, -1, 0, 1].map(offset => addDays(day, offset)));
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
  // One write reads its own days more cheaply than this guess would.
  const days = writes.length > 1 ? listNearbyDays(writes) : [];
  await Promise.all([
    ...refs.map(({ kind, id }) => source.get(kind, id)),
    ...listTimedJobIds(writes).flatMap(jobId => [
      source.list('timeEntries', { jobId, userId: actor.id }),
      source.list('workRecords', { jobId, userId: actor.id }),
    ]),
    ...days.map(day => source.list('timeEntries', { day, userId: actor.id })),
  ]);
}
