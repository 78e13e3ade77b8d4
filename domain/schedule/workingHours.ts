import { uniq } from 'es-toolkit';
import { z } from 'zod';
import * as field from '../core/fields';
import { refuseField } from '../core/refusal';
import { say } from '../text/say';

/** The business fields that scheduling depends on. */
export interface WorkingHours {
  timeZone: string;
  /** ISO weekdays: 1 is Monday and 7 is Sunday. Never empty. */
  workingDays: number[];
  /** Wall times, as HH:mm. */
  workdayStart: string;
  workdayEnd: string;
}

const wallTime = z.iso.time({ precision: -1, error: say('schedule.wallTime') });

export const workingHoursFields = {
  workingDays: z
    .array(field.whole(1, 7))
    .min(1, say('schedule.noWorkingDays'))
    .overwrite(weekdays => uniq(weekdays).sort())
    .max(7)
    .default([1, 2, 3, 4, 5]),
  workdayStart: wallTime.default('08:00'),
  workdayEnd: wallTime.default('16:00'),
};

export function checkWorkingHours({ workdayStart, workdayEnd }: WorkingHours): void {
  if (workdayEnd <= workdayStart) {
    refuseField('workdayEnd', 'schedule.workdayTooShort');
  }
}
