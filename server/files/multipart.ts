import { join } from 'node:path';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { parse } from '@jobwren/domain/core/parse';
import { fileInput } from '@jobwren/domain/files/addFile';
import { checkFileSize, MAX_FILE_BYTES, refuseOversizedFile } from '@jobwren/domain/files/limits';
import { receiveMultipartFile } from '../http/multipartFile';
import { ORIGINAL_NAME } from './storage';

// Every multipart field arrives as a string.
const parseNumber = (value: unknown) =>
  typeof value === 'string' && value.trim() ? Number(value) : value;
const formInput = fileInput.extend({
  lat: z.preprocess(parseNumber, fileInput.shape.lat).default(null),
  lng: z.preprocess(parseNumber, fileInput.shape.lng).default(null),
  fromCamera: z.stringbool().default(false),
});

/** Streams the part named `file` into `directory`, and parses the other fields. */
export async function readMultipart(request: Request, response: Response, directory: string) {
  const part = await receiveMultipartFile(request, response, {
    filePath: join(directory, ORIGINAL_NAME),
    maxBytes: MAX_FILE_BYTES,
    refuseOversizedFile,
  });
  checkFileSize(part.size);
  const input = parse(formInput, {
    id: request.get('idempotency-key'),
    name: part.originalname,
    mime: part.mimetype,
    ...request.body,
  });
  return { input, path: part.path, size: part.size };
}
