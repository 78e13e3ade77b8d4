import '../textDecoderPolyfill';
import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { ensureString } from 'ensure-string';
import Papa from 'papaparse';
import { refuse } from '@jobwren/domain/core/refusal';

const CHUNK_CHARACTERS = 128 * 1024;
const MAX_CHUNKS_PER_ROW = 8;
// The signatures of ZIP (.xlsx, .ods, .numbers) and PDF, or the NUL runs of other binary formats.
const BINARY_CONTENT = /^PK\p{Cc}{2}|^%PDF|\0\0/u;

/** The file's text, with every line ending normalized to LF. */
export async function readCsvText(filePath: string): Promise<string> {
  const text = ensureString(await readFile(filePath));
  if (BINARY_CONTENT.test(text.slice(0, 1024))) {
    refuse(422, 'imports.notCsv');
  }
  return text.replace(/\r{1,2}\n|\r/g, '\n');
}

export const parseLeadingRows = (text: string, delimiter: string, rowCount: number) =>
  Papa.parse<string[]>(text.slice(0, CHUNK_CHARACTERS), {
    delimiter,
    newline: '\n',
    preview: rowCount,
  }).data;

export interface CsvRow {
  /** 1-based. A quoted line break does not start a new row. */
  rowNumber: number;
  cells: string[];
  hasQuoteError: boolean;
}

/** Parses in chunks, so that other requests run in between. Rejects if `visitRow` throws. */
export function forEachCsvRow(text: string, delimiter: string, visitRow: (row: CsvRow) => void) {
  let rowNumber = 0;
  let chunksInRow = 0;

  async function* generateChunks() {
    for (let offset = 0; offset < text.length; offset += CHUNK_CHARACTERS) {
      // The parser rereads an unfinished row with every chunk, which takes quadratic time.
      if (++chunksInRow > MAX_CHUNKS_PER_ROW) {
        refuse(422, 'imports.rowTooLong', { row: rowNumber + 1 });
      }
      yield text.slice(offset, offset + CHUNK_CHARACTERS);
      await yieldToEventLoop();
    }
  }

  return new Promise<void>((resolve, reject) => {
    // The parser removes its own error listener after `visitRow` throws, so the stream needs another.
    Papa.parse<string[]>(Readable.from(generateChunks()).on('error', reject), {
      delimiter,
      newline: '\n',
      step({ data, errors }) {
        chunksInRow = 0;
        visitRow({ rowNumber: ++rowNumber, cells: data, hasQuoteError: errors.length > 0 });
      },
      complete: () => resolve(),
      error: reject,
    });
  });
}
