import { chunk, groupBy } from 'es-toolkit';
import type { Knex } from 'knex';
import { searchableKinds, type SearchableKind } from '@jobwren/domain/search/fields';
import { SqlSource } from '../db/sqlSource';
import { buildValuesCondition, sqlName } from '../db/tables';
import { buildSearchRow, INSERT_SEARCH_ROWS } from './searchTexts';

const BATCH_SIZE = 1000;

interface RecordKey {
  businessId: string;
  id: string;
}

const selectUnindexedKeys = (db: Knex, table: string): Promise<RecordKey[]> =>
  db({ records: table })
    .select('business_id as businessId', 'id')
    .whereNotExists(
      db('search_texts')
        .where('record_table', table)
        .whereRaw('(business_id, record_id) = (records.business_id, records.id)'),
    );

async function indexRecords(db: Knex, businessId: string, kind: SearchableKind, ids: string[]) {
  const records = new SqlSource(db, businessId);
  const rows = await records.selectWhere(kind, buildValuesCondition('id', ids));
  const searchRows = await Promise.all(rows.map(row => buildSearchRow(records, kind, row)));
  // A row that another process has written meanwhile is newer.
  await db.raw(`${INSERT_SEARCH_ROWS} on conflict do nothing`, {
    rows: JSON.stringify(searchRows),
  });
}

/** Adds the `search_texts` row of each record that has none, as after a migration of that table. */
export async function backfillSearchTexts(db: Knex): Promise<void> {
  for (const kind of searchableKinds) {
    const keys = await selectUnindexedKeys(db, sqlName(kind));
    for (const [businessId, businessKeys] of Object.entries(groupBy(keys, key => key.businessId))) {
      const ids = businessKeys.map(key => key.id);
      for (const batch of chunk(ids, BATCH_SIZE)) {
        await indexRecords(db, businessId, kind, batch);
      }
    }
  }
}
