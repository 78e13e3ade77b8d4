import { isNil } from 'es-toolkit';
import { refuse } from '@jobwren/domain/core/refusal';
import type { FileSystem, LocalFile } from '../device/files';
import { Unreachable, type Api, type Call } from './api';

const BASE_TIMEOUT_SECONDS = 120;
const MIN_BYTES_PER_SECOND = 16_000;

export interface UploadRequest extends Pick<
  Call,
  'path' | 'query' | 'signal' | 'onUploadProgress'
> {
  /** Sent as the part named `file`. */
  file: LocalFile;
  /** Null and undefined values are omitted. */
  fields?: Record<string, string | number | boolean | null | undefined>;
}

/** Posts a multipart request. Resolves and rejects like `api.request`. */
export async function uploadFile<T>(
  api: Api,
  fileSystem: FileSystem,
  { file, fields = {}, ...call }: UploadRequest,
): Promise<T> {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (!isNil(value)) {
      body.append(name, String(value));
    }
  }
  await fileSystem.appendToForm(body, 'file', file);
  const timeoutSeconds = BASE_TIMEOUT_SECONDS + Math.ceil(file.size / MIN_BYTES_PER_SECOND);
  try {
    return await api.request<T>({ ...call, method: 'POST', body, timeoutSeconds });
  } catch (error) {
    // A reverse proxy's body limit rejects every retry too.
    if (error instanceof Unreachable && error.status === 413) {
      refuse(413, 'files.tooLargeForProxy');
    }
    throw error;
  }
}
