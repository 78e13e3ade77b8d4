import { expect, test } from 'vitest';
import { dateRangeInput, getPresetRange } from '@jobwren/domain/time/dateRange';

test.each([
  ['thisWeek', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['lastWeek', '2027-01-04', '2026-12-28', '2027-01-03'],
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['lastQuarter', '2027-01-08', '2026-10-01', '2026-12-31'],
  ['thisYear', '2027-01-08', '2027-01-01', '2027-12-31'],
])('%s on %s is %s to %s', (preset, today, from, to) => {
  expect(getPresetRange(preset, today)).toEqual({ from, to });
});

test('a reversed range is invalid', () => {
  expect(dateRangeInput.safeParse({ from: '2027-01-02', to: '2027-01-01' }).success).toBe(false);
});
