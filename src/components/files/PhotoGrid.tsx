import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Row } from '@jobwren/domain/records/collections';
import { space } from '../../theme';
import { useIsWide } from '../common';

/** Fills whole rows of both three and four columns. */
export const PREVIEW_PHOTO_COUNT = 12;

export const usePhotoColumnCount = () => (useIsWide() ? 4 : 3);

interface PhotoGridProps {
  photos: Row<'files'>[];
  renderPhoto(photo: Row<'files'>): ReactNode;
}

/** A short grid for use inside a scrolling page. It is not virtualized. */
export function PhotoGrid({ photos, renderPhoto }: PhotoGridProps) {
  // Slightly under the exact share, so that rounding never wraps a row early.
  const width = `${99.99 / usePhotoColumnCount()}%` as const;
  return (
    <View style={styles.grid}>
      {photos.map(photo => (
        <View key={photo.id} style={[styles.cell, { width }]}>
          {renderPhoto(photo)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
});
