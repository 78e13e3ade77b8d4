import type { Actor } from '@jobwren/domain/access/roles';
import type { Services } from '../services';
import { letters } from './letters';

/** Marks a mail and its parent record as sent, or as failed if `errorMessage` is given. */
export function recordMailResult(
  { ledger }: Services,
  sender: Actor,
  mailId: string,
  errorMessage?: string,
): Promise<void> {
  return ledger.write(sender, async ctx => {
    const stored = await ctx.related('mails', mailId);
    // A call is repeated if its commit's reply is lost. A cancelled mail can still have been sent.
    const isRecorded =
      errorMessage === undefined ? stored.status === 'sent' : stored.status !== 'queued';
    if (isRecorded) {
      return;
    }
    const mail = ctx.update(
      'mails',
      stored,
      errorMessage === undefined
        ? { status: 'sent', sentAt: ctx.at }
        : { status: 'failed', error: errorMessage.slice(0, 200) },
    );
    await letters[mail.kind].recordResult?.(ctx, mail);
  });
}
