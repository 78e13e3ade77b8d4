import { StyleSheet, View } from 'react-native';
import { listDays, type DateRange } from '@jobwren/domain/time/dateRange';
import type { TimesheetDay } from '@jobwren/domain/timesheets/days';
import { Inline, Txt } from '../../components/common';
import { useFormats } from '../../hooks/business';
import { colors, space, tones } from '../../theme';
import { formatShortDuration, toneByStatus } from './labels';

/** One user's rounded time for each day of `week`, tinted by the day's status. */
export function WeekCells({ week, days }: { week: DateRange; days: TimesheetDay[] }) {
  const formats = useFormats();
  return (
    <Inline gap="xs">
      {listDays(week).map(day => {
        const worked = days.find(timesheetDay => timesheetDay.day === day);
        const tone = worked && tones[toneByStatus[worked.status]];
        const textProps = { color: tone?.strong ?? colors.quiet, maxFontSizeMultiplier: 1.1 };
        return (
          <View key={day} style={[styles.cell, tone && { backgroundColor: tone.tint }]}>
            <Txt {...textProps} variant="meta">
              {formats.weekday(day)}
            </Txt>
            <Txt {...textProps} variant="caption" figures>
              {worked ? formatShortDuration(worked.roundedMinutes) : '–'}
            </Txt>
          </View>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: space.sm,
    backgroundColor: colors.page,
  },
});
