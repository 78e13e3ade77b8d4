import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getWeekRange } from '@jobwren/domain/time/dateRange';
import { addDays } from '@jobwren/domain/time/zone';
import { useFormats } from '../../hooks/business';
import { useDevice } from '../../hooks/contexts';
import { colors, size, space } from '../../theme';
import { Inline, RoundButton, Tappable, Txt } from '../common';

interface WeekNavigatorProps {
  day: string;
  onChange(day: string): void;
}

/** Shows the week of `day`, with arrows to step by a week and a date picker to jump. */
export function WeekNavigator({ day, onChange }: WeekNavigatorProps) {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const formats = useFormats();
  const [isPicking, setIsPicking] = useState(false);
  const { from, to } = getWeekRange(day);
  const label = `${formats.dayAndMonth(from)} – ${formats.date(to)}`;

  function pickDay(pickedDay: string) {
    setIsPicking(false);
    onChange(pickedDay);
  }

  return (
    <Inline gap="none">
      <RoundButton
        label={t('schedule.previousWeek')}
        icon={ChevronLeft}
        onPress={() => onChange(addDays(day, -7))}
      />
      <Tappable
        aria-label={t('schedule.pickWeek', { label })}
        onPress={() => setIsPicking(true)}
        style={styles.label}
      >
        <Txt variant="section" center>
          {label}
        </Txt>
        <ChevronDown size={size.icon} color={colors.quiet} />
      </Tappable>
      <RoundButton
        label={t('schedule.nextWeek')}
        icon={ChevronRight}
        onPress={() => onChange(addDays(day, 7))}
      />
      {isPicking && (
        <DatePicker mode="date" value={day} onPick={pickDay} onCancel={() => setIsPicking(false)} />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  label: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
});
