import { say } from '@jobwren/domain/text/say';
import type { Services } from '../services';
import { needed } from './letter';
import { recordMailResult } from './recordResult';

/** Mail queued in a backup may have been sent since. As a failure, a user reviews it and can retry. */
export async function failQueuedMail(services: Services): Promise<void> {
  const mails: { id: string; businessId: string; senderId: string }[] = await services
    .db('mails')
    .where({ status: 'queued' })
    .select('id', 'business_id as businessId', 'sender_id as senderId');
  for (const mail of mails) {
    const sender = await needed(services.ledger.recordsOf(mail), 'users', mail.senderId);
    await recordMailResult(services, sender, mail.id, say('common.mailHeldAfterRestore'));
  }
}
