import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { createVariation } from '@jobwren/domain/variations/variations';
import { Banner, Surface } from '../../components/common';
import { FormPage, TextField } from '../../components/form';
import { useEntryForm } from '../../hooks/forms';
import { usePerform, useRecord } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';

export function NewVariationScreen({ route, navigation }: ScreenProps<'NewVariation'>) {
  const { t } = useTranslation();
  const perform = usePerform();
  const { jobId } = route.params;
  const job = useRecord('jobs', jobId);
  const form = useEntryForm({
    initial: { title: '', specification: '' },
    draftKey: `variations/${jobId}`,
    async submit(values) {
      const id = await perform(createVariation, { ...values, id: uuid(), jobId });
      navigation.replace('Quote', { id });
    },
  });
  return (
    <FormPage
      form={form}
      title={t('variations.add')}
      subtitle={job?.title}
      submitLabel={t('variations.create')}
    >
      <Banner text={t('variations.hint')} />
      <Surface>
        <TextField
          {...form.field('title')}
          label={t('quotes.title')}
          placeholder={t('variations.titleExample')}
          autoFocus
        />
        <TextField
          {...form.field('specification')}
          label={t('quotes.specification')}
          hint={t('quotes.specificationHint')}
          kind="long"
        />
      </Surface>
    </FormPage>
  );
}
