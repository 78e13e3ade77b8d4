import type { Services } from '../services';

/** Longer than the SMTP and PDF timeouts together, so the job of an older lock is not running. */
const LOCK_TIMEOUT = '5 minutes';

/**
 * Requeues the jobs that a kill or an outage left locked, which graphile-worker would do after
 * 4 hours. It can only unlock all jobs of a process, so a process with a running job is skipped.
 */
export async function releaseStaleLocks({ db }: Pick<Services, 'db'>): Promise<void> {
  await db.raw(
    `select graphile_worker.force_unlock_workers(array(
       select locked_by from graphile_worker.jobs
       where locked_at is not null and task_identifier <> 'releaseStaleLocks'
       group by locked_by having max(locked_at) < now() - ?::interval))`,
    [LOCK_TIMEOUT],
  );
}
