import { retry } from 'es-toolkit';
import { Refusal } from '@jobwren/domain/core/refusal';
import type { BackgroundTask } from '../background/task';
import { isOutage } from '../db/connect';
import { describeFailure } from './describeFailure';
import { needed } from './letter';
import { letters } from './letters';
import { recordMailResult } from './recordResult';

const isFinal = (error: Error & { responseCode?: number }) =>
  error instanceof Refusal || (error.responseCode ?? 0) >= 500;

/** Sends one queued mail, and records the result on the mail and on what it is about. */
export const deliverMail: BackgroundTask = async (services, subject, attempt) => {
  const records = services.ledger.recordsOf(subject);
  const mail = await records.get('mails', subject.id);
  if (mail?.status !== 'queued') {
    return;
  }
  const letter = letters[mail.kind];
  const business = await needed(records, 'business', mail.businessId);
  const sender = await needed(records, 'users', mail.senderId);

  let failure: Error | undefined;
  try {
    const content = await letter.write({ mail, business, records, services });
    // Printing a PDF takes seconds, in which the mail may be cancelled (a voided invoice).
    const latest = await services.ledger.recordsOf(subject).get('mails', mail.id);
    if (latest?.status !== 'queued') {
      return;
    }
    await services.postbox.send(mail, business, content);
  } catch (error) {
    failure = error as Error;
    if (!isFinal(failure) && attempt < (letter.attempts ?? 2)) {
      throw error;
    }
    services.log.warn({ err: error, kind: mail.kind }, 'A mail could not be sent');
  }

  const recordResult = () =>
    recordMailResult(services, sender, mail.id, failure && describeFailure(failure));
  // Retried here: if this job failed after the SMTP server accepted the mail, it would be sent again.
  await retry(recordResult, { retries: 120, delay: 1000, shouldRetry: isOutage });
};
