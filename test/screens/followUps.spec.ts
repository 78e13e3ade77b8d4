import { addDays, instantAt } from '@jobwren/domain/time/zone';
import { sendFollowUps } from '../../server/followUps/sendFollowUps';
import { openJob, signUp } from '../support/firm';
import { createDraft } from '../support/invoices';
import { expect, test } from '../support/screens';

test('an admin turns reminders on, and one appears in the client’s history', async ({
  server,
  openApp,
}) => {
  const admin = await signUp(server);
  await admin.patch('/business', { workingDays: [1, 2, 3, 4, 5, 6, 7] });
  const { client, job } = await openJob(admin);
  const { id } = await createDraft(admin, { jobId: job.id }, [{ sell: '100' }]);
  const { dueDate } = await admin.post(`/invoices/${id}/hand-over`);

  const app = await openApp(admin);
  await app.tab('More');
  await app.tapRow('Follow-ups');
  await app.tick('Email a payment reminder');
  await app.tapRow('After the due date');
  await app.tick('7 days');
  await app.tap('Done');
  await app.submit({});
  await expect
    .poll(() => admin.get('/business'))
    .toMatchObject({ invoiceFollowUpDays: [3, 7, 14, 30] });

  const seventhDay = instantAt(addDays(dueDate, 7), '09:30', admin.business.timeZone);
  await sendFollowUps(server.services, seventhDay);
  await server.mailbox.waitFor(client.email);
  await app.tab('Dashboard');
  await app.tap('Search');
  await app.fill({ 'Name, number, phone or address': 'casey' });
  await app.tapRow('Casey Client 12 Harbour Road');
  await app.see(`overdue reminder emailed automatically to ${client.email}`);
});
