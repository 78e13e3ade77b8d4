import { intersection } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sum } from '@jobwren/domain/money/decimal';
import { buildEmailUrl, buildPhoneUrl, getContactKeys } from '@jobwren/domain/sales/contact';
import { buildPipeline } from '@jobwren/domain/sales/pipeline';
import { leadStages } from '@jobwren/domain/sales/records';
import { getReminderPresets } from '@jobwren/domain/sales/reminderPresets';
import { formatsFor } from '@jobwren/domain/text/format';

test.each([
  [{ phone: '0491 570 156' }, { phone: '+61 491 570 156' }, true],
  [{ phone: '(02) 5550-0142' }, { phone: '5550 0142 ext 3' }, true],
  [{ email: ' Casey@Example.com' }, { email: 'casey@example.com' }, true],
  [{ phone: '0491 570 156' }, { phone: '0491 570 157' }, false],
  [{ phone: '04' }, { phone: '04' }, false],
  [{ phone: 'none' }, { phone: 'none' }, false],
  [{}, {}, false],
])('%j and %j are likely duplicates: %s', (first, second, expected) => {
  expect(intersection(getContactKeys(first), getContactKeys(second)).length > 0).toBe(expected);
});

test.each([
  ['(02) 5550 0142', 'tel:0255500142'],
  ['+61 (0)2 5550 0142', 'tel:+61255500142'],
  ['0491 570 156 after 5', 'tel:0491570156'],
  ['Sam (site) 0491 570 156 / 0491 570 157', 'tel:0491570156'],
  ['\u202a0491\u00a0570\u2011156\u202c', 'tel:0491570156'],
])('the phone text %j dials %s', (phone, expected) => {
  expect(buildPhoneUrl(phone)).toBe(expected);
});

test('an email address adds no header to its mailto URL', () => {
  expect(buildEmailUrl('a?bcc=b@example.com')).toBe('mailto:a%3Fbcc%3Db@example.com');
});

test('the pipeline value is the exact sum of the open leads', () => {
  const leadArbitrary = fc.record({
    stage: fc.constantFrom(...leadStages),
    cents: fc.integer({ min: 0, max: 99_999_999_900 }),
  });
  fc.assert(
    fc.property(fc.array(leadArbitrary), inputs => {
      const leads = inputs.map(({ stage, cents }) => ({ stage, value: (cents / 100).toFixed(2) }));
      const openLeads = leads.filter(({ stage }) => ['new', 'contacted', 'quoted'].includes(stage));
      const expected = sum(openLeads.map(lead => lead.value)).toFixed(2);
      expect(buildPipeline(leads).openValue).toBe(expected);
    }),
  );
});

test.each([
  ['0.00', '$0'],
  ['849.50', '$850'],
  ['12408.00', '$12.4k'],
  ['999960.00', '$1M'],
])('a stage value of %s is abbreviated to %s', (value, expected) => {
  const { compactMoney } = formatsFor({ locale: 'en-AU', currency: 'AUD', timeZone: 'UTC' });
  expect(compactMoney(value)).toBe(expected);
});

test('the preset for tomorrow is 09:00 local time across the end of daylight saving', () => {
  expect(getReminderPresets('2026-04-04T01:00:00Z', 'Australia/Sydney')).toContainEqual({
    name: 'tomorrow',
    at: '2026-04-04T23:00:00.000Z',
  });
});
