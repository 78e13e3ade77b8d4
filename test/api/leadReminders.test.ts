import { expect, test, vi } from 'vitest';
import { leadWrites } from '@jobwren/domain/sales/leads';
import { connect } from '../../server/db/connect';
import { sendReminder } from '../../server/sales/sendReminder';
import { hire, signUp } from '../support/firm';
import { openPhone } from '../support/phone';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

const FUTURE_TIME = '2190-07-01T23:30:00.000Z';
const LATER_FUTURE_TIME = '2190-07-08T23:30:00.000Z';

const createLead = (owner, fields = {}) =>
  owner.post('/leads', { title: 'EV charger', reminderAt: FUTURE_TIME, ...fields });

const getReminderEmails = ({ user }) =>
  server.mailbox.to(user.email).filter(mail => mail.subject.startsWith('Reminder'));

const listReminderNotices = recipient => recipient.list('/notices?q=Reminder');

const selectJobs = ({ business }) =>
  server.services.db('graphile_worker.jobs').whereLike('key', `%${business.id}%`);

const waitForDueJobs = admin =>
  vi.waitUntil(async () => !(await selectJobs(admin).whereRaw('run_at <= now()').first()), {
    timeout: 30_000,
  });

const makeJobsDue = (db, jobIds) =>
  db.raw('select graphile_worker.reschedule_jobs(?, run_at => now())', [jobIds]);

/** Runs the business's background jobs that are scheduled for `instant`, as if it had arrived. */
async function runJobsScheduledAt(admin, instant) {
  const jobIds = await selectJobs(admin).where('run_at', instant).pluck('id');
  await makeJobsDue(server.services.db, jobIds);
  await waitForDueJobs(admin);
}

test.concurrent('a reminder reaches the owner and the shared users, and nobody else', async () => {
  const admin = await signUp(server);
  const [owner, colleague] = [
    await hire(server, admin, 'office'),
    await hire(server, admin, 'office'),
  ];
  await createLead(owner, { sharedWith: [colleague.id] });
  await runJobsScheduledAt(admin, FUTURE_TIME);

  const users = [owner, colleague, admin];
  const notices = await Promise.all(users.map(listReminderNotices));
  expect(notices.map(items => items.length)).toEqual([1, 1, 0]);
  expect(users.map(user => getReminderEmails(user).length)).toEqual([1, 1, 0]);
});

test.concurrent('a delivered reminder records both channels', async () => {
  const admin = await signUp(server);
  await createLead(admin);
  await runJobsScheduledAt(admin, FUTURE_TIME);
  expect(await admin.list('/reminders')).toMatchObject([{ sentApp: true, sentEmail: true }]);
});

test.concurrent('the email states the time in the business’s zone', async () => {
  const admin = await signUp(server, { timeZone: 'Pacific/Auckland' });
  await createLead(admin, { reminderAt: '2026-06-30T21:30:00Z' });
  const mail = await server.mailbox.waitFor(admin.user.email);
  expect(mail.text).toMatch(/Wed,?\s1\sJuly?, 9:30\sam/);
});

test.concurrent('a moved reminder fires at its new time only', async () => {
  const admin = await signUp(server);
  const lead = await createLead(admin);
  await admin.patch(`/leads/${lead.id}`, { reminderAt: LATER_FUTURE_TIME });

  await runJobsScheduledAt(admin, FUTURE_TIME);
  expect(getReminderEmails(admin)).toHaveLength(0);
  await runJobsScheduledAt(admin, LATER_FUTURE_TIME);
  expect(getReminderEmails(admin)).toHaveLength(1);
});

