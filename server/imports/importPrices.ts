import { difference, omit } from 'es-toolkit';
import type { Knex } from 'knex';
import {
  SAMPLE_COUNT,
  type ColumnMapping,
  type ImportResult,
} from '@jobwren/domain/imports/imports';
import type { Row } from '@jobwren/domain/records/collections';
import {
  findSavedMapping,
  replaceEdition,
  selectEditionItems,
  type EditionItem,
} from '../purchasing/editions';
import type { Services } from '../services';
import { applyOverrides, refuseUnmappedField, suggestMapping } from './columnMapping';
import type { ImportRequest } from './importRequest';
import { readPriceRows } from './priceRows';

const COMPARE_BATCH_SIZE = 10_000;
const COMPARED_FIELDS = ['description', 'unit', 'cost'] as const;
/** The share of the progress bar for parsing. The rest is for loading. */
const PARSE_SHARE = 0.4;

function checkRequiredFields(mapping: ColumnMapping, headers: string[]): void {
  for (const field of ['code', 'cost'] as const) {
    if (!mapping[field]) {
      refuseUnmappedField('prices', field, headers);
    }
  }
  const hasUnusedColumns = difference(headers, Object.values(mapping)).length > 0;
  if (mapping.description === undefined && hasUnusedColumns) {
    refuseUnmappedField('prices', 'description', headers);
  }
}

async function countChanges(
  db: Knex,
  { businessId, editionId, itemCount }: Row<'suppliers'>,
  items: Map<string, EditionItem>,
) {
  const counts = { changed: 0, unchanged: 0, dropped: 0 };
  for (let index = 0; editionId && index < itemCount; index += COMPARE_BATCH_SIZE) {
    const query = selectEditionItems(db, { businessId, editionId }, index, COMPARE_BATCH_SIZE);
    const currentItems: EditionItem[] = await query.select('code', ...COMPARED_FIELDS);
    for (const current of currentItems) {
      const incoming = items.get(current.code);
      if (!incoming) {
        counts.dropped++;
      } else if (COMPARED_FIELDS.every(field => incoming[field] === current[field])) {
        counts.unchanged++;
      } else {
        counts.changed++;
      }
    }
  }
  return { ...counts, added: items.size - counts.changed - counts.unchanged };
}

export async function importPrices(
  services: Services,
  supplier: Row<'suppliers'>,
  { actor, table, columns, decimalSeparator, preview, reportProgress }: ImportRequest,
): Promise<ImportResult> {
  const { headers } = table;
  const suggested = suggestMapping(
    'prices',
    headers,
    await findSavedMapping(services.db, supplier),
  );
  const mapping = applyOverrides('prices', headers, suggested, columns);
  checkRequiredFields(mapping, headers);

  const { items, errors, errorCount } = await readPriceRows(table, mapping, {
    decimalSeparator,
    reportProgress: fraction => reportProgress(fraction * (preview ? 1 : PARSE_SHARE)),
  });
  const changes = await countChanges(services.db, supplier, items);
  const itemList = [...items.values()];
  if (!preview) {
    await replaceEdition(services, actor, {
      supplierId: supplier.id,
      mapping,
      items: itemList,
      reportProgress: fraction => reportProgress(PARSE_SHARE + fraction * (1 - PARSE_SHARE)),
    });
  }
  const samples = itemList.slice(0, SAMPLE_COUNT).map(item => omit(item, ['rowNumber']));
  return { imported: items.size, ...changes, errorCount, errors, samples };
}
