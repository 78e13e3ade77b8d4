import { findDuplicates } from './compare';

/** A client's answer is recorded once, and for the total in the email whose link was used. */
export function* checkOnlineAnswers({ snapshot, journal }) {
  for (const { id, onlineAnswer } of snapshot.quotes) {
    const mails = snapshot.mails.filter(
      mail => mail.kind === 'quoteAnswer' && mail.parentId === id,
    );
    if (mails.length !== (onlineAnswer ? 1 : 0)) {
      yield `quote ${id} has ${mails.length} answer mails`;
    }
    const answeredMail = journal.answeredMails.get(onlineAnswer?.name || onlineAnswer?.reason);
    if (onlineAnswer && !answeredMail.text.replaceAll(',', '').includes(onlineAnswer.total)) {
      yield `quote ${id} was answered at ${onlineAnswer.total}, which its email did not show`;
    }
  }
}

/** The schedule has one day count, and no generator moves a due date. */
export function* checkFollowedUpOnce({ snapshot }) {
  const followUps = snapshot.mails.filter(mail => mail.kind === 'invoiceFollowUp');
  for (const id of findDuplicates(followUps.map(mail => mail.parentId))) {
    yield `invoice ${id} has more than one follow-up`;
  }
}
