import { expect, test } from 'vitest';
import { hire, onMonday, refusalOf } from '../support/firm';
import { createChecklistJob, STROKES } from '../support/proof';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

const addSignature = (person, job, input) =>
  person.post('/signatures', { jobId: job.id, name: 'Casey Client', strokes: STROKES, ...input });

test('a signature records when it was signed and who collected it', async () => {
  const { worker, job } = await createChecklistJob(server);
  expect(await addSignature(worker, job, { updatedAt: onMonday('15:00') })).toMatchObject({
    createdAt: onMonday('15:00'),
    userId: worker.id,
  });
});

test.each([
  ['empty', ''],
  ['markup', 'M1 1L2 2"/><b>x</b>'],
  ['too long', `M1 1${'L100 100'.repeat(6000)}`],
])('strokes that are %s are refused', async (_name, strokes) => {
  const { worker, job } = await createChecklistJob(server);
  expect(await refusalOf(addSignature(worker, job, { strokes }))).toMatchObject({
    errors: [{ field: 'strokes' }],
  });
});

test('a worker who is not on the job cannot add a signature', async () => {
  const { admin, job } = await createChecklistJob(server);
  const otherWorker = await hire(server, admin);
  expect(await refusalOf(addSignature(otherWorker, job))).toMatchObject({ status: 404 });
});

test('a worker cannot delete a signature that someone else collected', async () => {
  const { admin, worker, job } = await createChecklistJob(server);
  const { id } = await addSignature(admin, job);
  expect(await refusalOf(worker.delete(`/signatures/${id}`))).toMatchObject({ status: 403 });
});

test('a signed job cannot be deleted', async () => {
  const { admin, job } = await createChecklistJob(server);
  await addSignature(admin, job);
  expect(await refusalOf(admin.delete(`/jobs/${job.id}`))).toMatchObject({ status: 409 });
});
