import { rm } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { releaseStaleLocks } from '../../server/background/staleLocks';
import { startDatabaseProxy } from '../support/databaseProxy';
import { newEmail, signUp } from '../support/firm';
import { createServerResources, startRealServer } from '../support/realServer';
import { buildServer, spawnServer } from '../support/serverProcess';

test('the server process survives a database outage while it releases a job', async () => {
  const [resources, directory] = await Promise.all([createServerResources(), buildServer()]);
  const databaseProxy = await startDatabaseProxy(resources.environment.DATABASE_URL);
  const server = spawnServer(directory, {
    ...resources.environment,
    DATABASE_URL: databaseProxy.url,
  });
  onTestFinished(async () => {
    await server.kill('SIGKILL');
    await databaseProxy.stop();
    await Promise.all([resources.release(), rm(directory, { recursive: true })]);
  });
  const admin = await signUp({ url: await server.waitForUrl() });
  resources.mailbox.setAvailable(false);
  resources.mailbox.events.once('connected', () => databaseProxy.setAvailable(false));

  await admin.post('/staff/invite', { email: newEmail() });
  await expect.poll(server.getOutput).toContain('A background query failed');
  databaseProxy.setAvailable(true);

  await expect.poll(() => admin.get('/health')).toEqual({ status: 'ok' });
});

test('a running job stays locked when its process also holds a stale lock', async () => {
  const server = await startRealServer();
  onTestFinished(() => server.stop());
  await server.runSql(`
    select graphile_worker.add_job('unknown', job_key => key) from unnest('{stale,running}'::text[]) key;
    update graphile_worker._private_jobs
    set locked_by = 'alive', locked_at = now() - case key when 'stale' then interval '6 minutes' else '0' end
    where key in ('stale', 'running')`);
  await releaseStaleLocks(server.services);
  const jobs = await server.runSql(
    "select locked_by from graphile_worker.jobs where key = 'running'",
  );
  expect(jobs).toEqual([{ locked_by: 'alive' }]);
});
