import { signUp } from '../support/firm';
import { emailQuote, getQuoteLink } from '../support/quoteLinks';
import { createQuote } from '../support/quotes';
import { expect, test as base } from '../support/screens';

const test = base.extend({
  /** The client's browser, with scripts disabled. */
  async clientPage({ browser }, provide) {
    const context = await browser.newContext({ javaScriptEnabled: false });
    await provide(await context.newPage());
    await context.close();
  },
});

async function openQuote(app) {
  await app.tap('Search');
  await app.fill({ 'Name, number, phone or address': 'Q-0001' });
  await app.tapRow('New switchboard');
}

test('a client accepts a quote sent from the app, and the office is told', async ({
  server,
  openApp,
  clientPage,
}) => {
  const admin = await signUp(server);
  const quote = await createQuote(admin);
  const app = await openApp(admin);
  await openQuote(app);
  await app.tap('Send quote');
  await app.submit({}, 'Send');
  await app.back(2);

  await clientPage.goto(getQuoteLink(await server.mailbox.waitFor(quote.clientEmail)));
  const download = clientPage.waitForEvent('download');
  await clientPage.getByRole('link', { name: 'Download PDF' }).click();
  expect((await download).suggestedFilename()).toBe('Quote-Q-0001.pdf');
  await clientPage.getByRole('link', { name: 'Accept or decline' }).click();
  await clientPage.getByLabel('Your full name').fill('Casey Jones');
  await clientPage.getByRole('button', { name: 'Accept quote' }).click();
  await expect(clientPage.getByRole('status')).toContainText('Quote accepted');

  await app.tap('Inbox, 1 unread');
  await app.tapRow('Casey Client accepted quote Q-0001');
  await app.see('Accepted online by Casey Jones for $137.50');
  await expect(app.button('Convert to job')).toBeEnabled();
});

test('a client declines with a reason, which the quote shows', async ({
  server,
  openApp,
  clientPage,
}) => {
  const admin = await signUp(server);
  await clientPage.goto(await emailQuote(server, admin, await createQuote(admin)));
  await clientPage.getByText('Not going ahead?').click();
  await clientPage.getByLabel('Would you tell us why?').fill('We are moving house');
  await clientPage.getByRole('button', { name: 'Decline quote' }).click();
  await expect(clientPage.getByRole('status')).toContainText('Quote declined');

  const app = await openApp(admin);
  await openQuote(app);
  await app.see('Reason: “We are moving house”');
});

test('a quote that was edited after sending asks to be sent again', async ({ server, openApp }) => {
  const admin = await signUp(server);
  const quote = await createQuote(admin);
  await emailQuote(server, admin, quote);
  const app = await openApp(admin);
  await openQuote(app);
  await app.see('Main switch');
  await app.seeNo('Changed since it was sent');

  await admin.patch(`/quotes/${quote.id}`, { terms: 'Half on acceptance' });
  await app.see('Changed since it was sent');
});
