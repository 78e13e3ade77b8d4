import { officeStaff } from '@jobwren/domain/access/roles';
import type { Printable } from '@jobwren/domain/documents/paper';
import { invoiceDocument, renderInvoiceCopy } from '@jobwren/domain/invoices/document';
import { nameOf } from '@jobwren/domain/operations/context';
import { byId } from '@jobwren/domain/operations/operation';
import { collections, type Kind } from '@jobwren/domain/records/collections';
import type { Source } from '@jobwren/domain/records/source';
import { route } from '../http/route';
import type { Services } from '../services';

export function createInvoicePdfRoutes({ ledger, printer }: Services) {
  const createRoute = (kind: Kind, render: (records: Source, id: string) => Promise<Printable>) =>
    route({
      route: `GET ${collections[kind].path}/:id/pdf`,
      title: `The ${nameOf(kind).thing} as a PDF`,
      roles: officeStaff,
      input: byId,
      async handle({ actor, input, response }) {
        const document = await ledger.read(actor, records => render(records, input.id));
        const pdf = await printer.print(document.html);
        response.attachment(document.fileName).send(pdf);
      },
    });

  return [
    createRoute('invoices', invoiceDocument),
    createRoute('invoiceCopies', renderInvoiceCopy),
  ];
}
