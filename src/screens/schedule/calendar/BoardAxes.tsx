import { sumBy } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { minutesBetween } from '@jobwren/domain/time/rounding';
import { dayOf, getMinuteOfDay } from '@jobwren/domain/time/zone';
import { Txt } from '../../../components/common';
import { useBusiness, useFormats, useNames } from '../../../hooks/business';
import { useAccent } from '../../../hooks/contexts';
import { useNow, useToday } from '../../../hooks/time';
import { colors, space } from '../../../theme';
import { MAX_GRID_FONT_SCALE } from '../grid/ScrollGrid';
import type { BoardLayout } from './boardLayout';
import { convertMinutesToY } from './dayLayout';

interface AxisProps {
  layout: BoardLayout;
}

const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_GRID_FONT_SCALE };

/** Each user's name, over their booked hours or a warning of a double booking. */
export function ColumnHeaders({ layout }: AxisProps) {
  const { t } = useTranslation();
  const getNames = useNames();
  const formats = useFormats();
  return layout.columns.map(({ userId, width }) => {
    const items = layout.cards.map(card => card.item).filter(item => item.userId === userId);
    const hours = formats.hours(sumBy(items, item => minutesBetween(item.start, item.end)) / 60);
    const isDoubleBooked = items.some(item => item.conflicts.length > 0);
    const loadText = items.length > 0 ? t('common.hours', { hours }) : t('schedule.nothingBooked');
    return (
      <View key={userId} style={[styles.columnHeader, { width }]}>
        <Txt {...textProps} role="heading" variant="label" color={colors.text}>
          {userId ? getNames(userId) : t('schedule.unassigned')}
        </Txt>
        <Txt {...textProps} variant="caption" color={isDoubleBooked ? colors.danger : undefined}>
          {isDoubleBooked ? t('schedule.doubleBooked') : loadText}
        </Txt>
      </View>
    );
  });
}

export const HourLabels = memo(({ layout }: AxisProps) => {
  const formats = useFormats();
  return layout.rows.map(({ start, top, height }) => (
    <View key={top} aria-hidden style={[styles.rowLabel, { height }]}>
      <Txt {...textProps} variant="caption">
        {formats.hour(start)}
      </Txt>
    </View>
  ));
});

export const DayLabels = memo(({ layout }: AxisProps) => {
  const formats = useFormats();
  const accent = useAccent();
  const today = useToday();
  const { timeZone } = useBusiness();
  return layout.rows.map(({ start, height }) => {
    const color = dayOf(start, timeZone) === today ? accent.strong : undefined;
    return (
      <View
        key={start}
        style={[styles.rowLabel, { height, backgroundColor: color && accent.tint }]}
      >
        <Txt {...textProps} variant="caption" color={color}>
          {formats.weekday(start)}
        </Txt>
        <Txt {...textProps} variant="section" color={color}>
          {formats.dayOfMonth(start)}
        </Txt>
      </View>
    );
  });
});

export const GridLines = memo(({ layout }: AxisProps) => (
  <>
    {layout.offHours.map(({ top, height }, index) => (
      <View key={index} style={[styles.offHours, { top, height }]} />
    ))}
    {layout.rows.map(({ top, height }) => (
      <View key={top} style={[styles.rowLine, { top: top + height - 1 }]} />
    ))}
    {layout.columns.map(({ left, width }) => (
      <View key={left} style={[styles.columnLine, { left: left + width - 1 }]} />
    ))}
  </>
));

/** Marks the present time in the day view, if `day` is today. */
export function NowLine({ day }: { day: string }) {
  const now = useNow();
  const { timeZone } = useBusiness();
  const top = convertMinutesToY(getMinuteOfDay(now, timeZone));
  return dayOf(now, timeZone) === day && <View style={[styles.rowLine, styles.nowLine, { top }]} />;
}

const styles = StyleSheet.create({
  columnHeader: { justifyContent: 'center', paddingLeft: space.sm },
  rowLabel: { alignItems: 'center', paddingTop: space.xs },
  offHours: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.page },
  rowLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.border },
  columnLine: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.border },
  nowLine: { height: 2, backgroundColor: colors.danger, pointerEvents: 'none' },
});
