import DataLoader from 'dataloader';
import { memoize } from 'es-toolkit';
import type { Knex } from 'knex';
import type { Kind, Row } from '@jobwren/domain/records/collections';
import type { Source, Where } from '@jobwren/domain/records/source';
import { selectRows } from './tables';

/**
 * One business's records in PostgreSQL. It remembers what it has read, so it must not outlive
 * its request or transaction.
 */
export class SqlSource implements Source {
  private readonly lists = new Map<string, Promise<Row[]>>();
  private latest: Promise<unknown> = Promise.resolve();

  private readonly loaderOf = memoize(
    (kind: Kind) =>
      new DataLoader<string, Row | undefined>(async ids => {
        const rows = await this.inTurn(
          selectRows(this.db, this.businessId, kind).whereRaw('id = any(?)', [[...ids]]),
        );
        const byId = new Map(rows.map(row => [row.id, row]));
        return ids.map(id => byId.get(id));
      }),
  );

  constructor(
    private readonly db: Knex,
    private readonly businessId: string,
  ) {}

  async get<K extends Kind>(kind: K, id: string | null) {
    return id === null ? undefined : ((await this.loaderOf(kind).load(id)) as Row<K> | undefined);
  }

  list<K extends Kind>(kind: K, where?: Where<K>) {
    const key = kind + JSON.stringify(where);
    if (!this.lists.has(key)) {
      this.lists.set(key, this.read(kind, selectRows(this.db, this.businessId, kind, where)));
    }
    return this.lists.get(key) as Promise<Row<K>[]>;
  }

  /** Runs a query that `selectRows` began, and remembers its rows. */
  async read(kind: Kind, query: Knex.QueryBuilder): Promise<Row[]> {
    const rows = await this.inTurn(query);
    rows.forEach(row => this.loaderOf(kind).prime(row.id, row));
    return rows;
  }

  // A transaction's connection takes one query at a time.
  private inTurn(query: Knex.QueryBuilder): Promise<Row[]> {
    const rows = this.latest.then(() => query);
    this.latest = rows;
    return rows;
  }
}
