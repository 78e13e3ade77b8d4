import { pick } from 'es-toolkit';
import { refuse } from '../core/refusal';
import { partiesOf } from '../documents/parties';
import { nameOf } from '../operations/context';
import { inOrder } from '../records/order';
import type { Source } from '../records/source';
import { printedInvoiceFields, printedLineFields, type InvoiceContent } from './records';

/** Reads what the PDF of invoice `id` shows. It includes no cost and no margin. */
export async function loadInvoiceContent(records: Source, id: string): Promise<InvoiceContent> {
  const invoice = await records.get('invoices', id);
  const business = invoice && (await records.get('business', invoice.businessId));
  const client = invoice && (await records.get('clients', invoice.clientId));
  const job = invoice && (await records.get('jobs', invoice.jobId));
  if (!business || !client || !job) {
    refuse(404, 'common.notFound', nameOf('invoices'));
  }
  const lines = inOrder(await records.list('lineItems', { parentId: id }));
  const lineFieldNames = printedLineFields.keyof().options;
  return {
    ...pick(invoice, printedInvoiceFields.keyof().options),
    parties: invoice.parties ?? partiesOf(business, client),
    jobNumber: job.number,
    jobTitle: job.title,
    siteAddress: (await records.get('sites', job.siteId))?.address ?? '',
    creditedNumber: (await records.get('invoices', invoice.creditedInvoiceId))?.number ?? null,
    lines: lines.map(line => pick(line, lineFieldNames)),
  };
}
