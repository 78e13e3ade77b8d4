import Papa from 'papaparse';
import { hire, newEmail, openJob, signUp } from './firm';

/** Converts a quote with `lines` into a job. */
export async function createQuotedJob(admin, lines) {
  const client = await admin.post('/clients', {
    name: 'Casey Client',
    email: newEmail('casey'),
    address: '12 Harbour Road',
  });
  const { id } = await admin.post('/quotes', { clientId: client.id, title: 'Rewire kitchen' });
  for (const line of lines) {
    await admin.post('/line-items', { parentType: 'quote', parentId: id, ...line });
  }
  await admin.post(`/quotes/${id}/accept`);
  const quote = await admin.post(`/quotes/${id}/convert`);
  return { client, quote, jobId: quote.jobId };
}

/** Signs up a business with one worker, charged at 90.00 an hour, on one job. */
export async function createStaffedJob(server) {
  const admin = await signUp(server);
  const worker = await hire(server, admin);
  return { admin, worker, ...(await openJob(admin, [worker.id])) };
}

/** Drafts an invoice from `input`, with the manual `lines`. */
export async function createDraft(admin, input, lines = []) {
  const { id } = await admin.post('/invoices', input);
  for (const line of lines) {
    await admin.post('/line-items', {
      parentType: 'invoice',
      parentId: id,
      kind: 'manual',
      description: 'Call-out',
      ...line,
    });
  }
  return admin.get(`/invoices/${id}`);
}

export async function createIssuedInvoice(admin, input, lines = []) {
  const { id } = await createDraft(admin, input, lines);
  return admin.post(`/invoices/${id}/issue`);
}

/** Makes the rows of `tables` and every family years old, so that closed ones leave the working set. */
export async function backdateRecords(server, admin, tables) {
  const selectRows = table => server.services.db(table).where({ business_id: admin.business.id });
  await selectRows('families').update('changed_at', '2020-01-01');
  for (const table of tables) {
    await selectRows(table).update('updated_at', '2020-01-01');
  }
}

export const parseCsv = text => Papa.parse(text, { header: true, skipEmptyLines: true }).data;
