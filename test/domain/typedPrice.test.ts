import { expect, test } from 'vitest';
import {
  getDerivedField,
  getLineTotals,
  getPriceInput,
} from '../../src/screens/quotes/lineForm/typedPrice';

const PRICE = { cost: '100', marginPct: '25', sell: '150', lastEdited: 'marginPct' };

test.each([
  [{}, { sell: '125.00' }],
  [{ lastEdited: 'sell' }, { marginPct: '50' }],
  [{ lastEdited: 'sell', cost: '' }, { marginPct: null }],
  [{ marginPct: '-' }, {}],
])('getDerivedField with %j returns %j', (changes, expected) => {
  expect(getDerivedField({ ...PRICE, ...changes })).toEqual(expected);
});

test.each([
  [{}, { cost: '100', marginPct: '25' }],
  [{ lastEdited: 'sell' }, { cost: '100', sell: '150' }],
  [{ marginPct: ' ' }, { cost: '100', sell: '150' }],
  [
    { cost: '', sell: '0.00' },
    { cost: '0', sell: '0.00' },
  ],
])('getPriceInput with %j returns %j', (changes, expected) => {
  expect(getPriceInput({ ...PRICE, ...changes })).toEqual(expected);
});

test('a line sold below cost has a negative profit', () => {
  const totals = getLineTotals({ ...PRICE, qty: '2', sell: '$90' });
  expect(totals).toEqual({ amount: '180.00', profit: '-20.00' });
});
