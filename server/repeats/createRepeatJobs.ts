import { markHistoryAutomatic } from '@jobwren/domain/messages/history';
import { createDueJobs } from '@jobwren/domain/repeats/occurrences';
import type { Subject } from '../background/task';
import type { Services } from '../services';

/** Creates the due jobs of one repeat. Safe to run concurrently, since it holds the business's lock. */
export async function createRepeatJobs({ ledger }: Services, subject: Subject): Promise<void> {
  const records = ledger.recordsOf(subject);
  const repeat = await records.get('repeatJobs', subject.id);
  const creator = await records.get('users', repeat?.createdBy ?? null);
  if (creator) {
    await ledger.write(creator, async ctx => {
      await createDueJobs(ctx, subject.id);
      await markHistoryAutomatic(ctx);
    });
  }
}

/** Runs `createRepeatJobs` for every repeat that may be due. A failure is retried by the next sweep. */
export async function sweepRepeatJobs(services: Services): Promise<void> {
  // The extra day covers zones ahead of UTC. `createDueJobs` applies the business's own date.
  const candidates: Subject[] = await services
    .db('repeat_jobs')
    .where({ status: 'active' })
    .whereRaw(`next_date - lead_days <= (now() at time zone 'UTC')::date + 1`)
    .whereRaw('(end_date is null or next_date <= end_date)')
    .orderBy('next_date')
    .select('business_id as businessId', 'id');
  for (const subject of candidates) {
    await createRepeatJobs(services, subject).catch(error =>
      services.log.error({ err: error, ...subject }, 'Creating repeat jobs failed'),
    );
  }
}
