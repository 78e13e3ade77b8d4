import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { addDays, dayOf, instantAt } from '@jobwren/domain/time/zone';
import { sendFollowUps } from '../../server/followUps/sendFollowUps';
import { hire, newEmail, openJob, refusalOf, signUp } from '../support/firm';
import { createDraft } from '../support/invoices';
import { pdfText } from '../support/pdf';
import {
  acceptOnline,
  emailQuote,
  getQuoteLink,
  waitForEmptyMailQueue,
} from '../support/quoteLinks';
import { createQuote } from '../support/quotes';
import { setUpServerFixture } from '../support/serverFixture';

const TIME_ZONE = 'Australia/Sydney';
const server = setUpServerFixture();

const runFollowUps = (day, time = '10:00') =>
  sendFollowUps(server.services, instantAt(day, time, TIME_ZONE));

/** A business with both schedules on, until the test ends, so that later runs skip it. */
async function signUpWithFollowUps() {
  const admin = await signUp(server, { bankDetails: 'BSB 000-000' });
  const setSchedules = days =>
    admin.patch('/business', { invoiceFollowUpDays: days, quoteFollowUpDays: days });
  await admin.patch('/business', { workingDays: [1, 2, 3, 4, 5, 6, 7] });
  await setSchedules([3, 14]);
  onTestFinished(() => setSchedules([]));
  return admin;
}

describe('an overdue invoice', () => {
  async function createSentInvoice() {
    const admin = await signUpWithFollowUps();
    const { client, job } = await openJob(admin);
    const { id } = await createDraft(admin, { jobId: job.id }, [{ sell: '100' }]);
    const invoice = await admin.post(`/invoices/${id}/hand-over`);
    const runOnDay = (dayCount, time) => runFollowUps(addDays(invoice.dueDate, dayCount), time);
    return { admin, client, invoice, runOnDay };
  }
  const listReminders = admin => admin.list('/mails?kind=invoiceFollowUp');
  const addPayment = (admin, invoice, amount = invoice.total) =>
    admin.post('/payments', { invoiceId: invoice.id, amount });

  test('gets a reminder with its balance, the bank details and the PDF', async () => {
    const { admin, client, invoice, runOnDay } = await createSentInvoice();
    await addPayment(admin, invoice, '30');
    await runOnDay(3);
    const mail = await server.mailbox.waitFor(client.email);
    expect(mail.text).toMatch(/\$80\.00 is still to pay.*BSB 000-000/s);
    expect(await pdfText(mail.attachments[0].content)).toContain('INV-0001');
  });

  test('gets one reminder for each day count, however many runs overlap', async () => {
    const { admin, runOnDay } = await createSentInvoice();
    for (let dayCount = 0; dayCount <= 16; dayCount++) {
      await Promise.all([runOnDay(dayCount), runOnDay(dayCount), runOnDay(dayCount, '15:00')]);
    }
    expect(await listReminders(admin)).toHaveLength(2);
  });

  test('is reminded at the address that it was emailed to', async () => {
    const { admin, invoice, runOnDay } = await createSentInvoice();
    const to = newEmail('accounts');
    await admin.post(`/invoices/${invoice.id}/send`, { to });
    await waitForEmptyMailQueue(admin);
    await runOnDay(3);
    expect(await listReminders(admin)).toMatchObject([{ to }]);
  });

  test.each([
    ['at night', 3, '03:00'],
    ['for day counts that have already passed', 15, '10:00'],
  ])('gets no reminder %s', async (_name, dayCount, time) => {
    const { admin, runOnDay } = await createSentInvoice();
    await runOnDay(dayCount, time);
    expect(await listReminders(admin)).toEqual([]);
  });

  test.each([
    ['it is paid', addPayment],
    ['it is void', (admin, { id }) => admin.post(`/invoices/${id}/void`)],
    ['it needs re-sending', (admin, { id }) => admin.patch(`/invoices/${id}`, { taxRate: '15' })],
    ['the schedule is empty', admin => admin.patch('/business', { invoiceFollowUpDays: [] })],
    [
      'its client is excluded',
      (admin, { clientId }) => admin.patch('/business', { followUpExcludedClientIds: [clientId] }),
    ],
  ])('gets no reminder if %s', async (_name, applyChange) => {
    const { admin, invoice, runOnDay } = await createSentInvoice();
    await applyChange(admin, invoice);
    await runOnDay(3);
    expect(await listReminders(admin)).toEqual([]);
  });

  test('gets no reminder on the day after the office emailed it', async () => {
    const { admin, invoice } = await createSentInvoice();
    await admin.patch('/business', { invoiceFollowUpDays: [1] });
    await admin.patch(`/invoices/${invoice.id}`, { dueDate: invoice.issueDate });
    await admin.post(`/invoices/${invoice.id}/send`);
    await runFollowUps(addDays(invoice.issueDate, 1));
    expect(await listReminders(admin)).toEqual([]);
  });

  test('has its queued reminder cancelled by a payment', async () => {
    const { admin, invoice, runOnDay } = await createSentInvoice();
    const print = vi.spyOn(server.services.printer, 'print').mockRejectedValue(new Error('Busy'));
    onTestFinished(() => print.mockRestore());
    await runOnDay(3);
    await addPayment(admin, invoice);
    expect(await listReminders(admin)).toMatchObject([{ status: 'superseded' }]);
  });
});

