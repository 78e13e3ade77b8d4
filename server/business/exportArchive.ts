import { createReadStream, existsSync } from 'node:fs';
import { join } from 'node:path';
import { Readable, Writable } from 'node:stream';
import { ZipWriter } from '@zip.js/zip.js';
import type { Knex } from 'knex';
import { addByteOrderMark, formatCsv } from '@jobwren/domain/core/csv';
import { getDownloadName } from '@jobwren/domain/files/fileTypes';
import { collections, kinds, type Row } from '@jobwren/domain/records/collections';
import { selectRows, sqlName } from '../db/tables';
import { getFileDirectory, ORIGINAL_NAME } from '../files/storage';
import type { Services } from '../services';

const FETCH_SIZE = 1000;

const exportedFields: Record<string, string[]> = {
  ...Object.fromEntries(kinds.map(kind => [sqlName(kind), Object.keys(collections[kind].shape)])),
  price_items: ['id', 'supplierId', 'editionId', 'code', 'description', 'unit', 'cost'],
};

function formatCell(value: unknown): string {
  return value && typeof value === 'object' ? JSON.stringify(value) : String(value ?? '');
}

/** Yields a table's CSV in chunks, through a cursor, so that memory use does not grow with it. */
async function* generateCsv(trx: Knex, businessId: string, table: string, fields: string[]) {
  const query = trx(table)
    .where('business_id', businessId)
    .select(fields.map(field => sqlName(field)));
  await trx.raw('declare export_cursor cursor for ?', [query]);
  yield Buffer.from(addByteOrderMark(formatCsv([fields])));
  for (;;) {
    const { rows } = await trx.raw<{ rows: object[] }>(`fetch ${FETCH_SIZE} from export_cursor`);
    if (rows.length === 0) {
      break;
    }
    yield Buffer.from(formatCsv(rows.map(row => Object.values(row).map(formatCell))));
  }
  await trx.raw('close export_cursor');
}

/** Writes a ZIP archive of one CSV file per table and, if `includeFiles`, every uploaded file. */
export async function writeExportArchive(
  { db, settings }: Services,
  businessId: string,
  includeFiles: boolean,
  output: Writable,
): Promise<void> {
  const archive = new ZipWriter(Writable.toWeb(output), { useWebWorkers: false });
  const addEntry = (path: string, content: Readable, level?: number) =>
    archive.add(path, Readable.toWeb(content) as ReadableStream, { level });

  const files = await db.transaction(
    async (trx): Promise<Row<'files'>[]> => {
      for (const [table, fields] of Object.entries(exportedFields)) {
        await addEntry(`${table}.csv`, Readable.from(generateCsv(trx, businessId, table, fields)));
      }
      return includeFiles ? selectRows(trx, businessId, 'files') : [];
    },
    { isolationLevel: 'repeatable read', readOnly: true },
  );

  for (const file of files) {
    const path = join(getFileDirectory(settings, file), ORIGINAL_NAME);
    // A file may have been deleted since the snapshot.
    if (existsSync(path)) {
      await addEntry(`files/${file.id} ${getDownloadName(file)}`, createReadStream(path), 0);
    }
  }
  await archive.close();
}
