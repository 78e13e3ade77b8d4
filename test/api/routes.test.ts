import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { caller } from '../../dev/caller';
import { hire, onMonday, openJob, recordWork, refusalOf, signUp } from '../support/firm';
import { startMemoryServer } from '../support/memoryServer';
import { startRealServer } from '../support/realServer';
import { setUpServerFixture } from '../support/serverFixture';

describe.each([
  ['the real server', startRealServer],
  ['the in-memory server', startMemoryServer],
])('%s', (_name, start) => {
  const server = setUpServerFixture(start);
  let admin;
  beforeEach(async () => {
    admin = await signUp(server);
  });

  test('a quote converts once, with its lines, tasks, budgets and client', async () => {
    const lead = await admin.post('/leads', { title: 'Rewire', contactName: 'Ngā Kōwhai' });
    const quote = await admin.post('/quotes', { leadId: lead.id });
    await admin.post('/line-items', {
      parentType: 'quote',
      parentId: quote.id,
      description: 'Board',
      cost: '100',
    });
    const first = await admin.post('/tasks', { quoteId: quote.id, name: 'First', estHours: 3 });
    await admin.post('/tasks', {
      quoteId: quote.id,
      name: 'Second',
      estHours: '1.5',
      dependsOn: [first.id],
    });
    expect(await admin.post(`/quotes/${quote.id}/accept`)).toMatchObject({
      number: 'Q-0001',
      tax: '12.50',
      total: '137.50',
    });

    const { jobId, clientId } = await admin.post(`/quotes/${quote.id}/convert`);
    const tasks = await admin.list(`/tasks?jobId=${jobId}`);
    expect(tasks).toMatchObject([{ name: 'First' }, { name: 'Second', dependsOn: [tasks[0].id] }]);
    expect(await admin.list(`/line-items?parentId=${jobId}`)).toMatchObject([
      { description: 'Board', sell: '125.00' },
    ]);
    expect(await admin.get(`/jobs/${jobId}`)).toMatchObject({
      budgetHours: '4.5',
      budgetCost: '100.00',
      costUsed: '0.00',
    });
    expect(await admin.get(`/leads/${lead.id}`)).toMatchObject({
      stage: 'won',
      value: '137.50',
      clientId,
    });
    expect(await admin.get(`/clients/${clientId}`)).toMatchObject({ name: 'Ngā Kōwhai' });
    expect(await refusalOf(admin.post(`/quotes/${quote.id}/convert`))).toMatchObject({
      status: 409,
    });
  });

  test('a typed sell price is kept exactly through later edits', async () => {
    const { job } = await openJob(admin);
    const line = await admin.post('/line-items', {
      parentType: 'job',
      parentId: job.id,
      description: 'Inverter',
      cost: '1,234.56',
      sell: '2,000',
    });
    await admin.patch(`/line-items/${line.id}`, { qty: 2 });
    expect(await admin.get(`/line-items/${line.id}`)).toMatchObject({
      sell: '2000.00',
      marginPct: '62.001',
      amount: '4000.00',
    });
    expect(await admin.get(`/jobs/${job.id}`)).toMatchObject({ costUsed: '2469.12' });
  });

  test('work inside clocked time counts once, at the rate of its day', async () => {
    const worker = await hire(server, admin);
    const { job, task } = await openJob(admin, [worker.id]);
    const entry = await worker.post('/time-entries/clock-in', {
      jobId: job.id,
      at: onMonday('08:00'),
    });
    expect(await refusalOf(worker.post('/time-entries/clock-in'))).toMatchObject({
      code: 'jobs.alreadyClockedIn',
    });
    await recordWork(worker, task, '09:00', '12:00');
    await admin.patch(`/staff/${worker.id}`, { costRate: '99' });
    await worker.post(`/time-entries/${entry.id}/clock-out`, { at: onMonday('16:00') });
    expect(await admin.get(`/jobs/${job.id}`)).toMatchObject({
      hoursUsed: '8',
      costUsed: '320.00',
      status: 'active',
    });
    expect(await admin.get(`/tasks/${task.id}`)).toMatchObject({ hoursUsed: '3' });
  });

  test('an invoice claims its work, and voiding frees only that', async () => {
    const { job, task } = await openJob(admin);
    const [a, b] = [
      await recordWork(admin, task, '08:00', '09:00'),
      await recordWork(admin, task, '10:00', '11:00'),
    ];
    const billA = () => admin.post('/invoices', { jobId: job.id, workRecordIds: [a.id] });
    const invoice = await billA();
    expect(await refusalOf(billA())).toMatchObject({ status: 409, code: 'invoices.alreadyBilled' });
    await admin.post(`/invoices/${invoice.id}/issue`);
    expect(await refusalOf(admin.delete(`/invoices/${invoice.id}`))).toMatchObject({ status: 409 });
    await admin.post(`/invoices/${invoice.id}/void`);
    expect(await billA()).toMatchObject({ status: 'draft', number: null });
    expect(await admin.get(`/work-records/${b.id}`)).toEqual(b);
  });

  test('a write sent twice under one key is applied once', async () => {
    const add = () => admin.post('/leads', { title: 'Once' }, headers);
    const headers = { 'Idempotency-Key': randomUUID() };
    expect(await add()).toEqual(await add());
    expect(await admin.list('/leads')).toHaveLength(1);
  });

  test('an edit made earlier loses to one made later, whenever it arrives', async () => {
    const { id } = await admin.post('/leads', { title: 'First' });
    await admin.patch(`/leads/${id}`, { title: 'Later', updatedAt: onMonday('10:00') });
    expect(
      await admin.patch(`/leads/${id}`, {
        title: 'Earlier',
        phone: '1',
        updatedAt: onMonday('09:00'),
      }),
    ).toMatchObject({ title: 'Later', phone: '1' });
    expect(await admin.list(`/history?parentId=${id}`)).toMatchObject([
      { text: expect.stringContaining('“Later” over “Earlier”') },
    ]);
  });

  test('lists are searched, filtered and paged', async () => {
    for (const title of ['Hot water 100%', 'Water pump', 'Lights', 'Hot tub']) {
      await admin.post('/leads', { title, stage: title === 'Lights' ? 'lost' : 'new' });
    }
    const titles = async query => (await admin.list(`/leads?${query}`)).map(lead => lead.title);
    expect(await titles('q=WATER+hot')).toEqual(['Hot water 100%']);
    expect(await titles('q=%25')).toEqual(['Hot water 100%']);
    expect(await titles('stage=lost')).toEqual(['Lights']);
    const first = await admin.get('/leads?limit=3');
    const second = await admin.get(`/leads?limit=3&cursor=${first.next}`);
    expect(new Set([...first.items, ...second.items].map(lead => lead.id)).size).toBe(4);
    expect(second).toMatchObject({ items: { length: 1 }, next: null });
  });

  test.each([
    ['/leads', {}, 'title', 'Fill this in.'],
    ['/leads', { title: '  ' }, 'title', 'Fill this in.'],
    ['/leads', { title: 'x'.repeat(201) }, 'title', 'Use at most 200 characters.'],
    [
      '/leads',
      { title: 'A', manualValue: 'lots' },
      'manualValue',
      'Enter a number, such as 12.50.',
    ],
    ['/leads', { title: 'A', value: '5' }, 'value', 'This field cannot be set here.'],
    [
      '/clients',
      { name: 'A', email: 'a@b' },
      'email',
      'Enter an email address, such as sam@example.com.',
    ],
    [
      '/tasks',
      { name: 'A', start: onMonday('10:00'), end: onMonday('09:00') },
      'end',
      'The end must not be before the start.',
    ],
  ])('bad input %# is refused with its field and cause', async (path, body, field, detail) => {
    const response = await admin.send('POST', path, body);
    expect(response.headers.get('content-type')).toContain('application/problem+json');
    expect(await response.json()).toMatchObject({ status: 422, errors: [{ field, detail }] });
  });

  test('a field worker sees their own jobs, with no money and no sales', async () => {
    const worker = await hire(server, admin);
    const [mine, other] = [await openJob(admin, [worker.id]), await openJob(admin, [admin.id])];
    const jobs = await worker.list('/jobs');
    expect(jobs).toMatchObject([{ id: mine.job.id, budgetHours: '10' }]);
    expect(JSON.stringify([jobs, await worker.get('/changes')])).not.toMatch(
      /cost|chargeRate|margin/i,
    );
    expect(await worker.list('/clients')).toMatchObject([{ id: mine.client.id }]);
    expect(await refusalOf(worker.get(`/jobs/${other.job.id}`))).toMatchObject({ status: 404 });
    expect(await refusalOf(recordWork(worker, other.task, '08:00', '09:00'))).toMatchObject({
      status: 404,
    });
    expect(await refusalOf(worker.get('/staff?costRate=40'))).toMatchObject({ status: 422 });
    expect(await refusalOf(worker.get('/leads'))).toMatchObject({ status: 403 });
    expect(await refusalOf(worker.patch('/business', { name: 'Mine' }))).toMatchObject({
      status: 403,
    });
  });

  test('another business, and nobody, see nothing', async () => {
    const { job, client } = await openJob(admin);
    const stranger = await signUp(server);
    expect(await refusalOf(stranger.get(`/jobs/${job.id}`))).toMatchObject({ status: 404 });
    expect(await refusalOf(stranger.post('/quotes', { clientId: client.id }))).toMatchObject({
      status: 404,
    });
    expect(await refusalOf(caller(server.url).get('/jobs'))).toMatchObject({ status: 401 });
  });

  test('the last admin cannot be deactivated or demoted', async () => {
    for (const change of [{ active: false }, { role: 'office' }]) {
      expect(await refusalOf(admin.patch(`/staff/${admin.id}`, change))).toMatchObject({
        code: 'auth.lastAdmin',
      });
    }
  });

  test('a waiting request for changes is answered by the next write', async () => {
    const waiting = admin.get(`/changes?since=${(await admin.get('/changes')).cursor}`);
    await admin.patch('/business', { timeInterval: '6' });
    expect((await waiting).changes).toMatchObject([
      { kind: 'business', row: { timeInterval: 6, taxRate: '10' } },
    ]);
  });
});
