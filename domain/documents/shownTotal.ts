import * as field from '../core/fields';
import { refuse } from '../core/refusal';
import { exact } from '../money/decimal';
import type { Context } from '../operations/context';
import { byId } from '../operations/operation';
import { formatsFor } from '../text/format';

/** The input of an issue, send or order: it carries the total that the user saw. */
export const withShownTotal = byId.extend({ expectedTotal: field.optional(field.signedMoney) });

export const sendInput = withShownTotal.extend({
  to: field.emailOrEmpty,
  message: field.text(field.LONG_TEXT),
});

/** Nobody mails a figure unseen. */
export async function checkShownTotal(ctx: Context, total: string, shown: string | null) {
  if (shown !== null && !exact(shown).eq(total)) {
    refuse(409, 'common.totalChanged', { total: formatsFor(await ctx.business()).money(total) });
  }
}
