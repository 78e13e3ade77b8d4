import { hire, signUp } from '../support/firm';
import { archiveClosedRecords } from '../support/sales';
import { expect, test } from '../support/screens';

const LEADS = [
  { title: 'Charger', manualValue: '900', phone: '0491 570 156', lat: -33.9, lng: 151.1 },
  { title: 'alarm', manualValue: '1000.50', stage: 'contacted', lat: -33.8, lng: 151.2 },
  { title: 'Doorbell', manualValue: '80', reminderAt: '2190-01-01T00:00:00Z' },
  { title: 'Bathroom fan', manualValue: '300' },
];

async function createBusinessWithLeads(server) {
  const admin = await signUp(server);
  for (const lead of LEADS) {
    await admin.post('/leads', lead);
  }
  return admin;
}

/** The lead titles from top to bottom. FlashList recycles rows, so their DOM order is arbitrary. */
async function expectLeadOrder(app, expected) {
  const titles = app.text(/^(Charger|alarm|Doorbell|Bathroom fan|Shared shed)$/);
  const getOrder = () =>
    titles.evaluateAll(elements =>
      elements
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map(element => element.textContent),
    );
  await expect.poll(getOrder).toEqual(expected);
}

async function selectSort(app, name) {
  await app.tapRow('Sort by');
  await app.chip(name);
}

test('leads sort by created date, value, reminder and name', async ({ openApp, server }) => {
  const app = await openApp(await createBusinessWithLeads(server));
  await app.tab('Sales');
  await expectLeadOrder(app, ['Bathroom fan', 'Doorbell', 'alarm', 'Charger']);
  await selectSort(app, 'Value');
  await expectLeadOrder(app, ['alarm', 'Charger', 'Bathroom fan', 'Doorbell']);
  await selectSort(app, 'Reminder');
  await expectLeadOrder(app, ['Doorbell', 'Bathroom fan', 'alarm', 'Charger']);
  await selectSort(app, 'Name');
  await expectLeadOrder(app, ['alarm', 'Bathroom fan', 'Charger', 'Doorbell']);
});

test('leads filter by scope and by search text', async ({ openApp, server }) => {
  const admin = await createBusinessWithLeads(server);
  const colleague = await hire(server, admin, 'office');
  await colleague.post('/leads', { title: 'Shared shed', sharedWith: [admin.id] });
  const app = await openApp(admin);
  await app.tab('Sales');
  await app.chip('Shared');
  await expectLeadOrder(app, ['Shared shed']);
  await app.chip('Mine');
  await expectLeadOrder(app, ['Bathroom fan', 'Doorbell', 'alarm', 'Charger']);
  await app.fill({ 'Search leads': '0491570' });
  await expectLeadOrder(app, ['Charger']);
});

test('the view and the sort are remembered after a restart', async ({ openApp, server }) => {
  const app = await openApp(await signUp(server));
  await app.tab('Sales');
  await selectSort(app, 'Value');
  await app.chip('Pipeline view');
  // A save waits for storage, so the earlier writes of the view and the sort have completed too.
  await app.tap('Add lead');
  await app.submit({ 'What is the work?': 'Charger' });
  await app.open();
  await app.tab('Sales');
  await expect(app.page.getByRole('radio', { name: 'Pipeline view' })).toBeChecked();
  await expect(app.button('Sort by: Value')).toBeVisible();
});

test('moving a lead offline updates the pipeline’s counts and values', async ({
  openApp,
  server,
}) => {
  const app = await openApp(await createBusinessWithLeads(server));
  await app.tab('Sales');
  await app.see('4 open leads · $2,280.50');
  await app.setOffline(true);
  await app.chip('Pipeline view');
  await app.tap('Move Charger');
  await app.chip('Contacted');
  for (const name of ['New · 2 leads · $380.00', 'Contacted · 2 leads · $1,900.50']) {
    await expect(app.page.getByRole('radio', { name })).toBeVisible();
  }
});

test('a pin in the map view leads to its lead', async ({ openApp, server }) => {
  const app = await openApp(await createBusinessWithLeads(server));
  await app.tab('Sales');
  await app.chip('Map view');
  await app.see('2 leads have no pin');
  await app.tap('Charger');
  await app.tap('Open lead');
  await app.seeFact('Value, tax included', '$900.00');
});

test('a lead outside the working set is listed, and opens', async ({ openApp, server }) => {
  const admin = await signUp(server);
  const lead = await admin.post('/leads', { title: 'Old pergola lights' });
  await admin.patch(`/leads/${lead.id}`, { stage: 'lost' });
  await archiveClosedRecords(server, admin);
  const app = await openApp(admin);
  await app.tab('Sales');
  await app.tapRow('Old pergola lights');
  await app.see('Moved from New to Lost');
});

test('a user who is moved to the field loses the Sales tab', async ({ openApp, server }) => {
  const admin = await signUp(server);
  const colleague = await hire(server, admin, 'office');
  const app = await openApp(colleague);
  await app.tab('Sales');
  await admin.patch(`/staff/${colleague.id}`, { role: 'field' });
  await expect(app.page.getByRole('tab')).toHaveText(['Dashboard', 'Jobs', 'Map', 'More']);
});
