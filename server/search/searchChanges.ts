import { uniqBy } from 'es-toolkit';
import { fieldOf, type Row } from '@jobwren/domain/records/collections';
import type { Draft } from '@jobwren/domain/records/draft';
import {
  isSearchableKind,
  searchableKinds,
  searchedFields,
  type SearchedKind,
} from '@jobwren/domain/search/fields';
import { buildSearchRow } from './searchTexts';

interface SearchedRecord {
  kind: SearchedKind;
  row: Row;
}

const foreignKeys = searchableKinds.flatMap(kind =>
  Object.entries(searchedFields[kind].references).map(([field, referencedKind]) => ({
    kind,
    field,
    referencedKind,
  })),
);

function isSearchTextEdited(kind: SearchedKind, before: Row, after: Row): boolean {
  const { textFields, references } = searchedFields[kind];
  return [...textFields, 'phone', ...Object.keys(references)].some(
    field => fieldOf(before, field) !== fieldOf(after, field),
  );
}

/** `record`, and every record whose search text includes its text. */
async function listWithDependents(draft: Draft, record: SearchedRecord): Promise<SearchedRecord[]> {
  const dependents = await Promise.all(
    foreignKeys
      .filter(({ referencedKind }) => referencedKind === record.kind)
      .map(async ({ kind, field }) => {
        const rows = await draft.list(kind, { [field]: record.row.id });
        return Promise.all(rows.map(row => listWithDependents(draft, { kind, row })));
      }),
  );
  return [record, ...dependents.flat(2)];
}

async function listAffectedRecords(
  draft: Draft,
  kind: SearchedKind,
  { before, after }: { before?: Row; after?: Row },
): Promise<SearchedRecord[]> {
  if (before && after && !isSearchTextEdited(kind, before, after)) {
    return [];
  }
  const records: SearchedRecord[] = [];
  if (after) {
    // A record that references a new one has itself changed in this draft.
    const record = { kind, row: after };
    records.push(...(before ? await listWithDependents(draft, record) : [record]));
  }
  const site = kind === 'sites' && ((after ?? before) as Row<'sites'> | undefined);
  const client = site && (await draft.get('clients', site.clientId));
  return client ? [...records, { kind: 'clients', row: client }] : records;
}

/** The rows of `search_texts` that `draft` adds or changes. */
export async function listChangedSearchRows(draft: Draft) {
  const affectedRecords = await Promise.all(
    (Object.keys(searchedFields) as SearchedKind[]).map(async kind => {
      const changes = await draft.changesOf(kind);
      return Promise.all(changes.map(change => listAffectedRecords(draft, kind, change)));
    }),
  );
  return Promise.all(
    uniqBy(affectedRecords.flat(2), ({ kind, row }) => `${kind} ${row.id}`).flatMap(
      ({ kind, row }) => (isSearchableKind(kind) ? buildSearchRow(draft, kind, row) : []),
    ),
  );
}
