import { partition } from 'es-toolkit';
import { formatCsv, type CsvCell } from '../core/csv';
import { exact } from '../money/decimal';
import { sumByRate } from '../money/totals';
import { say } from '../text/say';
import type { ExportDocument } from './exportDocument';
import { layouts, type Layout } from './layouts';
import type { ExportFormat, ExportSettings } from './settings';

const fitsLayout = ({ lines }: ExportDocument, layout: Layout) =>
  lines.length < layout.maxRows &&
  (layout.allowsNegativeLines || lines.every(line => exact(line.net).gte(0)));

/** Replaces the document's lines with one line for each tax rate. Its totals do not change. */
function combineLines(document: ExportDocument): ExportDocument {
  const lines = sumByRate(document.lines).map(amount => ({
    ...amount,
    description: say('invoices.export.combinedLine', {
      number: document.number,
      rate: amount.rate,
    }),
    qty: '1',
    unit: '',
    sell: amount.net,
  }));
  return { ...document, lines };
}

/**
 * Groups `documents` into files within the limits of `format`, never splitting a document.
 * A document with too many lines, or with negative lines that the format forbids, has its lines
 * combined. If it still does not fit, it is returned in `omitted`.
 */
export function splitIntoFiles(documents: ExportDocument[], format: ExportFormat) {
  const layout = layouts[format];
  const [included, omitted] = partition(
    documents.map(document => (fitsLayout(document, layout) ? document : combineLines(document))),
    document => fitsLayout(document, layout),
  );
  const files: ExportDocument[][] = [];
  let rowCount = 0;
  for (const document of included) {
    const file = files.at(-1);
    rowCount += document.lines.length;
    if (file && file.length < layout.maxDocuments && rowCount < layout.maxRows) {
      file.push(document);
    } else {
      files.push([document]);
      rowCount = document.lines.length;
    }
  }
  return { files, omitted };
}

export function formatExportDate(date: string, order: ExportSettings['dateOrder']): string {
  const [year, month, day] = date.split('-');
  return { ymd: date, dmy: `${day}/${month}/${year}`, mdy: `${month}/${day}/${year}` }[order];
}

/** Serializes one of the files that `splitIntoFiles` returned. */
export function formatExportFile(
  documents: ExportDocument[],
  format: ExportFormat,
  { accountCode, dateOrder, taxNames }: ExportSettings,
): string {
  const { headers, buildRow, separatesDocuments } = layouts[format];
  const formatDate = (date: string) => formatExportDate(date, dateOrder);
  const rows = documents.flatMap((document, index): CsvCell[][] => {
    const lineRows = document.lines.map(line => {
      const taxName = taxNames.find(({ rate }) => rate === line.rate)?.name ?? '';
      const cells = buildRow({ document, line, accountCode, taxName, formatDate });
      return headers.map(header => cells[header]);
    });
    return separatesDocuments && index > 0 ? [[], ...lineRows] : lineRows;
  });
  return formatCsv([headers, ...rows]);
}
