import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DatePickerProps } from '../device';

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** The picker works in the phone's own zone, so only its wall date or wall time is read. */
export function DatePicker({ mode, value, onPick, onCancel }: DatePickerProps) {
  const read = (picked: Date) =>
    mode === 'date'
      ? [picked.getFullYear(), picked.getMonth() + 1, picked.getDate()].map(twoDigits).join('-')
      : [picked.getHours(), picked.getMinutes()].map(twoDigits).join(':');
  return (
    <DateTimePickerModal
      isVisible
      mode={mode}
      date={new Date(mode === 'date' ? `${value}T12:00:00` : `2001-01-15T${value}:00`)}
      onConfirm={picked => onPick(read(picked))}
      onCancel={onCancel}
    />
  );
}
