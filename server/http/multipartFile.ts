import { basename, dirname } from 'node:path';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { refuse, refuseField } from '@jobwren/domain/core/refusal';

const FIELD_LIMITS = { files: 1, fields: 20, fieldSize: 4096 };
const MAX_OVERHEAD_BYTES = 100_000;

interface MultipartOptions {
  filePath: string;
  maxBytes: number;
  refuseOversizedFile(): never;
}

/** Streams the part named `file` to `filePath`, and puts the other parts in `request.body`. */
export async function receiveMultipartFile(
  request: Request,
  response: Response,
  { filePath, maxBytes, refuseOversizedFile }: MultipartOptions,
): Promise<Express.Multer.File> {
  function refuseInvalidBody(error: Error): never {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      refuseOversizedFile();
    }
    // A file system error is the server's fault. Any other error is a malformed body.
    if ('syscall' in error) {
      throw error;
    }
    refuse(400, 'common.unreadable', { cause: error.message });
  }

  if (Number(request.get('content-length')) > maxBytes + MAX_OVERHEAD_BYTES) {
    refuseOversizedFile();
  }
  // A phone discards its copy after a success, so the content is flushed to disk first.
  const storageOptions: multer.DiskStorageOptions & { flush: boolean } = {
    destination: dirname(filePath),
    filename: (_request, _file, callback) => callback(null, basename(filePath)),
    flush: true,
  };
  const parser = multer({
    storage: multer.diskStorage(storageOptions),
    limits: { ...FIELD_LIMITS, fileSize: maxBytes },
    defParamCharset: 'utf8',
  });
  await promisify(parser.single('file'))(request, response).catch(refuseInvalidBody);
  return request.file ?? refuseField('file', 'files.missing');
}
