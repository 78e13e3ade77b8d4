import type { Connectivity } from '../../device/device';
import { RetryLoop } from '../retryLoop';
import type { Syncer } from '../syncer';
import type { FileDependencies } from './dependencies';
import { Prefetcher } from './prefetcher';
import { Uploader } from './uploader';

/** Runs uploads and prefetching in the background while a user is signed in. */
export class FileTransfers {
  readonly uploader: Uploader;
  readonly prefetcher: Prefetcher;
  private unsubscribers: (() => void)[] = [];

  private readonly uploadLoop = new RetryLoop(signal => this.uploader.sendNext(signal));
  private readonly prefetchLoop = new RetryLoop(async signal => {
    await this.prefetcher.updateCache(signal);
    return false;
  });

  constructor(private readonly dependencies: FileDependencies) {
    this.uploader = new Uploader(dependencies);
    this.prefetcher = new Prefetcher(dependencies);
  }

  start(connectivity: Connectivity, syncer: Syncer): void {
    // Waking does not abort a transfer, so returning from the camera never restarts an upload.
    const wakeLoops = () => {
      this.uploadLoop.wake();
      this.prefetchLoop.wake();
    };
    this.unsubscribers = [
      connectivity.watch(wakeLoops),
      syncer.changed.subscribe(wakeLoops),
      this.dependencies.replica.changed.subscribe(wakeLoops),
    ];
    wakeLoops();
  }

  async stop(): Promise<void> {
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
    await Promise.all([
      this.uploadLoop.stop(),
      this.prefetchLoop.stop(),
      this.dependencies.fileCache.close(),
    ]);
  }

  /** For sign-out: stops, then removes every file from the phone except the unsent ones. */
  async eraseCache(): Promise<void> {
    const { fileCache, uploadQueue } = this.dependencies;
    await this.stop();
    await fileCache.evictFiles(uploadQueue.needsContent);
  }
}
