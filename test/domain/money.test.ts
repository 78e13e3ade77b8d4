import fc from 'fast-check';
import { expect, test } from 'vitest';
import { unitSell } from '@jobwren/domain/core/fields';
import { lineAmount, priceFromMargin, priceFromSell } from '@jobwren/domain/money/pricing';
import { totalsOf } from '@jobwren/domain/money/totals';

const lines = (...amounts) => amounts.map(amount => ({ amount, taxRate: null }));

test('tax is rounded once, on the subtotal', () => {
  expect(totalsOf(lines('8180.00'), '9.975').tax).toBe('815.96');
  expect(totalsOf(lines(...Array(50).fill('241.67')), '20').tax).toBe('2416.70');
  expect(totalsOf([...lines('100.00'), { amount: '50.00', taxRate: '0' }], '10')).toEqual({
    subtotal: '150.00',
    tax: '10.00',
    total: '160.00',
  });
});

test('a small unit price is not rounded before the quantity', () => {
  expect(lineAmount('1000', priceFromMargin('0.10', '25').sell)).toBe('125.00');
});

test('at cost 0 there is no margin', () => {
  expect(priceFromSell('0', '50.00')).toEqual({ cost: '0', marginPct: null, sell: '50.00' });
});

test('halves round away from zero, and nothing is minus zero', () => {
  expect(['0.005', '-0.005', '-0.004'].map(price => lineAmount('1', price))).toEqual([
    '0.01',
    '-0.01',
    '0.00',
  ]);
});

test.each([
  ['2,000', '2000.00'],
  [' $1,250.5 ', '1250.50'],
  ['1.250,50', '1250.50'],
  ['12,5', '12.50'],
  ['0,125', '0.125'],
  ['.5', '0.50'],
  ['7.', '7.00'],
  ['-£3', '-3.00'],
  [19.99, '19.99'],
])('a price typed as %j is %s', (typed, value) => {
  expect(unitSell.parse(typed)).toBe(value);
});

test.each(['', 'ten', '1e5', '1.2.3', '1,2,3', '0.00001', '9999999999', NaN, Infinity])(
  'a price typed as %j is refused',
  typed => {
    expect(unitSell.safeParse(typed).success).toBe(false);
  },
);

test('totals agree with a sum in whole cents', () => {
  const inCents = text => BigInt(text.replace('.', ''));
  fc.assert(
    fc.property(fc.array(fc.nat(1e9)), fc.nat(30_000), (amounts, thousandths) => {
      const totals = totalsOf(
        lines(...amounts.map(amount => (amount / 100).toFixed(2))),
        (thousandths / 1000).toFixed(3),
      );
      const subtotal = amounts.reduce((all, amount) => all + BigInt(amount), 0n);
      const tax = (subtotal * BigInt(thousandths) + 50_000n) / 100_000n;
      expect([totals.subtotal, totals.tax, totals.total].map(inCents)).toEqual([
        subtotal,
        tax,
        subtotal + tax,
      ]);
    }),
  );
});
