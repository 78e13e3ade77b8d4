import { expect, test } from 'vitest';
import { findSubject, getRemedies } from '../../src/screens/more/writes';

const buildEntry = (input, problem) => ({ write: { input }, problem });

test.each([
  ['an invalid amount', { status: 422 }, { canFix: true, canRetry: true }],
  ['a deleted record', { status: 404 }, { canFix: false, canRetry: true }],
  [
    'a changed total',
    { status: 409, code: 'common.totalChanged' },
    { canFix: false, canRetry: false },
  ],
])('the remedies of a write refused for %s', (_name, problem, expected) => {
  expect(getRemedies(buildEntry({ amount: '100.00' }, problem))).toEqual(expected);
});

test('the subject of a refused payment is its invoice', () => {
  const records = { get: (kind, id) => kind === 'invoices' && id === 'invoice-1' };
  const entry = buildEntry({ id: 'payment-1', invoiceId: 'invoice-1' });
  expect(findSubject(entry, records, ['jobs', 'invoices'])).toEqual({
    kind: 'invoices',
    id: 'invoice-1',
  });
});
