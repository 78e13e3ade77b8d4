import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { openJob, refusalOf, signUp } from '../support/firm';
import { pdfText } from '../support/pdf';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

async function draftFor(admin, job) {
  const { id } = await admin.post('/invoices', { jobId: job.id });
  await admin.post('/line-items', {
    parentType: 'invoice',
    parentId: id,
    description: 'Call-out',
    cost: '61.23',
    sell: '100',
  });
  return `/invoices/${id}`;
}

test('a refused mail shows as failed, and a retry sends the same invoice', async () => {
  const admin = await signUp(server);
  const { job, client } = await openJob(admin);
  const invoice = await draftFor(admin, job);
  server.mailbox.refused.add(client.email);
  await admin.post(`${invoice}/send`);
  await expect
    .poll(() => admin.get(invoice))
    .toMatchObject({
      status: 'issued',
      mailStatus: 'failed',
      mailError: expect.stringContaining('No such mailbox'),
    });

  server.mailbox.refused.clear();
  await admin.post(`${invoice}/send`);
  await expect.poll(() => admin.get(invoice)).toMatchObject({ status: 'sent', number: 'INV-0001' });
  expect(await admin.list('/mails?status=failed')).toEqual([]);
  expect(server.mailbox.to(client.email)).toHaveLength(1);
});

test('names stay text in the mail, its headers and the PDF, which shows no cost', async () => {
  const admin = await signUp(server, { name: 'Sparks\r\nBcc: other@example.com' });
  const { job, client } = await openJob(admin, [], { name: '<b>x</b> Tủ điện' });
  await admin.post(`${await draftFor(admin, job)}/send`);
  const mail = await server.mailbox.waitFor(client.email);
  const text = await pdfText(mail.attachments[0].content);
  expect(mail.headers.has('bcc')).toBe(false);
  expect(mail.html).toContain('&lt;b&gt;x&lt;/b&gt;');
  expect(text).toContain('<b>x</b> Tủ điện');
  expect(text).not.toContain('61.23');
});

test('a total that the sender did not see is not mailed', async () => {
  const admin = await signUp(server);
  const invoice = await draftFor(admin, (await openJob(admin)).job);
  expect(await refusalOf(admin.post(`${invoice}/send`, { expectedTotal: '99' }))).toMatchObject({
    detail: expect.stringContaining('$110.00'),
  });
  expect(await admin.get(invoice)).toMatchObject({ status: 'draft', number: null });
});

test('20 invoices issued at once get 20 consecutive numbers', async () => {
  const admin = await signUp(server);
  const { job } = await openJob(admin);
  const drafts = await Promise.all(range(20).map(() => draftFor(admin, job)));
  const issued = await Promise.all(drafts.map(invoice => admin.post(`${invoice}/issue`)));
  expect(issued.map(invoice => invoice.number).sort()).toEqual(
    range(1, 21).map(number => `INV-${String(number).padStart(4, '0')}`),
  );
});
