import { differenceBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../hooks/debouncedValue';
import { useDuplicates, type Duplicate } from '../../hooks/duplicates';
import type { Binding } from '../../hooks/forms';
import { TextField } from '../form';
import { useField } from '../form/Labelled';
import { DuplicateWarning } from './DuplicateWarning';

interface ContactFieldsProps {
  phone: Binding;
  email: Binding;
  emailHint?: string;
  /** The kinds of record to search for duplicates, in display order. */
  duplicateKinds: Duplicate['kind'][];
  onLink?(duplicate: Duplicate): void;
}

/** Phone and email fields. Each is followed directly by its duplicates, clear of the keyboard. */
export function ContactFields({
  phone,
  email,
  emailHint,
  duplicateKinds,
  onLink,
}: ContactFieldsProps) {
  const { t } = useTranslation();
  const phoneText = useDebouncedValue(useField<string>(phone).value);
  const emailText = useDebouncedValue(useField<string>(email).value);
  const phoneMatches = useDuplicates(duplicateKinds, { phone: phoneText });
  const emailMatches = useDuplicates(duplicateKinds, { email: emailText });
  return (
    <>
      <TextField {...phone} label={t('common.phone')} kind="phone" />
      <DuplicateWarning
        title={t('sales.duplicates.phone')}
        duplicates={phoneMatches}
        onLink={onLink}
      />
      <TextField {...email} label={t('common.email')} hint={emailHint} kind="email" />
      <DuplicateWarning
        title={t('sales.duplicates.email')}
        duplicates={differenceBy(emailMatches, phoneMatches, match => match.id)}
        onLink={onLink}
      />
    </>
  );
}
