import { expect, test } from 'vitest';
import { formatsFor } from '@jobwren/domain/text/format';

const SYDNEY = { locale: 'en-AU', currency: 'AUD', timeZone: 'Australia/Sydney' };

test('a date and time can break only between the date and the time', () => {
  const text = formatsFor(SYDNEY).dayAndTime('2026-11-01T21:00:00.000Z');
  expect(text).toMatch(/^Mon,?\u00a02\u00a0Nov, 8:00\u00a0am$/);
});

test.each([
  ['en-AU', 'AUD', '$'],
  ['en-GB', 'GBP', '£'],
  ['en-IE', 'EUR', '€'],
  ['en-ZA', 'ZAR', 'R'],
])('the currency symbol in %s for %s is %s', (locale, currency, expected) => {
  expect(formatsFor({ ...SYDNEY, locale, currency }).currencySymbol).toBe(expected);
});
