import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { useFormats } from '../../hooks/business';
import { useWorkspace } from '../../hooks/contexts';
import { useFormatFileSize, useUploads } from '../../hooks/files';
import { useGo } from '../../hooks/navigation';
import { size } from '../../theme';
import { Banner, ItemRow, RoundButton, Section, Surface } from '../common';
import { FileThumbnail } from './FileThumbnail';
import { RefusedUploadActions } from './RefusedUploadActions';
import { useDeleteFile } from './useDeleteFile';

const MAX_VISIBLE_UPLOADS = 50;

function UploadRow({ file, trailing }: { file: Row<'files'>; trailing?: ReactNode }) {
  const navigation = useGo();
  const formats = useFormats();
  const formatFileSize = useFormatFileSize();
  return (
    <ItemRow
      title={file.name}
      meta={[formatFileSize(file.size), formats.day(file.takenAt)]}
      leading={<FileThumbnail file={file} size={size.touch} />}
      trailing={trailing}
      onPress={() => navigation.push('File', { id: file.id })}
    />
  );
}

/** The refused and the pending uploads, for the sync screen. */
export function UploadList() {
  const { t } = useTranslation();
  const deleteFile = useDeleteFile();
  const { fileActions } = useWorkspace();
  const { pending, refused } = useUploads();
  const retryUploads = () =>
    Promise.all(refused.map(({ file }) => fileActions.retryUpload(file.id)));
  return (
    <>
      {refused.length > 1 && (
        <Banner
          text={t('files.refusedCount', { count: refused.length })}
          action={{ label: t('files.retryAll'), onPress: retryUploads }}
        />
      )}
      {refused.slice(0, MAX_VISIBLE_UPLOADS).map(({ file }) => (
        <Surface key={file.id}>
          <UploadRow
            file={file}
            trailing={
              <RoundButton
                label={t('common.delete')}
                icon={Trash}
                onPress={() => deleteFile(file)}
              />
            }
          />
          <RefusedUploadActions file={file} />
        </Surface>
      ))}
      {pending.length > 0 && (
        <Section title={t('files.uploads')}>
          {pending.slice(0, MAX_VISIBLE_UPLOADS).map(({ file }) => (
            <UploadRow key={file.id} file={file} />
          ))}
        </Section>
      )}
    </>
  );
}
