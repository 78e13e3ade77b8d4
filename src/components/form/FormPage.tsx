import { useTranslation } from 'react-i18next';
import type { EntryForm } from '../../hooks/forms';
import { ActionButton, Banner, Inline, Page, type Action } from '../common';
import type { PageProps } from '../common/Page';

interface FormPageProps extends Omit<PageProps, 'layout'> {
  form: Pick<EntryForm, 'submit' | 'failure' | 'restored' | 'startOver'>;
  submitLabel?: string;
  /** A second button, beside the submit button. */
  secondaryAction?: Action | false;
}

export function FormPage({
  form,
  submitLabel,
  secondaryAction,
  footer,
  children,
  ...page
}: FormPageProps) {
  const { t } = useTranslation();
  const foot = (
    <>
      {!!form.failure && <Banner tone="danger" text={form.failure} />}
      {footer}
      <Inline wrap>
        {secondaryAction && <ActionButton grow look="tinted" {...secondaryAction} />}
        <ActionButton grow label={submitLabel ?? t('common.save')} onPress={form.submit} />
      </Inline>
    </>
  );
  return (
    <Page {...page} layout="form" footer={foot}>
      {form.restored && (
        <Banner
          text={t('common.draftRestored')}
          action={{ label: t('common.startOver'), onPress: form.startOver }}
        />
      )}
      {children}
    </Page>
  );
}
