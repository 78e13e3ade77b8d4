import { rm } from 'node:fs/promises';
import { range } from 'es-toolkit';
import { connect } from '../../server/db/connect';
import { loadJsonColumns } from '../../server/db/jsonColumns';
import { createLogger } from '../../server/logger';
import { startDatabaseProxy } from '../support/databaseProxy';
import { createServerResources } from '../support/realServer';
import { buildServer, spawnServer } from '../support/serverProcess';

export const SERVER_COUNT = 2;
/** A query that was in flight at a kill or a connection drop can still lock a job this much later. */
const IN_FLIGHT_MARGIN = '3 seconds';

/** Starts two production server processes on one throwaway database, behind a TCP proxy. */
export async function startCluster() {
  const [resources, directory] = await Promise.all([createServerResources(), buildServer()]);
  const databaseProxy = await startDatabaseProxy(resources.environment.DATABASE_URL);
  const db = connect(resources.environment.DATABASE_URL, createLogger('error'));
  const environment = {
    ...resources.environment,
    DATABASE_URL: databaseProxy.url,
    // A killed process leaves its Chromium profile behind.
    TMPDIR: directory,
  };
  let interruptedAt = new Date(0);

  async function startServer() {
    const server = { ...spawnServer(directory, environment), hasExited: false };
    server.exitCode.then(() => (server.hasExited = true));
    return Object.assign(server, { url: await server.waitForUrl() });
  }
  const servers = await Promise.all(range(SERVER_COUNT).map(startServer));
  await loadJsonColumns(db);

  return {
    ...resources,
    /** A direct connection, which no fault affects. */
    db,
    databaseProxy,
    servers,

    async killAndRestartServer(serverIndex) {
      await servers[serverIndex].kill('SIGKILL');
      interruptedAt = new Date();
      servers[serverIndex] = await startServer();
    },

    dropDatabaseConnections() {
      databaseProxy.dropConnections();
      interruptedAt = new Date();
    },

    /**
     * Skips the waits of the job queue: the backoff of failed jobs, and the timeout of the locks
     * that were held at the last kill or connection drop. Returns the record ids of those locks.
     */
    async skipJobDelays() {
      await db.raw(
        'update graphile_worker._private_jobs set run_at = now() where attempts > 0 and run_at > now()',
      );
      const { rows } = await db.raw(
        `update graphile_worker._private_jobs set locked_at = null, locked_by = null
         where locked_at < :interruptedAt::timestamptz + :margin::interval
           and now() > :interruptedAt::timestamptz + :margin::interval
         returning payload->>'id' as id`,
        { interruptedAt, margin: IN_FLIGHT_MARGIN },
      );
      await db.raw(`select pg_notify('jobs:insert', '{"count":4}')`);
      return rows.map(row => row.id);
    },

    async stop() {
      await Promise.all(servers.map(server => server.kill('SIGKILL')));
      await Promise.all([db.destroy(), databaseProxy.stop()]);
      await resources.release();
      await rm(directory, { recursive: true, maxRetries: 10 });
    },
  };
}
