import { useTranslation } from 'react-i18next';
import { isPhoto } from '@jobwren/domain/files/fileTypes';
import { findCoordinates } from '@jobwren/domain/location/coordinates';
import { ActionButton, Facts } from '../../../components/common';
import { FileThumbnail } from '../../../components/files/FileThumbnail';
import { formatCoordinates } from '../../../components/map/format';
import { useFormats, useNames } from '../../../hooks/business';
import { useRecord } from '../../../hooks/local';
import { useGo } from '../../../hooks/navigation';
import { CardFrame, type CardProps } from './CardFrame';

const THUMBNAIL_SIZE = 80;

export function FileCard({ id, onClose }: CardProps) {
  const { t } = useTranslation();
  const go = useGo();
  const formats = useFormats();
  const getNames = useNames();
  const file = useRecord('files', id);
  const job = useRecord('jobs', file?.jobId);
  const lead = useRecord('leads', file?.leadId);
  const coordinates = findCoordinates(file);
  if (!file) {
    return null;
  }
  return (
    <CardFrame
      leading={<FileThumbnail file={file} size={THUMBNAIL_SIZE} />}
      title={file.name || t('map.photo')}
      meta={[job?.title, lead?.title]}
      actions={
        <ActionButton
          grow
          label={t(isPhoto(file) ? 'map.openPhoto' : 'map.openFile')}
          onPress={() => go.navigate('File', { id })}
        />
      }
      onClose={onClose}
    >
      <Facts
        facts={[
          { label: t('map.who'), value: getNames(file.uploaderId) },
          { label: t('map.when'), value: formats.dayAndTime(file.takenAt) },
          { label: t('map.where'), value: coordinates && formatCoordinates(coordinates) },
        ]}
      />
    </CardFrame>
  );
}
