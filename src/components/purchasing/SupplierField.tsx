import { useTranslation } from 'react-i18next';
import type { Binding } from '../../hooks/forms';
import { useSupplierChoices } from '../../hooks/prices';
import { ChoiceField } from '../form';
import type { FieldProps } from '../form/Labelled';

interface SupplierFieldProps extends Binding, Partial<Omit<FieldProps, keyof Binding>> {
  onChosen?(supplierId: string): void;
}

export function SupplierField(props: SupplierFieldProps) {
  const { t } = useTranslation();
  return (
    <ChoiceField
      label={t('purchasing.supplier')}
      none={t('purchasing.noSupplier')}
      {...useSupplierChoices()}
      {...props}
    />
  );
}
