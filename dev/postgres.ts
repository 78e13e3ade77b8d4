import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import dotenv from 'dotenv';
import pg from 'pg';

dotenv.config({ quiet: true });

/** A database's address on the server at DATABASE_URL, or else on this machine's own server. */
export function databaseUrl(name: string): string {
  // Linux packages let a user in without a password only through their socket.
  const socket = existsSync('/var/run/postgresql') ? '?host=/var/run/postgresql' : '';
  const url = new URL(
    process.env.DATABASE_URL ||
      `postgres://${encodeURIComponent(userInfo().username)}@localhost/${socket}`,
  );
  url.pathname = `/${name}`;
  return url.href;
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(databaseUrl('postgres'));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

const ALREADY_EXISTS = '42P04';

/** Creates a database unless it exists, and gives its address. */
export async function ensureDatabase(name: string): Promise<string> {
  await administer(`create database ${name} template template0 encoding 'UTF8'`).catch(error => {
    if (error.code !== ALREADY_EXISTS) {
      throw new Error(
        `Could not create the database ${name} on PostgreSQL: ${error.message || error.code}.\n` +
          'Set DATABASE_URL to a running server and a role that may create databases, such as postgres://me:secret@localhost:5432',
      );
    }
  });
  return databaseUrl(name);
}

/** `with (force)` is not used: without superuser rights, it fails while autovacuum is running. */
export async function dropDatabase(name: string): Promise<void> {
  await administer(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = '${name}' and usename = current_user`);
  await administer(`drop database if exists ${name}`);
}
