import { settleFiles } from '../files/settleFiles';
import { settleFollowUps } from '../followUps/followUps';
import { settleBilling } from '../invoices/billing';
import { settleJobs } from '../jobs/settle';
import { settleUsage } from '../jobs/usage';
import { settleDocumentTotals } from '../lines/documentTotals';
import { settleUnassignedTaskPins } from '../location/unassignedTaskPins';
import { settleDeferredQuoteMail } from '../quotes/send';
import type { Draft } from '../records/draft';
import { settleRepeats } from '../repeats/settle';
import { settleLeadValues } from '../sales/leadValue';
import { settleVariations } from '../variations/variations';
import type { Context } from './context';

// Stored figures follow from what a draft changed, so that no operation has to remember them.

/** What the next write of the same batch may depend on. */
export async function settleWrite(ctx: Context): Promise<void> {
  await settleVariations(ctx);
  await settleDocumentTotals(ctx.records);
  await settleLeadValues(ctx.records);
  await settleJobs(ctx);
  await settleUnassignedTaskPins(ctx.records);
  await settleFiles(ctx.records);
  await settleRepeats(ctx.records);
  await settleDeferredQuoteMail(ctx);
  await settleFollowUps(ctx);
}

/** The totals of the jobs touched, once for a whole batch. */
export async function settleBatch(records: Draft): Promise<void> {
  await settleUsage(records);
  await settleBilling(records);
}
