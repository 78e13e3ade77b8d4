import { loadQuoteDocument } from '@jobwren/domain/quotes/document';
import { createLogoRoute } from '../pdf/logo';
import { createPdfRoute } from '../pdf/routes';
import type { Services } from '../services';
import { renderQuotePdf } from './pdf';

export const createQuoteRoutes = (services: Services) => [
  createPdfRoute('quotes', async (actor, id) => {
    const document = await services.ledger.read(actor, records => loadQuoteDocument(records, id));
    return renderQuotePdf(services, document);
  }),
  createLogoRoute(services),
];
