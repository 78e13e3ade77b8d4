import { chunk, groupBy } from 'es-toolkit';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isPhoto } from '@jobwren/domain/files/fileTypes';
import type { Row } from '@jobwren/domain/records/collections';
import { dayOf } from '@jobwren/domain/time/zone';
import { LongList, Page, Txt } from '../../components/common';
import { PhotoGrid, usePhotoColumnCount } from '../../components/files/PhotoGrid';
import { PhotoTile } from '../../components/files/PhotoTile';
import { useBusiness, useFormats } from '../../hooks/business';
import { useFiles } from '../../hooks/files';
import type { ScreenProps } from '../../hooks/navigation';
import { space } from '../../theme';

/** Splits `photos` into list rows. The first row of each day carries that day. */
function buildRows(photos: Row<'files'>[], columnCount: number, timeZone: string) {
  const photosByDay = groupBy(photos, photo => dayOf(photo.takenAt, timeZone));
  return Object.entries(photosByDay).flatMap(([day, dayPhotos]) =>
    chunk(dayPhotos, columnCount).map((rowPhotos, index) => ({
      key: `${day}/${index}`,
      day: index === 0 ? day : null,
      photos: rowPhotos,
    })),
  );
}

/** All photos of a job, lead or quote, grouped by day. */
export function PhotosScreen({ route, navigation }: ScreenProps<'Photos'>) {
  const { t } = useTranslation();
  const { parent } = route.params;
  const formats = useFormats();
  const { timeZone } = useBusiness();
  const columnCount = usePhotoColumnCount();
  const photos = useFiles(parent).filter(isPhoto);
  const renderPhoto = (photo: Row<'files'>) => (
    <PhotoTile file={photo} onPress={() => navigation.push('File', { id: photo.id, parent })} />
  );
  return (
    <Page
      title={t('files.photos')}
      subtitle={t('files.photoCount', { count: photos.length })}
      layout="fill"
    >
      <LongList
        singleColumn
        items={buildRows(photos, columnCount, timeZone)}
        keyOf={row => row.key}
        renderRow={row => (
          <>
            {row.day && (
              <Txt variant="section" role="heading" style={styles.day}>
                {formats.date(row.day)}
              </Txt>
            )}
            <PhotoGrid photos={row.photos} renderPhoto={renderPhoto} />
          </>
        )}
        empty={{ icon: Images, title: t('files.noPhotos') }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ day: { paddingVertical: space.sm } });
