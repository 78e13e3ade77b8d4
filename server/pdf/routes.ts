import { officeStaff, type Actor } from '@jobwren/domain/access/roles';
import type { Printable } from '@jobwren/domain/documents/paper';
import { nameOf } from '@jobwren/domain/operations/context';
import { byId } from '@jobwren/domain/operations/operation';
import { collections, type Kind } from '@jobwren/domain/records/collections';
import type { Source } from '@jobwren/domain/records/source';
import { route } from '../http/route';
import type { Services } from '../services';

/** Creates `GET <collection path>/:id/pdf`. */
export const createPdfRoute = (
  kind: Kind,
  renderPdf: (actor: Actor, id: string) => Promise<{ fileName: string; pdf: Buffer }>,
) =>
  route({
    route: `GET ${collections[kind].path}/:id/pdf`,
    title: `The ${nameOf(kind).thing} as a PDF`,
    roles: officeStaff,
    input: byId,
    async handle({ actor, input, response }) {
      const { fileName, pdf } = await renderPdf(actor, input.id);
      response.attachment(fileName).send(pdf);
    },
  });

/** The PDF route of a document that has no attachments. */
export const createPrintableRoute = (
  { ledger, printer }: Services,
  kind: Kind,
  renderDocument: (records: Source, id: string) => Promise<Printable>,
) =>
  createPdfRoute(kind, async (actor, id) => {
    const { fileName, html } = await ledger.read(actor, records => renderDocument(records, id));
    return { fileName, pdf: await printer.print(html) };
  });
