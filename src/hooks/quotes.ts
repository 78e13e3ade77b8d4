import { uniqBy } from 'es-toolkit';
import { getRecipient } from '@jobwren/domain/quotes/recipient';
import type { Row } from '@jobwren/domain/records/collections';
import type { Records } from '../services/recordStore';
import { sortNewestFirst } from '../utils/sort';
import { useLocal } from './local';

type RecipientIds = Pick<Row<'quotes'>, 'clientId' | 'leadId'>;

function readRecipient(records: Records, { clientId, leadId }: RecipientIds) {
  const lead = records.get('leads', leadId);
  const account = records.get('accounts', lead?.accountId);
  return getRecipient({ client: records.get('clients', clientId), lead, account });
}

const listNewestFirst = (records: Records) => sortNewestFirst(records.list('quotes'));

export const useRecipient = ({ clientId, leadId }: RecipientIds) =>
  useLocal(['quoteRecipient', clientId, leadId], records =>
    readRecipient(records, { clientId, leadId }),
  );

export const useQuotes = () => useLocal(['quotes'], listNewestFirst);

const RECENT_QUOTE_COUNT = 30;

/** Distinct lines of recent quotes. Price list items are excluded, as their cost may be stale. */
export const useRecentTypedLines = (enabled: boolean) =>
  useLocal(['recentTypedLines', enabled], records => {
    const lines = (enabled ? listNewestFirst(records) : [])
      .slice(0, RECENT_QUOTE_COUNT)
      .flatMap(quote => records.list('lineItems', { parentId: quote.id, priceItemId: null }));
    return uniqBy(lines, line => `${line.kind} ${line.description}`);
  });
