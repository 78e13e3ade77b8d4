import { describe, expect, onTestFinished, test } from 'vitest';
import { instantAt } from '@jobwren/domain/time/zone';
import { sweepRepeatJobs } from '../../server/repeats/createRepeatJobs';
import { readSettings } from '../../server/settings';
import { startServer } from '../../server/start';
import { onMonday, recordWork, refusalOf, signUp } from '../support/firm';
import { createChecklistJob, getDateFromToday } from '../support/proof';
import { addSupplier, importPriceRows } from '../support/purchasing';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

/** A weekly repeat that is not yet due. `prepareJob` changes the job before it is copied. */
async function setUpRepeat(prepareJob = () => {}, createJob = createChecklistJob) {
  const context = await createJob(server);
  const { admin, job } = context;
  await prepareJob(context);
  const repeat = await admin.post('/repeat-jobs', {
    sourceJobId: job.id,
    unit: 'weeks',
    nextDate: getDateFromToday(60),
    workingDaysOnly: false,
  });
  /** Simulates the passing of time, without the write that would enqueue a background job. */
  const setDaysUntilNext = dayCount =>
    server.runSql('update repeat_jobs set next_date = $1 where id = $2', [
      getDateFromToday(dayCount),
      repeat.id,
    ]);
  const listCreatedJobs = async () =>
    (await admin.list(`/jobs?repeatJobId=${repeat.id}`)).filter(({ id }) => id !== job.id);
  async function createNextJob() {
    await setDaysUntilNext(10);
    await sweepRepeatJobs(server.services);
    return (await listCreatedJobs())[0];
  }
  return {
    ...context,
    repeat,
    path: `/repeat-jobs/${repeat.id}`,
    setDaysUntilNext,
    listCreatedJobs,
    createNextJob,
  };
}

const addMaterial = ({ admin, job }) =>
  admin.post('/line-items', {
    parentType: 'job',
    parentId: job.id,
    description: 'Filter',
    qty: '2',
    cost: '10',
  });

test('a job that is due is created as soon as the repeat is saved', async () => {
  const { admin, path, listCreatedJobs } = await setUpRepeat();
  await admin.patch(path, { nextDate: getDateFromToday(10) });
  await expect
    .poll(listCreatedJobs)
    .toMatchObject([{ number: 'J-0002', title: 'Rewire kitchen', status: 'scheduled' }]);
});

test('two servers that sweep at once create each job once', async () => {
  const { setDaysUntilNext, listCreatedJobs } = await setUpRepeat();
  const secondServer = await startServer(readSettings(server.environment));
  onTestFinished(() => secondServer.stop());
  await setDaysUntilNext(3);
  await Promise.all(
    [server, secondServer, server, secondServer].map(({ services }) => sweepRepeatJobs(services)),
  );
  expect((await listCreatedJobs()).map(job => job.number).sort()).toEqual(['J-0002', 'J-0003']);
});

test('occurrences missed while the server was down are created after a restart', async () => {
  const { setDaysUntilNext, listCreatedJobs } = await setUpRepeat();
  await server.restart(() => setDaysUntilNext(-4));
  await sweepRepeatJobs(server.services);
  expect(await listCreatedJobs()).toHaveLength(3);
});

test('a deleted occurrence is not created again', async () => {
  const { admin, createNextJob, listCreatedJobs } = await setUpRepeat();
  await admin.delete(`/jobs/${(await createNextJob()).id}`);
  await sweepRepeatJobs(server.services);
  expect(await listCreatedJobs()).toEqual([]);
});

test('tasks repeat with their times, crew, dependencies and an unticked checklist', async () => {
  const { worker, createNextJob } = await setUpRepeat(async ({ admin, job, task }) => {
    await admin.patch(`/tasks/${task.id}`, { start: onMonday('09:30') });
    await admin.post(`/tasks/${task.id}/tick`, { item: 'Isolate supply' });
    await admin.post(`/tasks/${task.id}/status`, { status: 'done' });
    await admin.post('/tasks', { jobId: job.id, name: 'Fit off', dependsOn: [task.id] });
  });
  const tasks = await worker.list(`/tasks?jobId=${(await createNextJob()).id}`);
  expect(tasks).toMatchObject([
    {
      status: 'todo',
      start: instantAt(getDateFromToday(10), '09:30', 'Australia/Sydney'),
      assigneeIds: [worker.id],
      checklist: 'Isolate supply\nTest polarity',
      checklistTicks: [],
    },
    { name: 'Fit off', start: null, dependsOn: [tasks[0].id] },
  ]);
});

test('materials repeat as a plan that has cost nothing yet', async () => {
  const { admin, createNextJob } = await setUpRepeat(addMaterial);
  const job = await createNextJob();
  expect(job.costUsed).toBe('0.00');
  expect(await admin.list(`/line-items?parentId=${job.id}`)).toMatchObject([
    { description: 'Filter', amount: '25.00', used: false },
  ]);
});

test('an occurrence is deleted together with its planned materials', async () => {
  const { admin, createNextJob } = await setUpRepeat(addMaterial);
  const { id } = await createNextJob();
  await admin.delete(`/jobs/${id}`);
  expect(await admin.list(`/line-items?parentId=${id}`)).toEqual([]);
});

test('an occurrence with a used material cannot be deleted', async () => {
  const { admin, createNextJob } = await setUpRepeat(addMaterial);
  const { id } = await createNextJob();
  const [line] = await admin.list(`/line-items?parentId=${id}`);
  await admin.post(`/line-items/${line.id}/use`);
  expect(await refusalOf(admin.delete(`/jobs/${id}`))).toMatchObject({
    code: 'jobs.jobHasRecords',
  });
});

