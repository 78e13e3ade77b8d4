import { sortBy, xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { chargeFor } from '@jobwren/domain/invoices/actualLines';
import { draftInvoice } from '@jobwren/domain/invoices/draft';
import { invoiceLayouts } from '@jobwren/domain/invoices/records';
import { isSpent } from '@jobwren/domain/jobs/usage';
import { inOrder } from '@jobwren/domain/records/order';
import { Section, Surface, TickRow } from '../../components/common';
import { ChipsField, FormPage } from '../../components/form';
import { useFormats, useNames } from '../../hooks/business';
import { useEntryForm } from '../../hooks/forms';
import { usePerform, useRecord, useRecords } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';

export function NewInvoiceScreen({ route, navigation }: ScreenProps<'NewInvoice'>) {
  const { t } = useTranslation();
  const [perform, namesOf, formats] = [usePerform(), useNames(), useFormats()];
  const { jobId } = route.params;
  const tasks = useRecords('tasks', { jobId });
  const work = sortBy(useRecords('workRecords', { jobId, invoiceId: null }), ['start']);
  const lines = inOrder(useRecords('lineItems', { parentId: jobId, invoiceId: null })).filter(
    line => line.kind !== 'labour',
  );
  const form = useEntryForm({
    initial: {
      layout: invoiceLayouts[0],
      ticked: [...work, ...lines.filter(isSpent)].map(item => item.id),
    },
    async submit({ layout, ticked }) {
      const chosen = (items: { id: string }[]) =>
        items.map(item => item.id).filter(id => ticked.includes(id));
      const id = await perform(draftInvoice, {
        id: uuid(),
        jobId,
        layout,
        workRecordIds: chosen(work),
        lineIds: chosen(lines),
      });
      navigation.replace('Invoice', { id });
    },
  });
  const ticked = form.watch('ticked');
  const tick = (id: string) => ({
    ticked: ticked.includes(id),
    onChange: () => form.set({ ticked: xor(ticked, [id]) }),
  });

  return (
    <FormPage
      form={form}
      title={t('invoices.create')}
      subtitle={useRecord('jobs', jobId)?.title}
      submitLabel={t('invoices.createDraft')}
    >
      <Section title={t('jobs.work')} empty={t('invoices.noWork')}>
        {work.map(record => (
          <TickRow
            key={record.id}
            {...tick(record.id)}
            title={tasks.find(task => task.id === record.taskId)?.name ?? ''}
            meta={[
              namesOf(record.userId),
              formats.day(record.start),
              t('common.hours', { hours: formats.hours(record.roundedMinutes / 60) }),
            ]}
            value={formats.money(chargeFor(record).amount)}
          />
        ))}
      </Section>
      <Section title={t('documents.onJob.title')} empty={t('invoices.noMaterials')}>
        {lines.map(line => (
          <TickRow
            key={line.id}
            {...tick(line.id)}
            title={line.description}
            meta={[
              `${formats.number(line.qty)} ${line.unit}`.trim(),
              t(isSpent(line) ? 'jobs.used' : 'jobs.planned'),
            ]}
            pill={line.needsPrice && { label: t('documents.needsPrice'), tone: 'warning' }}
            value={!line.needsPrice && formats.money(line.amount)}
          />
        ))}
      </Section>
      <Surface>
        <ChipsField
          {...form.field('layout')}
          label={t('invoices.layout')}
          options={invoiceLayouts.map(value => ({ value, label: t(`invoices.layouts.${value}`) }))}
        />
      </Surface>
    </FormPage>
  );
}
