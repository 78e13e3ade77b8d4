import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import {
  MAX_IMPORT_BYTES,
  refuseOversizedImport,
  type CsvUpload,
  type ImportOptions,
} from '@jobwren/domain/imports/imports';
import { postImport } from '../../api/imports';
import { uploadFile } from '../../api/upload';
import type { LocalFile } from '../../device/files';
import { useDevice, useWorkspace } from '../../hooks/contexts';

type UploadOptions = ImportOptions & { uploadId: string };

/** The three requests of an import to `path`: upload, preview and confirmation. */
export function useCsvImport(path: string) {
  const { api } = useWorkspace();
  const { documentPicker, fileSystem } = useDevice();
  const [uploadFraction, setUploadFraction] = useState(0);
  const [previousOptions, setPreviousOptions] = useState<ImportOptions>();

  const upload = useMutation({
    networkMode: 'always',
    mutationFn(file: LocalFile) {
      if (file.size > MAX_IMPORT_BYTES) {
        refuseOversizedImport();
      }
      const request = { path: `${path}/upload`, file, onUploadProgress: setUploadFraction };
      return uploadFile<CsvUpload>(api, fileSystem, request);
    },
  });
  const preview = useMutation({
    networkMode: 'always',
    mutationFn: (options: UploadOptions) => postImport(api, path, { ...options, preview: true }),
  });
  const confirmation = useMutation({
    networkMode: 'always',
    mutationFn: (options: UploadOptions) => postImport(api, path, { ...options, preview: false }),
  });

  /** Returns to the mapping step, which starts from `options` or else from the suggestion. */
  function resetPreview(options?: ImportOptions) {
    setPreviousOptions(options);
    preview.reset();
    confirmation.reset();
  }

  async function pickFile() {
    const [file] = await documentPicker.pickDocuments({ types: ['csv'] });
    if (file) {
      resetPreview();
      setUploadFraction(0);
      upload.mutate(file);
    }
  }

  return { upload, uploadFraction, previousOptions, preview, confirmation, pickFile, resetPreview };
}

export type CsvImport = ReturnType<typeof useCsvImport>;
