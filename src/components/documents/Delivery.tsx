import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { useFormats } from '../../hooks/business';
import { useSyncState } from '../../hooks/sync';
import { Banner } from '../common';

interface DeliveryProps {
  document: Pick<Row<'quotes'>, 'mailStatus' | 'mailError' | 'sentAt'>;
  onRetry(): unknown;
}

/** How a document's latest email fared. */
export function Delivery({ document: { mailStatus, mailError, sentAt }, onRetry }: DeliveryProps) {
  const { t } = useTranslation();
  const { dayAndTime } = useFormats();
  const { online } = useSyncState();
  if (mailStatus === 'failed') {
    return (
      <Banner
        tone="danger"
        text={t('documents.mailFailed', { cause: mailError })}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  if (mailStatus === 'queued') {
    return <Banner text={t(online ? 'documents.sending' : 'documents.sendsLater')} />;
  }
  return mailStatus === 'sent' && sentAt ? (
    <Banner tone="good" text={t('documents.emailed', { when: dayAndTime(sentAt) })} />
  ) : null;
}
