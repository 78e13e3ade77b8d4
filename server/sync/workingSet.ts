import { NIL } from 'uuid';
import { kinds, type Change, type Ref } from '@jobwren/domain/records/collections';
import { RECENT_DAYS } from '@jobwren/domain/records/families';
import type { ChangePage } from '@jobwren/domain/sync/protocol';
import { writeCursor, type Cursor } from './cursor';
import type { Reader } from './reader';

export const PAGE_ROWS = 2000;

const lately = `now() - interval '${RECENT_DAYS} days'`;
export const IN_WORKING_SET = `(is_open or updated_at > ${lately} or root_id in (
  select id from families where business_id = ? and (is_open or changed_at > ${lately})))`;

/**
 * The next page of a fresh copy. Its cursor stays at the version at which the copy began, so
 * whatever changes between pages is sent again afterwards.
 */
export async function copyPage(reader: Reader, cursor: Cursor, from: Ref): Promise<ChangePage> {
  const read: Change[] = [];
  for (const kind of reader.kinds.filter(each => kinds.indexOf(each) >= kinds.indexOf(from.kind))) {
    if (read.length < PAGE_ROWS) {
      const query = reader
        .select(kind)
        .whereRaw(IN_WORKING_SET, [reader.actor.businessId])
        .where('id', '>', kind === from.kind ? from.id : NIL)
        .orderBy('id')
        .limit(PAGE_ROWS - read.length);
      read.push(...(await reader.read(kind, query)));
    }
  }
  const reached = read[PAGE_ROWS - 1];
  return {
    changes: read.filter(change => change.row),
    cursor: writeCursor({ ...cursor, reached }),
    version: cursor.version,
    more: !!reached,
  };
}
