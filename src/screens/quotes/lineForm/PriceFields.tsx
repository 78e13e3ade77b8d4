import { useTranslation } from 'react-i18next';
import { Inline } from '../../../components/common';
import { MoneyField, TextField } from '../../../components/form';
import { useBusiness } from '../../../hooks/business';
import type { LineForm } from './useLineForm';

export function PriceFields({ form }: { form: LineForm }) {
  const { t } = useTranslation();
  const { taxLabel } = useBusiness();
  return (
    <>
      <Inline top>
        <MoneyField
          grow
          {...form.field('cost')}
          label={t('documents.cost')}

          onTyped={() => form.updateDerivedField()}
        />
        <TextField
          grow
          {...form.field('marginPct')}
          label={t('documents.margin')}
          kind="signed"
          unit="%"
          onTyped={() => form.updateDerivedField('marginPct')}
        />
      </Inline>
      <Inline top>
        <MoneyField
          grow
          {...form.field('sell')}
          label={t('documents.sell')}
          kind="signed"
          onTyped={() => form.updateDerivedField('sell')}
        />
        <TextField
          grow
          {...form.field('taxRate')}
          label={t('documents.lineTaxRate', { taxLabel })}
          placeholder={t('documents.usualTaxRate')}
          kind="decimal"
          unit="%"
        />
      </Inline>
    </>
  );
}
