import { sumsOf } from '@jobwren/domain/documents/paper';
import type { Row } from '@jobwren/domain/records/collections';
import { useBusiness } from '../../hooks/business';
import { useLines } from '../../hooks/documents';
import { Facts } from '../common';

export function Sums({ document }: { document: Row<'quotes' | 'invoices'> }) {
  const business = useBusiness();
  return (
    <Facts facts={sumsOf(document, useLines(document.id), document.parties?.from ?? business)} />
  );
}
