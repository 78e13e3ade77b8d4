import { officeStaff } from '../access/roles';
import { addHistory } from '../messages/history';
import type { Context } from '../operations/context';
import { recordOperations } from '../operations/recordOperations';
import type { Row } from '../records/collections';
import { say } from '../text/say';
import type { LeadStage } from './records';

function noteStage(ctx: Context, lead: Row<'leads'>, stage: LeadStage): void {
  if (stage !== lead.stage) {
    const text = say('sales.stageChanged', {
      from: say(`sales.stages.${lead.stage}`),
      to: say(`sales.stages.${stage}`),
    });
    addHistory(ctx, { parentType: 'lead', parentId: lead.id, kind: 'stage', text });
  }
}

/** Moves a lead on because of something that happened to its quote. */
export function moveLead(ctx: Context, lead: Row<'leads'>, stage: LeadStage): Row<'leads'> {
  noteStage(ctx, lead, stage);
  return ctx.update('leads', lead, { stage });
}

export const leadWrites = recordOperations('leads', {
  roles: officeStaff,
  defaults: { ownerId: ctx => ctx.actor.id },
  prepare(ctx, { row, before }) {
    if (before) {
      noteStage(ctx, before, row.stage);
    }
    return row;
  },
});
