import type { Sharing } from '../device/device';
import { eraseCachedReports } from './reportCache';
import type { Workspace } from './workspace';

/** Stops syncing and removes the business's data from the phone. Unsent writes and files remain. */
export async function eraseSyncedData(workspace: Workspace, sharing: Sharing): Promise<void> {
  await workspace.syncer.stop();
  await Promise.all([
    workspace.copy.erase(),
    workspace.fileTransfers.eraseCache(),
    workspace.priceDownloader.eraseEditions(),
    eraseCachedReports(workspace.storage),
    sharing.eraseCopies(),
  ]);
}

/** Also removes unsent writes, unsent files and form drafts, for a business that was deleted. */
export async function eraseAllData(workspace: Workspace, sharing: Sharing): Promise<void> {
  const { storage, fileCache } = workspace;
  await eraseSyncedData(workspace, sharing);
  await fileCache.evictFiles(() => false);
  await storage.removeMany(await storage.getAllKeys());
}
