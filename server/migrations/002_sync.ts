import type { Knex } from 'knex';
import { links, syncedTable } from './tables';

const ofBusiness = 'business_id uuid not null references sync_heads on delete cascade';

export const up = (db: Knex) =>
  db.raw(`
    create table sync_versions (
      ${ofBusiness},
      version bigint not null,
      token text not null,
      kinds text[] not null,
      size integer not null,
      primary key (business_id, version)
    );

    create table applied_writes (
      ${ofBusiness},
      user_id uuid not null,
      id uuid not null,
      route text not null,
      record_id uuid not null,
      version bigint not null,
      primary key (business_id, user_id, id)
    );

    create table deletions (
      ${ofBusiness},
      version bigint not null,
      kind text not null,
      id uuid not null,
      primary key (business_id, version, kind, id)
    );

    create table families (
      ${ofBusiness},
      id uuid not null,
      is_open boolean,
      changed_at timestamptz not null,
      woke_version bigint,
      primary key (business_id, id)
    );
    create index on families (business_id, woke_version) where woke_version is not null;

    ${syncedTable(
      'history',
      `
      parent_type text not null,
      parent_id uuid not null,
      kind text not null,
      text text not null,
      user_id uuid not null,
      at timestamptz not null`,
    )}
    create index on history (business_id, parent_id);
    ${links('history', { user_id: 'users' })}

    ${syncedTable(
      'notices',
      `
      parent_kind text not null,
      parent_id uuid not null,
      user_id uuid not null,
      title text not null,
      body text not null,
      read_at timestamptz`,
    )}
    ${links('notices', { user_id: 'users' })}

    ${syncedTable(
      'mails',
      `
      parent_kind text not null,
      parent_id uuid not null,
      kind text not null,
      "to" text not null,
      message text not null,
      sender_id uuid not null,
      status text not null,
      error text not null,
      sent_at timestamptz`,
    )}
    create index on mails (business_id, parent_id);
    ${links('mails', { sender_id: 'users' })}
  `);
