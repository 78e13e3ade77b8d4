import type { Row } from '@jobwren/domain/records/collections';
import { Unreachable } from '../api/api';
import type { FileVariant } from '../api/files';
import { useDevice, useWorkspace } from './contexts';

/** Returns a reader of a file's content as base64. It gives null offline for an uncached file. */
export function useFileReader() {
  const { fileSystem } = useDevice();
  const { fileCache, syncer } = useWorkspace();
  return async (file: Row<'files'>, variant?: FileVariant): Promise<string | null> => {
    if (!syncer.state.online && !fileCache.isCached(file, variant)) {
      return null;
    }
    return fileCache
      .fetchUri(file, variant)
      .then(uri => fileSystem.readBase64(uri))
      .catch(error => (error instanceof Unreachable ? null : Promise.reject(error)));
  };
}
