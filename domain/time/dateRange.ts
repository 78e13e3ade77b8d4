import { range } from 'es-toolkit';
import moment from 'moment-timezone';
import { z } from 'zod';
import * as field from '../core/fields';
import { say } from '../text/say';
import { addDays, countDaysBetween } from './zone';

/** Plain dates (YYYY-MM-DD) in the business's time zone. Both ends are inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

export const dateRangeInput = z
  .strictObject({ from: field.date, to: field.date })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: say('common.field.endBeforeStart'),
  });

const DATE_FORMAT = 'YYYY-MM-DD';

const presetPeriods = {
  thisWeek: { unit: 'week', offset: 0 },
  lastWeek: { unit: 'week', offset: -1 },
  thisMonth: { unit: 'month', offset: 0 },
  lastMonth: { unit: 'month', offset: -1 },
  thisQuarter: { unit: 'quarter', offset: 0 },
  lastQuarter: { unit: 'quarter', offset: -1 },
  thisYear: { unit: 'year', offset: 0 },
  lastYear: { unit: 'year', offset: -1 },
} as const;

export type DateRangePreset = keyof typeof presetPeriods;
export const dateRangePresets = Object.keys(presetPeriods) as DateRangePreset[];

/** Returns the calendar period that `preset` names, relative to `today`. Weeks start on Monday. */
export function getPresetRange(preset: DateRangePreset, today: string): DateRange {
  const { unit, offset } = presetPeriods[preset];
  const period = unit === 'week' ? 'isoWeek' : unit;
  const date = moment.utc(today).add(offset, unit);
  return {
    from: date.clone().startOf(period).format(DATE_FORMAT),
    to: date.clone().endOf(period).format(DATE_FORMAT),
  };
}

/** Returns the Monday-to-Sunday week that contains `day`. */
export const getWeekRange = (day: string) => getPresetRange('thisWeek', day);

export const listDays = ({ from, to }: DateRange) =>
  range(countDaysBetween(from, to) + 1).map(offset => addDays(from, offset));
