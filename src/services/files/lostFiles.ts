import { problem } from '@jobwren/domain/core/refusal';
import { fetchUploadedFileIds } from '../../api/files';
import type { FileDependencies } from './dependencies';

/**
 * Runs after the server was restored from a backup, before the local copy is replaced. Each file
 * that this user uploaded, that the server lost and that is still cached, is queued as refused.
 */
export async function queueLostFiles(dependencies: FileDependencies): Promise<void> {
  const { api, copy, phone, fileCache, uploadQueue } = dependencies;
  const unconfirmed = uploadQueue.entries.filter(
    entry => entry.uploadedVersion && !entry.isDeleted,
  );
  const uploadedFiles = [
    ...copy.records.list('files', { uploaderId: phone.user.id }),
    ...unconfirmed.map(entry => entry.file),
  ].filter(file => fileCache.isCached(file));
  if (uploadedFiles.length === 0) {
    return;
  }
  const storedIds = await fetchUploadedFileIds(api, phone.user.id);
  for (const file of uploadedFiles.filter(({ id }) => !storedIds.has(id))) {
    await uploadQueue.addUpload({ file, problem: problem(410, 'files.lost') });
  }
}
