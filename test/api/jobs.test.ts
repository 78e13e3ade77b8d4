import { describe, expect, test } from 'vitest';
import { hire, onMonday, openJob, recordWork, refusalOf, signUp } from '../support/firm';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

const listHistoryTexts = async (user, job) =>
  (await user.list(`/history?parentId=${job.id}`)).map(entry => entry.text);

describe('booking a job without a quote', () => {
  test('creates the client, the job and its first task', async () => {
    const admin = await signUp(server);
    const job = await admin.post('/jobs/book', {
      title: 'No hot water',
      clientName: 'Nia New',
      phone: '0400 000 000',
      assigneeIds: [admin.id],
      start: onMonday('09:00'),
      estHours: '1.5',
    });
    expect(job).toMatchObject({ number: 'J-0001', status: 'scheduled', budgetHours: '1.5' });
    expect(await admin.list('/clients')).toMatchObject([{ id: job.clientId, name: 'Nia New' }]);
    expect(await admin.list('/tasks')).toMatchObject([
      { jobId: job.id, name: 'No hot water', assigneeIds: [admin.id], start: onMonday('09:00') },
    ]);
  });

  test('needs a client name when no client is chosen', async () => {
    const admin = await signUp(server);
    const problem = await refusalOf(admin.post('/jobs/book', { title: 'No hot water' }));
    expect(problem.errors).toMatchObject([{ field: 'clientName' }]);
  });
});

describe('job status', () => {
  test('each change is recorded in the history', async () => {
    const admin = await signUp(server);
    const { job } = await openJob(admin);
    const statuses = [];
    for (const action of ['hold', 'reopen', 'complete']) {
      statuses.push((await admin.post(`/jobs/${job.id}/${action}`)).status);
    }
    expect(statuses).toEqual(['on_hold', 'scheduled', 'complete']);
    expect(await listHistoryTexts(admin, job)).toEqual(
      expect.arrayContaining(['Job put on hold', 'Job reopened', 'Job completed']),
    );
  });

  test('a job with recorded work reopens as active', async () => {
    const admin = await signUp(server);
    const { job, task } = await openJob(admin);
    await recordWork(admin, task, '08:00', '09:00');
    await admin.post(`/jobs/${job.id}/complete`);
    expect(await admin.post(`/jobs/${job.id}/reopen`)).toMatchObject({ status: 'active' });
  });

  test('a complete job cannot be put on hold', async () => {
    const admin = await signUp(server);
    const { job } = await openJob(admin);
    await admin.post(`/jobs/${job.id}/complete`);
    expect(await refusalOf(admin.post(`/jobs/${job.id}/hold`))).toMatchObject({ status: 409 });
  });

  test('a field worker cannot complete a job', async () => {
    const admin = await signUp(server);
    const worker = await hire(server, admin);
    const { job } = await openJob(admin, [worker.id]);
    expect(await refusalOf(worker.post(`/jobs/${job.id}/complete`))).toMatchObject({ status: 403 });
  });
});

describe('budget hours', () => {
  async function bookTwoHourJob() {
    const admin = await signUp(server);
    const job = await admin.post('/jobs/book', { title: 'Repair', clientName: 'Nia', estHours: 2 });
    return { admin, jobId: job.id };
  }

  test('follow the task estimates', async () => {
    const { admin, jobId } = await bookTwoHourJob();
    await admin.post('/tasks', { jobId, name: 'Second visit', estHours: 3 });
    expect(await admin.get(`/jobs/${jobId}`)).toMatchObject({ budgetHours: '5' });
  });

  test('keep a value that was typed', async () => {
    const { admin, jobId } = await bookTwoHourJob();
    await admin.patch(`/jobs/${jobId}`, { budgetHours: 8 });
    await admin.post('/tasks', { jobId, name: 'Second visit', estHours: 3 });
    expect(await admin.get(`/jobs/${jobId}`)).toMatchObject({ budgetHours: '8' });
  });
});

describe('job coordinates', () => {
  const siteCoordinates = { lat: -33.9, lng: 151.2 };
  const otherCoordinates = { lat: -34, lng: 151 };

  async function openJobAtSite() {
    const admin = await signUp(server);
    const { client, job } = await openJob(admin);
    const site = await admin.post('/sites', {
      clientId: client.id,
      address: '1 Mill Lane',
      ...siteCoordinates,
    });
    return { admin, site, job: await admin.patch(`/jobs/${job.id}`, { siteId: site.id }) };
  }

  test('come from the chosen site', async () => {
    expect((await openJobAtSite()).job).toMatchObject(siteCoordinates);
  });

  test('follow a correction of the site', async () => {
    const { admin, site, job } = await openJobAtSite();
    await admin.patch(`/sites/${site.id}`, otherCoordinates);
    expect(await admin.get(`/jobs/${job.id}`)).toMatchObject(otherCoordinates);
  });

  test('stay when the job has its own', async () => {
    const { admin, site, job } = await openJobAtSite();
    await admin.patch(`/jobs/${job.id}`, otherCoordinates);
    await admin.patch(`/sites/${site.id}`, { lat: 1, lng: 1 });
    expect(await admin.get(`/jobs/${job.id}`)).toMatchObject(otherCoordinates);
  });

  test('cannot come from the site of another client', async () => {
    const { admin, site } = await openJobAtSite();
    const { job } = await openJob(admin);
    const problem = await refusalOf(admin.patch(`/jobs/${job.id}`, { siteId: site.id }));
    expect(problem.errors).toMatchObject([{ field: 'siteId' }]);
  });
});

describe('deleting a job', () => {
  test('deletes its tasks, notices and history', async () => {
    const admin = await signUp(server);
    const worker = await hire(server, admin);
    const { job } = await openJob(admin, [worker.id]);
    await admin.delete(`/jobs/${job.id}`);
    expect(await admin.list('/tasks')).toEqual([]);
    expect(await worker.list('/notices')).toEqual([]);
    expect(await listHistoryTexts(admin, job)).toEqual([]);
  });

  test('is refused once work is recorded', async () => {
    const admin = await signUp(server);
    const { job, task } = await openJob(admin);
    await recordWork(admin, task, '08:00', '09:00');
    expect(await refusalOf(admin.delete(`/jobs/${job.id}`))).toMatchObject({
      code: 'jobs.jobHasRecords',
    });
  });
});
