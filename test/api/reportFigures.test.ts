// The expected values are calculated from test/support/tradingMonth.ts, without the app's code.
//
// Labour               Minutes             Cost                       Charge-out
// Wes, Rewire          240 + 240 + 45      8.75 h x 40    = 350.00    787.50
// Zoe, Rewire          120                 2 h x 27.33    =  54.66    130.00
// Zoe, no job          45                  0.75 h x 27.33 =  20.50
// Zoe, Oven fault      75                  1.25 h x 27.33 =  34.16     81.25
// Wes, Oven fault      120                 2 h x 40       =  80.00    180.00
//
// Materials: Rewire 400.00 + 60 x 2 = 520.00. Oven fault 3 x 11.115 = 33.35.
// Invoiced:  Rewire 305.00 + 1,220.00 - 50.00 = 1,475.00. Oven fault 260.45.
import { beforeAll, expect, test } from 'vitest';
import { setUpServerFixture } from '../support/serverFixture';
import { NOVEMBER, seedTradingMonth } from '../support/tradingMonth';

const server = setUpServerFixture();
let admin;

beforeAll(async () => {
  ({ admin } = await seedTradingMonth(server));
});

const getReport = name => admin.get(`/reports/${name}?${NOVEMBER}`);

test('leads', async () => {
  expect(await getReport('leads')).toMatchObject({
    totals: { leadCount: 5, wonCount: 1, winRate: '33.3', wonValue: '1677.50', value: '4128.00' },
    chart: [
      { label: '2026-11-01', leadCount: 1, wonCount: 0 },
      { label: '2026-11-02', leadCount: 1, wonCount: 1 },
      { label: '2026-11-09', leadCount: 2, wonCount: 0 },
      { label: '2026-11-16', leadCount: 0, wonCount: 0 },
      { label: '2026-11-23', leadCount: 0, wonCount: 0 },
      { label: '2026-11-30', leadCount: 1, wonCount: 0 },
    ],
    rows: [
      { lead: 'Gate motor', createdDate: '2026-11-30', stage: 'lost', value: '150.00' },
      { lead: 'Pool pump', createdDate: '2026-11-11', stage: 'lost', value: '300.00' },
      { lead: 'Car charger', createdDate: '2026-11-10', stage: 'quoted', value: '800.00' },
      { lead: 'Rewire', createdDate: '2026-11-02', stage: 'won', value: '1677.50' },
      { lead: 'Solar array', createdDate: '2026-11-01', stage: 'new', value: '1200.50' },
    ],
  });
});

test('pipeline opportunities', async () => {
  expect(await getReport('pipeline')).toMatchObject({
    totals: { value: '2400.50', leadCount: 3, addedValue: '2000.50', averageValue: '800.17' },
    chart: [
      { label: 'new', value: '1200.50', addedValue: '1200.50' },
      { label: 'contacted', value: '400.00', addedValue: '0.00' },
      { label: 'quoted', value: '800.00', addedValue: '800.00' },
    ],
    rows: [{ lead: 'Solar array' }, { lead: 'Car charger' }, { lead: 'Shed power' }],
  });
});

test('profit and loss', async () => {
  expect(await getReport('profit-and-loss')).toMatchObject({
    totals: {
      invoiced: '1735.45',
      labourCost: '539.32',
      materialCost: '553.35',
      cost: '1092.67',
      profit: '642.78',
      profitMargin: '37.0',
    },
    chart: [
      { label: '2026-11-01', invoiced: '0.00', cost: '0.00' },
      { label: '2026-11-02', invoiced: '305.00', cost: '400.00' },
      { label: '2026-11-09', invoiced: '1220.00', cost: '524.66' },
      { label: '2026-11-16', invoiced: '260.45', cost: '88.01' },
      { label: '2026-11-23', invoiced: '-50.00', cost: '0.00' },
      { label: '2026-11-30', invoiced: '0.00', cost: '80.00' },
    ],
    rows: [
      { job: 'Rewire', invoiced: '1475.00', cost: '924.66', profit: '550.34' },
      { job: 'Oven fault', invoiced: '260.45', cost: '147.51', profit: '112.94' },
      { job: 'Time not on a job', id: null, cost: '20.50', profit: '-20.50' },
    ],
  });
});

