import { useTranslation } from 'react-i18next';
import { lineWrites } from '@jobwren/domain/lines/operations';
import { lineKinds } from '@jobwren/domain/lines/records';
import { DeleteButton, Facts, Inline, Surface } from '../../components/common';
import { ChipsField, FormPage, TextField } from '../../components/form';
import { useFormats, useIsOffice } from '../../hooks/business';
import { useRecord } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';
import { useLineForm } from './useLineForm';

const kindsOn = {
  quote: ['material', 'labour', 'sundry'],
  job: ['material', 'sundry'],
  invoice: lineKinds,
} as const;

export function LineFormScreen({ route }: ScreenProps<'LineForm'>) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const seesMoney = useIsOffice();
  const { id, ...parent } = route.params;
  const line = useRecord('lineItems', id);
  const { form, follow, amount } = useLineForm(parent, line);
  const adding = parent.parentType === 'job' ? 'documents.onJob.add' : 'documents.onDocument.add';
  return (
    <FormPage
      form={form}
      title={t(id ? 'documents.editLine' : adding)}
      footer={
        seesMoney && (
          <Facts
            facts={[{ label: t('documents.amount'), value: money(amount || 0), strong: true }]}
          />
        )
      }
    >
      <Surface>
        <ChipsField
          {...form.field('kind')}
          label={t('documents.kind')}
          options={kindsOn[parent.parentType].map(value => ({
            value,
            label: t(`documents.kinds.${value}`),
          }))}
        />
        <TextField {...form.field('description')} label={t('documents.description')} kind="long" />
        <Inline gap="md" top>
          <TextField grow {...form.field('qty')} label={t('documents.qty')} kind="decimal" />
          <TextField
            grow
            {...form.field('unit')}
            label={t('documents.unit')}
            placeholder={t('documents.unitExample')}
          />
        </Inline>
      </Surface>
      {seesMoney && (
        <Surface>
          <Inline gap="md" top>
            <TextField
              grow
              {...form.field('cost')}
              label={t('documents.cost')}
              kind="decimal"
              onTyped={() => follow()}
            />
            <TextField
              grow
              {...form.field('marginPct')}
              label={t('documents.margin')}
              kind="signed"
              unit="%"
              onTyped={() => follow('marginPct')}
            />
          </Inline>
          <TextField
            {...form.field('sell')}
            label={t('documents.sell')}
            kind="signed"
            onTyped={() => follow('sell')}
          />
        </Surface>
      )}
      {line && <DeleteButton operation={lineWrites.remove} id={line.id} />}
    </FormPage>
  );
}
