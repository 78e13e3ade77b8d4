import DataLoader from 'dataloader';
import { memoize } from 'es-toolkit';
import type { Knex } from 'knex';
import type { Kind, Row } from '@jobwren/domain/records/collections';
import { IndexedRows } from '@jobwren/domain/records/indexedRows';
import type { Source, Where } from '@jobwren/domain/records/source';
import { getJsonColumns } from './jsonColumns';
import { SelectBatcher, type SqlFragment } from './selectBatcher';
import { buildCondition, sqlName } from './tables';

/** Filters with the same shape can share a condition. */
const getFilterShape = (kind: Kind, where: object) =>
  [kind, ...Object.entries(where).map(([field, value]) => `${field} ${value === null}`)].join();

/**
 * One business's records in PostgreSQL. Concurrent reads become one statement. It caches what it
 * has read, so it must not outlive its request or transaction.
 */
export class SqlSource implements Source {
  readonly batcher: SelectBatcher;
  private readonly listLoaders = new Map<string, DataLoader<object, Row[], string>>();

  private readonly getRowLoader = memoize(
    (kind: Kind) =>
      new DataLoader<string, Row | undefined>(async ids => {
        const rows = await this.selectWhere(
          kind,
          buildCondition(
            kind,
            ids.map(id => ({ id })),
          ),
        );
        const rowsById = new Map(rows.map(row => [row.id, row]));
        return ids.map(id => rowsById.get(id));
      }),
  );

  constructor(
    db: Knex,
    readonly businessId: string,
  ) {
    this.batcher = new SelectBatcher(db);
  }

  async get<K extends Kind>(kind: K, id: string | null) {
    return id === null
      ? undefined
      : ((await this.getRowLoader(kind).load(id)) as Row<K> | undefined);
  }

  list<K extends Kind>(kind: K, where: Where<K> = {}) {
    const shape = getFilterShape(kind, where);
    const loader = this.listLoaders.get(shape) ?? this.createListLoader(kind);
    this.listLoaders.set(shape, loader);
    return loader.load(where) as Promise<Row<K>[]>;
  }

  /** The rows that match `condition`, which may end with `order by` and `limit` clauses. */
  async selectWhere<K extends Kind>(kind: K, condition: SqlFragment): Promise<Row<K>[]> {
    const rows = await this.batcher.select<Row<K>>({
      sql: `select ${getJsonColumns(kind)}
        from (select * from ${sqlName(kind)} where business_id = ? and ${condition.sql}) matches`,
      bindings: [this.businessId, ...condition.bindings],
    });
    const rowLoader = this.getRowLoader(kind);
    rows.forEach(row => rowLoader.prime(row.id, row));
    return rows;
  }

  private createListLoader(kind: Kind) {
    return new DataLoader<object, Row[], string>(
      async filters => {
        const rows = new IndexedRows(await this.selectWhere(kind, buildCondition(kind, filters)));
        return filters.map(where => rows.list(where));
      },
      { cacheKeyFn: where => JSON.stringify(where) },
    );
  }
}
