import { officeStaff } from '@jobwren/domain/access/roles';
import { byId } from '@jobwren/domain/operations/operation';
import { loadQuoteDocument } from '@jobwren/domain/quotes/document';
import { route } from '../http/route';
import type { Services } from '../services';
import { renderQuotePdf } from './pdf';

export const createQuotePdfRoute = (services: Services) =>
  route({
    route: 'GET /quotes/:id/pdf',
    title: 'The quote as a PDF, followed by its attached images and PDFs',
    roles: officeStaff,
    input: byId,
    async handle({ actor, input, response }) {
      const document = await services.ledger.read(actor, records =>
        loadQuoteDocument(records, input.id),
      );
      const { fileName, pdf } = await renderQuotePdf(services, document);
      response.attachment(fileName).send(pdf);
    },
  });
