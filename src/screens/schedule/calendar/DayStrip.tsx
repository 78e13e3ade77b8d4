import { StyleSheet, View } from 'react-native';
import { getWeekRange, listDays } from '@jobwren/domain/time/dateRange';
import { Inline, Tappable, Txt } from '../../../components/common';
import { useFormats } from '../../../hooks/business';
import { useAccent } from '../../../hooks/contexts';
import { useToday } from '../../../hooks/time';
import { colors, radius, size, space } from '../../../theme';
import { MAX_GRID_FONT_SCALE } from '../grid/ScrollGrid';
import { useCalendarItems } from './useCalendarData';

interface DayStripProps {
  selectedDay: string;
  onChange(day: string): void;
}

/** The seven days around `selectedDay`. A dot marks bookings, and is red for a double booking. */
export function DayStrip({ selectedDay, onChange }: DayStripProps) {
  const formats = useFormats();
  const accent = useAccent();
  const today = useToday();
  const week = getWeekRange(selectedDay);
  const { items } = useCalendarItems(week);
  return (
    <Inline role="radiogroup" gap="none">
      {listDays(week).map(day => {
        const isSelected = day === selectedDay;
        const dayItems = items.filter(item => item.day === day);
        const dotColor = dayItems.some(item => item.conflicts.length > 0)
          ? colors.danger
          : colors.quiet;
        const todayColor = day === today ? accent.strong : undefined;
        const textProps = {
          color: isSelected ? colors.inverse : todayColor,
          maxFontSizeMultiplier: MAX_GRID_FONT_SCALE,
        };
        return (
          <Tappable
            key={day}
            role="radio"
            aria-checked={isSelected}
            aria-label={formats.day(day)}
            onPress={() => onChange(day)}
            style={[
              styles.day,
              day === today && { backgroundColor: accent.tint },
              isSelected && { backgroundColor: accent.strong },
            ]}
          >
            <Txt {...textProps} variant="caption">
              {formats.weekday(day)}
            </Txt>
            <Txt {...textProps} variant="section">
              {formats.dayOfMonth(day)}
            </Txt>
            <View
              style={[
                styles.dot,
                dayItems.length > 0 && { backgroundColor: isSelected ? colors.inverse : dotColor },
              ]}
            />
          </Tappable>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    minHeight: size.touch,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  dot: { width: 5, height: 5, borderRadius: radius.round },
});
