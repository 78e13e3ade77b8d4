import type { Workspace } from './workspace';

/** Stops syncing and removes the business's data from the phone. Unsent writes and files remain. */
export async function eraseSyncedData({ syncer, copy, fileTransfers, priceDownloader }: Workspace) {
  await syncer.stop();
  await Promise.all([copy.erase(), fileTransfers.eraseCache(), priceDownloader.eraseEditions()]);
}

/** Also removes unsent writes, unsent files and form drafts, for a business that was deleted. */
export async function eraseAllData(workspace: Workspace) {
  const { storage, fileCache } = workspace;
  await eraseSyncedData(workspace);
  await fileCache.evictFiles(() => false);
  await storage.removeMany(await storage.getAllKeys());
}
