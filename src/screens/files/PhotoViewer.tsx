import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { isPhoto } from '@jobwren/domain/files/fileTypes';
import { getFileParent, type FileParent } from '@jobwren/domain/files/parent';
import type { Row } from '@jobwren/domain/records/collections';
import { Inline, Pill, Stack, Txt } from '../../components/common';
import { getUploadPill } from '../../components/files/uploadPill';
import { useFiles } from '../../hooks/files';
import { colors, radius, space } from '../../theme';
import { FileFacts } from './FileFacts';
import { PagingButton, ViewerToolbar } from './ViewerControls';
import { ZoomablePhoto } from './ZoomablePhoto';

interface InfoPanelProps {
  photo: Row<'files'>;
  isLandscape: boolean;
  showParentLink: boolean;
}

function InfoPanel({ photo, isLandscape, showParentLink }: InfoPanelProps) {
  const pill = getUploadPill(photo);
  return (
    <SafeAreaView
      edges={isLandscape ? ['top', 'right', 'bottom'] : ['bottom']}
      style={isLandscape ? styles.sidePanel : styles.bottomPanel}
    >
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
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const [showControls, setShowControls] = useState(true);
  const photos = useFiles(gallery ?? getFileParent(photo)).filter(isPhoto);
  const index = photos.findIndex(({ id }) => id === photo.id);

  function showAdjacentPhoto(step: 1 | -1) {
    const adjacent = photos[index + step];
    if (adjacent) {
      onSelect(adjacent);
    }
  }

  return (
    <View style={[styles.screen, isLandscape && styles.landscape]}>
      <SafeAreaView edges={['left']} style={styles.photoArea}>
        {showControls && (
          <ViewerToolbar
            photo={photo}
            title={t('files.position', { number: index + 1, total: photos.length })}
          />
        )}
        <View style={styles.photoArea}>
          <ZoomablePhoto
            key={photo.id}
            photo={photo}
            onTap={() => setShowControls(!showControls)}
            onSwipe={showAdjacentPhoto}
          />
          {showControls && index > 0 && (
            <PagingButton direction="previous" onPress={() => showAdjacentPhoto(-1)} />
          )}
          {showControls && index < photos.length - 1 && (
            <PagingButton direction="next" onPress={() => showAdjacentPhoto(1)} />
          )}
        </View>
      </SafeAreaView>
      {showControls && (
        <InfoPanel photo={photo} isLandscape={isLandscape} showParentLink={!gallery} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.text },
  landscape: { flexDirection: 'row' },
  photoArea: { flex: 1, justifyContent: 'center' },
  bottomPanel: {
    maxHeight: '45%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  sidePanel: { width: '36%', backgroundColor: colors.surface },
  panelContent: { padding: space.lg },
});
