import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  stopDownload,
  unlink,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import { v4 as uuid } from 'uuid';
import type { DownloadRequest, FileDirectory, FileSystem } from '../files';
import { toFilePath } from './filePath';

const IDLE_TIMEOUT_MS = 30_000;

/** `unlink` rejects when `path` does not exist. */
export async function removePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

function downloadToPath(toFile: string, { url, headers, signal }: DownloadRequest) {
  return new Promise<DownloadResultT>((resolve, reject) => {
    if (signal?.aborted) {
      throw new Error(`Download aborted before start: url=${url}`);
    }
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile,
      headers,
      cacheable: false,
      connectionTimeout: IDLE_TIMEOUT_MS,
      readTimeout: IDLE_TIMEOUT_MS,
      // On iOS an interrupted download that could be resumed never settles `promise`.
      resumable: () => reject(new Error(`Download interrupted: url=${url}`)),
    });
    const abortDownload = () => {
      stopDownload(jobId);
      reject(new Error(`Download aborted: url=${url}`));
    };
    signal?.addEventListener('abort', abortDownload);
    promise
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', abortDownload));
  });
}

async function openDirectory(name: string): Promise<FileDirectory> {
  const directoryPath = `${DocumentDirectoryPath}/${name}`;
  const getPath = (fileName: string) => `${directoryPath}/${fileName}`;
  await mkdir(directoryPath, { NSURLIsExcludedFromBackupKey: true });
  return {
    listFileNames: () => readdir(directoryPath),
    getUri: async fileName => `file://${encodeURI(getPath(fileName))}`,
    importFile: (fileName, sourceUri) => moveFile(toFilePath(sourceUri), getPath(fileName)),
    removeFile: fileName => removePath(getPath(fileName)),
    async downloadFile(fileName, request) {
      // Android writes the response in place, so a partial download must not have the final name.
      const temporaryPath = `${CachesDirectoryPath}/${uuid()}.download`;
      try {
        const { statusCode: status, body } = await downloadToPath(temporaryPath, request);
        if (status < 200 || status >= 300) {
          return { status, errorBody: body };
        }
        await removePath(getPath(fileName));
        await moveFile(temporaryPath, getPath(fileName));
        return { status };
      } finally {
        await removePath(temporaryPath);
      }
    },
  };
}

export const fileSystem: FileSystem = {
  openDirectory,
  readBase64: uri => readFile(toFilePath(uri), 'base64'),
  // React Native's FormData reads a part with a `uri` from disk. The uploader of react-native-fs
  // is not used: on Android it corrupts non-ASCII fields and cannot be cancelled.
  appendToForm: async (form, fieldName, { uri, name, mime }) =>
    form.append(fieldName, { uri, name, type: mime } as unknown as Blob),
};
