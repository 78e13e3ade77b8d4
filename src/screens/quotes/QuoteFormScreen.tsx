import { useTranslation } from 'react-i18next';
import { quoteWrites } from '@jobwren/domain/quotes/quotes';
import { Surface } from '../../components/common';
import { FormPage, TextField } from '../../components/form';
import { useRecordForm } from '../../hooks/forms';
import { useRecord } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';

export function QuoteFormScreen({ route, navigation }: ScreenProps<'QuoteForm'>) {
  const { t } = useTranslation();
  const form = useRecordForm('quotes', {
    writes: quoteWrites,
    record: useRecord('quotes', route.params.id),
    blank: { title: '', specification: '', terms: '', taxRate: '' },
    onSaved: navigation.goBack,
  });
  return (
    <FormPage form={form} title={t('quotes.edit')}>
      <Surface>
        <TextField {...form.field('title')} label={t('quotes.title')} />
        <TextField {...form.field('specification')} label={t('quotes.specification')} kind="long" />
        <TextField {...form.field('terms')} label={t('quotes.terms')} kind="long" />
        <TextField
          {...form.field('taxRate')}
          label={t('business.taxRate')}
          kind="decimal"
          unit="%"
        />
      </Surface>
    </FormPage>
  );
}
