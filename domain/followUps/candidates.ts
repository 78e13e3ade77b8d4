import { getOfferStatus } from '../acceptance/answer';
import { isUnpaid } from '../invoices/status';
import { loadRecipient } from '../quotes/recipient';
import type { Row } from '../records/collections';
import type { Source } from '../records/source';
import { dayOf } from '../time/zone';
import { findDueDayCount } from './schedule';

/** A document whose schedule calls for a follow-up today. */
export interface Candidate extends Pick<Row<'mails'>, 'kind' | 'parentKind' | 'parentId'> {
  clientId: string | null;
  /** The address to use if the document was never emailed. */
  contactEmail: string;
  startDate: string;
  dayCount: number;
}

/** The client has the invoice's current figures, and has not paid them in full. */
export const isAwaitingPayment = (invoice: Row<'invoices'>) =>
  invoice.status === 'sent' && isUnpaid(invoice) && !invoice.needsResend;

/** The lead was lost, or its client chose another of its quotes. */
async function isLeadDecided(records: Source, leadId: string): Promise<boolean> {
  const lead = await records.get('leads', leadId);
  const quotes = await records.list('quotes', { leadId });
  return (
    lead?.stage === 'lost' ||
    quotes.some(({ status }) => status === 'accepted' || status === 'converted')
  );
}

async function isAwaitingAnswer(records: Source, quote: Row<'quotes'>, today: string) {
  if (quote.leadId && (await isLeadDecided(records, quote.leadId))) {
    return false;
  }
  return (await getOfferStatus(records, quote, quote.sentFingerprint, today)) === 'open';
}

export async function listDueQuotes(records: Source, business: Row<'business'>, today: string) {
  const candidates: Candidate[] = [];
  for (const quote of await records.list('quotes', { status: 'sent' })) {
    const startDate = quote.sentAt && dayOf(quote.sentAt, business.timeZone);
    const dayCount =
      startDate && findDueDayCount(business.quoteFollowUpDays, startDate, today, business);
    if (dayCount && (await isAwaitingAnswer(records, quote, today))) {
      candidates.push({
        kind: 'quoteFollowUp',
        parentKind: 'quotes',
        parentId: quote.id,
        clientId: quote.clientId,
        contactEmail: (await loadRecipient(records, quote)).email,
        startDate,
        dayCount,
      });
    }
  }
  return candidates;
}

export async function listDueInvoices(records: Source, business: Row<'business'>, today: string) {
  const candidates: Candidate[] = [];
  for (const invoice of await records.list('invoices', { status: 'sent' })) {
    const startDate = invoice.dueDate;
    const dayCount =
      startDate && findDueDayCount(business.invoiceFollowUpDays, startDate, today, business);
    if (dayCount && isAwaitingPayment(invoice)) {
      candidates.push({
        kind: 'invoiceFollowUp',
        parentKind: 'invoices',
        parentId: invoice.id,
        clientId: invoice.clientId,
        contactEmail: (await records.get('clients', invoice.clientId))?.email ?? '',
        startDate,
        dayCount,
      });
    }
  }
  return candidates;
}
