// `search_texts` holds one row for each searchable record, with the text of the records that it
// references, so that a search reads one index.
import type { Knex } from 'knex';
import type { Row } from '@jobwren/domain/records/collections';
import type { Source } from '@jobwren/domain/records/source';
import type { SearchableKind, SearchedKind } from '@jobwren/domain/search/fields';
import {
  buildOwnSearchText,
  listSearchedReferences,
  mergeSearchTexts,
  type SearchText,
} from '@jobwren/domain/search/searchText';
import type { SearchTerm } from '@jobwren/domain/search/terms';
import { buildContainsPattern } from '../db/likePattern';
import { sqlName } from '../db/tables';

/** Inserts the results of `buildSearchRow`, given as JSON in `:rows`. */
export const INSERT_SEARCH_ROWS =
  'insert into search_texts select * from json_populate_recordset(null::search_texts, :rows)';

async function collectTexts(
  records: Source,
  kind: SearchedKind,
  row: Row | undefined,
): Promise<SearchText[]> {
  if (!row) {
    return [];
  }
  const referencedTexts = await Promise.all(
    listSearchedReferences(kind, row).map(async reference =>
      collectTexts(records, reference.kind, await records.get(reference.kind, reference.id)),
    ),
  );
  return [buildOwnSearchText(kind, row), ...referencedTexts.flat()];
}

/** The `search_texts` row of a record. A client also matches by its sites. */
export async function buildSearchRow(records: Source, kind: SearchableKind, row: Row) {
  const [texts, sites] = await Promise.all([
    collectTexts(records, kind, row),
    kind === 'clients' ? records.list('sites', { clientId: row.id }) : [],
  ]);
  const siteTexts = sites.map(site => buildOwnSearchText('sites', site));
  const { words, phoneDigits } = mergeSearchTexts([...texts, ...siteTexts]);
  return {
    business_id: row.businessId,
    record_table: sqlName(kind),
    record_id: row.id,
    record_created_at: row.createdAt,
    words,
    phone_digits: phoneDigits,
  };
}

/** Selects `record_id` and `record_created_at` of the records that match every one of `terms`. */
export function selectMatches(
  db: Knex,
  businessId: string,
  kind: SearchableKind,
  terms: SearchTerm[],
): Knex.QueryBuilder {
  const query = db('search_texts')
    .select('record_id', 'record_created_at')
    .where({ business_id: businessId, record_table: sqlName(kind) });
  for (const { word, phoneDigits } of terms) {
    query.where(match => {
      match.where('words', 'like', buildContainsPattern(word));
      if (phoneDigits) {
        match.orWhere('phone_digits', 'like', buildContainsPattern(phoneDigits));
      }
    });
  }
  return query;
}
