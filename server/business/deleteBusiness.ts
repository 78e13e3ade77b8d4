import { resolve } from 'node:path';
import { removeDirectory } from '../files/storage';
import type { Services } from '../services';
import { NEWS_CHANNEL } from '../sync/news';

/** Permanently deletes a business's rows, pending background jobs and files. */
export async function deleteBusiness({ db, settings }: Services, businessId: string) {
  await db.transaction(async trx => {
    // Every other table cascades from sync_heads. price_items has no foreign key, to keep COPY fast.
    for (const table of ['sync_heads', 'price_items']) {
      await trx(table).where('business_id', businessId).delete();
    }
    await trx.raw(
      'select graphile_worker.remove_job(key) from graphile_worker.jobs where key like ?',
      [`% ${businessId} %`],
    );
    // Ends pending long polls, so that the business's phones sign out at once.
    await trx.raw('select pg_notify(?, ?)', [NEWS_CHANNEL, businessId]);
  });
  await removeDirectory(resolve(settings.FILES_DIR, businessId));
}
