import { beforeAll, describe, expect, test } from 'vitest';
import { cents, sum } from '@jobwren/domain/money/decimal';
import { reportNames } from '@jobwren/domain/reports/definitions';
import { dayOf } from '@jobwren/domain/time/zone';
import { openJob, refusalOf, signUp } from '../support/firm';
import { createQuotedJob, parseCsv } from '../support/invoices';
import { setUpServerFixture } from '../support/serverFixture';
import { NOVEMBER, seedTradingMonth } from '../support/tradingMonth';

const server = setUpServerFixture();
let admin;
let office;
let wes;
let otherAdmin;

beforeAll(async () => {
  ({ admin, office, wes } = await seedTradingMonth(server));
  otherAdmin = await signUp(server);
});

const getText = async (user, path) => (await user.send('GET', `${path}?${NOVEMBER}`)).text();
const getCsvRows = async path => parseCsv(await getText(admin, path));

describe('access', () => {
  test.each(reportNames)('a field worker is refused %s', async name => {
    expect(await refusalOf(wes.get(`/reports/${name}?${NOVEMBER}`))).toMatchObject({ status: 403 });
  });

  test.each(['profit-and-loss', 'profit-and-loss.csv'])('the office is refused %s', async name => {
    const problem = await refusalOf(office.get(`/reports/${name}?${NOVEMBER}`));
    expect(problem).toMatchObject({ status: 403 });
  });

  test.each(['staff', 'staff.csv', 'staff-jobs', 'staff-jobs.csv'])(
    'the office gets %s without labour cost',
    async name => {
      const body = await getText(office, `/reports/${name}`);
      expect(body).toContain('Wes Worker');
      expect(body).not.toMatch(/cost/i);
    },
  );

  test.each(reportNames)('%s has no rows of another business', async name => {
    const report = await otherAdmin.get(`/reports/${name}?${NOVEMBER}`);
    expect(report).toMatchObject({ rows: [], rowCount: 0 });
  });
});

describe('reconciliation', () => {
  test('profit and loss has the cost and billed total of each job', async () => {
    const { rows } = await admin.get('/reports/profit-and-loss?from=2026-01-01&to=2026-12-31');
    const jobs = await admin.list('/jobs');
    expect(jobs).toHaveLength(2);
    for (const { id, costUsed, billed } of jobs) {
      expect(rows.find(row => row.id === id)).toMatchObject({ cost: costUsed, invoiced: billed });
    }
  });

  test('the invoiced total equals the accounting export', async () => {
    const { totals } = await admin.get(`/reports/profit-and-loss?${NOVEMBER}`);
    const exportRows = await getCsvRows('/exports/invoices.csv');
    expect(totals.invoiced).toBe(cents(sum(exportRows.map(row => row['Line amount']))));
  });

  test('the time clock has the days and hours of the payroll file', async () => {
    const getDays = async path =>
      (await getCsvRows(path))
        .map(row => [row.Name, row.Date, row.Start, row.Finish, row.Hours, row.Status].join())
        .sort();
    const payrollDays = await getDays('/exports/payroll.csv');
    expect(payrollDays).toHaveLength(3);
    expect(await getDays('/reports/time-clock.csv')).toEqual(payrollDays);
  });
});

test('the CSV keeps a formula as text and a loss as a number', async () => {
  expect((await getText(admin, '/reports/profit-and-loss.csv')).trim().split('\r\n')).toEqual([
    'Job,Job number,Client,Invoiced,Actual cost,Profit,Labour cost,Material cost',
    'Rewire,J-0001,Ada Archer,1475.00,924.66,550.34,404.66,520.00',
    `Oven fault,J-0002,"'=Bay Bakery",260.45,147.51,112.94,114.16,33.35`,
    'Time not on a job,,,0.00,20.50,-20.50,20.50,0.00',
  ]);
});

describe('variations', () => {
  async function addVariation(owner, job) {
    const { id } = await owner.post('/variations', { jobId: job.id, title: 'Ceiling fan' });
    const line = { parentType: 'quote', parentId: id, description: 'Fan', sell: '80' };
    await owner.post('/line-items', line);
    await owner.post(`/quotes/${id}/accept`);
  }

  async function getQuoteVsActualRows(owner, job) {
    const day = dayOf(job.createdAt, owner.business.timeZone);
    return (await owner.get(`/reports/quote-vs-actual?from=${day}&to=${day}`)).rows;
  }

  test('a variation is reported apart from the original quote', async () => {
    const owner = await signUp(server);
    const { jobId } = await createQuotedJob(owner, [{ description: 'Board', sell: '500' }]);
    const job = await owner.get(`/jobs/${jobId}`);
    await addVariation(owner, job);
    expect(await getQuoteVsActualRows(owner, job)).toMatchObject([
      { quoted: '500.00', variations: '80.00' },
    ]);
  });

  test('a job with a variation and no original quote is reported', async () => {
    const owner = await signUp(server);
    const { job } = await openJob(owner);
    await addVariation(owner, job);
    expect(await getQuoteVsActualRows(owner, job)).toMatchObject([
      { quoted: '0.00', variations: '80.00' },
    ]);
  });
});

test('a percentage of zero revenue is null', async () => {
  const { totals } = await admin.get('/reports/profit-and-loss?from=2026-12-01&to=2026-12-01');
  expect(totals).toMatchObject({ invoiced: '0.00', profit: '-110.00', profitMargin: null });
});

test.each([
  ['day', 'from=2026-11-02&to=2026-11-08', 7],
  ['month', 'from=2026-01-01&to=2026-12-31', 12],
  ['year', 'from=2023-07-01&to=2026-12-31', 4],
])('a timeline has a point per %s for %s', async (_period, range, expectedCount) => {
  expect((await admin.get(`/reports/leads?${range}`)).chart).toHaveLength(expectedCount);
});

test.each([
  ['from=2026-11-30&to=2026-11-01', 'The end must not be before the start.'],
  ['from=2010-01-01&to=2026-11-01', 'Choose at most 10 years.'],
])('the range %s is refused with its cause', async (range, detail) => {
  expect(await refusalOf(admin.get(`/reports/leads?${range}`))).toMatchObject({
    status: 422,
    errors: [{ field: 'to', detail }],
  });
});
