import { everyone } from '../access/roles';
import * as field from '../core/fields';
import type { Context } from '../operations/context';
import { byId, operation } from '../operations/operation';
import type { NewRow } from '../records/collections';
import { say } from '../text/say';

/** Inserts an unread notice in the inbox of `notice.userId`. Tapping it opens its parent record. */
export const addNotice = (ctx: Context, notice: NewRow<'notices'>) => ctx.insert('notices', notice);

export const markNoticeRead = operation({
  route: 'POST /notices/:id/read',
  title: say('sales.markNoticeRead'),
  kind: 'notices',
  roles: everyone,
  // "Mark all read" names the newest notice shown, so one that arrives meanwhile stays unread.
  input: byId.extend({ includeEarlier: field.flag() }),
  async run(ctx, { id, includeEarlier }) {
    const { createdAt } = await ctx.find('notices', id);
    const unreadNotices = await ctx.records.list('notices', { readAt: null, userId: ctx.actor.id });
    for (const notice of unreadNotices) {
      if (notice.id === id || (includeEarlier && notice.createdAt <= createdAt)) {
        ctx.update('notices', notice, { readAt: ctx.at });
      }
    }
    return id;
  },
});
