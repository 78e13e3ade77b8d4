import type { Knex } from 'knex';

/** Each prepared statement holds memory in every connection that has run it. */
const MAX_PREPARED_STATEMENTS = 500;

const statementNames = new Map<string, string>();

/**
 * Runs `sql` as a named statement, which PostgreSQL parses and plans once per connection. Use it
 * only where the best plan does not depend on `bindings`.
 */
export async function runPrepared<Result>(
  db: Knex,
  sql: string,
  bindings: readonly Knex.RawBinding[] | Knex.ValueDict,
): Promise<Result[]> {
  if (!statementNames.has(sql) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(sql, `jobwren_${statementNames.size}`);
  }
  const { rows } = await db.raw(sql, bindings).options({ name: statementNames.get(sql) });
  return rows;
}
