import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, ChoiceSheet, TickRow, type Option } from '../common';
import type { ChoiceSheetProps } from '../common/ChoiceSheet';
import { Labelled, useField, type FieldProps } from './Labelled';
import { PickerBox } from './PickerBox';

interface ChoiceFieldProps
  extends FieldProps, Pick<ChoiceSheetProps, 'options' | 'multiple' | 'onAdd'> {
  /** What choosing nothing is called. With it, a single choice can be taken back. */
  none?: string;
  onChosen?(value: string): void;
}

/** One choice, or several, from a sheet. */
export function ChoiceField({
  options,
  multiple,
  onAdd,
  none,
  onChosen,
  ...field
}: ChoiceFieldProps) {
  const { t } = useTranslation();
  const { value, change, error } = useField<string | string[] | null>(field);
  const [open, setOpen] = useState(false);
  const chosen = [value ?? ''].flat();
  const text = options
    .filter(option => chosen.includes(option.value))
    .map(option => option.label)
    .join(', ');
  return (
    <Labelled {...field} error={error}>
      <PickerBox
        label={field.label}
        text={text}
        placeholder={none ?? t('common.choose')}
        icon={ChevronDown}
        invalid={!!error}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={field.label}
          options={none && !multiple ? [{ value: '', label: none }, ...options] : options}
          chosen={chosen}
          multiple={multiple}
          onAdd={onAdd}
          onChange={values => {
            change(multiple ? values : values[0] || null);
            onChosen?.(values[0] ?? '');
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}

export function ChipsField({
  options,
  onChosen,
  ...field
}: FieldProps & { options: Option[]; onChosen?(value: string): void }) {
  const { value, change, error } = useField<string | number>(field);
  function choose(chosen: string) {
    change(chosen);
    onChosen?.(chosen);
  }
  return (
    <Labelled {...field} error={error}>
      <Chips wrap options={options} value={String(value)} onChange={choose} />
    </Labelled>
  );
}

export function TickField({ label, hint, ...binding }: FieldProps) {
  const { value, change, error } = useField<boolean>(binding);
  return <TickRow title={label} meta={[error ?? hint]} ticked={value} onChange={change} />;
}