test.concurrent.each([
  ['is cleared', (admin, lead) => admin.patch(`/leads/${lead.id}`, { reminderAt: null })],
  ['loses its lead', (admin, lead) => admin.delete(`/leads/${lead.id}`)],
  ['is unshared', (admin, lead) => admin.patch(`/leads/${lead.id}`, { sharedWith: [] })],
  [
    'has a deactivated user',
    (admin, _, user) => admin.patch(`/staff/${user.id}`, { active: false }),
  ],
  [
    'has a user moved to the field',
    (admin, _, user) => admin.patch(`/staff/${user.id}`, { role: 'field' }),
  ],
])('a reminder that %s does not fire', async (_name, applyChange) => {
  const admin = await signUp(server);
  const colleague = await hire(server, admin, 'office');
  await applyChange(admin, await createLead(admin, { sharedWith: [colleague.id] }), colleague);
  await runJobsScheduledAt(admin, FUTURE_TIME);
  expect(getReminderEmails(colleague)).toEqual([]);
});

test.concurrent('a repeated job does not send a reminder twice', async () => {
  const admin = await signUp(server);
  await createLead(admin);
  await runJobsScheduledAt(admin, FUTURE_TIME);
  const [reminder] = await admin.list('/reminders');

  await sendReminder(server.services, reminder, 2);
  await waitForDueJobs(admin);
  expect(getReminderEmails(admin)).toHaveLength(1);
  expect(await listReminderNotices(admin)).toHaveLength(1);
});

test.concurrent('editing a lead does not send its delivered reminder again', async () => {
  const admin = await signUp(server);
  const lead = await createLead(admin, { reminderAt: new Date().toISOString() });
  await waitForDueJobs(admin);

  await admin.patch(`/leads/${lead.id}`, { stage: 'contacted', reminderAt: lead.reminderAt });
  await waitForDueJobs(admin);
  expect(getReminderEmails(admin)).toHaveLength(1);
});

test.concurrent('a reminder whose email is refused still reaches the inbox', async () => {
  const admin = await signUp(server);
  server.mailbox.refused.add(admin.user.email);
  await createLead(admin);
  await runJobsScheduledAt(admin, FUTURE_TIME);
  expect(await admin.list('/reminders')).toMatchObject([{ sentApp: true, sentEmail: false }]);
});

test.concurrent('a reminder that fell due on an offline phone is emailed after sync', async () => {
  const admin = await signUp(server);
  const phone = await openPhone(server, admin);
  await phone.perform(leadWrites.create, { title: 'Fan', reminderAt: new Date().toISOString() });
  await phone.sync();
  expect((await server.mailbox.waitFor(admin.user.email)).subject).toBe('Reminder: Fan');
});

test.concurrent('undoing the clearing of a delivered reminder does not send it again', async () => {
  const admin = await signUp(server);
  const { id, reminderAt } = await createLead(admin, { reminderAt: new Date().toISOString() });
  await waitForDueJobs(admin);

  await admin.patch(`/leads/${id}`, { reminderAt: null });
  await admin.patch(`/leads/${id}`, { reminderAt });
  await waitForDueJobs(admin);
  expect(getReminderEmails(admin)).toHaveLength(1);
});

test.concurrent('clearing a delivered reminder marks its notice as read', async () => {
  const admin = await signUp(server);
  const lead = await createLead(admin, { reminderAt: new Date().toISOString() });
  await waitForDueJobs(admin);
  await admin.patch(`/leads/${lead.id}`, { reminderAt: null });
  expect(await listReminderNotices(admin)).toMatchObject([{ readAt: expect.any(String) }]);
});

test('a delivered reminder is not repeated after a server restart', async () => {
  const admin = await signUp(server);
  await createLead(admin, { reminderAt: new Date().toISOString() });
  await waitForDueJobs(admin);
  await server.restart();
  await waitForDueJobs(admin);
  expect(getReminderEmails(admin)).toHaveLength(1);
});

test('a reminder that fell due while the server was down is sent at startup', async () => {
  const admin = await signUp(server);
  await createLead(admin);
  const jobIds = await selectJobs(admin).pluck('id');
  await server.restart(async () => {
    const db = connect(server.services.settings.DATABASE_URL, server.services.log);
    await makeJobsDue(db, jobIds);
    await db.destroy();
  });
  await waitForDueJobs(admin);
  expect(getReminderEmails(admin)).toHaveLength(1);
});
