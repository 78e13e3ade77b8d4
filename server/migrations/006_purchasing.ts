import type { Knex } from 'knex';

export const up = (db: Knex) =>
  db.raw(`
    alter table suppliers
      add account_number text not null default '',
      add item_count integer not null default 0,
      add imported_at timestamptz;

    alter table purchase_orders
      add delivery_address text not null,
      add required_date date,
      add notes text not null,
      add tax_rate numeric not null,
      add lines jsonb not null;

    create table price_editions (
      business_id uuid not null references sync_heads on delete cascade,
      id uuid not null,
      column_mapping jsonb not null,
      primary key (business_id, id)
    );

    -- The "C" collation compares bytes, which makes index maintenance during COPY cheaper.
    alter table price_items
      alter code type text collate "C",
      add search_text text collate "C" not null;
    create unique index on price_items (business_id, id);

    create table csv_uploads (
      business_id uuid not null references sync_heads on delete cascade,
      id uuid not null,
      created_at timestamptz not null default now(),
      progress real not null default 0,
      primary key (business_id, id)
    );
  `);
