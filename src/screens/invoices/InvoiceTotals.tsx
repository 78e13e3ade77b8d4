import { getBalanceRows } from '@jobwren/domain/invoices/document';
import { hasPaymentOrCredit } from '@jobwren/domain/invoices/status';
import type { Row } from '@jobwren/domain/records/collections';
import { Facts, Surface } from '../../components/common';
import { Sums } from '../../components/documents/Sums';
import { useFormats } from '../../hooks/business';

export function InvoiceTotals({ invoice }: { invoice: Row<'invoices'> }) {
  const formats = useFormats();
  return (
    <Surface>
      <Sums document={invoice} />
      {hasPaymentOrCredit(invoice) && <Facts facts={getBalanceRows(invoice, formats)} />}
    </Surface>
  );
}