test('a deactivated worker is not assigned', async () => {
  const { admin, worker, createNextJob } = await setUpRepeat();
  await admin.patch(`/staff/${worker.id}`, { active: false });
  expect(await createNextJob()).toMatchObject({ crewIds: [] });
});

test('copying a job replaces what future jobs get', async () => {
  const { admin, job, task, path, createNextJob } = await setUpRepeat();
  await admin.patch(`/tasks/${task.id}`, { checklist: 'Clean filter' });
  await admin.post(`${path}/copy-job`, { jobId: job.id });
  expect(await admin.list(`/tasks?jobId=${(await createNextJob()).id}`)).toMatchObject([
    { checklist: 'Clean filter' },
  ]);
});

test('a stopped repeat creates no job', async () => {
  const { admin, path, createNextJob } = await setUpRepeat();
  await admin.post(`${path}/stop`);
  expect(await createNextJob()).toBeUndefined();
});

test('a job cannot have two repeats', async () => {
  const { admin, job, repeat } = await setUpRepeat();
  const request = admin.post('/repeat-jobs', { sourceJobId: job.id, nextDate: repeat.nextDate });
  expect(await refusalOf(request)).toMatchObject({ code: 'repeats.alreadyRepeats' });
});

test('a next date in the past is refused', async () => {
  const { admin, path } = await setUpRepeat();
  const request = admin.patch(path, { nextDate: getDateFromToday(-1) });
  expect(await refusalOf(request)).toMatchObject({ errors: [{ field: 'nextDate' }] });
});

test('deleting a client deletes its repeats', async () => {
  const { admin, client, job } = await setUpRepeat();
  await admin.delete(`/jobs/${job.id}`);
  await admin.delete(`/clients/${client.id}`);
  expect(await admin.list('/repeat-jobs')).toEqual([]);
});

test('a material repeats at the current list cost, with its margin', async () => {
  const { admin, createNextJob } = await setUpRepeat(async context => {
    const supplier = await addSupplier(context.admin);
    const { id } = await addMaterial(context);
    await context.admin.patch(`/line-items/${id}`, { supplierId: supplier.id, code: 'F1' });
    await importPriceRows(context.admin, supplier, ['F1,Filter,each,12']);
  });
  expect(await admin.list(`/line-items?parentId=${(await createNextJob()).id}`)).toMatchObject([
    { cost: '12.00', sell: '15.00', amount: '30.00' },
  ]);
});

describe('a repeat of a quoted job', () => {
  /** Quoted at 115.00 before tax: a kit (cost 20, sell 25) and an hour (cost 40, sell 90). */
  async function createFixedPriceJob() {
    const admin = await signUp(server);
    const supplier = await addSupplier(admin);
    const client = await admin.post('/clients', { name: 'Casey Client' });
    const quote = await admin.post('/quotes', { clientId: client.id, title: 'Boiler service' });
    for (const line of [
      { description: 'Service kit', supplierId: supplier.id, code: 'K1', cost: '20' },
      { description: 'Plumber', kind: 'labour', cost: '40', sell: '90' },
    ]) {
      await admin.post('/line-items', { parentType: 'quote', parentId: quote.id, ...line });
    }
    await admin.post(`/quotes/${quote.id}/accept`);
    const { jobId } = await admin.post(`/quotes/${quote.id}/convert`);
    return { admin, supplier, job: { id: jobId } };
  }
  const setUpQuotedRepeat = prepareJob => setUpRepeat(prepareJob, createFixedPriceJob);

  test('is invoiced at the quoted price, labour included', async () => {
    const { admin, createNextJob } = await setUpQuotedRepeat();
    const job = await createNextJob();
    const invoice = await admin.post('/invoices', { jobId: job.id, quoteIds: [job.quoteId] });
    expect(invoice).toMatchObject({ subtotal: '115.00', total: '126.50' });
  });

  test('plans each quoted line once', async () => {
    const { admin, createNextJob } = await setUpQuotedRepeat();
    const lines = await admin.list(`/line-items?parentId=${(await createNextJob()).id}`);
    expect(lines.map(line => line.description).sort()).toEqual(['Plumber', 'Service kit']);
  });

  test('keeps its price and raises its cost budget when a list cost rises', async () => {
    const { admin, supplier, createNextJob } = await setUpQuotedRepeat();
    await importPriceRows(admin, supplier, ['K1,Service kit,each,23']);
    const job = await createNextJob();
    expect(job.budgetCost).toBe('63.00');
    expect(await admin.get(`/quotes/${job.quoteId}`)).toMatchObject({ subtotal: '115.00' });
  });

  test('has no quote if the original was billed from its work records', async () => {
    const { createNextJob } = await setUpQuotedRepeat(async ({ admin, job }) => {
      const task = await admin.post('/tasks', { jobId: job.id, name: 'Service' });
      const record = await recordWork(admin, task, '08:00', '09:00');
      await admin.post('/invoices', { jobId: job.id, workRecordIds: [record.id] });
    });
    expect(await createNextJob()).toMatchObject({ quoteId: null });
  });

  test('deletes an occurrence together with its quote', async () => {
    const { admin, createNextJob } = await setUpQuotedRepeat();
    await admin.delete(`/jobs/${(await createNextJob()).id}`);
    expect(await admin.list('/quotes')).toMatchObject([{ number: 'Q-0001' }]);
  });
});

test('an edit older than the repeat’s last change creates the job that it makes due', async () => {
  const { admin, path, listCreatedJobs } = await setUpRepeat();
  const updatedAt = new Date(Date.now() - 3600_000).toISOString();
  await admin.patch(path, { nextDate: getDateFromToday(10), updatedAt });
  await expect.poll(listCreatedJobs).toHaveLength(1);
});