describe('an unanswered quote', () => {
  const getToday = () => dayOf(new Date().toISOString(), TIME_ZONE);
  const runOnThirdDay = () => runFollowUps(addDays(getToday(), 3));
  const listFollowUps = admin => admin.list('/mails?kind=quoteFollowUp');

  async function createSentLeadQuote(fields) {
    const admin = await signUpWithFollowUps();
    const lead = await admin.post('/leads', { title: 'Shed', email: newEmail() });
    const { id } = await admin.post('/quotes', { leadId: lead.id, ...fields });
    return { admin, lead, quote: await admin.post(`/quotes/${id}/hand-over`) };
  }

  test('can be accepted through the link in its follow-up', async () => {
    const admin = await signUpWithFollowUps();
    const quote = await createQuote(admin);
    await emailQuote(server, admin, quote);
    await runOnThirdDay();
    await acceptOnline(getQuoteLink(await server.mailbox.waitFor(quote.clientEmail, 2)));
    expect((await admin.get(`/quotes/${quote.id}`)).status).toBe('accepted');
  });

  test('shows its follow-up in the history', async () => {
    const { admin, lead, quote } = await createSentLeadQuote();
    await runOnThirdDay();
    await waitForEmptyMailQueue(admin);
    expect(await admin.list(`/history?parentId=${quote.id}`)).toMatchObject([
      { text: `Follow-up on quote Q-0001 emailed automatically to ${lead.email}` },
    ]);
  });

  test.each([
    ['it was declined', (admin, { id }) => admin.post(`/quotes/${id}/decline`)],
    ['it was edited', (admin, { id }) => admin.patch(`/quotes/${id}`, { terms: 'Unsent' })],
    ['its lead is lost', (admin, { leadId }) => admin.patch(`/leads/${leadId}`, { stage: 'lost' })],
    [
      'another quote of its lead was accepted',
      async (admin, { leadId }) => {
        const { id } = await admin.post('/quotes', { leadId });
        await admin.post(`/quotes/${id}/accept`);
      },
    ],
  ])('gets no follow-up if %s', async (_name, applyChange) => {
    const { admin, quote } = await createSentLeadQuote();
    await applyChange(admin, quote);
    await runOnThirdDay();
    expect(await listFollowUps(admin)).toEqual([]);
  });

  test('gets no follow-up once it has expired', async () => {
    const { admin } = await createSentLeadQuote({ expiryDate: getToday() });
    await runOnThirdDay();
    expect(await listFollowUps(admin)).toEqual([]);
  });
});

test('a new business has follow-ups off', async () => {
  const { business } = await signUp(server);
  expect(business).toMatchObject({ invoiceFollowUpDays: [], quoteFollowUpDays: [] });
});

test('an office user cannot turn follow-ups on', async () => {
  const office = await hire(server, await signUp(server), 'office');
  const problem = await refusalOf(office.patch('/business', { invoiceFollowUpDays: [3] }));
  expect(problem.status).toBe(403);
});
