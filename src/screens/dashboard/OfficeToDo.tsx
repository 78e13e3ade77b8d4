import { countBy } from 'es-toolkit';
import MailX from 'lucide-react-native/icons/mail-x';
import Receipt from 'lucide-react-native/icons/receipt';
import Tag from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { dismissFailedMail } from '@jobwren/domain/messages/dismissMail';
import type { Row } from '@jobwren/domain/records/collections';
import { Glyph, ItemRow, RoundButton, Section } from '../../components/common';
import { usePagedRows } from '../../components/common/usePagedRows';
import { numberOf } from '../../components/records/statuses';
import { useLocal, usePerform, useRecord, useRecords } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { useOpenRecord } from '../../hooks/openRecord';

const PAGE_SIZE = 5;

function FailedMailRow({ mail }: { mail: Row<'mails'> }) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const perform = usePerform();
  // An arrival alert is never resent, so its row opens the client, whose address may be wrong.
  const alertedJob = useRecord('jobs', mail.kind === 'clientAlert' ? mail.parentId : null);
  return (
    <ItemRow
      leading={<Glyph icon={MailX} tone="danger" />}
      title={t('dashboard.toDo.mailFailed', {
        kind: t(`dashboard.toDo.mailKinds.${mail.kind}`),
      })}
      meta={[mail.to, mail.error]}
      onPress={() =>
        alertedJob
          ? openRecord('clients', alertedJob.clientId)
          : openRecord(mail.parentKind, mail.parentId)
      }
      trailing={
        <RoundButton
          icon={X}
          label={dismissFailedMail.title}
          onPress={() => perform(dismissFailedMail, { id: mail.id })}
        />
      }
    />
  );
}

function useJobsWithUnpricedLines() {
  return useLocal(['jobsWithUnpricedLines'], records => {
    const lines = records.list('lineItems', { needsPrice: true, parentType: 'job' });
    return Object.entries(countBy(lines, line => line.parentId)).flatMap(([jobId, lineCount]) => {
      const job = records.get('jobs', jobId);
      return job ? { job, lineCount } : [];
    });
  });
}

/** Failed mail, unpriced materials and complete jobs to invoice. Renders nothing if there are none. */
export function OfficeToDo() {
  const { t } = useTranslation();
  const go = useGo();
  const mailRows = useRecords('mails', { status: 'failed' }).map(mail => (
    <FailedMailRow key={mail.id} mail={mail} />
  ));
  const pricingRows = useJobsWithUnpricedLines().map(({ job, lineCount }) => (
    <ItemRow
      key={`price ${job.id}`}
      leading={<Glyph icon={Tag} tone="warning" />}
      title={t('dashboard.toDo.needsPrice', { count: lineCount })}
      meta={[numberOf(job), job.title]}
      onPress={() => go.navigate('Job', { id: job.id, tab: 'materials' })}
    />
  ));
  const invoicingRows = useRecords('jobs', { status: 'complete' }).map(job => (
    <ItemRow
      key={`invoice ${job.id}`}
      leading={<Glyph icon={Receipt} tone="good" />}
      title={t('dashboard.toDo.readyToInvoice')}
      meta={[numberOf(job), job.title]}
      onPress={() => go.navigate('Job', { id: job.id, tab: 'invoices' })}
    />
  ));
  const { visibleRows, showMoreButton } = usePagedRows(
    [...mailRows, ...pricingRows, ...invoicingRows],
    PAGE_SIZE,
  );
  if (visibleRows.length === 0) {
    return null;
  }
  return (
    <Section title={t('dashboard.toDo.title')}>
      {visibleRows}
      {showMoreButton}
    </Section>
  );
}
