import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Row } from '@jobwren/domain/records/collections';
import { useFormats } from '../../hooks/business';
import { useExportFile, useFormatFileSize, useIsFileCached } from '../../hooks/files';
import { useGo } from '../../hooks/navigation';
import { colors, size } from '../../theme';
import { ItemRow, RoundButton } from '../common';
import { useAction } from '../common/Tappable';
import { FileThumbnail } from './FileThumbnail';
import { getUploadPill } from './uploadPill';

/** Pressing the row opens the document. The button beside it opens the document's details. */
export function DocumentRow({ file }: { file: Row<'files'> }) {
  const { t } = useTranslation();
  const navigation = useGo();
  const formats = useFormats();
  const formatFileSize = useFormatFileSize();
  const isCached = useIsFileCached(file);
  const { openFile } = useExportFile();
  const { run: openDocument, slow: isDownloading } = useAction(() => openFile(file));
  const pill = getUploadPill(file);
  return (
    <ItemRow
      title={file.name}
      meta={[
        formatFileSize(file.size),
        !pill && (isCached ? t('files.savedOnPhone') : formats.date(file.takenAt)),
      ]}
      pill={pill}
      leading={
        isDownloading ? (
          <ActivityIndicator aria-hidden color={colors.quiet} style={styles.spinner} />
        ) : (
          <FileThumbnail file={file} size={size.touch} />
        )
      }
      trailing={
        <RoundButton
          label={t('files.details', { name: file.name })}
          icon={Info}
          onPress={() => navigation.push('File', { id: file.id })}
        />
      }
      onPress={openDocument}
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: size.touch, height: size.touch } });
