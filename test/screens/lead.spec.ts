import { createDocument, uploadContent } from '../support/files';
import { hire, signUp } from '../support/firm';
import { expect, test } from '../support/screens';

async function openLead(app, title) {
  await app.tab('Sales');
  await app.tapRow(title);
}

async function addQuote(app, sell) {
  await app.tap('Add quote');
  await app.tap('Add line');
  await app.submit({ Description: 'Supply and fit', 'Sell price': sell });
}

test('check 3: a lead with quotes of 500 and a declined 300 is worth 500', async ({
  openApp,
  server,
}) => {
  const app = await openApp(await signUp(server, { taxRate: '0' }));
  await app.tab('Sales');
  await app.tap('Add lead');
  await app.submit({ 'What is the work?': 'Shed power' });
  for (const sell of ['500', '300']) {
    await addQuote(app, sell);
    await app.back();
  }
  await app.seeFact('Value, tax included', '$800.00');
  await app.tap(/\$300\.00/);
  await app.tap('Quote actions');
  await app.tapRow('Mark declined');
  await app.back();
  await app.seeFact('Value, tax included', '$500.00');
});

test('a new lead points out a lead with the same phone number', async ({ openApp, server }) => {
  const admin = await signUp(server);
  await admin.post('/leads', { title: 'Shed power', phone: '+61 491 570 156' });
  const app = await openApp(admin);
  await app.tab('Sales');
  await app.tap('Add lead');
  await app.fill({ Phone: '0491570156' });
  await app.see('This number is already on file');
  await app.see('Shed power');
});

test('a new lead links to the client with the same email', async ({ openApp, server }) => {
  const admin = await signUp(server);
  const client = await admin.post('/clients', { name: 'Casey', email: 'casey@example.com' });
  const app = await openApp(admin);
  await app.tab('Sales');
  await app.tap('Add lead');
  await app.fill({ Email: 'Casey@Example.com' });
  await app.tap('Link');
  await app.submit({ 'What is the work?': 'Shed power' });
  await expect.poll(() => admin.list('/leads')).toMatchObject([{ clientId: client.id }]);
});

test('a lead’s stage, call, sharing and GPS pin are saved offline', async ({ openApp, server }) => {
  const admin = await signUp(server);
  const colleague = await hire(server, admin, 'office');
  const lead = await admin.post('/leads', { title: 'Shed power' });
  const app = await openApp(admin, {
    permissions: ['geolocation'],
    geolocation: { latitude: -33.9, longitude: 151.1 },
  });
  await openLead(app, 'Shed power');
  await app.setOffline(true);

  await app.chip('Contacted');
  await app.tap('Log call');
  await app.submit({ 'What was said?': 'Wants three-phase' });
  await app.tapRow('Owned by');
  await app.tapRow('Shared with');
  await app.tick('Offie Clerk');
  await app.tap('Done');
  await app.submit({});
  await app.tap('Set location');
  await app.tap('Use my location');
  await expect(app.button('Remove pin')).toBeVisible();
  await app.submit({});

  await app.setOffline(false);
  await expect
    .poll(() => admin.get(`/leads/${lead.id}`))
    .toMatchObject({ stage: 'contacted', sharedWith: [colleague.id], lat: -33.9, lng: 151.1 });
  expect(await admin.list('/history?kind=call')).toMatchObject([{ text: 'Wants three-phase' }]);
});

test('a lead’s pin is set by tapping the map', async ({ openApp, server }) => {
  const admin = await signUp(server);
  const lead = await admin.post('/leads', { title: 'Shed power' });
  const app = await openApp(admin);
  await openLead(app, 'Shed power');
  await app.tap('Set location');
  await app.tap('Place pin');
  await app.page.getByTestId('map').click();
  await app.tap('Use this pin');
  await app.submit({});
  await expect
    .poll(() => admin.get(`/leads/${lead.id}`))
    .toMatchObject({ lat: expect.any(Number) });
});

test('a lead shows its files', async ({ openApp, server }) => {
  const admin = await signUp(server);
  const lead = await admin.post('/leads', { title: 'Shed power' });
  await uploadContent(admin, createDocument('shed-plan.pdf'), { leadId: lead.id });
  const app = await openApp(admin);
  await openLead(app, 'Shed power');
  await app.see('shed-plan');
});

test('the timeline shows a sync conflict', async ({ openApp, server }) => {
  const admin = await signUp(server);
  const { id, version } = await admin.post('/leads', { title: 'Shed power' });
  await admin.patch(`/leads/${id}`, { contactName: 'Casey', version });
  await admin.patch(`/leads/${id}`, { contactName: 'Kasey', version });
  const app = await openApp(admin);
  await openLead(app, 'Shed power');
  await app.see('Sync conflict');
  await app.see('Kept “Kasey” over “Casey”');
});

test('tapping the email address composes an email', async ({ openApp, server }) => {
  const admin = await signUp(server);
  await admin.post('/leads', { title: 'Shed power', email: 'casey@example.com' });
  const app = await openApp(admin);
  await openLead(app, 'Shed power');
  await app.page.evaluate(() => (window.open = url => (window.openedUrl = url)));
  await app.tap('Email casey@example.com');
  expect(await app.page.evaluate(() => window.openedUrl)).toBe('mailto:casey@example.com');
});

test('a lead is deleted only after confirmation', async ({ openApp, server }) => {
  const admin = await signUp(server);
  await admin.post('/leads', { title: 'Shed power' });
  const app = await openApp(admin);
  await openLead(app, 'Shed power');
  await app.tap('Delete lead');
  await app.tap('Cancel');
  await app.tap('Delete lead');
  await app.tap('Delete');
  await app.see('No leads yet');
});
