import { draftInvoice } from './draft';
import { removeInvoice, updateInvoice, voidInvoice } from './invoices';
import { issueInvoice, sendInvoice } from './issue';

export const invoiceOperations = [
  draftInvoice,
  updateInvoice,
  removeInvoice,
  issueInvoice,
  sendInvoice,
  voidInvoice,
];
