import { maxBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { dayOf } from '@jobwren/domain/time/zone';
import { Banner } from '../../components/common';
import { Delivery } from '../../components/documents/Delivery';
import { useBusiness, useFormats } from '../../hooks/business';
import { useRecords } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { useToday } from '../../hooks/time';

/** The delivery status of a job's latest client update. A success shows only on the day it was sent. */
export function StatusUpdateDelivery({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const go = useGo();
  const { time } = useFormats();
  const { timeZone } = useBusiness();
  const today = useToday();
  const mails = useRecords('mails', { parentId: jobId, kind: 'statusUpdate' });
  const latestMail = maxBy(mails, mail => Date.parse(mail.createdAt));
  if (!latestMail) {
    return null;
  }
  const { id, status, error, sentAt } = latestMail;
  if (sentAt) {
    return (
      dayOf(sentAt, timeZone) === today && (
        <Banner tone="good" text={t('jobs.statusUpdate.sent', { time: time(sentAt) })} />
      )
    );
  }
  return (
    <Delivery
      document={{ mailStatus: status, mailError: error, sentAt }}
      onRetry={() => go.navigate('StatusUpdate', { jobId, failedMailId: id })}
    />
  );
}
