import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { Glyph, ItemRow, LongList, Page } from '../../components/common';
import { isUnderWay, useJobs } from '../../hooks/jobs';
import { useGo } from '../../hooks/navigation';

export function MapScreen() {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Page title={t('map.sites')} layout="fill">
      <LongList
        items={useJobs().filter(({ job }) => isUnderWay(job))}
        keyOf={({ job }) => job.id}
        empty={{ icon: MapPin, title: t('map.none'), hint: t('map.noneHint') }}
        renderRow={({ job, client }) => (
          <ItemRow
            card
            leading={<Glyph icon={MapPin} />}
            title={job.title}
            meta={[client?.name, client?.address]}
            onPress={() => go.navigate('Job', { id: job.id })}
          />
        )}
      />
    </Page>
  );
}
