import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatsFor } from '@jobwren/domain/text/format';
import { useBusiness } from '../../hooks/business';
import { useDevice } from '../../hooks/contexts';
import { Labelled, useField, type FieldProps } from '../form/Labelled';
import { PickerBox } from '../form/PickerBox';

/** Holds a wall time (HH:mm) with no date. While it is empty, the picker opens at `suggestedTime`. */
export function TimeField({
  suggestedTime = '12:00',
  ...field
}: FieldProps & { suggestedTime?: string }) {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const utcFormats = formatsFor({ ...useBusiness(), timeZone: 'UTC' });
  const { value, change, error } = useField<string | null>(field);
  const [isPicking, setIsPicking] = useState(false);

  function pickTime(time: string) {
    setIsPicking(false);
    change(time);
  }

  return (
    <Labelled {...field} error={error}>
      <PickerBox
        label={field.label}
        text={value && utcFormats.time(`2000-01-01T${value}:00Z`)}
        placeholder={t('common.time')}
        icon={Clock}
        invalid={!!error}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DatePicker
          mode="time"
          value={value ?? suggestedTime}
          onPick={pickTime}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </Labelled>
  );
}
