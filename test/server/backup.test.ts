import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeEach, expect, test } from 'vitest';
import { issueInvoice } from '@jobwren/domain/invoices/issue';
import { leadWrites } from '@jobwren/domain/sales/leads';
import { dropDatabase, ensureDatabase } from '../../dev/postgres';
import { createDocument, toLocalFile } from '../support/files';
import { newEmail, openJob, recordWork, signUp } from '../support/firm';
import { openPhone } from '../support/phone';
import { setUpServerFixture } from '../support/serverFixture';

// These tests follow docs/backup.md.

const runCommand = promisify(execFile);
const server = setUpServerFixture();
let admin;
let phone;

beforeEach(async () => {
  admin = await signUp(server);
  phone = await openPhone(server, admin);
});

const getDumpPath = () => join(server.environment.FILES_DIR, 'jobwren.dump');

const backUpDatabase = () =>
  runCommand('pg_dump', [
    '--format=custom',
    '--file',
    getDumpPath(),
    server.environment.DATABASE_URL,
  ]);

function restoreDatabase(sqlBeforeStart = '') {
  const { DATABASE_URL } = server.environment;
  const databaseName = new URL(DATABASE_URL).pathname.slice(1);
  return server.restart(
    async () => {
      await dropDatabase(databaseName);
      await ensureDatabase(databaseName);
      await runCommand('pg_restore', ['--no-owner', '--dbname', DATABASE_URL, getDumpPath()]);
      await server.runSql(sqlBeforeStart);
    },
    { afterRestore: true },
  );
}

async function syncNewLead(title) {
  const id = await phone.perform(leadWrites.create, { title });
  await phone.sync();
  return id;
}

const getLeadTitles = () =>
  phone.view
    .list('leads')
    .map(lead => lead.title)
    .sort();

test('a phone takes a fresh copy, even after the restored server has passed its version', async () => {
  await syncNewLead('In backup');
  await backUpDatabase();
  await syncNewLead('Lost');
  await restoreDatabase();
  await admin.post('/leads', { title: 'New 1' });
  await admin.post('/leads', { title: 'New 2' });
  await phone.sync();
  expect(getLeadTitles()).toEqual(['In backup', 'New 1', 'New 2']);
});

test('a phone offers only the lost writes, and retrying restores them in order', async () => {
  await syncNewLead('In backup');
  await backUpDatabase();
  await phone.perform(leadWrites.update, { id: await syncNewLead('Lost'), title: 'Renamed' });
  await phone.sync();
  await restoreDatabase();
  await phone.sync();
  expect(phone.outbox.refused.map(entry => entry.problem.code)).toEqual([
    'common.lost',
    'common.lost',
  ]);

  await phone.replica.retryAll(phone.outbox.refused);
  await phone.sync();
  expect((await admin.list('/leads')).map(lead => lead.title)).toEqual(['Renamed', 'In backup']);
});

test('a phone that was signed out during the restore also offers its lost writes', async () => {
  await backUpDatabase();
  await syncNewLead('Lost');
  await phone.copy.erase();
  await restoreDatabase();
  await phone.reopen();
  await phone.sync();
  expect(phone.outbox.refused).toMatchObject([{ subject: 'Lost' }]);
});

test('a phone keeps a file that the server lost, and uploads it again on retry', async () => {
  const leadId = await syncNewLead('In backup');
  await backUpDatabase();
  const id = await phone.fileActions.addFile(toLocalFile(createDocument()), { parent: { leadId } });
  await expect.poll(() => phone.fileTransfers.uploader.sendNext()).toBe(true);
  await phone.sync();
  await restoreDatabase();
  await phone.sync();
  await phone.fileTransfers.prefetcher.updateCache();
  expect(phone.uploadQueue.refused).toMatchObject([{ problem: { code: 'files.lost' } }]);

  await phone.fileActions.retryUpload(id);
  await phone.fileTransfers.uploader.sendNext();
  expect(await admin.list('/files')).toMatchObject([{ id }]);
});

test('a discarded lost write is not offered again', async () => {
  await backUpDatabase();
  await syncNewLead('Lost');
  await restoreDatabase();
  await phone.sync();
  await phone.outbox.drop(phone.outbox.refused);
  await phone.copy.erase();
  await phone.reopen();
  await phone.sync();
  expect(phone.outbox.refused).toEqual([]);
});

test('an invoice queued on a phone takes the advanced number', async () => {
  const { job, task } = await openJob(admin);
  const work = await recordWork(admin, task, '08:00', '09:00');
  const { id } = await admin.post('/invoices', { jobId: job.id, workRecordIds: [work.id] });
  await backUpDatabase();
  await phone.sync();
  await phone.perform(issueInvoice, { id });
  await restoreDatabase(
    `update business set next_invoice_number = 58 where id = '${admin.business.id}'`,
  );
  await phone.sync();
  expect(phone.view.get('invoices', id).number).toBe('INV-0058');
});

test('mail that was queued in the backup is marked for review, not sent again', async () => {
  const email = newEmail();
  const resumeMailbox = server.mailbox.pause();
  await admin.post('/staff/invite', { name: 'Wes Worker', email });
  await backUpDatabase();
  resumeMailbox();
  await server.mailbox.waitFor(email);
  await restoreDatabase();
  expect(await admin.list('/mails')).toMatchObject([
    { status: 'failed', error: expect.stringContaining('restored') },
  ]);
  expect(server.mailbox.to(email)).toHaveLength(1);
});
