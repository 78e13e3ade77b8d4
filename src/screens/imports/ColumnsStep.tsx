import { mapValues } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Refusal } from '@jobwren/domain/core/refusal';
import {
  decimalSeparators,
  getFieldLabelKey,
  importFields,
  type CsvUpload,
  type ImportOptions,
} from '@jobwren/domain/imports/imports';
import { say } from '@jobwren/domain/text/say';
import { dotted, Surface } from '../../components/common';
import { ChipsField, ChoiceField, FormPage } from '../../components/form';
import { useEntryForm } from '../../hooks/forms';
import { ServerProgress } from './ImportProgress';
import { StepHeader, type StepProps } from './StepHeader';

export function ColumnsStep({
  kind,
  heading,
  csvImport,
  upload,
}: StepProps & { upload: CsvUpload }) {
  const { t } = useTranslation();
  const { preview, previousOptions } = csvImport;
  const { uploadId, headers } = upload;
  const [isSeparatorAsked, setIsSeparatorAsked] = useState(false);

  function revealSeparatorQuestion(error: Error) {
    if (error instanceof Refusal && error.problem.code === 'imports.ambiguousNumbers') {
      setIsSeparatorAsked(true);
    }
  }

  const form = useEntryForm<ImportOptions>({
    initial: previousOptions ?? { columns: upload.columns },
    submit: ({ columns = {}, decimalSeparator }) =>
      preview.mutateAsync(
        // A cleared picker holds null; an untouched empty one holds undefined.
        {
          uploadId,
          decimalSeparator,
          columns: mapValues(columns, name => (name === null ? '' : name)),
        },
        { onError: revealSeparatorQuestion },
      ),
  });
  const selectedColumns = form.watch('columns');
  const separatorBinding = form.field('decimalSeparator');
  const options = headers.map(({ name, samples }) => ({
    value: name,
    label: name,
    detail: dotted(...samples),
  }));

  return (
    <FormPage
      {...heading}
      form={form}
      submitLabel={t('imports.preview')}
      footer={
        <>
          {isSeparatorAsked && (
            <ChipsField
              {...separatorBinding}
              label={t('imports.decimalSeparator')}
              options={decimalSeparators.map(value => ({
                value,
                label: t(`imports.decimalSeparators.${value}`),
              }))}
            />
          )}
          {preview.isPending && (
            <ServerProgress label={t('imports.checking')} uploadId={uploadId} />
          )}
        </>
      }
    >
      <StepHeader step="columns" csvImport={csvImport} />
      <Surface>
        {importFields[kind].map(field => (
          <ChoiceField
            key={field}
            {...form.field(`columns.${field}`)}
            label={say(getFieldLabelKey(field))}
            none={t('imports.noColumn')}
            options={options}
            hint={options.find(({ value }) => value === selectedColumns?.[field])?.detail}
          />
        ))}
      </Surface>
    </FormPage>
  );
}
