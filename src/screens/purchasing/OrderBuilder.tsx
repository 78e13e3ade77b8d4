import { sortBy, xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { cents, sum } from '@jobwren/domain/money/decimal';
import { orderJobMaterials } from '@jobwren/domain/purchasing/orders';
import { splitBySupplier, sumGroupTotals } from '@jobwren/domain/purchasing/orderSplit';
import type { Row } from '@jobwren/domain/records/collections';
import { say } from '@jobwren/domain/text/say';
import { ActionButton, Chips, Inline, Surface, Txt } from '../../components/common';
import { FigureStrip } from '../../components/documents/FigureStrip';
import { DateField, FormPage, TextField } from '../../components/form';
import { useBusiness } from '../../hooks/business';
import { useEntryForm } from '../../hooks/forms';
import { usePerform, useRecord } from '../../hooks/local';
import { SupplierGroupCard } from './SupplierGroupCard';

interface OrderBuilderProps {
  job: Row<'jobs'>;
  /** The job's lines that can be ordered. */
  lines: Row<'lineItems'>[];
  onOrdered(): void;
}

export function OrderBuilder({ job, lines, onOrdered }: OrderBuilderProps) {
  const { t } = useTranslation();
  const perform = usePerform();
  const business = useBusiness();
  const site = useRecord('sites', job.siteId);
  const client = useRecord('clients', job.clientId);
  const siteAddress = site?.address ?? client?.address ?? '';

  const splitSelection = (excludedIds: string[]) =>
    splitBySupplier(
      lines.filter(line => !excludedIds.includes(line.id)),
      business.taxRate,
    );

  const form = useEntryForm({
    initial: {
      excludedIds: [] as string[],
      deliveryAddress: siteAddress,
      requiredDate: null as string | null,
      notes: '',
    },
    draftKey: `purchaseOrders/${job.id}`,
    async submit({ excludedIds, ...details }) {
      const groups = splitSelection(excludedIds);
      await perform(orderJobMaterials, {
        ...details,
        id: job.id,
        lineIds: groups.flatMap(group => group.lines.map(line => line.id)),
        expectedTotal: sumGroupTotals(groups),
      });
      onOrdered();
    },
  });

  const excludedIds = form.watch('excludedIds');
  const selections = splitSelection(excludedIds);
  const selectedCount = selections.flatMap(selection => selection.lines).length;
  const isAllSelected = selectedCount === lines.length;
  const orderCount = selections.filter(selection => selection.supplierId).length;
  const groups = sortBy(splitBySupplier(lines, business.taxRate), [group => !!group.supplierId]);
  const addressOptions = [
    ...(siteAddress ? [{ value: siteAddress, label: t('purchasing.builder.toSite') }] : []),
    ...(business.address && business.address !== siteAddress
      ? [{ value: business.address, label: t('purchasing.builder.toBusiness') }]
      : []),
    { value: '', label: t('purchasing.builder.pickUp') },
  ];
  const subtotal = {
    label: say('common.document.subtotal'),
    amount: cents(sum(selections.map(selection => selection.subtotal))),
  };
  const total = {
    label: t('purchasing.builder.total', { taxLabel: business.taxLabel }),
    amount: sumGroupTotals(selections),
    strong: true,
  };

  function setExcludedIds(ids: string[]) {
    form.clearFailure();
    form.set({ excludedIds: ids });
  }

  return (
    <FormPage
      form={form}
      title={t('purchasing.orderMaterials')}
      subtitle={job.title}
      footer={<FigureStrip figures={[subtotal, total]} />}
      submitLabel={t('purchasing.builder.send', { count: Math.max(orderCount, 1) })}
    >
      {lines.length > 1 && (
        <Inline>
          <Txt variant="label" grow>
            {t('purchasing.builder.selectedCount', {
              selected: selectedCount,
              total: lines.length,
            })}
          </Txt>
          <ActionButton
            look="plain"
            label={t(
              isAllSelected ? 'purchasing.builder.selectNone' : 'purchasing.builder.selectAll',
            )}
            onPress={() => setExcludedIds(isAllSelected ? lines.map(line => line.id) : [])}
          />
        </Inline>
      )}
      {groups.map(group => (
        <SupplierGroupCard
          key={group.supplierId ?? 'none'}
          group={group}
          selection={selections.find(({ supplierId }) => supplierId === group.supplierId)}
          onToggleLine={lineId => setExcludedIds(xor(excludedIds, [lineId]))}
          onEdit={form.clearFailure}
        />
      ))}
      <Surface title={t('purchasing.delivery')}>
        <Chips
          wrap
          options={addressOptions}
          value={form.watch('deliveryAddress')}
          onChange={deliveryAddress => form.set({ deliveryAddress })}
        />
        <TextField
          {...form.field('deliveryAddress')}
          label={t('purchasing.deliverTo')}
          hint={t('purchasing.builder.deliverToHint')}
          kind="long"
        />
        <DateField {...form.field('requiredDate')} label={t('purchasing.requiredDate')} clearable />
        <TextField {...form.field('notes')} label={t('purchasing.builder.notes')} kind="long" />
      </Surface>
    </FormPage>
  );
}
