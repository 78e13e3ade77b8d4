import { useEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';
import type { Coordinates } from '@jobwren/domain/location/coordinates';
import { inOrder } from '@jobwren/domain/records/order';
import { suggestWorkSpan } from '@jobwren/domain/time/workDefaults';
import { workRecordWrites } from '@jobwren/domain/time/workRecords';
import { useMe } from '../../hooks/business';
import { useLatestEntry } from '../../hooks/clock';
import { useAppDispatch, useAppSelector } from '../../hooks/contexts';
import { useEntryForm } from '../../hooks/forms';
import { usePerform, useRecords } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { ui } from '../../store/ui';

/** Photos are added under the record's id before it is saved, so the id persists with the draft. */
function useDraftRecordId(draftKey: string) {
  const dispatch = useAppDispatch();
  const key = `draftId/${draftKey}`;
  const storedId = useAppSelector(state => state.ui[key]) as string | undefined;
  const [recordId] = useState(() => storedId ?? uuid());
  useEffect(() => {
    dispatch(ui.actions.remembered({ key, value: recordId }));
  }, [dispatch, key, recordId]);
  return { recordId, releaseRecordId: () => dispatch(ui.actions.forgotten(key)) };
}

/** The task last clocked on this job, else the user's first open task, else the job's first task. */
function useDefaultTaskId(jobId: string): string {
  const userId = useMe().id;
  const latestEntry = useLatestEntry({ jobId });
  const tasks = inOrder(useRecords('tasks', { jobId }));
  const ownTask = tasks.find(task => task.status !== 'done' && task.assigneeIds.includes(userId));
  return latestEntry?.taskId ?? (ownTask ?? tasks[0])?.id ?? '';
}

export function useNewWorkForm(
  jobId: string,
  taskId: string | undefined,
  position: Coordinates | null,
) {
  const [go, perform] = [useGo(), usePerform()];
  const userId = useMe().id;
  const entries = useRecords('timeEntries', { jobId, userId });
  const workRecords = useRecords('workRecords', { jobId, userId });
  const defaultTaskId = useDefaultTaskId(jobId);
  const initialTaskId = taskId ?? defaultTaskId;
  const [draftKey] = useState(`newWork/${initialTaskId}`);
  const { recordId, releaseRecordId } = useDraftRecordId(draftKey);
  const taskEntries = entries.filter(entry => entry.taskId === initialTaskId);

  const form = useEntryForm({
    draftKey,
    initial: {
      taskId: initialTaskId,
      userId,
      notes: '',
      ...suggestWorkSpan(taskEntries, workRecords, new Date().toISOString()),
    },
    async submit(values) {
      // The device's position says nothing about work that someone else did.
      const coordinates = values.userId === userId ? position : null;
      await perform(workRecordWrites.create, { ...values, ...coordinates, id: recordId });
      releaseRecordId();
      go.goBack();
    },
  });
  return { form, recordId };
}
