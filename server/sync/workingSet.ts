import { NIL } from 'uuid';
import { kinds, type Change, type Kind, type Ref } from '@jobwren/domain/records/collections';
import { RECENT_DAYS } from '@jobwren/domain/records/families';
import type { ChangePage } from '@jobwren/domain/sync/protocol';
import type { SqlFragment } from '../db/selectBatcher';
import { sqlName } from '../db/tables';
import { writeCursor, type Cursor } from './cursor';
import type { Reader } from './reader';

export const PAGE_ROWS = 2000;

const RECENT_CUTOFF = `now() - interval '${RECENT_DAYS} days'`;
// A change to a row with a root also updates `changed_at` of its family.
const IS_ACTIVE_ROW = `(is_open or (root_id is null and updated_at > ${RECENT_CUTOFF}))`;
const ACTIVE_FAMILY_IDS = `select id from families
  where business_id = ? and (is_open or changed_at > ${RECENT_CUTOFF})`;

/**
 * The row is outside the working set. Binds the business id. With `is null` or `not exists`,
 * PostgreSQL can expect few matches, and sort the whole table instead of stopping at a full page.
 */
export const IS_ARCHIVED = `not ${IS_ACTIVE_ROW}
  and (select true from (${ACTIVE_FAMILY_IDS} and id = root_id) family) is not true`;

/** The first `limit` rows of the working set after `afterId`, found without scanning the history. */
function buildPageCondition(
  reader: Reader,
  kind: Kind,
  afterId: string,
  limit: number,
): SqlFragment {
  const { businessId } = reader.actor;
  // Applied before `limit`, because a page with fewer rows is taken as the end of its kind.
  const access = reader.buildAccessCondition(kind);
  const selectIds = `select id from ${sqlName(kind)} where business_id = ? and ${access.sql}`;
  const selectBindings = [businessId, ...access.bindings];
  // With `or` in place of `union`, PostgreSQL would search the whole array again for each row.
  return {
    sql: `id = any(array(
        with members as materialized (
          ${selectIds} and ${IS_ACTIVE_ROW}
          union all ${selectIds} and not is_open and root_id = any(array(${ACTIVE_FAMILY_IDS})))
        select id from members where id > ? order by id limit ?))
      order by id`,
    bindings: [...selectBindings, ...selectBindings, businessId, afterId, limit],
  };
}

/**
 * The next page of a fresh copy. Its cursor stays at the version at which the copy began, so
 * whatever changes between pages is sent again afterwards.
 */
export async function readCopyPage(reader: Reader, cursor: Cursor, from: Ref): Promise<ChangePage> {
  const remainingKinds = reader.visibleKinds.filter(
    kind => kinds.indexOf(kind) >= kinds.indexOf(from.kind),
  );
  const changes: Change[] = [];
  for (const kind of remainingKinds) {
    if (changes.length < PAGE_ROWS) {
      const afterId = kind === from.kind ? from.id : NIL;
      const condition = buildPageCondition(reader, kind, afterId, PAGE_ROWS - changes.length);
      changes.push(...(await reader.selectChanges(kind, condition)));
    }
  }
  const reached = changes[PAGE_ROWS - 1];
  return {
    changes: changes.filter(change => change.row),
    cursor: writeCursor({ ...cursor, reached }),
    version: cursor.version,
    more: !!reached,
  };
}
