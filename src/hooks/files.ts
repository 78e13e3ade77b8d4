import { useQuery } from '@tanstack/react-query';
import { orderBy, round } from 'es-toolkit';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileParent } from '@jobwren/domain/files/parent';
import { getDownloadName } from '@jobwren/domain/files/fileTypes';
import type { Row } from '@jobwren/domain/records/collections';
import type { FileVariant } from '../api/files';
import { useFormats } from './business';
import { useDevice, useWorkspace } from './contexts';
import { useLocal } from './local';
import { useSyncState } from './sync';

/** The files of `parent`, newest first. Queued uploads are included. */
export const useFiles = (parent: FileParent) =>
  useLocal(['files', parent], records =>
    orderBy(records.list('files', parent), ['takenAt', 'id'], ['desc']),
  );

export function useIsFileCached(file: Row<'files'>, variant?: FileVariant): boolean {
  const { fileCache } = useWorkspace();
  return useSyncExternalStore(fileCache.changed.subscribe, () => fileCache.isCached(file, variant));
}

/** A local URI of the file's content. A failed download is retried when the connection returns. */
export function useFileUri(file: Row<'files'>, variant: FileVariant) {
  const { fileCache } = useWorkspace();
  const { online } = useSyncState();
  const isAvailable = useIsFileCached(file, variant) || online;
  const { data, error, refetch } = useQuery({
    queryKey: ['fileUri', file.id, variant, isAvailable],
    queryFn: () => fileCache.fetchUri(file, variant),
  });
  return { uri: data, error, refetch };
}

export function useUploads() {
  const { uploadQueue } = useWorkspace();
  useSyncExternalStore(uploadQueue.changed.subscribe, () => uploadQueue.entries);
  return { pending: uploadQueue.pending, refused: uploadQueue.refused };
}

/** Returns functions that hand a file to other apps. They download it first if needed. */
export function useExportFile() {
  const { sharing } = useDevice();
  const { fileCache } = useWorkspace();
  const fetchLocalCopy = async (file: Row<'files'>) => ({
    uri: await fileCache.fetchUri(file),
    fileName: getDownloadName(file),
    mime: file.mime,
  });
  return {
    shareFile: async (file: Row<'files'>) => sharing.share(await fetchLocalCopy(file)),
    openFile: async (file: Row<'files'>) => sharing.open(await fetchLocalCopy(file)),
  };
}

export function useFormatFileSize() {
  const { t } = useTranslation();
  const formats = useFormats();
  return (byteCount: number) => {
    const kilobytes = Math.ceil(byteCount / 1024);
    return kilobytes < 1000
      ? t('files.kilobytes', { size: formats.number(kilobytes) })
      : t('files.megabytes', { size: formats.number(round(kilobytes / 1024, 1)) });
  };
}
