import type { Knex } from 'knex';

const SEARCHABLE_TABLES = [
  'accounts',
  'clients',
  'leads',
  'quotes',
  'jobs',
  'purchase_orders',
  'invoices',
];

/** A partition has its own indexes and statistics, so one kind's search reads no other kind. */
const buildPartition = (table: string) => `
  create table search_texts_${table} partition of search_texts for values in ('${table}');
  create index on search_texts_${table} using gin (words gin_trgm_ops, phone_digits gin_trgm_ops)
    with (gin_pending_list_limit = 256);`;

// The server fills `search_texts` when it starts.
export const up = (db: Knex) =>
  db.raw(`
    create table search_texts (
      business_id uuid not null references sync_heads on delete cascade,
      record_table text not null,
      record_id uuid not null,
      record_created_at timestamptz not null,
      words text collate "C" not null,
      phone_digits text collate "C" not null,
      primary key (business_id, record_id, record_table)
    ) partition by list (record_table);
    create index on search_texts (business_id, record_created_at, record_id);
    ${SEARCHABLE_TABLES.map(buildPartition).join('')}
  `);
