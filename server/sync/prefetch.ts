import { z } from 'zod';
import type { Actor } from '@jobwren/domain/access/roles';
import { operationAt } from '@jobwren/domain/operations/catalogue';
import { referencedKind } from '@jobwren/domain/operations/references';
import type { Kind, Ref } from '@jobwren/domain/records/collections';
import type { Source } from '@jobwren/domain/records/source';
import type { Write } from '@jobwren/domain/sync/protocol';

/** The records that the input of `write` names. The input has not been validated yet. */
function listNamedRecords({ route, input }: Write): Ref[] {
  return Object.entries(input).flatMap(([field, id]) => {
    const kind = field === 'id' ? operationAt(route)?.kind : getReferencedKind(field, input);
    return kind && typeof id === 'string' && z.regexes.guid.test(id) ? { kind, id } : [];
  });
}

function getReferencedKind(field: string, { parentType }: Write['input']): Kind | undefined {
  const isParent = field === 'parentId' && typeof parentType === 'string';
  return referencedKind(isParent ? `${parentType}Id` : field);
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
  await Promise.all(refs.map(({ kind, id }) => source.get(kind, id)));
}
