import type { Services } from '../services';

/** Longer than the SMTP and PDF timeouts together, so an older lock belongs to a dead process. */
const LOCK_TIMEOUT = '5 minutes';

/** Requeues the jobs of a killed process, which graphile-worker would keep locked for 4 hours. */
export async function releaseStaleLocks({ db }: Pick<Services, 'db'>): Promise<void> {
  await db.raw(
    `select graphile_worker.force_unlock_workers(array(
       select distinct locked_by from graphile_worker.jobs where locked_at < now() - ?::interval))`,
    [LOCK_TIMEOUT],
  );
}
