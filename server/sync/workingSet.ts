import { NIL } from 'uuid';
import { kinds, type Change, type Ref } from '@jobwren/domain/records/collections';
import { RECENT_DAYS } from '@jobwren/domain/records/families';
import type { ChangePage } from '@jobwren/domain/sync/protocol';
import { writeCursor, type Cursor } from './cursor';
import type { Reader } from './reader';

export const PAGE_ROWS = 2000;

const RECENT_CUTOFF = `now() - interval '${RECENT_DAYS} days'`;
// A change to a row with a root also updates `changed_at` of its family.
const IS_ACTIVE_ROW = `(is_open or (root_id is null and updated_at > ${RECENT_CUTOFF}))`;
const ACTIVE_FAMILY_IDS = `select id from families
  where business_id = ? and (is_open or changed_at > ${RECENT_CUTOFF})`;

// Each condition binds the business id. The first collects the active families and finds their
// rows by index. Its negation looks up the family of each row, which suits a short page.
const IN_WORKING_SET = `(${IS_ACTIVE_ROW} or root_id = any(array(${ACTIVE_FAMILY_IDS})))`;
export const IS_ARCHIVED = `not ${IS_ACTIVE_ROW} and (${ACTIVE_FAMILY_IDS} and id = root_id) is null`;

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
      const condition = {
        sql: `${IN_WORKING_SET} and id > ? order by id limit ?`,
        bindings: [reader.actor.businessId, afterId, PAGE_ROWS - changes.length],
      };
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
