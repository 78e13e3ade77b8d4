import { isEqual } from 'es-toolkit';
import type { Kind, Row } from '@jobwren/domain/records/collections';
import type { Draft } from '@jobwren/domain/records/draft';
import { getLongShiftDeadline } from '@jobwren/domain/time/flags';

/** When a record calls for its task to run, or null where it does not. */
const trigger =
  <K extends Kind>(kind: K, dueAt: (row: Row<K>) => string | null) =>
  async (draft: Draft) =>
    (await draft.changesOf(kind)).flatMap(({ before, after }) => {
      const runAt = after && dueAt(after);
      return runAt && runAt !== (before && dueAt(before))
        ? { businessId: after.businessId, id: after.id, runAt }
        : [];
    });

/** Runs the task as soon as a record of `kind` is deleted. */
const createDeletionTrigger = (kind: Kind) => async (draft: Draft) =>
  (await draft.changesOf(kind)).flatMap(({ before, after }) =>
    before && !after
      ? { businessId: before.businessId, id: before.id, runAt: new Date().toISOString() }
      : [],
  );

/** Compares `stamps`, since an offline edit leaves `updatedAt` unchanged if a later one came first. */
const findActivatedOrEditedRepeats = async (draft: Draft) =>
  (await draft.changesOf('repeatJobs')).flatMap(({ before, after }) =>
    after?.status === 'active' &&
    (before?.status !== 'active' || !isEqual(before.stamps, after.stamps))
      ? { businessId: after.businessId, id: after.id, runAt: new Date().toISOString() }
      : [],
  );

/** One job for each edition that `draft` replaces, or whose supplier it deletes. */
async function findReplacedEditions(draft: Draft) {
  const changes = await draft.changesOf('suppliers');
  return changes.flatMap(({ before, after }) =>
    before?.editionId && before.editionId !== after?.editionId
      ? { businessId: before.businessId, id: before.editionId, runAt: new Date().toISOString() }
      : [],
  );
}

const triggers = {
  removeStoredFile: createDeletionTrigger('files'),
  deliverMail: trigger('mails', mail => (mail.status === 'queued' ? mail.createdAt : null)),
  deleteEdition: findReplacedEditions,
  sendReminder: trigger('reminders', reminder => (reminder.sentApp ? null : reminder.at)),
  flagLongShift: trigger('timeEntries', getLongShiftDeadline),
  createRepeatJobs: findActivatedOrEditedRepeats,
};

export type TaskName = keyof typeof triggers;

/** The jobs that a draft's records call for. A record has one job a task, so a new time replaces the old. */
export async function jobsFor(draft: Draft) {
  const jobs = [];
  for (const [task, dueIn] of Object.entries(triggers)) {
    for (const { runAt, ...payload } of await dueIn(draft)) {
      jobs.push({ task, payload, runAt, key: `${task} ${payload.businessId} ${payload.id}` });
    }
  }
  return jobs;
}
