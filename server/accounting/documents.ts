import { compact, groupBy } from 'es-toolkit';
import type { Knex } from 'knex';
import {
  buildExportDocument,
  type ExportDocument,
  type SourceLine,
} from '@jobwren/domain/accounting/exportDocument';
import type { ExportQuery } from '@jobwren/domain/accounting/exportPlan';
import type { ExportKind } from '@jobwren/domain/accounting/settings';
import { refuse } from '@jobwren/domain/core/refusal';
import type { Row } from '@jobwren/domain/records/collections';
import type { Source } from '@jobwren/domain/records/source';
import { dayOf } from '@jobwren/domain/time/zone';
import { selectRows } from '../db/tables';

const MAX_DOCUMENTS = 25_000;

/** One export request's transaction, business and kind of document. */
export interface ExportScope {
  db: Knex;
  records: Source;
  business: Row<'business'>;
  kind: ExportKind;
}

/** Selects every quote, or every invoice and credit note that is neither a draft nor void. */
export function selectExportable({ db, business, kind }: ExportScope): Knex.QueryBuilder {
  const query = selectRows(db, business.id, kind);
  return kind === 'invoices' ? query.whereNotIn('status', ['draft', 'void']) : query;
}

/** Narrows `selectExportable` to the `id` or the date range. */
export function selectMatching(scope: ExportScope, { id, from, to }: ExportQuery) {
  const query = selectExportable(scope);
  if (id) {
    return query.where({ id });
  }
  const range = [from ?? '-infinity', to ?? 'infinity'];
  // A quote has no issue date until it is sent.
  return scope.kind === 'invoices'
    ? query.whereRaw('issue_date between ? and ?', range)
    : query.whereRaw('coalesce(issue_date, (created_at at time zone ?)::date) between ? and ?', [
        scope.business.timeZone,
        ...range,
      ]);
}

async function loadLinesByParent({ db, business }: ExportScope, parentIds: string[]) {
  const lines: (SourceLine & { parentId: string })[] = await db('line_items')
    .select('description', 'qty', 'unit', 'sell', 'amount')
    .select({ parentId: 'parent_id', taxRate: 'tax_rate', fixedTax: 'fixed_tax' })
    .where('business_id', business.id)
    .whereRaw('parent_id = any(?)', [parentIds])
    .orderBy(['position', 'created_at', 'id']);
  return groupBy(lines, line => line.parentId);
}

async function loadClient(records: Source, row: Row<ExportKind>) {
  const client = row.parties?.to ?? (await records.get('clients', row.clientId));
  if (client) {
    return client;
  }
  const lead = await records.get('leads', 'leadId' in row ? row.leadId : null);
  return {
    name: lead?.contactName || lead?.title || '',
    email: lead?.email ?? '',
    address: lead?.address ?? '',
  };
}

/** Runs a query that `selectExportable` began. Returns the documents that have lines, oldest first. */
export async function loadExportDocuments(
  scope: ExportScope,
  query: Knex.QueryBuilder,
): Promise<ExportDocument[]> {
  const { records, business } = scope;
  const rows: Row<ExportKind>[] = await query
    .orderByRaw('issue_date, length(number), number')
    .limit(MAX_DOCUMENTS + 1);
  if (rows.length > MAX_DOCUMENTS) {
    refuse(422, 'invoices.export.tooManyDocuments', { limit: MAX_DOCUMENTS });
  }
  const linesByParent = await loadLinesByParent(
    scope,
    rows.map(row => row.id),
  );
  const documents = await Promise.all(
    rows.map(async row => {
      const job = await records.get('jobs', row.jobId);
      return buildExportDocument(row, linesByParent[row.id] ?? [], {
        date: row.issueDate ?? dayOf(row.createdAt, business.timeZone),
        client: await loadClient(records, row),
        currency: (row.parties?.from ?? business).currency,
        job: compact([job?.number, job?.title]).join(' '),
      });
    }),
  );
  return documents.filter(document => document.lines.length > 0);
}
