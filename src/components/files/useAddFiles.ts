import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileParent } from '@jobwren/domain/files/parent';
import { FileReadError, type LocalFile } from '../../device/files';
import { useFormats } from '../../hooks/business';
import { useDevice, useWorkspace } from '../../hooks/contexts';
import { explain } from '../../hooks/feedback';
import { useGetCurrentPosition } from '../../hooks/location';
import type { AddFileOptions } from '../../services/files/fileActions';

const MAX_PHOTOS_PER_PICK = 30;

/** Adds files to `parent` from the camera, the gallery or the document picker. */
export function useAddFiles(parent: FileParent) {
  const { t } = useTranslation();
  const formats = useFormats();
  const device = useDevice();
  const { fileActions } = useWorkspace();
  const getCurrentPosition = useGetCurrentPosition();
  const [cameraError, setCameraError] = useState<'denied' | 'unavailable'>();
  const [errors, setErrors] = useState<string[]>([]);

  // Pickers name photos with random ids.
  function renamePhoto(file: LocalFile): LocalFile {
    const now = new Date().toISOString();
    const name = t('files.photoName', { date: formats.date(now), time: formats.time(now) });
    return { ...file, name };
  }

  /** One refused file does not stop the others. */
  async function addFiles(files: LocalFile[], options: Omit<AddFileOptions, 'parent'>) {
    for (const file of files) {
      try {
        await fileActions.addFile(file, { ...options, parent });
      } catch (error) {
        const message = t('files.notAdded', { name: file.name, reason: explain(error) });
        setErrors(previous => [...previous, message]);
      }
    }
  }

  async function addPickedFiles(files: LocalFile[]) {
    if (files.length > 0) {
      await addFiles(files, { location: getCurrentPosition() });
    }
  }

  async function takePhoto() {
    // GPS is slow to start with no signal, so it starts while the camera is open.
    const hasPermission = (await device.location.checkPermission()) === 'granted';
    const positionBefore = hasPermission ? getCurrentPosition() : null;
    const result = await device.photoPicker.takePhoto();
    if (result.status === 'taken') {
      const location = getCurrentPosition().then(position => position ?? positionBefore);
      await addFiles([renamePhoto(result.file)], { fromCamera: true, location });
    } else if (result.status !== 'cancelled') {
      setCameraError(result.status);
    }
  }

  async function pickPhotos() {
    const photos = await device.photoPicker.pickPhotos({ limit: MAX_PHOTOS_PER_PICK });
    await addPickedFiles(photos.map(renamePhoto));
  }

  async function pickDocuments() {
    await addPickedFiles(await device.documentPicker.pickDocuments({ multiple: true }));
  }

  const captureErrors = (action: () => Promise<void>) => async () => {
    setCameraError(undefined);
    setErrors([]);
    try {
      await action();
    } catch (error) {
      setErrors([error instanceof FileReadError ? t('files.unreadable') : explain(error)]);
    }
  };

  return {
    takePhoto: captureErrors(takePhoto),
    pickPhotos: captureErrors(pickPhotos),
    pickDocuments: captureErrors(pickDocuments),
    cameraError,
    errors,
  };
}
