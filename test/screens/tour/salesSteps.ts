import {
  tapButton,
  tapRow,
  tapSearchResult,
  visitScreen,
  visitSheet,
  visitTab,
  visitView,
} from './steps';

async function chooseKit(app) {
  await app.tapRow('Kit:');
  await app.chip('Double power point');
}

async function uploadClientList(app) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap('Choose CSV file'),
  ]);
  const csv = 'Name,Email\nAda Quill,ada@quill.example\n,unnamed@quill.example\n';
  await chooser.setFiles({ name: 'clients.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await app.button('Preview').waitFor();
}

async function previewImport(app) {
  await app.tap('Preview');
  await app.button('Import 1 client').waitFor();
}

const leadSteps = [
  visitSheet('Sort by'),
  visitScreen('LeadForm', tapButton('Add lead')),
  visitView('Pipeline view'),
  visitView('Map view'),
  visitView('List view'),
  visitScreen('Lead', tapSearchResult('Search leads', 'Car park LED upgrade'), [
    visitScreen('LeadReminder', tapRow('Reminder')),
    visitScreen('LeadSharing', tapRow('Owned by'), [visitSheet('Shared with')]),
    visitSheet('Log call'),
    visitScreen('LeadLocation', tapButton('Change'), [visitSheet('Move pin')]),
    visitScreen('Place', tapRow('Open the map')),
  ]),
];

const quoteSteps = [
  visitScreen('QuoteForm', tapButton('Add quote'), [visitSheet('Client')]),
  visitScreen('Quote', tapSearchResult('Search quotes', 'Switchboard upgrade and EV charger'), [
    visitSheet('Set margin'),
    visitSheet('Quote actions'),
    visitScreen('ReorderLines', tapButton('Reorder')),
    visitScreen('LineForm', tapButton('Add line'), [visitSheet('Search price lists')]),
    visitScreen('AddKit', tapButton('Add kit'), [visitView('Preview', [], chooseKit)]),
    visitScreen('SendQuote', tapButton('Send quote')),
    visitView('Tasks'),
    visitView('Files'),
    visitView('Details'),
  ]),
];

const accountSteps = [
  visitScreen('Account', tapRow('Bayline Strata'), [
    visitScreen('AccountForm', tapButton('Edit account')),
  ]),
];

const clientSteps = [
  visitScreen('ClientImport', tapButton('Import clients'), [
    visitView('Columns', [], uploadClientList),
    visitView('Import preview', [], previewImport),
  ]),
  visitScreen('Client', tapSearchResult('Search clients', 'Little Finch Café'), [
    visitScreen('ClientForm', tapButton('Edit client')),
    visitScreen('SiteForm', tapButton('Add site')),
  ]),
];

export const salesTab = visitTab('Sales', [
  ...leadSteps,
  visitView('Quotes', quoteSteps),
  visitView('Accounts', accountSteps),
  visitView('Clients', clientSteps),
]);
