import { maxBy } from 'es-toolkit';
import { dayOf } from '@jobwren/domain/time/zone';
import { Delivery } from '../../components/documents/Delivery';
import { useBusiness } from '../../hooks/business';
import { useRecords } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { useToday } from '../../hooks/time';

/** The delivery status of a job's latest client update. A success shows only on the day it was sent. */
export function StatusUpdateDelivery({ jobId }: { jobId: string }) {
  const go = useGo();
  const { timeZone } = useBusiness();
  const today = useToday();
  const mails = useRecords('mails', { parentId: jobId, kind: 'statusUpdate' });
  const latestMail = maxBy(mails, mail => Date.parse(mail.createdAt));
  if (!latestMail || (latestMail.sentAt && dayOf(latestMail.sentAt, timeZone) < today)) {
    return null;
  }
  const { id, status, error, sentAt } = latestMail;
  return (
    <Delivery
      document={{ mailStatus: status, mailError: error, sentAt }}
      onRetry={() => go.navigate('StatusUpdate', { jobId, failedMailId: id })}
    />
  );
}
