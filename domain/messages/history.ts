import type { Context } from '../operations/context';
import type { Row } from '../records/collections';

export type Note = Pick<Row<'history'>, 'parentType' | 'parentId' | 'kind' | 'text'> & {
  id?: string;
};

export const addHistory = (ctx: Context, note: Note) =>
  ctx.insert('history', { ...note, userId: ctx.actor.id, at: ctx.at });
