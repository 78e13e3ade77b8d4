import { newEmail } from './firm';

/** Converts a quote with 100 m of cable at a cost of 2.00, and two 4-hour tasks, to a job. */
export async function createQuotedJob(office, assigneeIds) {
  const client = await office.post('/clients', { name: 'Casey Client', email: newEmail('casey') });
  const supplier = await office.post('/suppliers', {
    name: 'Volt Supply',
    email: newEmail('volt'),
  });
  const quote = await office.post('/quotes', { clientId: client.id, title: 'Rewire kitchen' });
  await office.post('/line-items', {
    parentType: 'quote',
    parentId: quote.id,
    supplierId: supplier.id,
    description: 'Cable',
    qty: '100',
    unit: 'm',
    cost: '2',
  });
  for (const name of ['Rough-in', 'Fit off']) {
    await office.post('/tasks', { quoteId: quote.id, name, estHours: '4', assigneeIds });
  }
  await office.post(`/quotes/${quote.id}/accept`);
  const { jobId } = await office.post(`/quotes/${quote.id}/convert`);
  const [line] = await office.list(`/line-items?parentId=${jobId}`);
  return { jobId, line, tasks: await office.list(`/tasks?jobId=${jobId}`) };
}
