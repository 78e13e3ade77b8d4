import { isEqual } from 'es-toolkit';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  dateRangePresets,
  getPresetRange,
  type DateRange,
  type DateRangePreset,
} from '@jobwren/domain/time/dateRange';
import { useFormats } from '../../hooks/business';
import { useDevice } from '../../hooks/contexts';
import { useToday } from '../../hooks/time';
import { space } from '../../theme';
import { Chips, Inline, Stack } from '../common';
import { PickerBox } from './PickerBox';

const BOUNDS = ['from', 'to'] as const;

/** State for a `DateRangeFilter`, initialized from `preset` in the business's time zone. */
export function useDateRange(preset: DateRangePreset) {
  return useState(getPresetRange(preset, useToday()));
}

interface DateRangeFilterProps {
  value: DateRange;
  onChange(range: DateRange): void;
  /** The presets to offer, in order. Defaults to all of them. */
  presets?: DateRangePreset[];
}

/** Preset chips above a first and a last date. The range passed to `onChange` is never reversed. */
export function DateRangeFilter({
  value,
  onChange,
  presets = dateRangePresets,
}: DateRangeFilterProps) {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const formats = useFormats();
  const today = useToday();
  const [editedBound, setEditedBound] = useState<keyof DateRange>();
  const selectedPreset = presets.find(preset => isEqual(getPresetRange(preset, today), value));

  function setBound(bound: keyof DateRange, date: string) {
    const range = { ...value, [bound]: date };
    setEditedBound(undefined);
    onChange(range.from <= range.to ? range : { from: date, to: date });
  }

  return (
    <Stack gap="xs" style={styles.filter}>
      <Chips<DateRangePreset | 'custom'>
        options={presets.map(preset => ({ value: preset, label: t(`dateRange.${preset}`) }))}
        value={selectedPreset ?? 'custom'}
        onChange={preset => preset !== 'custom' && onChange(getPresetRange(preset, today))}
      />
      <Inline wrap>
        {BOUNDS.map(bound => (
          <PickerBox
            key={bound}
            label={t(`dateRange.${bound}`)}
            text={formats.date(value[bound])}
            placeholder={t('common.date')}
            icon={Calendar}
            onPress={() => setEditedBound(bound)}
          />
        ))}
      </Inline>
      {editedBound && (
        <DatePicker
          mode="date"
          value={value[editedBound]}
          onPick={date => setBound(editedBound, date)}
          onCancel={() => setEditedBound(undefined)}
        />
      )}
    </Stack>
  );
}

// Cancels the transparent part of the chips' touch targets.
const styles = StyleSheet.create({ filter: { marginTop: -space.sm } });
