import type { Knex } from 'knex';
import { contactColumns, documentColumns, links, pinColumns, syncedTable } from './tables';

export const up = (db: Knex) =>
  db.raw(`
    ${syncedTable('accounts', `name text not null, ${contactColumns}, client_id uuid`)}

    ${syncedTable(
      'leads',
      `
      title text not null,
      account_id uuid,
      contact_name text not null,
      ${contactColumns},
      stage text not null,
      manual_value numeric,
      reminder_at timestamptz,
      ${pinColumns},
      owner_id uuid not null,
      shared_with uuid[] not null,
      client_id uuid,
      value numeric not null`,
    )}

    ${syncedTable(
      'clients',
      `
      name text not null,
      contact_name text not null,
      ${contactColumns},
      ${pinColumns},
      from_lead_id uuid,
      from_account_id uuid`,
    )}

    ${syncedTable(
      'sites',
      `
      client_id uuid not null,
      name text not null,
      address text not null,
      access_notes text not null,
      ${pinColumns}`,
    )}

    ${syncedTable(
      'reminders',
      `
      lead_id uuid not null,
      user_id uuid not null,
      at timestamptz not null,
      sent_app boolean not null,
      sent_email boolean not null`,
    )}

    ${syncedTable(
      'quotes',
      `
      title text not null,
      client_id uuid,
      lead_id uuid,
      site_id uuid,
      specification text not null,
      terms text not null,
      tax_rate numeric not null,
      expiry_date date,
      job_id uuid,
      ${documentColumns}`,
    )}

    ${syncedTable('suppliers', `name text not null, ${contactColumns}, edition_id uuid`)}

    create table price_items (
      business_id uuid not null,
      id uuid not null,
      supplier_id uuid not null,
      edition_id uuid not null,
      code text not null,
      description text not null,
      unit text not null,
      cost numeric not null,
      primary key (business_id, edition_id, code)
    );

    ${links('accounts', { client_id: 'clients' })}
    ${links('leads', { account_id: 'accounts', owner_id: 'users', client_id: 'clients' })}
    ${links('clients', { from_lead_id: 'leads', from_account_id: 'accounts' })}
    ${links('sites', { client_id: 'clients' })}
    ${links('reminders', { lead_id: 'leads', user_id: 'users' })}
    ${links('quotes', { client_id: 'clients', lead_id: 'leads', site_id: 'sites' })}
  `);
