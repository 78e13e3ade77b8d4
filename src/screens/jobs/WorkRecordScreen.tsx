import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import {
  Banner,
  Facts,
  Page,
  RoundButton,
  Surface,
  TwoColumns,
  Txt,
  WithRecord,
} from '../../components/common';
import { FileGallery } from '../../components/files/FileGallery';
import { useFormats, useIsOffice, useMe, useNames } from '../../hooks/business';
import { useRecord } from '../../hooks/local';
import { useGo, type ScreenProps } from '../../hooks/navigation';
import { LocationCard } from './LocationCard';

function WorkRecordDetail({ record }: { record: Row<'workRecords'> }) {
  const { t } = useTranslation();
  const [go, getNames, formats] = [useGo(), useNames(), useFormats()];
  const { id, jobId } = record;
  const job = useRecord('jobs', jobId);
  const task = useRecord('tasks', record.taskId);
  const isOffice = useIsOffice();
  const isOwnRecord = useMe().id === record.userId;
  const canEdit = (isOffice || isOwnRecord) && !record.invoiceId;
  return (
    <Page
      title={t('jobs.workRecord')}
      subtitle={job?.title}
      actions={
        canEdit && (
          <RoundButton
            onBand
            icon={Pencil}
            label={t('jobs.editWork')}
            onPress={() => go.navigate('WorkForm', { id, jobId })}
          />
        )
      }
    >
      {!!record.invoiceId && <Banner tone="violet" text={t('jobs.workIsBilled')} />}
      {record.flag === 'reassigned' && <Banner tone="warning" text={t('jobs.workIsFlagged')} />}
      <TwoColumns
        first={
          <>
            <Surface>
              <Facts
                facts={[
                  { label: t('jobs.task'), value: task?.name },
                  { label: t('jobs.worker'), value: getNames(record.userId) },
                  { label: t('common.time'), value: formats.span(record.start, record.end) },
                  {
                    label: t('jobs.hours'),
                    value: t('common.hours', { hours: formats.hours(record.roundedMinutes / 60) }),
                    strong: true,
                  },
                ]}
              />
              {!!record.notes && <Txt selectable>{record.notes}</Txt>}
            </Surface>
            <FileGallery parent={{ jobId, workRecordId: id }} photosOnly />
          </>
        }
        second={<LocationCard title={t('jobs.recordedAt')} record={record} />}
      />
    </Page>
  );
}

export function WorkRecordScreen({ route }: ScreenProps<'WorkRecord'>) {
  return (
    <WithRecord kind="workRecords" id={route.params.id}>
      {record => <WorkRecordDetail record={record} />}
    </WithRecord>
  );
}
