import { xor } from 'es-toolkit';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { chargeFor } from '@jobwren/domain/invoices/actualLines';
import type { JobBilling } from '@jobwren/domain/invoices/jobBilling';
import { isSpent } from '@jobwren/domain/jobs/usage';
import { cents, sum } from '@jobwren/domain/money/decimal';
import { sumGross } from '@jobwren/domain/money/totals';
import type { Row } from '@jobwren/domain/records/collections';
import { dotted, Section, TickRow } from '../../components/common';
import { usePagedRows } from '../../components/common/usePagedRows';
import { useFormats, useNames } from '../../hooks/business';
import { useRecords } from '../../hooks/local';
import { isInstalment, type NewInvoiceForm } from './useNewInvoiceForm';

const PAGE_SIZE = 25;

export interface SourceSectionProps {
  form: NewInvoiceForm;
  billing: JobBilling;
}

interface TickSectionProps<Item> {
  form: NewInvoiceForm;
  name: 'quoteIds' | 'workRecordIds' | 'lineIds';
  title: string;
  empty?: string;
  single?: boolean;
  items: Item[];
  describeItem(item: Item): Omit<ComponentProps<typeof TickRow>, 'ticked' | 'onChange'>;
}

/** Binds the form's list of ids `name` to one tick box for each of `items`. */
function TickSection<Item extends { id: string }>({
  form,
  name,
  single,
  items,
  describeItem,
  ...section
}: TickSectionProps<Item>) {
  const { t } = useTranslation();
  const { visibleRows, showMoreButton } = usePagedRows(items, PAGE_SIZE);
  const tickedIds = form.watch(name);
  const areAllTicked = tickedIds.length >= items.length;
  return (
    <Section
      {...section}
      action={
        !single &&
        items.length > 1 && {
          label: t(areAllTicked ? 'invoices.selectNone' : 'invoices.selectAll'),
          onPress: () => form.set({ [name]: areAllTicked ? [] : items.map(item => item.id) }),
        }
      }
    >
      {visibleRows.map(item => (
        <TickRow
          key={item.id}
          {...describeItem(item)}
          single={single}
          ticked={tickedIds.includes(item.id)}
          onChange={() => form.set({ [name]: single ? [item.id] : xor(tickedIds, [item.id]) })}
        />
      ))}
      {showMoreButton}
    </Section>
  );
}

export function QuotesSection({ form, billing }: SourceSectionProps) {
  const { t } = useTranslation();
  const { money } = useFormats();
  return (
    <TickSection
      form={form}
      name="quoteIds"
      title={t('invoices.quotes')}
      single={isInstalment(form.watch('source'))}
      items={billing.openQuotes.map(({ quote, remaining }) => ({ ...quote, remaining }))}
      describeItem={({ number, title, total, remaining }) => ({
        title: dotted(number, title !== billing.job.title && title) || t('invoices.quotes'),
        meta: [
          t(sumGross(remaining) === total ? 'invoices.quoteTotal' : 'invoices.quoteLeft', {
            amount: money(sumGross(remaining)),
            total: money(total),
          }),
        ],
        value: money(cents(sum(remaining.map(amount => amount.net)))),
      })}
    />
  );
}

export function WorkRecordsSection({ form, billing }: SourceSectionProps) {
  const { t } = useTranslation();
  const { money, day, hours } = useFormats();
  const getNames = useNames();
  const tasks = useRecords('tasks', { jobId: billing.job.id });
  return (
    <TickSection
      form={form}
      name="workRecordIds"
      title={t('invoices.work')}
      empty={t('invoices.noWork')}
      items={billing.claimable.workRecords}
      describeItem={record => ({
        title: tasks.find(task => task.id === record.taskId)?.name ?? '',
        meta: [
          getNames(record.userId),
          day(record.start),
          t('common.hours', { hours: hours(record.roundedMinutes / 60) }),
        ],
        pill: Number(record.chargeRate) === 0 && {
          label: t('invoices.noChargeRate'),
          tone: 'warning',
        },
        value: money(chargeFor(record).amount),
      })}
    />
  );
}

interface MaterialsSectionProps {
  form: NewInvoiceForm;
  title: string;
  lines: Row<'lineItems'>[];
}

export function MaterialsSection({ form, title, lines }: MaterialsSectionProps) {
  const { t } = useTranslation();
  const { money, number } = useFormats();
  return (
    <TickSection
      form={form}
      name="lineIds"
      title={title}
      empty={t('invoices.noMaterials')}
      items={lines}
      describeItem={line => ({
        title: line.description,
        meta: [
          t(`documents.kinds.${line.kind}`),
          `${number(line.qty)} ${line.unit}`.trim(),
          !isSpent(line) && t('invoices.notUsedYet'),
        ],
        pill: line.needsPrice && { label: t('documents.needsPrice'), tone: 'warning' },
        value: !line.needsPrice && money(line.amount),
      })}
    />
  );
}
