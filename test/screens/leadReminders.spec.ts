import { dayOf, wallTimeOf } from '@jobwren/domain/time/zone';
import { signUp } from '../support/firm';
import { expect, test } from '../support/screens';

const MINUTE_MS = 60_000;

/** Creates a lead whose reminder is too old for a push message. */
async function createOverdueLead(server) {
  const admin = await signUp(server);
  const reminderAt = new Date(Date.now() - 120 * MINUTE_MS).toISOString();
  return { admin, lead: await admin.post('/leads', { title: 'Shed power', reminderAt }) };
}

test('check 11: a reminder one minute ahead arrives as a push and an email', async ({
  openApp,
  server,
}) => {
  const admin = await signUp(server);
  await admin.post('/leads', { title: 'Shed power', manualValue: '750' });
  const app = await openApp(admin);
  await app.tab('Sales');
  await app.tapRow('Shed power');
  await app.tapRow('Set a reminder');
  // The picker drops the seconds, so this is the start of the next minute.
  const dueAt = new Date(Date.now() + MINUTE_MS).toISOString();
  await app.pick('Reminder', dayOf(dueAt, admin.business.timeZone));
  await app.pick('Reminder time', wallTimeOf(dueAt, admin.business.timeZone));
  await app.submit({});

  await app.text('Reminder: Shed power').waitFor({ timeout: 1.5 * MINUTE_MS });
  expect((await server.mailbox.waitFor(admin.user.email)).subject).toBe('Reminder: Shed power');
});

test('tapping a push message opens its lead, also offline', async ({ openApp, server }) => {
  const admin = await signUp(server);
  const dueAt = new Date(Date.now() + 10 * MINUTE_MS).toISOString();
  await admin.post('/leads', { title: 'Shed power', manualValue: '750', reminderAt: dueAt });
  const app = await openApp(admin);
  await app.tab('Sales');
  await app.see('Shed power');
  await app.setOffline(true);
  await app.setTime(dueAt);
  await app.text('Reminder: Shed power').click();
  await app.seeFact('Value, tax included', '$750.00');
});

test('opening a reminder from the inbox marks it as read', async ({ openApp, server }) => {
  const app = await openApp((await createOverdueLead(server)).admin);
  await app.tap('Inbox, 1 unread');
  await app.tapRow('Reminder: Shed power');
  await app.seeFact('Value, tax included', '$0.00');
  await app.back(2);
  await expect(app.button('Inbox')).toBeVisible();
});

test('a due reminder is cleared from the dashboard', async ({ openApp, server }) => {
  const { admin, lead } = await createOverdueLead(server);
  const app = await openApp(admin);
  await app.tap('Clear the reminder for Shed power');
  await app.seeNo('Lead reminders');
  await expect.poll(() => admin.get(`/leads/${lead.id}`)).toMatchObject({ reminderAt: null });
});
