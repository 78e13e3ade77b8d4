import type { Row } from '../records/collections';

type Job = Row<'jobs'>;

export const isJobUnderWay = (job: Job) => job.status === 'scheduled' || job.status === 'active';
export const isJobFinished = (job: Job) => job.status === 'complete' || job.status === 'invoiced';
