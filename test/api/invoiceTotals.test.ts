import { groupBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumsOf } from '@jobwren/domain/documents/paper';
import { invoiceDocument } from '@jobwren/domain/invoices/document';
import { draftInvoice } from '@jobwren/domain/invoices/draft';
import { issueInvoice } from '@jobwren/domain/invoices/issue';
import { previewDraftTotals } from '@jobwren/domain/invoices/suggestion';
import { signUp } from '../support/firm';
import { createQuotedJob, parseCsv } from '../support/invoices';
import { openPhone } from '../support/phone';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

const decimalArbitrary = (min, max, places) =>
  fc.integer({ min, max }).map(value => (value / 10 ** places).toFixed(places));

const lineArbitrary = fc.record({
  description: fc.constant('Item'),
  kind: fc.constantFrom('material', 'labour', 'sundry'),
  qty: decimalArbitrary(1000, 99_999, 3),
  sell: decimalArbitrary(1_000_000, 9_999_999, 4),
  taxRate: fc.constantFrom(null, null, '0', '5', '9.975'),
});

// A quote is at least 100.00, so three of these always leave a remainder for the final invoice.
const instalmentArbitrary = fc.oneof(
  fc.record({ percent: decimalArbitrary(100, 3000, 2) }),
  fc.record({ amount: decimalArbitrary(1, 3000, 2) }),
);

const scenarioArbitrary = fc.record({
  lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 5 }),
  instalments: fc.array(instalmentArbitrary, { maxLength: 3 }),
  layout: fc.constantFrom('detailed', 'summary'),
});

/** Each layout's row as [invoice number, net amount, tax]. */
const ROW_READERS = {
  plain: row => [row.Number, row['Line amount'], row['Line tax']],
  xero: row => [row['*InvoiceNumber'], row['*Quantity'] * row['*UnitAmount'], row.TaxAmount],
  quickbooks: row => [row['*InvoiceNo'], row['*ItemAmount'], row.ItemTaxAmount],
  myob: row => [row['Invoice No.'], row.Amount, row['Tax Amount']],
};

const parseCents = value => Math.round(Number(String(value).replace(/[$,]/g, '')) * 100);
const sumCents = values => values.reduce((total, value) => total + parseCents(value), 0);
const sumTotals = documents =>
  Object.fromEntries(
    ['subtotal', 'tax', 'total'].map(name => [name, sumCents(documents.map(row => row[name]))]),
  );

/** Reads the amounts from "Subtotal" to "Total" in `text`. Those in between are the tax rows. */
function parseSums(text) {
  const amounts = text.match(/Subtotal.*? Total \S+/)[0].match(/-?\$[\d,.]+/g);
  return {
    subtotal: parseCents(amounts[0]),
    tax: sumCents(amounts.slice(1, -1)),
    total: parseCents(amounts.at(-1)),
  };
}

async function fetchExportedTotals(admin, format, ids) {
  const response = await admin.send('POST', '/exports/invoices.csv', { format, ids });
  const rows = parseCsv(await response.text()).map(ROW_READERS[format]);
  return Object.values(groupBy(rows, ([number]) => number)).map(group => {
    const subtotal = sumCents(group.map(([, net]) => net));
    const tax = sumCents(group.map(([, , lineTax]) => lineTax));
    return { subtotal, tax, total: subtotal + tax };
  });
}

/** Bills each generated quote in full on an offline phone, syncs, and calls `check` with the result. */
async function checkBilledQuotes(check) {
  const admin = await signUp(server);
  const phone = await openPhone(server, admin);
  const property = fc.asyncProperty(scenarioArbitrary, async ({ lines, instalments, layout }) => {
    const { quote, jobId } = await createQuotedJob(admin, lines);
    await phone.sync();
    const previews = [];
    const ids = [];
    for (const instalment of [...instalments, {}]) {
      const input = { jobId, quoteIds: [quote.id], layout, ...instalment };
      const preview = await previewDraftTotals(phone.view, admin.user, input);
      const id = await phone.perform(draftInvoice, input);
      await phone.perform(issueInvoice, { id, expectedTotal: preview.total });
      previews.push(preview);
      ids.push(id);
    }
    await phone.sync();
    const invoices = await Promise.all(ids.map(id => admin.get(`/invoices/${id}`)));
    await check({ admin, phone, quote, ids, previews, invoices });
  });
  await fc.assert(property, { numRuns: 25 });
}

test(
  'a quote’s invoices add up to its subtotal, tax and total, to the cent',
  () =>
    checkBilledQuotes(({ quote, invoices }) => {
      expect(sumTotals(invoices)).toEqual(sumTotals([quote]));
    }),
  120_000,
);

test(
  'the screens, the document and every export layout show the server’s totals',
  () =>
    checkBilledQuotes(async ({ admin, phone, ids, previews, invoices }) => {
      const expected = invoices.map(invoice => sumTotals([invoice]));
      const screenTexts = ids.map(id => {
        const lines = phone.view.list('lineItems', { parentId: id });
        const rows = sumsOf(phone.view.get('invoices', id), lines, admin.business);
        return rows.map(row => `${row.label} ${row.value}`).join(' ');
      });
      const documents = await Promise.all(ids.map(id => invoiceDocument(phone.view, id)));
      const documentTexts = documents.map(({ html }) => html.replace(/(<[^>]+>|\s)+/g, ' '));

      expect(previews.map(preview => sumTotals([preview]))).toEqual(expected);
      expect(screenTexts.map(parseSums)).toEqual(expected);
      expect(documentTexts.map(parseSums)).toEqual(expected);
      for (const format of Object.keys(ROW_READERS)) {
        expect(await fetchExportedTotals(admin, format, ids)).toEqual(expected);
      }
    }),
  120_000,
);
