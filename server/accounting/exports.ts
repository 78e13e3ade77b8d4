import { pick, uniq } from 'es-toolkit';
import type { ExportDocument } from '@jobwren/domain/accounting/exportDocument';
import { formatExportFile, splitIntoFiles } from '@jobwren/domain/accounting/exportFiles';
import type { ExportPlan, ExportQuery } from '@jobwren/domain/accounting/exportPlan';
import type { ExportFormat } from '@jobwren/domain/accounting/settings';
import { addByteOrderMark } from '@jobwren/domain/core/csv';
import { checkIssued } from '@jobwren/domain/invoices/status';
import { cents, sum } from '@jobwren/domain/money/decimal';
import { needed } from '../mail/letter';
import { loadExportDocuments, selectMatching, type ExportScope } from './documents';
import { loadExportTimes, loadStaleDocuments } from './marks';
import { loadExportSettings } from './settings';

function getNumberRange(documents: ExportDocument[]) {
  return { firstNumber: documents[0]?.number ?? '', lastNumber: documents.at(-1)?.number ?? '' };
}

function getFileName({ kind }: ExportScope, format: ExportFormat, documents: ExportDocument[]) {
  const numbers = uniq(Object.values(getNumberRange(documents))).join(' to ');
  return `${`${kind} ${format} ${numbers}`.trim().replace(/[^\w-]+/g, '-')}.csv`;
}

/** Loads the documents of `query` and groups them into files. A single `id` ignores its mark. */
export async function loadExportFiles(scope: ExportScope, query: ExportQuery) {
  if (query.id) {
    const document = await needed(scope.records, scope.kind, query.id);
    if ('dueDate' in document) {
      checkIssued(document);
    }
  }
  const exportTimes = await loadExportTimes(scope, query);
  const excludedIds = query.id || query.includeExported ? [] : [...exportTimes.keys()];
  const documents = await loadExportDocuments(
    scope,
    selectMatching(scope, query).whereRaw('id <> all(?)', [excludedIds]),
  );
  return { ...splitIntoFiles(documents, query.format), exportTimes };
}

export async function buildExportPlan(scope: ExportScope, query: ExportQuery): Promise<ExportPlan> {
  const { files, omitted, exportTimes } = await loadExportFiles(scope, query);
  const stale = await loadStaleDocuments(scope);
  return {
    files: files.map(documents => {
      const ids = documents.map(document => document.id);
      return {
        ...getNumberRange(documents),
        fileName: getFileName(scope, query.format, documents),
        ids,
        newIds: ids.filter(id => !exportTimes.has(id)),
        total: cents(sum(documents.map(document => document.total))),
      };
    }),
    exportedCount: exportTimes.size,
    lastExportedAt: [...exportTimes.values()].at(-1) ?? null,
    manualEntries: [
      ...stale.filter(entry => !query.id || entry.id === query.id),
      ...omitted.map(document => ({
        ...pick(document, ['id', 'number', 'total']),
        reason: 'negative' as const,
      })),
    ],
  };
}

export async function renderExportFile(
  scope: ExportScope,
  format: ExportFormat,
  documents: ExportDocument[],
) {
  const rates = uniq(documents.flatMap(document => document.lines.map(line => line.rate)));
  const settings = await loadExportSettings(scope.db, scope.business, format, rates);
  const csv = formatExportFile(documents, format, settings);
  return {
    fileName: getFileName(scope, format, documents),
    // Spreadsheets need the byte order mark. An importer may read it as part of the first header.
    csv: format === 'plain' ? addByteOrderMark(csv) : csv,
  };
}
