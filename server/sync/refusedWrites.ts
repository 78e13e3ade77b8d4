import type { Knex } from 'knex';
import type { Actor } from '@jobwren/domain/access/roles';
import type { RefusedAttempt, Write } from '@jobwren/domain/sync/protocol';
import type { SqlSource } from '../db/sqlSource';
import { buildValuesCondition } from '../db/tables';

export async function loadRefusedAttempts(
  { batcher }: SqlSource,
  actor: Actor,
  writes: Write[],
): Promise<RefusedAttempt[]> {
  const ids = writes.filter(write => write.attempt).map(write => write.id);
  if (ids.length === 0) {
    return [];
  }
  const hasId = buildValuesCondition('id', ids);
  return batcher.select({
    sql: `select id, attempt, problem from refused_writes
      where business_id = ? and user_id = ? and ${hasId.sql}`,
    bindings: [actor.businessId, actor.id, ...hasId.bindings],
  });
}

export async function saveRefusedAttempts(trx: Knex, actor: Actor, refusals: RefusedAttempt[]) {
  if (refusals.length > 0) {
    await trx('refused_writes').insert(
      refusals.map(refusal => ({ ...refusal, business_id: actor.businessId, user_id: actor.id })),
    );
  }
}
