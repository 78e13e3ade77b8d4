import { openJob, signUp } from '../support/firm';
import { createKitFixture, createKitSource } from '../support/kits';
import { importPriceRows } from '../support/purchasing';
import { createQuote } from '../support/quotes';
import { expect, test } from '../support/screens';

async function chooseKit(app) {
  await app.tap('Add kit');
  await app.tapRow('Kit:');
  await app.chip('Power point');
}

test('a kit saved from one quote is added to another offline, at current prices', async ({
  openApp,
  server,
}) => {
  const office = await signUp(server);
  const { supplier } = await createKitSource(office);
  const quote = await createQuote(office, { title: 'Study', lines: [] });
  await importPriceRows(office, supplier, ['TE25,Twin and earth cable,m,2.20']);
  const app = await openApp(office);
  await app.tab('Sales');
  await app.chip('Quotes');
  await app.tapRow('New switchboard');
  await app.seeNo('Add kit');
  await app.tap('Quote actions');
  await app.tap('Save as kit');
  await app.tick('Electrician');
  await app.shot('kit-save');
  await app.submit({ 'Kit name': 'Power point' }, 'Save kit');
  await app.back();

  await app.tapRow('Study');
  await chooseKit(app);
  await app.see('1 item is no longer in its supplier’s price list.');
  await app.setOffline(true);
  await app.fill({ 'How many': '3' });
  await app.see('30 m × $3.30');
  await app.shot('kit-add');
  await app.tap('Add kit to quote');
  await app.seeFact('Total', '$141.90');
  await app.see('Tasks 2');
  await app.shot('kit-added');

  await app.setOffline(false);
  await expect.poll(async () => (await office.get(`/quotes/${quote.id}`)).total).toBe('141.90');
});

test('a kit adds tasks and planned materials to a job', async ({ openApp, server }) => {
  const office = await signUp(server);
  await createKitFixture(office);
  await openJob(office);
  const app = await openApp(office);
  await app.tab('Jobs');
  await app.tapRow('Rewire kitchen');
  await app.tap('Job actions');
  await app.shot('kit-job-menu');
  await chooseKit(app);
  await app.see('Labour lines are left out');
  await app.submit({ 'How many': '2' }, 'Add kit to job');
  await app.see('Connect and test');
  await app.chip('Materials');
  await app.seeFact('Planned', '20 m');
});

test('a kit is created, edited, renamed and deleted', async ({ openApp, server }) => {
  const app = await openApp(await signUp(server));
  await app.tab('More');
  await app.tapRow('Kits');
  await app.tap('Add kit');
  await app.submit({ 'Kit name': 'Alarm' }, 'Create kit');
  await app.tap('Add line');
  await app.submit({ Description: 'Photoelectric alarm', 'Unit cost': '40' });
  await app.tap('Add task');
  await app.fill({ 'Task name': 'Fit alarm', Checklist: 'Press the test button' });
  await app.shot('kit-task');
  await app.submit({});
  await app.tap('Rename kit');
  await app.submit({ 'Kit name': 'Smoke alarm' });
  await app.see('$50.00');
  await app.shot('kit');
  await app.back();
  await app.see('1 line · 1 task');
  await app.shot('kits');
  await app.tapRow('Smoke alarm');
  await app.tap('Delete kit');
  await app.tap('Delete');
  await app.see('No kits yet');
});
