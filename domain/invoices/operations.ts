import { issueCreditNote } from './creditNotes';
import { draftInvoice } from './draft';
import {
  createWriteOff,
  removeInvoice,
  removeWriteOff,
  updateInvoice,
  voidInvoice,
} from './invoices';
import { handOverInvoice, issueInvoice, sendInvoice } from './issue';
import { markInvoicePaid, paymentWrites } from './payments';

export const invoiceOperations = [
  draftInvoice,
  updateInvoice,
  removeInvoice,
  issueInvoice,
  sendInvoice,
  handOverInvoice,
  voidInvoice,
  markInvoicePaid,
  ...Object.values(paymentWrites),
  issueCreditNote,
  createWriteOff,
  removeWriteOff,
];
