import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { addDays } from '@jobwren/domain/time/zone';
import { hire, newEmail, openJob, signUp } from '../support/firm';
import { pdfText } from '../support/pdf';
import { acceptOnline, emailQuote, submitAnswer } from '../support/quoteLinks';
import { addLine, attachFile, createPdfFile, createQuote, listLines } from '../support/quotes';
import { startRealServer } from '../support/realServer';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();
afterEach(() => vi.useRealTimers());

async function createEmailedQuote(fields) {
  const admin = await signUp(server);
  const quote = await createQuote(admin, fields);
  const link = await emailQuote(server, admin, quote);
  return { admin, quote, link, fetchQuote: () => admin.get(`/quotes/${quote.id}`) };
}

async function createEmailedVariation() {
  const admin = await signUp(server);
  const { client, job } = await openJob(admin);
  const variation = await admin.post('/variations', { jobId: job.id, title: 'Extra socket' });
  await addLine(admin, variation, { description: 'Socket', cost: '20' });
  const link = await emailQuote(server, admin, { ...variation, clientEmail: client.email });
  return { admin, job, link };
}

const fetchPage = async link => (await fetch(link)).text();
const fetchPdfText = async link =>
  pdfText(Buffer.from(await (await fetch(`${link}/pdf`)).arrayBuffer()));

async function editFirstLine(admin, quote, edits) {
  const [line] = await listLines(admin, quote);
  await admin.patch(`/line-items/${line.id}`, edits);
}

describe('answering', () => {
  test('accepting stores the typed name, the time and the total', async () => {
    const { link, fetchQuote } = await createEmailedQuote();
    await acceptOnline(link, ' Ngā Kōwhai ');
    expect(await fetchQuote()).toMatchObject({
      status: 'accepted',
      onlineAnswer: { name: 'Ngā Kōwhai', total: '137.50', at: expect.any(String) },
    });
  });

  test('the history of an answer is marked as automatic', async () => {
    const { admin, link } = await createEmailedVariation();
    const earlierIds = (await admin.list('/history')).map(entry => entry.id);
    await acceptOnline(link);
    const newEntries = (await admin.list('/history')).filter(({ id }) => !earlierIds.includes(id));
    expect(new Set(newEntries.map(entry => entry.isAutomatic))).toEqual(new Set([true]));
  });

  test('a variation’s page calls it a variation', async () => {
    const { link } = await createEmailedVariation();
    expect(await fetchPage(link)).toContain('Accept variation');
  });

  test('accepting a variation adds its lines to the job', async () => {
    const { admin, job, link } = await createEmailedVariation();
    expect(await (await acceptOnline(link)).text()).toContain('Accepted online by Casey Client');
    expect(await listLines(admin, job)).toMatchObject([{ description: 'Socket' }]);
  });

  test('declining emails the reason to the office', async () => {
    const { admin, link } = await createEmailedQuote();
    await submitAnswer(link, { status: 'declined', reason: 'Too dear' });
    expect(await server.mailbox.waitFor(admin.user.email)).toMatchObject({
      subject: 'Casey Client declined quote Q-0001',
      text: expect.stringContaining('Too dear'),
    });
  });

  test.each([
    ['office', 1],
    ['field', 0],
  ])('a user with the role %s gets %i notices', async (role, expectedCount) => {
    const { admin, link } = await createEmailedQuote();
    const user = await hire(server, admin, role);
    await acceptOnline(link);
    expect(await user.list('/notices')).toHaveLength(expectedCount);
  });

  test('simultaneous submissions record one answer', async () => {
    const { admin, link } = await createEmailedQuote();
    await Promise.all([acceptOnline(link), acceptOnline(link), acceptOnline(link)]);
    expect(await admin.list('/notices')).toHaveLength(1);
  });

  test('a blank name is refused with a message', async () => {
    const { link, fetchQuote } = await createEmailedQuote();
    expect(await (await acceptOnline(link, '  ')).text()).toContain('Type your name to accept.');
    expect((await fetchQuote()).status).toBe('sent');
  });

  test('a quote that the office declined cannot be accepted', async () => {
    const { admin, quote, link, fetchQuote } = await createEmailedQuote();
    await admin.post(`/quotes/${quote.id}/decline`);
    await acceptOnline(link);
    expect(await fetchQuote()).toMatchObject({ status: 'declined', onlineAnswer: null });
  });

  test('an expired quote cannot be accepted', async () => {
    const { quote, link, fetchQuote } = await createEmailedQuote();
    vi.setSystemTime(addDays(quote.expiryDate, 1));
    const page = await (await acceptOnline(link)).text();
    vi.useRealTimers();
    expect(page).toContain('This quote has expired');
    expect((await fetchQuote()).status).toBe('sent');
  });

  test('the page still shows the acceptance once a lead’s quote is converted', async () => {
    const admin = await signUp(server);
    const clientEmail = newEmail();
    const lead = await admin.post('/leads', {
      title: 'Shed',
      email: clientEmail,
      address: '9 Elm',
    });
    const quote = await admin.post('/quotes', { leadId: lead.id });
    const link = await emailQuote(server, admin, { ...quote, clientEmail });
    await acceptOnline(link);
    await admin.post(`/quotes/${quote.id}/convert`);
    expect(await fetchPage(link)).toContain('Accepted online by Casey Client');
  });
});

