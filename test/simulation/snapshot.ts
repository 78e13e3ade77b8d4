import { camelCase, mapKeys, snakeCase } from 'es-toolkit';
import { kinds } from '@jobwren/domain/records/collections';

const TABLES = [...kinds, 'appliedWrites', 'deletions', 'syncHeads', 'searchTexts'];

/** Reads every row of one business straight from its tables, in one transaction. */
export function readSnapshot(db, businessId) {
  return db.transaction(
    async trx => {
      const snapshot = {};
      for (const table of TABLES) {
        const rows = await trx(snakeCase(table)).where('business_id', businessId);
        const fieldNames = new Map(
          Object.keys(rows[0] ?? {}).map(column => [column, camelCase(column)]),
        );
        snapshot[table] = rows.map(row => mapKeys(row, (_value, column) => fieldNames.get(column)));
      }
      return snapshot;
    },
    { isolationLevel: 'repeatable read', readOnly: true },
  );
}
