import type { Knex } from 'knex';

export const up = (db: Knex) =>
  db.raw(`
    drop index tasks_business_id_position_id_idx, line_items_business_id_position_id_idx;
    create index on tasks (business_id, position, created_at, id);
    create index on line_items (business_id, position, created_at, id);

    drop index time_entries_business_id_user_id_idx;
    create index on time_entries (business_id, user_id, created_at, id);

    create index on invoices (business_id, tax_rate);
    create index on line_items (business_id, tax_rate)
      where parent_type = 'invoice' and tax_rate is not null;
  `);
