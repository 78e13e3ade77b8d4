import { refuse, refuseField } from '../core/refusal';
import type { Context } from '../operations/context';
import { minutesBetween } from './rounding';

/** The rates and the rounding in force now, which new work keeps for good. */
export async function termsFor(ctx: Context, userId: string) {
  const { costRate, chargeRate } = await ctx.related('users', userId, 'userId');
  return { costRate, chargeRate, timeInterval: (await ctx.business()).timeInterval };
}

/** Only an admin writes another person's time. */
export function checkOwnTime(ctx: Context, userId: string): void {
  if (ctx.actor.role !== 'admin' && userId !== ctx.actor.id) {
    refuse(403, 'common.forbidden');
  }
}

export function checkedMinutes(start: string, end: string, endField: string): number {
  return end < start
    ? refuseField(endField, 'common.field.endBeforeStart')
    : minutesBetween(start, end);
}
