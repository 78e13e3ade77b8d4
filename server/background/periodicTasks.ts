import { deleteExpiredCredentials } from '../auth/expiredCredentials';
import { removeAbandonedUploads } from '../files/storage';
import { sendFollowUps } from '../followUps/sendFollowUps';
import { deleteExpiredCsvUploads } from '../imports/csvUploads';
import { sweepRepeatJobs } from '../repeats/createRepeatJobs';
import type { Services } from '../services';
import { releaseStaleLocks } from './staleLocks';

interface PeriodicTask {
  /** A cron pattern, in UTC. One server process runs each occurrence. */
  schedule: string;
  run(services: Services): Promise<void>;
}

export const periodicTasks: Record<string, PeriodicTask> = {
  releaseStaleLocks: { schedule: '* * * * *', run: releaseStaleLocks },
  deleteExpiredCredentials: { schedule: '17 3 * * *', run: deleteExpiredCredentials },
  deleteExpiredCsvUploads: { schedule: '41 * * * *', run: deleteExpiredCsvUploads },
  sweepRepeatJobs: { schedule: '7 * * * *', run: sweepRepeatJobs },
  sendFollowUps: { schedule: '12 * * * *', run: sendFollowUps },
  removeAbandonedUploads: { schedule: '23 3 * * *', run: removeAbandonedUploads },
};
