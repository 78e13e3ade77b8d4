import knex, { type Knex } from 'knex';
import pg from 'pg';
import type { Logger } from 'pino';

/** Converts "2027-01-09 06:30:15.5+00" to ISO 8601. Every connection's time zone is UTC. */
function parseInstant(text: string): string {
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  // `join` gives a flat string. A concatenation would keep every part in memory.
  return [text.slice(0, 10), 'T', text.slice(11, 19), '.', milliseconds, 'Z'].join('');
}

// Columns arrive in the form that records have: dates and instants as text, versions as numbers.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, (text: string) => text);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseInstant);
types.setTypeParser(pg.types.builtins.INT8, Number);

export function connect(connectionString: string, log: Logger): Knex {
  return knex({
    client: 'pg',
    connection: {
      connectionString,
      types: types as Knex.PgConnectionConfig['types'],
      options: '-c TimeZone=UTC -c jit=off',
    },
    pool: { min: 0, max: 10 },
    acquireConnectionTimeout: 15_000,
    // Values in a failed query can be secrets, so errors show the query without them.
    compileSqlOnError: false,
    log: { warn: message => log.warn(message), error: message => log.error(message) },
  });
}

/** Tells an outage, which passes, from a fault in what was asked. */
export function isOutage(error: unknown): boolean {
  const {
    code = '',
    name,
    message = '',
  } = error as { code?: string; name?: string; message?: string };
  return (
    /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT)/.test(code) ||
    name === 'KnexTimeoutError' ||
    /connect(ion)? /i.test(message)
  );
}
