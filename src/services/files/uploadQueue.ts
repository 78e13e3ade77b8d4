import { Mutex, sortBy } from 'es-toolkit';
import type { Problem } from '@jobwren/domain/core/refusal';
import type { Change, Row } from '@jobwren/domain/records/collections';
import type { Storage } from '../../device/device';
import { Signal } from '../../utils/signal';
import { readAllJson } from '../storedJson';

export interface Upload {
  file: Row<'files'>;
  /** The business version at which the server stored the file. */
  uploadedVersion?: number;
  /** Why the server refused the file. */
  problem?: Problem;
  /** `file` was edited after it was queued, so the server may hold older values. */
  isEdited?: boolean;
  /** The user deleted the file, and the server may hold it already. */
  isDeleted?: boolean;
}

const KEY_PREFIX = 'uploads/';

function getUploadState({ problem, uploadedVersion }: Upload): Row<'files'>['uploadState'] {
  if (problem) {
    return 'failed';
  }
  return uploadedVersion ? 'done' : 'pending';
}

const sortByAge = (uploads: Upload[]) => sortBy(uploads, [upload => upload.file.createdAt]);

/** Files added on this phone that the local copy does not hold yet, one storage key each. */
export class UploadQueue {
  entries: readonly Upload[] = [];
  readonly changed = new Signal();
  private readonly heldIds = new Set<string>();
  private readonly mutex = new Mutex();

  constructor(private readonly storage: Storage) {}

  async open(): Promise<void> {
    this.entries = sortByAge(await readAllJson<Upload>(this.storage, KEY_PREFIX));
  }

  get pending(): Upload[] {
    return this.entries.filter(upload => !upload.isDeleted && getUploadState(upload) === 'pending');
  }

  get refused(): Upload[] {
    return this.entries.filter(upload => !upload.isDeleted && upload.problem);
  }

  /** The queued files as record changes, which the replica applies over the local copy. */
  getChanges(): Change[] {
    return this.entries.map(upload => ({
      kind: 'files',
      id: upload.file.id,
      row: upload.isDeleted ? null : { ...upload.file, uploadState: getUploadState(upload) },
    }));
  }

  isHeld = (id: string) => this.heldIds.has(id);

  /** Whether the phone may hold the only copy of a file's content. */
  needsContent = (id: string) => {
    const upload = this.findUpload(id);
    return this.isHeld(id) || (!!upload && !upload.isDeleted && !upload.uploadedVersion);
  };

  /** Exempts a file from upload and cache eviction until the returned function is called. */
  holdFile(id: string): () => void {
    this.heldIds.add(id);
    return () => {
      this.heldIds.delete(id);
      this.changed.emit();
    };
  }

  addUpload(upload: Upload): Promise<void> {
    return this.writeEntry(upload.file.id, upload);
  }

  /**
   * Atomically replaces an entry with the result of `update`, or removes it if that is null.
   * Resolves to false if `id` is not queued.
   */
  async updateUpload(
    id: string,
    update: (upload: Upload) => Upload | null | Promise<Upload | null>,
  ): Promise<boolean> {
    await this.mutex.acquire();
    try {
      const upload = this.findUpload(id);
      if (upload) {
        await this.writeEntry(id, await update(upload));
      }
      return !!upload;
    } finally {
      this.mutex.release();
    }
  }

  private findUpload(id: string): Upload | undefined {
    return this.entries.find(upload => upload.file.id === id);
  }

  private async writeEntry(id: string, upload: Upload | null): Promise<void> {
    const key = KEY_PREFIX + id;
    await (upload
      ? this.storage.setItem(key, JSON.stringify(upload))
      : this.storage.removeMany([key]));
    const others = this.entries.filter(entry => entry.file.id !== id);
    this.entries = upload ? sortByAge([...others, upload]) : others;
    this.changed.emit();
  }
}
