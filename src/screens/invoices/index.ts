import type { Screens } from '../../hooks/navigation';
import { InvoiceScreen } from './InvoiceScreen';
import { NewInvoiceScreen } from './NewInvoiceScreen';
import { SendInvoiceScreen } from './SendInvoiceScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Invoice: { id: string };
      NewInvoice: { jobId: string };
      SendInvoice: { id: string };
    }
  }
}

export const invoiceScreens: Screens = {
  Invoice: InvoiceScreen,
  NewInvoice: NewInvoiceScreen,
  SendInvoice: SendInvoiceScreen,
};
