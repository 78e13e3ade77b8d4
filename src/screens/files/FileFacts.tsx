import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { getParentRef } from '@jobwren/domain/files/parent';
import { findCoordinates } from '@jobwren/domain/location/coordinates';
import type { Row } from '@jobwren/domain/records/collections';
import { ActionButton, Banner, Facts, Inline } from '../../components/common';
import { RefusedUploadActions } from '../../components/files/RefusedUploadActions';
import { formatCoordinates } from '../../components/map/format';
import { useFormats, useNames } from '../../hooks/business';
import { useRecord } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { useOpenRecord } from '../../hooks/openRecord';

interface FileFactsProps {
  file: Row<'files'>;
  showParentLink: boolean;
}

/** Who added a file, when and where, and the state of its upload. */
export function FileFacts({ file, showParentLink }: FileFactsProps) {
  const { t } = useTranslation();
  const navigation = useGo();
  const formats = useFormats();
  const getNames = useNames();
  const openRecord = useOpenRecord();
  const parentRef = getParentRef(file);
  const parent = useRecord(parentRef.kind, parentRef.id);
  const hasParentLink = showParentLink && !!parent;
  const location = findCoordinates(file);
  return (
    <>
      <Facts
        facts={[
          {
            label: t(file.fromCamera ? 'files.takenBy' : 'files.addedBy'),
            value: getNames(file.uploaderId),
          },
          {
            label: t('files.when'),
            value: `${formats.date(file.takenAt)}, ${formats.time(file.takenAt)}`,
          },
          {
            label: t('files.where'),
            value: location ? formatCoordinates(location) : t('files.noLocation'),
          },
        ]}
      />
      {file.uploadState === 'pending' && <Banner tone="warning" text={t('files.pendingHint')} />}
      <RefusedUploadActions file={file} />
      {(location || hasParentLink) && (
        <Inline wrap>
          {location && (
            <ActionButton
              grow
              look="tinted"
              icon={MapPin}
              label={t('files.showOnMap')}
              onPress={() => navigation.push('Place', { title: file.name, ...location })}
            />
          )}
          {hasParentLink && (
            <ActionButton
              grow
              look="tinted"
              label={t(`files.openParent.${parentRef.kind}`)}
              onPress={() => openRecord(parentRef.kind, parentRef.id)}
            />
          )}
        </Inline>
      )}
    </>
  );
}
