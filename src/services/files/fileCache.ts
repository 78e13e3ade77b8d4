import { Semaphore } from 'es-toolkit';
import type { Api } from '../../api/api';
import { downloadFile, type FileVariant } from '../../api/files';
import type { FileDirectory } from '../../device/files';
import { Signal } from '../../utils/signal';

const MAX_CONCURRENT_DOWNLOADS = 2;

const getFileName = (id: string, variant: FileVariant) => `${id}.${variant}`;
const getFileId = (fileName: string) => fileName.replace(/\..*/, '');

/** File content on this phone: queued uploads and downloads. Content never changes. */
export class FileCache {
  readonly changed = new Signal();
  private fileNames = new Set<string>();
  /** Holds downloads in progress too, so that concurrent callers share one. */
  private readonly uris = new Map<string, Promise<string>>();
  // One limit for each variant, so that opening a file never waits for a gallery of thumbnails.
  private readonly semaphores = {
    original: new Semaphore(MAX_CONCURRENT_DOWNLOADS),
    thumbnail: new Semaphore(MAX_CONCURRENT_DOWNLOADS),
  };
  private readonly abortController = new AbortController();

  constructor(
    private readonly api: Api,
    private readonly directory: FileDirectory,
  ) {}

  async open(): Promise<void> {
    this.fileNames = new Set(await this.directory.listFileNames());
  }

  /** Aborts downloads in progress and waits for them to end. */
  async close(): Promise<void> {
    this.abortController.abort();
    await Promise.allSettled([...this.uris.values()]);
  }

  /** Whether `fetchUri` works offline. An original also serves as its own thumbnail. */
  isCached({ id }: { id: string }, variant: FileVariant = 'original'): boolean {
    return [variant, 'original' as const].some(each => this.fileNames.has(getFileName(id, each)));
  }

  /** Resolves to a local URI of the file's content, and downloads the content if needed. */
  fetchUri(file: { id: string }, variant: FileVariant = 'original'): Promise<string> {
    const fileName = getFileName(file.id, variant);
    if (!this.fileNames.has(fileName) && this.isCached(file)) {
      return this.fetchUri(file);
    }
    let uri = this.uris.get(fileName);
    if (!uri) {
      uri = this.ensureDownloaded(file.id, variant).then(() => this.directory.getUri(fileName));
      uri.catch(() => this.uris.delete(fileName));
      this.uris.set(fileName, uri);
    }
    return uri;
  }

  async importOriginal(id: string, sourceUri: string): Promise<void> {
    const fileName = getFileName(id, 'original');
    await this.directory.importFile(fileName, sourceUri);
    this.fileNames.add(fileName);
    this.changed.emit();
  }

  async evictFiles(shouldKeep: (id: string) => boolean): Promise<void> {
    for (const fileName of [...this.fileNames]) {
      if (!shouldKeep(getFileId(fileName))) {
        this.fileNames.delete(fileName);
        this.uris.delete(fileName);
        await this.directory.removeFile(fileName);
      }
    }
  }

  private async ensureDownloaded(id: string, variant: FileVariant): Promise<void> {
    const fileName = getFileName(id, variant);
    if (this.fileNames.has(fileName)) {
      return;
    }
    const { signal } = this.abortController;
    await this.semaphores[variant].acquire();
    try {
      await downloadFile(this.api, this.directory, { id, variant, fileName, signal });
    } finally {
      this.semaphores[variant].release();
    }
    this.fileNames.add(fileName);
    this.changed.emit();
  }
}