describe('a quote edited after it was emailed', () => {
  test.each([
    ['price', (admin, quote) => editFirstLine(admin, quote, { sell: '130' })],
    ['line description', (admin, quote) => editFirstLine(admin, quote, { description: 'Other' })],
    ['terms', (admin, quote) => admin.patch(`/quotes/${quote.id}`, { terms: 'No warranty' })],
    ['files', async (admin, quote) => attachFile(admin, quote, await createPdfFile('Plan'))],
  ])('cannot be accepted after a change to its %s', async (_name, editQuote) => {
    const { admin, quote, link, fetchQuote } = await createEmailedQuote();
    await editQuote(admin, quote);
    expect(await (await acceptOnline(link)).text()).toContain('This quote has changed');
    expect((await fetchQuote()).status).toBe('sent');
  });

  test('can be accepted after a change to a cost alone', async () => {
    const { admin, quote, link, fetchQuote } = await createEmailedQuote();
    await editFirstLine(admin, quote, { cost: '90', sell: '125' });
    await acceptOnline(link);
    expect((await fetchQuote()).status).toBe('accepted');
  });

  test.each([
    ['page', fetchPage],
    ['PDF', fetchPdfText],
  ])('shows no unsent edit in its %s', async (_name, fetchText) => {
    const { admin, quote, link } = await createEmailedQuote();
    await addLine(admin, quote, { description: 'Unsent line', sell: '50' });
    await attachFile(admin, quote, await createPdfFile('Unsent file'));
    const text = await fetchText(link);
    expect(text).toContain('$137.50');
    expect(text).not.toContain('Unsent');
  });

  test('is accepted only through the link of the new email', async () => {
    const { admin, quote, link, fetchQuote } = await createEmailedQuote();
    await editFirstLine(admin, quote, { sell: '200' });
    const newLink = await emailQuote(server, admin, quote);
    await acceptOnline(link, 'Old link');
    await acceptOnline(newLink, 'New link');
    expect((await fetchQuote()).onlineAnswer).toMatchObject({ name: 'New link', total: '220.00' });
  });
});

describe('the page', () => {
  test('GET and HEAD requests change nothing', async () => {
    const { link, fetchQuote } = await createEmailedQuote();
    const expected = await fetchQuote();
    await fetch(link, { method: 'HEAD' });
    await fetchPage(`${link}?status=accepted&name=Scanner`);
    await fetchPdfText(link);
    expect(await fetchQuote()).toEqual(expected);
  });

  test.each([
    ['detailed', '83.17'],
    ['unpriced', '$61.00'],
    ['totals', 'Isolator'],
  ])('with the layout %s omits %s', async (layout, hiddenText) => {
    const lines = [{ description: 'Isolator', qty: '2', cost: '83.17', sell: '61' }];
    const page = await fetchPage((await createEmailedQuote({ layout, lines })).link);
    expect(page).toContain('$134.20');
    expect(page).not.toContain(hiddenText);
  });

  test('escapes markup in the title and in the typed name', async () => {
    const { link } = await createEmailedQuote({ title: '<b>x</b>' });
    const page = await (await acceptOnline(link, '<b>y</b>')).text();
    expect(page).toContain('&lt;b&gt;y');
    expect(page).not.toContain('<b>');
  });

  test('refuses the eleventh of simultaneous PDF downloads', async () => {
    const { link } = await createEmailedQuote();
    const print = vi.spyOn(server.services.printer, 'print').mockResolvedValue(Buffer.alloc(1));
    onTestFinished(() => print.mockRestore());
    const responses = await Promise.all(Array.from({ length: 11 }, () => fetch(`${link}/pdf`)));
    expect(responses.filter(response => response.status === 429)).toHaveLength(1);
  });

  test('is a 404 once the link has expired', async () => {
    const { quote, link } = await createEmailedQuote();
    await server.runSql('update quote_links set expires_at = now() where quote_id = $1', [
      quote.id,
    ]);
    expect((await fetch(link)).status).toBe(404);
  });

  test('explains that the link no longer works once the quote is deleted', async () => {
    const { admin, quote, link } = await createEmailedQuote();
    await admin.delete(`/quotes/${quote.id}`);
    expect(await fetchPage(link)).toContain('This link no longer works');
  });
});

test('the email has no link if no server address is known', async () => {
  const admin = await signUp(server);
  expect(await emailQuote(server, admin, await createQuote(admin), {})).toBeUndefined();
});

describe('with PUBLIC_URL', () => {
  const publicServer = setUpServerFixture(() =>
    startRealServer({ PUBLIC_URL: 'https://jobs.example/app/' }),
  );

  test('the link starts with it and not with the sender’s address', async () => {
    const admin = await signUp(publicServer);
    const link = await emailQuote(publicServer, admin, await createQuote(admin));
    expect(link).toMatch(/^https:\/\/jobs\.example\/app\/q\/[0-9a-f]{48}$/);
  });
});
