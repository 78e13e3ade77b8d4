import { z } from 'zod';
import { everyone, type Actor } from '../access/roles';
import * as field from '../core/fields';
import { refuse } from '../core/refusal';
import { checkMayWorkOn } from '../jobs/crews';
import { operation } from '../operations/operation';
import { recordOperations } from '../operations/recordOperations';
import type { Row } from '../records/collections';
import { say } from '../text/say';
import { addHistory } from './history';
import { history } from './records';
import { timelineKinds, timelineTypes } from './timeline';

/** The history kinds that users write. Operations write all other kinds. */
const noteKind = z.enum(['note', 'call']);
export type NoteKind = z.output<typeof noteKind>;

export const addNote = operation({
  route: 'POST /history',
  title: say('sales.addNote'),
  kind: 'history',
  roles: everyone,
  creates: true,
  input: z.strictObject({
    ...history.fixed,
    id: field.id.optional(),
    parentType: z.enum(timelineTypes),
    kind: noteKind.default('note'),
  }),
  async run(ctx, note) {
    if (note.parentType === 'job') {
      await checkMayWorkOn(ctx, note.parentId, 'parentId');
    } else {
      await ctx.find(timelineKinds[note.parentType], note.parentId, 'parentId');
    }
    const isJobNote = note.parentType === 'job' && note.kind === 'note';
    if (ctx.actor.role === 'field' && !isJobNote) {
      refuse(403, 'common.forbidden');
    }
    return addHistory(ctx, { ...note, id: await ctx.unusedId('history', note.id) }).id;
  },
});

export const canDeleteNote = (actor: Actor, entry: Row<'history'>) =>
  noteKind.safeParse(entry.kind).success && (entry.userId === actor.id || actor.role === 'admin');

export const { remove: deleteNote } = recordOperations('history', {
  roles: everyone,
  removing(ctx, entry) {
    // Entries on a user or the business are an audit trail, whatever their kind.
    if (!(entry.parentType in timelineKinds) || !canDeleteNote(ctx.actor, entry)) {
      refuse(403, 'sales.noteNotDeletable');
    }
  },
});
