import { everyone } from '../access/roles';
import { refuse, refuseField } from '../core/refusal';
import { checkMayWorkOnTask } from '../jobs/crews';
import type { Context } from '../operations/context';
import { recordOperations } from '../operations/recordOperations';
import type { Row } from '../records/collections';
import { roundMinutes } from './rounding';
import { checkedMinutes, checkOwnTime, termsFor } from './terms';

const MOST_DAYS = 7;

function checkMayChange(ctx: Context, record: Row<'workRecords'>): void {
  if (ctx.actor.role === 'field') {
    checkOwnTime(ctx, record.userId);
  }
  if (record.invoiceId) {
    refuse(409, 'jobs.workBilled');
  }
}

async function begin(ctx: Context, record: Row<'workRecords'>): Promise<Row<'workRecords'>> {
  const task = await ctx.related('tasks', record.taskId, 'taskId');
  const jobId = task.jobId ?? refuseField('taskId', 'jobs.taskNeedsJob');
  const flag = await checkMayWorkOnTask(ctx, task);
  return { ...record, jobId, flag, ...(await termsFor(ctx, record.userId)) };
}

export const workRecordWrites = recordOperations('workRecords', {
  roles: everyone,
  defaults: { userId: ctx => ctx.actor.id },
  async prepare(ctx, { row, before }) {
    checkMayChange(ctx, row);
    const minutes = checkedMinutes(row.start, row.end, 'end');
    if (minutes > MOST_DAYS * 24 * 60) {
      refuseField('end', 'jobs.spanTooLong', { days: MOST_DAYS });
    }
    const record = before ? row : await begin(ctx, row);
    return { ...record, roundedMinutes: roundMinutes(minutes, record.timeInterval) };
  },
  removing: checkMayChange,
});
