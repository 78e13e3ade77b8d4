import type { ExportPlan, ExportQuery } from '@jobwren/domain/accounting/exportPlan';
import { selectMatching, type ExportScope } from './documents';

// A mark stores the amounts that were exported, so that a later change or void can be reported.

const selectMarks = ({ db, business }: ExportScope) =>
  db('export_marks').where('export_marks.business_id', business.id);

/** Returns the export time of each marked document that matches `query`, by id, oldest first. */
export async function loadExportTimes(scope: ExportScope, query: ExportQuery) {
  const marks: { id: string; exportedAt: string }[] = await selectMarks(scope)
    .select({ id: 'document_id', exportedAt: 'exported_at' })
    .whereIn('document_id', selectMatching(scope, query).clearSelect().select('id'))
    .orderBy('exported_at');
  return new Map(marks.map(mark => [mark.id, mark.exportedAt]));
}

/** Returns the documents of any date that were voided, or changed in amount, after their export. */
export function loadStaleDocuments(scope: ExportScope): Promise<ExportPlan['manualEntries']> {
  return selectMarks(scope)
    .join(
      { document: scope.kind },
      { 'document.business_id': 'export_marks.business_id', 'document.id': 'document_id' },
    )
    .whereRaw(
      `(status = 'void'
        or (document.subtotal, document.total) <> (export_marks.subtotal, export_marks.total))`,
    )
    .select('id', 'number', 'document.total')
    .select(scope.db.raw("case status when 'void' then 'voided' else 'changed' end as reason"))
    .orderBy('number');
}

/** Marks `ids` as exported at their present amounts, or removes their marks. */
export async function setExportMarks(scope: ExportScope, ids: string[], exported: boolean) {
  await selectMarks(scope).whereRaw('document_id = any(?)', [ids]).delete();
  if (exported) {
    // A void invoice is never exported, so it needs no mark once its void has been acknowledged.
    await scope.db.raw(
      `insert into export_marks (business_id, document_id, subtotal, total)
       select business_id, id, subtotal, total from ??
       where business_id = ? and id = any(?) and status <> 'void'
       on conflict do nothing`,
      [scope.kind, scope.business.id, ids],
    );
  }
}
