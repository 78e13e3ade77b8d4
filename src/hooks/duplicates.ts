import { sortBy, uniq } from 'es-toolkit';
import type { Ref } from '@jobwren/domain/records/collections';
import { getContactKeys, type ContactDetails } from '@jobwren/domain/sales/contact';
import type { Records } from '../services/recordStore';
import { useLocal } from './local';

export interface Duplicate extends Ref<'clients' | 'accounts' | 'leads'> {
  title: string;
  contactName: string;
}

function buildContactIndex(records: Records, kinds: Duplicate['kind'][]) {
  const index = new Map<string, Duplicate[]>();
  for (const kind of kinds) {
    for (const row of records.list(kind)) {
      const duplicate = {
        kind,
        id: row.id,
        title: 'title' in row ? row.title : row.name,
        contactName: 'contactName' in row ? row.contactName : '',
      };
      for (const key of getContactKeys(row)) {
        const duplicates = index.get(key) ?? [];
        duplicates.push(duplicate);
        index.set(key, duplicates);
      }
    }
  }
  return index;
}

/** The local records of `kinds` that have the phone number or the email of `contact`. */
export function useDuplicates(kinds: Duplicate['kind'][], contact: ContactDetails): Duplicate[] {
  const keys = getContactKeys(contact);
  // The index is built when the first key is typed, so it does not delay the opening of a form.
  const indexedKinds = keys.length > 0 ? kinds : [];
  const index = useLocal(['contactIndex', indexedKinds], records =>
    buildContactIndex(records, indexedKinds),
  );
  const duplicates = uniq(keys.flatMap(key => index.get(key) ?? []));
  return sortBy(duplicates, [({ kind }) => kinds.indexOf(kind)]);
}