test('quote versus actual', async () => {
  const expected = {
    quoted: '1525.00',
    variations: '0.00',
    invoiced: '1475.00',
    budgetCost: '900.00',
    cost: '924.66',
    profit: '550.34',
    budgetMinutes: 600,
    jobMinutes: 645,
  };
  expect(await getReport('quote-vs-actual')).toMatchObject({
    totals: { ...expected, overBudgetCount: 1 },
    chart: [{ label: 'Rewire', quoted: '1525.00', invoiced: '1475.00', cost: '924.66' }],
    rows: [{ ...expected, job: 'Rewire', client: 'Ada Archer' }],
  });
});

test('client tracking', async () => {
  // Owing: Ada 1,342.00 - 1,000.00 - 55.00. The bakery 260.45 + 26.05 of tax.
  expect(await getReport('clients')).toMatchObject({
    totals: { invoiced: '1735.45', received: '335.50', owing: '573.50', jobMinutes: 840 },
    chart: [{ label: 'Ada Archer' }, { label: '=Bay Bakery' }],
    rows: [
      { jobCount: 1, jobMinutes: 645, invoiced: '1475.00', received: '335.50', owing: '287.00' },
      { jobCount: 1, jobMinutes: 195, invoiced: '260.45', received: '0.00', owing: '286.50' },
    ],
  });
});

test('staff', async () => {
  expect(await getReport('staff')).toMatchObject({
    totals: { jobMinutes: 840, utilisation: '94.9', chargeValue: '1178.75', labourCost: '539.32' },
    chart: [
      { label: 'Wes Worker', jobMinutes: 645, otherMinutes: 0 },
      { label: 'Zoe Young', jobMinutes: 195, otherMinutes: 45 },
    ],
    rows: [
      { person: 'Wes Worker', utilisation: '100.0', chargeValue: '967.50', labourCost: '430.00' },
      { person: 'Zoe Young', utilisation: '81.3', chargeValue: '211.25', labourCost: '109.32' },
    ],
  });
});

test('staff time clock', async () => {
  // Each day is rounded once: 232 + 232 minutes to 465, and 50 + 80 minutes to 135.
  expect(await getReport('time-clock')).toMatchObject({
    totals: { paidMinutes: 720, unapprovedMinutes: 255, dayCount: 3, averageMinutes: 240 },
    chart: [0, 0, 465, 135, 0, 120].map(paidMinutes => ({ paidMinutes })),
    rows: [
      { person: 'Wes Worker', day: '2026-11-30', paidMinutes: 120, timeStatus: 'pending' },
      { person: 'Zoe Young', day: '2026-11-17', paidMinutes: 135, timeStatus: 'flagged' },
      { person: 'Wes Worker', day: '2026-11-09', paidMinutes: 465, breakMinutes: 38 },
    ],
  });
});

test('staff job tracking', async () => {
  expect(await getReport('staff-jobs')).toMatchObject({
    totals: { jobMinutes: 840, chargeValue: '1178.75', jobCount: 2, personCount: 2 },
    chart: [
      { label: 'Rewire', jobMinutes: 645 },
      { label: 'Oven fault', jobMinutes: 195 },
    ],
    rows: [
      { person: 'Wes Worker', job: 'Oven fault', jobMinutes: 120, labourCost: '80.00' },
      { person: 'Zoe Young', job: 'Oven fault', jobMinutes: 75, labourCost: '34.16' },
      { person: 'Zoe Young', job: 'Rewire', jobMinutes: 120, labourCost: '54.66' },
      { person: 'Wes Worker', job: 'Rewire', jobMinutes: 525, labourCost: '350.00' },
    ],
  });
});
