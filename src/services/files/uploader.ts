import { minBy, pick, pickBy } from 'es-toolkit';
import { refuse, Refusal, type Problem } from '@jobwren/domain/core/refusal';
import { fileWrites } from '@jobwren/domain/files/operations';
import { getParentRef } from '@jobwren/domain/files/parent';
import type { Row } from '@jobwren/domain/records/collections';
import { cancelUpload, postFile } from '../../api/files';
import { Signal } from '../../utils/signal';
import type { FileDependencies } from './dependencies';
import type { Upload } from './uploadQueue';

const MAX_SERVER_ERRORS = 3;
const TRANSIENT_STATUSES = [408, 429, 503];

/** Sends queued files one at a time, apart from the write queue. Every step is safe to repeat. */
export class Uploader {
  readonly refused = new Signal<Problem>();
  private readonly attemptCounts = new Map<string, number>();
  private readonly serverErrorCounts = new Map<string, number>();

  constructor(private readonly dependencies: FileDependencies) {}

  /** Resolves to false if nothing was ready to send. Rejects if the step must be retried later. */
  async sendNext(signal?: AbortSignal): Promise<boolean> {
    await this.removeConfirmedUploads();
    // Taking the least attempted file keeps one that always times out from blocking the others.
    const upload = minBy(
      this.dependencies.uploadQueue.entries.filter(entry => this.isReady(entry)),
      ({ file }) => this.attemptCounts.get(file.id) ?? 0,
    );
    if (!upload) {
      return false;
    }
    const { file } = upload;
    incrementCount(this.attemptCounts, file.id);
    try {
      await (upload.isDeleted ? this.sendDeletion(file, signal) : this.sendFile(file, signal));
    } catch (error) {
      if (!(error instanceof Refusal) || this.shouldRetry(file.id, error.problem)) {
        throw error;
      }
      await this.recordRefusal(upload, error.problem);
    }
    return true;
  }

  private isReady({ file, problem, uploadedVersion, isDeleted }: Upload): boolean {
    const { uploadQueue, outbox } = this.dependencies;
    if (isDeleted) {
      return true;
    }
    if (problem || uploadedVersion || uploadQueue.isHeld(file.id)) {
      return false;
    }
    const parentId = getParentRef(file).id;
    const isParentUnsynced = outbox.entries.some(entry => entry.makes.includes(parentId));
    return !isParentUnsynced;
  }

  private shouldRetry(id: string, { status }: Problem): boolean {
    return status === 500
      ? incrementCount(this.serverErrorCounts, id) < MAX_SERVER_ERRORS
      : TRANSIENT_STATUSES.includes(status);
  }

  private async sendFile(file: Row<'files'>, signal?: AbortSignal): Promise<void> {
    const { api, fileSystem, fileCache, uploadQueue } = this.dependencies;
    if (!fileCache.isCached(file)) {
      refuse(404, 'files.localCopyMissing');
    }
    const uri = await fileCache.fetchUri(file);
    const { version } = await postFile(api, fileSystem, { file, uri, signal });
    await uploadQueue.updateUpload(file.id, upload => ({ ...upload, uploadedVersion: version }));
  }

  private async sendDeletion(file: Row<'files'>, signal?: AbortSignal): Promise<void> {
    await cancelUpload(this.dependencies.api, file.id, signal);
    await this.dependencies.uploadQueue.updateUpload(file.id, () => null);
  }

  private async recordRefusal({ file, isDeleted }: Upload, problem: Problem): Promise<void> {
    // A deletion is refused when the server never received the file.
    const isObsolete = isDeleted || problem.code === 'files.deleted';
    await this.dependencies.uploadQueue.updateUpload(file.id, upload =>
      isObsolete ? null : { ...upload, problem },
    );
    if (!isObsolete) {
      this.refused.emit(problem);
    }
  }

  /** An entry stays queued, and so visible, until the local copy has caught up with its upload. */
  private async removeConfirmedUploads(): Promise<void> {
    const { uploadQueue, copy } = this.dependencies;
    const isConfirmed = ({ file, problem, isDeleted, uploadedVersion = Infinity }: Upload) =>
      !problem &&
      !isDeleted &&
      (!!copy.records.get('files', file.id) || uploadedVersion <= (copy.mark?.version ?? 0));

    for (const { file } of uploadQueue.entries.filter(isConfirmed)) {
      await uploadQueue.updateUpload(file.id, async upload => {
        if (!isConfirmed(upload)) {
          return upload;
        }
        await this.queueLateEdits(upload);
        return null;
      });
    }
  }

  /** Edits made while the upload was in flight become an ordinary write. */
  private async queueLateEdits({ file, isEdited }: Upload): Promise<void> {
    const { copy, replica } = this.dependencies;
    const stored = copy.records.get('files', file.id);
    if (!isEdited || !stored) {
      return;
    }
    const edits = pickBy(pick(file, ['name', 'lat', 'lng']), (value, key) => value !== stored[key]);
    if (Object.keys(edits).length > 0 && replica.view.get('files', file.id)) {
      await replica.perform(fileWrites.update, { ...edits, id: file.id });
    }
  }
}

function incrementCount(counts: Map<string, number>, id: string): number {
  const count = (counts.get(id) ?? 0) + 1;
  counts.set(id, count);
  return count;
}
