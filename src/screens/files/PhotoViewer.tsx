import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { isPhoto } from '@jobwren/domain/files/fileTypes';
import { canEditFile } from '@jobwren/domain/files/operations';
import { getFileParent, type FileParent } from '@jobwren/domain/files/parent';
import type { Row } from '@jobwren/domain/records/collections';
import { Inline, Pill, RoundButton, Stack, Txt } from '../../components/common';
import { getUploadPill } from '../../components/files/uploadPill';
import { useDeleteFile } from '../../components/files/useDeleteFile';
import { useMe } from '../../hooks/business';
import { useExportFile, useFiles } from '../../hooks/files';
import { useGo } from '../../hooks/navigation';
import { colors, radius, size, space } from '../../theme';
import { FileFacts } from './FileFacts';
import { ZoomablePhoto } from './ZoomablePhoto';

interface ToolbarProps {
  photo: Row<'files'>;
  title: string;
  onDelete(): unknown;
}

function Toolbar({ photo, title, onDelete }: ToolbarProps) {
  const { t } = useTranslation();
  const navigation = useGo();
  const { shareFile } = useExportFile();
  const canEdit = canEditFile(useMe(), photo);
  return (
    <SafeAreaView edges={['top', 'left', 'right']}>
      <Inline gap="none" style={styles.toolbar}>
        <RoundButton onBand label={t('common.back')} icon={ArrowLeft} onPress={navigation.goBack} />
        <Txt
          variant="section"
          role="heading"
          color={colors.inverse}
          figures
          grow
          style={styles.title}
        >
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
            <RoundButton onBand label={t('files.deletePhoto')} icon={Trash} onPress={onDelete} />
          </>
        )}
      </Inline>
    </SafeAreaView>
  );
}

function InfoPanel({ photo, showParentLink }: { photo: Row<'files'>; showParentLink: boolean }) {
  const pill = getUploadPill(photo);
  return (
    <SafeAreaView edges={['bottom']} style={styles.panel}>
      <ScrollView alwaysBounceVertical={false}>
        <Stack style={styles.panelContent}>
          <Inline>
            <Txt variant="section" grow>
              {photo.name}
            </Txt>
            {pill && <Pill {...pill} />}
          </Inline>
          <FileFacts file={photo} showParentLink={showParentLink} />
        </Stack>
      </ScrollView>
    </SafeAreaView>
  );
}

interface PhotoViewerProps {
  photo: Row<'files'>;
  /** The gallery to page through. Defaults to all photos of the same job, lead or quote. */
  gallery?: FileParent;
  onSelect(photo: Row<'files'>): void;
}

/** A full-screen photo. A tap hides or shows the controls. */
export function PhotoViewer({ photo, gallery, onSelect }: PhotoViewerProps) {
  const { t } = useTranslation();
  const navigation = useGo();
  const deleteFile = useDeleteFile();
  const [showControls, setShowControls] = useState(true);
  const photos = useFiles(gallery ?? getFileParent(photo)).filter(isPhoto);
  const index = photos.findIndex(({ id }) => id === photo.id);

  function showAdjacentPhoto(step: 1 | -1) {
    const adjacent = photos[index + step];
    if (adjacent) {
      onSelect(adjacent);
    }
  }

  async function deletePhoto() {
    if (await deleteFile(photo)) {
      navigation.goBack();
    }
  }

  return (
    <View style={styles.screen}>
      {showControls && (
        <Toolbar
          photo={photo}
          title={t('files.position', { number: index + 1, total: photos.length })}
          onDelete={deletePhoto}
        />
      )}
      <View style={styles.stage}>
        <ZoomablePhoto
          key={photo.id}
          photo={photo}
          onTap={() => setShowControls(!showControls)}
          onSwipe={showAdjacentPhoto}
        />
        {showControls && index > 0 && (
          <View style={[styles.arrow, styles.previous]}>
            <RoundButton
              onBand
              label={t('files.previous')}
              icon={ChevronLeft}
              onPress={() => showAdjacentPhoto(-1)}
            />
          </View>
        )}
        {showControls && index < photos.length - 1 && (
          <View style={[styles.arrow, styles.next]}>
            <RoundButton
              onBand
              label={t('files.next')}
              icon={ChevronRight}
              onPress={() => showAdjacentPhoto(1)}
            />
          </View>
        )}
      </View>
      {showControls && <InfoPanel photo={photo} showParentLink={!gallery} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.text },
  toolbar: { padding: space.md },
  title: { marginLeft: space.sm },
  stage: { flex: 1, justifyContent: 'center' },
  arrow: { position: 'absolute', borderRadius: radius.round, backgroundColor: colors.scrim },
  previous: { left: space.md },
  next: { right: space.md },
  panel: {
    width: '100%',
    maxWidth: size.formWidth,
    maxHeight: '45%',
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  panelContent: { padding: space.lg },
});
