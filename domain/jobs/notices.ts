import { compact, difference } from 'es-toolkit';
import { addNotice } from '../messages/notices';
import { derivedId, type Context } from '../operations/context';
import type { Row } from '../records/collections';
import { formatsFor } from '../text/format';
import { say } from '../text/say';
import { isJobFinished } from './statusPredicates';

type Task = Row<'tasks'>;

/** One notice per task and user, so repeated rescheduling replaces it instead of filling the inbox. */
const getNoticeId = (taskId: string, userId: string) => derivedId(taskId, userId, 'notice');

function getNoticeKind(userId: string, before: Task | undefined, after: Task, job?: Row<'jobs'>) {
  if (!before?.assigneeIds.includes(userId)) {
    return 'assigned';
  }
  if (before.start === after.start) {
    return null;
  }
  return !after.start && job && isJobFinished(job) ? 'cancelled' : 'rescheduled';
}

async function notifyAssignees(ctx: Context, before: Task | undefined, after: Task): Promise<void> {
  for (const userId of difference(after.assigneeIds, [ctx.actor.id])) {
    const job = await ctx.records.get('jobs', after.jobId);
    const kind = getNoticeKind(userId, before, after, job);
    if (kind) {
      const { span } = formatsFor(await ctx.business());
      const { start, end } = kind === 'cancelled' && before ? before : after;
      addNotice(ctx, {
        id: getNoticeId(after.id, userId),
        userId,
        parentKind: 'tasks',
        parentId: after.id,
        title: say(`jobs.notices.${kind}`, { name: after.name }),
        body: compact([job?.title, start ? span(start, end) : say('jobs.notices.noDate')]).join(
          ' · ',
        ),
      });
    }
  }
}

async function removeStaleNotices(ctx: Context, before: Task, after?: Task): Promise<void> {
  for (const userId of difference(before.assigneeIds, after?.assigneeIds ?? [])) {
    const notice = await ctx.records.get('notices', getNoticeId(before.id, userId));
    if (notice) {
      ctx.records.remove('notices', notice.id);
    }
  }
}

/** Notifies users whom a write assigned or rescheduled. A quote's tasks notify on conversion. */
export async function settleTaskNotices(ctx: Context): Promise<void> {
  // Notices belong to other users, whose records a phone does not hold.
  if (!ctx.server) {
    return;
  }
  for (const { before, after } of await ctx.records.changesOf('tasks')) {
    if (before) {
      await removeStaleNotices(ctx, before, after);
    }
    if (after && !after.quoteId && after.status !== 'done') {
      await notifyAssignees(ctx, before, after);
    }
  }
}
