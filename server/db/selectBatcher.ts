import { setImmediate } from 'node:timers';
import DataLoader from 'dataloader';
import type { Knex } from 'knex';
import { runPrepared } from './prepared';

const MAX_SELECTS_PER_STATEMENT = 50;

/** SQL with a `?` for each of `bindings`. */
export interface SqlFragment {
  sql: string;
  bindings: readonly Knex.Value[];
}

/**
 * Merges the selects of one event loop turn into one statement, so they cost one round trip and
 * share one snapshot. Equal selects run once. Rows arrive as JSON, so cast decimals to text.
 */
export class SelectBatcher {
  private latestStatement: Promise<unknown> = Promise.resolve();

  // A transaction's connection takes one statement at a time.
  private readonly loader = new DataLoader<SqlFragment, unknown[], string>(
    selects => {
      const results = this.latestStatement.then(() => this.runSelects(selects));
      this.latestStatement = results;
      return results;
    },
    {
      cacheKeyFn: ({ sql, bindings }) => sql + JSON.stringify(bindings),
      batchScheduleFn: dispatch => setImmediate(dispatch),
      maxBatchSize: MAX_SELECTS_PER_STATEMENT,
    },
  );

  constructor(private readonly db: Knex) {}

  select<Result>(select: SqlFragment): Promise<Result[]> {
    return this.loader.load(select) as Promise<Result[]>;
  }

  private async runSelects(selects: readonly SqlFragment[]): Promise<unknown[][]> {
    const columns = selects.map(
      ({ sql }, index) => `(select json_agg(result) from (${sql}) result) as result${index}`,
    );
    const [results] = await runPrepared<Record<string, unknown[] | null>>(
      this.db,
      `select ${columns.join(', ')}`,
      selects.flatMap(select => select.bindings),
    );
    return selects.map((_select, index) => results?.[`result${index}`] ?? []);
  }
}
