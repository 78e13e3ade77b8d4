import { useTranslation } from 'react-i18next';
import { invoiceLayouts } from '@jobwren/domain/invoices/records';
import type { Row } from '@jobwren/domain/records/collections';
import { ChipsField } from '../../components/form';
import type { Binding } from '../../hooks/forms';

export function LayoutField({ layout, ...binding }: Binding & Pick<Row<'invoices'>, 'layout'>) {
  const { t } = useTranslation();
  return (
    <ChipsField
      {...binding}
      label={t('invoices.layout')}
      hint={t(`invoices.layoutHints.${layout}`)}
      options={invoiceLayouts.map(value => ({ value, label: t(`invoices.layouts.${value}`) }))}
    />
  );
}
