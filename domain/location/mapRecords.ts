import { isJobFinished } from '../jobs/statusPredicates';
import type { Kind, Row } from '../records/collections';
import type { Where } from '../records/source';
import { isOpenStage } from '../sales/records';
import { findCoordinates, type Coordinates, type OptionalCoordinates } from './coordinates';

// Which records appear on the work map, and where.

interface LocalRecords {
  get<K extends Kind>(kind: K, id: string | null | undefined): Row<K> | undefined;
  list<K extends Kind>(kind: K, where?: Where<K>): Row<K>[];
}

export interface Located<T> {
  record: T;
  coordinates: Coordinates;
}

function locateRecords<T extends OptionalCoordinates>(
  rows: T[],
  locate: (row: T) => Coordinates | null = row => findCoordinates(row),
): Located<T>[] {
  return rows.flatMap(record => {
    const coordinates = locate(record);
    return coordinates ? [{ record, coordinates }] : [];
  });
}

/** A task's own work position, or else its job's location. */
export const findTaskCoordinates = (records: LocalRecords, task: Row<'tasks'>) =>
  findCoordinates(task, records.get('jobs', task.jobId));

export const locateJobs = (records: LocalRecords) =>
  locateRecords(records.list('jobs').filter(job => !isJobFinished(job)));

/** With `omitAtSites`, leaves out each task that its job's pin already stands for. */
export function locateTasks(records: LocalRecords, { omitAtSites }: { omitAtSites: boolean }) {
  const tasks = records.list('tasks').filter(task => {
    if (!task.jobId || task.status === 'done') {
      return false;
    }
    // A field worker holds unassigned tasks without their jobs.
    const job = records.get('jobs', task.jobId);
    return !job || (!isJobFinished(job) && (!omitAtSites || !!findCoordinates(task)));
  });
  return locateRecords(tasks, task => findTaskCoordinates(records, task));
}

export const locateFiles = (records: LocalRecords) => locateRecords(records.list('files'));

export const locateWorkRecords = (records: LocalRecords) =>
  locateRecords(records.list('workRecords'));

export const locateLeads = (records: LocalRecords) =>
  locateRecords(records.list('leads').filter(lead => isOpenStage(lead.stage)));
