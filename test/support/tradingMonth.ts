// One month of trading: November 2026 in Sydney, with 10% tax and a 15-minute interval.
import { instantAt } from '@jobwren/domain/time/zone';
import { hire, signUp } from './firm';
import { createDraft } from './invoices';

export const NOVEMBER = 'from=2026-11-01&to=2026-11-30';

/** `monthAndDay` is MM-DD in 2026. */
const getInstant = (monthAndDay, wallTime = '12:00') =>
  instantAt(`2026-${monthAndDay}`, wallTime, 'Australia/Sydney');

const backdate = (monthAndDay, wallTime) => ({ updatedAt: getInstant(monthAndDay, wallTime) });

async function addLeads(admin) {
  for (const [title, stage, manualValue, monthAndDay, wallTime] of [
    ['Shed power', 'contacted', '400', '10-31', '23:30'],
    ['Solar array', 'new', '1200.50', '11-01', '00:30'],
    ['Car charger', 'quoted', '800', '11-10'],
    ['Pool pump', 'lost', '300', '11-11'],
    ['Gate motor', 'lost', '150', '11-30', '23:30'],
    ['Heat pump', 'new', '999', '12-01', '00:30'],
  ]) {
    await admin.post('/leads', { title, stage, manualValue, ...backdate(monthAndDay, wallTime) });
  }
}

/** Quoted at 1,525.00 before tax, with a budget of 900.00 and 10 hours. */
async function addQuotedJob(admin) {
  const when = backdate('11-02');
  const lead = await admin.post('/leads', { title: 'Rewire', contactName: 'Ada Archer', ...when });
  const quote = await admin.post('/quotes', { leadId: lead.id, title: 'Rewire', ...when });
  const supplier = await admin.post('/suppliers', { name: 'Volt', email: 'volt@example.com' });
  for (const line of [
    { description: 'Board', cost: '400', sell: '500', supplierId: supplier.id },
    { description: 'Cable', qty: '50', cost: '2', sell: '2.50' },
    { description: 'Labour', kind: 'labour', qty: '10', cost: '40', sell: '90' },
  ]) {
    await admin.post('/line-items', { parentType: 'quote', parentId: quote.id, ...line, ...when });
  }
  await admin.post(`/quotes/${quote.id}/accept`, when);
  const { jobId } = await admin.post(`/quotes/${quote.id}/convert`, when);

  const [board] = await admin.list(`/line-items?parentId=${jobId}&description=Board`);
  const [cable] = await admin.list(`/line-items?parentId=${jobId}&description=Cable`);
  await admin.post(`/jobs/${jobId}/order`, { lineIds: [board.id], ...backdate('11-03') });
  await admin.post(`/line-items/${cable.id}/use`, { qty: '60', ...backdate('11-10') });
  return { id: jobId, quoteId: quote.id };
}

async function addUnquotedJob(admin) {
  const client = await admin.post('/clients', { name: '=Bay Bakery' });
  const job = await admin.post('/jobs', { clientId: client.id, title: 'Oven fault' });
  const line = { parentType: 'job', parentId: job.id, description: 'Element' };
  await admin.post('/line-items', { ...line, qty: '3', cost: '11.115', ...backdate('11-17') });
  await admin.post('/line-items', { ...line, cost: '70', ...backdate('12-01', '00:30') });
  return job;
}

async function addTime({ admin, wes, zoe }, rewire, ovenFault) {
  const addTask = job =>
    admin.post('/tasks', { jobId: job.id, name: 'Work', assigneeIds: [wes.id, zoe.id] });
  const addEntry = (worker, task, monthAndDay, start, end, endDay = monthAndDay) =>
    worker.post('/time-entries', {
      taskId: task?.id,
      clockIn: getInstant(monthAndDay, start),
      clockOut: getInstant(endDay, end),
    });
  const addWork = (worker, task, monthAndDay, start, end) =>
    worker.post('/work-records', {
      taskId: task.id,
      start: getInstant(monthAndDay, start),
      end: getInstant(monthAndDay, end),
    });
  const rewireTask = await addTask(rewire);
  const ovenTask = await addTask(ovenFault);

  const morning = await addEntry(wes, rewireTask, '11-09', '08:00', '11:52');
  const afternoon = await addEntry(wes, rewireTask, '11-09', '12:30', '16:22');
  await admin.post('/timesheets/approve', { entryIds: [morning.id, afternoon.id] });
  // The clock covers all but the last 38 minutes.
  await addWork(wes, rewireTask, '11-09', '15:00', '17:00');
  await addWork(zoe, rewireTask, '11-10', '09:00', '11:00');
  await addEntry(zoe, null, '11-17', '07:00', '07:50');
  await addEntry(zoe, ovenTask, '11-17', '07:50', '09:10');
  // An overlap that awaits review.
  await addEntry(zoe, ovenTask, '11-17', '08:00', '12:00');
  await addEntry(wes, ovenTask, '11-30', '23:00', '01:00', '12-01');
  await addEntry(wes, ovenTask, '12-01', '09:00', '10:00');
}

async function addInvoices(admin, rewire, ovenFault) {
  async function issueInvoice(monthAndDay, input, lines) {
    const { id } = await createDraft(admin, input, lines);
    return admin.post(`/invoices/${id}/issue`, backdate(monthAndDay));
  }
  const addPayment = (invoice, amount, date) =>
    admin.post('/payments', { invoiceId: invoice.id, amount, date });
  const rewireInput = { jobId: rewire.id, quoteIds: [rewire.quoteId] };
  const ovenInput = { jobId: ovenFault.id };

  const deposit = await issueInvoice('11-03', { ...rewireInput, percent: '20' });
  await addPayment(deposit, '335.50', '2026-11-05');
  const finalInvoice = await issueInvoice('11-12', rewireInput);
  await addPayment(finalInvoice, '1000', '2026-12-02');
  await admin.post('/credit-notes', {
    invoiceId: finalInvoice.id,
    amount: '55',
    reason: 'Scuffed wall',
    ...backdate('11-24'),
  });
  await issueInvoice('11-18', ovenInput, [{ sell: '260.45' }]);
  const voided = await issueInvoice('11-19', ovenInput, [{ sell: '5000' }]);
  await admin.post(`/invoices/${voided.id}/void`);
  await createDraft(admin, ovenInput, [{ sell: '7000' }]);
}

export async function seedTradingMonth(server) {
  const admin = await signUp(server);
  const zoeDetails = { name: 'Zoe Young', costRate: '27.33', chargeRate: '65' };
  const staff = {
    admin,
    office: await hire(server, admin, 'office'),
    wes: await hire(server, admin, 'field', { costRate: '40', chargeRate: '90' }),
    zoe: await hire(server, admin, 'field', zoeDetails),
  };
  await addLeads(admin);
  const rewire = await addQuotedJob(admin);
  const ovenFault = await addUnquotedJob(admin);
  await addTime(staff, rewire, ovenFault);
  await addInvoices(admin, rewire, ovenFault);
  return staff;
}
