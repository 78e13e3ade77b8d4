import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Request, Response } from 'express';
import { refuse } from '@jobwren/domain/core/refusal';
import { MAX_IMPORT_BYTES, refuseOversizedImport } from '@jobwren/domain/imports/imports';
import { receiveMultipartFile } from '../http/multipartFile';
import type { Services } from '../services';

const RETENTION = '1 day';
const PROGRESS_STEP = 0.05;

export async function deleteExpiredCsvUploads(services: Services): Promise<void> {
  const expired = await services
    .db('csv_uploads')
    .whereRaw('created_at < now() - ?::interval', [RETENTION])
    .select('business_id as businessId', 'id');
  for (const { businessId, id } of expired) {
    await new CsvUploads(services, businessId).deleteUpload(id);
  }
}

/** One business's uploaded CSV files. Mapping, preview and import all read the same upload. */
export class CsvUploads {
  constructor(
    private readonly services: Services,
    private readonly businessId: string,
  ) {}

  /** Stores the request's multipart `file`, and returns the upload's id. */
  async receiveFile(request: Request, response: Response): Promise<string> {
    const id = randomUUID();
    await this.services.db('csv_uploads').insert({ business_id: this.businessId, id });
    await receiveMultipartFile(request, response, {
      filePath: this.getFilePath(id),
      maxBytes: MAX_IMPORT_BYTES,
      refuseOversizedFile: refuseOversizedImport,
    });
    return id;
  }

  async findUpload(id: string): Promise<{ filePath: string; progress: number }> {
    const upload = (await this.selectUpload(id).first()) ?? refuse(404, 'imports.uploadExpired');
    return { filePath: this.getFilePath(id), progress: upload.progress };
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
    await rm(this.getFilePath(id), { force: true });
    await this.selectUpload(id).delete();
  }

  private selectUpload(id: string) {
    return this.services.db('csv_uploads').where({ business_id: this.businessId, id });
  }

  private getFilePath(id: string): string {
    return join(this.services.settings.FILES_DIR, this.businessId, 'imports', id);
  }
}
