import type { Knex } from 'knex';
import { documentColumns, links, pinColumns, syncedTable } from './tables';

const countedColumns = `
  user_id uuid not null,
  cost_rate numeric not null,
  charge_rate numeric not null,
  time_interval integer not null,
  rounded_minutes integer not null,
  flag text,
  ${pinColumns}`;

export const up = (db: Knex) =>
  db.raw(`
    ${syncedTable(
      'jobs',
      `
      number text not null,
      client_id uuid not null,
      site_id uuid,
      quote_id uuid,
      title text not null,
      description text not null,
      status text not null,
      ${pinColumns},
      alert_radius integer,
      budget_hours numeric not null,
      budget_cost numeric not null,
      minutes_used bigint not null,
      hours_used numeric not null,
      cost_used numeric not null,
      billed numeric not null,
      owing numeric not null,
      crew_ids uuid[] not null,
      past_crew_ids uuid[] not null,
      unique (business_id, number),
      constraint one_job_a_quote unique (business_id, quote_id)`,
    )}
    create index on jobs using gin (crew_ids);

    ${syncedTable(
      'tasks',
      `
      job_id uuid,
      quote_id uuid,
      name text not null,
      notes text not null,
      assignee_ids uuid[] not null,
      start timestamptz,
      "end" timestamptz,
      depends_on uuid[] not null,
      est_hours numeric not null,
      ${pinColumns},
      position double precision not null,
      status text not null,
      minutes_used bigint not null,
      hours_used numeric not null,
      check (job_id is null or quote_id is null)`,
    )}

    ${syncedTable(
      'line_items',
      `
      parent_type text not null,
      parent_id uuid not null,
      kind text not null,
      price_item_id uuid,
      supplier_id uuid,
      code text not null,
      description text not null,
      unit text not null,
      qty numeric not null,
      cost numeric not null,
      margin_pct numeric,
      sell numeric not null,
      tax_rate numeric,
      amount numeric not null,
      position double precision not null,
      job_id uuid,
      source_line_id uuid,
      work_record_id uuid,
      invoice_id uuid,
      purchase_order_id uuid,
      ordered boolean not null,
      used boolean not null,
      needs_price boolean not null,
      added_by uuid`,
    )}
    create index on line_items (business_id, parent_id);

    ${syncedTable(
      'purchase_orders',
      `
      job_id uuid not null,
      supplier_id uuid not null,
      line_ids uuid[] not null,
      ${documentColumns}`,
    )}

    ${syncedTable(
      'time_entries',
      `
      job_id uuid,
      task_id uuid,
      clock_in timestamptz not null,
      clock_out timestamptz check (clock_out >= clock_in),
      day date not null,
      approved boolean not null,
      ${countedColumns},
      constraint one_open_entry_a_user exclude (business_id with =, user_id with =)
        where (clock_out is null and flag is distinct from 'overlap') deferrable initially deferred`,
    )}

    ${syncedTable(
      'work_records',
      `
      job_id uuid not null,
      task_id uuid not null,
      start timestamptz not null,
      "end" timestamptz not null check ("end" >= start),
      notes text not null,
      invoice_id uuid,
      ${countedColumns}`,
    )}

    ${syncedTable(
      'files',
      `
      job_id uuid,
      lead_id uuid,
      quote_id uuid,
      work_record_id uuid,
      name text not null,
      mime text not null,
      taken_at timestamptz not null,
      ${pinColumns},
      path text not null,
      size bigint not null,
      uploader_id uuid not null,
      upload_state text not null`,
    )}

    ${syncedTable(
      'invoices',
      `
      job_id uuid not null,
      client_id uuid not null,
      layout text not null,
      tax_rate numeric not null,
      supply_date date,
      due_date date,
      reference text not null,
      notes text not null,
      amount_paid numeric not null,
      needs_resend boolean not null,
      ${documentColumns}`,
    )}

    ${syncedTable(
      'payments',
      `
      invoice_id uuid not null,
      job_id uuid not null,
      amount numeric not null,
      date date not null,
      note text not null`,
    )}

    ${links('quotes', { job_id: 'jobs' })}
    ${links('jobs', { client_id: 'clients', site_id: 'sites', quote_id: 'quotes' })}
    ${links('tasks', { job_id: 'jobs', quote_id: 'quotes' })}
    ${links('line_items', { job_id: 'jobs', supplier_id: 'suppliers', invoice_id: 'invoices', purchase_order_id: 'purchase_orders' })}
    ${links('purchase_orders', { job_id: 'jobs', supplier_id: 'suppliers' })}
    ${links('time_entries', { user_id: 'users', job_id: 'jobs', task_id: 'tasks' })}
    ${links('work_records', { user_id: 'users', job_id: 'jobs', task_id: 'tasks', invoice_id: 'invoices' })}
    ${links('files', { job_id: 'jobs', lead_id: 'leads', quote_id: 'quotes', uploader_id: 'users' })}
    ${links('invoices', { job_id: 'jobs', client_id: 'clients' })}
    ${links('payments', { invoice_id: 'invoices', job_id: 'jobs' })}
  `);
