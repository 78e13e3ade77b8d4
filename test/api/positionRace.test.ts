import { expect, test } from 'vitest';
import { switchTask } from '@jobwren/domain/time/clock';
import { signUp } from '../support/firm';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

const listBlockedPositionQueries = () =>
  server.runSql(`select pid from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock' and query like 'with open_entry%'`);

test('a position that arrives during a task switch is accepted', async () => {
  const admin = await signUp(server);
  const { id } = await admin.post('/time-entries/clock-in', {});
  const { db, ledger } = server.services;
  const transaction = await db.transaction();
  const input = { id, jobId: null, taskId: null };
  await ledger.write(admin.user, ctx => switchTask.run(ctx, input), transaction);

  const response = admin.send('POST', '/positions', { lat: -33.87, lng: 151.21 });
  await expect.poll(listBlockedPositionQueries).toHaveLength(1);
  await transaction.commit();

  expect((await response).status).toBe(200);
});
