import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { formatExportFile, splitIntoFiles } from '@jobwren/domain/accounting/exportFiles';
import { parseCsv } from '../support/invoices';

const SETTINGS = { accountCode: '200', dateOrder: 'dmy', taxNames: [{ rate: '10', name: 'GST' }] };
const LINE = {
  description: 'Cable',
  qty: '1',
  sell: '10.00',
  rate: '10',
  net: '10.00',
  tax: '1.00',
};

const buildDocument = lines => ({
  number: 'INV-0001',
  date: '2027-01-08',
  client: { name: 'Casey Client', email: '', address: '' },
  job: '',
  reference: '',
  lines,
});

const buildDocuments = (documentCount, lineCount) =>
  range(documentCount).map(() => buildDocument(range(lineCount).map(() => LINE)));

test.each([
  ['xero', 500, 1, [499, 1]],
  ['xero', 3, 200, [2, 1]],
  ['quickbooks', 101, 1, [100, 1]],
  ['quickbooks', 50, 20, [49, 1]],
  ['myob', 600, 3, [600]],
])(
  '%s puts %i invoices of %i lines into files of %j',
  (format, documentCount, lineCount, expected) => {
    const { files } = splitIntoFiles(buildDocuments(documentCount, lineCount), format);
    expect(files.map(file => file.length)).toEqual(expected);
  },
);

test('an invoice with more lines than a file holds is combined into one line', () => {
  const { files } = splitIntoFiles(buildDocuments(1, 600), 'xero');
  expect(files[0][0].lines).toMatchObject([{ net: '6000.00', tax: '600.00' }]);
});

test('QuickBooks gets an invoice with a discount as one positive line', () => {
  const discount = { ...LINE, sell: '-4.00', net: '-4.00', tax: '-0.40' };
  const { files } = splitIntoFiles([buildDocument([LINE, discount])], 'quickbooks');
  expect(files[0][0].lines).toMatchObject([{ net: '6.00', tax: '0.60' }]);
});

test('Xero gets a unit price with 4 decimals as 1 × the amount', () => {
  const document = buildDocument([{ ...LINE, qty: '80', sell: '0.125' }]);
  expect(parseCsv(formatExportFile([document], 'xero', SETTINGS))).toMatchObject([
    { '*Quantity': '1', '*UnitAmount': '10.00' },
  ]);
});

test('MYOB has a blank line between invoices', () => {
  const rows = formatExportFile(buildDocuments(2, 1), 'myob', SETTINGS).trimEnd().split('\r\n');
  expect(rows.map(row => row === '')).toEqual([false, false, true, false]);
});

test('a MYOB description is one line of at most 255 characters', () => {
  const document = buildDocument([{ ...LINE, description: '=Cable\n'.repeat(100) }]);
  const [row] = parseCsv(formatExportFile([document], 'myob', SETTINGS));
  expect(row.Description).toMatch(/^.{255}$/);
});
