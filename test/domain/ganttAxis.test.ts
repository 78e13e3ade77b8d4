import { expect, test } from 'vitest';
import { withDefaults } from '@jobwren/domain/records/collections';
import { instantAt } from '@jobwren/domain/time/zone';
import { buildTimeAxis, getAxisX, getDraggedSpan } from '../../src/screens/schedule/gantt/timeAxis';

const hours = withDefaults('business', { timeZone: 'Australia/Sydney' });

// Sydney's clocks go back on the Sunday between these two days.
const getFridayInstant = time => instantAt('2026-04-03', time, hours.timeZone);
const getMondayInstant = time => instantAt('2026-04-06', time, hours.timeZone);

const span = { start: getFridayInstant('10:00'), end: getFridayInstant('14:00') };
const planned = { task: withDefaults('tasks', span), ...span };
const buildAxis = zoom => buildTimeAxis([planned], { zoom, hours, firstDay: '2026-04-01' });

test('the end of Friday and the start of Monday share one x', () => {
  const axis = buildAxis('days');
  expect(getAxisX(axis, getFridayInstant('16:00'))).toBe(getAxisX(axis, getMondayInstant('08:00')));
});

test('a drag by one column keeps the wall time over a clock change', () => {
  const axis = buildAxis('days');
  expect(getDraggedSpan(axis, planned, axis.dayWidth)).toEqual({
    start: getMondayInstant('10:00'),
    end: getMondayInstant('14:00'),
  });
});

test('a drag by hours continues on the next working day', () => {
  const axis = buildAxis('hours');
  expect(getDraggedSpan(axis, planned, axis.dayWidth / 2)).toEqual({
    start: getFridayInstant('14:00'),
    end: getMondayInstant('10:00'),
  });
});

test('a drag of less than half a column changes nothing', () => {
  const axis = buildAxis('days');
  expect(getDraggedSpan(axis, planned, axis.dayWidth / 3)).toBeNull();
});
