import { difference } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { recordClockedTime } from '@jobwren/domain/time/unrecordedTime';
import { useFormats } from '../../hooks/business';
import { useWorkspace } from '../../hooks/contexts';
import { Banner } from '../common';

interface UnrecordedTimeBannerProps {
  jobId: string;
  minutes: number;
  /** Receives the ids of the work records that the action created. */
  onRecorded?(workRecordIds: string[]): void;
}

/** Only work records are billable, so this offers to create them from the job's clocked time. */
export function UnrecordedTimeBanner({ jobId, minutes, onRecorded }: UnrecordedTimeBannerProps) {
  const { t } = useTranslation();
  const { hours } = useFormats();
  const { replica } = useWorkspace();
  const listRecordIds = () => replica.view.list('workRecords', { jobId }).map(({ id }) => id);

  async function createWorkRecords() {
    const existingIds = listRecordIds();
    await replica.perform(recordClockedTime, { id: jobId });
    onRecorded?.(difference(listRecordIds(), existingIds));
  }

  return minutes > 0 ? (
    <Banner
      tone="warning"
      text={t('invoices.unrecordedTime', { hours: hours(minutes / 60) })}
      action={{ label: t('invoices.addUnrecordedTime'), onPress: createWorkRecords }}
    />
  ) : null;
}
