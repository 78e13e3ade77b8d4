import type { Knex } from 'knex';

const LARGE_TABLES = [
  'leads',
  'quotes',
  'jobs',
  'tasks',
  'line_items',
  'purchase_orders',
  'time_entries',
  'work_records',
  'files',
  'invoices',
  'invoice_copies',
  'payments',
  'history',
  'notices',
  'mails',
];

/** With the index on `root_id`, these find the working set without scanning the history. */
const buildWorkingSetIndexes = (table: string) => `
  create index on ${table} (business_id) where is_open;
  create index on ${table} (business_id, updated_at) where root_id is null;`;

export const up = (db: Knex) =>
  db.raw(`
    ${LARGE_TABLES.map(buildWorkingSetIndexes).join('')}
    create index on families (business_id) where is_open;
    create index on families (business_id, changed_at);

    create index on time_entries (business_id, user_id) where clock_out is null;
    create index on tasks (business_id, position, id);
    create index on line_items (business_id, position, id);

    create extension if not exists pg_trgm;
    create index on price_items using gin (search_text gin_trgm_ops);
  `);
