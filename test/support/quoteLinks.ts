import { retry } from 'es-toolkit';

export const getQuoteLink = mail => mail.text.match(/^http\S+\/q\/\w+$/m)?.[0];

export const submitAnswer = (link, fields) =>
  fetch(link, { method: 'POST', body: new URLSearchParams(fields) });

export const acceptOnline = (link, name = 'Casey Client') =>
  submitAnswer(link, { status: 'accepted', name });

/** Resolves once the business of `office` has no queued mail. */
export const waitForEmptyMailQueue = office =>
  retry(
    async () => {
      const queuedMails = await office.list('/mails?status=queued');
      if (queuedMails.length > 0) {
        throw new Error(`${queuedMails.length} mails are still queued`);
      }
    },
    { retries: 600, delay: 50 },
  );

/** Emails a quote from `createQuote` as the app does, and returns the link in that email. */
export async function emailQuote(server, office, quote, input = { serverUrl: server.url }) {
  await office.post(`/quotes/${quote.id}/send`, input);
  await waitForEmptyMailQueue(office);
  return getQuoteLink(server.mailbox.to(quote.clientEmail).at(-1));
}
