import { randomBytes, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { refusalOf, signUp } from '../support/firm';
import { pdfText } from '../support/pdf';
import { attachFile, createPdfFile, createQuote, fetchQuotePdf } from '../support/quotes';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

const waitForQuote = (admin, quote, expected) =>
  expect.poll(() => admin.get(`/quotes/${quote.id}`), { timeout: 30_000 }).toMatchObject(expected);

async function sendAndReceive(admin, quote) {
  await admin.post(`/quotes/${quote.id}/send`);
  return server.mailbox.waitFor(quote.clientEmail);
}

async function createQuoteWithFailedMail(admin) {
  const quote = await createQuote(admin);
  server.mailbox.refused.add(quote.clientEmail);
  await admin.post(`/quotes/${quote.id}/send`);
  await waitForQuote(admin, quote, { mailStatus: 'failed' });
  return quote;
}

test('an emailed quote reaches the client with its PDF, and becomes sent', async () => {
  const admin = await signUp(server);
  const quote = await createQuote(admin);
  const mail = await sendAndReceive(admin, quote);
  expect(mail.subject).toBe('Quote Q-0001 from Test Electrical');
  expect(await pdfText(mail.attachments[0].content)).toContain('Total $137.50');
  await waitForQuote(admin, quote, { status: 'sent', sentTotal: '137.50' });
});

test('a quote that the mail server refuses stays a draft, and shows the cause', async () => {
  const admin = await signUp(server);
  const quote = await createQuoteWithFailedMail(admin);
  expect(await admin.get(`/quotes/${quote.id}`)).toMatchObject({
    status: 'draft',
    mailError: expect.stringContaining('No such mailbox'),
  });
});

test('handing a quote over marks it sent, and supersedes its failed email', async () => {
  const admin = await signUp(server);
  const quote = await createQuoteWithFailedMail(admin);
  expect((await admin.post(`/quotes/${quote.id}/hand-over`)).status).toBe('sent');
  expect(await admin.list('/mails?status=failed')).toEqual([]);
});

test.each([
  ['common.needsEmail', { client: { email: '' } }, {}],
  ['common.totalChanged', {}, { expectedTotal: '100' }],
  ['quotes.expired', { expiryDate: '2020-01-31' }, {}],
])('sending is refused with %s', async (code, fields, input) => {
  const admin = await signUp(server);
  const quote = await createQuote(admin, fields);
  expect(await refusalOf(admin.post(`/quotes/${quote.id}/send`, input))).toMatchObject({ code });
});

test('a sent quote keeps the client details that it was issued with', async () => {
  const admin = await signUp(server);
  const quote = await createQuote(admin);
  await admin.post(`/quotes/${quote.id}/hand-over`);
  await admin.patch(`/clients/${quote.clientId}`, { address: '9 New Street' });
  expect(await pdfText(await fetchQuotePdf(admin, quote))).toContain('12 Harbour Road');
});

test.each([
  ['of another type', () => ({ name: 'Plan.dwg', buffer: Buffer.from('plan') })],
  ['that is a corrupt PDF', () => ({ name: 'Plan.pdf', buffer: Buffer.from('%PDF-1.4 x') })],
  ['that needs a password', () => createPdfFile('Secret', { userPassword: 'u' })],
])('a file %s is attached to the email unchanged', async (_case, createFile) => {
  const admin = await signUp(server);
  const [quote, file] = [await createQuote(admin), await createFile()];
  await attachFile(admin, quote, file);
  const { attachments } = await sendAndReceive(admin, quote);
  expect(attachments.slice(1)).toMatchObject([{ filename: file.name, content: file.buffer }]);
});

test('an email waits for a file that is still uploading', async () => {
  const admin = await signUp(server);
  const [quote, fileId] = [await createQuote(admin), randomUUID()];
  await admin.post(`/quotes/${quote.id}/send`, { pendingFileIds: [fileId] });
  expect(await admin.list('/mails')).toEqual([]);
  await attachFile(admin, quote, await createPdfFile('Late upload'), { id: fileId });
  const mail = await server.mailbox.waitFor(quote.clientEmail);
  expect(await pdfText(mail.attachments[0].content)).toContain('Late upload');
});

test('an email with too many megabytes of files fails with the limit', async () => {
  const admin = await signUp(server);
  const quote = await createQuote(admin);
  await attachFile(admin, quote, { name: 'Model.zip', buffer: randomBytes(19e6) });
  await admin.post(`/quotes/${quote.id}/send`);
  await waitForQuote(admin, quote, { mailError: expect.stringContaining('over 18 MB') });
});

test('deleting a quote deletes every record that depends on it', async () => {
  const admin = await signUp(server);
  const quote = await createQuoteWithFailedMail(admin);
  await admin.post('/tasks', { quoteId: quote.id, name: 'Rough-in' });
  await admin.post('/history', { parentType: 'quote', parentId: quote.id, text: 'Call back' });
  await attachFile(admin, quote, await createPdfFile('Plan'));
  await admin.delete(`/quotes/${quote.id}`);
  const paths = [
    '/line-items',
    '/tasks',
    '/files',
    '/mails',
    '/notices',
    '/history?parentType=quote',
  ];
  expect((await Promise.all(paths.map(path => admin.list(path)))).flat()).toEqual([]);
});
