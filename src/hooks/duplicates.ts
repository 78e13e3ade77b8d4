import type { Ref, Row } from '@jobwren/domain/records/collections';
import { getContactKeys, type ContactDetails } from '@jobwren/domain/sales/contact';
import { memoizeByRow } from '../utils/memoizeByRow';
import { useLocal } from './local';

export interface Duplicate extends Ref<'clients' | 'accounts' | 'leads'> {
  title: string;
  contactName: string;
}

const getContactNames = (row: Row<Duplicate['kind']>) => ({
  title: 'title' in row ? row.title : row.name,
  contactName: 'contactName' in row ? row.contactName : '',
});

const getCachedContactKeys = memoizeByRow<Row<Duplicate['kind']>, string[]>(getContactKeys);

/** The local records of `kinds` that have the phone number or the email of `contact`. */
export function useDuplicates(kinds: Duplicate['kind'][], contact: ContactDetails): Duplicate[] {
  const keys = getContactKeys(contact);
  const searchedKinds = keys.length > 0 ? kinds : [];
  return useLocal(['duplicates', searchedKinds, keys], records => {
    const matches = searchedKinds.flatMap(kind =>
      records
        .list(kind)
        .filter(row => getCachedContactKeys(row).some(key => keys.includes(key)))
        .map(row => ({ kind, id: row.id, ...getContactNames(row) })),
    );
    // A converted account is omitted when its client matches too.
    const matchIds = new Set(matches.map(match => match.id));
    return matches.filter(({ id }) => {
      const clientId = records.get('accounts', id)?.clientId;
      return !clientId || !matchIds.has(clientId);
    });
  });
}
