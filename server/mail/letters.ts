import type { Row } from '@jobwren/domain/records/collections';
import { quoteAnswerEmail } from '../acceptance/emails';
import { inviteLetter, resetLetter } from '../auth/letters';
import { invoiceFollowUpEmail, quoteFollowUpEmail } from '../followUps/emails';
import { invoiceLetter } from '../invoices/letter';
import { statusUpdateEmail } from '../jobs/statusUpdateEmail';
import { purchaseOrderEmail } from '../purchasing/orderEmail';
import { clientAlertEmail } from '../location/alertEmail';
import { quoteEmail } from '../quotes/email';
import { reminderEmail } from '../sales/reminderEmail';
import type { Letter } from './letter';

export const letters: Record<Row<'mails'>['kind'], Letter> = {
  invite: inviteLetter,
  reset: resetLetter,
  clientAlert: clientAlertEmail,
  quote: quoteEmail,
  purchaseOrder: purchaseOrderEmail,
  reminder: reminderEmail,
  invoice: invoiceLetter,
  statusUpdate: statusUpdateEmail,
  quoteAnswer: quoteAnswerEmail,
  quoteFollowUp: quoteFollowUpEmail,
  invoiceFollowUp: invoiceFollowUpEmail,
};
