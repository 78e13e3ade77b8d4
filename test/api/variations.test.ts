import { beforeEach, describe, expect, test } from 'vitest';
import { acceptQuote } from '@jobwren/domain/quotes/quotes';
import { inOrder } from '@jobwren/domain/records/order';
import { addDays } from '@jobwren/domain/time/zone';
import { hire, openJob, recordWork, refusalOf, signUp } from '../support/firm';
import { createVariationFixture } from '../support/kits';
import { openPhone } from '../support/phone';
import { createQuotedJob } from '../support/quotedJob';
import { acceptOnline, emailQuote } from '../support/quoteLinks';
import { fetchQuotePdf, getPageTexts } from '../support/quotes';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();
let office, jobId, variation;

const acceptVariation = () => office.post(`/quotes/${variation.id}/accept`);
const getJob = () => office.get(`/jobs/${jobId}`);
const getJobLines = async () => inOrder(await office.list(`/line-items?parentId=${jobId}`));
const getJobTasks = async () => inOrder(await office.list(`/tasks?jobId=${jobId}`));

async function issueInvoice(sources) {
  const { id } = await office.post('/invoices', { jobId, ...sources });
  return office.post(`/invoices/${id}/issue`);
}

async function getReportRows() {
  const today = new Date().toISOString().slice(0, 10);
  const range = `from=${addDays(today, -2)}&to=${addDays(today, 2)}`;
  return (await office.get(`/reports/quote-vs-actual?${range}`)).rows;
}

