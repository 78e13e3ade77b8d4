import { readFile } from 'node:fs/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { enter } from '../../dev/caller';
import { connect } from '../../server/db/connect';
import { migrationSource } from '../../server/db/migrate';
import { createLogger } from '../../server/logger';
import { readSettings } from '../../server/settings';
import { startServer } from '../../server/start';
import logins from '../fixtures/release-0.1/logins.json';
import phoneStorage from '../fixtures/release-0.1/phone.json';
import { PASSWORD } from '../support/firm';
import { openPhone } from '../support/phone';
import { createServerResources } from '../support/realServer';

const RELEASED_MIGRATION_COUNT = 19;

let resources, server;

const signIn = email => enter(server.url, '/auth/login', { email, password: PASSWORD });

async function restoreReleasedDatabase() {
  const db = connect(resources.environment.DATABASE_URL, createLogger('error'));
  for (let count = 0; count < RELEASED_MIGRATION_COUNT; count++) {
    await db.migrate.up({ migrationSource });
  }
  await db.destroy();
  await resources.runSql(await readFile('test/fixtures/release-0.1/database.sql', 'utf8'));
  await resources.runSql("update sign_in_codes set expires_at = now() + interval '1 day'");
}

beforeAll(async () => {
  resources = await createServerResources();
  await restoreReleasedDatabase();
  server = await startServer(
    readSettings({ ...resources.environment, JWT_SECRET: logins.jwtSecret }),
  );
});

afterAll(async () => {
  await server.stop();
  await resources.release();
});

test('a job of release 0.1 keeps its totals', async () => {
  const admin = await signIn(logins.adminEmail);
  expect(await admin.list('/jobs')).toMatchObject([{ billed: '180.00', owing: '148.00' }]);
});

test('an invoice of release 0.1 is found by search', async () => {
  const admin = await signIn(logins.adminEmail);
  expect(await admin.list('/invoices?q=casey')).toMatchObject([{ number: 'INV-0001' }]);
});

test('an invitation that release 0.1 sent can be accepted', async () => {
  const session = await enter(server.url, '/auth/redeem', {
    ...logins.invitation,
    password: PASSWORD,
  });
  expect(session.user.email).toBe(logins.invitation.email);
});

test('a write that release 0.1 queued on a phone syncs', async () => {
  const worker = await signIn(logins.workerEmail);
  await openPhone(server, worker, phoneStorage);
  const workRecords = await worker.list('/work-records');
  expect(workRecords.map(record => record.notes)).toEqual(['Queued offline', 'Pulled cable']);
});
