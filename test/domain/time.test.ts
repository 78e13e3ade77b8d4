import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { minutesBetween, roundMinutes } from '@jobwren/domain/time/rounding';
import { usageOf } from '@jobwren/domain/time/usage';
import { dayOf, instantAt, wallTimeOf } from '@jobwren/domain/time/zone';

test('52, 51, 60 and 6 minutes at 15 are 60, 45, 60 and 0', () => {
  expect([52, 51, 60, 6].map(minutes => roundMinutes(minutes, 15))).toEqual([60, 45, 60, 0]);
});

test('rounding gives a nearby multiple, and leaves a multiple alone', () => {
  fc.assert(
    fc.property(fc.nat(2000), fc.integer({ min: 1, max: 60 }), (minutes, interval) => {
      const rounded = roundMinutes(minutes, interval);
      expect(rounded % interval).toBe(0);
      expect(Math.abs(rounded - minutes)).toBeLessThanOrEqual(Math.ceil(interval / 2));
      expect(roundMinutes(rounded, interval)).toBe(rounded);
    }),
  );
});

test('a Sydney night shift over the clock change is 9 hours, on the day it began', () => {
  const zone = 'Australia/Sydney';
  const start = instantAt('2026-04-04', '22:00', zone);
  expect(minutesBetween(start, instantAt('2026-04-05', '06:00', zone))).toBe(9 * 60);
  expect(dayOf(start, zone)).toBe('2026-04-04');
});

test('the day and the wall time agree with Intl', () => {
  const zones = ['Australia/Lord_Howe', 'America/St_Johns', 'Asia/Kathmandu', 'Pacific/Apia'];
  const dates = fc.date({
    min: new Date('2005-01-01'),
    max: new Date('2024-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(dates, fc.constantFrom(...zones), (date, timeZone) => {
      const instant = date.toISOString();
      const expected = date.toLocaleString('sv', { timeZone }).slice(0, 16);
      expect(`${dayOf(instant, timeZone)} ${wallTimeOf(instant, timeZone)}`).toBe(expected);
    }),
  );
});

test('a work record adds only the minutes that the clock does not cover', () => {
  const instant = minute => new Date(minute * 60_000).toISOString();
  const span = fc.tuple(fc.nat(600), fc.nat(200)).map(([from, length]) => [from, from + length]);
  fc.assert(
    fc.property(fc.array(span, { maxLength: 5 }), span, (clocked, [start, end]) => {
      const entries = clocked.map(([from, to]) => ({
        clockIn: instant(from),
        clockOut: instant(to),
        roundedMinutes: 0,
        costRate: '0',
      }));
      const record = { start: instant(start), end: instant(end), timeInterval: 1, costRate: '0' };
      const uncovered = range(start, end).filter(
        minute => !clocked.some(([from, to]) => from <= minute && minute < to),
      );
      expect(usageOf(entries, [record]).minutes).toBe(uncovered.length);
    }),
  );
});
