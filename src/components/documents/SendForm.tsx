import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { sendInput } from '@jobwren/domain/documents/shownTotal';
import type { Operation } from '@jobwren/domain/operations/operation';
import type { Row } from '@jobwren/domain/records/collections';
import { useFormats } from '../../hooks/business';
import { useEntryForm } from '../../hooks/forms';
import { usePerform } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { dotted, Surface } from '../common';
import { FormPage, TextField } from '../form';
import { Sums } from './Sums';

interface SendFormProps {
  operation: Operation<z.input<typeof sendInput>>;
  document: Row<'quotes' | 'invoices'>;
  recipient?: { name: string; email: string };
  /** Further input fields that `operation` takes. */
  extraInput?: object;
  children?: ReactNode;
}

/** Emails a document. The total shown here goes with the write, and the server holds it to that. */
export function SendForm({ operation, document, recipient, extraInput, children }: SendFormProps) {
  const { t } = useTranslation();
  const [perform, go, { money }] = [usePerform(), useGo(), useFormats()];
  const form = useEntryForm({
    initial: { to: recipient?.email ?? '', message: '' },
    draftKey: `send/${document.id}`,
    submit: values =>
      perform(operation, {
        ...values,
        ...extraInput,
        id: document.id,
        expectedTotal: document.total,
      }).then(go.goBack),
  });
  return (
    <FormPage
      form={form}
      title={operation.title}
      subtitle={dotted(money(document.total), recipient?.name)}
      submitLabel={t('documents.send')}
    >
      <Surface>
        <TextField {...form.field('to')} label={t('documents.to')} kind="email" />
        <TextField
          {...form.field('message')}
          label={t('documents.message')}
          hint={t('documents.messageHint')}
          kind="long"
        />
      </Surface>
      {children}
      <Surface>
        <Sums document={document} />
      </Surface>
    </FormPage>
  );
}
