import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { z } from 'zod';
import { parse } from '@jobwren/domain/core/parse';
import { refuse, refuseField } from '@jobwren/domain/core/refusal';
import { fileInput } from '@jobwren/domain/files/addFile';
import { checkFileSize, MAX_FILE_BYTES, refuseOversizedFile } from '@jobwren/domain/files/limits';
import { ORIGINAL_NAME } from './storage';

const LIMITS = { fileSize: MAX_FILE_BYTES, files: 1, fields: 20, fieldSize: 4096 };
const MAX_REQUEST_BYTES = MAX_FILE_BYTES + 100_000;

// Every multipart field arrives as a string.
const parseNumber = (value: unknown) =>
  typeof value === 'string' && value.trim() ? Number(value) : value;
const formInput = fileInput.extend({
  lat: z.preprocess(parseNumber, fileInput.shape.lat).default(null),
  lng: z.preprocess(parseNumber, fileInput.shape.lng).default(null),
  fromCamera: z.stringbool().default(false),
});

function refuseMultipart(error: Error): never {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    refuseOversizedFile();
  }
  // A file system error is the server's fault. Any other error is a malformed body.
  if ('syscall' in error) {
    throw error;
  }
  return refuse(400, 'common.unreadable', { cause: error.message });
}

/** Streams the part named `file` into `directory`, and parses the other fields. */
export async function readMultipart(request: Request, response: Response, directory: string) {
  if (Number(request.get('content-length')) > MAX_REQUEST_BYTES) {
    refuseOversizedFile();
  }
  // The phone discards its upload after a success, so the content is flushed to disk first.
  const storageOptions: multer.DiskStorageOptions & { flush: boolean } = {
    destination: directory,
    filename: (_request, _file, done) => done(null, ORIGINAL_NAME),
    flush: true,
  };
  const upload = multer({
    storage: multer.diskStorage(storageOptions),
    limits: LIMITS,
    defParamCharset: 'utf8',
  });
  await promisify(upload.single('file'))(request, response).catch(refuseMultipart);

  const part = request.file ?? refuseField('file', 'files.missing');
  checkFileSize(part.size);
  const input = parse(formInput, {
    id: request.get('idempotency-key'),
    name: part.originalname,
    mime: part.mimetype,
    ...request.body,
  });
  return { input, path: part.path, size: part.size };
}
