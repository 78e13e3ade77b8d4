import { describe, expect, test } from 'vitest';
import { getBudgetRatio, getUsageByUser } from '@jobwren/domain/jobs/budget';
import { isTaskDueOn } from '@jobwren/domain/jobs/dueTasks';
import { buildMapsUrl } from '@jobwren/domain/jobs/mapsUrl';
import { buildStatusUpdateText } from '@jobwren/domain/jobs/statusUpdateText';
import { withDefaults } from '@jobwren/domain/records/collections';
import { formatsFor } from '@jobwren/domain/text/format';
import { suggestWorkSpan } from '@jobwren/domain/time/workDefaults';
import { onMonday } from '../support/firm';

const TIME_ZONE = 'Australia/Sydney';
const buildTask = values => withDefaults('tasks', { jobId: 'job', ...values });

test.each([
  ['an undated task', {}, '2026-11-02', true],
  ['a task booked just after local midnight', { start: onMonday('00:30') }, '2026-11-01', false],
  ['an overdue task', { start: onMonday('08:00') }, '2026-11-05', true],
  ['a task finished on its day', { start: onMonday('08:00'), status: 'done' }, '2026-11-02', true],
  ['a task finished earlier', { start: onMonday('08:00'), status: 'done' }, '2026-11-03', false],
  ['a past event', { start: onMonday('08:00'), jobId: null }, '2026-11-03', false],
])('isTaskDueOn: %s', (_name, values, day, expected) => {
  expect(isTaskDueOn(buildTask(values), day, TIME_ZONE)).toBe(expected);
});

describe('suggestWorkSpan', () => {
  const now = onMonday('12:00');
  const runningEntry = { clockIn: onMonday('08:00'), clockOut: null, timeInterval: 15 };

  test('covers the running entry', () => {
    expect(suggestWorkSpan([runningEntry], [], now)).toEqual({
      start: onMonday('08:00'),
      end: now,
    });
  });

  test('starts where the previous work record ended', () => {
    const previous = { start: onMonday('08:00'), end: onMonday('10:15') };
    expect(suggestWorkSpan([runningEntry], [previous], now).start).toBe(onMonday('10:15'));
  });

  test('ends at the clock-out of a closed entry', () => {
    const closedEntry = { ...runningEntry, clockOut: onMonday('09:30') };
    expect(suggestWorkSpan([closedEntry], [], now).end).toBe(onMonday('09:30'));
  });

  test('is one interval long on a clock that has just started', () => {
    expect(suggestWorkSpan([runningEntry], [], onMonday('08:01')).end).toBe(onMonday('08:15'));
  });

  test('is the time before a break once the time after it is recorded', () => {
    const entries = [
      { ...runningEntry, clockOut: onMonday('10:00') },
      { ...runningEntry, clockIn: onMonday('10:30') },
    ];
    expect(suggestWorkSpan(entries, [{ start: onMonday('10:30'), end: now }], now)).toEqual({
      start: onMonday('08:00'),
      end: onMonday('10:00'),
    });
  });

  test('is the last hour without an entry', () => {
    expect(suggestWorkSpan([], [], now)).toEqual({ start: onMonday('11:00'), end: now });
  });
});

describe('getUsageByUser', () => {
  test('clocked 08:00 to 16:00 with a work record 09:00 to 12:00 is 8 hours', () => {
    const terms = { userId: 'wes', costRate: '40', timeInterval: 15 };
    const timeEntries = [
      { ...terms, clockIn: onMonday('08:00'), clockOut: onMonday('16:00'), roundedMinutes: 480 },
    ];
    const workRecords = [{ ...terms, start: onMonday('09:00'), end: onMonday('12:00') }];
    expect(getUsageByUser({ tasks: [], timeEntries, workRecords })).toMatchObject([
      { minutes: 480, cost: '320.00' },
    ]);
  });

  test('splits an estimate among the assignees', () => {
    const tasks = [
      buildTask({ estHours: '5', assigneeIds: ['wes', 'jo'] }),
      buildTask({ estHours: '2', assigneeIds: ['wes'] }),
    ];
    expect(getUsageByUser({ tasks, timeEntries: [], workRecords: [] })).toMatchObject([
      { userId: 'wes', budgetHours: '4.5' },
      { userId: 'jo', budgetHours: '2.5' },
    ]);
  });
});

test('a budget of 0 gives a finite budget ratio', () => {
  expect(getBudgetRatio(withDefaults('jobs', { hoursUsed: '3', costUsed: '50.00' }))).toBe(0);
});

test.each([
  ['android', { lat: -33.9, lng: 151.2 }, 'geo:0,0?q=-33.9,151.2'],
  [
    'ios',
    { lat: -33.9, lng: 151.2 },
    'https://maps.apple.com/?ll=-33.9,151.2&q=%233%20A%26B%20Road',
  ],
  ['android', null, 'geo:0,0?q=%233%20A%26B%20Road'],
])('buildMapsUrl on %s with coordinates %j', (platform, coordinates, expected) => {
  expect(buildMapsUrl(platform, coordinates, '#3 A&B Road')).toBe(expected);
});

describe('buildStatusUpdateText', () => {
  const source = {
    job: { title: 'Rewire kitchen' },
    tasks: [
      buildTask({ name: 'Rough-in', status: 'done', start: onMonday('08:00') }),
      buildTask({ name: 'Fit off', start: onMonday('14:00') }),
    ],
    formats: formatsFor({ locale: 'en-AU', currency: 'AUD', timeZone: TIME_ZONE }),
    now: onMonday('12:00'),
  };

  test('booked names the next visit', () => {
    expect(buildStatusUpdateText('booked', source)).toMatch(/next visit is on Mon.*2:00/);
  });

  test('progress lists finished and open tasks', () => {
    expect(buildStatusUpdateText('progress', source)).toContain(
      'Done: Rough-in.\nStill to do: Fit off.',
    );
  });
});
