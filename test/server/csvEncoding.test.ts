import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { readCsvText } from '../../server/imports/csvText';

async function decodeFile(bytes) {
  const directory = await mkdtemp(join(tmpdir(), 'jobwren-csv-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, 'list.csv'), bytes);
  return readCsvText(join(directory, 'list.csv'));
}

test.each([
  ['O’Brien', 'O\x92Brien'],
  ['Núñez Peña', 'N\xfa\xf1ez Pe\xf1a'],
  ['€1,20', '\x801,20'],
])('%s is decoded from Windows-1252', async (expected, encoded) => {
  const bytes = Buffer.from(`${encoded}\n`.repeat(30), 'latin1');
  expect(await decodeFile(bytes)).toBe(`${expected}\n`.repeat(30));
});

test.each(['latin1', 'utf8'])(
  'a first accent after 2 MB of ASCII is decoded from %s',
  async encoding => {
    const text = await decodeFile(Buffer.from(`${'Sam Smith\n'.repeat(200_000)}Renée`, encoding));
    expect(text.slice(-5)).toBe('Renée');
  },
);
