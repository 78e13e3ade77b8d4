import { takeWhile } from 'es-toolkit';
import type { Knex } from 'knex';
import type { Actor } from '@jobwren/domain/access/roles';
import { refuse } from '@jobwren/domain/core/refusal';
import type { EditionPage } from '@jobwren/domain/purchasing/priceItems';
import { selectEditionItems } from './editions';

const MAX_PAGE_ITEMS = 4000;
// A phone stores a page under one key, and Android's SQLite cursor window holds 2 MB.
const MAX_PAGE_CHARACTERS = 450_000;

export async function readEditionPage(
  db: Knex,
  actor: Actor,
  editionId: string,
  startIndex: number,
): Promise<EditionPage> {
  const tupleColumns = ['code', 'description', 'unit', ...(actor.role === 'field' ? [] : ['cost'])];
  const tupleSql = `array_to_json(array[${tupleColumns.map(column => `${column}::text`).join()}])`;
  const rows: { searchLine: string; itemLine: string }[] = await selectEditionItems(
    db,
    { businessId: actor.businessId, editionId },
    startIndex,
    MAX_PAGE_ITEMS,
  )
    .orderBy('id')
    .select('search_text as searchLine', db.raw(`${tupleSql}::text as "itemLine"`));
  // Checked after the read: an edition that is still current had all its rows during the read.
  const supplier = await db('suppliers')
    .where({ business_id: actor.businessId, edition_id: editionId })
    .first('item_count as itemCount');
  if (!supplier) {
    refuse(404, 'purchasing.editionReplaced');
  }

  let characterCount = 0;
  const pageRows = takeWhile(rows, ({ searchLine, itemLine }) => {
    characterCount += searchLine.length + itemLine.length;
    return characterCount <= MAX_PAGE_CHARACTERS;
  });
  const endIndex = startIndex + pageRows.length;
  return {
    startIndex,
    nextIndex: endIndex < supplier.itemCount ? endIndex : null,
    searchLines: pageRows.map(row => `\n${row.searchLine}`).join(''),
    itemLines: pageRows.map(row => `\n${row.itemLine}`).join(''),
  };
}
