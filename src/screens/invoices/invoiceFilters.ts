import { getDaysOverdue, isUnpaid } from '@jobwren/domain/invoices/status';
import type { Row } from '@jobwren/domain/records/collections';
import { matcher, type Where } from '@jobwren/domain/records/source';

interface InvoiceFilter {
  matches(invoice: Row<'invoices'>, today: string): boolean;
  /** Selects the same invoices on the server. Without it, the working set holds every match. */
  where?: Where<'invoices'>;
}

const createFieldFilter = (where: Where<'invoices'>) => ({ where, matches: matcher(where) });

export const filterNames = [
  'all',
  'overdue',
  'unpaid',
  'draft',
  'unsent',
  'paid',
  'credit',
  'void',
] as const;
export type FilterName = (typeof filterNames)[number];

export const invoiceFilters: Record<FilterName, InvoiceFilter> = {
  all: createFieldFilter({}),
  overdue: { matches: (invoice, today) => getDaysOverdue(invoice, today) > 0 },
  unpaid: { matches: isUnpaid },
  draft: createFieldFilter({ status: 'draft' }),
  unsent: { matches: invoice => invoice.status === 'issued' || invoice.needsResend },
  paid: createFieldFilter({ status: 'paid' }),
  credit: createFieldFilter({ type: 'credit' }),
  void: createFieldFilter({ status: 'void' }),
};
