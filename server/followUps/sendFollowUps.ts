import { queueDueFollowUps } from '@jobwren/domain/followUps/followUps';
import { isSendingTime } from '@jobwren/domain/followUps/schedule';
import { dayOf } from '@jobwren/domain/time/zone';
import { findAdmin } from '../business/findAdmin';
import type { Services } from '../services';

async function sendBusinessFollowUps({ db, ledger }: Services, businessId: string, now: string) {
  const business = await ledger.recordsOf({ businessId }).get('business', businessId);
  if (business && isSendingTime(now, business)) {
    const admin = await findAdmin(db, businessId);
    await ledger.write(admin, ctx => queueDueFollowUps(ctx, dayOf(now, business.timeZone)));
  }
}

/** Queues the due follow-ups of every business that has a schedule. The next run retries a failure. */
export async function sendFollowUps(services: Services, now = new Date().toISOString()) {
  const businessIds: string[] = await services
    .db('business')
    .whereRaw('cardinality(quote_follow_up_days || invoice_follow_up_days) > 0')
    .pluck('id');
  for (const businessId of businessIds) {
    await sendBusinessFollowUps(services, businessId, now).catch(error =>
      services.log.error({ err: error, businessId }, 'Queueing follow-ups failed'),
    );
  }
}
