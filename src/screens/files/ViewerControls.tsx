import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { canEditFile } from '@jobwren/domain/files/operations';
import type { Row } from '@jobwren/domain/records/collections';
import { Inline, RoundButton, Tappable, Txt } from '../../components/common';
import { useDeleteFile } from '../../components/files/useDeleteFile';
import { useMe } from '../../hooks/business';
import { useExportFile } from '../../hooks/files';
import { useGo } from '../../hooks/navigation';
import { colors, radius, size, space } from '../../theme';

export function ViewerToolbar({ photo, title }: { photo: Row<'files'>; title: string }) {
  const { t } = useTranslation();
  const navigation = useGo();
  const deleteFile = useDeleteFile();
  const { shareFile } = useExportFile();
  const canEdit = canEditFile(useMe(), photo);
  return (
    <SafeAreaView edges={['top']}>
      <Inline gap="none" style={styles.toolbar}>
        <RoundButton onBand label={t('common.back')} icon={ArrowLeft} onPress={navigation.goBack} />
        <Txt variant="section" role="heading" color={colors.inverse} grow style={styles.title}>
          {title}
        </Txt>
        <RoundButton
          onBand
          label={t('files.share')}
          icon={Share}
          onPress={() => shareFile(photo)}
        />
        {canEdit && (
          <>
            <RoundButton
              onBand
              label={t('common.edit')}
              icon={Pencil}
              onPress={() => navigation.push('FileForm', { id: photo.id })}
            />
            <RoundButton
              onBand
              label={t('files.deletePhoto')}
              icon={Trash}
              onPress={() => deleteFile(photo, navigation.goBack)}
            />
          </>
        )}
      </Inline>
    </SafeAreaView>
  );
}

/** Floats over the edge of the photo, for those who cannot swipe. */
export function PagingButton({
  direction,
  onPress,
}: {
  direction: 'previous' | 'next';
  onPress(): void;
}) {
  const { t } = useTranslation();
  const Icon = direction === 'next' ? ChevronRight : ChevronLeft;
  return (
    <Tappable
      aria-label={t(`files.${direction}`)}
      onPress={onPress}
      style={[styles.paging, direction === 'next' ? styles.next : styles.previous]}
    >
      <Icon size={size.icon} color={colors.inverse} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  toolbar: { padding: space.md },
  title: { marginLeft: space.sm },
  paging: {
    position: 'absolute',
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
  previous: { left: space.md },
  next: { right: space.md },
});
