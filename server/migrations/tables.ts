// Released migrations are built from these, so what they write must never change.

/** A table of records that sync. `business_id` leads every key. */
export const syncedTable = (name: string, columns: string) => `
  create table ${name} (
    business_id uuid not null references sync_heads on delete cascade,
    id uuid not null,
    version bigint not null,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    stamps jsonb,
    root_id uuid,
    is_open boolean not null,
    ${columns},
    primary key (business_id, id)
  );
  create index on ${name} (business_id, version);
  create index on ${name} (business_id, created_at, id);
  create index on ${name} (business_id, root_id) where root_id is not null;`;

/** Foreign keys within one business, checked at commit, each with its index. */
export const links = (table: string, targets: Record<string, string>) =>
  Object.entries(targets)
    .map(
      ([column, target]) => `
        alter table ${table} add foreign key (business_id, ${column})
          references ${target} deferrable initially deferred;
        create index on ${table} (business_id, ${column}) where ${column} is not null;`,
    )
    .join('');

export const pinColumns = 'lat double precision, lng double precision';

export const contactColumns = 'phone text not null, email text not null, address text not null';

export const documentColumns = `
  number text,
  issue_date date,
  parties jsonb,
  subtotal numeric not null,
  tax numeric not null,
  total numeric not null,
  status text not null,
  mail_status text,
  mail_error text not null,
  sent_at timestamptz,
  unique (business_id, number),
  check (total = subtotal + tax)`;
