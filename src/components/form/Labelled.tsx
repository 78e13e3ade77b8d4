import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Binding } from '../../hooks/forms';
import { colors } from '../../theme';
import { Stack, Txt } from '../common';
import { useAnnouncement } from '../common/useAnnouncement';

export interface FieldProps extends Binding {
  label: string;
  hint?: string;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

/** A field's value and message. Changing the value takes the message away. */
export function useField<Value>({ control, name, clearError }: Binding) {
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;
  function change(value: Value) {
    field.onChange(value);
    if (error) {
      clearError();
    }
  }
  return { value: field.value as Value, change, error, ref: field.ref };
}

export function Labelled({
  label,
  hint,
  grow,
  error,
  children,
}: Omit<FieldProps, keyof Binding> & { error?: string; children: ReactNode }) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Stack gap="xs" grow={grow}>
      <Txt variant="label">{label}</Txt>
      {children}
      {error ? (
        <Txt variant="label" role="alert" color={colors.danger}>
          {error}
        </Txt>
      ) : (
        !!hint && <Txt variant="meta">{hint}</Txt>
      )}
    </Stack>
  );
}
