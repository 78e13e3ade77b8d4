import { parseCsv } from '../support/invoices';
import { expect, test as base } from '../support/screens';
import { seedTradingMonth } from '../support/tradingMonth';

const test = base.extend({
  staff: [
    async ({ server }, provide) => provide(await seedTradingMonth(server)),
    { scope: 'worker' },
  ],
  async openReports({ openApp }, provide) {
    await provide(async user => {
      const app = await openApp(user);
      // 1 November in Sydney, and 31 October in UTC.
      await app.setTime('2026-10-31T14:00:00Z');
      await app.tab('More');
      await app.tapRow('Reports');
      return app;
    });
  },
});

test('each report shows its figure and chart, and a row opens its record', async ({
  openReports,
  staff,
}) => {
  const app = await openReports(staff.admin);
  for (const [reportLabel, figureLabel, figureValue, rowLabel, recordText] of [
    ['Leads', 'Win rate', '33.3%', 'Gate motor', 'History'],
    ['Pipeline opportunities', 'Value', '$2,400.50', 'Solar array', 'History'],
    ['Profit and loss', 'Profit', '$642.78', 'Oven fault', 'J-0002'],
    ['Quote versus actual', 'Quoted', '$1,525.00', 'Rewire', 'J-0001'],
    ['Client tracking', 'Owing now', '$573.50', 'Ada Archer', 'Sites'],
    ['Staff Each', 'Job hours', '14', 'Zoe Young', 'Total, rounded by day'],
    ['Staff time clock', 'Hours', '12', 'Wes Worker, 9 Nov', '7 h 45 min'],
    ['Staff job tracking', 'Charge-out', '$1,178.75', 'Zoe Young, J-0001', 'J-0001'],
  ]) {
    await app.tapRow(reportLabel);
    await app.seeFact(figureLabel, figureValue);
    await expect(app.page.getByRole('img').locator('rect').first()).toBeAttached();
    await app.tapRow(rowLabel);
    await app.seeNo('How it is counted');
    await app.see(recordText);
    await app.back(2);
  }
});

test('a preset changes the dates of the report', async ({ openReports, staff }) => {
  const app = await openReports(staff.office);
  await app.tapRow('Leads');
  await app.seeFact('Leads', '5');
  await app.chip('Last month');
  await app.seeFact('Leads', '1');
  await app.chip('Last year');
  await app.see('No leads were added in these dates');
});

test('the office sees neither profit and loss nor labour cost', async ({ openReports, staff }) => {
  const app = await openReports(staff.office);
  await app.see('Quote versus actual');
  await app.seeNo('Profit and loss');
  await app.tapRow('Staff Each');
  await app.seeFact('Job hours', '14');
  await app.seeNo('Labour cost');
});

test('a report is exported as CSV', async ({ openReports, staff }) => {
  const app = await openReports(staff.admin);
  await app.tapRow('Profit and loss');
  const { name, bytes } = await app.download('Export CSV');
  expect(name).toBe('profit-and-loss-2026-11-01-to-2026-11-30.csv');
  expect(parseCsv(bytes.toString()).map(row => row.Profit)).toEqual(['550.34', '112.94', '-20.50']);
});

test('the last report viewed opens offline after a restart', async ({ openReports, staff }) => {
  const app = await openReports(staff.admin);
  await app.tapRow('Profit and loss');
  await app.chip('This year');
  await app.seeFact('Profit', '$532.78');

  await app.setOffline(true);
  await app.setTime('2026-11-02T00:00:00Z');
  await app.open();
  await app.tab('More');
  await app.tapRow('Reports');
  await app.tapRow('Profit and loss');
  await app.seeFact('Profit', '$532.78');
  await app.see('Offline. Showing 1 Jan 2026 to 31 Dec 2026');
});

test('a report that was never viewed loads when the connection returns', async ({
  openReports,
  staff,
}) => {
  const app = await openReports(staff.admin);
  await app.setOffline(true);
  await app.tapRow('Leads');
  await app.see('Connect to open this report');
  await app.setOffline(false);
  await app.seeFact('Leads', '5');
});
