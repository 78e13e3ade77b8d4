import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { getStoragePath } from '@jobwren/domain/files/addFile';
import type { Row } from '@jobwren/domain/records/collections';
import type { BackgroundTask } from '../background/task';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { resizePhoto } from './images';

// FILES_DIR/<businessId>/<fileId>/ holds a file's original and, for a photo, its thumbnail.
// An upload is assembled in FILES_DIR/staging/ and renamed into place when it is complete.

type StoredFile = Pick<Row<'files'>, 'path'>;

export const ORIGINAL_NAME = 'original';
export const THUMBNAIL_NAME = 'thumbnail.jpg';
const STAGING_TTL_MS = 24 * 3600_000;

export const getFileDirectory = (settings: Settings, file: StoredFile) =>
  resolve(settings.FILES_DIR, file.path);

export const removeDirectory = (path: string) => rm(path, { recursive: true, force: true });

/** Returns the file exactly as it was uploaded. */
export const readStoredFile = (settings: Settings, file: StoredFile): Promise<Buffer> =>
  readFile(join(getFileDirectory(settings, file), ORIGINAL_NAME));

/** Returns a photo as an upright JPEG without EXIF metadata, for emails and PDFs. */
export const readPhoto = (settings: Settings, file: StoredFile, maxDimension = 1600) =>
  resizePhoto(join(getFileDirectory(settings, file), ORIGINAL_NAME), maxDimension);

const getStagingRoot = (settings: Settings) => resolve(settings.FILES_DIR, 'staging');

/** Creates the directory of one upload. Its name starts with its creation time. */
export async function createStagingDirectory(settings: Settings): Promise<string> {
  const directory = join(getStagingRoot(settings), `${Date.now()}-${randomUUID()}`);
  await mkdir(directory, { recursive: true });
  return directory;
}

/** Removes the staging directories that a crashed process left behind. */
export async function removeAbandonedUploads({ settings }: Services): Promise<void> {
  const stagingRoot = getStagingRoot(settings);
  await mkdir(stagingRoot, { recursive: true });
  const isExpired = (name: string) => parseInt(name, 10) < Date.now() - STAGING_TTL_MS;
  for (const name of (await readdir(stagingRoot)).filter(isExpired)) {
    await removeDirectory(join(stagingRoot, name));
  }
}

export async function moveToStorage(
  settings: Settings,
  stagingDirectory: string,
  file: StoredFile,
): Promise<void> {
  const directory = getFileDirectory(settings, file);
  await mkdir(dirname(directory), { recursive: true });
  // An earlier attempt may have been moved here before its transaction failed.
  await removeDirectory(directory);
  await rename(stagingDirectory, directory);
}

/** Runs after a file's record is deleted. The id of a deleted file is never accepted again. */
export const removeStoredFile: BackgroundTask = ({ settings }, subject) =>
  removeDirectory(getFileDirectory(settings, { path: getStoragePath(subject) }));
