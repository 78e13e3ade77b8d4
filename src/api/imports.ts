import type { ImportOptions, ImportResult } from '@jobwren/domain/imports/imports';
import type { Api } from './api';

const IMPORT_TIMEOUT_SECONDS = 600;

export const postImport = (
  api: Api,
  path: string,
  { preview, ...body }: ImportOptions & { uploadId: string; preview: boolean },
) =>
  api.request<ImportResult>({
    method: 'POST',
    path,
    query: { preview },
    body,
    timeoutSeconds: IMPORT_TIMEOUT_SECONDS,
  });

export const fetchImportProgress = (api: Api, uploadId: string, signal?: AbortSignal) =>
  api.request<{ progress: number }>({ path: `/uploads/${uploadId}/progress`, signal });
