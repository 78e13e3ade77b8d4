import { invoiceDocument, renderInvoiceCopy } from '@jobwren/domain/invoices/document';
import { createPrintableRoute } from '../pdf/routes';
import type { Services } from '../services';

export const createInvoicePdfRoutes = (services: Services) => [
  createPrintableRoute(services, 'invoices', invoiceDocument),
  createPrintableRoute(services, 'invoiceCopies', renderInvoiceCopy),
];
