import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { createWriteOff, removeWriteOff } from '@jobwren/domain/invoices/invoices';
import { getUnbilledIds, type JobBilling } from '@jobwren/domain/invoices/jobBilling';
import { useFormats } from '../../hooks/business';
import { summarizeUnbilled, useUnrecordedMinutes } from '../../hooks/invoices';
import { usePerform, useRecords } from '../../hooks/local';
import { ActionButton, Inline, ItemRow, Section, Surface, useConfirm } from '../common';
import { DraftSuggestionButton, UnbilledRow } from './unbilled';

/** What is left to bill on a job. Renders nothing if the job is fully billed. */
export function JobUnbilled({ billing }: { billing: JobBilling }) {
  const { t } = useTranslation();
  const perform = usePerform();
  const confirm = useConfirm();
  const itemIds = getUnbilledIds(billing);
  const summary = summarizeUnbilled(billing, useUnrecordedMinutes(billing.job.id));
  const { status } = billing.job;
  const hasUnbilledTime = summary.unrecordedMinutes > 0 && status !== 'invoiced';
  // A complete job with nothing to bill becomes `invoiced` only through a write-off.
  const awaitsInvoice = status === 'complete' && !billing.hasDraftLines;

  async function writeOffItems() {
    const isConfirmed = await confirm({
      title: t('invoices.unbilled.writeOffTitle'),
      text: t('invoices.unbilled.writeOffText'),
      yes: t('invoices.unbilled.writeOff'),
    });
    if (isConfirmed) {
      await perform(createWriteOff, { id: uuid(), jobId: billing.job.id, itemIds });
    }
  }

  if (itemIds.length === 0 && !hasUnbilledTime && !awaitsInvoice) {
    return null;
  }
  return (
    <Surface title={t('invoices.unbilled.title')}>
      <UnbilledRow summary={summary} />
      <Inline wrap>
        <ActionButton
          grow
          look="plain"
          label={t('invoices.unbilled.writeOff')}
          onPress={writeOffItems}
        />
        <DraftSuggestionButton summary={summary} />
      </Inline>
    </Surface>
  );
}

export function JobWriteOffs({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const perform = usePerform();
  const { date } = useFormats();
  const writeOffs = useRecords('writeOffs', { jobId });
  if (writeOffs.length === 0) {
    return null;
  }
  return (
    <Section>
      {writeOffs.map(({ id, itemIds, createdAt }) => (
        <ItemRow
          key={id}
          title={t('invoices.unbilled.writtenOff', { count: itemIds.length })}
          meta={[date(createdAt)]}
          trailing={
            <ActionButton
              look="plain"
              label={t('invoices.unbilled.undo')}
              onPress={() => perform(removeWriteOff, { id })}
            />
          }
        />
      ))}
    </Section>
  );
}
