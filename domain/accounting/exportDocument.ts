import type { Parties } from '../documents/parties';
import { balanceOf } from '../invoices/status';
import { allocateTax, type TaxedAmount, type TaxedLine } from '../money/totals';
import type { Row } from '../records/collections';
import { say } from '../text/say';

type LineText = Pick<Row<'lineItems'>, 'description' | 'qty' | 'unit' | 'sell'>;

export type SourceLine = LineText & TaxedLine;
export type ExportLine = LineText & TaxedAmount;

/** A quote, invoice or credit note, in the form that every layout is written from. */
export interface ExportDocument {
  id: string;
  type: string;
  number: string;
  status: string;
  date: string;
  /** An invoice's due date, or a quote's expiry date. */
  dueDate: string | null;
  client: Pick<Parties['to'], 'name' | 'email' | 'address'>;
  currency: string;
  job: string;
  reference: string;
  subtotal: string;
  tax: string;
  total: string;
  amountPaid: string | null;
  balance: string | null;
  lines: ExportLine[];
}

/** The fields that depend on records other than the document. */
type DocumentContext = Pick<ExportDocument, 'date' | 'client' | 'currency' | 'job'>;

function getInvoiceFields(invoice: Row<'invoices'>) {
  return {
    type: say(invoice.type === 'credit' ? 'invoices.types.credit' : 'invoices.types.standard'),
    dueDate: invoice.dueDate,
    reference: invoice.reference,
    amountPaid: invoice.amountPaid,
    balance: balanceOf(invoice),
  };
}

function getQuoteFields(quote: Row<'quotes'>) {
  return {
    type: say('invoices.export.quote'),
    dueDate: quote.expiryDate,
    reference: quote.title,
    amountPaid: null,
    balance: null,
  };
}

export function buildExportDocument(
  row: Row<'invoices' | 'quotes'>,
  lines: SourceLine[],
  context: DocumentContext,
): ExportDocument {
  const { id, status, subtotal, tax, total } = row;
  return {
    ...('dueDate' in row ? getInvoiceFields(row) : getQuoteFields(row)),
    ...context,
    id,
    number: row.number ?? '',
    status,
    subtotal,
    tax,
    total,
    lines: allocateTax(lines, row.taxRate),
  };
}
