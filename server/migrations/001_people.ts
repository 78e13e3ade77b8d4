import type { Knex } from 'knex';
import { contactColumns, syncedTable } from './tables';

const ofUser = `
  business_id uuid not null,
  user_id uuid not null,
  foreign key (business_id, user_id) references users on delete cascade`;

export const up = (db: Knex) =>
  db.raw(`
    create table sync_heads (business_id uuid primary key, version bigint not null default 0);

    ${syncedTable(
      'business',
      `
      name text not null,
      ${contactColumns},
      tax_label text not null,
      tax_rate numeric not null,
      tax_number text not null,
      currency text not null,
      locale text not null,
      time_zone text not null,
      default_margin numeric not null,
      time_interval integer not null,
      client_alert_radius integer not null,
      payment_days integer not null,
      bank_details text not null,
      quote_terms text not null,
      quote_prefix text not null,
      next_quote_number integer not null,
      job_prefix text not null,
      next_job_number integer not null,
      order_prefix text not null,
      next_order_number integer not null,
      invoice_prefix text not null,
      next_invoice_number integer not null`,
    )}

    ${syncedTable(
      'users',
      `
      email text not null unique,
      name text not null,
      role text not null,
      cost_rate numeric not null,
      charge_rate numeric not null,
      active boolean not null,
      joined_at timestamptz,
      scope_version bigint not null`,
    )}

    create table passwords (${ofUser}, hash text not null, primary key (business_id, user_id));

    create table sign_in_codes (
      ${ofUser},
      hash text not null,
      expires_at timestamptz not null,
      primary key (business_id, user_id, hash)
    );

    create table sessions (
      ${ofUser},
      id uuid not null default gen_random_uuid(),
      token_hash text not null unique,
      previous_hash text unique,
      expires_at timestamptz not null,
      primary key (business_id, id)
    );

    create table rate_limits (key varchar(255) primary key, points integer not null default 0, expire bigint);
  `);
