import { useTranslation } from 'react-i18next';
import { clientWrites } from '@jobwren/domain/sales/clients';
import { useClients } from '../../hooks/clients';
import type { Binding } from '../../hooks/forms';
import { usePerform } from '../../hooks/local';
import { dotted } from '../common';
import { ChoiceField } from '../form';

interface ClientFieldProps extends Binding {
  label?: string;
  hint?: string;
  /** Label of the option that clears the field. Without it, a selection cannot be cleared. */
  none?: string;
  onChosen?(clientId: string): void;
}

/** Selects a client, or creates one from the search text. */
export function ClientField({ label, ...field }: ClientFieldProps) {
  const { t } = useTranslation();
  const perform = usePerform();
  const options = useClients().map(client => ({
    value: client.id,
    label: client.name,
    detail: dotted(client.phone, client.address),
  }));
  return (
    <ChoiceField
      {...field}
      label={label ?? t('clients.label')}
      options={options}
      onAdd={name => perform(clientWrites.create, { name })}
    />
  );
}
