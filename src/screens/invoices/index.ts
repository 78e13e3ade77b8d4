import type { Screens } from '../../hooks/navigation';
import { CreditNoteScreen } from './CreditNoteScreen';
import { InvoiceFormScreen } from './InvoiceFormScreen';
import { InvoiceScreen } from './InvoiceScreen';
import { InvoicesScreen } from './InvoicesScreen';
import { NewInvoiceScreen } from './NewInvoiceScreen';
import { PaymentFormScreen } from './PaymentFormScreen';
import { SendInvoiceScreen } from './SendInvoiceScreen';
import { UnbilledScreen } from './UnbilledScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Invoices: undefined;
      Unbilled: undefined;
      Invoice: { id: string };
      NewInvoice: { jobId: string };
      InvoiceForm: { id: string };
      SendInvoice: { id: string };
      PaymentForm: { invoiceId: string; id?: string };
      CreditNote: { invoiceId: string };
    }
  }
}

export const invoiceScreens: Screens = {
  Invoices: InvoicesScreen,
  Unbilled: UnbilledScreen,
  Invoice: InvoiceScreen,
  NewInvoice: NewInvoiceScreen,
  InvoiceForm: InvoiceFormScreen,
  SendInvoice: SendInvoiceScreen,
  PaymentForm: PaymentFormScreen,
  CreditNote: CreditNoteScreen,
};
