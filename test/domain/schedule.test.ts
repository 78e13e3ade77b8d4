import { keyBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { withDefaults } from '@jobwren/domain/records/collections';
import {
  getMovedSpan,
  getTaskMinutes,
  getWorkMinutes,
  splitIntoSegments,
} from '@jobwren/domain/schedule/bookings';
import { buildCalendarItems, replaceAssignee } from '@jobwren/domain/schedule/calendar';
import { planTasks, pushDependents } from '@jobwren/domain/schedule/plan';
import {
  fitIntoWorkingHours,
  getWorkday,
  isWorkingDay,
} from '@jobwren/domain/schedule/workingTime';
import { addMinutes, instantAt } from '@jobwren/domain/time/zone';

const sydneyHours = {
  timeZone: 'Australia/Sydney',
  workingDays: [1, 2, 3, 4, 5],
  workdayStart: '08:00',
  workdayEnd: '16:00',
};

// Thursday 2 April 2026 is day 2. Sydney's clocks go back on Sunday, day 5.
const getInstant = (day, time) => instantAt(`2026-04-0${day}`, time, sydneyHours.timeZone);
const buildSpan = (startDay, startTime, endDay, endTime) => ({
  start: getInstant(startDay, startTime),
  end: getInstant(endDay, endTime),
});
const buildTask = (id, fields) =>
  withDefaults('tasks', { id, name: id, createdAt: getInstant(1, '08:00'), ...fields });

describe('planning', () => {
  const planOnFriday = tasks => planTasks(tasks, sydneyHours, getInstant(3, '06:00'));

  test('an estimate continues after the weekend and its clock change', () => {
    const [planned] = planOnFriday([buildTask('a', { estHours: '12' })]);
    expect(planned).toMatchObject(buildSpan(3, '08:00', 6, '12:00'));
  });

  test('assignees share the estimate', () => {
    const [planned] = planOnFriday([buildTask('a', { estHours: '12', assigneeIds: ['x', 'y'] })]);
    expect(planned).toMatchObject(buildSpan(3, '08:00', 3, '14:00'));
  });

  test('an unbooked task follows its predecessor', () => {
    const [, planned] = planOnFriday([
      buildTask('b', { estHours: '2', dependsOn: ['c'] }),
      buildTask('c', buildSpan(3, '08:00', 3, '16:00')),
    ]);
    expect(planned).toMatchObject(buildSpan(6, '08:00', 6, '10:00'));
  });

  test('the largest estimate gives a bounded span', () => {
    const [planned] = planOnFriday([buildTask('a', { estHours: '9999999' })]);
    expect(planned.end.slice(0, 4)).toBe('2029');
  });
});

describe('moving a booking', () => {
  const moveBooking = (span, start) => getMovedSpan(buildTask('a', span), start, sydneyHours);

  test('a two-day booking skips the weekend', () => {
    expect(moveBooking(buildSpan(2, '08:00', 3, '12:00'), getInstant(3, '08:00'))).toEqual(
      buildSpan(3, '08:00', 6, '12:00'),
    );
  });

  test('overtime on the last day stays on the last day', () => {
    expect(moveBooking(buildSpan(1, '08:00', 2, '18:00'), getInstant(2, '08:00'))).toEqual(
      buildSpan(2, '08:00', 3, '18:00'),
    );
  });

  test('a night call-out keeps its eight hours over the clock change', () => {
    expect(moveBooking(buildSpan(1, '22:00', 2, '06:00'), getInstant(4, '22:00'))).toEqual(
      buildSpan(4, '22:00', 5, '05:00'),
    );
  });

  test('handing over one share keeps the other assignees', () => {
    expect(replaceAssignee(['x', 'y'], 'x', 'z')).toEqual(['z', 'y']);
  });
});

describe('the calendar', () => {
  const week = { from: '2026-04-01', to: '2026-04-07' };
  const buildBooking = (id, start, end, userId = 'x') =>
    buildTask(id, { ...buildSpan(2, start, 2, end), assigneeIds: [userId] });
  const countConflicts = (...tasks) =>
    buildCalendarItems(tasks, week, sydneyHours).map(item => item.conflicts.length);
  const morning = buildBooking('a', '08:00', '12:00');

  test('two bookings of one user at the same time conflict', () => {
    expect(countConflicts(morning, buildBooking('b', '11:00', '13:00'))).toEqual([1, 1]);
  });

  test('back-to-back bookings do not conflict', () => {
    expect(countConflicts(morning, buildBooking('b', '12:00', '13:00'))).toEqual([0, 0]);
  });

  test('bookings of different users do not conflict', () => {
    expect(countConflicts(morning, buildBooking('b', '08:00', '12:00', 'y'))).toEqual([0, 0]);
  });

  test('a booking from Friday to Monday leaves the weekend free', () => {
    const task = buildTask('a', buildSpan(3, '08:00', 6, '12:00'));
    const days = buildCalendarItems([task], week, sydneyHours).map(item => item.day);
    expect(days).toEqual(['2026-04-03', '2026-04-06']);
  });
});

describe('across clock changes', () => {
  const clockChanges = [
    ['Australia/Sydney', '2026-04-05'],
    ['Australia/Sydney', '2026-10-04'],
    ['Australia/Lord_Howe', '2026-10-04'],
    ['Europe/London', '2026-03-29'],
    ['America/Los_Angeles', '2026-11-01'],
    ['America/Santiago', '2026-09-06'],
  ];
  const scenarios = fc
    .tuple(
      fc.constantFrom(...clockChanges),
      fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
      fc.constantFrom(['08:00', '16:00'], ['06:30', '18:00'], ['00:30', '07:00']),
      fc.integer({ min: -4 * 1440, max: 1440 }),
    )
    .map(([[timeZone, day], workingDays, [workdayStart, workdayEnd], offsetMinutes]) => ({
      hours: { timeZone, workingDays, workdayStart, workdayEnd },
      now: addMinutes(instantAt(day, '12:00', timeZone), offsetMinutes),
    }));
  const durations = fc.integer({ min: 1, max: 3000 });

  test('a fitted span holds exactly its minutes', () => {
    fc.assert(
      fc.property(scenarios, durations, ({ hours, now }, minutes) => {
        expect(getWorkMinutes(fitIntoWorkingHours(now, minutes, hours), hours)).toBe(minutes);
      }),
    );
  });

  test('a fitted span lies within working hours', () => {
    fc.assert(
      fc.property(scenarios, durations, ({ hours, now }, minutes) => {
        for (const segment of splitIntoSegments(fitIntoWorkingHours(now, minutes, hours), hours)) {
          const workday = getWorkday(segment.day, hours);
          expect(isWorkingDay(segment.day, hours)).toBe(true);
          expect(segment.start >= workday.start && segment.end <= workday.end).toBe(true);
        }
      }),
    );
  });

  /** A booked job with random dependencies, in which one task is moved and the rest are pushed. */
  const pushedJobs = fc
    .tuple(
      scenarios,
      fc.array(fc.tuple(fc.integer({ min: 1, max: 20 }), fc.uniqueArray(fc.nat(5))), {
        minLength: 2,
        maxLength: 6,
      }),
      fc.integer({ min: -2000, max: 6000 }),
    )
    .map(([{ hours, now }, specs, delayMinutes]) => {
      const unbooked = specs.map(([estHours, indexes], index) =>
        buildTask(`task${index}`, {
          estHours: String(estHours),
          dependsOn: indexes.filter(other => other < index).map(other => `task${other}`),
        }),
      );
      const tasks = planTasks(unbooked, hours, now).map(({ task, ...span }) => ({
        ...task,
        ...span,
      }));
      const [task] = tasks;
      const moved = { task, ...getMovedSpan(task, addMinutes(task.start, delayMinutes), hours) };
      return { hours, tasks, moved, pushed: pushDependents(tasks, moved, hours) };
    });

  test('after a push, no task starts before a predecessor ends', () => {
    fc.assert(
      fc.property(pushedJobs, ({ tasks, moved, pushed }) => {
        const changed = [moved, ...pushed].map(({ task, ...span }) => ({ ...task, ...span }));
        const tasksById = keyBy([...tasks, ...changed], task => task.id);
        const violations = Object.values(tasksById).filter(task =>
          task.dependsOn.some(id => task.start < tasksById[id].end),
        );
        expect(violations).toEqual([]);
      }),
    );
  });

  test('a pushed task keeps its minutes of work', () => {
    fc.assert(
      fc.property(pushedJobs, ({ hours, pushed }) => {
        expect(pushed.map(span => getWorkMinutes(span, hours))).toEqual(
          pushed.map(({ task }) => getTaskMinutes(task, hours)),
        );
      }),
    );
  });

  test('a push never moves a task earlier', () => {
    fc.assert(
      fc.property(pushedJobs, ({ pushed }) => {
        expect(pushed.filter(({ task, start }) => start <= task.start)).toEqual([]);
      }),
    );
  });
});
