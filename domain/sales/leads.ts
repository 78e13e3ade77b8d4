import { officeStaff } from '../access/roles';
import { addHistory } from '../messages/history';
import type { Context } from '../operations/context';
import { recordOperations } from '../operations/recordOperations';
import type { Row } from '../records/collections';
import { say } from '../text/say';
import type { LeadStage } from './records';
import { scheduleReminders } from './reminders';
import { addLeadMembers } from './sharing';

function recordStageChange(ctx: Context, lead: Row<'leads'>, stage: LeadStage): void {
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
  recordStageChange(ctx, lead, stage);
  return ctx.update('leads', lead, { stage });
}

/** A lead inherits its account's client, unless it was linked to a client directly. */
async function resolveClientId(ctx: Context, lead: Row<'leads'>, before?: Row<'leads'>) {
  const account = await ctx.records.get('accounts', lead.accountId);
  const previousAccount = await ctx.records.get('accounts', before?.accountId ?? null);
  const isDirectLink = lead.clientId !== null && lead.clientId !== previousAccount?.clientId;
  return isDirectLink ? lead.clientId : (account?.clientId ?? null);
}

const { create, update } = recordOperations('leads', {
  roles: officeStaff,
  defaults: { ownerId: ctx => ctx.actor.id },
  async prepare(ctx, { row, before }) {
    if (before) {
      recordStageChange(ctx, before, row.stage);
    }
    await addLeadMembers(ctx, row, before);
    await scheduleReminders(ctx, row);
    return { ...row, clientId: await resolveClientId(ctx, row, before) };
  },
});

export const leadWrites = { create, update };
