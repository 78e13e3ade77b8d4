import { lowerCase, upperFirst } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parse } from '@jobwren/domain/core/parse';
import { operationAt } from '@jobwren/domain/operations/catalogue';
import { Banner, Surface } from '../../components/common';
import { DateField, FormPage, TextField } from '../../components/form';
import { useWorkspace } from '../../hooks/contexts';
import { useEntryForm } from '../../hooks/forms';
import { useGo, type ScreenProps } from '../../hooks/navigation';
import type { Entry } from '../../services/outbox';
import { titleOf, typedFields } from './writes';

const isDateField = (name: string) => name === 'date' || name.endsWith('Date');

function FixWrite({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const go = useGo();
  const { replica } = useWorkspace();
  const fields = typedFields(entry);
  const form = useEntryForm({
    initial: Object.fromEntries(fields),
    draftKey: `fix/${entry.write.id}`,
    async submit(values) {
      const input = { ...entry.write.input, ...values };
      const operation = operationAt(entry.write.route);
      if (operation) {
        parse(operation.input, input);
      }
      await replica.retry(entry, input);
      go.goBack();
    },
  });
  return (
    <FormPage form={form} title={titleOf(entry)} submitLabel={t('more.fixTitle')}>
      <Banner tone="danger" text={entry.problem?.detail ?? ''} />
      <Surface>
        {fields.map(([name, value]) => {
          const label = t(`more.fields.${name}`, { defaultValue: upperFirst(lowerCase(name)) });
          const isLong = value.length > 40 || value.includes('\n');
          return isDateField(name) ? (
            <DateField key={name} {...form.field(name)} label={label} />
          ) : (
            <TextField
              key={name}
              {...form.field(name)}
              label={label}
              kind={isLong ? 'long' : 'text'}
            />
          );
        })}
      </Surface>
    </FormPage>
  );
}

export function FixWriteScreen({ route }: ScreenProps<'FixWrite'>) {
  const { outbox } = useWorkspace();
  const [entry] = useState(() =>
    outbox.refused.find(({ write }) => write.id === route.params.writeId),
  );
  return entry && <FixWrite entry={entry} />;
}