describe('on a quoted job', () => {
  beforeEach(async () => {
    office = await signUp(server);
    const quotedJob = await createQuotedJob(office, []);
    jobId = quotedJob.jobId;
    variation = await createVariationFixture(office, jobId, {
      supplierId: quotedJob.line.supplierId,
    });
  });

  test('accepting appends the lines and tasks, and adds their budget', async () => {
    expect(await acceptVariation()).toMatchObject({ status: 'converted', jobId });
    expect(await getJob()).toMatchObject({ budgetHours: '10', budgetCost: '280.00' });
    expect((await getJobLines()).map(line => line.description)).toEqual(['Cable', 'Pendant']);
    expect((await getJobTasks()).map(task => task.name)).toEqual([
      'Rough-in',
      'Fit off',
      'Hang pendant',
    ]);
  });

  test('declining leaves the job unchanged', async () => {
    await office.post(`/quotes/${variation.id}/decline`);
    expect(await getJob()).toMatchObject({ budgetHours: '8', budgetCost: '200.00' });
    expect(await getJobLines()).toHaveLength(1);
  });

  test('two phones that accept it offline add it once', async () => {
    const colleague = await hire(server, office, 'office');
    const phones = [await openPhone(server, office), await openPhone(server, colleague)];
    await Promise.all(phones.map(phone => phone.perform(acceptQuote, { id: variation.id })));
    await Promise.all(phones.map(phone => phone.sync()));
    for (const { view } of phones) {
      expect(view.get('jobs', jobId)).toMatchObject({ budgetHours: '10', budgetCost: '280.00' });
      expect(view.list('tasks', { jobId })).toHaveLength(3);
    }
  });

  test('a client who accepts online twice at once adds it once', async () => {
    const { email: clientEmail } = await office.get(`/clients/${variation.clientId}`);
    const link = await emailQuote(server, office, { ...variation, clientEmail });
    for (const response of await Promise.all([acceptOnline(link), acceptOnline(link)])) {
      expect(response.status).toBe(200);
      expect(await response.text()).toContain('Variation accepted');
    }
    expect(await getJob()).toMatchObject({ budgetHours: '10', budgetCost: '280.00' });
  });

  test('accepting again succeeds and changes nothing', async () => {
    const accepted = await acceptVariation();
    expect(await acceptVariation()).toEqual(accepted);
  });

  test.each(['decline', 'convert'])('%s is refused once it is accepted', async verb => {
    await acceptVariation();
    const refusal = await refusalOf(office.post(`/quotes/${variation.id}/${verb}`));
    expect(refusal.code).toBe('variations.alreadyAdded');
  });

  test('its client cannot be changed', async () => {
    const { id: clientId } = await office.post('/clients', { name: 'Other Client' });
    const refusal = await refusalOf(office.patch(`/quotes/${variation.id}`, { clientId }));
    expect(refusal.code).toBe('variations.recipientFixed');
  });

  test('a copy of a declined variation is a variation of the same job', async () => {
    await office.post(`/quotes/${variation.id}/decline`);
    const copy = await office.post(`/quotes/${variation.id}/duplicate`);
    expect(copy).toMatchObject({ status: 'draft', variationOfJobId: jobId });
  });

  test('a finished job takes no new variation', async () => {
    await office.post(`/jobs/${jobId}/complete`);
    const refusal = await refusalOf(office.post('/variations', { jobId, title: 'Late' }));
    expect(refusal.code).toBe('variations.jobFinished');
  });

  test('accepting new tasks reopens a job that was completed meanwhile', async () => {
    await office.post(`/jobs/${jobId}/complete`);
    await acceptVariation();
    expect((await getJob()).status).toBe('scheduled');
  });

  test('ordering from the variation orders its own materials only', async () => {
    await acceptVariation();
    await office.post(`/quotes/${variation.id}/order`);
    expect((await getJobLines()).map(line => line.ordered)).toEqual([false, true]);
  });

  test('the job is invoiced only once both its quote and the variation are billed', async () => {
    await acceptVariation();
    const { quoteId } = await office.post(`/jobs/${jobId}/complete`);
    expect((await issueInvoice({ quoteIds: [quoteId] })).total).toBe('275.00');
    expect((await getJob()).status).toBe('complete');
    expect((await issueInvoice({ quoteIds: [variation.id] })).total).toBe('110.00');
    expect((await getJob()).status).toBe('invoiced');
  });

  test('a material that was billed with the variation cannot be billed from the job', async () => {
    await acceptVariation();
    await issueInvoice({ quoteIds: [variation.id] });
    const [, pendant] = await getJobLines();
    const refusal = await refusalOf(
      issueInvoice({ lineIds: [pendant.id], allowQuoteAndActuals: true }),
    );
    expect(refusal.code).toBe('invoices.alreadyBilled');
  });

  test('quote versus actual counts accepted variations only', async () => {
    await acceptVariation();
    await createVariationFixture(office, jobId);
    expect(await getReportRows()).toMatchObject([{ quoted: '250.00', variations: '100.00' }]);
  });

  test('its PDF is titled Variation and names the job', async () => {
    const [text] = await getPageTexts(await fetchQuotePdf(office, variation));
    expect(text).toMatch(/variation/i);
    expect(text).toContain((await getJob()).number);
  });
});

describe('on a job without a quote', () => {
  let task;

  beforeEach(async () => {
    office = await signUp(server);
    ({ task } = await openJob(office));
    jobId = task.jobId;
    variation = await createVariationFixture(office, jobId);
  });

  test.each([
    ['10', '12'],
    ['8', '10'],
  ])('a budget of %s hours becomes %s', async (budgetHours, expected) => {
    await office.patch(`/jobs/${jobId}`, { budgetHours });
    await acceptVariation();
    expect((await getJob()).budgetHours).toBe(expected);
  });

  test('billing other work leaves the variation unbilled', async () => {
    await acceptVariation();
    const work = await recordWork(office, task, '08:00', '10:00');
    await issueInvoice({ workRecordIds: [work.id] });
    expect((await office.post(`/jobs/${jobId}/complete`)).status).toBe('complete');
  });

  test('billing the variation covers the work on its tasks', async () => {
    await acceptVariation();
    const [, variationTask] = await getJobTasks();
    await recordWork(office, variationTask, '08:00', '10:00');
    await issueInvoice({ quoteIds: [variation.id] });
    expect((await office.post(`/jobs/${jobId}/complete`)).status).toBe('invoiced');
  });

  test('the job cannot be deleted', async () => {
    expect((await refusalOf(office.delete(`/jobs/${jobId}`))).code).toBe(
      'variations.jobHasVariations',
    );
  });
});
