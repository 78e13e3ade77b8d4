import { pickBy } from 'es-toolkit';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import type { Row } from '@jobwren/domain/records/collections';
import { getWorkday } from '@jobwren/domain/schedule/workingTime';
import { entryWrites } from '@jobwren/domain/time/entries';
import { convertToClockTimes, convertToShiftTimes } from '@jobwren/domain/timesheets/shiftTimes';
import { useBusiness } from '../../hooks/business';
import { useEntryForm } from '../../hooks/forms';
import { usePerform } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';

export interface TimeEntryFormProps {
  userId: string;
  day: string;
  entry?: Row<'timeEntries'>;
}

/** The form for a new or existing entry, and the clock times that its values stand for. */
export function useTimeEntryForm({ userId, day, entry }: TimeEntryFormProps) {
  const navigation = useGo();
  const perform = usePerform();
  const business = useBusiness();
  const workday = getWorkday(day, business);
  // Edits are compared with the entry as it was opened, so a clock-out that syncs meanwhile is kept.
  const [original] = useState(
    entry ?? {
      clockIn: workday.start,
      clockOut: workday.end,
      jobId: null,
      taskId: null,
      version: undefined,
    },
  );
  const form = useEntryForm({
    initial: {
      ...convertToShiftTimes(original, business.timeZone),
      jobId: original.jobId,
      taskId: original.taskId,
    },
    draftKey: `timeEntries/${entry?.id ?? `${userId}/${day}`}`,
    async submit({ jobId, taskId, ...shift }) {
      const values = { jobId, taskId, ...convertToClockTimes(shift, business.timeZone, original) };
      if (entry) {
        const edits = pickBy(values, (value, name) => value !== original[name]);
        await perform(entryWrites.update, { ...edits, id: entry.id }, original.version);
      } else {
        await perform(entryWrites.create, { ...values, userId, id: uuid() });
      }
      navigation.goBack();
    },
  });
  const shift = {
    day: form.watch('day'),
    start: form.watch('start'),
    finish: form.watch('finish'),
  };
  return { form, times: convertToClockTimes(shift, business.timeZone, original) };
}
