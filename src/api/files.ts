import { pick } from 'es-toolkit';
import { fileInput } from '@jobwren/domain/files/addFile';
import type { Row } from '@jobwren/domain/records/collections';
import type { FileDirectory, FileSystem } from '../device/files';
import type { Api } from './api';
import { downloadToDirectory } from './download';
import { fetchRecordPage } from './records';
import { uploadFile } from './upload';

export type FileVariant = 'original' | 'thumbnail';

export const postFile = (
  api: Api,
  fileSystem: FileSystem,
  { file, uri, signal }: { file: Row<'files'>; uri: string; signal?: AbortSignal },
) =>
  uploadFile<Row<'files'>>(api, fileSystem, {
    path: '/files',
    fields: pick(file, fileInput.keyof().options),
    file: { uri, name: file.id, mime: file.mime, size: file.size },
    signal,
  });

export const cancelUpload = (api: Api, id: string, signal?: AbortSignal) =>
  api.request({ method: 'DELETE', path: `/files/${id}/upload`, signal });

export async function fetchUploadedFileIds(api: Api, uploaderId: string): Promise<Set<string>> {
  const ids = new Set<string>();
  let cursor: string | null = null;
  do {
    const query: object = { uploaderId, cursor, limit: 500 };
    const page = await fetchRecordPage<'files'>(api, '/files', query);
    page.items.forEach(file => ids.add(file.id));
    cursor = page.next;
  } while (cursor);
  return ids;
}

interface FileDownload {
  id: string;
  variant: FileVariant;
  /** The name under which the content is stored in the directory. */
  fileName: string;
  signal?: AbortSignal;
}

export const downloadFile = (
  api: Api,
  directory: FileDirectory,
  { id, variant, ...download }: FileDownload,
) =>
  downloadToDirectory(api, directory, {
    ...download,
    path: variant === 'thumbnail' ? `/files/${id}/thumbnail` : `/files/${id}`,
  });
