import { union } from 'es-toolkit';
import { cents, sum } from '../money/decimal';
import type { Draft } from '../records/draft';

/** A lead is worth its quotes that are not declined, tax included, or else its manual value. */
export async function settleLeadValues(records: Draft): Promise<void> {
  const leadIds = union(
    await records.touched('leads', lead => lead.id),
    await records.touched('quotes', quote => quote.leadId),
  );
  for (const leadId of leadIds) {
    const lead = await records.get('leads', leadId);
    if (lead) {
      const live = (await records.list('quotes', { leadId })).filter(
        quote => quote.status !== 'declined',
      );
      const value = live.length > 0 ? sum(live.map(quote => quote.total)) : (lead.manualValue ?? 0);
      records.derive('leads', lead, { value: cents(value) });
    }
  }
}
