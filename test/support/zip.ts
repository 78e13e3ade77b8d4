import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js';

/** Returns each entry's content as a Buffer, keyed by its path. */
export async function readZipEntries(bytes) {
  const reader = new ZipReader(new Uint8ArrayReader(new Uint8Array(bytes)), {
    useWebWorkers: false,
  });
  const contents = {};
  for (const entry of await reader.getEntries()) {
    contents[entry.filename] = Buffer.from(await entry.getData(new Uint8ArrayWriter()));
  }
  return contents;
}
