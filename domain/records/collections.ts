import type { z } from 'zod';
import { business, users } from '../business/records';
import { logos } from '../documents/records';
import { files } from '../files/records';
import { invoiceCopies, invoices, payments, writeOffs } from '../invoices/records';
import { jobs, tasks } from '../jobs/records';
import { kits, kitTasks } from '../kits/records';
import { lineItems } from '../lines/records';
import { history, mails, notices } from '../messages/records';
import { signatures } from '../proof/records';
import { purchaseOrders, suppliers } from '../purchasing/records';
import { quotes } from '../quotes/records';
import { repeatJobs } from '../repeats/records';
import { accounts, clients, leads, reminders, sites } from '../sales/records';
import { timeEntries, workRecords } from '../time/records';

/** Every kind of record that syncs. Its table is the kind's name in snake case. */
export const collections = {
  business,
  users,
  logos,
  accounts,
  leads,
  clients,
  sites,
  reminders,
  suppliers,
  quotes,
  jobs,
  tasks,
  repeatJobs,
  kits,
  kitTasks,
  lineItems,
  purchaseOrders,
  timeEntries,
  workRecords,
  signatures,
  files,
  invoices,
  invoiceCopies,
  payments,
  writeOffs,
  history,
  notices,
  mails,
};

type Collections = typeof collections;
export type Kind = keyof Collections;
export const kinds = Object.keys(collections) as Kind[];

/** Who last set a field, when, and in which version. Only the server keeps these. */
export type Stamps = Record<string, { at: string; deviceId: string; version: number }>;

type Rows = { [K in Kind]: z.output<Collections[K]['schema']> & { stamps?: Stamps } };
export type Row<K extends Kind = Kind> = Rows[K];

type Fields<K extends Kind> = Collections[K]['editable'] &
  Collections[K]['fixed'] &
  Collections[K]['managed'];
type WithoutDefault<S> = { [F in keyof S]: S[F] extends z.ZodDefault ? never : F }[keyof S];
type Some<K extends Kind, Keys> = Partial<Pick<Row<K>, Keys & keyof Row<K>>>;

/** What code must give to make a record: every field that has no default. */
export type NewRow<K extends Kind> = Partial<Row<K>> &
  Pick<Row<K>, WithoutDefault<Fields<K>> & keyof Row<K>>;
export type Edits<K extends Kind> = Some<K, keyof Collections[K]['editable']>;
export type Creation<K extends Kind> = Edits<K> &
  Some<K, keyof Collections[K]['fixed']> & { id?: string };

export interface Ref<K extends Kind = Kind> {
  kind: K;
  id: string;
}

/** A record as it now stands, or null where it is gone. */
export interface Change extends Ref {
  row: Row | null;
}

/** Fills in the fields that a record lacks, such as those hidden from a role. */
export const withDefaults = <K extends Kind>(kind: K, values: object) =>
  ({ ...collections[kind].defaults, ...values }) as Row<K>;

/** Reads a field whose name is known only at run time. */
export const fieldOf = (row: object, field: string) => (row as Record<string, unknown>)[field];
