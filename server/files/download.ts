import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import { refuse } from '@jobwren/domain/core/refusal';
import { BINARY_MIME, getDownloadName, isPhoto } from '@jobwren/domain/files/fileTypes';

const PASSIVE_DOCUMENT_MIMES = ['application/pdf', 'text/plain', 'text/csv'];

/** Any type that a browser could execute, such as HTML or SVG, is served as opaque bytes. */
const getSafeMime = (mime: string) =>
  isPhoto({ mime }) || PASSIVE_DOCUMENT_MIMES.includes(mime) ? mime : BINARY_MIME;

/** Streams the file at `path` as an attachment that cannot run as a page. */
export async function sendDownload(
  response: Response,
  path: string,
  file: { name: string; mime: string },
): Promise<void> {
  const handle = await open(path).catch(error =>
    error.code === 'ENOENT' ? refuse(404, 'files.contentMissing') : Promise.reject(error),
  );
  try {
    response.attachment(getDownloadName(file)).set({
      'Content-Type': getSafeMime(file.mime),
      'Content-Length': String((await handle.stat()).size),
      'Content-Security-Policy': "default-src 'none'; sandbox",
    });
    await pipeline(handle.createReadStream(), response);
  } catch (error) {
    const isClientDisconnect =
      (error as NodeJS.ErrnoException).code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isClientDisconnect) {
      throw error;
    }
  } finally {
    await handle.close();
  }
}
