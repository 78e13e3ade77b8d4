import { describe, expect, test } from 'vitest';
import { getPlannedQty, getUsedQty } from '@jobwren/domain/jobs/materials';
import { hire, refusalOf, signUp } from '../support/firm';
import { createQuotedJob } from '../support/quotedJob';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

async function setUpPlannedCable() {
  const admin = await signUp(server);
  const worker = await hire(server, admin);
  const { jobId, line } = await createQuotedJob(admin, [worker.id]);
  const getCostUsed = async () => (await admin.get(`/jobs/${jobId}`)).costUsed;
  return { admin, worker, jobId, linePath: `/line-items/${line.id}`, getCostUsed };
}

const getQuantities = line => ({ planned: getPlannedQty(line), used: getUsedQty(line) });

test('a planned material costs nothing until it is marked used', async () => {
  const { worker, linePath, getCostUsed } = await setUpPlannedCable();
  expect(await getCostUsed()).toBe('0.00');
  await worker.post(`${linePath}/use`);
  expect(await getCostUsed()).toBe('200.00');
});

test('the planned quantity is kept beside a corrected used quantity', async () => {
  const { worker, linePath } = await setUpPlannedCable();
  await worker.post(`${linePath}/use`, { qty: '80' });
  const line = await worker.post(`${linePath}/use`, { qty: '120' });
  expect(getQuantities(line)).toEqual({ planned: '100', used: '120' });
});

test('the used quantity is what is costed and billed', async () => {
  const { admin, worker, linePath, getCostUsed } = await setUpPlannedCable();
  await worker.post(`${linePath}/use`, { qty: '80' });
  expect(await getCostUsed()).toBe('160.00');
  expect(await admin.get(linePath)).toMatchObject({ amount: '200.00' });
});

test('marking a material not used restores the plan', async () => {
  const { worker, linePath, getCostUsed } = await setUpPlannedCable();
  await worker.post(`${linePath}/use`, { qty: '80' });
  expect(await worker.post(`${linePath}/unuse`)).toMatchObject({ qty: '100', used: false });
  expect(await getCostUsed()).toBe('0.00');
});

test('a worker who is not on the job cannot mark its materials', async () => {
  const { admin, linePath } = await setUpPlannedCable();
  const otherWorker = await hire(server, admin);
  expect(await refusalOf(otherWorker.post(`${linePath}/use`))).toMatchObject({ status: 404 });
});

describe('an ordered material', () => {
  async function setUpOrderedCable() {
    const context = await setUpPlannedCable();
    await context.admin.post(`/jobs/${context.jobId}/order`);
    return context;
  }

  test('costs the ordered quantity when less is used', async () => {
    const { worker, linePath, getCostUsed } = await setUpOrderedCable();
    const line = await worker.post(`${linePath}/use`, { qty: '80' });
    expect(getQuantities(line)).toEqual({ planned: '100', used: '80' });
    expect(await getCostUsed()).toBe('200.00');
  });

  test('cannot be used beyond the ordered quantity', async () => {
    const { worker, linePath } = await setUpOrderedCable();
    const problem = await refusalOf(worker.post(`${linePath}/use`, { qty: '101' }));
    expect(problem.code).toBe('jobs.usedQtyTooLarge');
  });

  test('cannot have its quantity edited', async () => {
    const { admin, linePath } = await setUpOrderedCable();
    const problem = await refusalOf(admin.patch(linePath, { qty: '50' }));
    expect(problem.code).toBe('jobs.orderedFieldLocked');
  });
});
