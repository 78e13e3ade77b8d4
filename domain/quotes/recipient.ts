import type { Parties } from '../documents/parties';
import type { Row } from '../records/collections';
import type { Source } from '../records/source';

interface Contacts {
  client?: Row<'clients'>;
  lead?: Row<'leads'>;
  /** The lead's account. */
  account?: Row<'accounts'>;
}

/** Who a quote is addressed to: its client, or else its lead's account or contact. */
export function getRecipient({ client, lead, account }: Contacts): Parties['to'] {
  return {
    name: client?.name || account?.name || lead?.contactName || lead?.title || '',
    address: client?.address || lead?.address || account?.address || '',
    email: client?.email || lead?.email || account?.email || '',
    phone: client?.phone || lead?.phone || account?.phone || '',
  };
}

export async function loadRecipient(records: Source, quote: Row<'quotes'>) {
  const lead = await records.get('leads', quote.leadId);
  return getRecipient({
    client: await records.get('clients', quote.clientId),
    lead,
    account: await records.get('accounts', lead?.accountId ?? null),
  });
}
