// Made-up clients with invoices in every state. `updatedAt` backdates each write.
import type { Row } from '@jobwren/domain/records/collections';
import { at, day, type Firm } from './firm';

type Invoice = Row<'invoices'>;

interface CallOut {
  daysAgo: number;
  client: { name: string; email: string; address: string; lat: number; lng: number };
  title: string;
  notes: string;
  endTime: string;
  materials: object[];
}

const backdate = (daysAgo: number) => ({ updatedAt: at(-daysAgo, '16:30') });

/** Creates a complete job with one work record, and returns the input of its invoice. */
async function completeCallOut({ office, sparky }: Firm, callOut: CallOut) {
  const { daysAgo, client, title, notes, endTime, materials } = callOut;
  const when = backdate(daysAgo);
  const { id: clientId } = await office.post('/clients', { ...client, ...when });
  const { lat, lng } = client;
  const { id: jobId } = await office.post('/jobs', { clientId, title, lat, lng, ...when });
  const [start, end] = [at(-daysAgo, '08:00'), at(-daysAgo, endTime)];
  const task = { jobId, name: title, assigneeIds: [sparky.id], start, end };
  const { id: taskId } = await office.post('/tasks', { ...task, ...when });
  const work = await sparky.post('/work-records', { taskId, start, end, notes, ...when });
  const lineIds = [];
  for (const material of materials) {
    const line = { parentType: 'job', parentId: jobId, ...material, ...when };
    lineIds.push((await office.post('/line-items', line)).id);
  }
  await sparky.post(`/tasks/${taskId}/status`, { status: 'done', ...when });
  await office.post(`/jobs/${jobId}/complete`, when);
  return { jobId, workRecordIds: [work.id], lineIds };
}

async function handOverInvoice({ office }: Firm, daysAgo: number, input: object) {
  const { id } = await office.post('/invoices', { ...input, ...backdate(daysAgo) });
  return office.post<Invoice>(`/invoices/${id}/hand-over`, backdate(daysAgo));
}

async function invoiceCallOut(firm: Firm, callOut: CallOut) {
  return handOverInvoice(firm, callOut.daysAgo, await completeCallOut(firm, callOut));
}

const addPayment = ({ office }: Firm, daysAgo: number, invoice: Invoice, amount = invoice.total) =>
  office.post('/payments', {
    invoiceId: invoice.id,
    amount,
    date: day(-daysAgo),
    note: 'Bank transfer',
    ...backdate(daysAgo),
  });

/** Converts a large quote into a job, and returns the input that bills that quote. */
async function convertLargeQuote({ office }: Firm, daysAgo: number) {
  const when = backdate(daysAgo);
  const client = await office.post('/clients', {
    name: 'Tidewater Joinery',
    email: 'accounts@tidewaterjoinery.example',
    address: '19 Dovetail Road\nSt Peters NSW 2044',
    lat: -33.9132,
    lng: 151.1786,
    ...when,
  });
  const title = 'Workshop power and lighting';
  const { id } = await office.post('/quotes', { clientId: client.id, title, ...when });
  for (const line of [
    { description: 'Three-phase distribution board', cost: 1480 },
    { description: 'LED high bay, 150 W', qty: 14, unit: 'each', cost: 138.6 },
    { kind: 'labour', description: 'Electrician', qty: 38, unit: 'h', cost: 48, sell: 105 },
  ]) {
    await office.post('/line-items', { parentType: 'quote', parentId: id, ...line, ...when });
  }
  await office.post(`/quotes/${id}/accept`, when);
  const { jobId } = await office.post<Row<'quotes'>>(`/quotes/${id}/convert`, when);
  return { jobId, quoteIds: [id], reference: 'TJ-2291' };
}

/** Invoices are issued oldest first, so that their numbers follow their dates. */
export async function seedInvoices(firm: Firm): Promise<void> {
  const paid = await invoiceCallOut(firm, {
    daysAgo: 44,
    client: {
      name: 'Imogen Farrow',
      email: 'imogen@farrow.example',
      address: '6 Lantern Row\nEnmore NSW 2042',
      lat: -33.9003,
      lng: 151.1712,
    },
    title: 'Ceiling fans',
    notes: 'Fitted fans in both bedrooms.',
    endTime: '11:30',
    materials: [{ description: 'DC ceiling fan, 132 cm', qty: 2, unit: 'each', cost: 189 }],
  });
  await addPayment(firm, 35, paid);

  await invoiceCallOut(firm, {
    daysAgo: 37,
    client: {
      name: 'Quayside Strata',
      email: 'payables@quaysidestrata.example',
      address: '210 Bollard Street\nTempe NSW 2044',
      lat: -33.9231,
      lng: 151.1603,
    },
    title: 'Car park lighting fault',
    notes: 'Traced water in a junction box and replaced five battens.',
    endTime: '14:15',
    materials: [
      { description: 'Weatherproof LED batten', qty: 5, unit: 'each', cost: 54.2 },
      { kind: 'sundry', description: 'Scissor lift, half day', cost: 160 },
    ],
  });

  const largeQuote = await convertLargeQuote(firm, 26);
  await addPayment(firm, 21, await handOverInvoice(firm, 25, { ...largeQuote, percent: 30 }));

  const partPaid = await invoiceCallOut(firm, {
    daysAgo: 18,
    client: {
      name: 'Juniper Dental',
      email: 'office@juniperdental.example',
      address: '3 Molar Parade\nPetersham NSW 2049',
      lat: -33.8945,
      lng: 151.1551,
    },
    title: 'Steriliser circuit',
    notes: 'Ran a dedicated 20 A circuit to the sterilising room.',
    endTime: '13:00',
    materials: [{ description: 'Safety switch, 20 A', cost: 46.8 }],
  });
  await addPayment(firm, 4, partPaid, '300');
  const creditNote = await firm.office.post('/credit-notes', {
    invoiceId: partPaid.id,
    amount: '57.75',
    reason: 'Half an hour spent waiting for parts',
    ...backdate(4),
  });
  await firm.office.post(`/invoices/${creditNote.id}/hand-over`, backdate(4));

  await handOverInvoice(firm, 3, { ...largeQuote, percent: 40 });

  await completeCallOut(firm, {
    daysAgo: 16,
    client: {
      name: 'Rafael Duarte',
      email: 'rafael@duarte.example',
      address: '77 Ember Street\nDulwich Hill NSW 2203',
      lat: -33.9049,
      lng: 151.1394,
    },
    title: 'Oven and cooktop',
    notes: 'Connected both and fitted an isolator.',
    endTime: '10:15',
    materials: [{ description: 'Cooker isolator, 32 A', cost: 28.4 }],
  });
}
