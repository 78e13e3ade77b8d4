import { range } from 'es-toolkit';
import { queueDueFollowUps } from '@jobwren/domain/followUps/followUps';
import { SqlLedger } from '../../server/sync/sqlLedger';
import { Unreachable } from '../../src/api/api';
import { getQuoteLink, submitAnswer } from '../support/quoteLinks';
import { SERVER_COUNT } from './cluster';
import { createInputSource } from './generators/inputSource';

export const FOLLOW_UP_DAYS = 3;
const PAYMENT_DAYS = 14;

/** The writes that do not come from a phone. */
export const onlineActions = {
  /** A client answers through the link in an email. The gateway applies the step's fault. */
  async answerQuoteOnline(step) {
    const { pickOne, nextLabel } = createInputSource(step);
    const mail = pickOne(step.cluster.mailbox.received.filter(getQuoteLink));
    const answer = pickOne([
      { status: 'accepted', name: nextLabel() },
      { status: 'declined', reason: nextLabel() },
    ]);
    step.journal.answeredMails.set(answer.name ?? answer.reason, mail);
    const url = step.phone.gateway.url + new URL(getQuoteLink(mail)).pathname;
    await submitAnswer(url, answer).catch(error => Promise.reject(new Unreachable(error.message)));
  },

  /** Runs concurrent sweeps for a later day in this process, since the servers keep the real date. */
  async sweepFollowUps(step) {
    const { pickOne, nextInstant } = createInputSource(step);
    const dayCount = pickOne([FOLLOW_UP_DAYS, PAYMENT_DAYS + FOLLOW_UP_DAYS]);
    const day = nextInstant(dayCount, dayCount + 2).slice(0, 10);
    const [adminPhone] = step.phones;
    const ledger = new SqlLedger(step.cluster.db);
    await Promise.all(
      range(SERVER_COUNT).map(() =>
        ledger.write(adminPhone.account.user, ctx => queueDueFollowUps(ctx, day)),
      ),
    );
  },
};
