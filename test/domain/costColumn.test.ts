import fc from 'fast-check';
import { expect, test } from 'vitest';
import { exact } from '@jobwren/domain/money/decimal';
import { DecimalSeparatorDetector, parseCost } from '../../server/imports/costColumn';

const locales = fc.constantFrom('en-AU', 'en-GB', 'en-IN', 'de-DE', 'de-CH', 'fr-FR');
const currencies = fc.constantFrom('AUD', 'NZD', 'GBP', 'EUR');
const centAmounts = fc.array(fc.nat(999_999_999), { minLength: 1 });

test('a column formatted as currency in any locale is read exactly', () => {
  fc.assert(
    fc.property(locales, currencies, centAmounts, (locale, currency, amounts) => {
      const formatter = new Intl.NumberFormat(locale, { style: 'currency', currency });
      const cells = amounts.map(amount => formatter.format(amount / 100));
      const detector = new DecimalSeparatorDetector();
      cells.forEach((cell, index) => detector.addCell(cell, index));

      const costs = cells.map(cell => parseCost(cell, detector.getSeparator()));
      expect(costs).toEqual(amounts.map(amount => exact(amount).div(100).toFixed(2)));
    }),
    { numRuns: 500 },
  );
});

test.each([
  '12 50',
  '1,2,3',
  '1.2.3',
  '12-15',
  '10%',
  '50c',
  '50¢',
  '2 for $5',
  '0x10',
  'NaN',
  '$',
  '.',
])('"%s" is not a cost', cell => {
  expect([parseCost(cell, 'point'), parseCost(cell, 'comma')]).toEqual([undefined, undefined]);
});
