import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { FileParent } from '@jobwren/domain/files/parent';
import { isPhoto } from '@jobwren/domain/files/fileTypes';
import { useFiles } from '../../hooks/files';
import { useGo } from '../../hooks/navigation';
import { colors } from '../../theme';
import { ActionButton, Stack, Surface, Txt } from '../common';
import { AddFileButtons } from './AddFileButtons';
import { DocumentRow } from './DocumentRow';
import { PhotoGrid, PREVIEW_PHOTO_COUNT } from './PhotoGrid';
import { PhotoTile } from './PhotoTile';

interface FileGalleryProps {
  parent: FileParent;
  title?: string;
  /** Shown while there are no files. */
  emptyText?: string;
  /** Hides the document picker. */
  photosOnly?: boolean;
  /** Hides all buttons that add files. */
  readOnly?: boolean;
}

/** A card with the photos and documents of a job, lead, quote or work record. */
export function FileGallery({ parent, title, emptyText, photosOnly, readOnly }: FileGalleryProps) {
  const { t } = useTranslation();
  const navigation = useGo();
  const files = useFiles(parent);
  const [photos, documents] = partition(files, isPhoto);
  const addHint = emptyText ?? t(photosOnly ? 'files.emptyPhotos' : 'files.empty');
  return (
    <Surface title={title ?? t(photosOnly ? 'files.photos' : 'files.title')}>
      {files.length === 0 && (
        <Txt color={colors.quiet}>{readOnly ? t('files.emptyReadOnly') : addHint}</Txt>
      )}
      {!readOnly && <AddFileButtons parent={parent} photosOnly={photosOnly} />}
      {photos.length > 0 && (
        <PhotoGrid
          photos={photos.slice(0, PREVIEW_PHOTO_COUNT)}
          renderPhoto={photo => (
            <PhotoTile
              file={photo}
              onPress={() => navigation.push('File', { id: photo.id, parent })}
            />
          )}
        />
      )}
      {photos.length > PREVIEW_PHOTO_COUNT && (
        <ActionButton
          look="plain"
          label={t('files.showAll', { count: photos.length })}
          onPress={() => navigation.push('Photos', { parent })}
        />
      )}
      {documents.length > 0 && (
        <Stack gap="none">
          {documents.map(file => (
            <DocumentRow key={file.id} file={file} />
          ))}
        </Stack>
      )}
    </Surface>
  );
}
