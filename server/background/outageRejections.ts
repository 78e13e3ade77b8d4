import type { Logger } from 'pino';
import { isOutage } from '../db/connect';

/**
 * graphile-worker does not await the query that releases a job, so a database outage at that moment
 * is an unhandled rejection, which would end the process. `releaseStaleLocks` requeues the job.
 */
export function handleOutageRejections(log: Logger): void {
  process.on('unhandledRejection', error => {
    if (!(error instanceof Error && isOutage(error))) {
      throw error;
    }
    log.warn({ err: error }, 'A background query failed during a database outage');
  });
}
