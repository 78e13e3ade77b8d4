import type { Knex } from 'knex';

export const up = (db: Knex) =>
  db.raw(`
    alter table business
      add quote_follow_up_days integer[] not null default '{}',
      add invoice_follow_up_days integer[] not null default '{}',
      add follow_up_excluded_client_ids uuid[] not null default '{}';

    alter table quotes
      add server_url text,
      add sent_fingerprint uuid,
      add online_answer jsonb;

    -- Not synced: a link lets its holder answer for the client.
    create table quote_links (
      token_hash text primary key,
      business_id uuid not null,
      quote_id uuid not null,
      fingerprint uuid not null,
      paper jsonb not null,
      file_ids uuid[] not null,
      expires_at timestamptz not null,
      foreign key (business_id, quote_id) references quotes on delete cascade
    );
    create index on quote_links (business_id, quote_id);
  `);
