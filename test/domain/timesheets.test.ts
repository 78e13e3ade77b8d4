import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { roundMinutes } from '@jobwren/domain/time/rounding';
import { addMinutes } from '@jobwren/domain/time/zone';
import { buildTimesheetDays } from '@jobwren/domain/timesheets/days';
import { convertToClockTimes } from '@jobwren/domain/timesheets/shiftTimes';

const ZONE = 'Australia/Sydney';

const buildEntry = ([startMinute, endMinute]) => ({
  userId: 'user',
  day: '2026-11-02',
  timeInterval: 15,
  clockIn: addMinutes('2026-11-02T00:00:00.000Z', startMinute),
  clockOut: addMinutes('2026-11-02T00:00:00.000Z', endMinute),
});

test('switching jobs at any times never changes the day’s total', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(900), { minLength: 2 }), minutes => {
      const switches = minutes.toSorted((a, b) => a - b);
      const entries = switches.slice(1).map((end, index) => buildEntry([switches[index], end]));
      const expected = roundMinutes(switches.at(-1) - switches[0], 15);
      expect(buildTimesheetDays(entries)[0].roundedMinutes).toBe(expected);
    }),
  );
});

test('a minute that several entries cover counts once', () => {
  const spans = fc
    .tuple(fc.nat(600), fc.nat(200))
    .map(([start, length]) => [start, start + length]);
  fc.assert(
    fc.property(fc.array(spans, { minLength: 1 }), clocked => {
      const expected = new Set(clocked.flatMap(([start, end]) => range(start, end))).size;
      expect(buildTimesheetDays(clocked.map(buildEntry))[0].rawMinutes).toBe(expected);
    }),
  );
});

// Ends at the second 02:30 of 5 April, after Sydney's clocks have gone back.
const nightShift = { clockIn: '2026-04-04T11:00:00.000Z', clockOut: '2026-04-04T16:30:00.000Z' };

test('a finish before the start falls on the next day', () => {
  const shift = { day: '2026-04-04', start: '22:00', finish: '06:00' };
  expect(convertToClockTimes(shift, ZONE, nightShift).clockOut).toBe('2026-04-04T20:00:00.000Z');
});

test('editing the start keeps a finish that lies in a repeated hour', () => {
  const shift = { day: '2026-04-04', start: '21:00', finish: '02:30' };
  expect(convertToClockTimes(shift, ZONE, nightShift).clockOut).toBe(nightShift.clockOut);
});
