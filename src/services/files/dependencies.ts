import type { Api } from '../../api/api';
import type { FileSystem } from '../../device/files';
import type { LocalCopy } from '../localCopy';
import type { Outbox } from '../outbox';
import type { Phone, Replica } from '../replica';
import type { FileCache } from './fileCache';
import type { UploadQueue } from './uploadQueue';

/** The parts of a workspace that the file services use. */
export interface FileDependencies {
  api: Api;
  phone: Phone;
  fileSystem: FileSystem;
  copy: LocalCopy;
  outbox: Outbox;
  replica: Replica;
  uploadQueue: UploadQueue;
  fileCache: FileCache;
}
