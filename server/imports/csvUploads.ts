import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { refuse, refuseField } from '@jobwren/domain/core/refusal';
import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from '@jobwren/domain/imports/imports';
import type { Services } from '../services';

const RETENTION = '1 day';
const PROGRESS_STEP = 0.05;

function refuseInvalidMultipart(error: Error): never {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    refuse(413, 'imports.fileTooLarge', { limit: MAX_IMPORT_MEGABYTES });
  }
  if ('syscall' in error) {
    throw error;
  }
  refuse(400, 'common.unreadable', { cause: error.message });
}

/** One business's uploaded CSV files. Mapping, preview and import all read the same upload. */
export class CsvUploads {
  private readonly directory: string;

  constructor(
    private readonly services: Services,
    private readonly businessId: string,
  ) {
    this.directory = join(services.settings.FILES_DIR, 'imports');
  }

  /** Stores the `file` part, puts the other parts in `request.body`, and returns the upload's id. */
  async receiveFile(request: Request, response: Response): Promise<string> {
    await this.deleteExpiredUploads();
    const id = randomUUID();
    await this.services.db('csv_uploads').insert({ business_id: this.businessId, id });
    const storage = multer.diskStorage({
      destination: this.directory,
      filename: (_request, _file, callback) => callback(null, id),
    });
    const parser = multer({ storage, limits: { fileSize: MAX_IMPORT_BYTES, fields: 10 } });
    await promisify(parser.single('file'))(request, response).catch(refuseInvalidMultipart);
    return request.file ? id : refuseField('file', 'imports.noFile');
  }

  async findUpload(id: string): Promise<{ filePath: string; progress: number }> {
    const upload = (await this.selectUpload(id).first()) ?? refuse(404, 'imports.uploadExpired');
    return { filePath: join(this.directory, id), progress: upload.progress };
  }

  /** Progress is stored in the database, since another process may answer the poll for it. */
  createProgressReporter(id: string): (fraction: number) => void {
    let storedFraction = -PROGRESS_STEP;
    let lastUpdate: Promise<unknown> = Promise.resolve();
    return fraction => {
      if (fraction - storedFraction >= PROGRESS_STEP) {
        storedFraction = fraction;
        lastUpdate = lastUpdate
          .then(() => this.selectUpload(id).update({ progress: fraction }))
          .catch(error => this.services.log.warn({ err: error }, 'Import progress update failed'));
      }
    };
  }

  async deleteUpload(id: string): Promise<void> {
    await rm(join(this.directory, id), { force: true });
    await this.selectUpload(id).delete();
  }

  private selectUpload(id: string) {
    return this.services.db('csv_uploads').where({ business_id: this.businessId, id });
  }

  private async deleteExpiredUploads(): Promise<void> {
    const expired = await this.services
      .db('csv_uploads')
      .whereRaw('created_at < now() - ?::interval', [RETENTION])
      .delete(['id']);
    await Promise.all(expired.map(({ id }) => rm(join(this.directory, id), { force: true })));
  }
}
