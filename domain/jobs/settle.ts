import type { Context } from '../operations/context';
import { settleBudgetHours } from './budget';
import { settleCrews } from './crews';
import { settleJobCoordinates } from './location';
import { settleTaskNotices } from './notices';

/** Updates everything on a job that derives from one write's tasks, sites and clients. */
export async function settleJobs(ctx: Context): Promise<void> {
  await settleCrews(ctx);
  await settleBudgetHours(ctx.records);
  await settleJobCoordinates(ctx.records);
  await settleTaskNotices(ctx);
}
