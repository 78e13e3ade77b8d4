import { v4 as uuid } from 'uuid';
import type { Storage } from '../device/device';
import { readJson } from './storedJson';

/** The version of everything in one user's storage. Raising it requires a migration in this file. */
export const STORAGE_FORMAT = 1;

const METADATA_KEY = 'about';

interface StorageMetadata {
  format: number;
  deviceId: string;
}

/** The storage was written by a newer app. Opening it could corrupt the queue. */
export class UnsupportedStorageFormat extends Error {}

/** Returns the storage's metadata, and writes it on first use. */
export async function openStorageMetadata(storage: Storage): Promise<StorageMetadata> {
  const stored = await readJson<StorageMetadata>(storage, METADATA_KEY);
  if (!stored) {
    const metadata = { format: STORAGE_FORMAT, deviceId: uuid() };
    await storage.setItem(METADATA_KEY, JSON.stringify(metadata));
    return metadata;
  }
  if (stored.format > STORAGE_FORMAT) {
    throw new UnsupportedStorageFormat(`Storage format ${stored.format} exceeds ${STORAGE_FORMAT}`);
  }
  return stored;
}
