import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dayOf, instantAt, wallTimeOf } from '@jobwren/domain/time/zone';
import { useBusiness, useFormats } from '../../hooks/business';
import { useDevice } from '../../hooks/contexts';
import { useToday } from '../../hooks/time';
import { Inline, RoundButton } from '../common';
import { Labelled, useField, type FieldProps } from './Labelled';
import { PickerBox } from './PickerBox';

interface DateFieldProps extends FieldProps {
  /** Holds an instant, picked in the business's zone, and starts at this time of day. Without it, a plain date. */
  withTime?: string;
  clearable?: boolean;
  /** Called with the new value, for fields that follow this one. */
  onPicked?(value: string): void;
}

export function DateField({ withTime, clearable, onPicked, ...field }: DateFieldProps) {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const { timeZone } = useBusiness();
  const formats = useFormats();
  const today = useToday();
  const { value, change, error } = useField<string | null>(field);
  const [mode, setMode] = useState<'date' | 'time'>();
  const { label } = field;
  const canClear = !!clearable && !!value;
  // A 360-point row has no room for the icons beside a date, a time and the clear button.
  const isCompact = canClear && !!withTime;

  const wall =
    withTime && value
      ? { date: dayOf(value, timeZone), time: wallTimeOf(value, timeZone) }
      : { date: value || today, time: withTime ?? '' };

  function pick(part: 'date' | 'time', picked: string) {
    const { date, time }: typeof wall = { ...wall, [part]: picked };
    setMode(undefined);
    const pickedValue = withTime ? instantAt(date, time, timeZone) : date;
    change(pickedValue);
    onPicked?.(pickedValue);
  }

  return (
    <Labelled {...field} error={error}>
      <Inline wrap>
        <PickerBox
          label={label}
          text={value && formats.date(value)}
          placeholder={t('common.date')}
          icon={isCompact ? undefined : Calendar}
          invalid={!!error}
          onPress={() => setMode('date')}
        />
        {!!withTime && (
          <View style={isCompact ? styles.compactTime : styles.time}>
            <PickerBox
              label={t('common.timeOf', { label })}
              text={value && formats.time(value)}
              placeholder={t('common.time')}
              icon={isCompact ? undefined : Clock}
              invalid={!!error}
              onPress={() => setMode('time')}
            />
          </View>
        )}
        {canClear && (
          <RoundButton label={t('common.clear', { label })} icon={X} onPress={() => change(null)} />
        )}
      </Inline>
      {mode && (
        <DatePicker
          mode={mode}
          value={wall[mode]}
          onPick={picked => pick(mode, picked)}
          onCancel={() => setMode(undefined)}
        />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({ time: { minWidth: 128 }, compactTime: { minWidth: 96 } });
