import { randomBytes } from 'node:crypto';
import { groupBy, mapKeys, memoize, uniq } from 'es-toolkit';
import type { Knex } from 'knex';
import type { Actor } from '@jobwren/domain/access/roles';
import type { Change, Kind, Row } from '@jobwren/domain/records/collections';
import type { Draft } from '@jobwren/domain/records/draft';
import { isOpen, RECENT_DAYS, rootKinds, rootOf } from '@jobwren/domain/records/families';
import { isSearchableKind } from '@jobwren/domain/search/fields';
import type { Applied } from '@jobwren/domain/sync/protocol';
import { jobsFor } from '../background/triggers';
import { runPrepared } from '../db/prepared';
import { listStoredFields, sqlName } from '../db/tables';
import { listChangedSearchRows } from '../search/searchChanges';
import { INSERT_SEARCH_ROWS } from '../search/searchTexts';
import { NEWS_CHANNEL } from './news';
import { buildTimeTotalsSql, listTimeDifferences } from './timeTotals';

/** A step of the commit, and the rows that it reads from its `:rows` parameter. */
type Step = [sql: string, rows: object[]];

/** A record as its table holds it. */
export const toColumns = (kind: Kind, row: Row) => ({
  ...mapKeys(row as Record<string, unknown>, (_value, field) => sqlName(field)),
  root_id: rootOf(kind, row),
  is_open: isOpen(kind, row),
});

const getUpsertSql = memoize((kind: Kind) => {
  const table = sqlName(kind);
  const columns = [...listStoredFields(kind), 'rootId', 'isOpen'].map(field => sqlName(field));
  const assignments = columns.map(name => `"${name}" = excluded."${name}"`);
  return `insert into ${table} select * from json_populate_recordset(null::${table}, :rows)
    on conflict (business_id, id) do update set ${assignments.join(', ')}`;
});

function storeRows(kind: Kind, changes: Change[]): Step[] {
  return [
    [getUpsertSql(kind), changes.flatMap(({ row }) => (row ? toColumns(kind, row) : []))],
    [
      `delete from ${sqlName(kind)} where business_id = :businessId
       and id in (select id from json_to_recordset(:rows) as gone(id uuid))`,
      changes.filter(({ row }) => !row),
    ],
  ];
}

async function buildSearchSteps(draft: Draft, changes: Change[]): Promise<Step[]> {
  const deletions = changes.filter(({ kind, row }) => !row && isSearchableKind(kind));
  return [
    [
      `${INSERT_SEARCH_ROWS} on conflict (business_id, record_id, record_table)
       do update set words = excluded.words, phone_digits = excluded.phone_digits`,
      await listChangedSearchRows(draft),
    ],
    [
      `delete from search_texts using json_to_recordset(:rows) as gone(id uuid, "table" text)
       where business_id = :businessId and record_id = gone.id and record_table = gone."table"`,
      deletions.map(({ kind, id }) => ({ id, table: sqlName(kind) })),
    ],
  ];
}

/** A family that had left the working set wakes, and phones then get it whole. */
function touchFamilies(changes: Change[]): Step {
  const families = new Map<string, boolean | null>();
  for (const { kind, row } of changes) {
    const rootId = row && rootOf(kind, row);
    if (rootId) {
      families.set(
        rootId,
        rootKinds.includes(kind) ? isOpen(kind, row) : (families.get(rootId) ?? null),
      );
    }
  }
  return [
    `insert into families (business_id, id, is_open, changed_at)
     select :businessId, id, open, now() from json_to_recordset(:rows) as family(id uuid, open boolean)
     on conflict (business_id, id) do update set
       changed_at = now(),
       is_open = coalesce(excluded.is_open, families.is_open),
       woke_version = case
         when families.is_open is not true and families.changed_at < now() - interval '${RECENT_DAYS} days'
         then :version else families.woke_version end`,
    [...families].map(([id, open]) => ({ id, open })),
  ];
}

/** Writes a draft under the next version, with the jobs that it calls for, in one statement. */
export async function commit(
  trx: Knex,
  actor: Actor,
  version: number,
  draft: Draft,
  applied: Applied[] = [],
) {
  const changes = draft
    .changes()
    .map(change => ({ ...change, row: change.row && { ...change.row, version } }));
  if (changes.length === 0 && applied.length === 0) {
    return;
  }
  draft.apply(changes);
  const steps: Step[] = [
    ...Object.entries(groupBy(changes, change => change.kind)).flatMap(([kind, group]) =>
      storeRows(kind as Kind, group),
    ),
    touchFamilies(changes),
    ...(await buildSearchSteps(draft, changes)),
    [
      buildTimeTotalsSql('json_populate_recordset(null::time_entries, :rows)'),
      await listTimeDifferences(draft),
    ],
    [
      `insert into deletions select :businessId, :version, kind, id
       from json_to_recordset(:rows) as gone(kind text, id uuid)`,
      changes.filter(({ row }) => !row),
    ],
    [
      `insert into applied_writes select :businessId, :userId, id, route, "recordId", :version
       from json_to_recordset(:rows) as applied(id uuid, route text, "recordId" uuid)`,
      applied,
    ],
  ];
  const needed = steps.filter(([, rows]) => rows.length > 0);
  const jobs = await jobsFor(draft);

  await runPrepared(
    trx,
    `with ${needed.map(([sql], index) => `step${index} as (${sql.replace(':rows', `:rows${index}`)}),`).join('\n')}
       head as (update sync_heads set version = :version where business_id = :businessId),
       logged as (insert into sync_versions values (:businessId, :version, :token, :kinds, :size))
     select pg_notify('${NEWS_CHANNEL}', :businessId),
       (select count(graphile_worker.add_job(task, payload, run_at => "runAt", job_key => key))
        from json_to_recordset(:dueJobs) as job(task text, payload json, "runAt" timestamptz, key text))`,
    {
      ...Object.fromEntries(
        needed.map(([, rows], index) => [`rows${index}`, JSON.stringify(rows)]),
      ),
      businessId: actor.businessId,
      userId: actor.id,
      version,
      token: randomBytes(8).toString('hex'),
      kinds: uniq(changes.map(change => change.kind)),
      size: changes.length,
      dueJobs: JSON.stringify(jobs),
    },
  );
}
