import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { canEditFile } from '@jobwren/domain/files/operations';
import type { Row } from '@jobwren/domain/records/collections';
import { ActionButton, Inline, ItemRow, Page, RoundButton, Surface } from '../../components/common';
import { FileThumbnail } from '../../components/files/FileThumbnail';
import { getUploadPill } from '../../components/files/uploadPill';
import { useDeleteFile } from '../../components/files/useDeleteFile';
import { useMe } from '../../hooks/business';
import { useExportFile, useFormatFileSize, useIsFileCached } from '../../hooks/files';
import { useGo } from '../../hooks/navigation';
import { size } from '../../theme';
import { FileFacts } from './FileFacts';

export function DocumentDetails({ file }: { file: Row<'files'> }) {
  const { t } = useTranslation();
  const navigation = useGo();
  const deleteFile = useDeleteFile();
  const formatFileSize = useFormatFileSize();
  const { openFile, shareFile } = useExportFile();
  const isCached = useIsFileCached(file);
  const canEdit = canEditFile(useMe(), file);
  return (
    <Page
      title={t('files.document')}
      layout="form"
      actions={
        canEdit && (
          <RoundButton
            onBand
            label={t('common.edit')}
            icon={Pencil}
            onPress={() => navigation.push('FileForm', { id: file.id })}
          />
        )
      }
      footer={
        <Inline>
          <ActionButton
            grow
            look="tinted"
            icon={Share}
            label={t('files.share')}
            onPress={() => shareFile(file)}
          />
          <ActionButton grow label={t('files.open')} onPress={() => openFile(file)} />
        </Inline>
      }
    >
      <ItemRow
        card
        title={file.name}
        meta={[formatFileSize(file.size), isCached && t('files.savedOnPhone')]}
        pill={getUploadPill(file)}
        leading={<FileThumbnail file={file} size={size.touch} />}
      />
      <Surface>
        <FileFacts file={file} showParentLink />
      </Surface>
      {canEdit && (
        <ActionButton
          look="danger"
          icon={Trash}
          label={t('files.deleteDocument')}
          onPress={() => deleteFile(file, navigation.goBack)}
        />
      )}
    </Page>
  );
}
