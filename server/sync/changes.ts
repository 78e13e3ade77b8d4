import { takeWhile, uniq } from 'es-toolkit';
import { refuse } from '@jobwren/domain/core/refusal';
import type { Change, Kind, Ref } from '@jobwren/domain/records/collections';
import type { ChangePage } from '@jobwren/domain/sync/protocol';
import type { SqlSource } from '../db/sqlSource';
import { readCursor, START_OF_COPY, writeCursor, type Cursor } from './cursor';
import { Reader } from './reader';
import { PAGE_ROWS, readCopyPage } from './workingSet';

interface Version extends Cursor {
  kinds: Kind[];
  size: number;
}

type VersionRange = [first: number, last: number];

const PAGE_VERSIONS = 500;

const selectVersions = ({ batcher, businessId }: SqlSource, clauses: string, ...values: number[]) =>
  batcher.select<Version>({
    sql: `select version, token, kinds, size from sync_versions where business_id = ? ${clauses}`,
    bindings: [businessId, ...values],
  });

/** The selects do not depend on the actor, so all users of a snapshot share their results. */
async function readChanges(reader: Reader, range: VersionRange, changedKinds: Kind[]) {
  const { records } = reader;
  const bindings = [records.businessId, ...range];
  const visibleKinds = reader.visibleKinds.filter(kind => changedKinds.includes(kind));

  async function readChangedRows(kind: Kind): Promise<Change[]> {
    const rows = await records.selectWhere(kind, {
      sql: 'version between ? and ?',
      bindings: range,
    });
    // Only a task leaves someone's sight without a fresh copy: when another worker takes it.
    return (await reader.presentRows(kind, rows)).filter(({ row }) => row || kind === 'tasks');
  }

  const [deletions, wokenFamilies, changedRows] = await Promise.all([
    records.batcher.select<Ref>({
      sql: 'select kind, id from deletions where business_id = ? and version between ? and ?',
      bindings,
    }),
    records.batcher.select<{ id: string }>({
      sql: 'select id from families where business_id = ? and woke_version between ? and ?',
      bindings,
    }),
    Promise.all(visibleKinds.map(readChangedRows)),
  ]);
  return [
    ...deletions
      .filter(({ kind }) => visibleKinds.includes(kind))
      .map(ref => ({ ...ref, row: null })),
    ...changedRows.flat(),
    ...(await reader.readFamilies(wokenFamilies.map(family => family.id))),
  ];
}

/** A page holds whole versions, so that a phone never keeps half of a write. */
async function readVersionsPage(
  reader: Reader,
  cursor: Cursor,
  later: Version[],
): Promise<ChangePage> {
  let rowCount = 0;
  const versions = takeWhile(
    later,
    ({ size }, index) => (rowCount += size) - size < PAGE_ROWS && index < PAGE_VERSIONS,
  );
  const last = versions.at(-1);
  const changedKinds = uniq(versions.flatMap(version => version.kinds));
  return {
    changes: last
      ? await readChanges(reader, [cursor.version + 1, last.version], changedKinds)
      : [],
    cursor: writeCursor(last ?? cursor),
    version: (last ?? cursor).version,
    more: later.length > versions.length,
  };
}

/** `records` must read from one snapshot. */
export async function readChangePage(
  records: SqlSource,
  userId: string,
  since?: string,
): Promise<ChangePage> {
  const cursor = since && since !== '0' ? readCursor(since) : undefined;
  // The user is read again, because their role can change while their phone waits for a write.
  const [user, [own, ...later]] = await Promise.all([
    records.get('users', userId),
    cursor
      ? selectVersions(
          records,
          `and version >= ? order by version limit ${PAGE_VERSIONS + 2}`,
          cursor.version,
        )
      : [],
  ]);
  if (!user?.active) {
    refuse(401, 'auth.signIn');
  }
  const reader = new Reader(records, user);

  async function startFreshCopy(fresh: ChangePage['fresh']): Promise<ChangePage> {
    const [head] = await selectVersions(records, 'order by version desc limit 1');
    return {
      ...(await readCopyPage(reader, head ?? refuse(401, 'auth.signIn'), START_OF_COPY)),
      fresh,
    };
  }

  if (!cursor) {
    return startFreshCopy('first');
  }
  if (own?.token !== cursor.token) {
    return startFreshCopy('restored');
  }
  if (user.scopeVersion > cursor.version) {
    return startFreshCopy('rescoped');
  }
  return cursor.reached
    ? readCopyPage(reader, cursor, cursor.reached)
    : readVersionsPage(reader, cursor, later);
}
