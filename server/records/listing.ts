import { z } from 'zod';
import { present, sightOf } from '@jobwren/domain/access/present';
import type { Actor } from '@jobwren/domain/access/roles';
import * as field from '@jobwren/domain/core/fields';
import { refuseField } from '@jobwren/domain/core/refusal';
import { collections, fieldOf, type Kind, type Row } from '@jobwren/domain/records/collections';
import { matcher } from '@jobwren/domain/records/source';
import type { Ledger, PageQuery } from '../sync/ledger';

export type PageSource = Pick<Ledger, 'recordsOf' | 'page'>;

export const listInput = z.looseObject({
  q: field.text(200),
  limit: field.whole(1, 500).default(50),
  cursor: field.text(200),
  archived: z.stringbool().default(false),
});

const WORDS: Record<string, unknown> = { true: true, false: false, null: null };

/** A filter's text as a value of its field. A field that the role cannot see is no filter. */
function filterValue(actor: Actor, kind: Kind, name: string, given: unknown): unknown {
  const { shape } = collections[kind];
  const hidden: string[] = sightOf(actor, kind)?.hide ?? [];
  const schema = Object.hasOwn(shape, name) && !hidden.includes(name) ? shape[name] : undefined;
  const text = field.requiredText().safeParse(given).data;
  const readings =
    text === undefined ? [] : Object.hasOwn(WORDS, text) ? [WORDS[text], text] : [text, [text]];
  const value = readings.map(reading => schema?.safeParse(reading)).find(result => result?.success);
  return value ? [value.data].flat()[0] : refuseField(name, 'common.field.invalid');
}

const NEWEST_FIRST: PageQuery['order'] = { fields: ['createdAt', 'id'], direction: 'desc' };
/** The order of `domain/records/order.ts`, which screens and documents use. */
const BY_POSITION: PageQuery['order'] = {
  fields: ['position', 'createdAt', 'id'],
  direction: 'asc',
};

const newestFirstCursor = z.tuple([field.instant, field.id]);
const positionCursor = z.tuple([z.coerce.number(), field.instant, field.id]);

function parseCursor(cursor: string, order: PageQuery['order']): PageQuery['after'] {
  const schema = order === BY_POSITION ? positionCursor : newestFirstCursor;
  return schema.safeParse(cursor.split('_')).data ?? refuseField('cursor', 'common.field.invalid');
}

/** One page of what the actor may see: lines and tasks in their order, other records newest first. */
export async function listRecords(
  ledger: PageSource,
  actor: Actor,
  kind: Kind,
  input: z.output<typeof listInput>,
) {
  const { q, limit, cursor, archived, ...filters } = input;
  const { shape } = collections[kind];
  const asked = Object.fromEntries(
    Object.entries(filters).map(([name, text]) => [name, filterValue(actor, kind, name, text)]),
  );
  const order = 'position' in shape ? BY_POSITION : NEWEST_FIRST;
  const getSortKey = (row: Row) => order.fields.map(name => fieldOf(row, name) as string | number);
  const query: PageQuery = {
    where: { ...asked, ...sightOf(actor, kind)?.where?.(actor) },
    searchText: q,
    // A client's indexed text includes sites that a field worker may not see.
    searchesOwnFieldsOnly: kind === 'clients' && actor.role === 'field',
    archivedOnly: archived,
    order,
    after: cursor ? parseCursor(cursor, order) : undefined,
    limit: limit + 1,
  };

  const matchesFilters = matcher(asked);
  const records = ledger.recordsOf(actor);
  const found: { item: Row; stored: Row }[] = [];
  // Rows out of sight leave gaps, so reading goes on until the page is full.
  do {
    const rows = await ledger.page(actor, kind, query);
    const items = await Promise.all(
      rows
        .filter(matchesFilters)
        .map(async stored => ({ stored, item: await present(records, actor, kind, stored) })),
    );
    // Filters apply to `item` too, so that they cannot match a field that the actor does not see.
    found.push(
      ...items.flatMap(({ item, stored }) =>
        item && matchesFilters(item) ? { item, stored } : [],
      ),
    );
    const last = rows[limit];
    query.after = last && getSortKey(last);
  } while (query.after && found.length <= limit);

  const page = found.slice(0, limit);
  const last = found.length > limit && page.at(-1);
  return {
    items: page.map(({ item }) => item),
    next: last ? getSortKey(last.stored).join('_') : null,
  };
}
