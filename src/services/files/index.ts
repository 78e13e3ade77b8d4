import type { FileDependencies } from './dependencies';
import { FileActions } from './fileActions';
import { FileCache } from './fileCache';
import { FileTransfers } from './fileTransfers';
import { queueLostFiles } from './lostFiles';

/** Opens one user's files on this phone. Needs no network. */
export async function openFileServices(workspace: Omit<FileDependencies, 'fileCache'>) {
  const { api, fileSystem, phone, uploadQueue, replica } = workspace;
  const fileCache = new FileCache(api, await fileSystem.openDirectory(`files-${phone.user.id}`));
  await fileCache.open();
  uploadQueue.changed.subscribe(() => replica.refresh());
  const dependencies = { ...workspace, fileCache };
  return {
    uploadQueue,
    fileCache,
    fileActions: new FileActions(dependencies),
    fileTransfers: new FileTransfers(dependencies),
    queueLostFiles: () => queueLostFiles(dependencies),
  };
}
