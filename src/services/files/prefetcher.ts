import { Refusal } from '@jobwren/domain/core/refusal';
import { isPhoto } from '@jobwren/domain/files/fileTypes';
import { isJobFinished } from '@jobwren/domain/jobs/statusPredicates';
import type { Row } from '@jobwren/domain/records/collections';
import type { FileVariant } from '../../api/files';
import type { FileDependencies } from './dependencies';

/** Keeps the files of the user's unfinished jobs on the phone, so that they open offline. */
export class Prefetcher {
  private readonly missingIds = new Set<string>();

  constructor(private readonly dependencies: FileDependencies) {}

  /** Evicts the content of files that left the phone, then downloads whatever is missing. */
  async updateCache(signal?: AbortSignal): Promise<void> {
    const { copy, replica, uploadQueue, fileCache } = this.dependencies;
    // Until the first sync ends, a missing record does not mean a deleted file.
    if (!copy.mark) {
      return;
    }
    await fileCache.evictFiles(
      id => uploadQueue.needsContent(id) || !!replica.view.get('files', id),
    );

    const files = this.listJobFiles();
    const photos = files.filter(isPhoto);
    // An image that is not from the camera is usually a plan, which is unreadable as a thumbnail.
    const documents = files.filter(file => !file.fromCamera);
    await this.downloadFiles(photos, 'thumbnail', signal);
    await this.downloadFiles(documents, 'original', signal);
  }

  /** Smallest first, so that a brief connection downloads as many files as possible. */
  private listJobFiles(): Row<'files'>[] {
    const { replica, phone } = this.dependencies;
    return replica.view
      .list('jobs', { crewIds: phone.user.id })
      .filter(job => !isJobFinished(job))
      .flatMap(job => replica.view.list('files', { jobId: job.id, uploadState: 'done' }))
      .sort((first, second) => first.size - second.size);
  }

  private async downloadFiles(files: Row<'files'>[], variant: FileVariant, signal?: AbortSignal) {
    const { fileCache } = this.dependencies;
    for (const file of files) {
      if (signal?.aborted || fileCache.isCached(file, variant) || this.missingIds.has(file.id)) {
        continue;
      }
      try {
        await fileCache.fetchUri(file, variant);
      } catch (error) {
        if (!(error instanceof Refusal && error.problem.status === 404)) {
          throw error;
        }
        this.missingIds.add(file.id);
      }
    }
  }
}
