import { attempt } from 'es-toolkit';
import type { FileDirectory } from '../device/files';
import { Unreachable, type Api } from './api';

interface Download {
  path: string;
  /** The name under which the response body is stored in the directory. */
  fileName: string;
  signal?: AbortSignal;
}

/** Streams the response of `GET path` into `directory`. */
export const downloadToDirectory = (
  api: Api,
  directory: FileDirectory,
  { path, fileName, signal }: Download,
) =>
  api.transfer(async ({ baseUrl, headers }) => {
    const { status, errorBody = '' } = await directory
      .downloadFile(fileName, { url: baseUrl + path, headers, signal })
      .catch(error => Promise.reject(new Unreachable(error.message)));
    // A proxy's error page is not JSON.
    const [, data] = attempt(() => JSON.parse(errorBody));
    return { status, data };
  });
