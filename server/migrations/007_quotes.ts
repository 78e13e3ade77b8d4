import type { Knex } from 'knex';
import { syncedTable } from './tables';

export const up = (db: Knex) =>
  db.raw(`
    alter table business add column quote_valid_days integer not null default 30;

    alter table quotes
      add column layout text not null default 'detailed',
      add column job_invoiced boolean not null default false,
      add column deferred_mail jsonb,
      add column sent_total numeric,
      add column material_margin numeric;
    create index on quotes (business_id, status, created_at, id);

    alter table line_items
      add column used_at timestamptz,
      add column billed_quote_id uuid,
      add column quote_part text,
      add column fixed_tax numeric;

    ${syncedTable('logos', 'data_uri text not null')}
  `);
