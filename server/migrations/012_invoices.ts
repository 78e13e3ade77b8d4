import type { Knex } from 'knex';
import { links, syncedTable } from './tables';

export const up = (db: Knex) =>
  db.raw(`
    alter table business
      add credit_prefix text not null default 'CN-',
      add next_credit_number integer not null default 1;

    alter table invoices
      add type text not null default 'standard',
      add credited_invoice_id uuid,
      add amount_credited numeric not null default 0.00,
      add revision integer not null default 1,
      add check ((type = 'credit') = (credited_invoice_id is not null));
    create index on invoices (business_id, issue_date);
    create index on payments (business_id, date);

    ${syncedTable(
      'invoice_copies',
      `
      invoice_id uuid not null,
      job_id uuid not null,
      content jsonb not null,
      sent_to text not null,
      sent_at timestamptz`,
    )}

    ${syncedTable('write_offs', 'job_id uuid not null, item_ids uuid[] not null')}
    create index on write_offs (business_id, job_id);

    ${links('invoices', { credited_invoice_id: 'invoices' })}
    ${links('invoice_copies', { invoice_id: 'invoices', job_id: 'jobs' })}

    -- Not synced: marking years of invoices as exported must not put their jobs back on every phone.
    create table export_marks (
      business_id uuid not null references sync_heads on delete cascade,
      document_id uuid not null,
      subtotal numeric not null,
      total numeric not null,
      exported_at timestamptz not null default now(),
      primary key (business_id, document_id)
    );

    create table export_settings (
      business_id uuid not null references sync_heads on delete cascade,
      format text not null,
      account_code text not null,
      date_order text not null,
      tax_names jsonb not null,
      primary key (business_id, format)
    );
  `);
