import { xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { isPhoto } from '@jobwren/domain/files/fileTypes';
import type { Row } from '@jobwren/domain/records/collections';
import { useFiles } from '../../hooks/files';
import { Stack, Txt } from '../common';
import { usePagedRows } from '../common/usePagedRows';
import { Labelled, useField, type FieldProps } from '../form/Labelled';
import { AddFileButtons } from './AddFileButtons';
import { PhotoGrid, PREVIEW_PHOTO_COUNT } from './PhotoGrid';
import { PhotoTile } from './PhotoTile';

interface JobPhotosFieldProps extends FieldProps {
  jobId: string;
  /** The maximum number of selected photos. */
  max: number;
}

const isUploaded = (photo: Row<'files'>) => photo.uploadState === 'done';

/**
 * Selects among a job's photos. Its value is an array of file ids. Only uploaded photos can be
 * selected, because the write that references them would reach the server before a queued upload.
 */
export function JobPhotosField({ jobId, max, ...field }: JobPhotosFieldProps) {
  const { t } = useTranslation();
  const { value, change, error } = useField<string[]>(field);
  const photos = useFiles({ jobId }).filter(isPhoto);
  const { visibleRows, showMoreButton } = usePagedRows(photos, PREVIEW_PHOTO_COUNT);
  const selectedIds = value.filter(id => photos.some(photo => photo.id === id));
  const summary =
    photos.length === 0
      ? t('files.noJobPhotos')
      : t('files.selectedCount', { count: selectedIds.length, max });

  function renderPhoto(photo: Row<'files'>) {
    const selected = selectedIds.includes(photo.id);
    return (
      <PhotoTile
        file={photo}
        selected={selected}
        disabled={!selected && (!isUploaded(photo) || selectedIds.length >= max)}
        onPress={() => change(xor(selectedIds, [photo.id]))}
      />
    );
  }

  return (
    <Labelled hint={summary} {...field} error={error}>
      <Stack gap="sm">
        <AddFileButtons parent={{ jobId }} photosOnly />
        {photos.length > 0 && <PhotoGrid photos={visibleRows} renderPhoto={renderPhoto} />}
        {showMoreButton}
        {!photos.every(isUploaded) && <Txt variant="meta">{t('files.pendingNotSelectable')}</Txt>}
      </Stack>
    </Labelled>
  );
}
