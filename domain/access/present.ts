import { omit, pick } from 'es-toolkit';
import type { Kind, Row } from '../records/collections';
import { matcher, type Source } from '../records/source';
import type { Actor } from './roles';
import { sights, type Sight } from './sights';

export const sightOf = <K extends Kind>(me: Actor, kind: K): Sight<K> | undefined =>
  sights[me.role][kind];

/** A record as this user may see it, or null. Every answer of the server passes through here. */
export async function present<K extends Kind>(
  records: Source,
  me: Actor,
  kind: K,
  row: Row<K> | null | undefined,
): Promise<Row<K> | null> {
  const sight = sightOf(me, kind);
  if (!row || !sight || !matcher(sight.where?.(me))(row)) {
    return null;
  }
  if (!sight.when || (await sight.when(row, me, records))) {
    // `omit` deletes keys, which makes an object slower to serialize, so most rows avoid it.
    const { stamps: _stamps, ...fields } = row;
    return (sight.hide ? omit(fields as Row<K>, sight.hide) : fields) as Row<K>;
  }
  const glimpse = await sight.glimpse?.(row, records);
  const identity = pick(row, ['id', 'businessId', 'version', 'createdAt', 'updatedAt']);
  return glimpse ? ({ ...identity, ...glimpse } as unknown as Row<K>) : null;
}
