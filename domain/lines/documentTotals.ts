import { union } from 'es-toolkit';
import { totalsOf } from '../money/totals';
import type { Draft } from '../records/draft';

const documents = [
  ['quote', 'quotes'],
  ['invoice', 'invoices'],
] as const;

export async function settleDocumentTotals(records: Draft): Promise<void> {
  for (const [parentType, kind] of documents) {
    const parentIds = union(
      await records.touched(kind, document => document.id),
      await records.touched('lineItems', line =>
        line.parentType === parentType ? line.parentId : null,
      ),
    );
    for (const parentId of parentIds) {
      const document = await records.get(kind, parentId);
      if (document) {
        const lines = await records.list('lineItems', { parentId });
        records.derive(kind, document, totalsOf(lines, document.taxRate));
      }
    }
  }
}
