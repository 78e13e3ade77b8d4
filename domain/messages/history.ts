import type { Context } from '../operations/context';
import type { Row } from '../records/collections';

export type Note = Pick<Row<'history'>, 'parentType' | 'parentId' | 'kind' | 'text'> & {
  id?: string;
};

export const addHistory = (ctx: Context, note: Note) =>
  ctx.insert('history', { ...note, userId: ctx.actor.id, at: ctx.at });

/** Marks the history entries that this write has added so far as nobody's own doing. */
export async function markHistoryAutomatic({ records }: Context): Promise<void> {
  for (const { before, after } of await records.changesOf('history')) {
    if (after && !before) {
      records.derive('history', after, { isAutomatic: true });
    }
  }
}
