import { takeWhile } from 'es-toolkit';
import type { Knex } from 'knex';
import type { Actor } from '@jobwren/domain/access/roles';
import { refuse } from '@jobwren/domain/core/refusal';
import type { Change, Kind, Ref, Row } from '@jobwren/domain/records/collections';
import type { ChangePage } from '@jobwren/domain/sync/protocol';
import { selectRows } from '../db/tables';
import { readCursor, START_OF_COPY, versionsOf, writeCursor, type Cursor } from './cursor';
import { Reader } from './reader';
import { copyPage, PAGE_ROWS } from './workingSet';

interface Version extends Cursor {
  kinds: Kind[];
  size: number;
}

const PAGE_VERSIONS = 500;

/** A page holds whole versions, so that a phone never keeps half of a write. */
async function changesPage(reader: Reader, cursor: Cursor, later: Version[]): Promise<ChangePage> {
  let rows = 0;
  const versions = takeWhile(
    later,
    ({ size }, index) => (rows += size) - size < PAGE_ROWS && index < PAGE_VERSIONS,
  );
  const last = versions.at(-1) ?? cursor;
  const page = {
    cursor: writeCursor(last),
    version: last.version,
    more: later.length > versions.length,
  };
  if (versions.length === 0) {
    return { ...page, changes: [] };
  }
  const span: [number, number] = [cursor.version + 1, last.version];
  const touched = reader.kinds.filter(kind =>
    versions.some(version => version.kinds.includes(kind)),
  );
  const ofBusiness = (table: string) =>
    reader.db(table).where('business_id', reader.actor.businessId);

  const deleted: Ref[] = await ofBusiness('deletions')
    .whereBetween('version', span)
    .whereIn('kind', touched)
    .select('kind', 'id');
  const changes: Change[][] = [deleted.map(ref => ({ ...ref, row: null }))];
  for (const kind of touched) {
    const read = await reader.read(kind, reader.select(kind).whereBetween('version', span));
    // Only a task leaves someone's sight without a fresh copy: when another worker takes it.
    changes.push(read.filter(change => change.row || kind === 'tasks'));
  }
  changes.push(
    await reader.families(
      await ofBusiness('families').whereBetween('woke_version', span).pluck('id'),
    ),
  );
  return { ...page, changes: changes.flat() };
}

export async function changesSince(
  db: Knex,
  { id, businessId }: Actor,
  since?: string,
): Promise<ChangePage> {
  // Read again, because the user's role can change while their phone waits for news.
  const user: Row<'users'> | undefined = await selectRows(db, businessId, 'users', { id }).first();
  if (!user?.active) {
    refuse(401, 'auth.signIn');
  }
  const reader = new Reader(db, user);
  const freshCopy = async (fresh: ChangePage['fresh']) => {
    const head: Cursor = await versionsOf(db, businessId)
      .orderBy('version', 'desc')
      .first('version', 'token');
    return { ...(await copyPage(reader, head, START_OF_COPY)), fresh };
  };
  if (!since || since === '0') {
    return freshCopy('first');
  }
  const cursor = readCursor(since);
  const [own, ...later]: Version[] = await versionsOf(db, businessId)
    .where('version', '>=', cursor.version)
    .orderBy('version')
    .limit(PAGE_VERSIONS + 2);
  if (own?.token !== cursor.token) {
    return freshCopy('restored');
  }
  if (user.scopeVersion > cursor.version) {
    return freshCopy('rescoped');
  }
  return cursor.reached
    ? copyPage(reader, cursor, cursor.reached)
    : changesPage(reader, cursor, later);
}
