import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findDueDayCount, isSendingTime } from '@jobwren/domain/followUps/schedule';
import { isWorkingDay } from '@jobwren/domain/schedule/workingTime';
import { addDays } from '@jobwren/domain/time/zone';

const business = { timeZone: 'Australia/Sydney', workingDays: [1, 2, 3, 4, 5] };

test.each([
  ['2027-01-11T08:59:00+11:00', false],
  ['2027-01-11T09:00:00+11:00', true],
  ['2027-01-11T17:00:00+11:00', false],
  ['2027-01-10T10:00:00+11:00', false],
  ['2027-07-12T08:30:00+10:00', false],
  ['2027-07-12T16:30:00+10:00', true],
])('isSendingTime(%s) in Sydney is %s', (instant, expected) => {
  expect(isSendingTime(instant, business)).toBe(expected);
});

test('day counts that fall on one weekend give a single follow-up on Monday', () => {
  expect(findDueDayCount([1, 2, 7], '2027-01-08', '2027-01-11', business)).toBe(2);
});

test('a day count is due only on the first working day on or after it', () => {
  fc.assert(
    fc.property(
      fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
      fc.integer({ min: 0, max: 365 }),
      fc.integer({ min: 1, max: 20 }),
      (workingDays, startOffset, dayCount) => {
        const startDate = addDays('2027-01-01', startOffset);
        const days = range(30)
          .map(offset => addDays(startDate, offset))
          .filter(day => isWorkingDay(day, { workingDays }));
        const expected = days.find(day => day >= addDays(startDate, dayCount));
        expect(
          days.filter(day => findDueDayCount([dayCount], startDate, day, { workingDays })),
        ).toEqual([expected]);
      },
    ),
  );
});
